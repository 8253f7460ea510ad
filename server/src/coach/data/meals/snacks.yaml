mealTypes: [snack]
meals:
  roasted_chana 1: travel crunchy savoury cheap noCook quick tiffin
  roasted_chana 1, buttermilk 1: savoury cheap noCook quick north
  roasted_makhana 1: travel crunchy savoury quick tiffin fasting
  roasted_peanuts 1: crunchy savoury cheap noCook quick tiffin fasting
  sprouts_salad 1: savoury cheap noCook quick tiffin
  chana_salad 0.5: savoury cheap north street
  sundal 1: savoury south cheap tiffin
  masala_corn 1: savoury quick street
  popcorn 1: crunchy savoury quick cheap
  jhal_muri 1: crunchy savoury east cheap noCook street
  bhel_puri 0.5: savoury west restaurant street
  dhokla 3: savoury west restaurant tiffin gujarati
  khakhra 2, curd 0.5: crunchy savoury west noCook tiffin gujarati
  moong_dal_chilla 1, green_chutney 1: savoury north
  paneer_tikka 4: savoury restaurant north
  paneer 50g, cucumber 1: noCook quick fasting
  tofu 100g, cucumber 1: noCook quick
  boiled_soya_chunks 1, kachumber 0.5: cheap quick
  cucumber 1, carrot 1, hummus 2: crunchy savoury noCook western
  cucumber 1: noCook quick cheap fasting
  tomato_soup 1: restaurant
  clear_soup 1: gentle chinese restaurant
  dal_soup 1: gentle cheap
  chicken_soup 1: gentle restaurant
  boiled_egg 2: cheap quick tiffin
  egg_white 4, banana 1: quick cheap
  chicken_tikka 4: savoury restaurant street
  apple 1, almonds 10: travel noCook quick tiffin fasting preWorkout
  guava 1: noCook quick cheap tiffin fasting
  orange 1, walnuts 4: noCook quick tiffin fasting
  papaya 1: sweet noCook quick gentle cheap fasting
  watermelon 1: sweet noCook quick fasting
  fruit_chaat 1: sweet noCook street
  banana 1: preWorkout noCook quick cheap gentle fasting tiffin
  banana 1, peanut_butter 1: preWorkout noCook quick
  peanut_butter_toast 1, black_coffee 1: preWorkout quick
  sweet_potato 1: preWorkout cheap fasting
  dates 2, almonds 6: sweet preWorkout noCook quick tiffin fasting
  curd 1, pomegranate 0.5: sweet noCook quick gentle fasting
  greek_yogurt 1, strawberry 75g: sweet noCook quick
  dark_chocolate 20g: sweet noCook
  chikki 1: travel sweet cheap tiffin
  dry_fruit_laddu 1: sweet tiffin
  sandesh 1: sweet east
  makhana_kheer 0.5: sweet fasting
  buttermilk 1: drink cheap noCook quick gentle
  coconut_water 1: drink noCook gentle fasting
  lemon_water 1: drink cheap noCook
  milk 1: drink noCook quick fasting
  soy_milk 1: drink noCook quick
  sattu_drink 1: drink east cheap noCook quick
  banana_shake 1: drink quick
  milk 1, banana 1, roasted_peanuts 1: noCook quick cheap fasting
  momos 4: street restaurant northEast
  idli 2, sambar 0.5: south street restaurant gentle
  corn 1: street cheap
  vegetable_juice 1: drink
