- id: chai
  keywords:
    - tea + how many|how much|daily|quit|stop|bad|weightgain|weightloss|cup|too much|healthy|give up|addict|harmful|good
  questions:
    - How many cups of chai a day are okay?
    - do I have to quit tea to lose weight
    - chai peene se vajan badhta hai kya
  answer: >-
    Two or three small cups of chai a day are fine. The sugar, milk and biscuits are what add up: a
    cup of chai is about {kcal:1 cup chai}. Tea has 30–65 mg of caffeine a cup, against ICMR-NIN's
    limit of 300 mg a day. Halve the sugar, log each cup and keep it an hour away from meals.
  source: icmrGuidelines

- id: caffeine
  keywords:
    - caffeine
    - coffee + how many|how much|daily|bad|limit|too much|safe|healthy|cup|good|sleep|night|pm|evening
  questions:
    - How much coffee is safe in a day?
    - what is the caffeine limit
    - din me kitni coffee pi sakte hai
  answer: >-
    Up to about three cups of coffee a day are fine. ICMR-NIN advises at most 300 mg of caffeine a
    day, and Europe's EFSA 400 mg, or 200 mg in pregnancy. A 150 ml cup has 80–120 mg if brewed,
    50–65 mg if instant, and tea 30–65 mg. Have the last one at least six hours before bed, and log
    the milk and sugar.
  source: icmrGuidelines

- id: black_coffee
  keywords:
    - black coffee|bulletproof|ghee coffee
    - coffee + weightloss|workout
  questions:
    - Does black coffee help with weight loss?
    - coffee before a workout
    - black coffee se fat kam hota hai kya
  answer: >-
    Black coffee helps only a little. It has almost no calories and can make a workout feel easier
    if you have it 30–60 minutes before, but caffeine's effect on weight is small. It helps most by
    replacing sweet, milky drinks. Adding ghee only adds {kcal:1 tsp ghee} a teaspoon. Keep to about
    three cups a day.
  source: nihSupplements

- id: green_tea
  keywords:
    - green tea|herbal tea|matcha|slim tea
  questions:
    - Does green tea burn fat?
    - how many cups of green tea for weight loss
    - green tea se vajan kam hota hai kya
  answer: >-
    Green tea does not burn noticeable fat: a review of trials found a loss too small to matter. It
    is a good calorie-free drink, and it saves {kcal:1 cup chai} each time it replaces a sweet chai.
    Two or three cups a day between meals are fine. Avoid "slimming" teas, which often contain
    laxatives.
  source: greenTeaReview

- id: lemon_water
  keywords:
    - lemon water|lemon honey|honey lemon|honey water|hot water|warm water|lukewarm
    - lemon + honey|water|weightloss
  questions:
    - Does warm lemon and honey water burn fat?
    - hot water for weight loss
    - garam pani nimbu shahad se pet kam hota hai
  answer: >-
    Neither warm water nor lemon melts fat, and a teaspoon of honey adds {kcal:1 tsp honey}. It is a
    pleasant way to drink water, and helps only if it replaces something sweeter. Count it towards
    your {waterGoal}, and rely on your {calorieGoal} goal for weight.
  source: practice

- id: spice_water
  keywords:
    - jeera|ajwain|methi|fenugreek|saunf|cinnamon|coriander|ginger|turmeric|garlic|amla|aloe|lauki|karela|okra + water|weightloss|belly|juice|shot|empty stomach|benefit
    - home remedy|nuskha|kadha|turmeric
  questions:
    - Does jeera or methi water reduce weight?
    - home remedies for weight loss
    - ajwain ka pani peene ke fayde
  answer: >-
    Jeera, methi, ajwain, cinnamon, haldi and similar drinks have no good evidence for fat loss or
    for curing anything. In kitchen amounts they are harmless and nearly calorie-free, so enjoy them
    if you like them. Never drink lauki juice that tastes bitter, and tell your doctor if you take
    them daily with medicines. Your {calorieGoal} goal is what moves weight.
  source: practice

