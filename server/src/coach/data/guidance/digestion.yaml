- id: bloating
  keywords:
    - bloat|gas|flatulence|fart|burp|stomach swell|indigestion
  questions:
    - How do I reduce gas and bloating?
    - dal and rajma give me gas
    - pet phool jata hai gas banti hai
  answer: >-
    Eat slowly, in smaller meals, skip fizzy drinks and walk afterwards. Soak rajma and chana
    overnight and cook them well; moong is gentlest. A sudden rise in fiber, milk or whey is a
    common cause, so build up gradually and use your diary to spot the trigger. See a doctor if it
    lasts three weeks or comes with pain or weight loss.
  source: nhs

- id: constipation
  keywords:
    - constipation|hard stool|stomach clean|stomach not clean|piles|bowel|poop
  questions:
    - What should I eat for constipation?
    - food for piles
    - kabz ke liye kya khaye
    - pet saaf nahi hota
  answer: >-
    More fiber, more water and a daily walk usually fix constipation. Eat guava, papaya, pear,
    soaked raisins, vegetables, whole dals and whole grains, building up to {fiberGoal} of fiber
    with {waterGoal} of water. Isabgol can help. See a doctor if there is blood or severe pain, or
    if it lasts more than two weeks.
  source: nhs
  diaryNutrient: fiberG

- id: acidity
  keywords:
    - acidity|reflux|gerd|heartburn|gastritis|ulcer|gastric
  questions:
    - What helps with acidity?
    - foods to avoid for acid reflux
    - acidity me kya khana chahiye
  answer: >-
    For acidity, eat smaller meals and finish dinner three hours before lying down. Common triggers
    are fried or very spicy food, tea, coffee, alcohol and fizzy drinks. Khichdi, idli, oats, banana
    and curd are usually gentle. See a doctor if it happens on most days or swallowing is hard.
    Chest pain with sweating or breathlessness is an emergency: call 112.
  source: nhs

- id: diarrhoea
  keywords:
    - diarrhoea|loose motion|food poison|upset stomach|stomach upset|stomach bad|vomit|nausea|stomach infection|stomach pain|stomach ache
  questions:
    - What should I eat with loose motions or an upset stomach?
    - food after vomiting
    - pet kharab hai kya khau
  answer: >-
    Fluids come first: sip ORS, rice kanji, buttermilk or coconut water often. When you can eat,
    have small amounts of khichdi, curd rice, banana or toast, and avoid oily, spicy food and juice.
    Forget your calorie goal for now. See a doctor today if there is blood, high fever, severe pain
    or very little urine, or if it lasts over two days.
  source: nhs

- id: gut_health
  keywords:
    - gut|probiotic|prebiotic|digestion|fermented|microbiome|digest
  questions:
    - How do I improve digestion and gut health?
    - do I need probiotics
    - pachan kaise sudhare
  answer: >-
    Feed your gut a variety of plants: dals, vegetables, fruit and whole grains, up to your
    {fiberGoal} of fiber. Add curd or buttermilk daily, eat slowly at regular times and walk after
    meals. Most healthy people do not need probiotic capsules. See a doctor about any lasting change
    in bowel habit.
  source: practice
  diaryNutrient: fiberG

- id: lactose
  keywords:
    - lactose
    - milk + gas|bloat|digest|upset|suit|intolerant
  questions:
    - What can I have if I am lactose intolerant?
    - milk gives me gas
    - doodh hazam nahi hota
  answer: >-
    Most people with lactose intolerance manage curd, buttermilk, paneer and hard cheese, and a
    little milk with meals. Otherwise use lactose-free or calcium-fortified soy milk, with tofu,
    ragi and til for calcium. A milk allergy is different and means avoiding all dairy, so ask a
    doctor if you are unsure.
  source: nhs

- id: ibs
  keywords:
    - ibs|irritable bowel|fodmap|colitis|crohn
  questions:
    - What should I eat with IBS?
    - is a low FODMAP diet useful
    - ibs me kya khaye
  answer: >-
    With IBS, triggers differ, so use your diary to find yours. Regular small meals help, and rice,
    oats, moong dal and curd are often tolerated. Onion, garlic, rajma, milk, caffeine and fried
    food are common triggers. Try a low-FODMAP diet only with a dietitian. Colitis and Crohn's
    disease need a specialist's plan.
  source: nhs

