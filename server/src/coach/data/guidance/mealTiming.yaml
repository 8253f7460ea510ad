- id: late_dinner
  keywords:
    - late|after 7|after 8|after 9|after 10|after 11|midnight|10 pm|11 pm + eat|dinner
    - dinner + time|when|early|gap|hour
    - night + what time + eat
    - eat + night|before bed|before sleep + weightgain|bad|okay|harmful
    - carb|eat + sunset|after dark
  questions:
    - Does eating late at night cause weight gain?
    - what is the best time for dinner
    - is eating after 8 pm bad
    - raat ko der se khana khane se vajan badhta hai
  answer: >-
    Eating late does not add fat by itself: the day's total matters far more than the clock. Late
    meals do tend to be larger, and lying down soon afterwards can cause acidity and poor sleep. Try
    to finish dinner two to three hours before bed. If you get home late, have a planned evening
    snack and a lighter dinner within your {calorieGoal}.
  source: practice
  diaryNutrient: kcal

- id: rice_at_night
  keywords:
    - rice|carb|roti + night|dinner + bad|weightgain|avoid|okay|stop|good|should|weightloss|skip|true|can|harmful
  questions:
    - Is it bad to eat rice at night?
    - do carbs at dinner make you fat
    - should I avoid roti at night
    - raat ko chawal khane se mota hote hai
  answer: >-
    Rice or roti at night is fine. A katori of rice has {kcal:1 katori rice} at any hour, and your
    weight follows the whole day's total. Keep to one or two katoris, with dal or another protein
    and a sabzi, inside your {calorieGoal}.
  source: foodTable
  diaryNutrient: kcal

- id: curd_at_night
  keywords:
    - curd|buttermilk|banana|fruit|cucumber|apple + night|evening|after sunset
    - curd|banana|ice cream + cold|cough|winter|mucus
  questions:
    - Can I eat curd or fruit at night?
    - does banana at night cause a cold
    - raat ko dahi khana chahiye ya nahi
  answer: >-
    Curd and fruit are fine at any hour. There is no good evidence that curd, banana or other fruit
    causes colds or weight gain at night or in winter; colds come from viruses. A katori of curd has
    {kcal:1 katori curd} and {protein:1 katori curd} of protein at any hour. Skip it only if it
    gives you discomfort.
  source: practice

- id: skip_breakfast
  keywords:
    - breakfast + skip|miss|important|necessary|without|not eat|compulsory|must|not hungry|quit|heavy
  questions:
    - Is it okay to skip breakfast?
    - is breakfast the most important meal
    - nashta chhodna theek hai kya
  answer: >-
    Skipping breakfast is fine if you feel well and do not overeat later. A review of trials found
    that eating breakfast does not by itself help weight loss. If skipping leads to fried snacks by
    11, or you take diabetes medicine, eat it. Either way you need {proteinGoal} of protein, which
    is easier over three meals.
  source: breakfastReview

- id: skip_dinner
  keywords:
    - dinner|lunch|meal|night eat + skip|miss|quit
  questions:
    - Should I skip dinner to lose weight?
    - is skipping meals bad
    - raat ka khana chhod du kya
  answer: >-
    There is no need to skip meals. Skipping a meal helps only if the day's total falls, and it
    often ends in late snacking and too little protein. A light meal of dal or curd with sabzi and
    one roti is easier to keep up. Aim for {calorieGoal} over the day. Do not skip meals if you take
    diabetes medicine.
  source: practice
  diaryNutrient: kcal

- id: meal_frequency
  keywords:
    - how many meal|2 meal|small meal|frequent meal|meal frequency|6 meal|six meal|5 meal|3 meal|every 2 hour|every two hour|every 3 hour
    - how many time|how much time|how often + eat + day
    - gap + meal
  questions:
    - How many meals should I eat a day?
    - are six small meals better than three
    - should I eat every 2 hours
    - din me kitni baar khana chahiye
  answer: >-
    Eat whatever number of meals keeps your hunger in check. Eating more often does not speed up
    metabolism or fat loss. Three meals and one snack, three to five hours apart, suits most people
    and spreads protein well: about {mealProtein} each for you.
  source: issnTiming

- id: meal_split
  keywords:
    - split|divide|distribute|spread + calorie|meal
    - calorie + should|ideal + breakfast|lunch|dinner|snack|per meal|each meal
    - biggest|heaviest|largest + meal + should
  questions:
    - How should I split my calories between meals?
    - how many calories should breakfast have
    - lunch me kitni calorie honi chahiye
  answer: >-
    A workable split of your {calorieGoal} is {mealSplit}. The total matters more than the split, so
    move calories to the time when you are hungriest, and include some protein at each meal.
  source: practice

- id: meal_times
  keywords:
    - breakfast|lunch|meal + wake up|best time|what time|right time|ideal time|timing|irregular|fixed time
  questions:
    - What are the best times to eat?
    - what time should I have breakfast and lunch
    - does meal timing matter
    - khane ka sahi samay kya hai
  answer: >-
    Regular times matter more than exact ones. A common pattern is breakfast within two hours of
    waking, lunch four to five hours later, a small evening snack and dinner two to three hours
    before bed. For weight, the day's total of {calorieGoal} counts most.
  source: practice

- id: fruit_timing
  keywords:
    - fruit|banana|apple + empty stomach|after meal|before meal|best time|right time|when|after lunch|after food|with meal|eat after|after dinner
  questions:
    - When is the best time to eat fruit?
    - should fruit be eaten on an empty stomach
    - khane ke baad fal kha sakte hai
  answer: >-
    Fruit is good at any time. It does not rot in the stomach after a meal, and its nutrients are
    absorbed either way. It is most useful in place of biscuits or dessert: an apple has {kcal:1
    apple} and {fiber:1 apple} of fiber. Eat it whole, not juiced.
  source: practice

