- category: drink
  meals: breakfast, snack
  portions: cup 150, glass 200
  density: 1.02
  foods:
    chai:
      aliases: tea, milk tea, masala chai, masala tea, ginger tea, adrak chai, elaichi chai, cardamom tea, chaha, chaya, cha, tea with milk, tea with sugar, चाय
      popularity: 3
      recipe: milk 75, sugar 8, black_tea 70
    black_tea:
      aliases: kali chai, tea without milk, liquor cha, काली चाय
      popularity: 2
      usda: 14355
      contains: caffeine
    chai_without_sugar:
      aliases: tea without sugar, sugarless tea, sugar free tea, sugar free chai, pheeki chai, no sugar tea, unsweetened tea, फीकी चाय
      popularity: 3
      recipe: milk 75, black_tea 75
    cutting_chai:
      aliases: tapri chai
      popularity: 2
      cuisine: west
      portions: cup 80, glass 100
      recipe: milk 40, sugar 6, black_tea 35
    jaggery_tea:
      aliases: gur ki chai, gud wali chai, tea with jaggery
      recipe: milk 75, jaggery 9, black_tea 68
    irani_chai:
      aliases: doodh patti, kulhad chai, tandoori chai
      cuisine: south
      portions: cup 120
      recipe: full_cream_milk 90, condensed_milk 12, sugar 4, black_tea 35
    lemon_tea:
      aliases: honey lemon tea, ginger lemon tea, sulaimani, lebu cha
      popularity: 2
      recipe: black_tea 138, lemon_juice 5, sugar 7
    black_tea_with_sugar:
      aliases: kattan chaya, lal cha
      recipe: black_tea 143, sugar 7
    kahwa:
      aliases: kashmiri kahwa
      cuisine: north
      recipe: green_tea 140, sugar 6, almonds 3
    noon_chai:
      aliases: pink tea, sheer chai
      cuisine: north
      recipe: milk 70, green_tea 79, salt 0.7
    butter_tea:
      aliases: gur gur chai
      cuisine: northEast
      recipe: black_tea 120, milk 22, butter 7, salt 0.5
    coffee:
      aliases: milk coffee, hot coffee, instant coffee, nescafe, bru, coffee with milk, कॉफी, कॉफ़ी
      popularity: 3
      recipe: milk 105, sugar 8, coffee_powder 1.6
    filter_coffee:
      aliases: filter kaapi, kaapi, south indian coffee
      popularity: 3
      cuisine: south
      portions: cup 130, glass 150
      recipe: milk 92, sugar 8, espresso 30
    coffee_without_sugar:
      aliases: sugarless coffee, sugar free coffee, no sugar coffee
      popularity: 2
      recipe: milk 110, coffee_powder 1.6
    filter_coffee_without_sugar:
      aliases: sugarless filter coffee
      cuisine: south
      portions: cup 130, glass 150
      recipe: milk 98, espresso 32
    black_coffee_with_sugar:
      portions: cup 180
      recipe: black_coffee 173, sugar 7
    cappuccino:
      aliases: flat white, macchiato
      popularity: 2
      cuisine: foreign
      portions: cup 200
      recipe: milk 155, espresso 40
    latte:
      aliases: cafe latte, iced latte
      popularity: 2
      cuisine: foreign
      portions: cup 280
      recipe: milk 240, espresso 40
    mocha:
      aliases: cafe mocha
      cuisine: foreign
      portions: cup 280
      recipe: milk 212, espresso 40, chocolate_syrup 28
    hot_chocolate:
      aliases: drinking chocolate
      cuisine: foreign
      portions: cup 220
      recipe: milk 198, cocoa_powder 7, sugar 15

- category: drink
  meals: breakfast, snack
  portions: glass 250, cup 200
  density: 1
  foods:
    water:
      aliases: pani, paani, mineral water, warm water, hot water, water bottle, पानी
      popularity: 2
      portions: glass 250, bottle 1000
      usda: 14555
    soda:
      name: Soda water
      aliases: soda, club soda, sparkling water, plain soda
      portions: glass 250, bottle 600, can 300
      usda: 14121
    coconut_water:
      aliases: nariyal pani, tender coconut, tender coconut water, elaneer, daab, नारियल पानी
      popularity: 3
      portions: glass 250, piece 300, bottle 200
      usda: 12119
    green_tea:
      aliases: matcha, ग्रीन टी
      popularity: 3
      portions: cup 180
      usda: 14278
      contains: caffeine
    herbal_tea:
      aliases: chamomile tea, tulsi tea, peppermint tea, hibiscus tea, kadha, काढ़ा
      portions: cup 180
      usda: 14381
    black_coffee:
      aliases: americano, coffee without milk, black coffee without sugar, cold brew, ब्लैक कॉफी
      popularity: 3
      portions: cup 180
      usda: 14209
      contains: caffeine
    espresso:
      aliases: espresso shot
      cuisine: foreign
      portions: cup 35
      usda: 14210
      contains: caffeine

