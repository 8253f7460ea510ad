- category: bread
  cuisine: north
  meals: lunch, dinner
  serving: 2
  saltPercent: 0.4
  foods:
    roti:
      aliases: chapati, chapathi, chappati, tawa roti, plain roti, wheat roti, rotli, poli, ruti, sukhi roti, roti without ghee, रोटी, चपाती, रोटियां, पोळी, রুটি, રોટલી, ਰੋਟੀ, சப்பாத்தி
      popularity: 3
      cuisine: panIndian
      portions: piece 40
      recipe: atta 32
    phulka:
      aliases: fulka, pulka, phulka roti, फुल्का
      popularity: 3
      cuisine: panIndian
      portions: piece 30
      serving: 3
      recipe: atta 23
    ghee_roti:
      aliases: roti with ghee, ghee chapati, chapati with ghee, butter roti, butter chapati, chupdi roti, घी रोटी, butter tawa roti, butter phulka, ghee phulka
      popularity: 3
      cuisine: panIndian
      portions: piece 43
      recipe: atta 31, ghee 3.5
    multigrain_roti:
      aliases: multigrain chapati, oats roti
      popularity: 2
      cuisine: panIndian
      portions: piece 40
      recipe: atta 19, jowar_flour 4, besan 4, ragi_flour 2, rolled_oats 2
    tandoori_roti:
      aliases: तंदूरी रोटी
      popularity: 3
      portions: piece 55
      recipe: atta 35, maida 6
    butter_tandoori_roti:
      aliases: tandoori butter roti
      popularity: 2
      portions: piece 59
      recipe: atta 35, maida 6, butter 4
    rumali_roti:
      aliases: roomali roti, rumali, रुमाली रोटी
      popularity: 2
      portions: piece 55
      recipe: maida 28, atta 12, oil 1.5
    khamiri_roti:
      aliases: khameeri roti
      portions: piece 80
      serving: 1
      recipe: maida 35, atta 20, milk 10, ghee 1
    missi_roti:
      aliases: besan roti, मिस्सी रोटी
      popularity: 2
      portions: piece 55
      recipe: besan 20, atta 15, onion 6, ghee 3
    makki_roti:
      aliases: makki di roti, makki ki roti, makke ki roti, मक्की की रोटी
      popularity: 2
      portions: piece 65
      recipe: makki_atta 40, ghee 4
    bajra_roti:
      aliases: bajre ki roti, bajra bhakri, rotla, bajra rotla, rotlo, bajri no rotlo, sajje rotti, बाजरे की रोटी
      popularity: 2
      cuisine: west
      portions: piece 60
      recipe: bajra_flour 42
    bhakri:
      name: Jowar bhakri
      aliases: bhakri, bhakar, jowar roti, jolada rotti, jonna rotte, millet roti, भाकरी, ज्वार की रोटी
      popularity: 2
      cuisine: west
      portions: piece 60
      recipe: jowar_flour 42
    rice_bhakri:
      aliases: tandlachi bhakri, chawal ki roti
      cuisine: west
      portions: piece 55
      recipe: rice_flour 34
    gujarati_bhakhri:
      aliases: biscuit bhakhri, wheat bhakri
      cuisine: west
      portions: piece 42
      recipe: atta 31, oil 5
    ragi_roti:
      aliases: ragi rotti, nachni bhakri, ragi chapati, mandua roti, रागी रोटी
      popularity: 2
      cuisine: south
      portions: piece 65
      recipe: ragi_flour 36, onion 10, oil 3
    akki_rotti:
      aliases: akki roti, rice roti
      cuisine: south
      portions: piece 75
      recipe: rice_flour 38, onion 12, coconut 3, oil 4
    kuttu_roti:
      aliases: kuttu ki roti, vrat ki roti
      portions: piece 55
      recipe: kuttu_atta 25, potato 20, ghee 3
    rajgira_roti:
      aliases: rajgira paratha
      cuisine: west
      portions: piece 55
      recipe: rajgira 25, potato 20, ghee 3
    pathiri:
      aliases: ari pathiri
      cuisine: south
      portions: piece 28
      serving: 3
      recipe: rice_flour 15
    bejar_roti:
      aliases: bejad roti
      cuisine: west
      portions: piece 55
      recipe: atta 14, besan 13, jowar_flour 12

