- category: sweet
  cuisine: foreign
  meals: snack
  foods:
    ice_cream:
      aliases: icecream, vanilla ice cream, softy, आइसक्रीम
      popularity: 3
      portions: scoop 60, cup 70, piece 70, bowl 130
      usda: 19095
      contains: dairy, addedSugar
      density: 0.56
    chocolate_ice_cream:
      popularity: 2
      portions: scoop 60, cup 70, piece 70, bowl 130
      usda: 19270
      contains: dairy, addedSugar
      density: 0.56
    fruit_ice_cream:
      aliases: strawberry ice cream, mango ice cream, black currant ice cream
      portions: scoop 60, cup 70, piece 70, bowl 130
      usda: 19271
      usdaFallback: 19095
      contains: dairy, addedSugar
      density: 0.56
    doughnut:
      aliases: donut
      portions: piece 60
      usda: 18255
      contains: gluten, grain, addedSugar, dairy, egg, deepFried
    muffin:
      aliases: cupcake, blueberry muffin, chocolate muffin
      portions: piece 70
      usda: 18274
      contains: gluten, grain, addedSugar, dairy, egg
    cheesecake:
      aliases: cheese cake, blueberry cheesecake
      portions: slice 100
      usda: 18147
      contains: gluten, grain, addedSugar, dairy, egg
    apple_pie:
      portions: slice 125
      usda: 18301
      contains: gluten, grain, addedSugar
    jelly:
      aliases: fruit jelly
      portions: katori 140
      recipe: sugar 22, cornflour 1
    kulfi:
      aliases: malai kulfi, matka kulfi, kesar pista kulfi, कुल्फी
      popularity: 2
      cuisine: north
      portions: piece 70
      recipe: full_cream_milk 140, sugar 11, nuts 2
    falooda:
      aliases: faluda, royal falooda, kulfi falooda, फालूदा
      popularity: 2
      cuisine: panIndian
      portions: glass 300
      recipe: milk 160, ice_cream 55, sugar 24, raw_vermicelli 9, chia_seeds 3
      density: 1.05
    ice_gola:
      aliases: gola, chuski, ice lolly, ice candy, popsicle
      cuisine: panIndian
      portions: piece 130
      recipe: sugar 26
    chocobar:
      aliases: choco bar, ice cream bar, magnum
      portions: piece 55
      recipe: ice_cream 42, milk_chocolate 13
    ice_cream_cone:
      aliases: cornetto, cone ice cream
      portions: piece 80
      recipe: ice_cream 60, maida 8, sugar 4, milk_chocolate 8
    sundae:
      aliases: hot chocolate fudge, chocolate sundae, death by chocolate
      portions: serving 190
      recipe: ice_cream 135, chocolate_syrup 35, nuts 10, malai 10
    fruit_cream:
      aliases: fruit salad with ice cream
      cuisine: north
      portions: katori 140
      recipe: fruit_salad 78, malai 50, sugar 12
    cake:
      name: Cream cake
      aliases: cake, pastry, birthday cake, vanilla cake, strawberry cake, केक, पेस्ट्री
      popularity: 3
      portions: slice 85
      recipe: sponge_cake 48, malai 25, sugar 9
    sponge_cake:
      aliases: tea cake, plain cake, pound cake, slice cake, mawa cake
      popularity: 2
      portions: slice 40
      recipe: maida 12, sugar 10.5, raw_egg 11, butter 7.5, milk 4, baking_powder 0.3
    chocolate_cake:
      aliases: chocolate pastry, chocolate truffle cake, truffle pastry, चॉकलेट केक
      popularity: 2
      portions: slice 90
      recipe: sponge_cake 52, dark_chocolate 15, malai 14, sugar 7
    black_forest_cake:
      aliases: black forest, black forest pastry, white forest cake
      popularity: 2
      portions: slice 90
      recipe: sponge_cake 44, malai 25, dark_chocolate 6, cherries 6, sugar 7
    red_velvet_cake:
      aliases: red velvet pastry
      portions: slice 90
      recipe: sponge_cake 56, cream_cheese 18, sugar 12, butter 4
    eggless_cake:
      portions: slice 50
      recipe: maida 17, sugar 13, curd 14, oil 7, milk 6, baking_powder 0.5
    plum_cake:
      aliases: fruit cake, christmas cake
      portions: slice 50
      recipe: sponge_cake 35, raisins 12, cashews 3
    banana_bread:
      aliases: banana cake, carrot cake
      portions: slice 60
      recipe: maida 18, banana 22, sugar 12, raw_egg 8, oil 7
    brownie:
      aliases: chocolate brownie, walnut brownie, ब्राउनी
      popularity: 2
      portions: piece 60
      recipe: dark_chocolate 15, butter 10, sugar 17, maida 10, raw_egg 12
    brownie_with_ice_cream:
      aliases: sizzling brownie
      portions: serving 140
      recipe: brownie 60, ice_cream 60, chocolate_syrup 20
    choco_lava_cake:
      aliases: lava cake, choco lava
      popularity: 2
      portions: piece 85
      recipe: dark_chocolate 22, butter 12, sugar 19, maida 15, milk 22
    chocolate_mousse:
      aliases: mousse
      portions: serving 90
      recipe: dark_chocolate 22, malai 48, milk 13, sugar 7
    tiramisu:
      portions: serving 110
      recipe: cream_cheese 34, malai 24, sponge_cake 24, sugar 11, espresso 16
    caramel_custard:
      aliases: pudding, caramel pudding, flan
      portions: serving 120
      recipe: milk 82, raw_egg 28, sugar 20
    bread_pudding:
      portions: serving 130
      recipe: bread 28, milk 72, raw_egg 20, sugar 16, butter 5
    nankhatai:
      aliases: nan khatai, bakery biscuit, नानखटाई
      cuisine: panIndian
      portions: piece 16
      serving: 2
      recipe: maida 5.5, besan 2, ghee 4.2, sugar 4.6
    cream_roll:
      aliases: cream bun
      cuisine: panIndian
      portions: piece 50
      recipe: maida 19, vanaspati 15, sugar 14
    cinnamon_roll:
      portions: piece 85
      recipe: maida 38, sugar 17, butter 12, milk 20, cinnamon 1
    pineapple_pastry:
      aliases: pineapple cake
      popularity: 2
      portions: slice 90
      recipe: sponge_cake 44, malai 25, pineapple 12, sugar 9
    butterscotch_pastry:
      aliases: butterscotch cake
      portions: slice 90
      recipe: sponge_cake 48, malai 24, toffee 11, cashews 3, sugar 4
    butterscotch_ice_cream:
      portions: scoop 60, cup 70, piece 70, bowl 130
      recipe: ice_cream 54, toffee 4.5, cashews 1.5
      density: 0.56
    frozen_yogurt:
      portions: cup 100
      usda: 19293
      contains: dairy, addedSugar
      density: 0.6
    cassata:
      portions: slice 95
      recipe: fruit_ice_cream 72, sponge_cake 18, nuts 5
    macaron:
      portions: piece 15
      serving: 2
      recipe: almonds 3.5, sugar 7, egg_white 2.5, butter 2