- category: drink
  meals: breakfast, snack
  portions: glass 260, cup 205
  density: 1.04
  foods:
    orange_juice:
      aliases: fresh orange juice, santre ka juice, संतरे का जूस
      popularity: 2
      usda: 09206
    apple_juice:
      usda: 09016
    pineapple_juice:
      aliases: ananas juice
      usda: 09273
    grape_juice:
      usda: 09135
    pomegranate_juice:
      aliases: anar juice, anar ka juice, अनार का जूस
      popularity: 2
      usda: 09442
    carrot_juice:
      aliases: gajar juice
      usda: 11655
      contains: rootVegetable
    tomato_juice:
      usda: 11540
    cranberry_juice:
      cuisine: foreign
      usda: 14242
      contains: addedSugar
    cold_coffee:
      aliases: iced coffee, कोल्ड कॉफी
      popularity: 2
      recipe: milk 200, sugar 20, coffee_powder 2.5
    frappe:
      aliases: cold coffee with ice cream, frappuccino, cafe frappe
      cuisine: foreign
      portions: glass 320
      recipe: milk 170, ice_cream 65, sugar 20, coffee_powder 3
    iced_tea:
      aliases: lemon iced tea, ice tea, peach iced tea
      cuisine: foreign
      recipe: black_tea 232, sugar 20, lemon_juice 8
    bubble_tea:
      aliases: boba
      cuisine: foreign
      portions: glass 380
      recipe: black_tea 170, milk 100, sabudana 30, sugar 30
    haldi_doodh:
      aliases: turmeric milk, haldi milk, golden milk, हल्दी दूध
      popularity: 2
      recipe: milk 250, turmeric 1.5, sugar 6
    badam_milk:
      aliases: badam doodh, kesar milk, masala doodh, masala milk, बादाम दूध
      popularity: 2
      portions: glass 260, cup 205, bottle 190
      recipe: milk 235, almonds 9, sugar 18
    malt_milk:
      name: Malted milk drink
      aliases: horlicks, bournvita, boost, complan, bournvita milk, horlicks milk
      popularity: 2
      recipe: milk 235, malt_drink_powder 20, sugar 5
    flavoured_milk:
      aliases: amul kool, chocolate milk
      portions: bottle 190, glass 260
      recipe: double_toned_milk 174, sugar 16
    thandai:
      aliases: ठंडाई
      cuisine: north
      recipe: milk 220, nuts 11, melon_seeds 3, sugar 22
    lassi:
      name: Sweet lassi
      aliases: lassi, meethi lassi, punjabi lassi, लस्सी
      popularity: 3
      cuisine: north
      portions: glass 260, cup 205, packet 205
      recipe: curd 190, sugar 24
    salted_lassi:
      aliases: salt lassi, namkeen lassi, plain lassi, lassi without sugar
      popularity: 2
      cuisine: north
      recipe: curd 185, salt 1.2
    mango_lassi:
      aliases: fruit lassi, strawberry lassi, banana lassi
      popularity: 2
      cuisine: north
      recipe: curd 150, mango 70, sugar 18
    buttermilk:
      aliases: chaas, chaach, chhach, mattha, majjige, moru, neer mor, taak, masala chaas, sambharam, butter milk, छाछ
      popularity: 3
      portions: glass 250, cup 200, packet 200
      recipe: curd 80, salt 1.1
      density: 1
    sol_kadhi:
      aliases: solkadhi
      cuisine: west
      portions: glass 200, katori 150
      recipe: coconut_milk 55, tamarind 3, garlic 1, salt 1
      density: 1
    banana_shake:
      aliases: banana milkshake, banana smoothie, बनाना शेक
      popularity: 2
      portions: glass 300
      recipe: milk 200, banana 85, sugar 12
    mango_shake:
      aliases: mango milkshake, mango smoothie, मैंगो शेक
      popularity: 2
      portions: glass 300
      recipe: milk 170, mango 112, sugar 15
    chocolate_shake:
      aliases: chocolate milkshake, kitkat shake, brownie shake
      popularity: 2
      cuisine: foreign
      portions: glass 300
      recipe: milk 195, chocolate_ice_cream 75, chocolate_syrup 28
    milkshake:
      name: Vanilla milkshake
      aliases: milkshake, shake, vanilla shake, butterscotch milkshake, thick shake
      popularity: 2
      cuisine: foreign
      portions: glass 300
      recipe: milk 205, ice_cream 80, sugar 14
    strawberry_shake:
      aliases: strawberry milkshake
      cuisine: foreign
      portions: glass 300
      recipe: milk 180, strawberry 55, ice_cream 45, sugar 18
    chikoo_shake:
      aliases: chikoo milkshake, sapota milkshake
      portions: glass 300
      recipe: milk 195, chikoo 90, sugar 12
    apple_shake:
      aliases: apple milkshake
      portions: glass 300
      recipe: milk 195, apple 90, sugar 13
    avocado_shake:
      aliases: butter fruit milkshake
      portions: glass 300
      recipe: milk 195, avocado 75, sugar 20
    dry_fruit_shake:
      aliases: dates shake, dry fruit milkshake, dates milkshake
      portions: glass 290
      recipe: milk 240, dates 26, nuts 22
    fruit_smoothie:
      aliases: smoothie, berry smoothie
      popularity: 2
      cuisine: foreign
      portions: glass 290
      recipe: curd 115, banana 70, strawberry 65, honey 9
    jigarthanda:
      cuisine: south
      portions: glass 260
      recipe: full_cream_milk 210, ice_cream 50, sugar 24
    sattu_drink:
      aliases: sattu sharbat, sattu ghol
      popularity: 2
      cuisine: east
      recipe: sattu 30, lemon_juice 6, salt 1
    juice:
      name: Mixed fruit juice
      aliases: juice, fruit juice, fresh juice, जूस
      popularity: 3
      recipe: orange_juice 110, pineapple_juice 70, apple_juice 72, sugar 8
    mosambi_juice:
      aliases: sweet lime juice, musambi juice, मौसमी जूस
      popularity: 2
      recipe: orange_juice 240, sugar 5
    watermelon_juice:
      aliases: tarbooz juice
      popularity: 2
      recipe: watermelon 250, sugar 5
    muskmelon_juice:
      aliases: shamam juice
      recipe: muskmelon 200, sugar 12
    mango_juice:
      aliases: aam ka juice
      popularity: 2
      recipe: mango 125, sugar 16
    sugarcane_juice:
      aliases: ganne ka juice, ganne ka ras, cane juice, गन्ने का रस
      popularity: 2
      recipe: sugar 36, molasses 4, lemon_juice 3
      derivation: Approximated by its sugar content.
    vegetable_juice:
      aliases: abc juice, beetroot juice
      recipe: carrot_juice 90, beetroot 50, apple_juice 70
    green_juice:
      aliases: lauki juice, karela juice, ash gourd juice, cucumber juice
      recipe: bottle_gourd 130, cucumber 50, lemon_juice 5
    amla_juice:
      aliases: aloe vera juice
      portions: serving 30, glass 250
      recipe: amla 18
    packaged_juice:
      aliases: real juice, tropicana, tetra pack juice, litchi juice
      popularity: 2
      portions: glass 260, packet 208
      recipe: apple_juice 120, sugar 22
    mango_drink:
      aliases: frooti, maaza, mango frooti
      popularity: 2
      portions: glass 260, packet 155, bottle 620
      recipe: mango 45, sugar 33
    nimbu_pani:
      aliases: lemonade, shikanji, lime water, fresh lime juice, nimbu sharbat, fresh lime water, mint lime juice, नींबू पानी, शिकंजी, fresh lime, masala lemonade, lime juice
      popularity: 3
      recipe: lemon_juice 18, sugar 18, salt 0.6
    lemon_water:
      name: Lemon water without sugar
      aliases: lemon water, warm lemon water, nimbu pani without sugar, detox water, water with lemon
      popularity: 2
      portions: glass 250
      recipe: lemon_juice 15
      density: 1
    honey_lemon_water:
      aliases: honey water, water with honey, water with lemon and honey, water with lemon honey
      portions: glass 250
      recipe: lemon_juice 12, honey 10
      density: 1
    jeera_water:
      aliases: methi water, ajwain water, saunf water, jeera pani
      portions: glass 250
      recipe: cumin 0.5
      density: 1
    lime_soda:
      name: Sweet lime soda
      aliases: lime soda, fresh lime soda, lemon soda, masala soda, nimbu soda, jeera soda
      popularity: 2
      recipe: lemon_juice 18, sugar 22, soda 219, salt 0.4
    salted_lime_soda:
      aliases: salt lime soda
      recipe: lemon_juice 18, soda 240, salt 1.2
    virgin_mojito:
      aliases: mocktail, blue lagoon, fruit punch, mint cooler, mojito, mint mojito
      cuisine: foreign
      portions: glass 290
      recipe: lemon_juice 18, sugar 28, mint_leaves 2, soda 200
    jaljeera:
      aliases: jal jeera, जलजीरा
      cuisine: north
      recipe: lemon_juice 10, tamarind 3, sugar 5, mint_leaves 2, salt 1.6
    aam_panna:
      aliases: panha, आम पन्ना
      cuisine: north
      recipe: raw_mango 45, sugar 22, salt 0.8
    sharbat:
      aliases: rooh afza, sherbet, rose sharbat, kokum sharbat, nannari sarbath, bel sharbat, squash, rasna, tang, glucon d, शरबत, kala khatta
      recipe: sugar 26
    panakam:
      cuisine: south
      recipe: jaggery 26, lemon_juice 5, ginger 1
    ors:
      name: Oral rehydration drink
      aliases: ors, electral
      portions: glass 250
      recipe: sugar 3.4, salt 1.1
      density: 1
    probiotic_drink:
      aliases: yakult
      cuisine: foreign
      portions: bottle 68
      recipe: skimmed_milk 24, sugar 10.5
    oreo_shake:
      aliases: oreo milkshake, cookie shake
      cuisine: foreign
      portions: glass 310
      recipe: milk 195, ice_cream 65, oreo 35, chocolate_syrup 12
    papaya_juice:
      recipe: papaya 180, sugar 12
    guava_juice:
      recipe: guava 90, sugar 20
    rose_milk:
      aliases: rose milkshake
      cuisine: south
      recipe: milk 230, sugar 22
    barley_water:
      aliases: jau ka pani
      portions: glass 250
      recipe: barley 6, lemon_juice 4
      density: 1
    rice_water:
      aliases: kanji vellam, maand
      portions: glass 250
      recipe: raw_rice 7
      density: 1
    kombucha:
      cuisine: foreign
      portions: glass 255
      recipe: black_tea 244, sugar 11
    peanut_butter_shake:
      aliases: peanut butter smoothie
      cuisine: foreign
      portions: glass 300
      recipe: milk 205, banana 62, peanut_butter 30

