- id: diabetes
  keywords:
    - diabetes
  questions:
    - What should I eat with diabetes?
    - diet for prediabetes or high blood sugar
    - mujhe sugar hai kya khana chahiye
  answer: >-
    With diabetes, fill half the plate with vegetables, a quarter with dal or other protein and a
    quarter with roti, millet or rice. Spread carbs evenly over the day, choose whole fruit, avoid
    sweet drinks and juice, and walk after meals. Jaggery and honey count as sugar. Agree your
    targets with your doctor, above all if you take insulin or tablets.
  source: nhs

- id: diabetes_reversal
  keywords:
    - diabetes + reverse|cure|remission|permanently|rid|forever|finish
  questions:
    - Can diabetes be reversed with diet?
    - does karela juice cure diabetes
    - sugar jad se khatam ho sakti hai
  answer: >-
    No food or remedy cures diabetes. Some people with type 2 reach remission after substantial
    weight loss, and prediabetes often returns to normal, but it can come back and needs monitoring.
    Type 1 always needs insulin. Work on it with your doctor, and never stop or reduce medicine on
    your own.
  source: nhs

- id: diabetes_fruit
  keywords:
    - diabetes + fruit
  questions:
    - Which fruits can a diabetic eat?
    - is fruit safe in diabetes
    - sugar me kaunsa fal kha sakte hai
  answer: >-
    Whole fruit is fine with diabetes, one portion at a time. Guava, apple, pear, orange, papaya and
    jamun raise blood sugar gently. Keep mango, banana, chikoo and grapes to a small serving, and
    avoid juice. Your own meter and your doctor are the best guides.
  source: nhs

- id: diabetes_prevention
  keywords:
    - diabetes + prevent|cause|risk|family history|run in|avoid get
  questions:
    - Does eating sugar cause diabetes?
    - how do I prevent diabetes
    - meetha khane se diabetes hoti hai kya
  answer: >-
    Sugar does not directly cause diabetes, though sweet drinks and extra weight raise the risk of
    type 2 diabetes, as do family history and inactivity. Indians develop it at lower weights than
    many others. Keep your waist under half your height, be active for 150 minutes a week, and ask
    your doctor about a yearly blood sugar test.
  source: nhs

- id: test_results
  keywords:
    - hba1c|report|reading|level|tsh|lipid profile|blood test|test + normal|mean|interpret|range|which|is my|okay|should
  questions:
    - What do my blood test results mean?
    - is my HbA1c normal
    - which blood tests should I get
    - meri report normal hai kya
  answer: >-
    I cannot interpret test results; that needs a doctor who knows your history. Take the report to
    one, soon if any value is flagged. For a general check, doctors often look at blood sugar or
    HbA1c, lipids, haemoglobin, thyroid, B12 and vitamin D. Once you have a diagnosis, I can help
    with everyday food.
  source: practice

- id: thyroid
  keywords:
    - thyroid
  questions:
    - What should I eat with a thyroid problem?
    - can I lose weight with hypothyroidism
    - should I avoid cabbage and soy
    - thyroid me kya nahi khana chahiye
  answer: >-
    No diet cures a thyroid problem, but once treatment has your levels right, weight responds to
    the usual habits, if a bit slowly. Use iodised salt and eat enough protein. Normal portions of
    cooked cabbage, cauliflower, millets and soy are fine. Take tablets exactly as prescribed, and
    ask your doctor how long to leave before tea, soy, calcium or iron.
  source: nhs

- id: pcos
  keywords:
    - pcos
  questions:
    - What is the best diet for PCOS?
    - how do I lose weight with PCOD
    - do I need to quit dairy for PCOS
    - pcod me kya khana chahiye
  answer: >-
    There is no special PCOS diet, and no need to drop dairy or gluten. Regular meals with protein,
    vegetables and whole grains, less sugar and maida, and strength training all help. If you are
    overweight, losing even 5% can improve symptoms. Food does not cure it, so keep seeing your
    doctor or gynaecologist.
  source: nhs

- id: blood_pressure
  keywords:
    - bp
  questions:
    - What should I eat for high blood pressure?
    - diet for hypertension
    - bp high rehta hai kya khau
  answer: >-
    For high blood pressure, cut salt first: under 5 g a day in all, as WHO advises. Pickle, papad,
    namkeen and restaurant food are the big sources. Eat more vegetables, fruit, dal and curd, limit
    alcohol, and walk daily. Keep taking your medicine, and ask your doctor before using low-sodium
    salt.
  source: whoDiet

