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
    - appetite + vanish|gone|disappear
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
    - recomposition|recomp|skinny fat|tone up|get toned|tone my body|toned body
    - muscle|strength + lose|preserve|keep|maintain|retain + without|while|not|avoid|during|cut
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
