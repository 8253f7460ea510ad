- category: accompaniment
  meals: breakfast, snack
  portions: tbsp 15
  foods:
    ketchup:
      aliases: tomato ketchup, tomato sauce, sauce, सॉस
      popularity: 2
      portions: tbsp 17, packet 9
      usda: 11935
      contains: addedSugar
    mayonnaise:
      name: Eggless mayonnaise
      aliases: mayonnaise, mayo, veg mayo, garlic mayo, garlic dip
      popularity: 2
      recipe: oil 52, sugar 8, cornflour 3, milk_powder 2, vinegar 6, salt 1.8
      yield: 100
    jam:
      aliases: fruit jam, mixed fruit jam, marmalade, जैम
      popularity: 2
      portions: tbsp 20
      usda: 19297
      contains: addedSugar
    chilli_sauce:
      aliases: hot sauce, red chilli sauce, green chilli sauce, sriracha
      usda: 06631
      contains: addedSugar, garlic
    mustard_sauce:
      aliases: kasundi, mustard
      portions: tsp 5
      usda: 02046
    salsa:
      cuisine: foreign
      portions: tbsp 16
      usda: 06164
      contains: onion
    hummus:
      aliases: hommus
      cuisine: foreign
      portions: tbsp 15
      serving: 3
      usda: 16158
      usdaFallback: 16137
      contains: pulse, sesame, garlic
    cheese_dip:
      aliases: cheesy dip, cheese sauce
      cuisine: foreign
      portions: tbsp 15
      serving: 2
      recipe: cheese_spread 6, mayonnaise 7, milk 2
    barbecue_sauce:
      aliases: bbq sauce
      cuisine: foreign
      portions: tbsp 17
      usda: 06150
      contains: addedSugar
    thousand_island_dressing:
      aliases: thousand island, salad dressing
      cuisine: foreign
      usda: 04017
      contains: egg, addedSugar
    guacamole:
      cuisine: foreign
      portions: tbsp 15
      serving: 2
      recipe: avocado 12, raw_salad 2.5, lemon_juice 0.4, salt 0.1
    pesto:
      cuisine: foreign
      recipe: olive_oil 5, coriander_leaves 5, pine_nuts 2, parmesan 2

