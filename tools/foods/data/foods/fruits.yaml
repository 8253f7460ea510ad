- category: fruit
  meals: breakfast, snack
  foods:
    apple:
      aliases: seb, saib, green apple, सेब
      popularity: 3
      portions: piece 160, slice 20, katori 80
      usda: 09003
    banana:
      aliases: kela, kele, pazham, vazhaipazham, arati pandu, केला, केले
      popularity: 3
      portions: piece 100, katori 100
      usda: 09040
    elaichi_banana:
      aliases: yelakki banana, baby banana
      portions: piece 45
      serving: 2
      usda: 09040
    nendran_banana:
      aliases: ethapazham, kerala banana
      cuisine: south
      portions: piece 170
      usda: 09277
    mango:
      aliases: aam, alphonso, hapus, mambazham, आम
      popularity: 3
      portions: piece 200, slice 35, katori 105
      usda: 09176
    orange:
      aliases: santra, santara, narangi, संतरा
      popularity: 3
      portions: piece 130, slice 13
      usda: 09200
    kinnow:
      aliases: mandarin, tangerine
      portions: piece 110
      usda: 09218
    mosambi:
      aliases: sweet lime, musambi, sathukudi, मौसमी
      popularity: 2
      portions: piece 130
      usda: 09200
      note: The USDA row is orange, the closest listed fruit.
    grapes:
      aliases: angoor, black grapes, green grapes, draksha, अंगूर
      popularity: 3
      portions: katori 100, piece 5
      usda: 09132
    papaya:
      aliases: papita, pappali, पपीता
      popularity: 3
      portions: katori 95, slice 100, piece 500
      usda: 09226
    watermelon:
      aliases: tarbooz, tarbuj, kalingad, तरबूज
      popularity: 3
      portions: bowl 160, slice 200
      usda: 09326
    muskmelon:
      aliases: kharbooja, cantaloupe, melon, खरबूजा
      popularity: 2
      portions: bowl 165, slice 100
      usda: 09181
    pomegranate:
      aliases: anar, anaar, dalimb, mathulai, अनार
      popularity: 3
      portions: katori 110, piece 160
      usda: 09286
    guava:
      aliases: amrood, amrud, peru, koyya, अमरूद
      popularity: 3
      portions: piece 120, katori 105
      usda: 09139
    pineapple:
      aliases: ananas, अनानास
      popularity: 2
      portions: katori 105, slice 60
      usda: 09266
    pear:
      aliases: nashpati, babugosha, नाशपाती
      popularity: 2
      portions: piece 160
      usda: 09252
    peach:
      aliases: aadu, आड़ू
      portions: piece 130
      usda: 09236
    plum:
      aliases: aloo bukhara, आलूबुखारा
      portions: piece 60
      serving: 2
      usda: 09279
    kiwi:
      aliases: kiwi fruit, कीवी
      popularity: 2
      portions: piece 70
      usda: 09148
    chikoo:
      aliases: chiku, sapota, sapodilla, चीकू
      popularity: 2
      portions: piece 80
      usda: 09313
      usdaFallback: 09094
    custard_apple:
      aliases: sitaphal, sharifa, सीताफल
      popularity: 2
      portions: piece 110
      usda: 09321
      usdaFallback: 09062
    jackfruit:
      aliases: ripe jackfruit, chakka, phanas, palapazham
      portions: piece 25, katori 105
      serving: 4
      usda: 09144
    litchi:
      aliases: lychee, लीची
      portions: piece 10, katori 120
      serving: 8
      usda: 09164
    jamun:
      aliases: java plum, black plum, जामुन
      portions: katori 90, piece 5
      usda: 09145
    strawberry:
      aliases: strawberries, स्ट्रॉबेरी
      popularity: 2
      portions: piece 12, katori 95
      serving: 6
      usda: 09316
    blueberries:
      aliases: blueberry, berries, mixed berries
      portions: handful 35, piece 1.4
      usda: 09050
    cherries:
      aliases: cherry, चेरी
      portions: katori 95, piece 7
      usda: 09070
    apricot:
      aliases: khubani, खुबानी
      portions: piece 35
      serving: 2
      usda: 09021
    fresh_fig:
      aliases: fresh anjeer
      portions: piece 50
      usda: 09089
    amla:
      aliases: indian gooseberry, gooseberry, nellikai, आंवला
      portions: piece 25
      usda: 09107
      note: The USDA row is gooseberry, the closest listed fruit.
    ber:
      aliases: jujube, बेर
      portions: piece 15
      serving: 5
      usda: 09146
    avocado:
      aliases: butter fruit
      popularity: 2
      cuisine: foreign
      portions: piece 140, slice 15
      usda: 09037
    pomelo:
      aliases: chakotra
      portions: slice 60, katori 120
      usda: 09295
    grapefruit:
      cuisine: foreign
      portions: piece 240
      usda: 09111
    star_fruit:
      aliases: kamrakh, carambola
      portions: piece 90
      usda: 09060
    passion_fruit:
      portions: piece 18
      serving: 2
      usda: 09231
    mulberries:
      aliases: shahtoot, mulberry
      portions: katori 90
      usda: 09190
    persimmon:
      aliases: amarphal
      portions: piece 160
      usda: 09263
    dragon_fruit:
      aliases: pitaya
      portions: piece 220, katori 110
      recipe: kiwi 92
      yield: 100
      derivation: Approximated by kiwi fruit, because USDA does not list it.
    ice_apple:
      aliases: nungu, tadgola, taal shash
      cuisine: south
      portions: piece 35
      serving: 3
      recipe: litchi 55
      yield: 100
      derivation: Approximated by diluted litchi, because USDA does not list it.
    fruit_salad:
      aliases: fruit, fruits, mixed fruit, fruit bowl, cut fruits, fruit platter, phal, फल
      popularity: 3
      portions: bowl 170, katori 100, plate 220
      recipe: apple 40, banana 40, papaya 45, grapes 20, pomegranate 25
    fruit_chaat:
      aliases: फ्रूट चाट
      popularity: 2
      portions: bowl 170, plate 220
      recipe: fruit_salad 165, lemon_juice 4, salt 0.6
    raspberries:
      cuisine: foreign
      portions: katori 80, piece 2
      usda: 09302
    blackberries:
      cuisine: foreign
      portions: katori 90, piece 5
      usda: 09042
    rambutan:
      portions: piece 10
      serving: 5
      usda: 09164
      note: The USDA row is litchi, the closest listed fruit.
    sugarcane:
      aliases: ganna, गन्ना
      portions: piece 60
      recipe: sugarcane_juice 60
      derivation: Approximated by the juice chewed from one joint.
