mealTypes: [lunch, dinner]
meals:
  roti 2, dal 1, bhindi_masala 1, curd 1: north cheap tiffin
  roti 2, moong_dal 1, lauki_sabzi 1: north gentle cheap
  roti 2, masoor_dal 1, aloo_gobi 1, salad 1: north cheap tiffin
  roti 2, chana_dal 1, cabbage_sabzi 1: north cheap tiffin
  roti 2, dal_palak 1, cucumber_raita 1: north cheap
  roti 2, palak_paneer 1, salad 1: north
  roti 2, paneer_bhurji 1, kachumber 1: north quick tiffin
  roti 2, matar_paneer 1, salad 1: north tiffin
  roti 2, soya_curry 1, low_fat_curd 1, salad 1: north cheap tiffin
  roti 2, soya_curry 1, mixed_veg 1: cheap tiffin
  roti 2, chole 1, kachumber 1: north cheap tiffin savoury
  roti 2, kala_chana 1, curd 1: north cheap tiffin
  roti 2, mushroom_masala 1, dal 1: north savoury
  roti 2, tofu_bhurji 1, dal 1: quick tiffin
  roti 2, varan 1, paneer 50g, cucumber 1: west gentle
  phulka 3, gujarati_dal 1, tindora_sabzi 1, buttermilk 1: west cheap gujarati
  phulka 3, boiled_moong 1, curd 1, cucumber 1: west gentle cheap gujarati
  bajra_roti 2, green_moong_dal 1, baingan_bharta 1: north west cheap
  missi_roti 2, saag 1, curd 1: north
  bhakri 2, usal 1, kachumber 1: west cheap maharashtrian savoury
  bhakri 2, pithla 1, buttermilk 1: west cheap quick maharashtrian
  rice 1, rajma 1, curd 1, salad 1: north cheap tiffin
  rice 1, lobia 1, kachumber 1: north cheap
  rice 1, kadhi 1, beans_sabzi 1: north cheap
  rice 1, varan 1, tofu 100g, cucumber 1: west gentle
  rice 1, varan 1, cabbage_sabzi 1: west gentle cheap maharashtrian
  brown_rice 1, tofu_curry 1, salad 1: tiffin
  rice 1, sambar 1, beans_poriyal 1, curd 1: south cheap
  rice 1, kootu 1, rasam 1, sundal 0.5: south gentle cheap
  red_rice 1, kadala_curry 1, cabbage_thoran 1: south kerala savoury
  rice 1, tomato_pappu 1, bhindi_fry 0.5, buttermilk 1: south cheap
  ragi_mudde 1, sambar 1.5, kosambari 1: south cheap
  curd_rice 1.5, sundal 1: south gentle quick tiffin
  lemon_rice 1, sundal 1, curd 1: south tiffin quick
  idli 4, sambar 1.5: south restaurant gentle
  rice 1, dalma 1.5, palak_sabzi 1: east cheap
  rice 1, cholar_dal 1, shukto 1: east
  rice 1, chhanar_dalna 1, masoor_dal 1: east
  rice 1, masoor_dal 1, khar 1: northEast
  veg_khichdi 1, curd 1: gentle quick cheap
  millet_khichdi 1, cucumber_raita 1: gentle quick
  soya_pulao 1.5, raita 1: quick cheap tiffin
  quinoa_salad 1, grilled_paneer 1: western
  paneer_salad 1, dal_soup 1: quick
  chana_salad 1, curd 1: noCook quick cheap tiffin
  brown_bread 2, paneer 75g, cucumber 1: noCook quick
  sprouts_salad 1, peanut_butter_toast 2: noCook quick cheap
  grilled_paneer 1, sauteed_vegetables 1, tomato_soup 1: lowCarb quick western
  tofu 150g, sauteed_vegetables 1, clear_soup 1: lowCarb quick chinese
  tandoori_roti 2, dal_tadka 1, salad 1: restaurant north
  paneer_tikka 5, tandoori_roti 1, salad 1: restaurant north
  tandoori_roti 2, chole 1, onion_salad 0.5: restaurant north
  veg_sub 1: restaurant western
  momos 6, clear_soup 1: restaurant chinese northEast
  rice 1, vegetables_in_garlic_sauce 1, hot_and_sour_soup 1: restaurant chinese
  thukpa 1.5: northEast chinese
  kuttu_roti 2, paneer 75g, curd 1: fasting
  rajgira_roti 2, curd 1, cucumber 1: fasting
  sama_rice 1, curd 1, roasted_peanuts 1: fasting
  sweet_potato 1, roasted_peanuts 1, apple 1: fasting
  roti 2, egg_curry 1, salad 1: north cheap tiffin
  roti 2, egg_bhurji 1, dal 1: quick cheap tiffin
  rice 1, egg_curry 1, cabbage_sabzi 1: east cheap
  red_rice 1, egg_roast 1, beans_poriyal 1: south kerala savoury
  vegetable_omelette 1, sauteed_vegetables 1: lowCarb quick western
  roti 2, chicken_curry 1, salad 1: north tiffin
  rice 1, chicken_curry 1, kachumber 1: north east cheap
  roti 2, palak_chicken 1, cucumber_raita 1: north
  roti 2, chicken_keema 1, salad 1: north tiffin
  rice 1, chicken_breast 100g, sauteed_vegetables 1: quick tiffin
  grilled_chicken 1, sauteed_vegetables 1: lowCarb quick western restaurant
  chicken_salad 1, chicken_soup 1: quick gentle
  tandoori_chicken 2, tandoori_roti 1, salad 1: restaurant north
  chicken_tikka 6, tandoori_roti 1, onion_salad 0.5: restaurant north
  chicken_momos 6, chicken_soup 1: restaurant chinese northEast
  chicken_sub 1: restaurant western
  chicken_pulao 1.5, raita 1: tiffin
  rice 1, pepper_chicken 1, rasam 1: south savoury
  bhakri 2, chicken_sukka 1, kachumber 1: west maharashtrian savoury
  rice 1, fish_curry 1, beans_sabzi 1: east
  rice 1, macher_jhol 1, masoor_dal 1: east gentle
  red_rice 1, kerala_fish_curry 1, cabbage_thoran 1: south kerala
  rice 1, goan_fish_curry 1, kachumber 1: west
  rice 1, masor_tenga 1, palak_sabzi 1: northEast
  grilled_fish 2, sauteed_vegetables 1: western quick restaurant
  rice 1, prawn_curry 1, salad 1: south west
  roti 2, mutton_curry 1, salad 1: north
  thepla 3, roasted_chana 1, cucumber 1: travel west tiffin gujarati
  lemon_rice 1.5, roasted_peanuts 1, banana 1: travel south
  sattu_paratha 2, apple 1: travel east
  veg_khichdi 1, gujarati_kadhi 1: west gentle gujarati
  paneer_bhurji 1, salad 1, buttermilk 1: lowCarb north quick
  palak_paneer 1.5, kachumber 1: lowCarb north
  paneer_tikka 6, salad 1, green_chutney 1: lowCarb north savoury
  egg_bhurji 1.5, cabbage_sabzi 1: lowCarb quick cheap
  tandoori_chicken 2, salad 1, cucumber_raita 1: lowCarb north savoury
  fish_curry 1.5, beans_sabzi 1: lowCarb east
  roti 2, kadai_paneer 1, salad 1: north savoury
  roti 2, rajma 1, low_fat_curd 1: north tiffin
  appam 3, vegetable_stew 1: south kerala gentle
  red_rice 1, avial 1, parippu_curry 1: south kerala
  dosa 2, sambar 1.5, coconut_chutney 1: south restaurant
  uttapam 2, sambar 1: south restaurant
  oats_khichdi 1, curd 1: quick gentle