- category: drink
  cuisine: foreign
  meals: snack
  portions: glass 260, can 312, bottle 520
  density: 1.04
  foods:
    cola:
      aliases: coke, coca cola, pepsi, thums up, thumbs up, soft drink, cold drink, aerated drink, aerated beverages, कोल्ड ड्रिंक
      popularity: 3
      usda: 14148
      contains: addedSugar, caffeine
    diet_cola:
      aliases: diet coke, coke zero, pepsi black, diet pepsi, diet soda
      popularity: 2
      portions: can 300, glass 250, bottle 500
      usda: 14416
      contains: caffeine
    lemon_soft_drink:
      aliases: sprite, 7up, seven up, limca, mountain dew
      popularity: 2
      usda: 14145
      contains: addedSugar
    orange_soft_drink:
      aliases: fanta, mirinda
      usda: 14150
      usdaFallback: 14145
      contains: addedSugar
    ginger_ale:
      usda: 14136
      contains: addedSugar
    tonic_water:
      usda: 14155
      contains: addedSugar
    energy_drink:
      aliases: red bull, monster, sting
      portions: can 260
      usda: 14154
      contains: addedSugar, caffeine
    sports_drink:
      aliases: gatorade, electrolyte drink
      portions: bottle 510, glass 255
      usda: 14460
      contains: addedSugar
