- category: streetFood
  meals: snack
  saltPercent: 1
  foods:
    samosa:
      aliases: aloo samosa, punjabi samosa, singara, shingara, samose, veg samosa, समोसा, समोसे
      popularity: 3
      cuisine: north
      portions: piece 75
      recipe: maida 21, potato 40, peas 4, oil 4, frying_oil 8, spices 1
    mini_samosa:
      aliases: onion samosa, cocktail samosa
      portions: piece 25
      serving: 3
      recipe: maida 9, potato 8, onion 4, frying_oil 4.5
    chicken_samosa:
      portions: piece 55
      recipe: maida 17, raw_chicken 28, onion 9, frying_oil 8
    keema_samosa:
      aliases: mutton samosa
      portions: piece 55
      recipe: maida 17, raw_keema 28, onion 9, frying_oil 7.5
    kachori:
      aliases: khasta kachori, dal kachori, kachodi, कचौरी
      popularity: 2
      cuisine: north
      portions: piece 55
      recipe: maida 24, moong 8, spices 1, oil 6, frying_oil 8
    pyaz_kachori:
      aliases: onion kachori
      cuisine: west
      portions: piece 100
      recipe: maida 34, onion 30, potato 20, besan 4, oil 8, frying_oil 12
    raj_kachori:
      aliases: राज कचौरी
      cuisine: north
      portions: piece 260, plate 260
      recipe: suji 14, maida 16, frying_oil 13, boiled_potato 35, sprouts 25, curd 100, chutneys 38, sev 12
    pani_puri:
      aliases: golgappa, gol gappe, golgappe, puchka, phuchka, gupchup, panipuri, pani batashe, पानी पूरी, गोलगप्पे
      popularity: 3
      portions: piece 28
      serving: 6
      recipe: suji 3.2, frying_oil 1.1, boiled_potato 5, boiled_chana 2, tamarind_chutney 2
    sev_puri:
      aliases: sev batata puri, सेव पूरी
      popularity: 2
      cuisine: west
      portions: plate 150, piece 25
      recipe: papdi 33, boiled_potato 45, raw_salad 24, chutneys 28, sev 19
    dahi_puri:
      aliases: dahi batata puri, दही पूरी
      popularity: 2
      cuisine: west
      portions: plate 210, piece 35
      recipe: suji 19, frying_oil 7, boiled_potato 42, sweet_curd 90, chutneys 28, sev 13
    bhel_puri:
      aliases: bhel, bhelpuri, भेल, भेल पूरी
      popularity: 3
      cuisine: west
      portions: plate 150, katori 65
      recipe: puffed_rice 28, sev 18, papdi 9, boiled_potato 26, raw_salad 38, chutneys 28
    masala_puri:
      cuisine: south
      portions: plate 220
      recipe: papdi 30, ragda 130, raw_salad 28, chutneys 18, sev 12
    jhal_muri:
      aliases: jhalmuri, churumuri, sukha bhel, masala muri, churmuri
      popularity: 2
      cuisine: east
      portions: plate 85, katori 40
      recipe: puffed_rice 32, roasted_peanuts 9, sev 8, raw_salad 30, mustard_oil 4
    chaat:
      name: Papdi chaat
      aliases: chaat, papri chaat, dahi papdi chaat, चाट, पापड़ी चाट
      popularity: 2
      cuisine: north
      portions: plate 200, katori 125
      recipe: papdi 38, boiled_potato 32, boiled_chana 18, sweet_curd 72, chutneys 28, sev 9
    samosa_chaat:
      popularity: 2
      cuisine: north
      portions: plate 250
      recipe: samosa 75, chole 85, curd 42, chutneys 28, onion 10, sev 8
    aloo_chaat:
      cuisine: north
      portions: plate 160
      recipe: potato 175, frying_oil 11, chutneys 24, onion 10
    aloo_tikki:
      aliases: tikki, आलू टिक्की
      popularity: 2
      cuisine: north
      portions: piece 65
      serving: 2
      recipe: potato 68, cornflour 3, spices 0.7, frying_oil 6
    aloo_tikki_chaat:
      aliases: tikki chaat, chole tikki
      cuisine: north
      portions: plate 260
      recipe: aloo_tikki 130, chole 45, curd 48, chutneys 28, sev 7
    ragda_pattice:
      aliases: ragda patties
      cuisine: west
      portions: plate 270
      recipe: aloo_tikki 110, ragda 115, chutneys 26, onion 10, sev 7
    dahi_vada:
      aliases: dahi bhalla, dahi bhalle, thayir vadai, dahi bara, दही वड़ा, दही भल्ला
      popularity: 2
      cuisine: north
      portions: piece 100, plate 200, katori 150
      serving: 2
      recipe: urad 14, frying_oil 4, sweet_curd 52, chutneys 9
      saltPercent: 0.7
    vada_pav:
      aliases: wada pav, vadapav, vada pao, वड़ा पाव
      popularity: 3
      cuisine: west
      portions: piece 120
      recipe: pav 42, batata_vada 65, garlic_chutney 4, chutneys 8
    batata_vada:
      aliases: aloo bonda, bonda, aloo vada, aloo chop, बटाटा वड़ा, vada
      popularity: 2
      cuisine: west
      portions: piece 55
      serving: 2
      recipe: potato 40, besan 9, frying_oil 5.5, oil 1
    pav_bhaji:
      aliases: pao bhaji, butter pav bhaji, पाव भाजी
      popularity: 3
      cuisine: west
      portions: plate 320
      recipe: pav 80, butter 10, bhaji_for_pav 220, onion 10
    bhaji_for_pav:
      name: Pav bhaji without pav
      aliases: bhaji, pav bhaji without pav
      cuisine: west
      portions: katori 150
      recipe: potato 55, vegetables 30, capsicum 10, masala 45, butter 8
    cheese_pav_bhaji:
      cuisine: west
      portions: plate 345
      recipe: pav_bhaji 320, cheese 25
    masala_pav:
      cuisine: west
      portions: piece 85
      serving: 2
      recipe: pav 40, masala 45, butter 8
    misal_pav:
      aliases: misal, usal pav, मिसळ पाव
      popularity: 2
      cuisine: west
      portions: plate 340
      recipe: pav 80, usal 170, mixture 35, onion 15, oil 6
    dabeli:
      aliases: kutchi dabeli, दाबेली
      popularity: 2
      cuisine: west
      portions: piece 115
      recipe: pav 42, boiled_potato 38, roasted_peanuts 8, tamarind_chutney 10, sev 5, butter 6
    keema_pav:
      cuisine: west
      portions: plate 250
      recipe: keema 165, pav 80, butter 5
    matar_kulcha:
      aliases: chole kulche, chole kulcha, छोले कुलचे
      cuisine: north
      portions: plate 300
      recipe: ragda 165, kulcha 115, raw_salad 20
    pakora:
      name: Onion pakora
      aliases: pakora, pakoda, pakode, bhajiya, bhajji, kanda bhaji, onion pakoda, onion bhaji, veg pakora, piyaji, पकौड़ा, पकौड़े, bhaji, bajji
      popularity: 3
      portions: piece 22, katori 70
      serving: 5
      recipe: besan 7, onion 13, frying_oil 3.6
    aloo_pakora:
      aliases: potato bajji
      portions: piece 20
      serving: 5
      recipe: besan 5, potato 14, frying_oil 2.8
    paneer_pakora:
      aliases: paneer pakoda
      popularity: 2
      cuisine: north
      portions: piece 38
      serving: 4
      recipe: paneer 23, besan 7, frying_oil 3.6
    gobi_pakora:
      cuisine: north
      portions: piece 23
      serving: 5
      recipe: cauliflower 18, besan 6, frying_oil 3.4
    palak_pakora:
      aliases: methi gota
      cuisine: north
      portions: piece 17
      serving: 5
      recipe: spinach 9, besan 6, frying_oil 3.2
    bread_pakora:
      aliases: bread pakoda, ब्रेड पकौड़ा
      popularity: 2
      cuisine: north
      portions: piece 110
      recipe: bread 28, potato 32, besan 17, frying_oil 13
    mirchi_bajji:
      aliases: bajji, mirchi pakora, mirchi vada, chilli bajji, milagai bajji
      popularity: 2
      cuisine: south
      portions: piece 55
      serving: 2
      recipe: capsicum 26, besan 14, frying_oil 7
    vazhakkai_bajji:
      aliases: banana bajji
      cuisine: south
      portions: piece 42
      serving: 2
      recipe: green_banana 20, besan 10, frying_oil 5
    egg_bonda:
      aliases: egg pakora, egg bajji, dimer chop
      cuisine: south
      portions: piece 75
      recipe: boiled_egg 50, besan 12, frying_oil 6
    moong_dal_pakora:
      aliases: ram ladoo, mangode, moong vada
      cuisine: north
      portions: piece 17
      serving: 6
      recipe: moong 7, frying_oil 2.4
    masala_vada:
      aliases: dal vada, paruppu vadai, parippu vada, ambode, vadai
      popularity: 2
      cuisine: south
      portions: piece 35
      serving: 2
      recipe: split_chana 16, onion 6, frying_oil 4.5
    maddur_vada:
      cuisine: south
      portions: piece 42
      serving: 2
      recipe: suji 10, rice_flour 9, maida 5, onion 14, frying_oil 8
    mysore_bonda:
      aliases: mysore bajji, goli baje, mangalore bajji
      cuisine: south
      portions: piece 35
      serving: 4
      recipe: maida 15, curd 10, frying_oil 4.5
    punugulu:
      cuisine: south
      portions: piece 12
      serving: 10
      recipe: dosa_grains 5, frying_oil 1.6
    sabudana_vada:
      aliases: साबूदाना वड़ा
      popularity: 2
      cuisine: west
      portions: piece 50
      serving: 2
      recipe: sabudana 14, potato 18, roasted_peanuts 5, frying_oil 6.5
    bread_roll:
      cuisine: north
      portions: piece 80
      recipe: bread 28, potato 45, frying_oil 10
    veg_cutlet:
      aliases: cutlet, vegetable cutlet, vegetable chop, कटलेट
      popularity: 2
      portions: piece 60
      serving: 2
      recipe: potato 32, vegetables 18, breadcrumbs 8, frying_oil 6
    hara_bhara_kebab:
      aliases: veg kebab, veg seekh kebab
      cuisine: north
      portions: piece 30
      serving: 4
      recipe: potato 14, spinach 9, peas 7, besan 3, frying_oil 2.6
    dahi_kebab:
      aliases: dahi ke sholay
      cuisine: north
      portions: piece 35
      serving: 4
      recipe: hung_curd 20, paneer 7, breadcrumbs 5, frying_oil 3
    tandoori_soya_chaap:
      aliases: malai chaap, malai soya chaap, tandoori chaap
      cuisine: north
      portions: plate 200, piece 35
      recipe: soya_chunks 32, maida 26, marinade 35, cream 15, oil 10
    mushroom_tikka:
      aliases: tandoori mushroom
      cuisine: north
      portions: plate 170, piece 20
      recipe: mushroom 190, marinade 35, oil 8
    tandoori_aloo:
      cuisine: north
      portions: plate 190, piece 35
      recipe: potato 190, marinade 28, oil 9
    momos:
      name: Veg momos
      aliases: momos, momo, steamed momos, dumplings, dim sum, veg steamed momos, मोमोज, मोमो
      popularity: 3
      cuisine: northEast
      portions: piece 28
      serving: 6
      recipe: maida 9.5, stir_fry 17, oil 0.8
    chicken_momos:
      aliases: chicken steamed momos, chicken dumplings, chicken dim sum, non veg momos
      popularity: 3
      cuisine: northEast
      portions: piece 30
      serving: 6
      recipe: maida 9.5, raw_chicken_thigh 14, onion 4, oil 0.8
    paneer_momos:
      cuisine: northEast
      portions: piece 30
      serving: 6
      recipe: maida 9.5, paneer 10, stir_fry 6, oil 0.4
    pork_momos:
      cuisine: northEast
      portions: piece 30
      serving: 6
      recipe: maida 9.5, raw_pork 14, onion 4
    fried_momos:
      name: Fried veg momos
      aliases: fried momos, kurkure momos, veg fried momos, fried wontons
      popularity: 2
      cuisine: northEast
      portions: piece 26
      serving: 6
      recipe: maida 9.5, stir_fry 17, oil 0.8, frying_oil 2.2
    fried_chicken_momos:
      aliases: chicken fried momos
      cuisine: northEast
      portions: piece 28
      serving: 6
      recipe: maida 9.5, raw_chicken_thigh 14, onion 4, oil 0.8, frying_oil 2.2
    tandoori_momos:
      cuisine: north
      portions: piece 33
      serving: 6
      recipe: momos 28, marinade 5, cream 2, oil 1.5
    kathi_roll:
      name: Chicken roll
      aliases: kathi roll, kati roll, chicken kathi roll, chicken tikka roll, chicken frankie, चिकन रोल
      popularity: 3
      cuisine: east
      portions: piece 200
      recipe: maida 52, oil 13, chicken_tikka 72, onion 28, ketchup 10
    egg_roll:
      aliases: anda roll, एग रोल
      popularity: 3
      cuisine: east
      portions: piece 170
      recipe: maida 52, oil 14, raw_egg 50, raw_salad 32, ketchup 10
    double_egg_roll:
      cuisine: east
      portions: piece 218
      recipe: egg_roll 170, raw_egg 50, oil 2
    egg_chicken_roll:
      aliases: chicken egg roll
      popularity: 2
      cuisine: east
      portions: piece 245
      recipe: kathi_roll 200, raw_egg 50
    paneer_roll:
      aliases: paneer kathi roll, paneer tikka roll, paneer frankie, paneer wrap, पनीर रोल
      popularity: 2
      portions: piece 200
      recipe: maida 52, oil 12, paneer_tikka 78, onion 24, ketchup 10
    veg_roll:
      aliases: frankie, veg frankie, aloo roll, veg wrap, wrap, mushroom roll, roll
      popularity: 2
      portions: piece 180
      recipe: maida 50, oil 12, potato 45, stir_fry 45, ketchup 10
    mutton_roll:
      aliases: seekh roll, kebab roll
      cuisine: east
      portions: piece 200
      recipe: maida 52, oil 13, boti_kebab 72, onion 28, ketchup 8
    chicken_shawarma:
      aliases: shawarma, shawarma roll, chicken wrap, शवरमा
      popularity: 2
      cuisine: foreign
      portions: piece 220, plate 300
      recipe: pita 65, grilled_chicken 90, mayonnaise 26, raw_salad 36
    kothu_parotta:
      aliases: egg kothu parotta, kothu roti, chilli parotta
      cuisine: south
      portions: plate 320
      recipe: parotta 160, raw_egg 50, salna 65, onion 35, oil 8
    veg_puff:
      aliases: puff, patties, aloo patties, veg patties, curry puff
      popularity: 2
      portions: piece 80
      recipe: maida 27, vanaspati 15, potato 25, vegetables 14
    egg_puff:
      popularity: 2
      cuisine: south
      portions: piece 90
      recipe: maida 27, vanaspati 15, boiled_egg 25, onion 20
    chicken_puff:
      aliases: chicken patties
      portions: piece 90
      recipe: maida 27, vanaspati 15, raw_chicken 32, onion 15
    paneer_puff:
      portions: piece 88
      recipe: maida 27, vanaspati 15, paneer 22, onion 15
    masala_corn:
      aliases: butter corn, cup corn
      popularity: 2
      portions: cup 135, katori 105
      recipe: sweet_corn 128, butter 5, lemon_juice 2
      saltPercent: 0.6
    shakarkandi_chaat:
      aliases: sweet potato chaat
      cuisine: north
      portions: plate 170
      recipe: sweet_potato 162, lemon_juice 6
      saltPercent: 0.5
    peanut_chaat:
      aliases: peanut masala, peanut salad
      portions: katori 100
      recipe: roasted_peanuts 48, raw_salad 48, lemon_juice 3
      saltPercent: 0.6
    meetha_paan:
      aliases: paan, पान
      portions: piece 20
      recipe: gulkand 8, fennel_seeds 2, dry_coconut 2, dates 3, lettuce 4
      saltPercent: 0
    cheese_vada_pav:
      cuisine: west
      portions: piece 140
      recipe: vada_pav 120, cheese 20
    paneer_pav_bhaji:
      cuisine: west
      portions: plate 355
      recipe: pav_bhaji 320, paneer 35
    samosa_pav:
      cuisine: west
      portions: piece 128
      recipe: pav 42, samosa 75, chutneys 10
    lilva_kachori:
      cuisine: west
      portions: piece 35
      serving: 3
      recipe: maida 12, peas 15, coconut 1.5, oil 2, frying_oil 4.5
    egg_bhurji_pav:
      aliases: bhurji pav, anda pav
      cuisine: west
      portions: plate 225
      recipe: egg_bhurji 140, pav 80, butter 5
    tamatar_chaat:
      cuisine: north
      portions: plate 200
      recipe: tomato 110, potato 70, ghee 14, sugar 7, namak_pare 12
    alu_kabli:
      cuisine: east
      portions: plate 150
      recipe: boiled_potato 95, boiled_chana 22, raw_salad 26, tamarind 4
    beguni:
      aliases: baingan pakora
      cuisine: east
      portions: piece 40
      serving: 2
      recipe: brinjal 22, besan 9, frying_oil 6
    dahibara_aloodum:
      cuisine: east
      portions: plate 300
      recipe: medu_vada 75, buttermilk 70, dum_aloo 85, ghugni 58, sev 10
    sev_usal:
      cuisine: west
      portions: plate 270
      recipe: ragda 220, sev 28, onion 14, oil 6
    kanji_vada:
      cuisine: north
      portions: bowl 250
      recipe: moong 22, frying_oil 8, mustard_seeds 2
    shapale:
      aliases: sha phaley
      cuisine: northEast
      portions: piece 95
      recipe: maida 34, raw_chicken 42, onion 12, frying_oil 10
    laphing:
      cuisine: northEast
      portions: plate 170
      recipe: maida 40, soy_sauce 8, garlic 4, oil 9
