- category: chicken
  meals: lunch, dinner
  portions: serving 100
  foods:
    chicken_breast:
      name: Cooked chicken breast
      aliases: chicken breast, grilled chicken breast, baked chicken breast
      popularity: 3
      portions: serving 100, piece 130, katori 90
      usda: 05064
      contains: chicken
      raw: raw_chicken_breast
    boiled_chicken:
      aliases: boiled chicken breast, steamed chicken, shredded chicken, cooked chicken, boneless chicken
      popularity: 2
      portions: serving 100, piece 40, katori 90
      usda: 05065
      contains: chicken
      raw: raw_chicken
    chicken_thigh:
      name: Cooked chicken thigh
      aliases: chicken thigh
      portions: piece 70
      usda: 05098
      contains: chicken
      raw: raw_chicken_thigh
    chicken_leg:
      name: Cooked chicken leg
      aliases: chicken leg, chicken drumstick, leg piece
      popularity: 2
      portions: piece 60
      usda: 05073
      contains: chicken
    chicken_sausage:
      aliases: sausage, sausages
      popularity: 2
      cuisine: foreign
      portions: piece 35
      serving: 2
      usda: 07024
      contains: chicken
    chicken_salami:
      aliases: salami
      cuisine: foreign
      portions: slice 15
      serving: 3
      usda: 07024
      contains: chicken
    turkey:
      name: Roast turkey
      aliases: turkey
      cuisine: foreign
      portions: serving 100, slice 25
      usda: 05168
      contains: chicken

- category: meat
  meals: lunch, dinner
  portions: serving 100, piece 30, katori 90
  foods:
    cooked_mutton:
      aliases: boiled mutton, cooked goat meat
      recipe: raw_mutton 135
      raw: raw_mutton
    cooked_beef:
      aliases: boiled beef
      recipe: raw_beef 135
      raw: raw_beef
    cooked_pork:
      aliases: boiled pork
      recipe: raw_pork 135
      raw: raw_pork

- category: meat
  cuisine: foreign
  meals: breakfast, lunch
  portions: slice 25
  foods:
    bacon:
      portions: slice 10
      serving: 2
      usda: 10862
      contains: pork
    ham:
      serving: 2
      usda: 07029
      contains: pork
    pepperoni:
      portions: slice 3
      serving: 8
      usda: 07057
      contains: pork, beef
    pork_sausage:
      portions: piece 35
      serving: 2
      usda: 07064
      contains: pork
    beef_steak:
      aliases: steak
      portions: piece 180
      usda: 13454
      contains: beef

- category: seafood
  cuisine: foreign
  meals: lunch, dinner
  portions: serving 100
  foods:
    salmon:
      name: Cooked salmon
      aliases: salmon, grilled salmon, rawas
      portions: piece 125
      usda: 15237
      contains: fish
    tuna:
      name: Canned tuna
      aliases: tuna, tuna in water
      portions: serving 100, can 160
      usda: 15121
      contains: fish
    sardines:
      name: Canned sardines
      portions: serving 90, piece 12
      usda: 15088
      contains: fish
    boiled_prawns:
      aliases: grilled prawns, cooked prawns, boiled shrimp
      portions: serving 100, piece 8
      usda: 15271
      contains: shellfish
      raw: raw_prawns
