- id: calorie_counting
  keywords:
    - count|track|log + calorie|macro|food|everything + need|necessary|forever|worth|why|work|important|really
    - calorie + all|every + equal|same
  questions:
    - Do I really need to count calories?
    - does calorie counting work
    - are all calories equal
    - calorie ginna zaroori hai kya
  answer: >-
    You need not count calories for ever, but a few weeks of it teaches you portions and shows where
    the calories hide. Calories decide weight; protein and fiber decide how full and well you feel.
    Being roughly right every day beats being exact now and then. Aim within 10% of {calorieGoal},
    and stop if it makes you anxious.
  source: practice

- id: weekly_budget
  keywords:
    - carry|save|bank|rollover|roll over|adjust|borrow|cycling|zig zag + calorie
    - weekend + ruin|overeat|spoil|mess|control|diet
  questions:
    - Can I save calories for the weekend?
    - can I carry leftover calories to tomorrow
    - weekends ruin my diet
    - weekend pe diet bigad jati hai
  answer: >-
    You can move some calories between days, since your weight follows the weekly average. Eating
    100–200 kcal less on weekdays leaves room for one bigger weekend meal. Do not starve to make
    room, and keep logging on Saturday and Sunday, when most overshoots happen. Katori itself shows
    {calorieGoal} each day.
  source: practice
  diaryNutrient: kcal

- id: finish_calories
  keywords:
    - not hungry|no hungry|hungry not|already full|feel full + calorie|goal|left|force|finish|complete
    - have to|must|necessary|force|need + finish|complete|all|exactly|exact + calorie|macro|goal
  questions:
    - Must I eat all my calories if I am not hungry?
    - I am full but have calories left
    - bhook nahi hai par calories bachi hai
  answer: >-
    You need not hit your calories exactly, or force food: within 10% of {calorieGoal} counts as on
    target. If you fall far short on most days, or you are trying to gain, add something small and
    dense such as milk, nuts or a banana, and check that protein is covered.
  source: practice
  diaryNutrient: kcal

- id: ayurveda_combinations
  keywords:
    - milk|curd + fish|banana|fruit|egg|chicken|onion|mango|salt + together|combination|mix|along|with + bad|safe|harmful|can|okay|poison
    - food combination|ayurveda|ayurvedic|dosha
    - milk|curd + fish|chicken|egg|meat + after|before
  questions:
    - Are some food combinations harmful?
    - can I have milk and fish together
    - kela aur doodh saath me kha sakte hai
  answer: >-
    There is no good evidence that pairs such as milk with fish or banana, or curd with meat, harm
    healthy people; many regional dishes combine them. These rules come from tradition. Follow them
    if you like, and avoid any pair that upsets your own stomach. Both foods still count towards
    your {calorieGoal}.
  source: practice

- id: heating_foods
  keywords:
    - body heat|heaty|heat in|cause heat|heat body|taseer
    - egg|mango|chicken|almond|papaya + summer|heat
  questions:
    - Do eggs or mangoes cause body heat?
    - can I eat eggs in summer
    - ande se garmi hoti hai kya
  answer: >-
    No food raises body temperature in a way that harms you; "heating" and "cooling" foods are a
    traditional idea. Eggs, mango, chicken and nuts are fine in summer in normal portions. Food does
    spoil faster in the heat, so eat it fresh, and drink your {waterGoal} of water.
  source: practice

- id: glycemic_index
  keywords:
    - glycemic|glycaemic|gi|sugar spike|glucose spike|insulin spike
  questions:
    - What is the glycemic index?
    - which foods are low GI
    - how to avoid sugar spikes
    - low gi food kya hota hai
  answer: >-
    The glycemic index ranks how fast a food raises blood sugar; Katori does not hold GI values.
    Dals, chana, rajma, barley, curd and most whole fruit are low, while white rice, maida, potato
    and sweet drinks are high. Portion matters as much. Eat vegetables and protein first, and walk
    for ten minutes afterwards.
  source: practice