- id: spicy_food
  keywords:
    - spicy|chilli|pickle|papad + bad|healthy|harmful|daily|good|okay|weightloss|burn
  questions:
    - Are spicy food and pickles bad for me?
    - can I have achar daily
    - teekha khana nuksan karta hai kya
  answer: >-
    Spice itself is harmless unless it gives you acidity, and it does not burn meaningful fat. The
    oil and salt that come with it matter more. Pickle and papad are very salty, so keep to a
    teaspoon or one piece, and less with high blood pressure.
  source: practice

- id: leftovers
  keywords:
    - leftover|stale|reheat|meal prep|fridge|spoil|expire|expiry|freezer|go bad|shelf life
    - reheat + rice + okay|safe|next day|can
  questions:
    - Is leftover food safe, and how long does it keep?
    - how do I meal prep
    - basi khana kha sakte hai
  answer: >-
    Leftovers are safe if you refrigerate them within two hours, and rice within one. Use cooked dal, sabzi and meat
    within two days and rice within a day, or freeze them, and reheat once until steaming. Calories
    and protein do not change. For packaged or raw food, follow the use-by date, and throw out
    anything that smells or looks wrong.
  source: foodSafety

- id: fever
  keywords:
    - fever|flu|viral|when sick|feel sick|i sick|while sick|cough|sore throat|dengue|platelet|typhoid|covid|jaundice|malaria|have cold|have a cold|unwell
  questions:
    - What should I eat when I have a fever or a cold?
    - diet during dengue or typhoid
    - bukhar me kya khana chahiye
  answer: >-
    Put any calorie deficit on hold while you are ill. Drink plenty, such as water, soup, coconut
    water or ORS, and eat small, soft meals like khichdi, dal, idli, curd and fruit. No food cures
    an infection or raises platelets. See a doctor if a fever is high or lasts over two days, or if
    you cannot keep fluids down.
  source: nhs

- id: headache
  keywords:
    - headache|migraine|dizzy|lightheaded|head pain|giddy
  questions:
    - Why do I get headaches or feel dizzy when dieting?
    - foods that trigger migraine
    - dieting me chakkar aate hai
  answer: >-
    Headache or dizziness often means too little food, water or salt, or a sudden cut in caffeine.
    Sit down, drink water and eat something now. Do not skip meals or train until it passes. See a
    doctor if it keeps happening, and call 112 for fainting, a sudden severe headache, weakness on
    one side or chest pain.
  source: practice
  diaryNutrient: waterMl

- id: summer
  keywords:
    - summer|hot weather|heatwave|monsoon|rainy|winter + eat|food|drink|diet|hungry|weight|water|tip
  questions:
    - How should I eat in summer, monsoon or winter?
    - what to drink in hot weather
    - garmi me kya khana chahiye
  answer: >-
    Your {calorieGoal} goal holds all year. In summer, drink beyond your {waterGoal} and use
    buttermilk, nimbu pani, cucumber and watermelon. In the monsoon, choose hot, freshly cooked food
    and safe water. In winter, enjoy greens, bajra and soups, and watch the portions of halwa,
    laddoo and paratha.
  source: practice
  diaryNutrient: waterMl

- id: food_allergy
  keywords:
    - allergy|allergic|intolerance
  questions:
    - How do I manage a food allergy?
    - I think I am allergic to something I eat
    - khane se allergy hoti hai
  answer: >-
    Avoid the food completely and have it confirmed by a doctor, without cutting out whole food
    groups on a guess. Tell me what to leave out, such as "dinner without peanuts", but recipes
    vary, so always check labels and ask the cook. Swelling of the lips or throat, or trouble
    breathing, is an emergency: call 112.
  source: nhs

- id: teeth
  keywords:
    - teeth|tooth decay|cavity|dental|bad breath|mouth ulcer
  questions:
    - Which foods harm the teeth?
    - food for mouth ulcers
    - daanton ke liye kya khaye
  answer: >-
    Frequent sugar and acidic drinks do the most harm to teeth, so keep sweets to mealtimes and
    rinse afterwards. Milk, curd and crunchy vegetables are kind to them. With mouth ulcers, eat
    soft, mild food. See a dentist about pain, or an ulcer that lasts three weeks.
  source: whoDiet

- id: unexplained_symptoms
  keywords:
    - rash|itch|itching|numb|tingling|lump|shaky|shaking|tremor|swell|blood in|thirsty all|frequent urination|blurry|pain
  questions:
    - I have a symptom. Could it be my diet?
    - tingling or swelling in my feet
    - haath pair me jhunjhuni hoti hai
  answer: >-
    I cannot tell what is causing a symptom, so please see a doctor, today if it is severe, sudden
    or getting worse. Until then, eat regular meals, drink enough and put any strict diet or new
    supplement on hold. Your diary can help the doctor see whether food plays a part.
  source: practice
