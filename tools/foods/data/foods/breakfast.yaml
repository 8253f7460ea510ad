- category: breakfast
  cuisine: south
  meals: breakfast, dinner
  saltPercent: 0.7
  foods:
    idli:
      aliases: idly, iddli, rice idli, plain idli, इडली, இட்லி, ಇಡ್ಲಿ, ఇడ్లీ, ഇഡ്ഡലി
      popularity: 3
      portions: piece 40
      serving: 3
      recipe: dosa_grains 15
    dosa:
      aliases: plain dosa, sada dosa, dosai, dosha, thosai, डोसा, दोसा, தோசை, attu, ದೋಸೆ, దోశ, ദോശ
      popularity: 3
      portions: piece 80
      recipe: dosa_grains 35, oil 4
    rava_idli:
      aliases: rawa idli, suji idli, रवा इडली
      popularity: 2
      portions: piece 55
      serving: 2
      recipe: suji 19, curd 14, oil 2, cashews 1
    ragi_idli:
      aliases: millet idli
      portions: piece 42
      serving: 3
      recipe: ragi_flour 8, dosa_grains 7
    oats_idli:
      portions: piece 48
      serving: 3
      recipe: rolled_oats 9, suji 5, curd 12, carrot 4, oil 0.7
    thatte_idli:
      aliases: plate idli
      portions: piece 110
      recipe: dosa_grains 40
    mini_idli:
      aliases: button idli
      portions: piece 9
      serving: 14
      recipe: dosa_grains 3.4
    podi_idli:
      aliases: ghee podi idli, ghee idli
      popularity: 2
      portions: piece 47
      serving: 3
      recipe: idli 40, podi 4, ghee 3
    fried_idli:
      aliases: masala idli, idli fry, idli upma
      portions: plate 160, piece 40
      recipe: idli 145, masala 25, oil 10
    kanchipuram_idli:
      portions: piece 60
      serving: 2
      recipe: dosa_grains 21, ghee 2, cashews 1
    sanna:
      aliases: sannas
      cuisine: west
      portions: piece 50
      serving: 2
      recipe: raw_rice 18, coconut 5, sugar 2
    masala_dosa:
      aliases: masala dosai, masale dose, मसाला डोसा
      popularity: 3
      portions: piece 190
      recipe: dosa_grains 42, potato 75, onion 18, oil 12, tempering 1
    restaurant_masala_dosa:
      aliases: butter masala dosa, ghee masala dosa, hotel masala dosa
      portions: piece 240
      recipe: dosa_grains 55, potato 95, onion 22, oil 12, ghee 9
      home: masala_dosa
    mysore_masala_dosa:
      aliases: mysore dosa
      popularity: 2
      portions: piece 225
      recipe: dosa_grains 48, potato 80, onion 20, podi 7, oil 7, butter 11
    ghee_roast_dosa:
      aliases: ghee dosa, ghee roast, butter dosa, benne dosa, nei dosai
      popularity: 2
      portions: piece 105
      recipe: dosa_grains 50, ghee 14
    paper_dosa:
      aliases: paper roast
      portions: piece 100
      recipe: dosa_grains 56, oil 11
    onion_dosa:
      popularity: 2
      portions: piece 120
      recipe: dosa_grains 40, onion 38, oil 7
    rava_dosa:
      aliases: rawa dosa, onion rava dosa, रवा डोसा
      popularity: 2
      portions: piece 110
      recipe: suji 22, rice_flour 20, maida 7, oil 10
    rava_masala_dosa:
      portions: piece 205
      recipe: rava_dosa 110, aloo_sabzi 95
    set_dosa:
      aliases: sponge dosa, kal dosa
      popularity: 2
      portions: piece 65
      serving: 3
      recipe: dosa_grains 23, raw_poha 3, oil 3
    neer_dosa:
      aliases: neer dose, ghavan
      popularity: 2
      portions: piece 45
      serving: 3
      recipe: raw_rice 16, oil 0.7
    ragi_dosa:
      aliases: millet dosa, jowar dosa
      popularity: 2
      portions: piece 75
      serving: 2
      recipe: ragi_flour 24, urad 6, oil 3
    wheat_dosa:
      aliases: godhuma dosa
      portions: piece 75
      serving: 2
      recipe: atta 30, oil 3
    oats_dosa:
      portions: piece 75
      serving: 2
      recipe: rolled_oats 20, rice_flour 8, curd 10, oil 3
    egg_dosa:
      aliases: mutta dosa
      popularity: 2
      portions: piece 128
      recipe: dosa 80, raw_egg 50, oil 2
    cheese_dosa:
      aliases: cheese masala dosa
      portions: piece 125
      recipe: dosa_grains 42, cheese 28, butter 7
    paneer_dosa:
      aliases: paneer masala dosa
      portions: piece 180
      recipe: dosa_grains 42, paneer 50, masala 32, oil 10
    podi_dosa:
      aliases: karam dosa
      portions: piece 97
      recipe: dosa 80, podi 10, ghee 7
    schezwan_dosa:
      aliases: spring dosa, chinese dosa
      portions: piece 175
      recipe: dosa_grains 42, stir_fry 65, schezwan_sauce 15, butter 10
    pesarattu:
      aliases: moong dosa, green gram dosa
      popularity: 2
      portions: piece 90
      serving: 2
      recipe: moong 34, raw_rice 4, onion 8, oil 4
    adai:
      aliases: adai dosa
      portions: piece 90
      serving: 2
      recipe: raw_rice 18, toor 9, split_chana 9, urad 3, oil 5
    uttapam:
      aliases: uthappam, oothappam, uttappa, onion uttapam, tomato uttapam, veg uttapam, masala uttapam, उत्तपम
      popularity: 2
      portions: piece 140
      recipe: dosa_grains 46, onion 20, tomato 15, oil 7
    appam:
      aliases: palappam, vellayappam, hoppers, അപ്പം
      popularity: 2
      portions: piece 55
      serving: 2
      recipe: raw_rice 22, coconut 5, sugar 1.5
      saltPercent: 0.4
    idiyappam:
      aliases: string hoppers, noolappam, nool puttu, rice sevai, sevai
      popularity: 2
      portions: piece 45
      serving: 3
      recipe: rice_flour 17
      saltPercent: 0.4
    puttu:
      aliases: rice puttu, pittu, പുട്ട്
      popularity: 2
      portions: piece 120, katori 105
      recipe: rice_flour 52, coconut 14
      saltPercent: 0.4
    ragi_puttu:
      portions: piece 120, katori 105
      recipe: ragi_flour 52, coconut 14
      saltPercent: 0.4
    paniyaram:
      aliases: kuzhi paniyaram, paddu, appe, guliyappa, ponganalu, अप्पे
      popularity: 2
      portions: piece 22
      serving: 6
      recipe: dosa_grains 8, onion 2.5, oil 1
    pongal:
      name: Ven pongal
      aliases: pongal, khara pongal, ghee pongal, पोंगल, பொங்கல், huggi
      popularity: 2
      portions: bowl 240, katori 145, plate 250
      recipe: raw_rice 42, moong 18, ghee 13, cashews 4, black_pepper 0.7
    medu_vada:
      aliases: vada, vadai, wada, uddina vada, ulundu vadai, garelu, uzhunnu vada, मेदू वड़ा, वड़ा
      popularity: 3
      portions: piece 45
      serving: 2
      recipe: urad 19, frying_oil 6.5
    kozhukattai:
      name: Pidi kozhukattai
      aliases: upma kozhukattai, pundi
      portions: piece 40
      serving: 3
      recipe: raw_rice 15, coconut 3, oil 0.7
    mangalore_buns:
      aliases: banana buns
      portions: piece 60
      serving: 2
      recipe: maida 30, banana 14, sugar 4, curd 4, frying_oil 7
      saltPercent: 0.3
    ragi_mudde:
      aliases: ragi ball, mudde, ragi sangati, ragi kali, ರಾಗಿ ಮುದ್ದೆ
      popularity: 2
      portions: piece 200
      recipe: ragi_flour 68
      saltPercent: 0.1
      meals: lunch, dinner
    rava_pongal:
      portions: bowl 230, katori 140
      recipe: suji 40, moong 16, ghee 12, cashews 4
    dibba_rotti:
      aliases: minapa rotti
      portions: piece 160
      recipe: dosa_grains 62, oil 10
    sarva_pindi:
      portions: piece 80
      recipe: rice_flour 40, peanuts 5, split_chana 4, onion 10, oil 6
    nuchinunde:
      portions: piece 40
      serving: 3
      recipe: toor 15, coconut 3, dill 3
    kadubu:
      aliases: kotte kadubu, moode
      portions: piece 90
      recipe: dosa_grains 33
    amboli:
      cuisine: west
      portions: piece 85
      serving: 2
      recipe: dosa_grains 35, oil 2
    uggani:
      aliases: girmit, mandakki oggarane, mandakki, susla
      portions: plate 170, katori 80
      recipe: puffed_rice 48, masala 45, roasted_chana 8, oil 8

