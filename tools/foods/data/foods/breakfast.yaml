- category: breakfast
  cuisine: south
  meals: breakfast, dinner
  saltPercent: 0.7
  foods:
    idli:
      aliases: idly, iddli, rice idli, plain idli, इडली, இட்லி
      popularity: 3
      portions: piece 40
      serving: 3
      recipe: dosa_grains 15
    dosa:
      aliases: plain dosa, sada dosa, dosai, dose, dosha, thosai, डोसा, दोसा, தோசை
      popularity: 3
      portions: piece 80
      recipe: dosa_grains 35, oil 4

- category: breakfast
  meals: breakfast, snack
  portions: plate 180, katori 110
  saltPercent: 0.7
  foods:
    poha:
      aliases: pohe, kanda poha, batata poha, aloo poha, aval upma, avalakki, पोहा
      popularity: 3
      cuisine: west
      recipe: raw_poha 52, onion 25, potato 20, oil 7, tempering 2
