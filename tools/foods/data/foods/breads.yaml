- category: bread
  cuisine: north
  meals: lunch, dinner
  serving: 2
  saltPercent: 0.4
  foods:
    roti:
      aliases: chapati, chapathi, chappati, tawa roti, plain roti, wheat roti, rotli, poli, ruti, sukhi roti, roti without ghee, रोटी, चपाती, रोटियां
      popularity: 3
      cuisine: panIndian
      portions: piece 40
      recipe: atta 31, oil 0.5
