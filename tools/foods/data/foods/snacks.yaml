- category: snack
  meals: snack
  foods:
    puffed_rice:
      aliases: murmura, muri, mudhi, kurmura, pori, mamra, मुरमुरा
      popularity: 2
      portions: bowl 25, handful 6
      usda: 08066
      contains: rice, grain
    french_fries:
      aliases: fries, finger chips, peri peri fries, masala fries, फ्रेंच फ्राइज, chips, salted fries, masala french fries
      popularity: 3
      cuisine: foreign
      portions: serving 115, plate 150, piece 5
      usda: 21138
      contains: rootVegetable, deepFried
    hash_brown:
      aliases: hash browns, potato smileys
      cuisine: foreign
      portions: piece 55
      usda: 21026
      contains: rootVegetable, deepFried
    chicken_nuggets:
      aliases: nuggets, mcnuggets
      popularity: 2
      cuisine: foreign
      portions: piece 16
      serving: 6
      usda: 21309
      contains: chicken, gluten, grain, deepFried
    chicken_popcorn:
      aliases: popcorn chicken
      cuisine: foreign
      portions: serving 100
      usda: 21422
      contains: chicken, gluten, grain, deepFried
    onion_rings:
      cuisine: foreign
      portions: piece 15
      serving: 6
      usda: 21130
      contains: onion, rootVegetable, gluten, grain, deepFried

- category: snack
  cuisine: west
  meals: breakfast, snack
  saltPercent: 1
  foods:
    dhokla:
      aliases: khaman, khaman dhokla, ढोकला, ઢોકળા
      popularity: 3
      portions: piece 35, katori 85
      serving: 4
      recipe: besan 11, sugar 1.8, oil 1.4, lemon_juice 1
    white_dhokla:
      aliases: khatta dhokla, idada, rava dhokla
      portions: piece 30
      serving: 4
      recipe: dosa_grains 11, curd 4, oil 1
    khandvi:
      aliases: suralichi vadi, खांडवी
      popularity: 2
      portions: piece 18
      serving: 6
      recipe: besan 3.6, curd 6, oil 0.6, coconut 0.5
    handvo:
      portions: piece 85
      recipe: raw_rice 17, split_chana 12, bottle_gourd 22, curd 12, oil 6, sesame 1
    muthia:
      aliases: muthiya, methi muthia
      portions: piece 22, katori 100
      serving: 5
      recipe: atta 6, besan 3, bottle_gourd 9, oil 1.2
    patra:
      aliases: alu vadi, pathrode
      portions: piece 25
      serving: 4
      recipe: colocasia_leaves 7, besan 7, jaggery 2, tamarind 1, oil 1.6
    kothimbir_vadi:
      portions: piece 25
      serving: 4
      recipe: besan 9, coriander_leaves 7, oil 2.5
    khichu:
      portions: katori 150
      recipe: rice_flour 42, oil 5
    sev_khamani:
      portions: plate 170, katori 115
      recipe: split_chana 48, sugar 6, oil 9, sev 14
    sundal:
      aliases: chana sundal, guggillu
      cuisine: south
      portions: katori 110
      recipe: boiled_chana 100, coconut 6, oil 2, tempering 1
      saltPercent: 0.6
    fara:
      aliases: dal pitha, dal fara
      cuisine: north
      portions: piece 40
      serving: 4
      recipe: rice_flour 13, split_chana 6
    pazham_pori:
      aliases: banana fritters, ethakka appam
      cuisine: south
      portions: piece 70
      recipe: nendran_banana 48, maida 12, sugar 3, frying_oil 6
      saltPercent: 0
    cheese_balls:
      aliases: cheese corn balls, jalapeno poppers
      cuisine: foreign
      portions: piece 22
      serving: 6
      recipe: potato 9, cheese 7, breadcrumbs 4, frying_oil 2.6
    veg_nuggets:
      aliases: potato nuggets
      cuisine: foreign
      portions: piece 18
      serving: 6
      recipe: potato 10, vegetables 4, breadcrumbs 3.5, frying_oil 2
    potato_wedges:
      aliases: wedges
      cuisine: foreign
      portions: serving 130, plate 160
      recipe: potato 180, maida 6, frying_oil 12
    cheese_fries:
      aliases: cheesy fries, loaded fries
      cuisine: foreign
      portions: serving 160
      recipe: french_fries 125, cheese_spread 35
    cheese_nachos:
      aliases: nachos with cheese, loaded nachos
      cuisine: foreign
      portions: plate 170
      recipe: nachos 85, cheese_spread 45, salsa 40
    locho:
      portions: plate 180
      recipe: split_chana 40, oil 8, sev 12
    panki:
      portions: piece 25
      serving: 4
      recipe: rice_flour 9, curd 4, oil 0.8
    bhutte_ka_kees:
      portions: katori 140
      recipe: sweet_corn 115, milk 35, ghee 7, coconut 3
    soya_tikki:
      aliases: soya kebab, soya cutlet
      cuisine: panIndian
      portions: piece 55
      serving: 2
      recipe: soya_chunks 10, potato 20, besan 3, oil 4

