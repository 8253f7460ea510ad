- category: drink
  meals: breakfast, snack
  portions: cup 150, glass 200
  density: 1.02
  foods:
    chai:
      aliases: tea, milk tea, masala chai, masala tea, ginger tea, adrak chai, elaichi chai, cardamom tea, chaha, chaya, cha, tea with milk, tea with sugar, चाय
      popularity: 3
      recipe: milk 75, sugar 8, black_tea 70
    black_tea:
      aliases: kali chai, tea without milk, liquor cha, काली चाय
      popularity: 2
      usda: 14355
      contains: caffeine
