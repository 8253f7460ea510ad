- category: rice
  meals: lunch, dinner
  portions: katori 125, plate 250
  foods:
    rice:
      aliases: chawal, white rice, plain rice, steamed rice, steam rice, boiled rice, cooked rice, basmati rice, bhaat, bhat, sadam, annam, choru, चावल, भात, ভাত, சாதம், అన్నం, ಅನ್ನ, ചോറ്, ભાત
      popularity: 3
      portions: katori 130, plate 260
      usda: 20445
      contains: rice, grain
      raw: raw_rice

- category: rice
  meals: lunch, dinner
  portions: katori 130, plate 260
  foods:
    brown_rice:
      aliases: cooked brown rice, ब्राउन राइस
      popularity: 2
      usda: 20037
      contains: rice, grain
      raw: raw_brown_rice
    red_rice:
      aliases: matta rice, kerala rice, rosematta rice, black rice
      popularity: 2
      cuisine: south
      recipe: raw_brown_rice 40
      raw: raw_brown_rice
    millet:
      name: Cooked millet
      aliases: millet, millets, millet rice, foxtail millet, kodo millet, little millet
      portions: katori 112, plate 225
      usda: 20032
      contains: grain
      raw: raw_millet

- category: rice
  meals: lunch, dinner
  portions: katori 130, plate 260
  saltPercent: 0.7
  foods:
    jeera_rice:
      aliases: cumin rice, jeera pulao, zeera rice, जीरा राइस
      popularity: 3
      cuisine: north
      recipe: raw_rice 45, ghee 4, cumin 0.7
    ghee_rice:
      aliases: neychoru, nei choru
      popularity: 2
      cuisine: south
      recipe: raw_rice 45, ghee 7, onion 8, cashews 2
    pulao:
      name: Veg pulao
      aliases: pulao, pulav, pilaf, vegetable pulao, veg pulav, veg rice, rice bath, पुलाव
      popularity: 3
      recipe: raw_rice 37, vegetables 28, onion 8, oil 5
    peas_pulao:
      aliases: matar pulao, green peas pulao, मटर पुलाव
      popularity: 2
      cuisine: north
      recipe: raw_rice 39, peas 20, onion 6, ghee 4
    paneer_pulao:
      cuisine: north
      recipe: raw_rice 35, paneer 22, peas 8, onion 8, ghee 5
    kashmiri_pulao:
      aliases: navratan pulao, shahi pulao
      cuisine: north
      recipe: raw_rice 38, nuts 6, raisins 5, apple 8, ghee 5
    soya_pulao:
      aliases: soya rice, soya biryani
      recipe: raw_rice 33, soya_chunks 8, masala 18, oil 4
    mushroom_pulao:
      aliases: mushroom rice
      recipe: raw_rice 37, mushroom 35, onion 10, oil 5
    tawa_pulao:
      cuisine: west
      recipe: raw_rice 34, vegetables 20, capsicum 8, masala 25, butter 7
    chicken_pulao:
      aliases: chicken yakhni pulao
      popularity: 2
      recipe: raw_rice 32, raw_chicken 40, onion 10, curd 6, oil 5
    mutton_pulao:
      aliases: yakhni pulao, keema pulao
      cuisine: north
      recipe: raw_rice 32, raw_mutton 38, onion 10, curd 6, ghee 5
    basanti_pulao:
      aliases: mishti pulao
      cuisine: east
      recipe: raw_rice 42, ghee 6, sugar 7, cashews 3, raisins 3
    tehri:
      aliases: tahri, tahari, तहरी
      cuisine: north
      recipe: raw_rice 34, potato 20, vegetables 15, masala 12, mustard_oil 5
    masala_bhaat:
      aliases: masale bhat, masala rice, vagharelo bhaat, phodnicha bhat
      cuisine: west
      recipe: raw_rice 35, vegetables 25, masala 12, oil 5
    lemon_rice:
      aliases: chitranna, elumichai sadam, लेमन राइस
      popularity: 3
      cuisine: south
      recipe: raw_rice 42, peanuts 5, oil 5, tempering 3, lemon_juice 5
    tamarind_rice:
      aliases: puliyogare, puliyodarai, pulihora, puli sadam
      popularity: 2
      cuisine: south
      recipe: raw_rice 41, tamarind 6, peanuts 5, sesame_oil 7, tempering 3, jaggery 1
    tomato_rice:
      aliases: tomato bath, thakkali sadam
      popularity: 2
      cuisine: south
      recipe: raw_rice 38, tomato 32, onion 12, oil 5, tempering 1
    coconut_rice:
      aliases: thengai sadam
      cuisine: south
      recipe: raw_rice 39, coconut 15, coconut_oil 3, tempering 3
    mango_rice:
      aliases: mavinakayi chitranna
      cuisine: south
      recipe: raw_rice 40, raw_mango 18, peanuts 4, oil 5, tempering 2
    pudina_rice:
      aliases: mint rice
      cuisine: south
      recipe: raw_rice 41, mint_leaves 10, onion 10, oil 5
    palak_rice:
      aliases: spinach rice, palak pulao
      recipe: raw_rice 38, spinach 35, onion 10, oil 4
    vangi_bath:
      aliases: brinjal rice, vangi bhath
      cuisine: south
      recipe: raw_rice 35, brinjal 35, oil 6, dry_coconut 2, tempering 3
    steamed_sticky_rice:
      aliases: sticky rice, bora saul
      cuisine: northEast
      recipe: raw_rice 55
      saltPercent: 0
    sama_rice:
      aliases: samak rice, bhagar, vrat ke chawal, barnyard millet, moraiyo
      cuisine: north
      recipe: raw_millet 30, potato 20, peanuts 3, ghee 3
    curry_leaf_rice:
      aliases: karuveppilai sadam
      cuisine: south
      recipe: raw_rice 41, curry_leaves 5, peanuts 3, tempering 3, oil 5
    coriander_rice:
      aliases: kothamalli sadam
      cuisine: south
      recipe: raw_rice 41, coriander_leaves 14, onion 10, oil 5
    methi_rice:
      aliases: methi pulao, menthya bath
      recipe: raw_rice 38, methi_leaves 22, masala 16, oil 5

