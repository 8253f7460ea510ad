- id: sugar_limit
  keywords:
    - sugar + limit|daily|day|allow|safe|too much|maximum|bad|harmful|okay|recommend
  questions:
    - How much sugar can I have in a day?
    - what is the daily sugar limit
    - is sugar bad
    - din me kitni cheeni kha sakte hai
  answer: >-
    Keep added sugar under 5% of your calories, as ICMR-NIN advises: about {sugarLimit} a day on
    your {calorieGoal} goal. A teaspoon is about 4–5 g, and jaggery, honey and juice count too. The
    sugar in whole fruit and plain milk does not. Chai is usually the easiest place to cut.
  source: icmrGuidelines

- id: quit_sugar
  keywords:
    - sugar + quit|stop|cut|give up|reduce|avoid|no sugar challenge
  questions:
    - What happens if I quit sugar?
    - how do I cut down on sugar
    - cheeni chhodne se vajan kam hoga
  answer: >-
    Cutting sugar helps, though you need not reach zero. Each teaspoon is {kcal:1 tsp sugar}, so
    dropping two from each of three daily cups saves {kcal:6 tsp sugar}. WHO advises under 10% of
    calories from added sugar, and ideally 5%, or {sugarLimit} for you. Halve it for two weeks and
    your taste will adjust.
  source: whoDiet

- id: jaggery
  keywords:
    - jaggery|honey|brown sugar|coconut sugar|mishri|khand|date syrup
    - jaggery|honey + sugar
  questions:
    - Is jaggery or honey healthier than sugar?
    - can I replace sugar with gur
    - gud cheeni se behtar hai kya
  answer: >-
    Jaggery, honey and brown sugar are barely better than white sugar: your body treats them all as
    sugar. 10 g of jaggery has {kcal:10 g jaggery}, honey {kcal:10 g honey} and sugar {kcal:10 g
    sugar}, and the minerals are too few to matter. They raise blood sugar much alike. Use the one
    you enjoy, and keep them together under {sugarLimit} a day.
  source: foodTable

- id: sweeteners
  keywords:
    - sweetener|stevia|aspartame|sucralose|sugar free|sugarfree|diet coke|coke zero|diet soda|monk fruit|sugar substitute|diet cola
  questions:
    - Are sweeteners and diet drinks safe?
    - is stevia better than sugar
    - can I drink Diet Coke
    - sugar free lena theek hai
  answer: >-
    In normal amounts approved sweeteners are considered safe, and they save calories when they
    replace sugar. WHO advises against relying on them for weight control, as they show no long-term
    benefit. Use them as a step towards less sweetness. "Sugar-free" sweets still carry the calories
    of their flour, nuts and ghee.
  source: whoSweeteners

- id: fruit_sugar
  keywords:
    - fruit + sugar|weightgain|too much|fructose|how many|how much|daily
  questions:
    - Is the sugar in fruit bad for me?
    - how much fruit should I eat a day
    - roz kitne fal khane chahiye
  answer: >-
    The sugar in whole fruit is not a problem. Fruit comes with fiber and water, and WHO's sugar
    limit does not count it. One or two fruits a day suit most people, as part of at least 400 g of
    fruit and vegetables. Juice does count as sugar, and dried fruit is easy to overeat, so choose
    fresh and whole.
  source: whoDiet
  diaryNutrient: fiberG

- id: mango_banana
  keywords:
    - mango|banana|chikoo|grape + weightgain|weightloss|avoid|daily|diet|bad
  questions:
    - Do bananas and mangoes make you fat?
    - can I eat mango while losing weight
    - kela khane se vajan badhta hai kya
  answer: >-
    Bananas, mangoes and other sweet fruit are not fattening in normal portions. A banana has
    {kcal:1 banana} and 150 g of mango {kcal:150 g mango}, against {kcal:1 samosa} for a samosa.
    Have one a day as a snack or in place of dessert, within your {calorieGoal}. Shakes and aamras
    with sugar are what add up.
  source: foodTable

- id: juice
  keywords:
    - juice|smoothie|fruit juice
  questions:
    - Is fruit juice healthy?
    - juice or whole fruit
    - juice peena accha hai kya
  answer: >-
    Whole fruit is better. Juice, even fresh, loses most of the fiber, and WHO counts its sugar with
    added sugar. A glass of orange juice has {kcal:1 glass orange juice}; an orange has {kcal:1
    orange} and fills you more. Keep juice to a small glass now and then, unsweetened.
  source: whoDiet

- id: soft_drinks
  keywords:
    - soft drink|cold drink|soda|cola|energy drink|red bull|aerated|sting
  questions:
    - How bad are soft drinks and energy drinks?
    - can I have cola sometimes
    - cold drink peene se kya hota hai
  answer: >-
    Keep soft drinks rare. 300 ml of cola has {kcal:300 ml cola} and {sugar:300 ml cola} of sugar,
    against a daily limit of about {sugarLimit} for you, and it does not fill you. Energy drinks add
    a lot of caffeine. Try soda with lime, buttermilk or a zero-sugar version.
  source: foodTable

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
    - coffee + how many|how much|daily|bad|limit|too much|safe|healthy|cup|good|sleep|night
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
    - alcohol|peg|beer|whisky|wine|vodka|rum|gin|cocktail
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
