- id: intermittent_fasting
  keywords:
    - intermittent|16 8|14 10|18 6|eat window|time restricted
    - fasting + weightloss|good|benefit|work|healthy|safe|hour|okay|try
  questions:
    - Does intermittent fasting work?
    - is 16:8 fasting good for weight loss
    - how to start intermittent fasting
    - intermittent fasting kaise kare
  answer: >-
    Intermittent fasting works, but only by helping you eat less. In a year-long trial, an 8-hour
    eating window gave about the same loss as ordinary calorie counting. If it suits you, begin with
    a 12–14 hour overnight gap and still eat your {calorieGoal} and {proteinGoal} of protein. Avoid
    it if you are pregnant, take diabetes medicine or have had an eating disorder.
  source: timeRestrictedEating
  diaryNutrient: kcal

- id: breaks_a_fast
  keywords:
    - break + fast|fasting
    - fasting|intermittent + tea|coffee|lemon water|drink
  questions:
    - What can I drink without breaking my fast?
    - does black coffee break intermittent fasting
    - fasting me chai pi sakte hai
  answer: >-
    Water, black coffee and plain green or black tea have almost no calories, so they do not break
    an intermittent fast. Milk chai ({kcal:1 cup chai} a cup), juice, honey and coconut water do.
    End the fast with a normal meal that has protein. Religious fasts follow your family's own
    rules.
  source: practice

- id: one_meal_a_day
  keywords:
    - omad|one meal a day|1 meal a day|once a day|only one meal|one time eat|only one time
  questions:
    - Is one meal a day okay?
    - is OMAD safe
    - din me sirf ek time khana theek hai
  answer: >-
    Eating just once a day is not a good default. Fitting {calorieGoal}, {proteinGoal} of protein
    and enough vegetables into one sitting is hard, and it often brings acidity or overeating. It
    burns no extra fat at equal calories. Two or three meals are easier to sustain. Avoid it with
    diabetes, in pregnancy or after an eating disorder.
  source: practice

- id: keto
  keywords:
    - keto|ketogenic|ketosis|atkins|carnivore|paleo
    - low carb|no carb|zero carb|cut carb|cut out carb|cut out all carb|avoid carb|stop carb|quit carb|reduce carb|carb stop|carb quit|carb less
  questions:
    - Should I try keto or a low-carb diet?
    - do I need to cut carbs to lose weight
    - is keto safe for Indians
    - keto diet sahi hai kya
  answer: >-
    You do not need keto or a low-carb diet. In a year-long trial, low-carb and low-fat diets took
    off about the same weight. Keto's fast first drop is mostly water, and it is hard to keep up
    with Indian meals. Trim rice and roti a little and add protein and vegetables. With diabetes,
    kidney disease or pregnancy, ask your doctor first.
  source: dietfits
  diaryNutrient: carbsG

- id: carbs_fattening
  keywords:
    - carb + bad|weightgain|unhealthy|enemy|good|necessary|complex|simple|refined
  questions:
    - Are carbs bad for me?
    - do carbs make you fat
    - good carbs and bad carbs
    - carbs se mota hote hai kya
  answer: >-
    Carbs are not bad for you. Extra calories add fat, whichever nutrient they come from. Quality
    matters: whole grains, millets, dal and fruit are complex carbs that fill you, while sugar and
    maida are easy to overeat. Your target is {carbsGoal} a day. Pair each carb with protein and
    vegetables.
  source: issnDiets
  diaryNutrient: carbsG

- id: detox
  keywords:
    - detox|cleanse|toxin|juice diet|liquid diet|fruit diet|gm diet|only fruit|only salad|only juice|only soup|military diet|fad diet|egg diet
  questions:
    - Do detox diets work?
    - is the GM diet good
    - juice cleanse for weight loss
    - sirf fruits khake vajan kam hoga
    - detox water ke fayde
  answer: >-
    There is no good evidence that detox drinks or single-food plans such as the GM diet remove
    toxins or keep weight off; your liver and kidneys do the cleaning. The quick drop is mostly
    water and returns, and such plans lack protein. Eat normal balanced meals near {calorieGoal}
    instead.
  source: nccih

