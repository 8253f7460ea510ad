# Everyday portions that are ranked when the user asks for the best sources of a nutrient.
mealTypes: []
meals:
  soya_chunks 30g: cheap
  paneer 100g: fasting noCook
  low_fat_paneer 100g: fasting noCook
  tofu 100g: noCook
  greek_yogurt 1: fasting noCook
  curd 1: cheap fasting noCook
  milk 1: cheap fasting noCook
  soy_milk 1: noCook
  buttermilk 1: cheap noCook
  boiled_chana 1: cheap
  boiled_rajma 1: cheap
  boiled_moong 1: cheap
  dal 1: cheap
  sprouts 1: cheap noCook
  roasted_chana 40g: cheap noCook
  sattu 40g: cheap noCook
  roasted_peanuts 30g: cheap fasting noCook
  peanut_butter 2: noCook
  almonds 30g: fasting noCook
  pumpkin_seeds 30g: fasting noCook
  chia_seeds 1: noCook
  boiled_egg 2: cheap
  egg_white 4: cheap
  chicken_breast 100g: cheap
  grilled_fish 100g: ''
  boiled_prawns 100g: ''
  rolled_oats 40g: ''
  bajra_roti 2: cheap
  roti 2: cheap
  rice 1: cheap
  sweet_potato 1: cheap fasting
  peas 1: cheap
  guava 1: cheap fasting noCook
  pear 1: fasting noCook
  banana 1: cheap fasting noCook
  papaya 1: cheap fasting noCook
  watermelon 1: cheap fasting noCook
  dates 4: fasting noCook
  cucumber 1: cheap fasting noCook
  salad 1: cheap noCook
  clear_soup 1: cheap
  lauki_sabzi 1: cheap
  palak_sabzi 1: cheap
  banana_shake 1: noCook
