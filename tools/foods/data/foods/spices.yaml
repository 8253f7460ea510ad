- category: staple
  portions: tsp 2.5, tbsp 7
  foods:
    salt:
      aliases: namak, uppu, rock salt, black salt, sendha namak, नमक
      popularity: 2
      portions: tsp 6
      usda: 02047
    sugar:
      aliases: cheeni, chini, shakkar, white sugar, mishri, sakkarai, चीनी, शक्कर
      popularity: 3
      portions: tsp 4.2, tbsp 12.5, cup 170, piece 4
      usda: 19335
      contains: addedSugar
    turmeric:
      aliases: haldi, turmeric powder, haldi powder, manjal, हल्दी
      usda: 02043
    cumin:
      aliases: jeera, cumin seeds, cumin powder, jeera powder, जीरा
      usda: 02014
    coriander_powder:
      aliases: dhania powder, coriander seeds, धनिया पाउडर
      usda: 02013
      usdaFallback: 02014
    chilli_powder:
      aliases: red chilli powder, lal mirch, dry red chilli, red chilli, chilli flakes, लाल मिर्च
      usda: 02031
    mustard_seeds:
      aliases: rai, kadugu, राई
      usda: 02024
    garam_masala:
      aliases: masala powder, curry powder, sambar powder, rasam powder, chaat masala, kitchen king, spices, गरम मसाला
      usda: 02015
    black_pepper:
      aliases: pepper, kali mirch, milagu, काली मिर्च
      usda: 02030
    cardamom:
      aliases: elaichi, इलायची
      portions: piece 0.3, tsp 2
      usda: 02006
    cinnamon:
      aliases: dalchini, दालचीनी
      portions: tsp 2.5, piece 2
      usda: 02010
    cloves:
      aliases: laung, लौंग
      portions: tsp 2, piece 0.3
      usda: 02011
    bay_leaf:
      aliases: tej patta, bay leaves, तेज पत्ता
      portions: piece 0.3, tsp 0.6
      usda: 02004
    fennel_seeds:
      aliases: saunf, mukhwas, सौंफ
      usda: 02018
    fenugreek_seeds:
      aliases: methi seeds, methi dana, मेथी दाना
      portions: tsp 3.7
      usda: 02019
    ajwain:
      aliases: carom seeds, अजवाइन
      usda: 02005
      note: The USDA row is caraway, the closest listed seed.
    hing:
      aliases: asafoetida, हींग
      portions: tsp 3
      recipe: maida 100
      yield: 100
      derivation: Approximated by flour, the main part of compounded hing.
    poppy_seeds:
      aliases: khus khus, खसखस
      portions: tsp 3, tbsp 9
      usda: 02033
    tamarind:
      aliases: imli, tamarind pulp, tamarind paste, puli, इमली
      portions: tbsp 15, tsp 5
      usda: 09322
    amchur:
      aliases: dry mango powder, amchoor, अमचूर
      portions: tsp 3
      recipe: mango 560
      yield: 100
      derivation: Derived as mango less its water.
    jaggery:
      aliases: gur, gud, vellam, bellam, jaggery powder, गुड़
      popularity: 2
      portions: piece 10, tsp 6, tbsp 18
      recipe: brown_sugar 88, molasses 14
      yield: 100
      derivation: Derived as brown sugar with cane molasses.
    brown_sugar:
      aliases: khand, coconut sugar
      portions: tsp 4.2, tbsp 12.5
      usda: 19334
      contains: addedSugar
    honey:
      aliases: shahad, madhu, शहद
      popularity: 2
      portions: tsp 7, tbsp 21
      usda: 19296
      contains: honey
    sweetener:
      aliases: stevia, artificial sweetener, sucralose
      portions: packet 1, tsp 0.5
      usda: 19868
    cocoa_powder:
      aliases: cocoa, cacao
      portions: tbsp 5.5
      usda: 19165
      contains: caffeine
    coffee_powder:
      aliases: instant coffee powder
      portions: tsp 1.8
      usda: 14214
      contains: caffeine
    soy_sauce:
      aliases: soya sauce
      portions: tbsp 16, tsp 5
      usda: 16123
      contains: soy, gluten
    vinegar:
      aliases: apple cider vinegar, sirka, acv
      portions: tbsp 15, tsp 5
      usda: 02048
      energyAdjustment: 17
    baking_soda:
      aliases: meetha soda
      portions: tsp 4.6
      usda: 18372
    baking_powder:
      portions: tsp 4.6
      usda: 18369
      energyAdjustment: -58
    yeast:
      aliases: dry yeast
      portions: tsp 4
      usda: 18375
    lemon_juice:
      aliases: lime juice, nimbu ras, नींबू का रस
      portions: tbsp 15, tsp 5
      usda: 09152
    coconut_milk:
      aliases: nariyal doodh, thengai paal
      portions: cup 190
      usda: 12118
      usdaFallback: 12117
    milk_powder:
      aliases: dairy whitener, dry milk
      portions: tbsp 8
      usda: 01090
      contains: dairy
    condensed_milk:
      aliases: milkmaid
      portions: tbsp 19, can 400
      usda: 01095
      contains: dairy, addedSugar
    khoa:
      aliases: khoya, mawa, मावा, खोया
      portions: serving 50, tbsp 15
      recipe: full_cream_milk 430
      yield: 100
      derivation: Derived as 430 g of full cream milk boiled down to 100 g.
    chhena:
      aliases: chenna, chena, छेना
      portions: serving 100, katori 130
      recipe: milk 560, whey -460
      derivation: Derived as 560 g of whole milk less 460 g of drained whey.
    ginger_garlic_paste:
      aliases: adrak lahsun paste
      portions: tsp 5, tbsp 15
      recipe: ginger_garlic 4, salt 0.1
    tomato_puree:
      aliases: tomato paste
      portions: cup 210, tbsp 16
      usda: 11547
    oregano:
      aliases: mixed herbs
      portions: tsp 1
      usda: 02027
    saffron:
      aliases: kesar, केसर
      portions: tsp 0.7
      usda: 02037
    nutmeg:
      aliases: jaiphal
      portions: tsp 2.2
      usda: 02025
    custard_powder:
      portions: tbsp 8
      recipe: cornflour 8
      derivation: Approximated by cornflour, its main ingredient.
    maple_syrup:
      cuisine: foreign
      portions: tbsp 20
      usda: 19353
      contains: addedSugar
