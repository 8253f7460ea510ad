- id: weight_loss_basics
  keywords:
    - weightloss
  questions:
    - How do I lose weight?
    - tips to reduce weight naturally at home
    - where do I start with fat loss
    - vajan kaise kam kare
    - motapa ghatane ka tarika batao
  answer: >-
    Eat a little less than you burn, on most days, for months. Keep near your {calorieGoal} goal,
    fill half the plate with vegetables, have dal, curd or another protein at each meal, cut back on
    oil and sweet drinks, and walk daily. About 0.5 kg a week is a safe pace. Start by logging
    everything for one week.
  source: icmrGuidelines
  diaryNutrient: kcal

- id: weight_loss_pace
  keywords:
    - weightloss + safe|realistic|maximum|expect|possible|normal|healthy + week|month|fast|kg
    - weightloss + rate|pace|speed
    - weightloss + how fast|how quickly
    - lose + realistic|safe|healthy|sensible|normal|expect + week|month
    - weightloss + how much|how many + week|month
    - safe + rate|pace
  questions:
    - How fast can I safely lose weight?
    - how many kg can I lose in a month
    - healthy rate of weight loss per week
    - ek mahine me kitna vajan kam kar sakte hai
  answer: >-
    About 0.5 kg a week, or 2 kg a month, is a safe pace. That takes roughly 500 kcal a day less
    than you burn. The first week often shows more because water goes first. Much faster loss costs
    muscle and rarely lasts. Keep near your {calorieGoal} goal and judge it over four weeks.
  source: icmrGuidelines

- id: plateau
  keywords:
    - plateau
    - last + kg + hard|difficult|stubborn
    - weight|weightloss|scale|kg + stuck|stall|stop|constant|same|not move|not change|not budge|not go|not drop|not come
    - weightloss + why not|not lose|not reduce|not less|less not|reduce not|lose not|unable|not able|not happen|not see
    - not|no + result|progress|change
    - nothing + working|work
    - difference not
  questions:
    - Why has my weight stopped going down?
    - not losing weight even in a calorie deficit
    - weight stuck for three weeks
    - dieting and walking but no result
    - vajan kam nahi ho raha
  answer: >-
    A stall of two or three weeks is normal: water hides fat loss, and a lighter body burns less.
    Longer stalls usually come from unlogged oil, bites and weekends. For one week, measure oil and
    rice and log everything. If the weekly average is still flat after a month, add a 30-minute walk
    and update your weight so that your targets adjust.
  source: issnDiets
  diaryNutrient: kcal

- id: belly_fat
  keywords:
    - belly|waist|love handle|visceral
    - stomach + fat|weightloss|flat|reduce|less|andar|outside|nikal
  questions:
    - How do I lose belly fat?
    - what burns tummy fat
    - how to get a flat stomach
    - pet ki charbi kaise kam kare
    - tond kam karne ka upay
  answer: >-
    No food or exercise removes fat from the belly alone: six weeks of ab exercises left belly fat
    unchanged in a trial. It shrinks as your total fat falls. Keep near {calorieGoal}, reach
    {proteinGoal} of protein, do strength training twice a week and limit alcohol and sweet drinks.
    Measure your waist once a month.
  source: spotReduction
  diaryNutrient: kcal

- id: spot_reduction
  keywords:
    - face|thigh|arm|hip|chin|chest|cheek|butt|leg|side + fat|weightloss|reduce|slim|double|chubby
    - spot reduce
  questions:
    - Can I lose fat from just my face, arms or thighs?
    - how to reduce double chin
    - thigh and hip fat loss
    - chehre ki charbi kaise kam kare
  answer: >-
    You cannot choose where fat leaves; genes set the order, and training one area builds its muscle
    without clearing the fat over it. Face, arms, hips and thighs slim down as overall weight falls.
    Stay near {calorieGoal}, train the whole body twice a week and compare photos monthly.
  source: spotReduction

- id: scale_swings
  keywords:
    - weigh more|heavier + evening|night|morning
    - scale + since|gain|up|show|say
    - weight|scale|kg|weightgain + fluctuate|fluctuation|overnight|jump|vary|different|swing|one day|1 day|2 day|two day|since yesterday|up and down|evening|monday|weekend|today|this morning|after eat
    - water weight|water retention|retain water
  questions:
    - Why did my weight go up overnight?
    - gained 1 kg in one day
    - weight keeps fluctuating
    - what is water weight
    - ek din me vajan badh gaya
  answer: >-
    A jump over a day or two is almost certainly water and food in your gut, not fat. A kilo of fat
    takes about 7700 kcal beyond what you burn. Salt, a carb-heavy or late meal, hard training,
    constipation and periods can each move the scale by 1–2 kg. Eat as usual and compare weekly
    averages.
  source: practice

