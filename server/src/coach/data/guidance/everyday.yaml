- id: sweets
  keywords:
    - sweet + fit|daily|okay|bad|healthy|diet|weightloss|how much|often|avoid|can
  questions:
    - Can I eat sweets and still reach my goal?
    - how often is mithai okay
    - dieting me meetha kha sakte hai
  answer: >-
    A small sweet can fit, even daily: allow about {treatKcal}, a tenth of your goal. A rasgulla is
    {kcal:1 rasgulla}, a piece of kaju katli {kcal:1 kaju katli} and a gulab jamun {kcal:1 gulab
    jamun}. Have one piece after a meal, when you are not hungry, and log it.
  source: foodTable

- id: saying_no
  keywords:
    - say no|refuse|peer pressure|comment|judge|offend + food|sweet|eat|plate|office|colleague|friend|people|diet
  questions:
    - How do I say no to food that people offer?
    - colleagues keep bringing sweets
    - log khane ke liye force karte hai
  answer: >-
    A friendly, short answer works best: "It looks lovely, I have just eaten", or take a small piece
    and stop there. You owe nobody an explanation of what is on your plate. Decide beforehand which
    occasions are worth it, and keep your own snack at hand for the rest.
  source: practice

- id: food_thoughts
  keywords:
    - think about food|obsess|obsessed|food noise
    - track|count|log|weigh + anxious|stress|obsess|guilty
    - guilty + every time|always|whenever
  questions:
    - Why do I think about food all the time?
    - tracking makes me anxious
    - I always feel guilty after eating
    - har waqt khane ke bare me sochta hu
  answer: >-
    Constant thoughts or guilt about food usually mean that the diet is too strict. No food is bad
    in itself. Eat regular, satisfying meals, bring back what you have banned, and take a break from
    tracking and weighing if they upset you. If it continues, talk to a doctor or to Tele-MANAS,
    free on 14416.
  source: practice

- id: dried_fruit
  keywords:
    - dried fruit|dry fruit|raisin|anjeer + fresh|sugar|as good
  questions:
    - Is dried fruit as good as fresh?
    - are raisins and dates high in sugar
    - kishmish me sugar hoti hai kya
  answer: >-
    Dried fruit keeps the fiber and minerals but loses the water, so it is far easier to overeat:
    100 g of raisins has {kcal:100 g raisins}, against {kcal:100 g grapes} for grapes. Have fresh
    fruit daily, and keep dried to a tablespoon or two, or two or three dates.
  source: foodTable

- id: serving_sizes
  keywords:
    - serving|portion + fruit|vegetable + count|what is|mean|size|1
  questions:
    - What counts as one serving of fruit or vegetables?
    - portion size of fruit
    - ek serving kitni hoti hai
  answer: >-
    One serving is about 80 g: a small banana, apple or guava, a katori of cut papaya, or about half
    a katori of cooked vegetables. Aim for five or more a day, mostly vegetables. Potato does not
    count, and juice counts once at most.
  source: nhs

- id: what_to_log
  keywords:
    - count|log|track|include + vegetable|spice|salad|fruit|bone|peel|sauce|chutney|tea + should|need|do i|necessary
  questions:
    - Should I log vegetables, spices and chutneys?
    - do I count the weight of bones
    - kya salad bhi log karna hai
  answer: >-
    Log whatever has oil, sugar or starch, including sabzi, chutney, fruit and chai, since those add
    up. Plain salad has few calories but counts towards your fiber, and dry spices can be skipped.
    When you weigh meat or fruit, count only the part that you eat.
  source: katoriApp

- id: breakfast_size
  keywords:
    - big|heavy|large|light|small + breakfast + good|better|should|okay|bad
    - breakfast like a king
    - carb + morning + should|best|only
  questions:
    - Is a big breakfast better?
    - should carbs be eaten in the morning
    - nashta heavy hona chahiye kya
  answer: >-
    A larger breakfast can reduce hunger later, but at equal daily calories it makes little
    difference to weight, and carbs are fine at any hour. What helps most is protein: aim for about
    {mealProtein} at breakfast, and size the meal to your appetite.
  source: practice