- category: bread
  meals: breakfast, snack
  portions: slice 25
  serving: 2
  foods:
    bread:
      name: White bread
      aliases: bread, bread slice, sandwich bread, milk bread, double roti, ब्रेड
      popularity: 3
      usda: 18069
      contains: gluten, grain, addedSugar
    brown_bread:
      aliases: whole wheat bread, wheat bread, atta bread, ब्राउन ब्रेड
      popularity: 3
      portions: slice 28
      usda: 18075
      contains: gluten, grain
    multigrain_bread:
      popularity: 2
      portions: slice 30
      recipe: brown_bread 28.5, mixed_seeds 1, rolled_oats 0.5
    sourdough_bread:
      aliases: sourdough, baguette
      cuisine: foreign
      portions: slice 45
      serving: 1
      usda: 18029
      contains: gluten, grain
    toast:
      aliases: plain toast, bread toast, टोस्ट
      popularity: 2
      portions: slice 22
      recipe: bread 25
    pav:
      aliases: pao, ladi pav, dinner roll, पाव
      popularity: 2
      cuisine: west
      portions: piece 40
      usda: 18350
      contains: gluten, grain
    bun:
      aliases: burger bun, sweet bun
      portions: piece 55
      serving: 1
      usda: 18350
      contains: gluten, grain
    pita:
      aliases: pita bread, kuboos, khubz
      cuisine: foreign
      portions: piece 60
      serving: 1
      usda: 18041
      contains: gluten, grain
    tortilla:
      aliases: tortilla wrap
      cuisine: foreign
      portions: piece 45
      serving: 1
      usda: 18364
      contains: gluten, grain
    bagel:
      cuisine: foreign
      portions: piece 95
      serving: 1
      usda: 18001
      contains: gluten, grain
    croissant:
      cuisine: foreign
      portions: piece 60
      serving: 1
      usda: 18239
      contains: gluten, grain, dairy, egg