- category: snack
  meals: snack
  portions: handful 20, katori 55, tbsp 6, packet 40
  saltPercent: 1.8
  foods:
    sev:
      aliases: besan sev, ratlami sev, omapodi, सेव
      popularity: 2
      recipe: besan 66, frying_oil 33
      yield: 100
    bhujia:
      aliases: aloo bhujia, bikaneri bhujia, haldiram bhujia, भुजिया
      popularity: 3
      cuisine: north
      recipe: besan 35, moth_beans 24, frying_oil 41, spices 2
      yield: 100
    mixture:
      name: Namkeen mixture
      aliases: namkeen, mixture, farsan, chanachur, dalmoth, bombay mix, khatta meetha, नमकीन
      popularity: 3
      recipe: besan 42, peanuts 14, raw_poha 10, masoor 7, frying_oil 28
      yield: 100
    chivda:
      aliases: chiwda, poha chivda, chevdo, चिवड़ा
      popularity: 2
      cuisine: west
      portions: handful 16, katori 45, tbsp 5, packet 40
      recipe: raw_poha 64, peanuts 15, roasted_chana 6, oil 15, sugar 3
      yield: 100
    roasted_murmura:
      aliases: murmura chivda, bhadang, diet namkeen
      portions: bowl 30, handful 7, katori 20
      recipe: puffed_rice 76, peanuts 14, oil 8
      yield: 100
    fried_moong_dal:
      aliases: moong dal namkeen, chana dal namkeen
      portions: handful 28, katori 85, packet 35
      recipe: moong 84, frying_oil 20
      yield: 100
    gathiya:
      aliases: ganthia, gathia
      cuisine: west
      recipe: besan 68, frying_oil 32
      yield: 100
    fafda:
      aliases: फाफड़ा
      cuisine: west
      portions: piece 15
      serving: 4
      recipe: besan 70, frying_oil 30
      yield: 100
    masala_peanuts:
      aliases: fried peanuts, nut cracker, salted peanuts
      portions: handful 28, katori 85, packet 40
      recipe: peanuts 68, besan 18, frying_oil 13
      yield: 100
    roasted_chana:
      aliases: bhuna chana, bhune chane, roasted gram, roasted chickpeas, pottukadalai, chana jor garam, भुना चना, chana
      popularity: 3
      portions: handful 28, katori 85, tbsp 9
      recipe: chickpeas 105
      yield: 100
      saltPercent: 0.3
    roasted_makhana:
      aliases: makhana, makhane, fox nuts, lotus seeds, मखाना
      popularity: 3
      portions: bowl 24, katori 15, handful 6, packet 25
      recipe: makhana 91, ghee 10
      yield: 100
      saltPercent: 1
      raw: makhana
    banana_chips:
      aliases: kerala chips, plantain chips, upperi, केले के चिप्स
      popularity: 2
      cuisine: south
      portions: handful 18, katori 55, packet 50, piece 2
      recipe: green_banana 185, coconut_oil 31
      yield: 100
      saltPercent: 1
    tapioca_chips:
      aliases: kappa chips, jackfruit chips
      cuisine: south
      portions: handful 14, katori 40, packet 50
      recipe: cassava 175, frying_oil 25
      yield: 100
      saltPercent: 1
    popcorn:
      aliases: butter popcorn, salted popcorn, पॉपकॉर्न
      popularity: 2
      cuisine: foreign
      portions: bowl 20, packet 60
      recipe: makki_atta 84, oil 20
      yield: 100
      saltPercent: 1.5
    caramel_popcorn:
      cuisine: foreign
      portions: bowl 35, packet 80
      recipe: makki_atta 40, sugar 48, butter 15
      yield: 100
      saltPercent: 0.5
    murukku:
      aliases: chakli, chakkuli, chakri, janthikalu, चकली
      popularity: 2
      cuisine: south
      portions: piece 15
      serving: 2
      recipe: rice_flour 60, urad 15, frying_oil 28, sesame 1
      yield: 100
    thattai:
      aliases: nippattu, chekkalu
      cuisine: south
      portions: piece 12
      serving: 3
      recipe: rice_flour 62, split_chana 9, peanuts 6, frying_oil 26
      yield: 100
    kodubale:
      aliases: ribbon pakoda
      cuisine: south
      portions: piece 12
      serving: 3
      recipe: rice_flour 58, besan 10, dry_coconut 9, frying_oil 25
      yield: 100
    mathri:
      aliases: mathi, मठरी
      popularity: 2
      cuisine: north
      portions: piece 16
      serving: 2
      recipe: maida 70, ghee 12, frying_oil 19
      yield: 100
    namak_pare:
      aliases: nimki, namakpara
      cuisine: north
      portions: handful 20, katori 55, piece 3
      recipe: maida 74, oil 9, frying_oil 19
      yield: 100
    papdi:
      aliases: papri
      cuisine: north
      portions: piece 5
      serving: 6
      recipe: maida 75, frying_oil 28
      yield: 100
    bhakarwadi:
      aliases: bakarwadi
      cuisine: west
      portions: piece 12
      serving: 3
      recipe: maida 38, besan 22, dry_coconut 7, sesame 4, sugar 7, frying_oil 25
      yield: 100
    khakhra:
      aliases: khakra, methi khakhra, खाखरा
      popularity: 2
      cuisine: west
      portions: piece 18
      serving: 2
      recipe: atta 92, oil 12, spices 1
      yield: 100
      saltPercent: 1.5
    rice_cake:
      aliases: rice cakes
      cuisine: foreign
      portions: piece 9
      serving: 2
      recipe: raw_brown_rice 104
      yield: 100
      saltPercent: 0.3
    chorafali:
      aliases: cholafali
      cuisine: west
      portions: handful 10, katori 25, packet 50
      recipe: besan 48, urad 20, frying_oil 33
      yield: 100
    farsi_puri:
      cuisine: west
      portions: piece 12
      serving: 3
      recipe: maida 68, suji 5, ghee 9, frying_oil 20
      yield: 100
