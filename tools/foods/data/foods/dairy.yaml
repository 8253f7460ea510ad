- category: dairy
  meals: breakfast, snack
  portions: glass 255, cup 205, packet 515
  density: 1.03
  foods:
    milk:
      aliases: doodh, dudh, paal, haalu, toned milk, cow milk, plain milk, hot milk, cold milk, milk without sugar, दूध
      popularity: 3
      usda: 01211
      contains: dairy
    full_cream_milk:
      aliases: full fat milk, whole milk, amul gold
      popularity: 2
      recipe: buffalo_milk 75, milk 25
      yield: 100
      derivation: Derived as buffalo and cow milk blended to 6% fat.
    buffalo_milk:
      aliases: bhains ka doodh, भैंस का दूध
      popularity: 2
      usda: 01108
      usdaFallback: 01211
      contains: dairy
    double_toned_milk:
      aliases: low fat milk
      popularity: 2
      recipe: milk 45, skimmed_milk 55
      yield: 100
      derivation: Derived as whole and skimmed milk blended to 1.5% fat.
    skimmed_milk:
      aliases: skim milk, fat free milk, slim milk
      popularity: 2
      usda: 01151
      contains: dairy
    milk_with_sugar:
      aliases: sweet milk, meetha doodh
      popularity: 2
      recipe: milk 245, sugar 10
    soy_milk:
      aliases: soya milk
      portions: glass 255, packet 205
      usda: 16120
      contains: soy, addedSugar
    almond_milk:
      name: Unsweetened almond milk
      aliases: almond milk
      cuisine: foreign
      portions: glass 250
      usda: 14091
      contains: treeNut
    oat_milk:
      cuisine: foreign
      portions: glass 255
      recipe: rolled_oats 24, oil 2.5

- category: dairy
  meals: breakfast, lunch, dinner
  portions: katori 150
  foods:
    curd:
      aliases: dahi, yogurt, yoghurt, plain curd, thayir, perugu, mosaru, doi, दही
      popularity: 3
      usda: 01116
      contains: dairy
    paneer:
      aliases: raw paneer, cottage cheese, paneer cubes, malai paneer block, पनीर
      popularity: 3
      portions: serving 100, piece 15, katori 100, slice 25, packet 200
      recipe: milk 700, whey -600
      derivation: Derived as 700 g of whole milk less 600 g of drained whey.

- category: dairy
  meals: breakfast, snack
  foods:
    low_fat_curd:
      aliases: low fat yogurt, low fat dahi, skimmed curd
      popularity: 2
      portions: katori 150
      usda: 01117
      contains: dairy
    greek_yogurt:
      aliases: greek yoghurt, epigamia, skyr, high protein curd
      popularity: 2
      cuisine: foreign
      portions: cup 100, katori 155
      usda: 01287
      contains: dairy
      density: 1.04
    hung_curd:
      aliases: chakka dahi, strained yogurt
      portions: katori 155, tbsp 16
      usda: 01293
      contains: dairy
    flavoured_yogurt:
      aliases: fruit yogurt, mango yogurt, strawberry yogurt, blueberry yogurt
      cuisine: foreign
      portions: cup 100
      usda: 01120
      contains: dairy, addedSugar
      density: 1.04
    sweet_curd:
      aliases: dahi shakkar, curd with sugar, meetha dahi, dahi cheeni
      portions: katori 155
      recipe: curd 143, sugar 12
    low_fat_paneer:
      aliases: high protein paneer
      popularity: 2
      portions: serving 100, piece 15, katori 100, packet 200
      recipe: double_toned_milk 640, whey -540
      derivation: Derived as 640 g of double toned milk less 540 g of drained whey.
    tofu:
      aliases: soya paneer, टोफू
      popularity: 2
      cuisine: foreign
      portions: serving 100, piece 15, katori 110, packet 200
      usda: 16426
      usdaFallback: 16427
      contains: soy, pulse
    cheese:
      aliases: cheese slice, cheese cube, processed cheese, amul cheese, चीज़
      popularity: 3
      portions: slice 20, piece 25, tbsp 7
      usda: 01042
      contains: dairy
    mozzarella:
      aliases: mozzarella cheese, pizza cheese
      cuisine: foreign
      portions: serving 30, tbsp 7, slice 20
      usda: 01026
      contains: dairy
    cheddar:
      aliases: cheddar cheese
      cuisine: foreign
      portions: slice 20, tbsp 7
      usda: 01009
      contains: dairy
    feta:
      aliases: feta cheese
      cuisine: foreign
      portions: serving 30, tbsp 9
      usda: 01019
      contains: dairy
    parmesan:
      aliases: parmesan cheese
      cuisine: foreign
      portions: tbsp 5
      usda: 01032
      contains: dairy
    cheese_spread:
      portions: tbsp 15
      usda: 01048
      contains: dairy
    cream_cheese:
      cuisine: foreign
      portions: tbsp 15
      usda: 01017
      contains: dairy
    cream:
      aliases: fresh cream, amul cream, क्रीम
      popularity: 2
      portions: tbsp 15
      recipe: light_cream 50, malai 50
      yield: 100
      derivation: Derived as light and whipping cream blended to 25% fat.
    malai:
      aliases: milk cream, whipped cream, मलाई
      portions: tbsp 15
      usda: 01052
      contains: dairy
    kefir:
      cuisine: foreign
      portions: glass 255
      usda: 01289
      contains: dairy
    sour_cream:
      cuisine: foreign
      portions: tbsp 12
      usda: 01056
      contains: dairy
