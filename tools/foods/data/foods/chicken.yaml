- category: chicken
  cuisine: north
  meals: lunch, dinner
  portions: katori 150, piece 60
  saltPercent: 0.85
  foods:
    chicken_curry:
      aliases: chicken, chicken gravy, chicken masala, murgh, murga, home style chicken curry, chicken sabzi, kozhi curry, kodi kura, murgir jhol, चिकन, चिकन करी, non veg curry
      popularity: 3
      cuisine: panIndian
      recipe: raw_chicken 88, masala 50, oil 7
      raw: raw_chicken
    restaurant_chicken_curry:
      aliases: dhaba chicken, punjabi chicken, chicken patiala
      recipe: raw_chicken 88, masala 55, cashews 3, oil 14
      home: chicken_curry
    butter_chicken:
      aliases: murgh makhani, chicken makhani, chicken butter masala, butter chicken boneless, बटर चिकन
      popularity: 3
      recipe: raw_chicken 80, marinade 8, makhani 72, butter 9, oil 3
    chicken_tikka_masala:
      aliases: chicken lababdar, tandoori chicken masala
      popularity: 2
      recipe: raw_chicken 85, marinade 10, makhani 45, masala 25, oil 9
    kadai_chicken:
      aliases: chicken kadai, chicken karahi, kadhai chicken, chicken jalfrezi, कड़ाही चिकन
      popularity: 2
      recipe: raw_chicken 90, capsicum 18, masala 50, oil 11
    chicken_korma:
      aliases: mughlai chicken, chicken mughlai, shahi chicken, chicken kurma, korma
      popularity: 2
      recipe: raw_chicken 85, korma 58, ghee 9
    chicken_do_pyaza:
      recipe: raw_chicken 88, onion 28, masala 42, oil 10
    chicken_handi:
      aliases: handi chicken
      recipe: raw_chicken 86, masala 35, korma 28, oil 10
    palak_chicken:
      aliases: saag chicken, chicken saagwala
      recipe: raw_chicken 78, spinach 60, masala 28, oil 8
    methi_chicken:
      aliases: murgh methi
      recipe: raw_chicken 86, methi_leaves 20, masala 35, curd 12, oil 8
    chicken_bhuna:
      aliases: bhuna chicken, chicken kosha, chicken kasha, tawa chicken
      portions: katori 140, piece 55
      recipe: raw_chicken 110, masala 58, oil 11
    chicken_rara:
      aliases: rara chicken
      recipe: raw_chicken 110, masala 48, oil 12
    chicken_kali_mirch:
      recipe: raw_chicken 88, korma 52, black_pepper 1.5, oil 8
    chicken_keema:
      aliases: chicken mince, minced chicken, keema
      popularity: 2
      portions: katori 140
      recipe: raw_chicken 110, masala 45, oil 8
      raw: raw_chicken
    chicken_rezala:
      aliases: rezala, chicken chaap
      cuisine: east
      recipe: raw_chicken 85, korma 52, poppy_seeds 2, ghee 9
    chicken_bharta:
      cuisine: east
      portions: katori 150
      recipe: raw_chicken 85, raw_egg 12, korma 35, tomato 20, oil 11
    chicken_chettinad:
      aliases: chettinad chicken
      popularity: 2
      cuisine: south
      recipe: raw_chicken 88, coconut_masala 48, black_pepper 1, oil 8
    kerala_chicken_curry:
      aliases: nadan chicken curry, mangalorean chicken curry, kori gassi
      cuisine: south
      recipe: raw_chicken 85, masala 38, coconut_milk 25, coconut_oil 6
    andhra_chicken_curry:
      aliases: andhra chicken, guntur chicken, chicken hyderabadi, natu kodi pulusu
      cuisine: south
      recipe: raw_chicken 90, masala 48, poppy_seeds 2, chilli_powder 1.5, oil 10
    chicken_stew:
      cuisine: south
      recipe: raw_chicken 62, potato 20, carrot 10, onion 12, coconut_milk 38, coconut_oil 2
    chicken_kolhapuri:
      aliases: tambda rassa, malvani chicken, saoji chicken
      cuisine: west
      recipe: raw_chicken 88, masala 42, dry_coconut 6, oil 10
    chicken_xacuti:
      aliases: xacuti
      cuisine: west
      recipe: raw_chicken 85, coconut_masala 50, poppy_seeds 2, oil 7
    chicken_vindaloo:
      cuisine: west
      recipe: raw_chicken 88, masala 42, vinegar 6, oil 9
    thai_chicken_curry:
      aliases: thai green curry chicken, thai red curry chicken
      cuisine: foreign
      recipe: raw_chicken 58, capsicum 20, coconut_milk 58, oil 3, sugar 2
    chicken_liver_fry:
      aliases: chicken liver, kaleji, liver fry, liver, कलेजी
      cuisine: panIndian
      portions: katori 120
      recipe: raw_liver 120, masala 38, oil 8
      raw: raw_liver
    achari_chicken:
      aliases: achari murgh
      recipe: raw_chicken 88, masala 40, curd 18, mustard_oil 10
    murgh_musallam:
      aliases: chicken musallam
      recipe: raw_chicken 80, boiled_egg 14, korma 45, ghee 10
    dum_ka_chicken:
      aliases: dum ka murgh
      cuisine: south
      recipe: raw_chicken 88, korma 48, dry_coconut 2, oil 9
    gongura_chicken:
      cuisine: south
      recipe: raw_chicken 86, spinach 32, masala 30, oil 10
      note: Spinach replaces gongura, which USDA does not list.
    duck_curry:
      aliases: duck, duck roast, haah mangxo
      cuisine: northEast
      recipe: raw_duck 90, ash_gourd 20, masala 38, mustard_oil 10
      raw: raw_duck