- id: low_blood_pressure
  keywords:
    - low bp|bp low|bp is low|bp less|bp drop
  questions:
    - What should I do about low blood pressure?
    - food for low BP
    - bp low ho jata hai
  answer: >-
    For low blood pressure, drink more fluids, eat small, frequent meals, limit alcohol and stand up
    slowly. Avoid long fasts and steep diets. Ask a doctor before adding salt, especially if you
    take medicines. If you faint, or feel confused or breathless, call 112.
  source: nhs

- id: cholesterol
  keywords:
    - cholesterol|ldl|hdl|triglyceride|lipid
  questions:
    - How do I lower my cholesterol?
    - diet for high triglycerides
    - cholesterol kam karne ke liye kya khaye
  answer: >-
    To lower cholesterol, cut saturated and trans fat: ghee, butter, cream, fatty meat, bakery and
    fried food. Eat more oats, dals, vegetables, fruit and a handful of nuts, and exercise
    regularly. For triglycerides, cut sugar and alcohol too. Katori does not track cholesterol. Keep
    to any medicine and retest when your doctor advises.
  source: nhs
  diaryNutrient: fiberG

- id: heart_health
  keywords:
    - heart|cardiac|stent|bypass|angioplasty
  questions:
    - Which foods are good for the heart?
    - diet for a heart patient
    - dil ke liye kya khana chahiye
  answer: >-
    For your heart, build meals on vegetables, fruit, dals, whole grains and nuts, with fish if you
    eat it. WHO advises under 5 g of salt a day, under 10% of calories from saturated fat and as
    little trans fat as possible. If you have heart disease, your doctor's advice on food, fluids
    and exercise comes before Katori's targets.
  source: whoDiet

- id: fatty_liver
  keywords:
    - liver|nafld|sgpt
  questions:
    - What should I eat for fatty liver?
    - can fatty liver improve with diet
    - fatty liver me kya khaye
  answer: >-
    Fatty liver often improves with gradual weight loss, of about a tenth of your weight if you are
    overweight. Stop alcohol and sweet drinks, cut sweets, maida and fried food, eat more vegetables
    and dal, and exercise on most days. Avoid "liver detox" products. Follow up with your doctor, as
    other liver diseases need their own diet.
  source: nhs

- id: uric_acid
  keywords:
    - uric|gout|purine
  questions:
    - What should I avoid with high uric acid?
    - can I eat dal with gout
    - uric acid me kya nahi khana chahiye
  answer: >-
    With high uric acid or gout, limit alcohol, especially beer, along with sweet drinks, organ
    meat, red meat and shellfish. Normal portions of dal, vegetables and low-fat dairy are fine.
    Drink plenty of water and avoid crash diets, which can set off an attack. Ask your doctor before
    taking protein supplements.
  source: nhs

- id: kidney_stones
  keywords:
    - kidney stone|stone|oxalate
  questions:
    - What should I eat to avoid kidney stones?
    - do tomatoes and spinach cause stones
    - pathri me kya nahi khana chahiye
  answer: >-
    To prevent kidney stones, water matters most: drink enough to keep your urine pale, up to about
    3 litres a day. Cut salt and fizzy drinks, and keep normal amounts of milk and curd. For oxalate
    stones, limit spinach, beetroot and large amounts of nuts; tomatoes are fine. Ask your doctor
    which type you had.
  source: nhs
  diaryNutrient: waterMl

- id: gallstones
  keywords:
    - gallstone|gall bladder|gallbladder|gall stone
  questions:
    - What should I eat with gallstones?
    - diet after gallbladder removal
    - pitt ki pathri me kya khaye
  answer: >-
    With gallstones, or soon after gallbladder surgery, eat small, regular, lower-fat meals, since
    fried and creamy food can bring on pain. Lose weight only gradually, as rapid loss encourages
    stones. Food cannot dissolve them. Severe pain, fever or yellow eyes needs a doctor urgently.
  source: nhs

- id: joint_pain
  keywords:
    - knee|joint|arthritis|back pain
  questions:
    - How do I manage weight with knee or joint pain?
    - food for arthritis
    - ghutno me dard hai kya kare
  answer: >-
    Losing even a few kilos eases the load on painful joints, and food can do most of that. Choose
    low-impact exercise such as cycling, swimming or chair exercises. No food cures arthritis, and
    curd and sour foods do not worsen it. A doctor or physiotherapist can tell you what is safe for
    your joints.
  source: nhs
