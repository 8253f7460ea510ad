- category: combination
  cuisine: north
  meals: lunch, dinner
  foods:
    rajma_chawal:
      aliases: rajma rice, राजमा चावल
      popularity: 3
      portions: plate 400, bowl 260, katori 145
      recipe: rajma 200, rice 200
    dal_chawal:
      aliases: dal rice, dal bhat, dal bhaat, varan bhaat, pappu annam, paruppu sadam, दाल चावल
      popularity: 3
      cuisine: panIndian
      portions: plate 400, bowl 260, katori 145
      recipe: dal 200, rice 200
    chole_chawal:
      aliases: chole rice, chana rice, छोले चावल
      popularity: 2
      portions: plate 400, bowl 260, katori 145
      recipe: chole 200, rice 200
    kadhi_chawal:
      aliases: kadhi rice, कढ़ी चावल
      popularity: 2
      portions: plate 400, bowl 260, katori 145
      recipe: kadhi_pakora 200, rice 200
    chicken_curry_rice:
      aliases: chicken rice, chicken chawal, chicken rice bowl
      cuisine: panIndian
      portions: plate 420, bowl 260
      recipe: chicken_curry 200, rice 220
    fish_curry_rice:
      aliases: fish rice, maach bhaat
      cuisine: panIndian
      portions: plate 420, bowl 260
      recipe: fish_curry 190, rice 230
    chole_bhature:
      aliases: chana bhatura, chole bhatura, chola batura, छोले भटूरे
      popularity: 3
      portions: plate 350
      recipe: chole 180, bhatura 150, onion 20
      meals: breakfast, lunch
    puri_bhaji:
      aliases: poori bhaji, aloo puri, puri sabzi, poori masala, poori sagu, पूरी भाजी
      popularity: 2
      cuisine: panIndian
      portions: plate 250
      recipe: puri 100, aloo_curry 150
      meals: breakfast, lunch
    idli_sambar:
      aliases: sambar idli, इडली सांभर
      popularity: 3
      cuisine: south
      portions: plate 300, piece 100
      recipe: idli 120, sambar 150, coconut_chutney 30
      meals: breakfast, dinner
    vada_sambar:
      aliases: sambar vada
      popularity: 2
      cuisine: south
      portions: plate 270, piece 135
      recipe: medu_vada 90, sambar 150, coconut_chutney 30
      meals: breakfast, snack
    idli_vada:
      popularity: 2
      cuisine: south
      portions: plate 305
      recipe: idli 80, medu_vada 45, sambar 150, coconut_chutney 30
      meals: breakfast
    chow_chow_bath:
      cuisine: south
      portions: plate 250
      recipe: upma 150, suji_halwa 100
      meals: breakfast
    dal_baati:
      aliases: dal bati, dal bafla, दाल बाटी
      popularity: 2
      cuisine: west
      portions: plate 320, piece 160
      recipe: baati 110, mixed_dal 200, ghee 10
    dal_baati_churma:
      aliases: दाल बाटी चूरमा
      cuisine: west
      portions: plate 380
      recipe: dal_baati 320, churma 60
    litti_chokha:
      aliases: लिट्टी चोखा, baati chokha
      popularity: 2
      cuisine: east
      portions: plate 290, piece 145
      recipe: litti 140, baingan_bharta 90, aloo_bharta 60
    makki_roti_sarson_saag:
      name: Makki roti with sarson saag
      popularity: 2
      portions: plate 340
      recipe: makki_roti 130, saag 200, white_butter 10
    pithla_bhakri:
      aliases: zunka bhakar
      cuisine: west
      portions: plate 290
      recipe: pithla 160, bhakri 120, thecha 10
    kori_rotti:
      cuisine: south
      portions: plate 300
      recipe: kerala_chicken_curry 240, rice_flour 55
    jadoh:
      cuisine: northEast
      portions: plate 300, katori 130
      recipe: raw_rice 78, raw_pork 75, onion 22, ginger_garlic 5, mustard_oil 5, salt 2
    thali:
      name: Veg thali
      aliases: thali, veg meal, veg meals, home thali, mini meals, थाली
      popularity: 3
      cuisine: panIndian
      portions: plate 640
      recipe: roti 80, rice 130, dal 150, mixed_veg 120, curd 100, salad 41, papad 11, pickle 8
    restaurant_thali:
      name: Restaurant veg thali
      aliases: north indian thali, punjabi thali, special thali, deluxe thali, north indian meals
      popularity: 2
      portions: plate 780
      recipe: butter_tandoori_roti 118, jeera_rice 130, dal_makhani 120, paneer_butter_masala 110, mixed_veg 100, raita 100, salad 51, papad 11, gulab_jamun 40
      home: thali
    south_indian_meals:
      aliases: south indian thali, full meals, andhra meals, sadya
      popularity: 2
      cuisine: south
      portions: plate 850
      recipe: rice 320, sambar 140, rasam 110, beans_poriyal 65, kootu 70, curd 75, fried_papad 12, pickle 8, seviyan_kheer 50
    gujarati_thali:
      aliases: rajasthani thali
      cuisine: west
      portions: plate 700
      recipe: ghee_roti 86, rice 110, gujarati_dal 130, aloo_sabzi 90, undhiyu 80, gujarati_kadhi 100, dhokla 54, shrikhand 50
    chicken_thali:
      aliases: non veg thali, chicken meal, non veg meals
      popularity: 2
      cuisine: panIndian
      portions: plate 660
      recipe: roti 80, rice 160, chicken_curry 180, dal 110, raita 85, salad 45
    mutton_thali:
      aliases: mutton meal
      cuisine: panIndian
      portions: plate 660
      recipe: roti 80, rice 160, mutton_curry 180, dal 110, raita 85, salad 45
    fish_thali:
      aliases: fish meals, bengali thali
      cuisine: panIndian
      portions: plate 660
      recipe: rice 260, fish_curry 150, fish_fry 70, dal 100, cabbage_sabzi 80
    egg_thali:
      aliases: egg meal
      cuisine: panIndian
      portions: plate 600
      recipe: roti 80, rice 160, egg_curry 200, dal 115, salad 45
