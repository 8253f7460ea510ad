- category: vegetable
  portions: katori 100
  foods:
    onion:
      aliases: pyaz, pyaaz, kanda, vengayam, raw onion, shallots, प्याज
      popularity: 3
      portions: piece 80, katori 95, slice 10
      usda: 11282
      contains: onion, rootVegetable
    tomato:
      aliases: tamatar, thakkali, टमाटर
      popularity: 3
      portions: piece 90, katori 110, slice 15
      usda: 11529
    potato:
      name: Raw potato
      aliases: kacha aloo, कच्चा आलू
      popularity: 2
      portions: piece 120, katori 95
      usda: 11352
      contains: rootVegetable
    ginger:
      aliases: adrak, inji, अदरक
      portions: tsp 2.5, piece 8
      usda: 11216
      contains: rootVegetable
    garlic:
      aliases: lahsun, lehsun, garlic clove, poondu, लहसुन
      portions: piece 3, tsp 3
      usda: 11215
      contains: garlic, rootVegetable
    green_chilli:
      aliases: hari mirch, chilli, mirchi, हरी मिर्च
      portions: piece 3, tbsp 9
      usda: 11670
    peas:
      name: Green peas
      aliases: peas, matar, mutter, pattani, मटर
      popularity: 2
      portions: katori 90
      usda: 11304
    carrot:
      aliases: gajar, गाजर
      popularity: 2
      portions: piece 65, katori 80, slice 5
      usda: 11124
      contains: rootVegetable
    french_beans:
      aliases: green beans, fansi
      portions: katori 70
      usda: 11052
    cauliflower:
      aliases: gobi, gobhi, phool gobi, फूलगोभी, गोभी
      portions: katori 65, piece 500
      usda: 11135