- category: breakfast
  meals: breakfast, snack
  portions: plate 180, katori 110
  saltPercent: 0.7
  foods:
    poha:
      aliases: pohe, kanda poha, batata poha, aloo poha, aval upma, avalakki, पोहा
      popularity: 3
      cuisine: west
      recipe: raw_poha 52, onion 25, potato 20, oil 7, tempering 2
      raw: raw_poha

- category: breakfast
  meals: breakfast, snack
  portions: plate 200, katori 135
  saltPercent: 0.7
  foods:
    upma:
      aliases: uppittu, rava upma, uppuma, khara bath, veg upma, suji upma, उपमा, sanja
      popularity: 3
      cuisine: south
      recipe: suji 50, onion 20, vegetables 15, oil 9, tempering 3
    vermicelli_upma:
      aliases: semiya upma, semiya, vermicelli, shavige bath, namkeen seviyan, sevai upma, sevai
      popularity: 2
      cuisine: south
      portions: plate 190, katori 115
      recipe: raw_vermicelli 52, onion 15, vegetables 25, oil 7, tempering 2
      raw: raw_vermicelli
    oats_upma:
      aliases: vegetable oats
      recipe: rolled_oats 42, vegetables 40, onion 15, oil 5, tempering 2
    millet_upma:
      aliases: ragi upma
      cuisine: south
      recipe: raw_millet 48, vegetables 35, onion 15, oil 6, tempering 2
    quinoa_upma:
      aliases: quinoa pulao
      recipe: raw_quinoa 46, vegetables 40, onion 15, oil 5
    bread_upma:
      aliases: bread poha, masala bread
      portions: plate 160, katori 80
      recipe: bread 80, masala 55, oil 8
    vegetable_dalia:
      aliases: dalia, daliya, namkeen dalia, dalia khichdi, broken wheat upma, दलिया
      popularity: 2
      cuisine: north
      portions: bowl 250, katori 150
      recipe: raw_dalia 42, vegetables 50, onion 12, oil 4
      raw: raw_dalia
    sabudana_khichdi:
      aliases: sabudana, sago khichdi, साबूदाना खिचड़ी, sabudana khichadi
      popularity: 2
      cuisine: west
      portions: plate 190, katori 120
      recipe: sabudana 65, potato 30, roasted_peanuts 18, ghee 9
      raw: sabudana
    indori_poha:
      aliases: sev poha, peanut poha, tarri poha
      cuisine: west
      portions: plate 190, katori 110
      recipe: poha 168, sev 14, peanuts 5, sugar 3
    chilla:
      name: Besan chilla
      aliases: chilla, cheela, besan cheela, pudla, tomato omelette, चीला, बेसन चीला
      popularity: 3
      cuisine: north
      portions: piece 75
      serving: 2
      recipe: besan 28, onion 12, tomato 10, oil 4
    moong_dal_chilla:
      aliases: moong chilla, moong dal cheela, moonglet, मूंग दाल चीला
      popularity: 2
      cuisine: north
      portions: piece 75
      serving: 2
      recipe: moong 28, onion 8, oil 3.5
    oats_chilla:
      aliases: oats cheela
      popularity: 2
      portions: piece 78
      serving: 2
      recipe: rolled_oats 18, besan 9, onion 10, tomato 8, oil 3
    suji_chilla:
      aliases: rava chilla, rava uttapam
      cuisine: north
      portions: piece 82
      serving: 2
      recipe: suji 26, curd 18, onion 10, oil 3.5
    paneer_chilla:
      cuisine: north
      portions: piece 105
      serving: 2
      recipe: moong 28, paneer 28, onion 8, oil 4
    chakuli_pitha:
      aliases: chakuli, chawal ka chilla
      cuisine: east
      portions: piece 60
      serving: 3
      recipe: dosa_grains 25, oil 2
    dhuska:
      cuisine: east
      portions: piece 45
      serving: 3
      recipe: raw_rice 14, split_chana 7, frying_oil 5.5
    dal_pakwan:
      cuisine: west
      portions: plate 230
      recipe: chana_dal 160, maida 45, frying_oil 16