- id: best_diet
  keywords:
    - best|which + diet + weightloss|follow|type|work
    - mediterranean|dash diet
  questions:
    - Which diet is best?
    - what type of diet should I follow
    - is the Mediterranean diet good
    - sabse acchi diet kaunsi hai
  answer: >-
    The best diet is one you can keep to: at equal calories and protein, named diets give similar
    results. The well-supported ones share vegetables, pulses, whole grains, nuts and little sugar,
    which a home thali already offers. Aim for {calorieGoal} and {proteinGoal} of protein, and ask
    me for a day's plan.
  source: issnDiets

- id: balanced_plate
  keywords:
    - balanced|plate method|healthy plate|ideal plate|ideal thali|food group|eat healthy|healthy eat|eat clean|clean eat|healthy habit|stay healthy|stay fit|healthy lifestyle|eat better
  questions:
    - What does a balanced Indian meal look like?
    - how do I start eating healthy
    - what is a balanced diet
    - santulit aahar kya hai
  answer: >-
    Make half the plate vegetables and fruit, a quarter roti, rice or millet, and a quarter dal or
    other protein, with curd beside it. For a 2000 kcal day ICMR-NIN suggests 400 g vegetables, 100
    g fruit, 250 g cereals, 85 g pulses, 35 g nuts, 27 g oil and 300 ml milk or curd. Your goal is
    {calorieGoal}. Start with one more katori of sabzi.
  source: icmrGuidelines

- id: vegan_diet
  keywords:
    - vegan|plant based + healthy|diet|deficiency|become|go|turn|good|supplement|safe
  questions:
    - Is a vegan diet healthy?
    - what to watch for when going vegan
    - vegan banna sahi hai kya
  answer: >-
    A vegan diet is healthy if you plan it. Plants have no natural vitamin B12, so you need
    fortified food or a supplement. Get protein from soy, dals, chana and peanuts, and calcium from
    tofu, ragi, til and greens. Your protein target is {proteinGoal}. Ask me for a vegan day's plan.
  source: nihSupplements
  diaryNutrient: proteinG

- id: veg_or_nonveg
  keywords:
    - vegetarian + nonveg + better|healthy|versus|or|switch
    - nonveg + necessary|bad|quit|stop|daily|unhealthy|need|weightgain
    - vegetarian + deficiency|lack|miss
  questions:
    - Is vegetarian or non-vegetarian food healthier?
    - do I need to eat non veg
    - what do vegetarians lack
    - non veg khana zaroori hai kya
  answer: >-
    Vegetarian and non-vegetarian diets can both be healthy; cooking and portions matter more. Eggs,
    fish and chicken make protein, iron and B12 easier to get. Vegetarians do as well with pulses,
    soy, dairy and nuts every day, though B12 can run low. Whichever you eat, aim for {proteinGoal}
    of protein and limit fried food and processed meat.
  source: icmrGuidelines
  diaryNutrient: proteinG

- id: cheat_meal
  keywords:
    - cheat|treat meal|refeed|diet break
    - junk + often|once|week|sometimes|occasionally
  questions:
    - Can I have a cheat meal?
    - how often is a cheat day okay
    - will one cheat day ruin my progress
    - hafte me ek cheat meal chalega
  answer: >-
    One relaxed meal a week will not undo your progress, but a whole cheat day can cancel a week's
    deficit. Plan it, eat normally before it, enjoy it and log it. Another way is a small daily
    treat of about {treatKcal}, a tenth of your goal.
  source: practice
  diaryNutrient: kcal

- id: religious_fasting
  keywords:
    - vrat + weightloss|weightgain|tip|healthy|weak|energy|how|avoid|manage
  questions:
    - How do I fast healthily during Navratri or a vrat?
    - why do I gain weight during vrat
    - vrat me kamzori se kaise bache
  answer: >-
    Keep the frying down and the protein up. Vrat food such as sabudana vada, chips and kuttu puri
    often has more calories than a normal meal. Choose curd, milk, paneer, fruit, roasted makhana
    and peanuts, and drink enough if your fast allows it. With diabetes or in pregnancy, ask your
    doctor before fasting.
  source: practice

- id: ramadan
  keywords:
    - ramadan|sehri|suhoor|iftar
  questions:
    - What should I eat at sehri and iftar?
    - diet during Ramadan
    - roze me kya khana chahiye
  answer: >-
    At sehri choose slow, filling food: roti or oats with curd, dal or another protein, fruit and
    two glasses of water. Open iftar with water and one or two dates, then fruit and a normal meal,
    keeping fried snacks to one. Spread your {waterGoal} of water over the night. If you take
    medicines, plan the fast with your doctor.
  source: practice
