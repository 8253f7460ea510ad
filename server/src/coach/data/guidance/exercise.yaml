- id: exercise_amount
  keywords:
    - workout|lift + how much|how many|how long|how often|daily|minute|beginner|start|routine|plan|home|schedule|need|necessary|suggest|which
  questions:
    - How much exercise do I need?
    - how should a beginner start working out
    - home workout routine
    - roz kitni exercise karni chahiye
  answer: >-
    WHO advises 150–300 minutes of moderate activity a week, plus strength work on two or more days.
    A simple start is a brisk 30-minute walk on five days, and two sessions of squats, push-ups,
    rows and planks, two or three sets each. Build up gradually, and check with a doctor first if
    you have a heart or joint problem.
  source: whoActivity

- id: cardio_or_weights
  keywords:
    - cardio|hiit|strength training|weight training|weight workout|strength workout|lift weight|zumba
    - workout + best|which + weightloss|belly
    - running + walk
  questions:
    - Is cardio or weight training better for fat loss?
    - best exercise to lose weight
    - vajan kam karne ke liye kaunsi exercise kare
  answer: >-
    Do both cardio and strength training. Cardio such as brisk walking, running or cycling burns
    more in the session, while weights keep your muscle as you lose fat. WHO advises 150–300 minutes
    of moderate activity and two strength days a week. Pick what you will keep doing, and let your
    {calorieGoal} goal create most of the deficit.
  source: whoActivity

- id: walking
  keywords:
    - step|walk
    - walk + weightloss|enough
  questions:
    - How many steps should I walk a day?
    - is walking enough to lose weight
    - roz kitna chalna chahiye
  answer: >-
    About 7,000–10,000 steps a day is a good aim, and any increase helps. A brisk 30-minute walk on
    five days meets WHO's 150 minutes a week and burns roughly 120–170 kcal each time. Walking is
    enough for weight loss if you also keep near {calorieGoal}. Add 1000 daily steps each week.
  source: whoActivity

- id: yoga
  keywords:
    - yoga|surya namaskar|kapalbhati|pilates|pranayama
  questions:
    - Does yoga help with weight loss?
    - is surya namaskar enough
    - yoga se vajan kam hota hai kya
  answer: >-
    Yoga helps weight a little directly and more through strength, sleep and lower stress. Gentle
    yoga burns about as much as slow walking, and brisk surya namaskar more. Breathing exercises do
    not melt belly fat. Count active sessions towards WHO's 150 minutes a week, and keep near
    {calorieGoal}.
  source: whoActivity

- id: fasted_training
  keywords:
    - workout|cardio|walk|run + empty stomach|fasted|without eat
    - workout|walk|run + best time|right time
    - workout|walk|run + morning + evening
  questions:
    - Should I work out on an empty stomach?
    - is morning or evening exercise better
    - khali pet exercise karna sahi hai
  answer: >-
    Train whenever suits you. Fasted and fed training give much the same fat loss, and the best time
    is the one you can keep. For a walk or light session you need nothing first. Before hard
    training, a banana or toast 30–60 minutes ahead helps. Do not train fasted if you take diabetes
    medicine or get dizzy.
  source: issnTiming

- id: workout_meal_timing
  keywords:
    - workout|preworkout|postworkout + how long|how soon|gap|wait|how many hour|how much time|before or after + eat|meal|food|dinner|lunch
    - eat before|eat after + yoga|swim|run|walk
    - should i eat preworkout
  questions:
    - How long before or after a workout should I eat?
    - should I eat before or after the gym
    - khane ke kitni der baad gym kare
  answer: >-
    Leave two to three hours after a full meal, or 30–60 minutes after a small snack such as a
    banana. Afterwards, have a meal with 20–40 g of protein and some carbs within about two hours.
    There is no need to rush; reaching {proteinGoal} over the day matters more.
  source: issnTiming

- id: exercise_calories
  keywords:
    - eat back|add back
    - workout|burn|watch + calorie + extra|add|more|adjust|include|subtract|accurate
    - log|track|add + workout|step
    - eat it back|eat them back|smartwatch|fitbit
  questions:
    - Should I eat back the calories I burn?
    - can I log exercise
    - workout ke baad extra kha sakta hu
  answer: >-
    There is usually no need to eat back exercise calories. Your {calorieGoal} goal already includes
    the activity level you chose, so Katori does not log exercise, and watches tend to overstate the
    burn. If you now train more than you did, raise your activity level in Settings. After an
    unusually long session, add a snack of 200–300 kcal.
  source: katoriTargets

