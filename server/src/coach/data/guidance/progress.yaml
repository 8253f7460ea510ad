- id: keep_weight_off
  keywords:
    - maintain|maintenance|keep + after|off|reach|once
    - regain|rebound|yo yo|come back|gain back|gain it back|reverse diet
    - weightgain + again|back
  questions:
    - How do I keep the weight off?
    - how to maintain weight after losing it
    - will I gain it back when I stop dieting
    - vajan wapas badh jata hai
  answer: >-
    Keep the habits and raise calories slowly. Add 100–200 kcal a day each week until your weight is
    steady, then set your goal to maintain in Settings. Keep protein up, stay active, and weigh
    weekly. If you drift 2 kg up, return to careful logging for a fortnight.
  source: weightRegistry

- id: unexplained_gain
  keywords:
    - eat less|eat much less|eat so little|hardly eat|barely eat + fat|weight|obesity + yet|still|but
    - weightgain + why|sudden|suddenly|reason|despite|even|although|still|without eat
  questions:
    - Why am I gaining weight?
    - I eat so little but still gain weight
    - sudden weight gain reason
    - kam khane par bhi vajan kyun badh raha hai
  answer: >-
    Unexpected gain most often means that intake is higher than it looks: oil, chai, tastes and
    weekend meals are easy to miss. Over a few days, it is usually water. Log everything for two
    weeks and compare it with {calorieGoal}. See a doctor if the gain is quick or comes with
    swelling, tiredness, irregular periods or a new medicine.
  source: practice
  diaryNutrient: kcal

- id: unexplained_loss
  keywords:
    - weightloss + without try|without reason|no reason|unintentional|unexplained|suddenly|sudden|reason without
  questions:
    - I am losing weight without trying. Is that a problem?
    - sudden weight loss for no reason
    - achanak vajan kam ho raha hai
  answer: >-
    Please see a doctor soon. Losing weight without meaning to can come from stress, but also from
    diabetes, thyroid disease, infection or gut problems, and simple tests can tell. Do not restrict
    food meanwhile. Take your weight chart and diary with you.
  source: nhs

- id: loose_skin
  keywords:
    - loose skin|saggy|sagging|stretch mark|skin loose|skin tight
  questions:
    - Will I get loose skin after losing weight?
    - how to avoid saggy skin and stretch marks
    - skin latak jayegi kya
  answer: >-
    Loose skin is unusual after a modest loss. It is likelier after losing a great deal, quickly, or
    at an older age, and skin keeps tightening for a year or two. Creams do little. Lose about 0.5
    kg a week, do strength training and reach your {proteinGoal} of protein.
  source: practice

- id: inches_not_weight
  keywords:
    - inch|clothes|jeans|waist + weight|scale + same|not|stuck|but
    - weightgain|weight up + start|join|since|after + workout
    - fat lose + weight lose
    - muscle + heavier|weigh more
    - inch + kg + not|same|but
  questions:
    - I am losing inches but not weight. Why?
    - weight went up after starting gym
    - fat loss vs weight loss
    - kapde dheele ho gaye par vajan wahi hai
  answer: >-
    The scale can stand still or rise while you lose fat. It also counts muscle, which is denser,
    and new training makes muscles hold water for a few weeks. A shrinking waist means fat is going.
    Keep your routine and your {proteinGoal} of protein, and track your waist monthly beside your
    weight.
  source: practice

- id: results_timeline
  keywords:
    - result|difference|notice|visible|transformation + when|how long|how many|how soon|time
  questions:
    - When will I see results?
    - how long before I notice a difference
    - kitne din me fark dikhega
  answer: >-
    Expect the scale's trend to move in two to four weeks, clothes to feel different in six to
    eight, and other people to notice at about three months. Visible muscle takes two to three
    months of steady training. Keep near {calorieGoal} and take a photo and waist measure today to
    compare with.
  source: practice

- id: loss_with_age
  keywords:
    - weightloss|weightgain + after 30|after 35|after 40|after 45|after 50|age|older|40s|50s
  questions:
    - Is it harder to lose weight after 40?
    - weight loss at age 50
    - umar ke saath vajan kyun badhta hai
  answer: >-
    Losing weight gets a little harder with age, but the same method works. With age people tend to
    move less and lose muscle, so they burn less. Strength training on two or more days a week, as
    WHO advises, and enough protein counter that. Your {calorieGoal} goal already allows for your
    age.
  source: whoActivity
  diaryNutrient: proteinG

