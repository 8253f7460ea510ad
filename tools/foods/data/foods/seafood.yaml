- category: seafood
  meals: lunch, dinner
  portions: katori 150, piece 110
  saltPercent: 0.85
  foods:
    fish_curry:
      aliases: fish, machli, machhli, fish masala, fish gravy, rohu curry, rohu, मछली, फिश करी
      popularity: 3
      recipe: raw_fish 75, masala 42, oil 7
      raw: raw_fish
    macher_jhol:
      aliases: machher jhol, bengali fish curry, maach, মাছের ঝোল
      popularity: 2
      cuisine: east
      recipe: raw_fish 65, potato 22, tomato 18, spices 2, mustard_oil 7
    fish_kalia:
      aliases: katla kalia, rui kalia
      cuisine: east
      recipe: raw_fish 78, masala 40, curd 10, mustard_oil 12
    doi_maach:
      aliases: doi katla
      cuisine: east
      recipe: raw_fish 76, curd 40, onion 15, mustard_oil 8
    shorshe_ilish:
      aliases: ilish, hilsa, bhapa ilish, hilsa curry
      cuisine: east
      recipe: raw_hilsa 85, mustard_seeds 7, mustard_oil 9
      raw: raw_hilsa
    mustard_fish_curry:
      aliases: shorshe maach, macha besara, pabda jhal
      cuisine: east
      recipe: raw_fish 80, mustard_seeds 6, tomato 12, mustard_oil 8
    masor_tenga:
      aliases: tenga
      cuisine: northEast
      recipe: raw_fish 62, tomato 50, lemon_juice 4, mustard_oil 5
    kerala_fish_curry:
      aliases: meen curry
      popularity: 2
      cuisine: south
      recipe: raw_seer_fish 75, onion 15, tamarind 4, coconut_milk 22, spices 3, coconut_oil 5
    meen_kuzhambu:
      aliases: fish kuzhambu, chepala pulusu, fish pulusu
      cuisine: south
      recipe: raw_seer_fish 68, masala 35, tamarind 6, sesame_oil 7
    fish_moilee:
      aliases: fish molee, meen moilee
      cuisine: south
      recipe: raw_seer_fish 68, onion 15, tomato 10, coconut_milk 48, coconut_oil 4
    goan_fish_curry:
      aliases: malvani fish curry, mangalore fish curry, pomfret curry
      cuisine: west
      recipe: raw_pomfret 68, coconut 22, onion 14, tamarind 3, spices 3, oil 3
    dry_fish_curry:
      aliases: karuvadu kuzhambu
      portions: katori 130
      recipe: dried_fish 25, masala 70, oil 9
    prawn_curry:
      aliases: prawns, prawn, shrimp, prawn masala, prawns masala, shrimp curry, jhinga, chemmeen curry, झींगा
      popularity: 2
      portions: katori 150, piece 20
      recipe: raw_prawns 78, coconut_masala 45, oil 6
      raw: raw_prawns
    chingri_malai_curry:
      aliases: prawn malai curry, chingri malaikari
      cuisine: east
      portions: katori 150, piece 50
      recipe: raw_prawns 72, coconut_milk 48, onion 15, mustard_oil 7, sugar 1
    prawn_balchao:
      cuisine: west
      portions: katori 135
      recipe: raw_prawns 85, masala 55, vinegar 8, sugar 3, oil 12
    crab_curry:
      aliases: crab, crab masala, nandu
      cuisine: south
      portions: katori 150
      recipe: raw_crab_meat 62, coconut_masala 48, oil 7
      raw: raw_crab_meat
    clam_sukka:
      aliases: tisrya, clams, mussels
      cuisine: west
      portions: katori 115
      recipe: raw_clams 80, coconut_masala 45, oil 5
    muri_ghonto:
      cuisine: east
      portions: katori 140
      recipe: raw_fish 40, raw_rice 18, potato 20, masala 20, mustard_oil 9

