- category: salad
  meals: lunch, dinner
  portions: katori 90, bowl 150, plate 150
  saltPercent: 0.3
  foods:
    salad:
      name: Green salad
      aliases: salad, veg salad, vegetable salad, cucumber salad, garden salad, सलाद
      popularity: 3
      recipe: cucumber 36, tomato 24, onion 15, carrot 14, lemon_juice 1
      saltPercent: 0
    kachumber:
      aliases: kachumber salad, koshimbir
      popularity: 2
      portions: katori 100
      recipe: raw_salad 96, lemon_juice 3
    onion_salad:
      aliases: laccha onion, sirka pyaz
      portions: katori 70
      recipe: onion 66, lemon_juice 4
    kosambari:
      cuisine: south
      portions: katori 105
      recipe: moong 18, cucumber 45, carrot 12, coconut 7, oil 1
    sprouts:
      aliases: moong sprouts, sprouted moong, boiled sprouts, ankurit moong, mixed sprouts, अंकुरित मूंग, स्प्राउट्स
      popularity: 3
      portions: katori 85, bowl 140
      recipe: moong 30
      saltPercent: 0
      meals: breakfast, snack
      note: Home sprouts weigh about 2.8 times their dry moong.
    sprouts_salad:
      aliases: sprouts chaat, sprout bhel, moong salad
      popularity: 2
      portions: bowl 160, katori 100
      recipe: sprouts 100, raw_salad 55, lemon_juice 4
      meals: breakfast, snack
    chana_salad:
      aliases: chana chaat, chickpea salad, kala chana chaat
      popularity: 2
      portions: bowl 180, katori 110
      recipe: boiled_chana 115, raw_salad 60, lemon_juice 4
      meals: lunch, snack
    rajma_salad:
      aliases: bean salad
      portions: bowl 180, katori 110
      recipe: boiled_rajma 110, raw_salad 65, lemon_juice 4
    corn_salad:
      aliases: corn chaat
      portions: bowl 170, katori 105
      recipe: sweet_corn 110, raw_salad 55, lemon_juice 4
    paneer_salad:
      portions: bowl 180
      recipe: paneer 70, raw_salad 85, lettuce 20, olive_oil 3
    chicken_salad:
      aliases: grilled chicken salad
      popularity: 2
      cuisine: foreign
      portions: bowl 200
      recipe: chicken_breast 85, raw_salad 70, lettuce 36, olive_oil 7
    egg_salad:
      cuisine: foreign
      portions: bowl 180
      recipe: boiled_egg 100, raw_salad 65, mayonnaise 14
    tuna_salad:
      cuisine: foreign
      portions: bowl 180
      recipe: tuna 85, raw_salad 60, lettuce 20, mayonnaise 14
    greek_salad:
      cuisine: foreign
      portions: bowl 180
      recipe: raw_salad 130, feta 28, olives 12, olive_oil 9
    caesar_salad:
      aliases: veg caesar salad
      cuisine: foreign
      portions: bowl 150
      recipe: lettuce 95, toast 20, mayonnaise 24, parmesan 10
    chicken_caesar_salad:
      cuisine: foreign
      portions: bowl 210
      recipe: caesar_salad 145, chicken_breast 65
    russian_salad:
      cuisine: foreign
      portions: katori 130
      recipe: vegetables 70, boiled_potato 20, pineapple 12, mayonnaise 27
    coleslaw:
      cuisine: foreign
      portions: katori 110
      recipe: cabbage 68, carrot 18, mayonnaise 23
    quinoa_salad:
      cuisine: foreign
      portions: bowl 190
      recipe: quinoa 100, raw_salad 58, boiled_chana 25, olive_oil 6
    singju:
      cuisine: northEast
      portions: katori 70
      recipe: cabbage 42, lotus_stem 15, sattu 6, sesame 4
