- category: western
  cuisine: foreign
  meals: lunch, snack, dinner
  portions: slice 75, piece 300
  serving: 3
  saltPercent: 1.2
  foods:
    pizza:
      name: Veg pizza
      aliases: pizza, vegetable pizza, farmhouse pizza, veggie pizza, mushroom pizza, पिज़्ज़ा, पिज्जा
      popularity: 3
      portions: slice 70, piece 280
      recipe: pizza_dough 27, mozzarella 15, tomato 14, capsicum 7, onion 6, oil 1
    margherita_pizza:
      aliases: margherita, cheese pizza, margarita pizza
      popularity: 2
      portions: slice 65, piece 260
      recipe: pizza_dough 27, mozzarella 17, tomato 14, oil 1
    paneer_pizza:
      aliases: paneer tikka pizza, peppy paneer, tandoori paneer pizza
      popularity: 2
      portions: slice 80, piece 320
      recipe: pizza_dough 27, mozzarella 15, paneer 11, tomato 12, capsicum 6, oil 1
    corn_pizza:
      aliases: cheese and corn pizza
      portions: slice 72, piece 290
      recipe: pizza_dough 27, mozzarella 16, sweet_corn 9, tomato 11, oil 1
    cheese_burst_pizza:
      portions: slice 95, piece 380
      recipe: pizza 75, cheese_spread 20
    chicken_pizza:
      aliases: chicken tikka pizza, bbq chicken pizza, non veg pizza
      popularity: 2
      portions: slice 80, piece 320
      recipe: pizza_dough 27, mozzarella 15, chicken_tikka 14, tomato 12, onion 4, oil 1
    pepperoni_pizza:
      portions: slice 73, piece 290
      recipe: pizza_dough 27, mozzarella 17, pepperoni 8, tomato 13, oil 1

