- id: build_muscle
  keywords:
    - musclegain|bodybuilding|bicep
  questions:
    - How do I build muscle?
    - diet tips for muscle gain
    - body kaise banaye
    - muscles kaise badhaye
  answer: >-
    Lift weights three or four times a week, adding weight or repetitions over time, and eat enough
    to grow. That means {perKg:1.4-2} of protein a day, about 250 kcal above maintenance, and 7–9
    hours of sleep. Your targets are {calorieGoal} and {proteinGoal} of protein. Beginners can gain
    roughly 0.5–1 kg a month.
  source: issnProtein
  diaryNutrient: proteinG

- id: gain_weight
  keywords:
    - weightgain + how|want|tip|help|need|healthy|unable|not|way|try|quickly|for
    - underweight|skinny|too thin|very thin|hardgainer
  questions:
    - How do I gain weight in a healthy way?
    - I am too thin and can't put on weight
    - vajan kaise badhaye
    - mota hone ke liye kya kare
  answer: >-
    Eat 300–500 kcal a day more than you burn, and lift weights so that the gain is muscle. Have
    three meals and two or three snacks, using dense foods: milk, banana, peanuts, paneer, dates and
    a little extra ghee. A banana shake adds {kcal:1 glass banana shake}. Your goal is
    {calorieGoal}. See a doctor if your weight will not rise.
  source: practice
  diaryNutrient: kcal

- id: low_appetite
  keywords:
    - appetite + no|low|less|increase|poor|lose|small|not
    - not feel hungry|hungry not|never hungry|not hungry|full quickly|full fast|can not eat much|can not eat enough
  questions:
    - How do I eat more with a small appetite?
    - I don't feel hungry
    - bhook nahi lagti kya karu
  answer: >-
    Eat small amounts by the clock, every three hours, and drink some of your calories as milk,
    lassi or a shake. Add nuts or ghee to what you already eat, and keep tea and water away from
    mealtimes. If your appetite has been poor for over two weeks or you are losing weight, see a
    doctor.
  source: practice

- id: recomposition
  keywords:
    - musclegain + weightloss
    - recomposition|recomp|skinny fat|tone up|toning|get toned
    - muscle + lose|preserve|keep|maintain|retain + without|while|not|avoid|during
  questions:
    - Can I lose fat and build muscle together?
    - how to lose weight without losing muscle
    - I am skinny fat
    - fat kam aur muscle gain ek saath
  answer: >-
    You can lose fat while keeping or building muscle, especially if you are new to lifting. Keep
    the deficit small, strength train three times a week and eat plenty of protein, {perKg:1.6-2}.
    Your target now is {proteinGoal}. The scale will move slowly, so track your waist and your lifts
    too.
  source: issnDiets
  diaryNutrient: proteinG

- id: bulk_or_cut
  keywords:
    - bulk + cut|lean|dirty|clean|surplus
    - surplus
  questions:
    - Should I bulk or cut first?
    - how big should my surplus be for a lean bulk
    - pehle bulk karu ya cut
  answer: >-
    Cut first if your waist is more than half your height; otherwise build. For a lean bulk, eat
    about 250–300 kcal above maintenance and gain up to 1 kg a month, as a larger surplus mostly
    adds fat. Keep protein high either way. Choose the goal in Settings and Katori updates your
    {calorieGoal}.
  source: issnDiets

- id: abs
  keywords:
    - abs|six pack|6 pack|crunch|plank|sit up
  questions:
    - How do I get six-pack abs?
    - do crunches reduce belly fat
    - abs kaise banaye
  answer: >-
    Abs show when body fat is low enough, so food does most of the work. Crunches and planks
    strengthen the muscle but do not burn the fat over it. Keep a modest deficit, reach
    {proteinGoal} of protein, and train your whole body, with core work two or three times a week.
    Expect months, not weeks.
  source: spotReduction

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
    - workout + morning or evening|best time|evening or morning|right time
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

- id: muscle_pace
  keywords:
    - musclegain + how long|how fast|how much time|month|how quickly|realistic
  questions:
    - How fast can I build muscle?
    - how much muscle can I gain in a month
    - body banane me kitna time lagta hai
  answer: >-
    A beginner who trains well can add about 0.5–1 kg of muscle a month, and much less after the
    first year. Expect visible change in two to three months. Faster gain on the scale is mostly fat
    and water. Train each muscle twice a week and reach {proteinGoal} of protein daily.
  source: practice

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
