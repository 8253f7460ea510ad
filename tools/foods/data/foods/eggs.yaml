- category: egg
  portions: piece 50
  foods:
    raw_egg:
      aliases: kacha anda, uncooked egg
      usda: 01123
      contains: egg

- category: egg
  meals: breakfast, snack
  portions: piece 50
  foods:
    boiled_egg:
      aliases: egg, anda, ande, whole egg, hard boiled egg, ubla anda, muttai, mutta, dim, guddu, अंडा, अंडे, उबला अंडा, half boiled egg, soft boiled egg
      popularity: 3
      usda: 01129
      contains: egg
      raw: raw_egg
    duck_egg:
      portions: piece 65
      usda: 01138
      contains: egg
    quail_egg:
      aliases: kada mutta
      portions: piece 9
      serving: 4
      usda: 01140
      contains: egg

- category: egg
  meals: breakfast, snack
  portions: piece 33
  foods:
    egg_white:
      aliases: egg whites, boiled egg white, boiled egg whites, ande ki safedi, whites, egg without yolk
      popularity: 3
      serving: 2
      usda: 01124
      contains: egg
    egg_yolk:
      aliases: yolk
      portions: piece 17
      usda: 01125
      contains: egg
    poached_egg:
      portions: piece 50
      usda: 01131
      contains: egg

- category: egg
  meals: breakfast, snack, dinner
  saltPercent: 0.75
  foods:
    omelette:
      name: Omelette (2 eggs)
      aliases: omelette, omelet, omlet, masala omelette, egg omelette, double omelette, double egg omelette, dim bhaja, आमलेट, ऑमलेट
      popularity: 3
      portions: serving 120, piece 60
      recipe: raw_egg 100, onion 18, tomato 8, green_chilli 1, oil 6
    single_egg_omelette:
      aliases: single omelette
      popularity: 2
      portions: piece 60
      recipe: raw_egg 50, onion 9, tomato 4, oil 3.5
    plain_omelette:
      name: Plain omelette (2 eggs)
      aliases: plain omelette
      portions: serving 98, piece 49
      recipe: raw_egg 100, oil 5
    cheese_omelette:
      popularity: 2
      portions: serving 130, piece 65
      recipe: raw_egg 100, cheese 20, onion 12, butter 6
    egg_white_omelette:
      aliases: omelette without yolk
      popularity: 2
      portions: serving 115, piece 38
      recipe: egg_white 100, onion 15, tomato 10, oil 3
    vegetable_omelette:
      aliases: mushroom omelette, spanish omelette
      portions: serving 150, piece 75
      recipe: raw_egg 100, onion 15, capsicum 15, mushroom 15, spinach 15, oil 6
    chicken_omelette:
      portions: serving 150, piece 75
      recipe: raw_egg 100, boiled_chicken 35, onion 15, oil 7
    fried_egg:
      aliases: half fry, sunny side up, egg fry, bullseye, egg poach
      popularity: 3
      portions: piece 48
      recipe: raw_egg 50, oil 3
    egg_bhurji:
      aliases: anda bhurji, bhurji, egg burji, egg podimas, akuri, अंडा भुर्जी
      popularity: 3
      portions: serving 140, piece 70, katori 120, plate 160
      recipe: raw_egg 100, masala 50, oil 8
    scrambled_eggs:
      aliases: scrambled egg
      popularity: 2
      cuisine: foreign
      portions: serving 110, piece 55, katori 125
      recipe: raw_egg 100, milk 15, butter 5
    bread_omelette:
      aliases: omelette sandwich, anda bread, ब्रेड आमलेट
      popularity: 3
      portions: piece 175
      recipe: omelette 120, bread 50, butter 5
    french_toast:
      aliases: bombay toast, egg toast
      popularity: 2
      portions: slice 62
      serving: 2
      recipe: bread 25, raw_egg 25, milk 15, sugar 3, butter 3
      saltPercent: 0
    egg_white_bhurji:
      aliases: scrambled egg whites
      portions: serving 135, piece 45, katori 120
      recipe: egg_white 100, masala 45, oil 4

- category: egg
  meals: lunch, dinner
  portions: katori 150, piece 115
  saltPercent: 0.75
  foods:
    egg_curry:
      aliases: anda curry, egg masala, anda masala, egg gravy, dimer dalna, muttai kuzhambu, guddu pulusu, kodi guddu pulusu, अंडा करी
      popularity: 3
      recipe: boiled_egg 65, masala 58, oil 7
    egg_roast:
      aliases: mutta roast
      cuisine: south
      portions: katori 140, piece 100
      recipe: boiled_egg 70, onion 60, tomato 25, spices 2, coconut_oil 8
    egg_korma:
      aliases: egg kurma
      cuisine: south
      recipe: boiled_egg 62, coconut_masala 45, cashews 3, oil 6