- id: rest_days
  keywords:
    - rest day|off day|non workout day|overtraining
  questions:
    - Should I eat less on rest days?
    - do I need protein on rest days
    - rest day pe kya khana chahiye
  answer: >-
    Eat about the same on rest days. Muscle is repaired on rest days, so you still need
    {proteinGoal} of protein, and your {calorieGoal} goal is an average over the week. Take one or
    two rest days a week; a walk on those days is fine.
  source: practice
  diaryNutrient: proteinG

- id: soreness
  keywords:
    - sore|soreness|doms|recovery|recover + muscle|workout|leg|body|postworkout
    - pain + workout|postworkout
  questions:
    - What helps sore muscles recover?
    - body pain after the gym
    - gym ke baad dard ho raha hai
  answer: >-
    Soreness for two or three days after new training is normal. Sleep, light movement, your
    {waterGoal} of water and {proteinGoal} of protein help most. Raise the load gradually. Sharp or
    joint pain, swelling or cola-coloured urine is not ordinary soreness and needs a doctor
    promptly.
  source: practice
  diaryNutrient: proteinG

- id: women_lifting
  keywords:
    - woman|girl|female + bulky|lift|weight training|manly|whey|muscular|weight workout
    - bulky|manly
    - lift|weight training + like a man|masculine
    - muscle + turn|convert + fat
    - stop|quit + workout + weightgain|fat
  questions:
    - Will lifting weights make a woman bulky?
    - does muscle turn into fat if I stop the gym
    - gym chhodne se mote ho jate hai kya
  answer: >-
    Lifting does not make you bulky, and stopping does not turn muscle into fat. Large muscles take
    years of deliberate training and eating, and neither lifting nor protein makes women bulky by
    accident. People gain after quitting because they eat as before. WHO advises strength work twice
    a week for all adults.
  source: whoActivity

- id: sweating
  keywords:
    - sweat|sauna|steam bath|slim belt|sweat belt|massage|vibration
  questions:
    - Does sweating more burn more fat?
    - do sauna and slimming belts work
    - paseena aane se fat kam hota hai
  answer: >-
    Sweating does not burn fat. Sweat is water, and the weight returns when you drink. Saunas, belts
    and massage remove no fat. Judge a workout by its effort and length, and drink about half a
    litre extra for each hour of sweating, on top of your {waterGoal}.
  source: practice

- id: endurance
  keywords:
    - marathon|long run|10k|5k|21k|carb load|endurance|trek|cricket match|football match|match day|runner
  questions:
    - What should I eat for a long run or a match?
    - how do I carb load for a marathon
    - running se pehle kya khaye
  answer: >-
    Fuel with carbs. Eat a familiar, low-fat meal such as idli, poha or toast with a banana two to
    three hours before. Beyond about an hour of hard effort, take 30–60 g of carbs an hour with
    fluids and some salt. Afterwards have carbs and 20–40 g of protein. Try it in training first.
  source: issnTiming
  diaryNutrient: carbsG

- id: other_sports
  keywords:
    - swim|cycling|skipping|jump rope|dance|badminton|stair|treadmill|sport|run + weightloss|belly|good|help|benefit|enough
  questions:
    - Do swimming, cycling or running help with weight loss?
    - is skipping good for fat loss
    - daudne se vajan kam hota hai kya
  answer: >-
    Any activity that leaves you a little breathless helps. Half an hour of swimming, cycling,
    dancing or running burns roughly 200–350 kcal and counts towards WHO's 150 minutes a week. It is
    easy to eat that back, so keep near {calorieGoal}, and add strength work twice a week.
  source: whoActivity

- id: home_strength
  keywords:
    - musclegain|strength|strong + home|without weight|no equipment|bodyweight|without workout|calisthenics|push up
  questions:
    - Can I build muscle at home without weights?
    - bodyweight training
    - ghar pe body ban sakti hai kya
  answer: >-
    Bodyweight training builds muscle well, especially at first. Do push-ups, squats, lunges, rows
    and planks on at least two days a week, as WHO advises, taking each set close to failure. Make
    them harder over time, with a loaded backpack if need be, and reach {proteinGoal} of protein.
  source: whoActivity

- id: training_details
  keywords:
    - warm up|cool down|stretch|reps|repetition|heavy or light|light or heavy|progressive overload
  questions:
    - Should I lift heavy or light, and do I need to warm up?
    - how many reps and sets
    - kitne reps lagane chahiye
  answer: >-
    Anything from about 6 to 20 repetitions builds muscle if the last few are hard; two or three
    sets an exercise is a good start. Fat loss comes from your {calorieGoal} goal, not from the
    repetition range. Warm up with five minutes of easy movement and a lighter set, and add load
    gradually.
  source: practice
