- id: protein_needs
  keywords:
    - protein + need|require|per kg|enough|recommend|rda|important|benefit
  questions:
    - How much protein do I need?
    - protein per kg of body weight
    - why is protein important
    - roz kitna protein chahiye
  answer: >-
    Your target is {proteinGoal} a day. ICMR-NIN's allowance for healthy adults is {perKg:0.83}; for
    building muscle, ISSN advises {perKg:1.4-2}. Aim for about {mealProtein} at each of three meals
    and a snack.
  source: icmrRda
  diaryNutrient: proteinG

- id: more_protein
  keywords:
    - protein + increase|more|hit|reach|complete|meet|add|boost|struggle|improve + how|tip|way|struggle|unable|never
    - protein + low|less|short + why|always
  questions:
    - How do I get more protein?
    - I struggle to reach my protein target
    - protein kaise badhaye
  answer: >-
    Put one protein food in every meal, starting with breakfast. 30 g of dry soya chunks gives
    {protein:30 g soya chunks}, 100 g of paneer {protein:100 g paneer}, a glass of milk {protein:1
    glass milk} and a katori of rajma {protein:1 katori rajma}. Swap biscuits for roasted chana or
    curd. About {mealProtein} four times a day reaches your {proteinGoal}.
  source: foodTable
  diaryNutrient: proteinG

- id: vegetarian_protein
  keywords:
    - vegetarian|without meat|without egg|without nonveg|plant + protein|musclegain + enough|possible|can|as good|versus|quality|animal
  questions:
    - Can vegetarians get enough protein?
    - can I build muscle on a vegetarian diet
    - is plant protein as good as animal protein
    - shakahari khane se body ban sakti hai
  answer: >-
    Vegetarians can get enough protein, for muscle too, but it takes planning because dal and roti
    alone fall short. Lean on soya chunks ({protein:50 g soya chunks} in 50 g dry), paneer
    ({protein:100 g paneer} in 100 g), tofu, curd, milk and chana. Mixed over the day they supply
    every amino acid. Your target is {proteinGoal}.
  source: foodTable
  diaryNutrient: proteinG

- id: dal_protein
  keywords:
    - dal + enough|complete|good source|only|sufficient|really + protein
    - complete protein|amino acid|incomplete protein
  questions:
    - Is dal enough for protein?
    - is dal chawal a complete protein
    - kya sirf dal se protein pura hoga
  answer: >-
    Dal alone does not give enough protein. A katori of dal has about {protein:1 katori dal} of
    protein, against your {proteinGoal} target. With rice or roti it makes a complete protein, since
    each supplies the amino acids the other lacks. Cook it thick, and add curd, paneer or soy.
  source: foodTable
  diaryNutrient: proteinG

- id: protein_kidneys
  keywords:
    - protein + kidney|liver|too much|excess|side effect|harmful|damage|dangerous|overdose
  questions:
    - Is a high-protein diet bad for the kidneys?
    - can I eat too much protein
    - zyada protein se kidney kharab hoti hai kya
  answer: >-
    A high-protein diet is safe for healthy people. Sports nutrition research finds no kidney harm
    at {perKg:1.4-2} a day, and your target is {proteinGoal}. More than that brings little benefit.
    If you have kidney disease, diabetes or high blood pressure, ask your doctor before raising
    protein.
  source: issnProtein
  diaryNutrient: proteinG

- id: protein_per_meal
  keywords:
    - protein + per meal|one meal|at once|absorb|one time|one sitting|spread|single meal|each meal|one go
  questions:
    - How much protein can I absorb in one meal?
    - should I spread protein through the day
    - ek baar me kitna protein le sakte hai
  answer: >-
    You absorb nearly all the protein you eat, however large the meal. For building muscle, 20–40 g
    at a time, every three or four hours, works best. For your {proteinGoal} that is about
    {mealProtein} four times a day. The daily total matters most.
  source: issnProtein
  diaryNutrient: proteinG

- id: protein_deficiency
  keywords:
    - protein + deficiency|sign|symptom|what happen|what if
  questions:
    - What happens if I do not eat enough protein?
    - signs of protein deficiency
    - protein ki kami ke lakshan
  answer: >-
    A low day does no harm. Over weeks, too little protein means more hunger, slower recovery and
    lost muscle, and sometimes hair fall, especially while dieting. Those signs have other causes
    too, so see a doctor if they last. Work towards {proteinGoal} by adding one protein food to each
    meal.
  source: practice
  diaryNutrient: proteinG
