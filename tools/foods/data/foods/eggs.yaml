- category: egg
  portions: piece 50
  foods:
    raw_egg:
      aliases: kacha anda, uncooked egg
      usda: 01123
      contains: egg

- category: egg
  meals: breakfast, snack
  portions: piece 50
  foods:
    boiled_egg:
      aliases: egg, anda, ande, whole egg, hard boiled egg, ubla anda, muttai, mutta, dim, guddu, अंडा, अंडे, उबला अंडा
      popularity: 3
      usda: 01129
      contains: egg
      raw: raw_egg
