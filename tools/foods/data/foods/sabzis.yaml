- category: sabzi
  meals: lunch, dinner
  portions: katori 120
  saltPercent: 0.8
  foods:
    mixed_veg:
      aliases: sabzi, sabji, subzi, mix veg, mixed vegetables, vegetables, veggies, bhaji, shaak, tarkari, dry sabzi, सब्जी, सब्ज़ी, मिक्स वेज
      popularity: 3
      recipe: vegetables 115, masala 30, oil 6
    aloo_sabzi:
      aliases: aloo ki sabzi, sukhe aloo, aloo bhaji, batata bhaji, potato sabzi, potato masala, potato palya, आलू की सब्जी, aloo pyaz
      popularity: 3
      recipe: potato 110, onion 12, spices 1.5, oil 6
      raw: potato
    jeera_aloo:
      aliases: aloo jeera, जीरा आलू
      popularity: 2
      cuisine: north
      recipe: potato 122, cumin 1.5, oil 7
    aloo_fry:
      aliases: potato fry, aloo bhaja, potato roast, aloo bhujia sabzi
      popularity: 2
      portions: katori 100
      recipe: potato 130, spices 1.5, oil 10
    aloo_bharta:
      aliases: aloo chokha, aloo pitika, aloo sheddho, aloo bhate, आलू भरता
      cuisine: east
      portions: katori 140
      recipe: potato 125, onion 14, green_chilli 1, mustard_oil 4
    aloo_gobi:
      aliases: aloo gobhi, gobi aloo, aloo gobi masala, आलू गोभी
      popularity: 3
      cuisine: north
      recipe: potato 52, cauliflower 70, masala 22, oil 7
    aloo_methi:
      aliases: methi aloo, आलू मेथी
      popularity: 2
      cuisine: north
      recipe: potato 90, methi_leaves 45, oil 7
    aloo_palak:
      aliases: palak aloo, saag aloo, आलू पालक
      popularity: 2
      cuisine: north
      recipe: potato 60, spinach 75, masala 15, oil 6
    aloo_shimla_mirch:
      aliases: aloo capsicum, आलू शिमला मिर्च
      popularity: 2
      cuisine: north
      recipe: potato 72, capsicum 55, masala 15, oil 7
    aloo_baingan:
      aliases: baingan aloo, आलू बैंगन
      popularity: 2
      cuisine: north
      recipe: potato 52, brinjal 65, masala 25, oil 7
    aloo_beans:
      aliases: beans aloo
      cuisine: north
      recipe: potato 55, french_beans 70, masala 15, oil 6
    aloo_parwal:
      aliases: aloo potol, potoler dalna
      cuisine: east
      recipe: potato 55, tender_gourd 70, masala 20, mustard_oil 7
    aloo_posto:
      aliases: posto, jhinge posto
      cuisine: east
      recipe: potato 95, poppy_seeds 12, mustard_oil 7
    gobi_sabzi:
      aliases: gobhi ki sabzi, cauliflower sabzi, gobi masala, cauliflower curry, gobi matar, गोभी की सब्जी
      popularity: 2
      recipe: cauliflower 130, masala 22, oil 6
      raw: cauliflower
    bhindi_masala:
      aliases: bhindi, bhindi sabzi, bhindi ki sabzi, okra, lady finger, ladies finger, bhindi do pyaza, vendakkai, bendakaya, भिंडी
      popularity: 3
      portions: katori 110
      recipe: okra 115, masala 35, oil 8
      raw: okra
    bhindi_fry:
      aliases: kurkuri bhindi, okra fry, bharwa bhindi
      popularity: 2
      portions: katori 85
      recipe: okra 130, besan 4, spices 1.5, oil 11
    baingan_bharta:
      aliases: baigan bharta, bharta, begun pora, vangyache bharit, baingan chokha, chokha, बैंगन भरता, ringan no olo
      popularity: 3
      cuisine: north
      portions: katori 140
      recipe: brinjal 145, masala 50, mustard_oil 7
    baingan_sabzi:
      aliases: baingan, brinjal, eggplant, brinjal curry, baingan masala, vangi bhaji, kathirikai, vankaya, बैंगन
      popularity: 2
      recipe: brinjal 115, masala 35, oil 8
      raw: brinjal
    bharwa_baingan:
      aliases: bharli vangi, stuffed brinjal
      cuisine: west
      recipe: brinjal 90, peanuts 10, coconut_masala 22, oil 9
    begun_bhaja:
      aliases: baingan fry, brinjal fry
      cuisine: east
      portions: piece 45
      serving: 2
      recipe: brinjal 60, mustard_oil 6
    beans_sabzi:
      aliases: beans, beans ki sabzi, beans fry, beans curry, बीन्स
      popularity: 2
      portions: katori 105
      recipe: french_beans 110, onion 14, spices 1, oil 5
      raw: french_beans
    beans_poriyal:
      aliases: poriyal, beans palya, beans thoran, palya
      popularity: 2
      cuisine: south
      portions: katori 100
      recipe: french_beans 95, coconut 8, tempering 2, oil 3
    cabbage_sabzi:
      aliases: patta gobhi sabzi, cabbage curry, cabbage fry, kobi bhaji, bandhakopi, पत्ता गोभी की सब्जी, patta gobhi matar
      popularity: 3
      portions: katori 110
      recipe: cabbage 125, peas 12, tomato 10, spices 1, oil 5
      raw: cabbage
    cabbage_thoran:
      aliases: thoran, cabbage poriyal, cabbage palya
      popularity: 2
      cuisine: south
      portions: katori 100
      recipe: cabbage 105, coconut 11, tempering 2, coconut_oil 3
    beetroot_sabzi:
      aliases: beetroot poriyal, beetroot thoran, beetroot palya, beetroot curry
      cuisine: south
      portions: katori 110
      recipe: beetroot 105, coconut 6, onion 8, tempering 2, oil 3
    carrot_sabzi:
      aliases: carrot poriyal, gajar ki sabzi, carrot palya
      portions: katori 110
      recipe: carrot 115, coconut 4, tempering 2, oil 4
    gajar_matar:
      aliases: aloo gajar matar, aloo gajar, गाजर मटर
      popularity: 2
      cuisine: north
      recipe: carrot 85, peas 35, tomato 10, oil 5
    karela_sabzi:
      aliases: karela, bitter gourd, karela fry, pavakkai, kakarakaya, करेला
      popularity: 2
      portions: katori 95
      recipe: bitter_gourd 115, onion 35, spices 2, oil 9
      raw: bitter_gourd
    karela_bharta:
      cuisine: east
      recipe: bitter_gourd 85, potato 25, masala 30, mustard_oil 6
    bharwa_karela:
      aliases: stuffed karela
      cuisine: north
      portions: piece 60
      serving: 2
      recipe: bitter_gourd 65, onion 20, besan 3, spices 2, mustard_oil 6
    lauki_sabzi:
      aliases: lauki, ghiya, dudhi, bottle gourd, lauki ki sabzi, sorakkai, lau ghonto, लौकी
      popularity: 3
      portions: katori 140
      recipe: bottle_gourd 150, masala 28, oil 5
      raw: bottle_gourd
    turai_sabzi:
      aliases: turai, tori, torai, ridge gourd, beerakaya, gilki, nenua, तोरई
      popularity: 2
      portions: katori 135
      recipe: ridge_gourd 160, masala 25, oil 5
      raw: ridge_gourd
    tinda_sabzi:
      aliases: tinda, tinde, टिंडा
      cuisine: north
      portions: katori 130
      recipe: tender_gourd 125, masala 35, oil 6
      raw: tender_gourd
    parwal_sabzi:
      aliases: parwal, pointed gourd, potol, परवल
      cuisine: east
      portions: katori 110
      recipe: tender_gourd 130, masala 22, mustard_oil 7
      raw: tender_gourd
    tindora_sabzi:
      aliases: tindora, tendli, kundru, ivy gourd, dondakaya, kovakkai, कुंदरू
      popularity: 2
      cuisine: west
      portions: katori 100
      recipe: tender_gourd 135, spices 2, oil 7
      raw: tender_gourd
    snake_gourd_poriyal:
      aliases: snake gourd, pudalangai
      cuisine: south
      portions: katori 110
      recipe: tender_gourd 125, coconut 7, tempering 2, oil 3
      raw: tender_gourd
    pumpkin_sabzi:
      aliases: kaddu, pumpkin, kaddu ki sabzi, pumpkin curry, bhopla, कद्दू
      popularity: 2
      portions: katori 135
      recipe: pumpkin 150, jaggery 3, spices 1.5, oil 5
      raw: pumpkin
    capsicum_sabzi:
      aliases: shimla mirch sabzi, capsicum masala, besan shimla mirch
      portions: katori 110
      recipe: capsicum 105, besan 9, onion 15, oil 7
    stuffed_capsicum:
      aliases: bharwa shimla mirch
      cuisine: north
      portions: piece 130
      recipe: capsicum 75, potato 60, onion 10, oil 6
    arbi_sabzi:
      aliases: arbi, arvi, arbi masala, seppankizhangu, अरबी
      cuisine: north
      recipe: taro 105, spices 2, oil 8
      raw: taro
    suran_sabzi:
      aliases: suran, jimikand, yam fry, yam, senai kizhangu
      recipe: yam 100, masala 15, oil 8
      raw: yam
    raw_banana_fry:
      aliases: kacche kele ki sabzi, vazhakkai poriyal, mezhukkupuratti
      cuisine: south
      portions: katori 105
      recipe: green_banana 100, spices 2, oil 8
    kathal_sabzi:
      aliases: kathal, jackfruit curry, echor dalna, कटहल
      cuisine: north
      portions: katori 135
      recipe: tender_jackfruit 95, masala 42, mustard_oil 10
      raw: tender_jackfruit
    gawar_sabzi:
      aliases: gawar, guar phali, cluster beans, kothavarangai, ग्वार फली
      cuisine: west
      portions: katori 105
      recipe: long_beans 105, masala 15, oil 5
      raw: long_beans
    sem_sabzi:
      aliases: sem, sem phali, papdi sabzi, broad beans
      portions: katori 110
      recipe: flat_beans 95, potato 18, masala 15, oil 5
      raw: flat_beans
    barbati_sabzi:
      aliases: barbati, payar thoran
      cuisine: east
      portions: katori 105
      recipe: long_beans 110, onion 12, oil 5
    drumstick_curry:
      aliases: sahjan ki sabzi, drumstick sabzi
      portions: katori 140
      recipe: drumstick 60, masala 50, oil 6
    mooli_sabzi:
      aliases: mooli bhurji, mooli ki sabzi
      cuisine: north
      portions: katori 110
      recipe: radish 110, mustard_greens 40, mustard_oil 5
    shalgam_sabzi:
      cuisine: north
      portions: katori 130
      recipe: turnip 125, masala 25, oil 5
    saag:
      name: Sarson ka saag
      aliases: saag, sarson da saag, sarson saag, साग, सरसों का साग
      popularity: 2
      cuisine: north
      portions: katori 150
      recipe: mustard_greens 105, spinach 45, makki_atta 5, masala 20, ghee 7
      raw: mustard_greens
    palak_sabzi:
      aliases: palak, spinach, palak saag, palak bhaji, cooked spinach, greens, leafy vegetables, पालक, saag
      popularity: 2
      recipe: spinach 165, onion 18, garlic 2, oil 5
      raw: spinach
    methi_sabzi:
      aliases: methi, methi bhaji, मेथी
      cuisine: west
      portions: katori 100
      recipe: methi_leaves 130, onion 20, garlic 2, peanuts 4, oil 5
      raw: methi_leaves
    chaulai_saag:
      aliases: lal saag, chaulai, keerai, keerai poriyal, cheera thoran, bathua saag, saga bhaja
      portions: katori 110
      recipe: amaranth_leaves 145, onion 15, garlic 2, oil 5
      raw: amaranth_leaves
    haak:
      aliases: haak saag
      cuisine: north
      portions: katori 130
      recipe: mustard_greens 120, mustard_oil 6
    undhiyu:
      aliases: oondhiyu, ઊંધિયું
      popularity: 2
      cuisine: west
      portions: katori 140
      recipe: flat_beans 35, potato 22, raw_sweet_potato 18, brinjal 20, green_banana 12, besan 8, coconut 6, oil 14
    ker_sangri:
      cuisine: west
      portions: katori 100
      recipe: long_beans 130, raisins 4, spices 3, oil 13
      note: Long beans replace ker and sangri, which USDA does not list.
    zunka:
      aliases: jhunka
      cuisine: west
      portions: katori 110
      recipe: besan 36, onion 40, oil 10
    chorchori:
      aliases: labra, chachchari, ghonto
      cuisine: east
      portions: katori 130
      recipe: pumpkin 40, potato 35, brinjal 30, radish 20, spinach 25, mustard_oil 7
    nadru_yakhni:
      aliases: kamal kakdi sabzi
      cuisine: north
      portions: katori 150
      recipe: lotus_stem 65, curd 70, mustard_oil 6
    paruppu_usili:
      aliases: usili
      cuisine: south
      portions: katori 105
      recipe: french_beans 60, toor 22, oil 7
    kappa:
      aliases: tapioca, kappa puzhukku, boiled tapioca, cassava
      cuisine: south
      portions: katori 140
      recipe: cassava 115, coconut 10, coconut_oil 2
      raw: cassava
    tomato_sabzi:
      aliases: tamatar ki sabzi, tomato curry, tomato gojju
      portions: katori 140
      recipe: tomato 135, onion 35, oil 7, spices 1
    spring_onion_sabzi:
      cuisine: west
      portions: katori 105
      recipe: spring_onion 115, besan 8, oil 6
    sauteed_vegetables:
      aliases: stir fry vegetables, sauteed veggies, grilled vegetables, veg stir fry, roasted vegetables
      popularity: 2
      cuisine: foreign
      portions: katori 110
      recipe: broccoli 35, carrot 25, capsicum 25, zucchini 25, mushroom 15, olive_oil 4
    tofu_bhurji:
      aliases: tofu scramble
      recipe: tofu 85, masala 40, oil 5
    keerai_masiyal:
      aliases: keerai kadayal, mashed greens
      cuisine: south
      portions: katori 140
      recipe: amaranth_leaves 130, moong 6, onion 14, garlic 3, oil 3
    bengena_pitika:
      cuisine: northEast
      portions: katori 135
      recipe: brinjal 160, onion 18, green_chilli 2, mustard_oil 4
    shepu_bhaji:
      aliases: shepu, suva bhaji, dill sabzi
      cuisine: west
      portions: katori 100
      recipe: dill 85, moong 10, onion 15, oil 5
    soya_keema:
      aliases: soya bhurji, veg keema
      cuisine: north
      portions: katori 130
      recipe: soya_chunks 24, peas 15, masala 45, oil 7
    batata_kees:
      cuisine: west
      recipe: potato 105, roasted_peanuts 12, ghee 6