- category: accompaniment
  meals: breakfast, lunch, dinner
  portions: tbsp 16, katori 150
  serving: 2
  saltPercent: 1.1
  foods:
    coconut_chutney:
      aliases: nariyal chutney, white chutney, thengai chutney, chammanthi, नारियल चटनी
      popularity: 3
      cuisine: south
      portions: tbsp 16, katori 150
      serving: 3
      recipe: coconut 38, roasted_chana 8, green_chilli 2, oil 3, tempering 1
      yield: 100
    green_chutney:
      aliases: mint chutney, pudina chutney, coriander chutney, dhania chutney, hari chutney, हरी चटनी
      popularity: 3
      recipe: coriander_leaves 40, mint_leaves 20, green_chilli 5, lemon_juice 8, onion 10
      yield: 100
    chutney:
      aliases: chatni, चटनी
      popularity: 3
      recipe: green_chutney 34, coconut_chutney 33, tomato_chutney 33
      yield: 100
      derivation: Derived as the average of green, coconut and tomato chutney.
    tomato_chutney:
      aliases: red chutney, kara chutney, onion chutney, tamatar chutney, टमाटर चटनी
      popularity: 2
      cuisine: south
      recipe: tomato 100, onion 28, garlic 3, oil 6, tempering 2
      yield: 100
    tamarind_chutney:
      aliases: imli chutney, sweet chutney, meethi chutney, saunth, इमली चटनी
      popularity: 2
      portions: tbsp 18
      recipe: tamarind 16, jaggery 30, spices 1
      yield: 100
    peanut_chutney:
      aliases: groundnut chutney, palli chutney
      popularity: 2
      cuisine: south
      portions: tbsp 16, katori 150
      serving: 3
      recipe: roasted_peanuts 33, onion 10, tamarind 2, oil 3
      yield: 100
    garlic_chutney:
      aliases: lahsun chutney, lasun chutney
      cuisine: west
      portions: tsp 4, tbsp 10
      serving: 1
      recipe: garlic 28, dry_coconut 45, roasted_peanuts 22, chilli_powder 10
      yield: 100
    thecha:
      aliases: mirchi thecha
      cuisine: west
      portions: tsp 5, tbsp 14
      serving: 1
      recipe: green_chilli 65, garlic 18, peanuts 18, oil 9
      yield: 100
    gongura_pachadi:
      aliases: gongura chutney, gongura
      cuisine: south
      recipe: spinach 120, green_chilli 8, garlic 5, oil 13, tempering 4
      yield: 100
      note: Spinach replaces gongura, which USDA does not list.
    sweet_mango_chutney:
      aliases: mango chutney, chunda, aam ki launji
      portions: tbsp 20
      serving: 1
      recipe: raw_mango 65, sugar 48
      yield: 100
    podi:
      aliases: gunpowder, idli podi, milagai podi, chutney powder
      cuisine: south
      portions: tsp 4, tbsp 10
      serving: 2
      recipe: urad 42, split_chana 35, sesame 10, chilli_powder 10, oil 3, salt 4
      yield: 100
    pickle:
      name: Mango pickle
      aliases: pickle, achar, achaar, aam ka achar, avakaya, oorugai, loncha, mixed pickle, अचार
      popularity: 3
      portions: tsp 7, tbsp 20, piece 12
      serving: 1
      recipe: raw_mango 75, mustard_oil 16, spices 6, salt 8
      yield: 100
    lemon_pickle:
      aliases: lime pickle, nimbu ka achar
      portions: tsp 7, tbsp 20, piece 12
      serving: 1
      recipe: lemon 85, oil 4, spices 5, salt 9
      yield: 100
    chilli_pickle:
      aliases: mirchi ka achar
      portions: tsp 7, tbsp 18, piece 12
      serving: 1
      recipe: green_chilli 68, mustard_oil 15, mustard_seeds 9, salt 8
      yield: 100
    schezwan_sauce:
      aliases: schezwan chutney, momo chutney
      portions: tbsp 16
      serving: 1
      recipe: garlic 15, chilli_powder 8, oil 16, ketchup 15, soy_sauce 8, sugar 5
      yield: 100
    tomato_thokku:
      aliases: thokku, tomato pickle
      cuisine: south
      portions: tbsp 17
      serving: 1
      recipe: tomato 230, sesame_oil 16, spices 4, salt 3
      yield: 100
    thogayal:
      aliases: thuvaiyal, paruppu thogayal
      cuisine: south
      recipe: toor 22, coconut 30, tamarind 3, oil 4
      yield: 100
    pol_sambol:
      aliases: coconut sambol
      cuisine: south
      portions: tbsp 10
      serving: 3
      recipe: coconut 74, onion 14, chilli_powder 3, lemon_juice 7
      yield: 100
    prawn_pickle:
      cuisine: south
      portions: tbsp 18
      serving: 1
      recipe: raw_prawns 90, oil 26, ginger_garlic 8, spices 6, salt 4
      yield: 100
    chicken_pickle:
      cuisine: south
      portions: tbsp 18
      serving: 1
      recipe: raw_chicken 90, oil 26, ginger_garlic 8, spices 6, salt 4
      yield: 100

- category: accompaniment
  meals: lunch, dinner
  portions: katori 150
  saltPercent: 0.5
  foods:
    raita:
      aliases: veg raita, mixed raita, onion raita, pachadi, mosaru bajji, रायता, mixed veg raita
      popularity: 3
      recipe: curd 108, cucumber 20, onion 12, tomato 10
    cucumber_raita:
      aliases: kheera raita, lauki raita
      popularity: 2
      recipe: curd 105, cucumber 44
    boondi_raita:
      aliases: बूंदी रायता
      popularity: 2
      cuisine: north
      recipe: curd 120, besan 8, frying_oil 5
    pineapple_raita:
      aliases: fruit raita
      cuisine: north
      recipe: curd 105, pineapple 36, sugar 8
      saltPercent: 0.2
    aloo_raita:
      cuisine: north
      recipe: curd 105, boiled_potato 44
    papad:
      name: Roasted papad
      aliases: papad, papadum, poppadom, पापड़
      popularity: 3
      portions: piece 11
      recipe: urad 11, oil 0.2, salt 0.5
    fried_papad:
      aliases: appalam, pappadam, papad fry
      popularity: 2
      portions: piece 14
      recipe: urad 11, frying_oil 3, salt 0.5
    masala_papad:
      popularity: 2
      portions: piece 55
      recipe: fried_papad 14, onion 20, tomato 20
    fryums:
      aliases: sabudana papad, vadam, sandige
      portions: handful 8, bowl 25
      recipe: sabudana 6, frying_oil 2.4, salt 0.15
    amla_murabba:
      aliases: murabba, मुरब्बा
      cuisine: north
      portions: piece 40
      recipe: amla 24, sugar 20
      saltPercent: 0
    gulkand:
      cuisine: north
      portions: tsp 8
      recipe: sugar 5.5, lettuce 2.5
      saltPercent: 0
      density: 1.4
      derivation: Approximated by its sugar, with leaves in place of rose petals.
