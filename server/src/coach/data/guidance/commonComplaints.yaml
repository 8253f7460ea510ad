- id: feeling_cold
  keywords:
    - feel cold|always cold|cold hand|cold feet|feel chilly
  questions:
    - Why do I feel cold when I diet?
    - my hands are always cold
  answer: >-
    Feeling cold can mean that you are eating too little, since the body then makes less heat. Low
    iron or an underactive thyroid does the same. Eat your full {calorieGoal} in regular meals, and
    ask a doctor for a blood test if it lasts or you are also tired.
  source: practice
  diaryNutrient: kcal

- id: bad_breath
  keywords:
    - bad breath|breath smell|mouth smell|halitosis
  questions:
    - Can my diet cause bad breath?
    - breath smells on keto
  answer: >-
    Fasting and very low-carb diets can cause bad breath, as can a dry mouth, onion and garlic. Drink
    your {waterGoal} of water, add some whole grains or fruit, and clean your tongue and between your
    teeth daily. See a dentist if it lasts a few weeks.
  source: practice

- id: mouth_ulcers
  keywords:
    - ulcer|sore|blister + mouth|tongue
    - chhale
  questions:
    - What should I eat with mouth ulcers?
    - muh me chhale ho gaye
  answer: >-
    Soft, cool food such as curd, khichdi and banana hurts least; avoid chilli, citrus and very hot
    drinks. Ulcers that keep returning can come from low B12, iron or folate, so ask for a blood
    test. See a doctor or dentist about one that lasts three weeks.
  source: practice

- id: snoring
  keywords:
    - snore|snoring|apnea|apnoea
  questions:
    - Will losing weight help my snoring?
  answer: >-
    Losing weight often eases snoring if you are overweight. Sleeping on your side, an earlier dinner
    and no alcohol in the evening help too. See a doctor if you gasp in your sleep or are very sleepy
    by day, since that can be sleep apnoea.
  source: practice

- id: hunger_after_exercise
  keywords:
    - hungry|hungrier|appetite + postworkout|workout + why|more|hungrier|increase
  questions:
    - Why am I hungrier after exercise?
  answer: >-
    More hunger after training is normal, because you have used energy and fluid. Drink water first,
    and time one of your usual meals, with 20–40 g of protein, for soon afterwards. Your
    {calorieGoal} already allows for your activity level, so a workout needs no extra treat.
  source: practice

- id: frozen_produce
  keywords:
    - frozen + pea|vegetable|fruit|corn|berry|fresh
  questions:
    - Are frozen vegetables as good as fresh?
    - are frozen peas healthy
  answer: >-
    Plain frozen vegetables and fruit are about as nutritious as fresh ones, since they are frozen
    soon after harvest. Choose packs with nothing added, cook them from frozen, and log them as the
    fresh food. Frozen fries, nuggets and parathas are different: they carry added oil and salt.
  source: practice

- id: blood_donation
  keywords:
    - blood + donate|donation|donor
  questions:
    - What should I eat when I donate blood?
    - what to eat before a blood donation
  answer: >-
    Have a normal, light meal and extra water in the hours before, and never go on an empty stomach.
    Afterwards, rest, drink more and skip alcohol and hard exercise that day. For the next few weeks,
    eat iron-rich food such as chana, rajma and greens.
  source: practice

- id: eating_posture
  keywords:
    - eat + standing|stand up|posture|lying down|on floor
  questions:
    - Does it matter if I eat standing up?
  answer: >-
    Posture does not change the calories you absorb. People who eat standing tend to eat faster and
    notice it less, and lying down can bring on reflux. When you can, put the food on a plate and sit
    down.
  source: practice

- id: water_taste
  keywords:
    - water + taste|boring|hate|not like|flavour
  questions:
    - What if I do not like plain water?
    - i hate the taste of water
  answer: >-
    Other unsweetened drinks also count towards your {waterGoal}. Try water with lemon, mint,
    cucumber or jeera, plain soda, thin buttermilk or weak tea. Keep juice and soft drinks for now
    and then.
  source: practice
  diaryNutrient: waterMl

- id: water_weight
  keywords:
    - drink water|water drink + weightgain
  questions:
    - Does drinking water make me gain weight?
  answer: >-
    Water has no calories, so it cannot add fat. A litre does weigh a kilogram until you pass it, so
    weigh yourself in the morning, before you drink. Keep to your {waterGoal} a day.
  source: practice

- id: finishing_leftovers
  keywords:
    - leftover|plate + child|finish|waste + stop|habit|keep|always|guilt
  questions:
    - How do I stop finishing everyone's leftovers?
  answer: >-
    Food that you eat only to avoid waste still counts, and a few bites a meal add up. Serve smaller
    first helpings, and move what is left into a box for the fridge before you clear the table. If
    you do eat it, log it as part of your meal.
  source: practice

- id: holiday_gain
  keywords:
    - weightgain + diwali|holiday|vacation|festival|winter|trip
  questions:
    - I gained weight over the holidays. What now?
    - sardi me weight badh jata hai
  answer: >-
    Holidays and cold months bring richer food and less movement, and part of a quick gain is water
    from extra salt and carbs. Go back to your usual {calorieGoal} and daily walks, with no crash
    diet to make up for it. Judge your weight after two normal weeks.
  source: practice