- category: seafood
  meals: lunch, snack, dinner
  saltPercent: 1
  foods:
    fish_fry:
      aliases: fried fish, tawa fish, fish tawa fry, maach bhaja, meen varuthathu, meen varuval, फिश फ्राई
      popularity: 3
      portions: piece 80
      recipe: raw_fish 92, suji 5, ginger_garlic 2, spices 2, oil 7
      raw: raw_fish
    surmai_fry:
      aliases: surmai, seer fish fry, kingfish fry, anjal fry, vanjaram fry, rava fish fry
      cuisine: west
      portions: piece 90
      recipe: raw_seer_fish 102, suji 7, spices 2, oil 8
      raw: raw_seer_fish
    pomfret_fry:
      aliases: pomfret, paplet fry
      cuisine: west
      portions: piece 120
      recipe: raw_pomfret 138, suji 8, spices 3, oil 10
      raw: raw_pomfret
    bangda_fry:
      aliases: mackerel fry, bangda, mackerel, ayala fry, sardine fry, mathi fry
      cuisine: west
      portions: piece 80
      recipe: raw_mackerel 94, suji 5, spices 2, oil 6
      raw: raw_mackerel
    nethili_fry:
      aliases: anchovy fry, small fish fry
      cuisine: south
      portions: plate 118, katori 70
      recipe: raw_anchovies 135, rice_flour 10, spices 3, frying_oil 13
    amritsari_fish:
      aliases: fish pakora, fish amritsari, fish koliwada
      cuisine: north
      portions: piece 35
      serving: 5
      recipe: raw_basa 35, besan 4, frying_oil 3.5
    fish_tikka:
      aliases: tandoori fish
      cuisine: north
      portions: piece 32
      serving: 6
      recipe: raw_basa 38, marinade 4, oil 1.2
    grilled_fish:
      aliases: baked fish, grilled basa, basa
      popularity: 2
      cuisine: foreign
      portions: piece 130
      recipe: raw_basa 160, lemon_juice 4, olive_oil 4
      raw: raw_basa
    steamed_fish:
      aliases: boiled fish
      portions: piece 110
      recipe: raw_fish 128, lemon_juice 3
      raw: raw_fish
    fish_paturi:
      aliases: bhetki paturi, patra ni machhi
      cuisine: east
      portions: piece 100
      recipe: raw_basa 95, mustard_seeds 5, coconut 8, mustard_oil 5
    meen_pollichathu:
      aliases: karimeen pollichathu
      cuisine: south
      portions: piece 170
      recipe: raw_pomfret 145, masala 50, coconut_oil 10
    fish_fingers:
      aliases: fish finger
      cuisine: foreign
      portions: piece 25
      serving: 6
      recipe: raw_basa 19, breadcrumbs 5, frying_oil 2.5
    fish_cutlet:
      aliases: fish chop
      cuisine: east
      portions: piece 65
      serving: 2
      recipe: raw_fish 34, potato 20, breadcrumbs 8, raw_egg 5, frying_oil 6
    prawn_fry:
      aliases: prawns fry, prawn roast, prawn ghee roast, butter garlic prawns, prawn pepper fry
      cuisine: south
      portions: katori 105, piece 12, plate 170
      recipe: raw_prawns 130, masala 25, oil 10
    golden_fried_prawns:
      aliases: prawn tempura, prawn koliwada
      cuisine: foreign
      portions: piece 22
      serving: 6
      recipe: raw_prawns 18, coating 4.5, frying_oil 2.6
    tandoori_prawns:
      aliases: prawn tikka
      cuisine: north
      portions: piece 20
      serving: 6
      recipe: raw_prawns 25, marinade 3, oil 0.8
    squid_fry:
      aliases: calamari, squid, koonthal fry
      cuisine: south
      portions: katori 100, plate 160
      recipe: raw_squid 125, rice_flour 8, spices 2, frying_oil 10
      raw: raw_squid
    bombil_fry:
      aliases: bombil, bombay duck
      cuisine: west
      portions: piece 50
      serving: 3
      recipe: raw_basa 32, suji 7, spices 1, oil 5
      note: Diluted catfish replaces Bombay duck, which USDA does not list.
    fish_kabiraji:
      aliases: kabiraji
      cuisine: east
      portions: piece 150
      recipe: raw_basa 70, raw_egg 55, breadcrumbs 14, frying_oil 20
    bhapa_chingri:
      aliases: chingri bhape
      cuisine: east
      portions: katori 140, piece 30
      recipe: raw_prawns 95, coconut 15, mustard_seeds 6, mustard_oil 9
    fish_65:
      name: Fish 65
      aliases: apollo fish
      cuisine: south
      portions: plate 180, piece 22, katori 100
      recipe: raw_basa 180, marinade 18, coating 20, frying_oil 17
    prawn_65:
      name: Prawn 65
      aliases: loose prawns
      cuisine: south
      portions: plate 160, piece 12, katori 100
      recipe: raw_prawns 170, marinade 16, coating 22, frying_oil 17
