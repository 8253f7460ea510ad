- category: soup
  meals: snack, dinner
  portions: bowl 240, cup 190
  saltPercent: 0.7
  foods:
    soup:
      name: Vegetable soup
      aliases: soup, veg soup, mixed vegetable soup, सूप
      popularity: 3
      recipe: vegetables 65, cabbage 15, cornflour 4, butter 2
    tomato_soup:
      aliases: tomato shorba, tamatar soup, टमाटर सूप
      popularity: 3
      recipe: tomato 170, onion 15, butter 4, sugar 4, cornflour 3
    cream_of_tomato_soup:
      cuisine: foreign
      recipe: tomato 155, onion 12, butter 6, cream 20, sugar 5, maida 5
    sweet_corn_soup:
      aliases: veg sweet corn soup, corn soup
      popularity: 2
      recipe: sweet_corn 52, vegetables 22, cornflour 8, sugar 2, oil 1
    sweet_corn_chicken_soup:
      aliases: chicken sweet corn soup
      popularity: 2
      recipe: sweet_corn 42, raw_chicken 32, raw_egg 10, cornflour 8, oil 1
    hot_and_sour_soup:
      aliases: veg hot and sour soup
      popularity: 2
      recipe: stir_fry 62, soy_sauce 7, cornflour 8, oil 3
    chicken_hot_and_sour_soup:
      aliases: hot and sour chicken soup
      recipe: stir_fry 42, raw_chicken 32, raw_egg 10, soy_sauce 7, cornflour 8, oil 3
    manchow_soup:
      aliases: veg manchow soup
      popularity: 2
      recipe: stir_fry 58, soy_sauce 7, cornflour 8, oil 3, raw_noodles 8, frying_oil 3
    chicken_manchow_soup:
      recipe: stir_fry 40, raw_chicken 32, raw_egg 8, soy_sauce 7, cornflour 8, oil 3, raw_noodles 8, frying_oil 3
    clear_soup:
      aliases: veg clear soup
      recipe: stir_fry 60, mushroom 12, oil 1
    lemon_coriander_soup:
      aliases: veg lemon coriander soup
      recipe: stir_fry 50, coriander_leaves 5, lemon_juice 7, cornflour 5, oil 2
    chicken_soup:
      aliases: chicken clear soup, chicken shorba, chicken broth, chicken lemon coriander soup, चिकन सूप
      popularity: 2
      recipe: raw_chicken 52, onion 14, carrot 12, ginger_garlic 3, oil 2
    cream_of_chicken_soup:
      cuisine: foreign
      recipe: raw_chicken 42, white_sauce 85, cream 12
    mushroom_soup:
      aliases: cream of mushroom soup
      cuisine: foreign
      recipe: mushroom 70, onion 12, white_sauce 80, cream 10
    broccoli_soup:
      aliases: broccoli almond soup, cream of vegetable soup
      cuisine: foreign
      recipe: broccoli 80, onion 12, white_sauce 60, almonds 4
    palak_soup:
      aliases: spinach soup
      recipe: spinach 85, onion 15, milk 40, butter 3, cornflour 3
    pumpkin_soup:
      cuisine: foreign
      recipe: pumpkin 135, onion 18, cream 8, butter 3
    carrot_soup:
      aliases: beetroot soup
      recipe: carrot 85, beetroot 25, onion 14, butter 3
    dal_soup:
      aliases: lentil soup, dal shorba, dal ka pani, mulligatawny
      recipe: masoor 26, masala 25, oil 2
    mutton_soup:
      aliases: mutton shorba, bone broth
      recipe: raw_mutton 48, onion 14, ginger_garlic 4, oil 2
    minestrone:
      aliases: minestrone soup
      cuisine: foreign
      recipe: vegetables 50, tomato 55, raw_pasta 10, boiled_rajma 18, olive_oil 4
    noodle_soup:
      aliases: veg noodle soup, veg thukpa
      recipe: raw_noodles 22, stir_fry 48, soy_sauce 5, oil 2
    thukpa:
      aliases: chicken thukpa, chicken noodle soup, thenthuk
      cuisine: northEast
      portions: bowl 350
      recipe: raw_noodles 42, raw_chicken 45, stir_fry 60, oil 5
      density: 1
    wonton_soup:
      aliases: chicken wonton soup
      cuisine: foreign
      recipe: maida 18, raw_chicken 32, stir_fry 28, oil 2
    tom_yum_soup:
      aliases: tom yum
      cuisine: foreign
      recipe: raw_prawns 40, mushroom 28, tomato 20, lemon_juice 6, oil 3
