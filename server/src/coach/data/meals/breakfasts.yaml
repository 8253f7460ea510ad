# Each key lists food ids with a quantity in the food's default unit, or in grams. The first two
# foods are scaled to fit the user's budget. The value lists the meal's tags.
mealTypes: [breakfast]
meals:
  idli 3, sambar 1, coconut_chutney 1: south gentle restaurant cheap tiffin
  idli 3, sambar 1, boiled_egg 2: south
  dosa 2, sambar 1, coconut_chutney 1: south restaurant
  ragi_dosa 2, sambar 1: south cheap
  pesarattu 2, coconut_chutney 2: south cheap
  adai 2, curd 1: south
  egg_dosa 2, sambar 1: south
  uttapam 2, sambar 1: south restaurant
  appam 2, vegetable_stew 1: south gentle kerala
  appam 2, egg_roast 1: south kerala
  puttu 1, kadala_curry 1: south kerala
  idiyappam 3, chicken_stew 1: south kerala
  pongal 1, sambar 1: south gentle
  upma 1, curd 1: south quick cheap gentle tiffin
  millet_upma 1, sprouts 1: south tiffin
  dosa 2, coconut_chutney 2, soy_milk 1: south
  poha 1, sprouts 1: west quick cheap tiffin maharashtrian
  poha 1, curd 1: west quick cheap gentle maharashtrian
  poha 1, boiled_egg 2: west quick cheap maharashtrian
  thepla 2, curd 1: travel west tiffin gujarati
  thalipeeth 2, curd 1: west maharashtrian
  dhokla 4, buttermilk 1: west gujarati
  khakhra 3, milk 1, banana 1: noCook west quick gujarati
  chilla 2, curd 1, green_chutney 1: north quick cheap tiffin
  moong_dal_chilla 2, green_chutney 2: north cheap tiffin
  paneer_chilla 2, green_chutney 1: north tiffin
  paneer_paratha 1, curd 1: north tiffin
  gobi_paratha 2, curd 1: north tiffin
  roti 2, paneer_bhurji 1: north quick tiffin
  roti 2, tofu_bhurji 1: quick tiffin
  roti 2, egg_bhurji 1: north quick cheap tiffin
  sattu_paratha 2, curd 1: travel east cheap tiffin
  puffed_rice 1, ghugni 1: east cheap
  dahi_chura 1, banana 1: east northEast quick noCook cheap
  vegetable_dalia 1, curd 1: north gentle cheap
  oats 1, banana 1, almonds 8: quick gentle preWorkout
  oats_with_water 1, soy_milk 1, banana 1: quick gentle
  masala_oats 1, boiled_egg 2: quick
  overnight_oats 1, apple 1: noCook quick tiffin
  brown_bread 2, vegetable_omelette 1: quick western cheap
  brown_bread 2, egg_white_omelette 1, orange 1: quick western
  brown_bread 2, boiled_egg 2, banana 1: quick cheap
  peanut_butter_toast 2, milk 1: quick noCook western
  peanut_butter_toast 2, soy_milk 1, banana 1: quick noCook
  paneer_sandwich 1, apple 1: travel quick tiffin western
  chicken_sandwich 1, orange 1: quick tiffin western
  sprouts_salad 1, milk 1, banana 1: noCook quick cheap
  greek_yogurt 1, papaya 1, almonds 10: noCook quick fasting
  sabudana_khichdi 0.5, curd 1: fasting west
  milk 1, banana 1, almonds 10: fasting noCook quick
