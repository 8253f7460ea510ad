- category: packaged
  meals: snack
  note: A typical product. The packet's label is more exact.
  foods:
    marie_biscuit:
      aliases: marie, marie gold, marie light, मारी बिस्कुट
      popularity: 3
      portions: piece 5, packet 75
      serving: 4
      recipe: maida 72, sugar 21, palm_oil 10, milk_powder 2, salt 0.8
      yield: 100
    biscuits:
      name: Biscuit
      aliases: biscuits, biskut, बिस्कुट, बिस्किट
      popularity: 3
      portions: piece 8, packet 75
      serving: 3
      recipe: maida 60, sugar 24, palm_oil 19, milk_powder 2, salt 0.8
      yield: 100
    glucose_biscuit:
      aliases: parle g, parleg, parle g biscuit, parle, tiger biscuit, milk bikis, पारले जी
      popularity: 3
      portions: piece 5, packet 55
      serving: 4
      recipe: maida 66, sugar 26, palm_oil 12.5, milk_powder 1, salt 0.7
      yield: 100
    butter_cookie:
      aliases: good day biscuit, cookie, cookies, cashew cookie, butter biscuit, osmania biscuit
      popularity: 2
      portions: piece 9, packet 70
      serving: 3
      recipe: maida 56, sugar 23, palm_oil 19, butter 3, cashews 4, salt 0.6
      yield: 100
    cream_biscuit:
      aliases: bourbon biscuit, jim jam, dark fantasy, bourbon
      popularity: 2
      portions: piece 12, packet 60
      serving: 2
      recipe: maida 46, sugar 36, palm_oil 20, cocoa_powder 2, salt 0.4
      yield: 100
    oreo:
      aliases: oreo biscuit, oreo cookie
      popularity: 2
      portions: piece 10, packet 45
      serving: 3
      usda: 18166
      contains: gluten, grain, addedSugar
    chocolate_chip_cookie:
      aliases: choco chip cookie, hide and seek, chocolate cookie, chocolate biscuit
      portions: piece 12
      serving: 2
      usda: 18159
      contains: gluten, grain, addedSugar, dairy
    digestive_biscuit:
      aliases: digestive, nutrichoice, oats biscuit, atta biscuit, ragi biscuit
      popularity: 2
      portions: piece 12, packet 100
      serving: 2
      recipe: atta 68, sugar 16, palm_oil 20, salt 1.1
      yield: 100
    salted_biscuit:
      aliases: monaco, krackjack, crackers, namkeen biscuit, jeera biscuit
      popularity: 2
      portions: piece 3.5, packet 60
      serving: 6
      usda: 18229
      contains: gluten, grain, addedSugar
    rusk:
      aliases: toast rusk, suji rusk, milk rusk, रस्क
      popularity: 3
      portions: piece 12
      serving: 2
      recipe: maida 74, sugar 21, palm_oil 9, milk_powder 2, salt 0.6
      yield: 100
    khari:
      aliases: khari biscuit, fan biscuit
      cuisine: west
      portions: piece 9
      serving: 3
      recipe: maida 66, palm_oil 37, salt 1.5
      yield: 100
    potato_chips:
      aliases: chips, lays, wafers, crisps, aloo chips, pringles, bingo, uncle chipps, चिप्स
      popularity: 3
      portions: packet 30, handful 12, piece 2
      usda: 19411
      contains: rootVegetable, deepFried
    kurkure:
      aliases: masala puffs, cheetos, corn puffs, कुरकुरे
      popularity: 2
      portions: packet 40, handful 12
      recipe: rice_flour 40, makki_atta 22, besan 4, frying_oil 34, spices 2, salt 2.2
      yield: 100
    nachos:
      aliases: doritos, tortilla chips
      cuisine: foreign
      portions: packet 45, handful 14, plate 120
      usda: 19056
      contains: grain, deepFried
    instant_noodles:
      aliases: maggi, maggie, maggi noodles, masala maggi, plain maggi, yippee, top ramen, ramen, cup noodles, wai wai, मैगी, 2 minute noodles, maggi 2 minute noodles
      popularity: 3
      portions: packet 230, bowl 230, plate 230, katori 140
      recipe: maida 56, frying_oil 10, spices 2, onion 3, salt 2.1
      raw: dry_instant_noodles
    dry_instant_noodles:
      aliases: raw maggi, uncooked maggi
      portions: packet 70
      recipe: maida 56, frying_oil 10, spices 2, onion 3, salt 2.1
    milk_chocolate:
      aliases: chocolate, dairy milk, cadbury, chocolate bar, dairy milk silk, चॉकलेट
      popularity: 3
      portions: piece 24, packet 24
      usda: 19120
      contains: dairy, addedSugar
    dark_chocolate:
      popularity: 2
      portions: piece 10, packet 40
      serving: 2
      usda: 19903
      contains: addedSugar, caffeine
    white_chocolate:
      aliases: milkybar
      portions: piece 22
      usda: 19087
      contains: dairy, addedSugar
    wafer_chocolate:
      aliases: kitkat, kit kat, munch, perk
      popularity: 2
      portions: piece 18, packet 18
      usda: 19109
      contains: dairy, addedSugar, gluten, grain
    peanut_chocolate_bar:
      aliases: snickers
      portions: piece 40
      usda: 19155
      contains: dairy, addedSugar, peanut
    caramel_chocolate_bar:
      aliases: five star, 5 star, mars bar
      portions: piece 22
      usda: 19135
      contains: dairy, addedSugar
    toffee:
      aliases: eclairs, caramel, टॉफी
      portions: piece 4
      serving: 2
      usda: 19074
      contains: dairy, addedSugar
    candy:
      aliases: lollipop, hard candy
      portions: piece 4
      usda: 19107
      contains: addedSugar
    chocolate_spread:
      aliases: nutella, hazelnut spread
      portions: tbsp 19
      usda: 19125
      contains: dairy, addedSugar, treeNut
    chocolate_syrup:
      aliases: chocolate sauce
      portions: tbsp 19
      usda: 14181
      contains: addedSugar
    choco_pie:
      portions: piece 28
      recipe: maida 8, sugar 11, palm_oil 3, milk_chocolate 5
    chocolate_buttons:
      aliases: gems
      portions: packet 18, piece 0.9
      usda: 19141
      contains: dairy, addedSugar
    hazelnut_praline:
      aliases: ferrero rocher
      portions: piece 12.5
      recipe: milk_chocolate 4, hazelnuts 3.5, chocolate_spread 4, maida 1
    chewing_gum:
      portions: piece 3
      usda: 19163
      contains: addedSugar
    marshmallow:
      portions: piece 7
      serving: 2
      usda: 19116
      contains: addedSugar, beef
    jelly_sweets:
      aliases: gummy bears, gummies
      portions: piece 4
      serving: 5
      usda: 19106
      contains: addedSugar
    soya_sticks:
      aliases: soya chips
      portions: packet 50, handful 16
      recipe: sabudana 35, besan 18, soy_flour 14, frying_oil 32, salt 2
      yield: 100

- category: packaged
  meals: breakfast
  note: A typical product. The packet's label is more exact.
  foods:
    cornflakes:
      name: Dry cornflakes
      aliases: cornflakes, corn flakes, cereal, kelloggs, कॉर्नफ्लेक्स
      popularity: 2
      portions: bowl 30
      usda: 08020
      contains: grain, addedSugar, gluten
    chocos:
      aliases: chocolate cereal, choco flakes
      portions: bowl 35
      usda: 08271
      contains: gluten, grain, addedSugar
    muesli:
      aliases: museli, मूसली
      popularity: 2
      portions: serving 45, katori 55, bowl 55, tbsp 7
      recipe: rolled_oats 52, cornflakes 20, raisins 12, almonds 8, sugar 8
      yield: 100
    granola:
      cuisine: foreign
      portions: serving 45, katori 65, bowl 60, tbsp 8
      usda: 08037
      contains: grain, treeNut, honey