- category: chicken
  cuisine: south
  meals: lunch, snack, dinner
  portions: katori 110, piece 35, plate 200
  saltPercent: 1
  foods:
    chicken_fry:
      aliases: chicken vepudu, dry chicken, chicken roast, चिकन फ्राई, chicken varuval
      popularity: 2
      cuisine: panIndian
      recipe: raw_chicken 140, marinade 14, cornflour 4, oil 12
    chicken_sukka:
      aliases: chicken chukka, sukha chicken
      recipe: raw_chicken 115, coconut_masala 35, oil 7
    pepper_chicken:
      aliases: chicken pepper dry, chicken pepper fry
      popularity: 2
      recipe: raw_chicken 122, onion 30, black_pepper 2, ginger_garlic 3, oil 9
    chicken_ghee_roast:
      aliases: ghee roast chicken
      recipe: raw_chicken 122, marinade 20, ghee 14
    chicken_cafreal:
      cuisine: west
      recipe: raw_chicken 130, coriander_leaves 12, ginger_garlic 5, vinegar 4, oil 8
    chicken_65:
      name: Chicken 65
      aliases: chicken sixty five, chicken majestic, चिकन 65
      popularity: 2
      portions: plate 180, piece 20, katori 100
      recipe: raw_chicken 195, marinade 20, coating 18, frying_oil 18

- category: chicken
  cuisine: north
  meals: lunch, snack, dinner
  saltPercent: 1
  foods:
    tandoori_chicken:
      aliases: chicken tandoori, tandoori murgh, तंदूरी चिकन
      popularity: 3
      portions: piece 95, plate 260
      serving: 2
      recipe: raw_chicken_thigh 122, marinade 14, oil 3.5
    chicken_tikka:
      aliases: murgh tikka, achari chicken tikka, चिकन टिक्का
      popularity: 3
      portions: piece 28, katori 105
      serving: 6
      recipe: raw_chicken 36, marinade 5, oil 1.2
    chicken_malai_tikka:
      aliases: malai tikka, reshmi kebab, chicken reshmi kebab, murgh malai kebab, malai chicken
      popularity: 2
      portions: piece 30
      serving: 6
      recipe: raw_chicken 35, cream 4, cheese 1.5, cashews 1, oil 1
    hariyali_chicken:
      aliases: chicken hariyali kebab, hariyali chicken tikka, pahadi chicken
      portions: piece 29
      serving: 6
      recipe: raw_chicken 36, marinade 4, mint_leaves 3, oil 1.2
    afghani_chicken:
      aliases: chicken afghani
      portions: piece 115, plate 280
      serving: 2
      recipe: raw_chicken_thigh 135, cream 15, cashews 5, marinade 8, butter 4
    tangdi_kebab:
      aliases: tangri kebab, kalmi kebab
      portions: piece 70
      serving: 2
      recipe: raw_chicken_thigh 85, marinade 10, cream 3, oil 3
    chicken_seekh_kebab:
      aliases: chicken seekh
      popularity: 2
      portions: piece 50, plate 200
      serving: 2
      recipe: raw_chicken_thigh 60, onion 6, ginger_garlic 1.5, oil 2.5
    chicken_kebab:
      aliases: chicken kabab
      popularity: 2
      cuisine: south
      portions: piece 30
      serving: 6
      recipe: raw_chicken 35, marinade 3, coating 2.5, frying_oil 2.5
    grilled_chicken:
      aliases: roast chicken, roasted chicken, bbq chicken, barbeque chicken, al faham, peri peri chicken, chicken steak, ग्रिल्ड चिकन
      popularity: 3
      cuisine: foreign
      portions: serving 150, piece 110, plate 250
      recipe: raw_chicken_with_skin 60, raw_chicken 140, marinade 12, oil 3
      raw: raw_chicken
    fried_chicken:
      aliases: kfc chicken, kfc, broasted chicken, crispy fried chicken
      popularity: 2
      cuisine: foreign
      portions: piece 95
      serving: 2
      recipe: raw_chicken_with_skin 45, raw_chicken 45, maida 12, frying_oil 8
    chicken_wings:
      aliases: bbq chicken wings, hot wings, wings
      popularity: 2
      cuisine: foreign
      portions: piece 32
      serving: 6
      recipe: raw_chicken_with_skin 38, ketchup 3, frying_oil 1
    chicken_strips:
      aliases: chicken tenders, chicken fingers
      cuisine: foreign
      portions: piece 35
      serving: 4
      recipe: raw_chicken_breast 30, breadcrumbs 6, frying_oil 3.5
    chicken_pakora:
      aliases: chicken pakoda
      portions: piece 24
      serving: 6
      recipe: raw_chicken 22, besan 4, frying_oil 2.6
    chicken_cutlet:
      cuisine: panIndian
      portions: piece 65
      serving: 2
      recipe: raw_chicken 38, potato 18, breadcrumbs 8, raw_egg 5, frying_oil 6
    chicken_satay:
      cuisine: foreign
      portions: piece 32
      serving: 4
      recipe: raw_chicken 36, peanut_butter 3, soy_sauce 1.5, oil 1