- id: macros_explained
  keywords:
    - macro|macronutrient|micronutrient + what is|what are|mean|explain|important|matter
    - what is a calorie|what is calorie|what are calorie
    - kcal + difference
  questions:
    - What are calories and macros?
    - what does macros mean
    - difference between kcal and calories
    - macros kya hote hai
  answer: >-
    Calories (kcal, the same thing on a food label) measure energy. Macros are the nutrients that
    supply it: protein and carbs give 4 kcal a gram, and fat gives 9. Vitamins and minerals are
    micronutrients. Your day is {calorieGoal}, with {proteinGoal} protein, {carbsGoal} carbs and
    {fatGoal} fat. Get calories and protein right first.
  source: katoriTargets

- id: target_formula
  keywords:
    - goal + calculate|formula|decide|come from|based|why|too high|too low|too much
    - bmr|tdee|maintenance calorie|basal
  questions:
    - How is my calorie goal calculated?
    - what are BMR and TDEE
    - why is my target so high
    - mera calorie goal kaise bana
  answer: >-
    Katori estimates your resting burn (BMR) from sex, age, height and weight with the Mifflin-St
    Jeor formula, and multiplies it by your activity level to get maintenance calories (TDEE). It
    takes off 500 kcal to lose, or adds 300 to gain or 250 for muscle, never going under 1200. Your
    goal is {calorieGoal}; you can edit it in Settings.
  source: katoriTargets

- id: variety
  keywords:
    - same food|same meal|same thing|same breakfast|same diet|variety|repetitive
    - boring + food|diet|meal
  questions:
    - Is it okay to eat the same food every day?
    - healthy food is boring
    - roz ek hi khana khana theek hai
  answer: >-
    Repeating meals is fine if they are balanced, and it makes logging easy. Get variety across the
    week by rotating your dal, vegetables, fruit and grain, since no few foods cover every nutrient.
    Herbs, spices, lemon and chutneys add interest for almost no calories. Ask me for meal ideas
    when you want a change.
  source: icmrGuidelines
  diaryNutrient: fiberG

- id: macro_priority
  keywords:
    - calorie|protein|macro + more important|matter more|matter most|priority|prioritise|focus
    - fat|carb|protein + over|exceed + but + calorie|under|within
  questions:
    - Which matters more, calories or macros?
    - I went over on fat but stayed within my calories
    - calories zyada important hai ya protein
  answer: >-
    Calories decide your weight, and protein comes second, for muscle and fullness. If you are near
    {calorieGoal} and {proteinGoal} of protein, going over on carbs or fat on some days does not
    matter. Treat those two as guides, and fiber as a minimum.
  source: issnDiets
  diaryNutrient: proteinG

- id: empty_calories
  keywords:
    - empty calorie|liquid calorie|hidden calorie|calorie density|volume eat|hidden sugar
  questions:
    - Where do hidden calories come from?
    - what are empty calories
    - what is volume eating
  answer: >-
    Most hidden calories are in oil, sugar and drinks, which add energy without filling you. A
    tablespoon of oil is {kcal:1 tbsp oil} and a glass of sweet lassi {kcal:1 glass lassi}.
    Vegetables, soup, fruit and buttermilk do the opposite, with a lot of volume for few calories.
    Measure the first kind and be generous with the second.
  source: practice

- id: budget_eating
  keywords:
    - cheap|budget|expensive|afford|grocery|shopping + healthy|list|tip|buy
    - rs|rupees|money + healthy|eat + day|month|week
  questions:
    - How do I eat healthily on a small budget?
    - healthy grocery list
    - kam paise me healthy kaise khaye
  answer: >-
    Ordinary Indian staples are enough. Stock dals, chana, rajma, soya chunks, peanuts, milk or
    curd, atta or millets, and whichever vegetables and fruit are in season. 50 g of soya chunks
    gives {protein:50 g soya chunks} of protein for a few rupees. Skip supplements, imported foods
    and "diet" packets.
  source: practice

- id: food_order
  keywords:
    - order|sequence|first + salad|vegetable|protein|carb + eat|meal
    - salad + before + meal|lunch|dinner|eat
  questions:
    - Does the order in which I eat matter?
    - should I eat salad before a meal
    - khane se pehle salad khana chahiye
  answer: >-
    Starting with salad, sabzi and dal helps a little: you feel full sooner, and blood sugar rises
    more gently than when rice or roti comes first. The amount still matters more than the order, so
    keep within {calorieGoal}.
  source: foodOrderTrial