- category: rice
  meals: lunch, dinner
  portions: katori 150, plate 300
  saltPercent: 0.6
  foods:
    curd_rice:
      aliases: thayir sadam, dahi chawal, dahi bhaat, daddojanam, mosaranna, दही चावल
      popularity: 3
      cuisine: south
      recipe: raw_rice 27, curd 65, milk 15, oil 2, tempering 1
    khichdi:
      aliases: khichri, khichadi, dal khichdi, moong dal khichdi, kichdi, खिचड़ी
      popularity: 3
      portions: bowl 250, katori 150, plate 300
      recipe: raw_rice 38, moong 24, ghee 6, spices 1
    veg_khichdi:
      aliases: masala khichdi, vegetable khichdi, khichuri, palak khichdi
      popularity: 2
      portions: bowl 250, katori 150, plate 300
      recipe: raw_rice 33, moong 20, vegetables 45, masala 15, ghee 7
    millet_khichdi:
      aliases: bajra khichdi
      portions: bowl 250, katori 150
      recipe: raw_millet 38, moong 20, ghee 6
    oats_khichdi:
      portions: bowl 250, katori 150
      recipe: rolled_oats 30, moong 18, vegetables 35, ghee 4
    bisi_bele_bath:
      aliases: bisibelebath, bisi bele bhath
      popularity: 2
      cuisine: south
      portions: bowl 250, katori 150, plate 300
      recipe: raw_rice 34, toor 20, vegetables 40, tamarind 4, dry_coconut 3, ghee 9, spices 3
    sambar_rice:
      aliases: sambar sadam, sambhar chawal
      popularity: 2
      cuisine: south
      portions: bowl 250, katori 150, plate 300
      recipe: raw_rice 40, toor 15, vegetables 30, masala 20, tamarind 3, ghee 5
    rasam_rice:
      aliases: rasam sadam
      cuisine: south
      portions: bowl 250, katori 150, plate 300
      recipe: rice 140, rasam 110
    kanji:
      name: Rice kanji
      aliases: kanji, rice porridge, congee, ganji, pej
      cuisine: south
      portions: bowl 250
      recipe: raw_rice 30
      saltPercent: 0.3
    pakhala:
      aliases: panta bhat, pazhaya sadam, fermented rice, poita bhat, pakhala bhata
      cuisine: east
      portions: bowl 250
      recipe: raw_rice 42, curd 30
      saltPercent: 0.3
    galho:
      cuisine: northEast
      portions: bowl 280, katori 150
      recipe: raw_rice 50, mustard_greens 50, raw_pork 45, ginger_garlic 4
      density: 1

