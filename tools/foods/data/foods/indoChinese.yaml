- category: indoChinese
  meals: lunch, dinner
  portions: plate 300, katori 120
  saltPercent: 1
  foods:
    fried_rice:
      name: Veg fried rice
      aliases: fried rice, vegetable fried rice, chinese rice, फ्राइड राइस
      popularity: 3
      recipe: raw_rice 88, stir_fry 60, soy_sauce 6, oil 17
    egg_fried_rice:
      aliases: egg rice, anda rice
      popularity: 3
      recipe: raw_rice 80, raw_egg 55, stir_fry 35, soy_sauce 6, oil 17
    chicken_fried_rice:
      popularity: 3
      recipe: raw_rice 76, raw_chicken 55, raw_egg 25, stir_fry 30, soy_sauce 6, oil 17
    paneer_fried_rice:
      recipe: raw_rice 78, paneer 45, stir_fry 40, soy_sauce 6, oil 16
    mushroom_fried_rice:
      recipe: raw_rice 86, mushroom 60, stir_fry 25, soy_sauce 6, oil 17
    prawn_fried_rice:
      recipe: raw_rice 78, raw_prawns 60, raw_egg 22, stir_fry 28, soy_sauce 6, oil 17
    mixed_fried_rice:
      aliases: non veg fried rice
      recipe: raw_rice 74, raw_chicken 35, raw_prawns 28, raw_egg 28, stir_fry 25, soy_sauce 6, oil 17
    schezwan_fried_rice:
      aliases: veg schezwan fried rice, schezwan rice, chilli garlic fried rice, burnt garlic fried rice, singapore fried rice
      popularity: 2
      recipe: raw_rice 84, stir_fry 55, schezwan_sauce 25, oil 15
    chicken_schezwan_fried_rice:
      aliases: schezwan chicken fried rice, triple schezwan rice, chicken schezwan rice
      recipe: raw_rice 74, raw_chicken 55, raw_egg 20, stir_fry 28, schezwan_sauce 25, oil 15
    noodles:
      name: Veg hakka noodles
      aliases: noodles, hakka noodles, veg noodles, chowmein, chow mein, veg chowmein, नूडल्स, चाउमीन, soft noodles, veg soft noodles
      popularity: 3
      portions: plate 280, katori 105
      recipe: raw_noodles 82, stir_fry 75, soy_sauce 8, oil 17
      raw: raw_noodles
    egg_noodles:
      aliases: egg hakka noodles, egg chowmein
      popularity: 2
      portions: plate 280, katori 105
      recipe: raw_noodles 75, raw_egg 52, stir_fry 48, soy_sauce 8, oil 17
    chicken_noodles:
      aliases: chicken hakka noodles, chicken chowmein, mixed noodles
      popularity: 2
      portions: plate 290, katori 105
      recipe: raw_noodles 74, raw_chicken 58, raw_egg 18, stir_fry 45, soy_sauce 8, oil 17
    schezwan_noodles:
      aliases: veg schezwan noodles, chilli garlic noodles, singapore noodles
      popularity: 2
      portions: plate 280, katori 105
      recipe: raw_noodles 80, stir_fry 65, schezwan_sauce 26, oil 15
    chicken_schezwan_noodles:
      aliases: schezwan chicken noodles
      portions: plate 290, katori 105
      recipe: raw_noodles 73, raw_chicken 58, stir_fry 45, schezwan_sauce 26, oil 15
    paneer_noodles:
      aliases: paneer chowmein
      portions: plate 290, katori 105
      recipe: raw_noodles 75, paneer 45, stir_fry 52, soy_sauce 8, oil 16
    american_chopsuey:
      aliases: chopsuey, chop suey, veg american chopsuey, veg chopsuey, chinese chopsuey
      portions: plate 320
      recipe: raw_noodles 60, frying_oil 22, stir_fry 90, ketchup 40, cornflour 8, sugar 8, oil 6
    pad_thai:
      cuisine: foreign
      portions: plate 300
      recipe: rice_flour 72, raw_egg 35, tofu 30, stir_fry 45, peanuts 12, sugar 10, soy_sauce 10, oil 16
    vegetable_maggi:
      aliases: veg maggi
      popularity: 2
      portions: plate 290, packet 290, bowl 290, katori 140
      recipe: dry_instant_noodles 70, vegetables 35, masala 28, oil 4
      meals: breakfast, snack
      density: 0.93
    egg_maggi:
      aliases: anda maggi
      popularity: 2
      portions: plate 290, packet 290, bowl 290, katori 140
      recipe: dry_instant_noodles 70, raw_egg 50, onion 15, oil 4
      meals: breakfast, snack
      density: 0.93
    cheese_maggi:
      portions: plate 255, packet 255, bowl 255, katori 140
      recipe: dry_instant_noodles 70, cheese 22, butter 3
      meals: breakfast, snack
      density: 0.93
    mutton_fried_rice:
      recipe: raw_rice 76, raw_mutton 55, raw_egg 22, stir_fry 28, soy_sauce 6, oil 16
    egg_schezwan_fried_rice:
      aliases: schezwan egg fried rice
      recipe: raw_rice 78, raw_egg 52, stir_fry 32, schezwan_sauce 25, oil 15
    manchurian_fried_rice:
      aliases: veg manchurian fried rice, gobi fried rice, manchurian rice
      portions: plate 330, katori 120
      recipe: fried_rice 240, dry_manchurian 90
    prawn_noodles:
      portions: plate 290, katori 105
      recipe: raw_noodles 75, raw_prawns 62, raw_egg 15, stir_fry 45, soy_sauce 8, oil 17
    chinese_bhel:
      cuisine: west
      portions: plate 170, katori 60
      recipe: raw_noodles 48, frying_oil 18, stir_fry 70, schezwan_sauce 18, ketchup 15
      meals: snack
    chicken_chopsuey:
      aliases: chicken american chopsuey
      portions: plate 340
      recipe: raw_noodles 58, frying_oil 21, raw_chicken 55, raw_egg 25, stir_fry 55, ketchup 38, cornflour 8, sugar 7, oil 6