- category: breakfast
  meals: breakfast
  portions: bowl 250, katori 150
  foods:
    oats:
      name: Oats with milk
      aliases: oats, oatmeal, oats porridge, porridge, milk oats, cooked oats
      popularity: 3
      cuisine: foreign
      recipe: rolled_oats 36, milk 190
      raw: rolled_oats
    oats_with_water:
      aliases: plain oats, oats without milk, oats in water, oats made with water, oats cooked in water
      cuisine: foreign
      recipe: rolled_oats 40
      raw: rolled_oats
    masala_oats:
      aliases: saffola oats, savoury oats, मसाला ओट्स
      popularity: 2
      portions: bowl 230, katori 140, packet 230
      recipe: rolled_oats 36, vegetables 18, spices 1.5, oil 1, salt 1.7
    overnight_oats:
      popularity: 2
      cuisine: foreign
      recipe: rolled_oats 40, milk 110, curd 45, chia_seeds 8, banana 40, honey 7
    cornflakes_with_milk:
      aliases: cereal with milk, milk cornflakes
      popularity: 2
      cuisine: foreign
      portions: bowl 230
      recipe: cornflakes 30, milk 200
    muesli_with_milk:
      popularity: 2
      cuisine: foreign
      portions: bowl 235
      recipe: muesli 45, milk 190
    sweet_dalia:
      aliases: milk dalia, doodh dalia, meetha dalia, dalia
      popularity: 2
      cuisine: north
      recipe: raw_dalia 30, milk 160, sugar 12
    ragi_porridge:
      aliases: ragi malt, ragi java, ragi kanji, sathu maavu kanji
      popularity: 2
      cuisine: south
      portions: glass 255, bowl 255
      recipe: ragi_flour 22, milk 110, jaggery 12
    ragi_ambli:
      aliases: ambali, koozh, kambu koozh, bajra raab
      cuisine: south
      portions: glass 255
      recipe: ragi_flour 25, curd 50, salt 1
    dahi_chura:
      aliases: dahi chiwda, doi chire, dahi poha, jolpan
      cuisine: east
      recipe: raw_poha 48, curd 150, jaggery 18
    smoothie_bowl:
      cuisine: foreign
      portions: bowl 260
      recipe: banana 90, strawberry 45, greek_yogurt 95, granola 24, chia_seeds 6
    pancake:
      aliases: pancakes
      popularity: 2
      cuisine: foreign
      portions: piece 55
      serving: 2
      recipe: maida 19, milk 24, raw_egg 9, sugar 4, butter 4, baking_powder 0.7
    waffle:
      aliases: belgian waffle
      cuisine: foreign
      portions: piece 90
      recipe: maida 32, milk 34, raw_egg 14, sugar 8, butter 11, baking_powder 1
    chocolate_waffle:
      aliases: nutella waffle
      cuisine: foreign
      portions: piece 125
      recipe: waffle 90, chocolate_spread 35
