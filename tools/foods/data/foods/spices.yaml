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
