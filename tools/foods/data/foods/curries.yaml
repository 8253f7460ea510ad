- category: curry
  meals: lunch, dinner
  portions: katori 150
  saltPercent: 0.75
  foods:
    kadhi:
      aliases: kadi, plain kadhi, besan kadhi, rajasthani kadhi, कढ़ी
      popularity: 3
      cuisine: north
      recipe: curd 60, besan 10, ghee 3.5, spices 1
    kadhi_pakora:
      aliases: punjabi kadhi, pakoda kadhi, कढ़ी पकौड़ा
      popularity: 2
      cuisine: north
      recipe: curd 50, besan 20, onion 12, frying_oil 5, oil 3
    gujarati_kadhi:
      cuisine: west
      recipe: curd 55, besan 6, sugar 5, ghee 2.5
    sindhi_kadhi:
      cuisine: west
      recipe: besan 10, vegetables 35, okra 10, tamarind 3, oil 5
    mor_kuzhambu:
      aliases: moru curry, majjige huli, pulissery, majjiga pulusu, kaalan
      cuisine: south
      recipe: curd 70, ash_gourd 25, coconut 9, coconut_oil 2
    rasam:
      aliases: saaru, chaaru, tomato rasam, pepper rasam, रसम, ரசம்
      popularity: 3
      cuisine: south
      recipe: tomato 35, toor 4, tamarind 3, garlic 1, spices 1.5, ghee 2
    vatha_kuzhambu:
      aliases: kara kuzhambu, puli kuzhambu, kuzhambu, pulusu, gojju
      cuisine: south
      recipe: onion 25, tomato 15, tamarind 9, spices 4, sesame_oil 9, jaggery 2
    avial:
      aliases: aviyal, അവിയൽ
      popularity: 2
      cuisine: south
      recipe: green_banana 20, yam 15, carrot 20, ash_gourd 30, drumstick 15, coconut 18, curd 18, coconut_oil 3
    olan:
      cuisine: south
      recipe: ash_gourd 85, cowpeas 8, coconut_milk 35, coconut_oil 2
    erissery:
      cuisine: south
      recipe: pumpkin 80, cowpeas 11, coconut 16, coconut_oil 3
    theeyal:
      aliases: ulli theeyal
      cuisine: south
      recipe: onion 45, coconut 22, tamarind 4, spices 3, coconut_oil 5
    vegetable_stew:
      aliases: veg stew, ishtu, stew
      cuisine: south
      recipe: vegetables 55, potato 15, onion 12, coconut_milk 45, coconut_oil 2
    veg_kurma:
      aliases: kurma, vegetable korma, veg korma, korma, saagu, sagu
      popularity: 2
      cuisine: south
      recipe: vegetables 70, coconut_masala 35, cashews 3, oil 5
    salna:
      aliases: chalna, sherva
      cuisine: south
      recipe: coconut_masala 45, oil 6
    veg_curry:
      aliases: curry, vegetable curry, mixed veg curry, gravy sabzi, veg gravy, करी
      popularity: 3
      recipe: vegetables 75, masala 45, oil 6
    gravy:
      name: Onion tomato gravy
      aliases: gravy, tari, masala gravy, ग्रेवी
      popularity: 2
      recipe: masala 90, oil 8
    aloo_curry:
      aliases: aloo tamatar, potato curry, rasedar aloo, aloo rassa, batata rassa, आलू टमाटर
      popularity: 3
      cuisine: north
      recipe: potato 75, tomato 30, spices 1.5, oil 5
    aloo_matar:
      aliases: aloo mutter, matar aloo, आलू मटर
      popularity: 2
      cuisine: north
      recipe: potato 55, peas 28, masala 35, oil 5
    dum_aloo:
      aliases: aloo dum, alur dom, kashmiri dum aloo, दम आलू
      popularity: 2
      cuisine: north
      recipe: potato 80, masala 30, curd 18, frying_oil 4, oil 7
    matar_masala:
      aliases: green peas masala, peas masala, peas curry, nimona
      cuisine: north
      recipe: peas 65, masala 50, cream 6, oil 7
    mushroom_masala:
      aliases: mushroom curry, mushroom, mushroom sabzi, मशरूम मसाला, मशरूम
      popularity: 2
      cuisine: north
      recipe: mushroom 85, masala 55, cashews 3, oil 8
      raw: mushroom
    matar_mushroom:
      aliases: mushroom matar
      cuisine: north
      recipe: mushroom 60, peas 28, masala 45, oil 7
    soya_curry:
      aliases: soya chunks curry, soya sabzi, nutrela sabzi, soyabean sabzi, aloo soya, meal maker curry, सोया करी
      popularity: 2
      recipe: soya_chunks 18, potato 15, masala 45, oil 6
      raw: soya_chunks
    soya_chaap_masala:
      aliases: soya chaap, chaap, सोया चाप
      cuisine: north
      recipe: soya_chunks 14, maida 12, makhani 60, oil 9
    kofta:
      name: Veg kofta curry
      aliases: kofta, veg kofta, lauki kofta, kofta curry, कोफ्ता
      popularity: 2
      cuisine: north
      portions: katori 150, piece 50
      recipe: bottle_gourd 50, besan 14, frying_oil 6, masala 48, oil 5
    malai_kofta:
      aliases: paneer kofta, मलाई कोफ्ता
      popularity: 2
      cuisine: north
      portions: katori 150, piece 70
      recipe: paneer 22, potato 25, cornflour 4, frying_oil 7, makhani 75, cream 6, butter 7
    navratan_korma:
      aliases: navratna korma
      cuisine: north
      recipe: vegetables 55, paneer 10, pineapple 8, raisins 3, cashews 3, korma 58, ghee 8
    methi_matar_malai:
      aliases: methi malai matar
      cuisine: north
      recipe: peas 42, methi_leaves 20, korma 50, cream 26, butter 8
    veg_kolhapuri:
      aliases: vegetable kolhapuri
      popularity: 2
      cuisine: west
      recipe: vegetables 75, masala 52, dry_coconut 5, oil 13
    kadai_veg:
      aliases: veg kadai, kadai vegetable, veg jalfrezi, veg jaipuri, restaurant mixed veg
      popularity: 2
      cuisine: north
      recipe: vegetables 70, capsicum 18, masala 55, cashews 3, cream 6, oil 13
      home: mixed_veg
    veg_handi:
      aliases: diwani handi, veg hyderabadi
      cuisine: north
      recipe: vegetables 70, korma 42, tomato 28, oil 12
    veg_makhanwala:
      aliases: veg makhani
      cuisine: north
      recipe: vegetables 65, makhani 78, butter 10, oil 3
    baby_corn_masala:
      cuisine: north
      recipe: baby_corn 65, makhani 42, masala 34, oil 11
    corn_palak:
      aliases: palak corn
      cuisine: north
      recipe: sweet_corn 35, spinach 85, masala 25, cream 6, oil 6
    kaju_curry:
      aliases: kaju masala, kaju butter masala, काजू करी
      cuisine: north
      recipe: cashews 26, makhani 75, oil 9
    gatte_ki_sabzi:
      aliases: gatta curry, besan gatte, गट्टे की सब्जी, gatta masala
      popularity: 2
      cuisine: west
      recipe: besan 28, curd 42, oil 9, spices 2
    sev_tamatar:
      aliases: sev tameta, sev bhaji
      cuisine: west
      recipe: tomato 80, sev 20, onion 12, oil 5
    papad_ki_sabzi:
      cuisine: west
      recipe: papad 14, curd 45, masala 20, oil 6
    mangodi_ki_sabzi:
      aliases: aloo wadi, badi ki sabzi
      cuisine: west
      recipe: moong 20, potato 25, masala 35, oil 8
    mirchi_ka_salan:
      aliases: salan, mirch ka salan
      cuisine: south
      recipe: capsicum 30, peanuts 10, sesame 5, dry_coconut 4, onion 20, tamarind 3, oil 10
    bagara_baingan:
      aliases: gutti vankaya, ennegayi, ennai kathirikai
      cuisine: south
      recipe: brinjal 65, peanuts 8, sesame 4, coconut_masala 22, tamarind 3, oil 11
    shukto:
      cuisine: east
      recipe: bitter_gourd 15, green_banana 20, potato 20, brinjal 20, drumstick 12, milk 20, poppy_seeds 2, mustard_oil 6
    dhokar_dalna:
      cuisine: east
      recipe: split_chana 27, potato 15, tomato 25, frying_oil 6, mustard_oil 5
    chhanar_dalna:
      cuisine: east
      recipe: chhena 45, potato 25, tomato 25, frying_oil 4, mustard_oil 5
    santula:
      cuisine: east
      recipe: potato 25, pumpkin 35, brinjal 30, bottle_gourd 30, onion 8, mustard_oil 2.5
    khar:
      aliases: omita khar
      cuisine: northEast
      recipe: bottle_gourd 110, masoor 6, mustard_oil 3
    eromba:
      aliases: iromba
      cuisine: northEast
      recipe: potato 85, french_beans 30, dried_fish 5, green_chilli 4
    kangshoi:
      aliases: chamthong
      cuisine: northEast
      recipe: cabbage 35, potato 25, french_beans 20, onion 10, dried_fish 4
    bai:
      name: Mizo bai
      cuisine: northEast
      recipe: mustard_greens 45, french_beans 25, potato 25, raw_rice 5
    khatkhate:
      cuisine: west
      recipe: pumpkin 35, vegetables 35, toor 8, coconut 15, jaggery 2
    tofu_curry:
      aliases: tofu masala
      recipe: tofu 60, masala 55, oil 6
    thai_veg_curry:
      aliases: thai green curry, thai red curry, thai curry
      cuisine: foreign
      recipe: vegetables 55, coconut_milk 60, ginger_garlic 3, oil 3, sugar 2
    kadai_mushroom:
      aliases: mushroom kadai, mushroom do pyaza
      cuisine: north
      recipe: mushroom 82, capsicum 20, masala 55, cream 6, oil 12
    corn_masala:
      aliases: corn curry, corn capsicum masala
      cuisine: north
      recipe: sweet_corn 55, capsicum 15, makhani 35, masala 28, oil 8
    pineapple_pachadi:
      aliases: pineapple gojju
      cuisine: south
      recipe: pineapple 60, curd 45, coconut 14, sugar 5, coconut_oil 2
    beetroot_pachadi:
      cuisine: south
      recipe: beetroot 50, curd 70, coconut 10, coconut_oil 2
    tambli:
      aliases: tambuli
      cuisine: south
      recipe: curd 65, spinach 15, coconut 12, ghee 1.5
    bassaru:
      aliases: soppu saaru
      cuisine: south
      recipe: toor 10, amaranth_leaves 25, coconut_masala 20, oil 3
    pachi_pulusu:
      cuisine: south
      recipe: tamarind 8, onion 18, jaggery 3, oil 2
    molagootal:
      aliases: poricha kuzhambu
      cuisine: south
      recipe: moong 14, ash_gourd 40, vegetables 30, coconut 11, coconut_oil 2
    sodhi:
      cuisine: south
      recipe: vegetables 40, moong 5, coconut_milk 52, coconut_oil 2
    mambazha_pulissery:
      aliases: mango pachadi, ripe mango curry
      cuisine: south
      recipe: mango 55, curd 50, coconut 14, jaggery 3, coconut_oil 2
    aluchi_bhaji:
      aliases: alu chi patal bhaji
      cuisine: west
      recipe: colocasia_leaves 50, peanuts 6, split_chana 5, besan 4, jaggery 5, tamarind 3, oil 4
    kafuli:
      cuisine: north
      recipe: spinach 105, methi_leaves 20, curd 15, rice_flour 4, mustard_oil 5
    chana_madra:
      aliases: madra
      cuisine: north
      recipe: chickpeas 28, curd 80, ghee 11