- id: water_with_meals
  keywords:
    - water + meal|eat|food|lunch|dinner + during|with|after|before|while|between|middle
    - water + standing
    - water + after|before + fruit|cucumber|watermelon
  questions:
    - Can I drink water with meals?
    - does water after eating harm digestion
    - khane ke turant baad pani peena chahiye
  answer: >-
    Water before, during or after a meal does not harm digestion or add fat, sitting or standing. A
    glass beforehand may help you eat a little less. If you get reflux, sip instead of gulping. What
    counts is reaching about {waterGoal} over the day.
  source: practice
  diaryNutrient: waterMl

- id: tea_with_meals
  keywords:
    - tea|coffee + after meal|with meal|after food|after lunch|after dinner|with breakfast|with food|after eat|eat after|iron
  questions:
    - Is it okay to have tea right after a meal?
    - does chai block iron
    - khane ke baad chai peena sahi hai
  answer: >-
    Keep tea and coffee away from meals if you can. They reduce the iron you absorb from a meal, so
    ICMR-NIN advises a gap of an hour before and after eating. It matters most for vegetarians and
    anyone with low haemoglobin. Move your cup to mid-morning or late afternoon.
  source: icmrGuidelines

- id: empty_stomach
  keywords:
    - empty stomach|first thing|bed tea|after wake|wake up
  questions:
    - What should I have on an empty stomach?
    - is tea or coffee on an empty stomach bad
    - subah khali pet kya peena chahiye
  answer: >-
    Nothing special is needed; a glass of water is a good start. No morning drink burns fat. Tea or
    coffee on an empty stomach is harmless unless it gives you acidity, in which case eat something
    first. A breakfast with about {mealProtein} of protein does more for your day.
  source: practice

- id: milk_at_night
  keywords:
    - milk + night|bed|sleep|best time|when
    - turmeric milk
  questions:
    - Is milk at night good or fattening?
    - haldi doodh before bed
    - raat ko doodh peena chahiye
  answer: >-
    Milk before bed is fine, and no more fattening at night than by day. A glass has {kcal:1 glass
    milk} and {protein:1 glass milk} of protein; haldi adds nothing to count, but each spoon of
    sugar adds {kcal:1 tsp sugar}. Log it within your {calorieGoal}, and have it earlier if you get
    reflux.
  source: foodTable

- id: night_shift
  keywords:
    - night shift|shift work|rotational shift|night duty|work night|work at night
  questions:
    - How should I eat on night shifts?
    - diet for shift workers
    - night duty me kya khaye
  answer: >-
    Have your main meal before the shift, one light protein-rich meal around midnight, and a small
    breakfast before you sleep. Carry fruit, curd or roasted chana so that you are not left with
    fried snacks, and stop caffeine six hours before bed. Your goal is still {calorieGoal}. In
    Settings you can move the hour when your day starts.
  source: practice

- id: after_meal_habits
  keywords:
    - walk|sleep|nap|lie|bath + after + meal|eat|dinner|lunch|food
  questions:
    - Should I walk after meals?
    - is it bad to sleep right after eating
    - khane ke baad tehalna chahiye
  answer: >-
    A gentle 10–15 minute walk after eating lowers the rise in blood sugar and adds to your daily
    activity. Sleeping right after a meal does not add fat, but it can cause reflux, so leave two to
    three hours before bed and keep a daytime nap to about 20 minutes.
  source: walkingTrial

- id: sleepy_after_lunch
  keywords:
    - sleepy|drowsy|lazy|slump|sluggish + lunch|eat|meal|afternoon|rice
  questions:
    - Why do I feel sleepy after lunch?
    - afternoon slump after eating rice
    - khane ke baad susti kyun aati hai
  answer: >-
    A dip after midday is natural, and a large, rice-heavy or oily lunch and short sleep deepen it.
    Take less rice or roti, add dal, curd and salad, and walk for ten minutes afterwards. If it is
    severe, or comes with thirst or loud snoring, see a doctor.
  source: practice

- id: eating_speed
  keywords:
    - chew|mindful eat|eat fast|eat too fast|eat really fast|eat very fast|eat slow|eat slowly|eat quickly|fast fast
    - eat + tv|phone|screen
  questions:
    - Does eating slowly help?
    - I eat too fast
    - is eating while watching TV bad
    - khana chaba kar khane ke fayde
  answer: >-
    Eating slowly helps. Fullness takes about 20 minutes to register, and people eat more when they
    rush or watch a screen. Serve one plate, sit away from the TV, and wait five minutes before
    deciding on seconds.
  source: practice

- id: hungry_at_bedtime
  keywords:
    - hungry + bed|sleep
  questions:
    - Should I go to bed hungry?
    - I can't sleep when I am hungry
    - bhookhe pet sona sahi hai kya
  answer: >-
    Mild hunger at bedtime is harmless, but if it keeps you awake, have something small: a glass of
    milk is {kcal:1 glass milk} and a banana {kcal:1 banana}. Poor sleep costs more than that. If it
    happens on most nights, move more protein and vegetables to dinner.
  source: practice
  diaryNutrient: kcal

- id: evening_hunger
  keywords:
    - hungry|crave + evening|4 pm|5 pm|6 pm|afternoon + daily|always|every|why|get
  questions:
    - Why do I get so hungry every evening?
    - 5 pm hunger every day
    - roz shaam ko bhook kyun lagti hai
  answer: >-
    The gap between lunch and dinner is long, so evening hunger is normal. Plan an afternoon snack
    of about {treatKcal} with protein, such as roasted chana, sprouts or curd, before you reach for
    biscuits or a samosa. More dal and salad at lunch helps too.
  source: practice
