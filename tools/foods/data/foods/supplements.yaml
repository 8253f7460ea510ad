- category: supplement
  cuisine: foreign
  meals: breakfast, snack
  foods:
    whey_protein:
      aliases: whey, protein powder, whey protein powder, whey concentrate, whey isolate, व्हे प्रोटीन, casein
      popularity: 3
      portions: scoop 32, tbsp 8, glass 32
      usda: 14066
      contains: dairy
    protein_shake:
      aliases: whey shake, protein shake with water, protein drink
      popularity: 2
      portions: glass 280, scoop 280
      recipe: whey_protein 32
      density: 1.03
    protein_shake_with_milk:
      aliases: protein milkshake
      popularity: 2
      portions: glass 290, scoop 290
      recipe: whey_protein 32, milk 258
      density: 1.05
    plant_protein:
      aliases: plant protein powder, pea protein, soy protein, vegan protein
      portions: scoop 33
      usda: 16122
      contains: soy
    mass_gainer:
      aliases: weight gainer
      portions: scoop 75
      recipe: whey_protein 19, cornflour 44, sugar 10, milk_powder 2
    protein_bar:
      aliases: yoga bar, ritebite
      popularity: 2
      portions: piece 60
      usda: 25067
      contains: dairy, soy, addedSugar
    energy_bar:
      aliases: granola bar, cereal bar, muesli bar
      portions: piece 35
      usda: 19015
      contains: grain, addedSugar
    peanut_butter:
      aliases: पीनट बटर, pb
      popularity: 3
      portions: tbsp 16, tsp 5.5
      usda: 16098
      contains: peanut, addedSugar
    almond_butter:
      portions: tbsp 16
      usda: 12195
      contains: treeNut
    isabgol:
      aliases: psyllium husk, इसबगोल
      cuisine: panIndian
      portions: tbsp 6, tsp 2
      recipe: millet_bran 6
      derivation: Approximated by bran, because USDA does not list psyllium.
    malt_drink_powder:
      aliases: horlicks powder, bournvita powder, boost powder
      cuisine: panIndian
      portions: tbsp 10, tsp 4
      usda: 14311
      contains: dairy, gluten, addedSugar
    chyawanprash:
      aliases: च्यवनप्राश
      cuisine: panIndian
      portions: tsp 10
      recipe: sugar 6, amla 6, honey 0.5, ghee 0.3
      density: 1.35
    creatine:
      aliases: creatine monohydrate
      portions: scoop 4, tsp 4
      recipe: water 4
      derivation: Counted as nothing, because creatine supplies no energy.