- id: when_to_weigh
  keywords:
    - weigh|check weight|measure weight|weight check|check my weight + when|often|time|daily|weekly|morning|clothes|myself
  questions:
    - When should I weigh myself?
    - how often should I check my weight
    - best time to weigh
    - weight kab check karna chahiye
  answer: >-
    Weigh in the morning, after the toilet and before eating, on the same scale. Daily or weekly
    both work; what matters is the trend over two to four weeks, because single readings swing by a
    kilo or more. Add each one in Progress. If the number upsets you, weigh less often.
  source: practice

- id: calorie_deficit
  keywords:
    - deficit
  questions:
    - What is a calorie deficit?
    - how big should my deficit be
    - calorie deficit kya hota hai
    - is a 500 calorie deficit enough
  answer: >-
    A deficit means eating less energy than you burn, and it is what drives fat loss on any diet.
    About 500 kcal a day takes off roughly 0.5 kg a week. When your goal is to lose weight, Katori's
    computed target already includes it, so do not subtract more from your {calorieGoal}.
  source: issnDiets
  diaryNutrient: kcal

- id: kcal_per_kg
  keywords:
    - calorie + 1 kg|one kg|a kg|per kg|pound
    - '7700'
  questions:
    - How many calories make 1 kg of fat?
    - calories to burn to lose one kg
    - 1 kg kam karne ke liye kitni calorie
  answer: >-
    About 7700 kcal make a kilo of body fat, as a rule of thumb. A daily gap of 500 kcal therefore
    takes off a kilo in about 15 days. Progress slows as you get lighter, and water blurs the
    picture, so keep near {calorieGoal} and judge over a month.
  source: practice

- id: metabolism
  keywords:
    - metabolism|metabolic
  questions:
    - How can I boost my metabolism?
    - is my metabolism slow
    - foods that speed up metabolism
    - metabolism kaise badhaye
  answer: >-
    No food or drink raises metabolism enough to matter. It depends mostly on body size, muscle and
    how much you move through the day. The useful levers are more steps, strength training, enough
    protein ({proteinGoal} for you) and avoiding crash diets. If you are also always tired or cold,
    ask a doctor about a thyroid test.
  source: issnDiets

- id: starvation_mode
  keywords:
    - starvation mode
    - eat + too little|too less|very less|very little
    - undereat|under eat
    - eat|stay + below|under|less than + goal|bmr
  questions:
    - Is it bad to eat well below my calorie goal?
    - is starvation mode real
    - what if I eat too little
    - bahut kam khane se kya hoga
  answer: >-
    One light day is harmless, but eating far below your goal for weeks backfires. Fat loss does not
    stop, yet you move less, lose muscle and get hungry enough to rebound. Aim to finish within 10%
    of your {calorieGoal} goal, and do not go under 1200 kcal without a doctor.
  source: issnDiets
  diaryNutrient: kcal

- id: fat_burning_foods
  keywords:
    - fat burn|burn fat|melt fat|fat cutter|cut fat|burn belly + food|drink|fruit|spice|tea|juice
    - negative calorie
    - weightloss + drink + magic|morning|home|bedtime|night
  questions:
    - Which foods burn fat?
    - fat cutter drink
    - are there negative calorie foods
    - charbi galane wala drink
  answer: >-
    No food or drink burns fat. Chilli, caffeine and green tea raise energy use by too little to
    show on the scale. What helps is food that fills you for few calories: vegetables, dal, sprouts,
    curd, whole fruit and thin buttermilk. Build meals on those and stay near {calorieGoal}.
  source: nihSupplements

- id: loss_without_exercise
  keywords:
    - weightloss + without workout|no workout|workout without|only diet|diet alone|just diet|only eat less
    - diet + workout + important|matter|versus|or
  questions:
    - Can I lose weight without exercise?
    - diet or exercise which matters more
    - bina gym ke vajan kam ho sakta hai
  answer: >-
    You can lose weight without exercise. Food makes most of the difference, since skipping a samosa
    ({kcal:1 samosa}) is easier than walking it off. Exercise protects muscle and helps the weight
    stay off, and WHO advises at least 150 minutes a week for health. Keep near {calorieGoal} and
    begin with a daily walk.
  source: whoActivity

- id: loss_without_dieting
  keywords:
    - weightloss + without diet|diet without|without count|without starve|without give|only workout|workout alone|normal food|home food|home eat
  questions:
    - Can I lose weight without dieting?
    - lose weight eating normal home food
    - bina dieting ke vajan kaise ghataye
  answer: >-
    Ordinary home food works for weight loss if the portions are right. Use less oil, take one roti
    or half a katori of rice fewer, double the sabzi or salad, and drop sugar from drinks. Exercise
    alone is slow, as appetite tends to rise with it. Log your usual meals to see how they compare
    with {calorieGoal}.
  source: practice
