- category: dal
  meals: lunch, dinner
  portions: katori 150
  saltPercent: 0.65
  foods:
    dal:
      aliases: daal, dhal, toor dal, arhar dal, tuvar dal, yellow dal, plain dal, lentils, lentil curry, cooked dal, paruppu, pappu, दाल, अरहर दाल, डाळ, ডাল, દાળ, ਦਾਲ
      popularity: 3
      recipe: toor 30, masala 22, oil 4
      raw: toor
    rajma:
      aliases: rajma masala, rajma curry, kidney beans, kidney bean curry, राजमा
      popularity: 3
      cuisine: north
      recipe: kidney_beans 33, masala 50, oil 5
      raw: kidney_beans
    chole:
      aliases: chana masala, chhole, chole masala, chana, chickpea curry, kabuli chana, chana curry, छोले, चना मसाला
      popularity: 3
      cuisine: north
      recipe: chickpeas 37, masala 50, oil 6
      raw: chickpeas
    dal_tadka:
      aliases: tadka dal, dal tarka, yellow dal tadka, दाल तड़का
      popularity: 3
      cuisine: north
      recipe: toor 30, masala 25, ghee 6
      raw: toor
    dal_fry:
      aliases: दाल फ्राई
      popularity: 3
      cuisine: north
      recipe: toor 22, masoor 9, masala 35, oil 7
    restaurant_dal:
      name: Restaurant dal tadka
      aliases: dhaba dal, restaurant dal, hotel dal
      cuisine: north
      recipe: toor 33, masala 35, ghee 7, oil 6
      home: dal_tadka
      saltPercent: 0.9
    moong_dal:
      aliases: mung dal, yellow moong dal, moong dal tadka, pesara pappu, मूंग दाल
      popularity: 3
      recipe: moong 28, masala 18, ghee 3.5
      raw: moong
    masoor_dal:
      aliases: red lentil dal, musur dal, lal dal, मसूर दाल
      popularity: 3
      recipe: masoor 29, masala 22, oil 4
      raw: masoor
    chana_dal:
      aliases: chane ki dal, चना दाल, bengal gram dal, bengal gram
      popularity: 2
      recipe: split_chana 35, masala 25, oil 4
      raw: split_chana
    urad_dal:
      aliases: urad ki dal, maa ki dal, kali dal, black dal, उड़द दाल
      popularity: 2
      cuisine: north
      recipe: urad 31, masala 22, ghee 4
      raw: urad
    green_moong_dal:
      aliases: sabut moong, whole moong, green gram curry, moong, green gram, cherupayar curry, साबुत मूंग
      popularity: 2
      recipe: moong 31, masala 28, oil 4
      raw: moong
    mixed_dal:
      aliases: panchmel dal, mix dal, panchratna dal, मिक्स दाल
      popularity: 2
      recipe: toor 10, moong 8, masoor 6, split_chana 7, masala 24, ghee 4
    dal_makhani:
      aliases: dal makhni, daal makhani, dal bukhara, दाल मखनी
      popularity: 3
      cuisine: north
      recipe: urad 25, kidney_beans 6, tomato 30, ginger_garlic 3, butter 8, cream 10
    restaurant_dal_makhani:
      cuisine: north
      recipe: urad 26, kidney_beans 6, tomato 32, ginger_garlic 3, butter 14, cream 20
      home: dal_makhani
      saltPercent: 0.9
    dal_palak:
      aliases: palak dal, spinach dal, palakura pappu, keerai paruppu, दाल पालक
      popularity: 2
      recipe: toor 24, spinach 40, masala 18, oil 4
    lauki_chana_dal:
      aliases: lauki dal, ghiya chana dal
      cuisine: north
      recipe: split_chana 22, bottle_gourd 60, masala 20, oil 4
    tomato_pappu:
      aliases: tomato dal
      cuisine: south
      recipe: toor 27, tomato 40, onion 10, oil 4, tempering 1
    mango_dal:
      aliases: mamidikaya pappu, tok dal, aam dal
      cuisine: south
      recipe: toor 27, raw_mango 25, oil 4, tempering 1
    gujarati_dal:
      aliases: khatti meethi dal
      cuisine: west
      recipe: toor 18, tomato 12, jaggery 6, peanuts 3, oil 3
    varan:
      aliases: वरण
      cuisine: west
      recipe: toor 28, ghee 2, turmeric 0.3
    amti:
      aliases: katachi amti, आमटी
      cuisine: west
      recipe: toor 22, tamarind 3, jaggery 4, coconut 3, oil 4, spices 1
    dalma:
      cuisine: east
      recipe: toor 22, pumpkin 20, green_banana 15, brinjal 15, ghee 3
    cholar_dal:
      cuisine: east
      recipe: split_chana 35, coconut 5, sugar 3, ghee 5
    parippu_curry:
      aliases: kerala dal, sri lankan dhal curry
      cuisine: south
      recipe: moong 25, coconut 10, coconut_oil 3
    kulthi_dal:
      aliases: horse gram, horse gram dal, gahat dal, kollu, ulavacharu
      recipe: moth_beans 28, masala 22, oil 4
      note: Moth beans replace horse gram, which USDA does not list.
    sambar:
      aliases: sambhar, sambaar, huli, vegetable sambar, सांभर, सांबर, சாம்பார்
      popularity: 3
      cuisine: south
      recipe: toor 14, drumstick 10, pumpkin 15, onion 12, tomato 15, tamarind 3, spices 2, oil 3
      meals: breakfast, lunch, dinner
    kala_chana:
      aliases: kala chana curry, black chana, black chickpeas, kale chane, काला चना, chana
      popularity: 2
      cuisine: north
      recipe: chickpeas 33, masala 38, oil 5
      raw: chickpeas
    pindi_chole:
      aliases: amritsari chole, pindi chana, restaurant chole
      cuisine: north
      recipe: chickpeas 45, masala 35, oil 12
      home: chole
      saltPercent: 0.9
    lobia:
      aliases: lobia curry, black eyed peas, chawli, rongi, लोबिया
      popularity: 2
      cuisine: north
      recipe: cowpeas 33, masala 42, oil 5
      raw: cowpeas
    kadala_curry:
      aliases: kadala
      popularity: 2
      cuisine: south
      recipe: chickpeas 31, coconut_masala 38, coconut_oil 4
    ghugni:
      aliases: ghuguni, matar chole, घुगनी
      cuisine: east
      recipe: dried_peas 36, potato 12, masala 25, mustard_oil 4
    usal:
      aliases: matki usal, sprouts curry, moong usal, उसळ, usli, husali, misal pav without pav
      cuisine: west
      recipe: moth_beans 33, coconut_masala 25, oil 5
    ragda:
      cuisine: west
      recipe: dried_peas 35, oil 2, spices 1
    chana_palak:
      aliases: chana saag, palak chole
      cuisine: north
      recipe: chickpeas 24, spinach 55, masala 28, oil 5
    soybean_curry:
      aliases: bhatt ki churkani
      recipe: soybeans 30, masala 42, oil 4
    dal_dhokli:
      aliases: varan phal, दाल ढोकली
      cuisine: west
      portions: bowl 250, katori 150
      recipe: toor 22, atta 34, jaggery 6, peanuts 5, tomato 15, oil 7
    sai_bhaji:
      cuisine: west
      recipe: split_chana 15, spinach 70, vegetables 20, masala 25, oil 5
    pithla:
      aliases: pitla, पिठलं
      cuisine: west
      recipe: besan 28, onion 20, garlic 2, oil 7
    kootu:
      aliases: koottu, chow chow kootu, keerai kootu
      popularity: 2
      cuisine: south
      recipe: moong 14, chayote 70, coconut 9, oil 2, tempering 1
    dalitoy:
      aliases: dalithoy, konkani dal
      cuisine: west
      recipe: toor 22, coconut_oil 2.5, tempering 1.5
    sabut_masoor_dal:
      aliases: kali masoor dal, whole masoor, akkha masoor, brown lentil curry
      cuisine: north
      recipe: masoor 31, masala 34, oil 5
      raw: masoor
    methi_dal:
      aliases: dal methi, menthikura pappu
      recipe: toor 26, methi_leaves 22, masala 18, oil 4
    sukhi_moong_dal:
      aliases: dry moong dal, sukhi dal
      cuisine: north
      portions: katori 120
      recipe: moong 42, masala 18, oil 5
