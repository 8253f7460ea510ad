- category: paneer
  cuisine: north
  meals: lunch, dinner
  portions: katori 150, piece 40
  saltPercent: 0.8
  foods:
    paneer_curry:
      aliases: paneer sabzi, paneer masala, paneer ki sabzi, paneer gravy, पनीर की सब्जी
      popularity: 3
      recipe: paneer 50, masala 58, oil 6
    paneer_butter_masala:
      aliases: paneer makhani, butter paneer, paneer makhanwala, pbm, पनीर बटर मसाला
      popularity: 3
      recipe: paneer 52, makhani 80, butter 8, oil 2
    palak_paneer:
      aliases: saag paneer, paneer palak, पालक पनीर
      popularity: 3
      recipe: paneer 42, spinach 90, masala 25, cream 4, oil 6
    restaurant_palak_paneer:
      recipe: paneer 52, spinach 75, masala 22, cream 12, butter 5, oil 7
      home: palak_paneer
    matar_paneer:
      aliases: mutter paneer, paneer matar, मटर पनीर
      popularity: 3
      recipe: paneer 38, peas 28, masala 50, oil 6
    kadai_paneer:
      aliases: kadhai paneer, paneer kadai, karahi paneer, कड़ाही पनीर
      popularity: 3
      recipe: paneer 55, capsicum 22, masala 62, cream 4, oil 9
    shahi_paneer:
      aliases: paneer korma, malai paneer, शाही पनीर
      popularity: 3
      recipe: paneer 54, korma 50, tomato 25, cream 8, ghee 7
    paneer_tikka_masala:
      popularity: 2
      recipe: paneer 54, capsicum 10, marinade 10, makhani 62, oil 9
    paneer_lababdar:
      aliases: paneer handi
      popularity: 2
      recipe: paneer 58, makhani 50, masala 25, butter 5, oil 5
    paneer_do_pyaza:
      recipe: paneer 52, onion 30, masala 52, oil 9
    paneer_pasanda:
      recipe: paneer 58, nuts 4, cornflour 3, frying_oil 4, makhani 62, butter 5
    paneer_kolhapuri:
      cuisine: west
      recipe: paneer 52, masala 58, dry_coconut 5, oil 10
    paneer_jalfrezi:
      aliases: tawa paneer, paneer capsicum
      portions: katori 130
      recipe: paneer 52, capsicum 30, masala 50, oil 8
    kaju_paneer:
      aliases: kaju paneer masala
      recipe: paneer 42, cashews 13, makhani 68, oil 8
    methi_paneer:
      aliases: methi chaman
      recipe: paneer 50, methi_leaves 25, korma 45, oil 7
    paneer_bhurji:
      aliases: scrambled paneer, पनीर भुर्जी
      popularity: 3
      portions: katori 125
      recipe: paneer 75, masala 48, oil 5
      meals: breakfast, lunch, dinner
    khoya_paneer:
      recipe: paneer 48, khoa 18, masala 52, cashews 3, oil 7
    mushroom_paneer:
      aliases: paneer mushroom masala
      recipe: paneer 36, mushroom 42, masala 52, cream 5, oil 8
    paneer_angara:
      aliases: paneer toofani, paneer chatpata
      recipe: paneer 52, makhani 38, masala 38, oil 10
    achari_paneer:
      recipe: paneer 52, masala 45, curd 20, mustard_oil 9
    paneer_hyderabadi:
      cuisine: south
      recipe: paneer 50, spinach 30, korma 45, oil 9
    cheese_butter_masala:
      cuisine: west
      recipe: cheese 42, makhani 82, butter 7

- category: paneer
  cuisine: north
  meals: snack, dinner
  portions: piece 30, katori 110
  serving: 6
  saltPercent: 0.9
  foods:
    paneer_tikka:
      aliases: tandoori paneer, achari paneer tikka, hariyali paneer tikka, पनीर टिक्का
      popularity: 3
      recipe: paneer 22, capsicum 4, onion 3, marinade 4, oil 1
    malai_paneer_tikka:
      aliases: paneer malai tikka
      recipe: paneer 23, korma 5, cream 3, oil 1
    grilled_paneer:
      aliases: paneer fry, fried paneer, sauteed paneer
      popularity: 2
      portions: serving 100, piece 20, katori 105
      serving: 1
      recipe: paneer 102, oil 3, spices 1