- category: bread
  cuisine: north
  meals: lunch, dinner
  saltPercent: 0.9
  foods:
    naan:
      aliases: plain naan, nan, tandoori naan, नान
      popularity: 3
      portions: piece 90
      recipe: maida 62, curd 10, oil 3, sugar 2
    butter_naan:
      aliases: बटर नान
      popularity: 3
      portions: piece 97
      recipe: naan 90, butter 7
    garlic_naan:
      aliases: butter garlic naan, गार्लिक नान
      popularity: 2
      portions: piece 99
      recipe: naan 90, butter 6, garlic 4
    cheese_naan:
      aliases: cheese garlic naan
      portions: piece 125
      recipe: naan 90, cheese 30, butter 5
    stuffed_naan:
      aliases: aloo naan, chur chur naan
      portions: piece 150
      recipe: naan 90, potato 45, paneer 12, butter 7
    keema_naan:
      portions: piece 145
      recipe: naan 90, raw_keema 55, onion 10, butter 6
    kashmiri_naan:
      aliases: peshawari naan
      portions: piece 120
      recipe: naan 90, nuts 10, raisins 10, sugar 5, butter 5
    kulcha:
      aliases: plain kulcha, butter kulcha, kulche, कुलचा
      popularity: 2
      portions: piece 75
      recipe: maida 50, curd 8, butter 4, sugar 1
    amritsari_kulcha:
      aliases: aloo kulcha, stuffed kulcha, masala kulcha
      popularity: 2
      portions: piece 150
      recipe: maida 58, potato 55, onion 10, butter 12
    onion_kulcha:
      portions: piece 105
      recipe: maida 55, onion 30, butter 6
    paneer_kulcha:
      portions: piece 135
      recipe: maida 55, paneer 38, onion 10, butter 7
    sheermal:
      aliases: taftan
      portions: piece 90
      recipe: maida 55, milk 25, ghee 10, sugar 8
    puri:
      aliases: poori, puris, पूरी, पूड़ी
      popularity: 3
      cuisine: panIndian
      portions: piece 25
      serving: 4
      recipe: atta 17, frying_oil 4.5
    palak_puri:
      aliases: masala poori
      portions: piece 28
      serving: 4
      recipe: atta 17, spinach 7, frying_oil 4.5
    bedmi_puri:
      aliases: bedai
      portions: piece 50
      serving: 2
      recipe: atta 25, urad 7, frying_oil 9, spices 0.5
    kuttu_puri:
      aliases: singhare ki puri, rajgira puri
      portions: piece 32
      serving: 3
      recipe: kuttu_atta 14, potato 12, frying_oil 5
    luchi:
      aliases: লুচি
      popularity: 2
      cuisine: east
      portions: piece 25
      serving: 4
      recipe: maida 16, frying_oil 4.5, ghee 0.5
    dal_puri:
      aliases: radhaballabhi, dal poori, दाल पूरी
      cuisine: east
      portions: piece 50
      serving: 2
      recipe: maida 24, split_chana 8, frying_oil 8
    koraishutir_kochuri:
      aliases: matar kachori, peas kachori
      cuisine: east
      portions: piece 42
      serving: 3
      recipe: maida 20, peas 14, frying_oil 7
    bhatura:
      aliases: bhature, batura, भटूरा
      popularity: 2
      portions: piece 75
      serving: 2
      recipe: maida 46, curd 8, frying_oil 11
    baati:
      aliases: bati, bafla, बाटी
      portions: piece 55
      serving: 2
      recipe: atta 35, ghee 9
    litti:
      aliases: लिट्टी
      cuisine: east
      portions: piece 70
      serving: 2
      recipe: atta 28, sattu 14, onion 5, mustard_oil 2, ghee 4
    parotta:
      aliases: kerala parotta, malabar parotta, porotta, barotta, kerala paratha, malabar paratha, coin parotta, ceylon parotta, பரோட்டா
      popularity: 3
      cuisine: south
      portions: piece 85
      serving: 2
      recipe: maida 52, oil 11, sugar 1
    wheat_parotta:
      cuisine: south
      portions: piece 80
      serving: 2
      recipe: atta 50, oil 9
    tingmo:
      cuisine: northEast
      portions: piece 70
      serving: 2
      recipe: maida 42, oil 2
    siddu:
      portions: piece 120
      recipe: atta 52, poppy_seeds 8, walnuts 8, ghee 5
    girda:
      aliases: kashmiri roti
      portions: piece 70
      recipe: maida 50, ghee 1
    paneer_naan:
      portions: piece 140
      recipe: naan 90, paneer 40, onion 6, butter 6
    kombdi_vade:
      name: Malvani vade
      aliases: kombdi vade
      cuisine: west
      portions: piece 35
      serving: 4
      recipe: rice_flour 15, jowar_flour 4, urad 3, frying_oil 5.5

