- category: rice
  meals: lunch, dinner
  portions: katori 125, plate 250
  foods:
    rice:
      aliases: chawal, white rice, plain rice, steamed rice, steam rice, boiled rice, cooked rice, basmati rice, bhaat, bhat, sadam, annam, choru, चावल, भात
      popularity: 3
      portions: katori 130, plate 260
      usda: 20445
      contains: rice, grain
      raw: raw_rice
