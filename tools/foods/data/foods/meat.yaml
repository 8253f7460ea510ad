- category: meat
  cuisine: north
  meals: lunch, dinner
  portions: katori 150, piece 50
  saltPercent: 0.85
  foods:
    mutton_curry:
      aliases: mutton, mutton masala, mutton gravy, goat curry, lamb curry, gosht, meat, meat curry, mangshor jhol, मटन, मटन करी, गोश्त
      popularity: 3
      cuisine: panIndian
      recipe: raw_mutton 85, masala 50, oil 8
      raw: raw_mutton
    restaurant_mutton_curry:
      aliases: mutton do pyaza
      recipe: raw_mutton 88, masala 55, oil 15
      home: mutton_curry
    rogan_josh:
      aliases: mutton rogan josh, रोगन जोश
      popularity: 2
      recipe: raw_mutton 92, curd 25, onion 20, spices 3, mustard_oil 11
    mutton_korma:
      aliases: mutton kurma
      recipe: raw_mutton 86, korma 55, ghee 10
    laal_maas:
      aliases: lal maas
      cuisine: west
      recipe: raw_mutton 92, curd 20, onion 25, chilli_powder 3, ghee 12
    kosha_mangsho:
      aliases: mutton kosha, bhuna gosht, mutton bhuna
      cuisine: east
      portions: katori 140, piece 45
      recipe: raw_mutton 105, onion 42, marinade 18, mustard_oil 12
    saag_gosht:
      aliases: palak gosht, palak mutton
      recipe: raw_mutton 75, spinach 60, masala 26, oil 8
    aloo_gosht:
      recipe: raw_mutton 62, potato 35, masala 40, oil 8
    dal_gosht:
      aliases: dalcha
      cuisine: south
      recipe: raw_mutton 48, split_chana 18, masala 30, oil 7
    dhansak:
      aliases: mutton dhansak
      cuisine: west
      recipe: raw_mutton 48, toor 17, pumpkin 20, masala 25, oil 6
    salli_boti:
      cuisine: west
      recipe: raw_mutton 85, masala 45, potato_chips 9, jaggery 2, oil 7
    mutton_chettinad:
      aliases: mutton kuzhambu
      cuisine: south
      recipe: raw_mutton 86, coconut_masala 46, oil 8
    mutton_stew:
      cuisine: south
      recipe: raw_mutton 60, potato 22, onion 14, coconut_milk 38, coconut_oil 2
    mutton_yakhni:
      aliases: yakhni
      recipe: raw_mutton 82, curd 65, ghee 6
    goshtaba:
      aliases: rista
      recipe: raw_keema 85, curd 55, ghee 7
    mutton_kofta_curry:
      aliases: meatball curry, meatballs, nargisi kofta
      recipe: raw_keema 75, besan 4, masala 48, oil 9
    keema:
      aliases: mutton keema, kheema, qeema, keema masala, कीमा
      popularity: 2
      portions: katori 140
      recipe: raw_keema 100, masala 48, oil 7
      raw: raw_keema
    keema_matar:
      aliases: matar keema
      portions: katori 140
      recipe: raw_keema 80, peas 25, masala 42, oil 7
    nihari:
      aliases: nalli nihari, निहारी
      portions: bowl 250, katori 150
      recipe: raw_mutton 135, onion 22, atta 8, spices 4, ghee 20
    haleem:
      aliases: mutton haleem, khichda, harees, हलीम
      popularity: 2
      cuisine: south
      portions: bowl 250, katori 150, plate 300
      recipe: raw_mutton 85, raw_dalia 28, masoor 12, onion 22, ghee 18
    paya:
      aliases: paya soup, paya curry, trotters
      portions: bowl 250, katori 150
      recipe: raw_mutton 70, masala 40, oil 9
    mutton_sukka:
      aliases: mutton fry, mutton chukka, mutton pepper fry, mutton roast, mutton pepper dry
      cuisine: south
      portions: katori 110, piece 28, plate 200
      recipe: raw_mutton 125, coconut_masala 25, onion 12, oil 8
    beef_curry:
      aliases: beef, buff curry
      cuisine: south
      recipe: raw_beef 88, masala 46, coconut_oil 6
      raw: raw_beef
    beef_fry:
      aliases: beef ularthiyathu, beef roast, beef chilli
      cuisine: south
      portions: katori 110, plate 180
      recipe: raw_beef 135, onion 28, coconut 8, spices 3, coconut_oil 8
    pork_curry:
      aliases: pork, pandi curry
      cuisine: panIndian
      recipe: raw_pork 88, masala 42, oil 3
      raw: raw_pork
    pork_vindaloo:
      aliases: vindaloo, sorpotel
      cuisine: west
      recipe: raw_pork 90, onion 30, vinegar 8, ginger_garlic 5, spices 3, oil 5
    pork_with_bamboo_shoot:
      aliases: naga pork, smoked pork
      cuisine: northEast
      recipe: raw_pork 98, bamboo_shoots 28, ginger_garlic 5, green_chilli 4
    dohneiiong:
      aliases: pork with black sesame
      cuisine: northEast
      recipe: raw_pork 92, sesame 8, onion 25, ginger_garlic 4
    kadai_mutton:
      aliases: mutton kadai, mutton karahi
      recipe: raw_mutton 90, capsicum 12, masala 52, oil 13
    champaran_mutton:
      aliases: ahuna mutton, mutton handi
      cuisine: east
      recipe: raw_mutton 92, onion 55, garlic 7, spices 3, mustard_oil 14
    mutton_kolhapuri:
      cuisine: west
      recipe: raw_mutton 85, masala 42, dry_coconut 6, oil 11
    bheja_fry:
      aliases: bheja, brain fry, brain masala
      portions: katori 130
      recipe: raw_brain 115, masala 35, oil 9
    tabak_maaz:
      portions: piece 60
      serving: 2
      recipe: raw_mutton 75, lamb_fat 5, ghee 4
    pandhra_rassa:
      cuisine: west
      recipe: raw_mutton 20, coconut_milk 40, cashews 3, ghee 2

- category: meat
  cuisine: north
  meals: snack, dinner
  serving: 2
  saltPercent: 1
  foods:
    kebab:
      name: Seekh kebab
      aliases: kebab, kabab, mutton seekh kebab, sheekh kabab, kakori kebab, कबाब, सीख कबाब
      popularity: 2
      portions: piece 50, plate 200
      recipe: raw_keema 62, onion 6, ginger_garlic 1.5, spices 1, oil 1
    shami_kebab:
      aliases: shammi kabab, शामी कबाब
      portions: piece 45
      recipe: raw_keema 36, split_chana 6, raw_egg 4, onion 4, oil 3
    galouti_kebab:
      aliases: galawati kebab, tunday kebab
      portions: piece 35
      serving: 4
      recipe: raw_keema 36, besan 2, cashews 1, ghee 3.5
    boti_kebab:
      aliases: mutton tikka, burra kebab
      portions: piece 25
      serving: 6
      recipe: lean_goat 34, marinade 4, oil 1.5
    mutton_chops:
      aliases: lamb chops, mutton chaap
      portions: piece 60
      recipe: raw_mutton 78, marinade 8, oil 4
    mutton_cutlet:
      aliases: keema cutlet, kola urundai
      cuisine: panIndian
      portions: piece 65
      recipe: raw_keema 36, potato 18, breadcrumbs 8, raw_egg 5, frying_oil 6
    beef_cutlet:
      cuisine: south
      portions: piece 60
      recipe: raw_beef 34, potato 17, breadcrumbs 7, raw_egg 5, frying_oil 5.5