- category: bread
  cuisine: north
  meals: breakfast, lunch, dinner
  serving: 2
  saltPercent: 0.8
  foods:
    paratha:
      name: Plain paratha
      aliases: paratha, parantha, parathe, parota, tawa paratha, sada paratha, ajwain paratha, butter paratha, पराठा, परांठा
      popularity: 3
      cuisine: panIndian
      portions: piece 60
      recipe: atta 39, oil 7
    lachha_paratha:
      aliases: laccha paratha, lacha paratha, tandoori paratha, pudina paratha, लच्छा पराठा
      popularity: 2
      portions: piece 80
      serving: 1
      recipe: atta 35, maida 15, ghee 11
    aloo_paratha:
      aliases: alu paratha, aloo parantha, potato paratha, stuffed paratha, aloo pyaz paratha, आलू पराठा
      popularity: 3
      portions: piece 115
      recipe: atta 40, potato 55, onion 5, oil 8, spices 0.5
    gobi_paratha:
      aliases: gobhi paratha, cauliflower paratha, गोभी पराठा
      popularity: 2
      portions: piece 110
      recipe: atta 40, cauliflower 55, oil 8, spices 0.5
    mooli_paratha:
      aliases: muli paratha, radish paratha, मूली पराठा
      popularity: 2
      portions: piece 105
      recipe: atta 40, radish 60, oil 8, spices 0.5
    paneer_paratha:
      aliases: पनीर पराठा
      popularity: 2
      portions: piece 110
      recipe: atta 40, paneer 35, onion 8, oil 8
    onion_paratha:
      aliases: pyaz paratha, प्याज पराठा
      popularity: 2
      portions: piece 95
      recipe: atta 40, onion 35, oil 8
    methi_paratha:
      aliases: methi roti, मेथी पराठा
      popularity: 2
      portions: piece 68
      recipe: atta 38, methi_leaves 15, oil 6
    palak_paratha:
      aliases: spinach paratha, palak roti, bathua paratha
      portions: piece 70
      recipe: atta 38, spinach 20, oil 6
    mixed_veg_paratha:
      aliases: veg paratha, mix paratha
      portions: piece 110
      recipe: atta 40, vegetables 52, oil 8
    matar_paratha:
      aliases: peas paratha
      portions: piece 100
      recipe: atta 40, peas 38, oil 8
    dal_paratha:
      portions: piece 90
      recipe: atta 40, split_chana 14, oil 8
    sattu_paratha:
      aliases: सत्तू पराठा, sattu roti
      cuisine: east
      portions: piece 100
      recipe: atta 40, sattu 20, onion 8, mustard_oil 9
    cheese_paratha:
      aliases: aloo cheese paratha
      portions: piece 95
      serving: 1
      recipe: atta 40, cheese 30, oil 7
    egg_paratha:
      aliases: anda paratha, अंडा पराठा
      popularity: 2
      portions: piece 110
      serving: 1
      recipe: atta 40, raw_egg 50, oil 9
    keema_paratha:
      portions: piece 120
      serving: 1
      recipe: atta 42, raw_keema 55, onion 10, oil 9
    chicken_paratha:
      aliases: chicken keema paratha
      portions: piece 120
      serving: 1
      recipe: atta 42, raw_chicken 55, onion 10, oil 9
    mughlai_paratha:
      aliases: baida roti
      cuisine: east
      portions: piece 200
      serving: 1
      recipe: maida 60, raw_egg 60, raw_chicken 30, onion 25, frying_oil 22
    thepla:
      aliases: methi thepla, dhebra, थेपला, થેપલા
      popularity: 2
      cuisine: west
      portions: piece 40
      recipe: atta 23, besan 3, methi_leaves 6, curd 3, oil 4
    thalipeeth:
      aliases: थालीपीठ
      cuisine: west
      portions: piece 75
      recipe: jowar_flour 16, besan 10, atta 8, rice_flour 6, onion 15, oil 6
    koki:
      aliases: sindhi koki
      cuisine: west
      portions: piece 80
      serving: 1
      recipe: atta 48, onion 15, ghee 10

- category: bread
  meals: breakfast, snack
  serving: 2
  foods:
    bread_butter:
      aliases: butter toast, bread and butter, buttered toast, ब्रेड बटर
      popularity: 3
      portions: slice 30
      recipe: bread 25, butter 5
    bread_jam:
      aliases: jam toast, jam sandwich
      popularity: 2
      portions: slice 37
      recipe: bread 25, jam 12
    peanut_butter_toast:
      aliases: peanut butter bread, peanut butter sandwich
      popularity: 2
      portions: slice 43
      recipe: brown_bread 28, peanut_butter 16
    avocado_toast:
      cuisine: foreign
      portions: slice 80
      serving: 1
      recipe: brown_bread 30, avocado 50, salt 0.3
    bun_maska:
      aliases: bun butter, maska bun, maska pav
      cuisine: west
      portions: piece 68
      serving: 1
      recipe: bun 55, butter 13
    garlic_bread:
      aliases: garlic breadsticks
      popularity: 2
      cuisine: foreign
      portions: slice 30
      recipe: sourdough_bread 25, butter 5, garlic 1
    cheese_garlic_bread:
      aliases: garlic bread with cheese, stuffed garlic bread
      cuisine: foreign
      portions: slice 42
      recipe: garlic_bread 30, mozzarella 13
    cheese_toast:
      aliases: chilli cheese toast, cheese chilli toast
      portions: slice 50
      recipe: bread 25, cheese 18, capsicum 6, butter 3