- category: western
  cuisine: foreign
  meals: lunch, snack, dinner
  saltPercent: 1
  foods:
    burger:
      name: Veg burger
      aliases: burger, aloo tikki burger, veggie burger, mcaloo tikki, mcveggie, बर्गर
      popularity: 3
      portions: piece 160
      recipe: bun 55, veg_cutlet 68, mayonnaise 14, raw_salad 22
    veg_cheese_burger:
      aliases: cheese burger
      portions: piece 178
      recipe: burger 160, cheese 18
    paneer_burger:
      aliases: mcspicy paneer
      portions: piece 190
      recipe: bun 55, paneer 60, breadcrumbs 13, frying_oil 9, mayonnaise 17, lettuce 16
    chicken_burger:
      aliases: mcchicken, zinger burger, crispy chicken burger, chicken cheese burger, non veg burger
      popularity: 2
      portions: piece 175
      recipe: bun 55, raw_chicken 72, breadcrumbs 14, frying_oil 9, mayonnaise 16, lettuce 16
    grilled_chicken_burger:
      aliases: chicken tikka burger
      portions: piece 175
      recipe: bun 55, chicken_breast 75, mayonnaise 13, raw_salad 30
    egg_burger:
      portions: piece 135
      recipe: bun 55, fried_egg 48, mayonnaise 12, raw_salad 19
    mutton_burger:
      aliases: lamb burger, hamburger
      portions: piece 185
      recipe: bun 55, raw_keema 105, mayonnaise 13, raw_salad 26, oil 4
    hot_dog:
      aliases: chicken hot dog
      portions: piece 125
      recipe: bun 52, chicken_sausage 55, ketchup 10, mayonnaise 8
    pasta:
      name: Red sauce pasta
      aliases: pasta, arrabbiata, penne arrabbiata, tomato pasta, veg pasta, spaghetti, penne, पास्ता
      popularity: 3
      portions: plate 280, bowl 230, katori 130
      recipe: raw_pasta 72, tomato 110, onion 18, capsicum 18, garlic 3, olive_oil 11, cheese 8
      saltPercent: 0.8
      raw: raw_pasta
    white_sauce_pasta:
      aliases: alfredo pasta, penne alfredo, creamy pasta
      popularity: 2
      portions: plate 290, bowl 240, katori 135
      recipe: raw_pasta 66, white_sauce 115, capsicum 15, sweet_corn 14, cheese 16
      saltPercent: 0.8
    pink_sauce_pasta:
      aliases: mixed sauce pasta
      portions: plate 286, bowl 235
      recipe: pasta 140, white_sauce_pasta 145
      saltPercent: 0.8
    chicken_pasta:
      aliases: chicken alfredo, chicken white sauce pasta
      popularity: 2
      portions: plate 320, bowl 240
      recipe: white_sauce_pasta 260, chicken_breast 58
      saltPercent: 0.8
    aglio_olio:
      aliases: spaghetti aglio e olio, pesto pasta
      portions: plate 230, bowl 190
      recipe: raw_pasta 84, olive_oil 20, garlic 8, parmesan 6
      saltPercent: 0.8
    masala_macaroni:
      aliases: macaroni, masala pasta
      cuisine: panIndian
      portions: plate 240, bowl 210, katori 125
      recipe: raw_pasta 62, masala 55, vegetables 25, oil 8
      saltPercent: 0.8
      raw: raw_pasta
    mac_and_cheese:
      aliases: macaroni and cheese
      portions: bowl 240
      recipe: raw_pasta 55, white_sauce 90, cheese 34
    veg_lasagne:
      aliases: lasagna, lasagne
      portions: serving 300
      recipe: raw_pasta 42, white_sauce 75, tomato 80, vegetables 55, mozzarella 40, olive_oil 5
    chicken_lasagne:
      aliases: chicken lasagna
      portions: serving 310
      recipe: raw_pasta 42, white_sauce 70, tomato 75, raw_chicken 80, mozzarella 40, olive_oil 5
    mashed_potato:
      aliases: mashed potatoes
      portions: katori 145
      recipe: boiled_potato 115, milk 22, butter 7
      saltPercent: 0.7
    baked_beans:
      portions: katori 160
      recipe: boiled_rajma 88, tomato 35, sugar 8
      saltPercent: 0.8
    fish_and_chips:
      portions: plate 300
      recipe: raw_basa 150, maida 26, frying_oil 16, french_fries 120, mayonnaise 16
    falafel:
      portions: piece 20
      serving: 4
      recipe: chickpeas 9, onion 3, coriander_leaves 1, frying_oil 2.6
    falafel_wrap:
      aliases: falafel roll
      portions: piece 220
      recipe: pita 65, falafel 75, hummus 32, raw_salad 46
    burrito:
      name: Veg burrito
      aliases: burrito
      portions: piece 320
      recipe: tortilla 65, rice 90, boiled_rajma 75, salsa 45, cheddar 20, cream 18, oil 5
    burrito_bowl:
      aliases: mexican rice bowl
      portions: bowl 380
      recipe: rice 150, boiled_rajma 80, salsa 55, sweet_corn 30, lettuce 25, cheddar 15, cream 18, oil 5
      density: 0.85
    taco:
      name: Veg taco
      aliases: taco, tacos
      portions: piece 95
      serving: 2
      recipe: nachos 16, boiled_rajma 36, salsa 20, lettuce 10, cheddar 11
    quesadilla:
      portions: piece 170
      recipe: tortilla 65, mozzarella 48, capsicum 28, sweet_corn 28, oil 4
    sushi:
      aliases: sushi roll
      portions: piece 30
      serving: 6
      recipe: rice 22, salmon 5, cucumber 2, sugar 0.6
    veg_sizzler:
      aliases: sizzler
      portions: plate 420
      recipe: veg_cutlet 110, rice 110, boiled_vegetables 100, french_fries 50, chilli_base 40, butter 8
    chicken_sizzler:
      portions: plate 430
      recipe: grilled_chicken 140, rice 100, boiled_vegetables 90, french_fries 50, chilli_base 40, butter 8
    risotto:
      aliases: mushroom risotto
      portions: plate 290, bowl 240
      recipe: raw_rice 66, mushroom 60, onion 15, butter 14, parmesan 16
      saltPercent: 0.8
    bruschetta:
      portions: piece 42
      serving: 3
      recipe: sourdough_bread 18, tomato 22, olive_oil 3

