- category: vegetable
  portions: katori 100
  foods:
    onion:
      aliases: pyaz, pyaaz, kanda, vengayam, raw onion, shallots, प्याज
      popularity: 3
      portions: piece 80, katori 95, slice 10
      usda: 11282
      contains: onion, rootVegetable
    tomato:
      aliases: tamatar, thakkali, टमाटर
      popularity: 3
      portions: piece 90, katori 110, slice 15
      usda: 11529
    potato:
      name: Raw potato
      aliases: kacha aloo, कच्चा आलू
      popularity: 2
      portions: piece 120, katori 95
      usda: 11352
      contains: rootVegetable
    ginger:
      aliases: adrak, inji, अदरक
      portions: tsp 2.5, piece 8
      usda: 11216
      contains: rootVegetable
    garlic:
      aliases: lahsun, lehsun, garlic clove, poondu, लहसुन
      portions: piece 3, tsp 3
      usda: 11215
      contains: garlic, rootVegetable
    green_chilli:
      aliases: hari mirch, chilli, mirchi, हरी मिर्च
      portions: piece 3, tbsp 9
      usda: 11670
    peas:
      name: Green peas
      aliases: peas, matar, mutter, pattani, मटर
      popularity: 2
      portions: katori 90
      usda: 11304
    carrot:
      aliases: gajar, गाजर
      popularity: 2
      portions: piece 65, katori 80, slice 5
      usda: 11124
      contains: rootVegetable
    french_beans:
      aliases: green beans, fansi
      portions: katori 70
      usda: 11052
    cauliflower:
      aliases: gobi, gobhi, phool gobi, फूलगोभी, गोभी
      portions: katori 65, piece 500
      usda: 11135
    cabbage:
      aliases: patta gobhi, band gobhi, पत्ता गोभी
      portions: katori 55, piece 700
      usda: 11109
    capsicum:
      aliases: bell pepper, green pepper, shimla mirch, शिमला मिर्च
      portions: piece 100, katori 80
      usda: 11333
    brinjal:
      name: Raw brinjal
      aliases: raw eggplant, raw baingan, aubergine
      portions: piece 80, katori 55
      usda: 11209
    okra:
      name: Raw okra
      aliases: raw bhindi, raw lady finger
      portions: katori 65, piece 10
      usda: 11278
    spinach:
      name: Raw spinach
      aliases: spinach leaves, raw palak, baby spinach, palak leaves
      portions: cup 25, serving 100
      usda: 11457
    methi_leaves:
      aliases: fenugreek leaves, kasuri methi, fresh methi
      portions: cup 25, serving 100
      usda: 11003
      usdaFallback: 11457
      note: The USDA row is amaranth leaves, the closest listed green.
    mustard_greens:
      aliases: sarson leaves
      portions: cup 45, serving 100
      usda: 11270
    amaranth_leaves:
      aliases: raw chaulai
      portions: cup 25, serving 100
      usda: 11003
      usdaFallback: 11457
    drumstick_leaves:
      aliases: moringa leaves
      portions: cup 20, serving 100
      usda: 11222
      usdaFallback: 11786
    colocasia_leaves:
      aliases: arbi leaves, taro leaves
      portions: piece 10
      usda: 11520
    coriander_leaves:
      aliases: coriander, cilantro, dhania, hara dhania, kothimbir, धनिया
      portions: tbsp 2, handful 10
      usda: 11165
    mint_leaves:
      aliases: mint, pudina, पुदीना
      portions: tbsp 2, handful 10
      usda: 02065
      usdaFallback: 11165
    curry_leaves:
      aliases: kadi patta, curry patta, करी पत्ता
      portions: tsp 0.5, piece 0.3
      usda: 11222
      usdaFallback: 11786
      note: The USDA row is drumstick leaves, the closest listed leaf.
    bottle_gourd:
      name: Raw bottle gourd
      aliases: raw lauki
      portions: katori 80, piece 600
      usda: 11218
      usdaFallback: 11220
    ridge_gourd:
      name: Raw ridge gourd
      aliases: raw turai
      portions: katori 65, piece 180
      usda: 11220
    bitter_gourd:
      name: Raw bitter gourd
      aliases: raw karela
      portions: piece 80, katori 60
      usda: 11024
      usdaFallback: 11025
    ash_gourd:
      aliases: winter melon, white pumpkin
      portions: katori 85
      usda: 11593
      usdaFallback: 11594
    tender_gourd:
      name: Raw tinda, parwal or tindora
      aliases: raw tinda, raw parwal, raw tindora, raw snake gourd
      portions: katori 80
      usda: 11641
      note: The USDA row is summer squash, the closest listed gourd.
    pumpkin:
      name: Raw pumpkin
      aliases: raw kaddu
      portions: katori 75
      usda: 11422
    chayote:
      aliases: chow chow
      portions: piece 200, katori 85
      usda: 11149
    zucchini:
      aliases: courgette
      portions: piece 200, katori 80
      usda: 11477
    drumstick:
      name: Drumstick pods
      aliases: drumstick, moringa, sahjan, murungakkai, सहजन
      portions: piece 40
      usda: 11620
      usdaFallback: 11052
    long_beans:
      aliases: yardlong beans, raw cluster beans
      portions: katori 60
      usda: 11199
      usdaFallback: 11052
    flat_beans:
      aliases: hyacinth beans, avarakkai
      portions: katori 55
      usda: 11224
    radish:
      aliases: mooli, muli, mullangi, मूली
      portions: piece 120, katori 75
      usda: 11429
      contains: rootVegetable
    beetroot:
      aliases: beet, chukandar, चुकंदर
      popularity: 2
      portions: piece 80, katori 85
      usda: 11080
      contains: rootVegetable
    turnip:
      aliases: shalgam, शलगम
      portions: piece 120
      usda: 11564
      contains: rootVegetable
    taro:
      name: Raw arbi
      aliases: taro, colocasia
      portions: piece 40
      usda: 11518
      contains: rootVegetable
    yam:
      name: Raw yam
      aliases: raw suran
      portions: katori 95
      usda: 11601
      contains: rootVegetable
    cassava:
      name: Raw cassava
      aliases: raw tapioca
      portions: katori 130
      usda: 11134
      contains: rootVegetable
    raw_sweet_potato:
      portions: piece 130
      usda: 11507
      contains: rootVegetable
    green_banana:
      aliases: raw banana, plantain, kacha kela, vazhakkai
      portions: piece 120
      usda: 09277
    raw_mango:
      aliases: green mango, kairi, kacha aam, कच्चा आम
      portions: piece 150, slice 15
      recipe: mango 75
      yield: 100
      derivation: Derived as ripe mango with a quarter less solids.
    tender_jackfruit:
      aliases: raw jackfruit, green jackfruit
      portions: katori 95
      recipe: jackfruit 50
      yield: 100
      derivation: Derived as ripe jackfruit with half the solids.
    lotus_stem:
      aliases: kamal kakdi, lotus root
      portions: katori 80
      usda: 11254
      usdaFallback: 11255
      contains: rootVegetable
    mushroom:
      name: Raw mushrooms
      aliases: button mushrooms
      portions: katori 45, piece 18, packet 200
      usda: 11260
    broccoli:
      aliases: steamed broccoli, boiled broccoli, ब्रोकली
      popularity: 2
      portions: katori 60
      usda: 11090
    lettuce:
      aliases: salad leaves
      portions: cup 30
      usda: 11253
    spring_onion:
      aliases: green onion, scallion, hara pyaz
      portions: piece 15, katori 60
      usda: 11291
      contains: onion
    cucumber:
      aliases: kheera, khira, kakdi, vellarikka, खीरा, ककड़ी
      popularity: 3
      portions: piece 150, katori 85, slice 8
      usda: 11205
    baby_corn:
      portions: piece 10, katori 85
      recipe: sweet_corn 33
      yield: 100
      derivation: Derived as sweet corn with a third of the solids.
    olives:
      aliases: black olives, green olives
      portions: piece 4, tbsp 9
      serving: 5
      usda: 09193
    lemon:
      aliases: lime, nimbu, नींबू
      portions: piece 40, slice 6
      usda: 09150
    bamboo_shoots:
      aliases: bamboo shoot, khorisa
      portions: katori 95
      usda: 11026
    celery:
      cuisine: foreign
      portions: piece 40, katori 65
      usda: 11143
    asparagus:
      cuisine: foreign
      portions: piece 16, katori 85
      serving: 5
      usda: 11011
    water_chestnut:
      aliases: singhara, singhada, सिंघाड़ा
      portions: piece 10
      serving: 6
      usda: 11588
      note: The USDA row is Chinese water chestnut, the closest listed vegetable.
    red_cabbage:
      aliases: purple cabbage
      cuisine: foreign
      portions: katori 55
      usda: 11112
    kale:
      cuisine: foreign
      portions: cup 20, serving 100
      usda: 11233
    leek:
      cuisine: foreign
      portions: piece 90
      usda: 11246
      contains: onion
    jalapeno:
      cuisine: foreign
      portions: tbsp 9, piece 14
      usda: 11632
    red_capsicum:
      aliases: red bell pepper, yellow capsicum
      cuisine: foreign
      portions: piece 120, katori 80
      usda: 11821
    dill:
      name: Dill leaves
      aliases: suva leaves
      portions: cup 10, serving 100
      usda: 02045
      usdaFallback: 11165

- category: vegetable
  meals: lunch, snack
  portions: katori 100
  foods:
    sweet_corn:
      aliases: corn kernels, boiled corn, american corn, स्वीट कॉर्न
      popularity: 2
      portions: katori 105, cup 140
      usda: 11168
      contains: grain
    corn:
      name: Corn on the cob
      aliases: corn, bhutta, roasted corn, makka, challi, भुट्टा
      popularity: 2
      portions: piece 100, katori 105
      usda: 11168
      contains: grain
    boiled_potato:
      aliases: potato, aloo, alu, batata, ubla aloo, आलू
      popularity: 2
      portions: piece 100, katori 100
      usda: 11367
      contains: rootVegetable
      raw: potato
    sweet_potato:
      name: Boiled sweet potato
      aliases: sweet potato, shakarkandi, shakarkand, ratalu, शकरकंद
      popularity: 2
      portions: piece 130, katori 130
      usda: 11510
      contains: rootVegetable
      raw: raw_sweet_potato
    boiled_vegetables:
      aliases: steamed vegetables, boiled veggies, steamed veggies
      popularity: 2
      portions: katori 110
      recipe: carrot 30, french_beans 30, broccoli 25, cauliflower 20, peas 12, salt 0.4
