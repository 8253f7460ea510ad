- id: sugar_limit
  keywords:
    - sugar + limit|daily|day|allow|safe|too much|maximum|bad|harmful|okay|recommend|added|acceptable|intake|teaspoon|spoon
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
    - sweet + quit|give up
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
    - fruit + sugar|weightgain|too much|fructose|how many|how much|daily|healthy|good|bad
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
    - juice + packaged|packet|fresh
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