- id: vinegar
  keywords:
    - vinegar|acv
  questions:
    - Does apple cider vinegar help weight loss?
    - is ACV safe
    - seb ka sirka peene se vajan kam hoga
  answer: >-
    Apple cider vinegar hardly helps. The studies are small and weak, and any effect is slight.
    Undiluted vinegar can damage teeth and worsen acidity. If you like it, use a teaspoon or two in
    water or on salad, and check with your doctor if you take diabetes medicine. Keeping near
    {calorieGoal} does far more.
  source: practice

- id: cold_water
  keywords:
    - cold water|chilled water|ice water|fridge water|alkaline|copper|ro water
  questions:
    - Does cold water make you fat?
    - is alkaline or copper water better
    - thanda pani peene se motapa badhta hai
  answer: >-
    Cold water does no harm. Water has no calories at any temperature and does not solidify fat.
    Alkaline and copper-vessel water have no proven effect on weight either. Drink clean water
    however you like it, about {waterGoal} a day for you.
  source: practice

- id: drink_more_water
  keywords:
    - water + forget|remember|habit|more|increase|tip|weightloss|benefit|help
    - dehydration|dehydrated|hydrated|urine
  questions:
    - How can I drink more water?
    - does water help with weight loss
    - signs of dehydration
    - pani peena bhool jata hu
  answer: >-
    Tie water to things you already do: a glass on waking, one before each meal, and a bottle on
    your desk. Water does not burn fat, but it helps when it replaces sweet drinks. Pale yellow
    urine means you are drinking enough; dark urine and headache suggest not. Your goal is
    {waterGoal}, and you can turn on reminders in Settings.
  source: practice
  diaryNutrient: waterMl

- id: too_much_water
  keywords:
    - water + too much|excess|overhydration|harmful|5 litre|6 litre|7 litre
    - tea|coffee|milk|buttermilk|juice + count + water
  questions:
    - Can I drink too much water?
    - does tea count as water
    - zyada pani peene se nuksan hota hai
  answer: >-
    Drinking too much water is rare, but possible: several litres within a few hours can dilute your
    blood's salt. Spread about {waterGoal} over the day, with more in heat or training. Tea, milk
    and buttermilk count towards fluids too. With kidney or heart disease, follow your doctor's
    limit instead.
  source: practice
  diaryNutrient: waterMl

- id: coconut_water
  keywords:
    - coconut water|electrolyte|ors|sports drink|gatorade|glucon
  questions:
    - Is coconut water good every day?
    - do I need electrolytes
    - nariyal pani ke fayde
  answer: >-
    Coconut water is a good light drink: a glass has {kcal:1 glass coconut water} and plenty of
    potassium. Plain water is enough for workouts under an hour. Electrolyte drinks are for long,
    sweaty sessions, and ORS for diarrhoea. With kidney disease, ask your doctor before having it
    daily.
  source: foodTable

- id: alcohol
  keywords:
    - alcohol|peg|at a bar|pub|beer|whisky|wine|vodka|rum|gin|cocktail
  questions:
    - Can I drink alcohol and still lose weight?
    - which alcohol has the fewest calories
    - is red wine healthy
    - daru peene se vajan badhta hai
  answer: >-
    You can fit in an occasional drink, but less is better: WHO says no amount is safe for health. A
    650 ml beer has {kcal:650 ml beer}, 150 ml of wine {kcal:150 ml wine} and 60 ml of whisky
    {kcal:60 ml whisky}, before mixers and snacks. It also hurts sleep and recovery. Stop at one or
    two, mix with soda or water, and log it.
  source: whoAlcohol
  diaryNutrient: kcal

- id: hangover
  keywords:
    - hangover|hungover
  questions:
    - What helps a hangover?
    - what to eat after drinking too much
    - hangover kaise utare
  answer: >-
    Only time cures a hangover, but fluids and plain food help. Sip water, nimbu pani with salt or
    coconut water, and eat something light such as khichdi, toast or a banana. Do not drink more
    alcohol. Confusion, repeated vomiting or slow breathing needs emergency care on 112.
  source: nhs
