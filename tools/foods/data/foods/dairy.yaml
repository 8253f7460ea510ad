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
      note: Derived as 700 g of whole milk less 600 g of drained whey.