- category: indoChinese
  meals: snack, dinner
  portions: plate 220, katori 115, piece 22
  saltPercent: 1.2
  foods:
    manchurian:
      name: Veg manchurian gravy
      aliases: manchurian, veg manchurian, manchurian gravy, veg balls in hot garlic sauce, मंचूरियन
      popularity: 2
      portions: katori 150, plate 300, piece 35
      recipe: stir_fry 60, coating 16, frying_oil 7, chilli_base 28, oil 3
    dry_manchurian:
      name: Veg manchurian dry
      aliases: dry manchurian
      popularity: 2
      recipe: stir_fry 150, coating 38, frying_oil 18, chilli_base 55, oil 5
    gobi_manchurian:
      aliases: gobi manchuri, chilli gobi, gobi chilli, गोभी मंचूरियन
      popularity: 2
      recipe: cauliflower 150, coating 36, frying_oil 20, chilli_base 55, oil 5
    gobi_65:
      name: Gobi 65
      aliases: gobi fry
      cuisine: south
      portions: plate 170, katori 85, piece 17
      recipe: cauliflower 160, coating 34, marinade 14, frying_oil 21
    chilli_paneer:
      aliases: paneer chilli, schezwan paneer, चिली पनीर, dragon paneer
      popularity: 2
      recipe: paneer 110, coating 14, frying_oil 9, chilli_base 85, oil 6
    paneer_65:
      name: Paneer 65
      aliases: paneer majestic, crispy paneer, paneer crispy
      cuisine: south
      portions: plate 180, katori 100, piece 20
      recipe: paneer 130, coating 22, marinade 18, frying_oil 13
    chilli_mushroom:
      aliases: mushroom chilli
      recipe: mushroom 150, coating 30, frying_oil 17, chilli_base 65, oil 5
    chilli_baby_corn:
      aliases: baby corn manchurian, baby corn chilli
      recipe: baby_corn 120, coating 32, frying_oil 17, chilli_base 62, oil 5
    chilli_potato:
      aliases: honey chilli potato, potato chilli, aloo 65
      popularity: 2
      recipe: potato 185, coating 20, frying_oil 19, chilli_base 45, honey 10, oil 4
    crispy_corn:
      aliases: corn salt and pepper
      portions: plate 170, katori 95
      recipe: sweet_corn 145, coating 28, frying_oil 18, onion 16
    crispy_veg:
      aliases: veg crispy
      portions: plate 200, katori 95
      recipe: vegetables 130, coating 36, frying_oil 20, chilli_base 42
    chilli_chicken:
      aliases: chicken chilli, chilli chicken dry, चिली चिकन
      popularity: 3
      recipe: raw_chicken 160, coating 20, frying_oil 13, chilli_base 72, oil 6
    chicken_manchurian:
      aliases: chilli chicken gravy
      popularity: 2
      portions: katori 150, plate 300, piece 30
      recipe: raw_chicken 72, coating 12, frying_oil 6, chilli_base 32, oil 3
    garlic_chicken:
      aliases: ginger chicken, hot garlic chicken, hunan chicken, kung pao chicken
      recipe: raw_chicken 165, cornflour 12, garlic 10, chilli_base 60, oil 15
    schezwan_chicken:
      recipe: raw_chicken 160, coating 16, frying_oil 11, schezwan_sauce 35, capsicum 35, oil 4
    dragon_chicken:
      aliases: honey chicken, crispy chicken, honey chilli chicken
      recipe: raw_chicken 160, coating 24, frying_oil 15, chilli_base 50, cashews 10, honey 7, oil 4
    lemon_chicken:
      recipe: raw_chicken 180, cornflour 14, lemon_juice 14, sugar 6, onion 25, oil 14
    chicken_lollipop:
      aliases: drums of heaven, चिकन लॉलीपॉप
      popularity: 2
      portions: piece 38
      serving: 5
      recipe: raw_chicken_with_skin 32, coating 5, ginger_garlic 1, frying_oil 3
    chilli_fish:
      aliases: fish chilli, fish manchurian
      recipe: raw_basa 150, coating 20, frying_oil 13, chilli_base 68, oil 5
    chilli_prawns:
      aliases: prawn chilli, prawn manchurian, garlic prawns
      recipe: raw_prawns 160, coating 18, frying_oil 12, chilli_base 68, oil 5
    chilli_egg:
      aliases: egg chilli, egg manchurian, egg 65
      recipe: boiled_egg 125, coating 16, frying_oil 10, chilli_base 68, oil 5
    vegetables_in_garlic_sauce:
      aliases: veg in hot garlic sauce, sweet and sour vegetables
      portions: katori 150, plate 300
      recipe: vegetables 55, chilli_base 30, garlic 3, cornflour 3, oil 5
    spring_roll:
      aliases: veg spring roll, spring rolls, स्प्रिंग रोल
      popularity: 2
      portions: piece 55, plate 170
      serving: 2
      recipe: maida 15, stir_fry 36, oil 1.5, frying_oil 5.5
    chicken_spring_roll:
      portions: piece 58, plate 175
      serving: 2
      recipe: maida 15, raw_chicken 20, stir_fry 20, oil 1.5, frying_oil 5.5
    paneer_manchurian:
      aliases: paneer manchurian dry
      popularity: 2
      recipe: paneer 105, coating 24, frying_oil 12, chilli_base 68, oil 5
    mushroom_manchurian:
      aliases: mushroom manchurian dry
      recipe: mushroom 145, coating 34, frying_oil 19, chilli_base 55, oil 5
    dry_chicken_manchurian:
      name: Chicken manchurian dry
      recipe: raw_chicken 155, coating 26, frying_oil 15, chilli_base 60, oil 5
    chilli_paneer_gravy:
      aliases: paneer chilli gravy, paneer manchurian gravy
      portions: katori 150, plate 300, piece 30
      recipe: paneer 48, coating 9, frying_oil 4, chilli_base 40, oil 4
    gobi_manchurian_gravy:
      portions: katori 150, plate 300, piece 30
      recipe: cauliflower 58, coating 17, frying_oil 8, chilli_base 30, oil 3
    mushroom_65:
      name: Mushroom 65
      cuisine: south
      portions: plate 160, katori 85, piece 15
      recipe: mushroom 165, coating 32, marinade 14, frying_oil 19
    baby_corn_65:
      name: Baby corn 65
      aliases: golden fried baby corn, crispy baby corn
      cuisine: south
      portions: plate 160, katori 85, piece 15
      recipe: baby_corn 135, coating 32, marinade 14, frying_oil 18
    mushroom_pepper_fry:
      aliases: mushroom pepper dry, mushroom fry
      cuisine: south
      portions: plate 180, katori 110
      recipe: mushroom 210, onion 45, black_pepper 3, oil 14