- category: rice
  meals: lunch, dinner
  portions: plate 350, katori 130
  saltPercent: 0.85
  foods:
    biryani:
      name: Chicken biryani
      aliases: biryani, biriyani, briyani, chicken dum biryani, hyderabadi biryani, hyderabadi chicken biryani, dum biryani, boneless chicken biryani, murgh biryani, बिरयानी, चिकन बिरयानी, non veg biryani
      popularity: 3
      recipe: raw_rice 82, raw_chicken 110, onion 35, marinade 25, oil 12, ghee 7
    mutton_biryani:
      aliases: gosht biryani, lamb biryani, mutton dum biryani, hyderabadi mutton biryani, मटन बिरयानी
      popularity: 3
      recipe: raw_rice 82, raw_mutton 105, onion 35, marinade 25, oil 12, ghee 8
    veg_biryani:
      aliases: vegetable biryani, veg dum biryani, hyderabadi veg biryani, वेज बिरयानी, biryani, veg hyderabadi biryani
      popularity: 3
      recipe: raw_rice 85, vegetables 85, onion 30, marinade 22, oil 11, ghee 6
    egg_biryani:
      aliases: anda biryani, अंडा बिरयानी
      popularity: 2
      recipe: raw_rice 82, raw_egg 75, onion 32, marinade 20, oil 11, ghee 6
    paneer_biryani:
      aliases: paneer tikka biryani
      popularity: 2
      recipe: raw_rice 82, paneer 60, onion 32, marinade 25, oil 10, ghee 6
    mushroom_biryani:
      recipe: raw_rice 86, mushroom 90, onion 32, marinade 22, oil 11, ghee 6
    prawn_biryani:
      aliases: prawns biryani
      recipe: raw_rice 84, raw_prawns 100, onion 32, marinade 22, oil 12, ghee 6
    fish_biryani:
      recipe: raw_rice 82, raw_seer_fish 95, onion 32, marinade 22, oil 13, ghee 6
    beef_biryani:
      cuisine: south
      recipe: raw_rice 82, raw_beef 100, onion 35, marinade 22, oil 10, ghee 7
    keema_biryani:
      recipe: raw_rice 82, raw_keema 95, onion 35, marinade 22, oil 10, ghee 7
    kolkata_biryani:
      aliases: kolkata chicken biryani
      cuisine: east
      recipe: raw_rice 76, raw_chicken 70, potato 55, raw_egg 25, onion 15, marinade 12, ghee 17
    donne_biryani:
      aliases: ambur biryani, dindigul biryani
      cuisine: south
      recipe: raw_rice 84, raw_chicken 100, onion 25, mint_leaves 12, marinade 15, oil 20
    malabar_biryani:
      aliases: thalassery biryani
      cuisine: south
      recipe: raw_rice 80, raw_chicken 100, masala 50, cashews 5, raisins 4, ghee 20
    chicken_tikka_biryani:
      aliases: chicken fry piece biryani, chicken kebab biryani
      recipe: raw_rice 80, chicken_tikka 95, masala 35, oil 9, ghee 6
    biryani_rice:
      aliases: kuska, khuska, plain biryani
      cuisine: south
      portions: plate 280, katori 130
      recipe: raw_rice 88, masala 40, curd 12, oil 10, ghee 5
    chicken_mandi:
      aliases: mandi, kabsa, kuzhimanthi
      cuisine: foreign
      portions: plate 450, katori 130
      recipe: raw_rice 100, raw_chicken_with_skin 170, onion 20, oil 12
    mutton_mandi:
      cuisine: foreign
      portions: plate 450, katori 130
      recipe: raw_rice 100, raw_mutton 170, onion 20, oil 14
    kappa_biryani:
      cuisine: south
      portions: plate 320, katori 140
      recipe: cassava 180, raw_beef 100, coconut_masala 45, coconut_oil 8
