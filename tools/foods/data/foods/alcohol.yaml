- category: alcohol
  cuisine: foreign
  meals: dinner
  portions: peg 28, glass 56, bottle 700
  density: 0.94
  foods:
    whisky:
      aliases: whiskey, scotch, bourbon, daru, sharab, alcohol, liquor, व्हिस्की, शराब
      popularity: 2
      serving: 2
      usda: 14551
      contains: alcohol
    rum:
      aliases: old monk, bacardi, रम
      popularity: 2
      serving: 2
      usda: 14551
      contains: alcohol
    vodka:
      aliases: वोडका
      popularity: 2
      serving: 2
      usda: 14551
      contains: alcohol
    gin:
      serving: 2
      usda: 14551
      contains: alcohol
    brandy:
      aliases: cognac
      serving: 2
      usda: 14551
      contains: alcohol
    tequila:
      aliases: tequila shot
      usda: 14037
      contains: alcohol
    feni:
      aliases: country liquor, arrack
      cuisine: west
      serving: 2
      usda: 14551
      contains: alcohol

- category: alcohol
  cuisine: foreign
  meals: dinner
  density: 1
  foods:
    beer:
      aliases: lager, kingfisher, budweiser, bira, draught beer, बीयर
      popularity: 2
      portions: bottle 650, glass 330, can 500
      usda: 14003
      contains: alcohol, gluten
    strong_beer:
      aliases: kingfisher strong
      portions: bottle 650, glass 330, can 500
      usda: 14251
      contains: alcohol, gluten
    light_beer:
      portions: bottle 330, glass 330, can 500
      usda: 14006
      contains: alcohol, gluten
    red_wine:
      aliases: wine, वाइन
      popularity: 2
      portions: glass 150, bottle 745
      usda: 14096
      contains: alcohol
    white_wine:
      aliases: champagne, sparkling wine, rose wine
      portions: glass 150, bottle 745
      usda: 14106
      contains: alcohol
    port_wine:
      aliases: dessert wine
      portions: glass 100
      usda: 14057
      contains: alcohol
    toddy:
      aliases: kallu, tadi, palm wine
      cuisine: south
      portions: glass 250
      recipe: vodka 26, sugar 8
      derivation: Approximated by its alcohol and residual sugar.
    breezer:
      aliases: alcopop
      portions: bottle 275
      recipe: rum 29, sugar 25
    gin_and_tonic:
      portions: glass 240
      recipe: gin 56, tonic_water 184
    rum_and_cola:
      aliases: rum and coke, cuba libre
      portions: glass 240
      recipe: rum 56, cola 184
    mojito:
      name: Rum mojito
      aliases: cocktail, mojito
      portions: glass 250
      recipe: rum 45, sugar 18, lemon_juice 20, mint_leaves 2
    margarita_cocktail:
      portions: glass 130
      recipe: tequila 60, sugar 14, lemon_juice 25
    sangria:
      portions: glass 220
      recipe: red_wine 140, orange_juice 45, sugar 8, apple 20
    long_island_iced_tea:
      aliases: liit
      portions: glass 300
      recipe: vodka 28, rum 28, gin 14, tequila 14, sugar 15, lemon_juice 20, cola 60