- id: soaking_pulses
  keywords:
    - soak + dal|rajma|chana|bean|rice|millet|oats
  questions:
    - Should I soak dal and beans?
    - does soaking dal matter
    - dal bhigona zaroori hai kya
  answer: >-
    Soaking is worth it for whole pulses. Leaving rajma and chana overnight and discarding the water
    makes them cook faster, causes less gas and helps you absorb their iron and zinc a little
    better. Split dals need only half an hour, if any. Calories and protein do not change.
  source: practice

- id: rice_varieties
  keywords:
    - basmati|sona masoori|ponni|kolam
  questions:
    - Is basmati better than ordinary rice?
    - basmati or sona masoori
    - basmati chawal accha hai kya
  answer: >-
    All white rice has nearly the same calories, about {kcal:1 katori rice} a cooked katori. Basmati
    and parboiled rice raise blood sugar somewhat more slowly than soft, sticky kinds. The portion,
    and the dal and sabzi beside it, matter much more than the variety.
  source: foodTable

- id: heavy_after_meals
  keywords:
    - feel heavy|too full|stuffed|bhari + meal|lunch|dinner|eat|stomach
  questions:
    - Why do I feel heavy after meals?
    - too full after lunch
    - khane ke baad pet bhari lagta hai
  answer: >-
    Large, oily or hurried meals are the usual cause. Take a little less rice or roti, go easy on
    fried food, eat slowly and stop when you are comfortably full. A ten-minute walk afterwards
    helps. See a doctor if you feel full after only a few bites, or if it lasts for weeks.
  source: practice

- id: before_drinking
  keywords:
    - eat before drink|before alcohol|before drink|with alcohol|with drink|chakna|chakhna
  questions:
    - What should I eat before or with alcohol?
    - healthy chakna
    - daru ke saath kya khaye
  answer: >-
    Have a proper meal with protein first, and do not skip food to save calories for drinks. With
    them, choose roasted chana, salad, sprouts or tikka over fried snacks, and alternate with water.
    Food slows alcohol but does not cancel it, so keep to one or two drinks.
  source: practice

- id: obesity_risks
  keywords:
    - obesity|belly + risk|dangerous|disease|bimari|harmful|health problem
    - fit and fat|fat and fit|fat but fit
  questions:
    - What are the risks of being overweight?
    - can you be fat and fit
    - motape se kya bimari hoti hai
  answer: >-
    Extra weight, especially round the waist, raises the risk of type 2 diabetes, high blood
    pressure, heart disease, fatty liver and joint pain. Being active lowers those risks at any
    size, and losing even 5% of your weight helps measurably. A doctor can check your blood
    pressure, sugar and lipids.
  source: practice

- id: fruit_or_sweets
  keywords:
    - calorie|sugar + fruit + sweet|dessert|chocolate + same|different|equal
  questions:
    - Are calories from fruit the same as from sweets?
    - is fruit sugar the same as mithai
    - fal aur mithai ki calorie ek jaisi hai kya
  answer: >-
    They count the same for weight, but fruit brings fiber, water and vitamins, so it fills you for
    much less. An apple has {kcal:1 apple}, while one gulab jamun, a quarter of its size, has
    {kcal:1 gulab jamun}. Make fruit the daily sweet.
  source: practice

- id: decaf
  keywords:
    - decaf|decaffeinated
    - tea|coffee + dehydrate
  questions:
    - Is decaf better, and does coffee dehydrate?
    - does tea dehydrate you
    - decaf coffee sahi hai kya
  answer: >-
    In normal amounts tea and coffee do not dehydrate you, and they count towards your fluids. Decaf
    has almost no caffeine, so it is useful in the evening or once you near ICMR-NIN's limit of 300
    mg a day. Its calories depend only on the milk and sugar.
  source: icmrGuidelines