- category: western
  meals: breakfast, snack
  saltPercent: 0.9
  foods:
    sandwich:
      name: Veg sandwich
      aliases: sandwich, vegetable sandwich, bombay sandwich, सैंडविच
      popularity: 3
      portions: piece 135
      recipe: bread 52, raw_salad 48, boiled_potato 20, green_chutney 7, butter 7
    grilled_sandwich:
      name: Grilled veg sandwich
      aliases: grilled sandwich, veg grilled sandwich, toast sandwich, veg cheese sandwich
      popularity: 2
      portions: piece 155
      recipe: bread 58, boiled_potato 32, raw_salad 38, cheese 15, green_chutney 7, butter 10
    cheese_sandwich:
      aliases: grilled cheese sandwich, grilled cheese, chilli cheese sandwich
      popularity: 2
      portions: piece 92
      recipe: bread 52, cheese 35, butter 7
    aloo_sandwich:
      aliases: potato sandwich, masala toast
      portions: piece 125
      recipe: bread 52, aloo_sabzi 70, butter 7
    chutney_sandwich:
      portions: piece 75
      recipe: bread 52, green_chutney 15, butter 8
    paneer_sandwich:
      aliases: paneer tikka sandwich
      popularity: 2
      portions: piece 145
      recipe: bread 52, paneer 50, capsicum 18, onion 16, butter 8
    corn_sandwich:
      name: Corn and cheese sandwich
      aliases: corn sandwich, cheese corn sandwich, spinach corn sandwich
      portions: piece 130
      recipe: bread 52, sweet_corn 40, cheese 24, spinach 10, butter 7
    mushroom_sandwich:
      portions: piece 135
      recipe: bread 52, mushroom 65, cheese 16, onion 12, butter 8
    mayo_sandwich:
      aliases: coleslaw sandwich, veg mayo sandwich
      portions: piece 115
      recipe: bread 52, coleslaw 55, mayonnaise 8
    egg_sandwich:
      aliases: egg mayo sandwich
      popularity: 2
      portions: piece 130
      recipe: bread 52, boiled_egg 62, mayonnaise 15
    chicken_sandwich:
      aliases: chicken tikka sandwich, grilled chicken sandwich, non veg sandwich
      popularity: 2
      portions: piece 150
      recipe: bread 52, boiled_chicken 60, mayonnaise 18, lettuce 14, butter 4
    club_sandwich:
      name: Veg club sandwich
      aliases: club sandwich
      portions: piece 235
      recipe: bread 78, coleslaw 55, raw_salad 45, cheese 20, boiled_potato 28, butter 9
    chicken_club_sandwich:
      portions: piece 260
      recipe: bread 78, boiled_chicken 58, fried_egg 46, raw_salad 34, cheese 18, mayonnaise 18, butter 6
    tuna_sandwich:
      cuisine: foreign
      portions: piece 145
      recipe: bread 52, tuna 60, mayonnaise 18, onion 14
    veg_sub:
      aliases: subway, subway sandwich
      cuisine: foreign
      portions: piece 230
      recipe: sourdough_bread 75, veg_cutlet 60, raw_salad 55, lettuce 20, mayonnaise 18
    chicken_sub:
      aliases: chicken subway
      cuisine: foreign
      portions: piece 235
      recipe: sourdough_bread 75, chicken_tikka 68, raw_salad 55, lettuce 20, mayonnaise 16
    chocolate_sandwich:
      aliases: nutella sandwich
      portions: piece 88
      recipe: bread 52, chocolate_spread 32, butter 5
      saltPercent: 0
