- category: nut
  meals: breakfast, snack
  foods:
    almonds:
      aliases: almond, badam, soaked almonds, बादाम
      popularity: 3
      portions: piece 1.2, handful 28, tbsp 9
      serving: 10
      usda: 12061
      contains: treeNut
    cashews:
      aliases: cashew, kaju, cashew nuts, काजू
      popularity: 3
      portions: piece 1.6, handful 28, tbsp 9
      serving: 10
      usda: 12087
      contains: treeNut
    walnuts:
      aliases: walnut, akhrot, अखरोट
      popularity: 3
      portions: piece 4, handful 25, tbsp 7
      serving: 3
      usda: 12155
      contains: treeNut
    pistachios:
      aliases: pista, pistachio, पिस्ता
      popularity: 2
      portions: piece 0.7, handful 26, tbsp 8
      serving: 15
      usda: 12151
      contains: treeNut
    peanuts:
      name: Raw peanuts
      aliases: raw groundnuts
      portions: handful 30, tbsp 9, piece 0.6
      usda: 16087
      contains: peanut
    roasted_peanuts:
      aliases: peanuts, groundnuts, moongfali, mungfali, shengdana, verkadalai, मूंगफली
      popularity: 3
      portions: handful 30, tbsp 9, piece 0.6, packet 40
      usda: 16390
      contains: peanut
      raw: peanuts
    boiled_peanuts:
      aliases: boiled groundnuts
      portions: katori 100
      usda: 16088
      contains: peanut
    hazelnuts:
      cuisine: foreign
      portions: handful 28, piece 1.4
      usda: 12120
      contains: treeNut
    pine_nuts:
      aliases: chilgoza
      portions: tbsp 9
      usda: 12147
      contains: treeNut
    brazil_nuts:
      cuisine: foreign
      portions: piece 5
      serving: 2
      usda: 12078
      contains: treeNut
    mixed_nuts:
      aliases: nuts, roasted nuts
      popularity: 3
      portions: handful 28
      recipe: almonds 11, cashews 8, walnuts 5, pistachios 4
    dry_fruits:
      aliases: dry fruit, mixed dry fruits, trail mix, mewa, मेवा, ड्राई फ्रूट्स
      popularity: 2
      portions: handful 30
      recipe: almonds 9, cashews 8, raisins 8, walnuts 3, pistachios 2
    raisins:
      aliases: kishmish, kismis, munakka, dry grapes, black raisins, किशमिश
      popularity: 2
      portions: tbsp 10, piece 0.5, handful 30
      usda: 09298
    dates:
      aliases: date, khajur, khajoor, chuara, खजूर
      popularity: 3
      portions: piece 8
      serving: 3
      usda: 09087
    dried_figs:
      aliases: anjeer, fig, figs, अंजीर
      popularity: 2
      portions: piece 10
      serving: 2
      usda: 09094
    dried_apricots:
      aliases: dry apricot
      portions: piece 7
      serving: 3
      usda: 09032
    prunes:
      aliases: dried plums
      portions: piece 9
      serving: 3
      usda: 09291
    dried_cranberries:
      aliases: cranberries
      cuisine: foreign
      portions: tbsp 10
      usda: 09079
      contains: addedSugar
    coconut:
      name: Fresh coconut
      aliases: coconut, grated coconut, nariyal, thengai, नारियल
      popularity: 2
      portions: piece 30, tbsp 6, cup 70
      usda: 12104
    dry_coconut:
      aliases: desiccated coconut, copra, khopra
      portions: tbsp 6, piece 10
      usda: 12108
    tender_coconut_flesh:
      aliases: coconut malai
      portions: serving 60
      recipe: coconut 14, coconut_water 46
      derivation: Derived as mature coconut diluted with its water.
    chia_seeds:
      aliases: chia, sabja, basil seeds
      popularity: 2
      portions: tbsp 12, tsp 4
      usda: 12006
      usdaFallback: 12220
    flax_seeds:
      aliases: flaxseed, alsi, अलसी
      popularity: 2
      portions: tbsp 10, tsp 3.4
      usda: 12220
    pumpkin_seeds:
      popularity: 2
      portions: tbsp 9
      usda: 12014
    sunflower_seeds:
      portions: tbsp 9
      usda: 12036
    melon_seeds:
      aliases: magaz, watermelon seeds
      portions: tbsp 7
      usda: 12174
      usdaFallback: 12014
    sesame:
      name: Sesame seeds
      aliases: til, ellu, तिल
      portions: tbsp 9
      usda: 12023
      contains: sesame
    mixed_seeds:
      aliases: seeds, seed mix
      portions: tbsp 10
      recipe: pumpkin_seeds 3, sunflower_seeds 3, flax_seeds 2, chia_seeds 2
    makhana:
      name: Plain makhana
      aliases: raw makhana, phool makhana
      portions: bowl 20, handful 5
      recipe: seed_starch 38, lotus_seeds 64
      yield: 100
      derivation: Derived as popped lotus seed with added starch, because fox nuts have less protein.
    pecans:
      cuisine: foreign
      portions: handful 26, piece 1.5
      usda: 12142
      contains: treeNut
    macadamia_nuts:
      aliases: macadamia
      cuisine: foreign
      portions: handful 28, piece 2.5
      usda: 12131
      contains: treeNut
    hemp_seeds:
      portions: tbsp 10
      usda: 12012