- id: desk_job
  keywords:
    - desk|sedentary|sitting|sit + job|day|hour|work|lifestyle
    - no time + workout
  questions:
    - How do I stay fit with a desk job?
    - I sit all day and have no time to exercise
    - din bhar baithe rehta hu kya karu
  answer: >-
    Short bouts add up. Three 10-minute walks after meals on five days reach WHO's 150 minutes a
    week. Stand up each hour, take calls on your feet and use the stairs. Carry lunch and a planned
    snack, and count office chai, which is {kcal:1 cup chai} a cup.
  source: whoActivity

- id: waist_size
  keywords:
    - waist + size|ideal|healthy|measure|circumference|ratio|normal
    - body fat + percent|percentage|measure|ideal|healthy
  questions:
    - What is a healthy waist size or body fat level?
    - how to measure body fat percentage
    - kamar kitni honi chahiye
  answer: >-
    For Indian adults, a waist under 90 cm for men and 80 cm for women is the usual limit, or under
    half your height. Healthy body fat is roughly 10–20% for men and 20–30% for women, but home
    scales measure it poorly and Katori does not track it. Measure at the navel after breathing out,
    monthly.
  source: practice

- id: foods_to_limit
  keywords:
    - avoid|not eat|not should eat|cut out|stay away|worst|parhez + weightloss|belly|diet
  questions:
    - What should I avoid to lose weight?
    - worst foods for fat loss
    - vajan kam karne ke liye kya nahi khana chahiye
  answer: >-
    Nothing is banned, but cut back first on sweet drinks, fried snacks, sweets, biscuits, creamy
    gravies and alcohol. They bring many calories and little fullness: a samosa and a chai are
    {kcal:1 samosa, 1 cup chai}. You can keep rice, roti and fruit. Leave about {treatKcal} a day
    for a treat that you really want.
  source: icmrGuidelines
  diaryNutrient: kcal

- id: losing_too_fast
  keywords:
    - weightloss + too fast|too quickly|too much|first week|is that normal|is it normal|is that okay|is that good|too slow|slow
  questions:
    - Am I losing weight too fast or too slowly?
    - I lost 2 kg in the first week, is that normal
    - vajan bahut dheere kam ho raha hai
  answer: >-
    About 0.5 kg a week, averaged over a month, is right on track, and even half that adds up. A
    drop of 1–2 kg in the first week is mostly water and is normal. If you keep losing more than 1
    kg a week, or feel weak, eat more. If nothing moves for a month, check your portions against
    {calorieGoal}.
  source: icmrGuidelines
  diaryNutrient: kcal

- id: height
  keywords:
    - height|taller + increase|grow|food|eat|stunt|stop
  questions:
    - Can food increase my height?
    - does the gym stunt growth
    - height badhane ke liye kya khaye
  answer: >-
    No food, supplement or exercise adds height once the bones have finished growing, at about 16–18
    years. Until then, genes decide most of it, and enough food, protein, calcium and sleep let you
    reach it. Supervised strength training does not stunt growth. Avoid height pills and powders.
  source: practice

- id: choose_goal
  keywords:
    - activity level + which|choose|select|pick|should
    - which|what + goal + choose|select|pick
  questions:
    - Which activity level should I choose?
    - which goal should I pick
    - activity level kya rakhu
  answer: >-
    Choose sedentary for a desk job with little exercise, light for one to three workouts a week,
    moderate for three to five, and active for daily training or physical work. If unsure, pick the
    lower one. Your goal is now {calorieGoal}; adjust it in Settings if your weight trend disagrees
    after a month.
  source: katoriTargets

- id: strength_plateau
  keywords:
    - muscle|musclegain|strength|lift|bench + not gain|not grow|not increase|increase not|no gain|stuck|not build|not see
  questions:
    - Why am I not gaining muscle?
    - my lifts are stuck
    - gym karne par bhi body nahi ban rahi
  answer: >-
    Usually one of three things is missing: harder training over time, enough food, or sleep. Add
    weight or repetitions each week and take sets close to failure. Eat at least {proteinGoal} of
    protein, and enough calories for your weight to rise slowly. Visible change takes two to three
    months.
  source: practice
  diaryNutrient: proteinG

- id: easy_weight_gain
  keywords:
    - weightgain + easily|so fast|so quickly|tendency|prone
    - eat + more than me|anything and|whatever + thin|slim|not gain|never gain
  questions:
    - Why do I gain weight so easily?
    - my friend eats more than me and stays thin
    - mera vajan jaldi kyun badh jata hai
  answer: >-
    People differ in appetite, body size and how much they move without noticing, partly through
    genes, and those small gaps add up. Metabolism itself is rarely broken. Two weeks of honest
    logging against {calorieGoal} usually shows where the extra comes from. See a doctor if the gain
    is sudden or you feel unwell.
  source: practice
  diaryNutrient: kcal
