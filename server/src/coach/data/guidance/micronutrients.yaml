- id: iron
  keywords:
    - iron|anaemia|haemoglobin|ferritin
    - blood + increase|deficiency
  questions:
    - Which foods are rich in iron?
    - how to increase haemoglobin
    - what to eat for anaemia
    - khoon ki kami me kya khaye
  answer: >-
    Good sources of iron are chana, rajma, lentils, soy, bajra, til and leafy greens, and meat or
    liver if you eat them. Add lemon, amla or guava to absorb more, and keep tea an hour from meals.
    ICMR-NIN's allowance is 19 mg a day for men and 29 mg for women; Katori does not track iron. Low
    haemoglobin needs a doctor, as food alone may not correct it.
  source: icmrRda

- id: calcium
  keywords:
    - calcium|bone|osteoporosis
  questions:
    - How do I get enough calcium?
    - calcium sources without milk
    - food for strong bones
    - haddiyon ke liye kya khaye
  answer: >-
    Milk, curd and paneer are the easiest sources of calcium; without dairy, use ragi, til, tofu and
    greens such as amaranth and methi. ICMR-NIN's allowance is 1000 mg a day, and a glass of milk
    gives roughly 300 mg. Katori does not track calcium. Bones also need vitamin D and
    weight-bearing exercise.
  source: icmrRda

- id: vitamin_b12
  keywords:
    - b12|b 12|cobalamin
  questions:
    - How do vegetarians get vitamin B12?
    - foods for B12 deficiency
    - b12 ki kami kaise puri kare
  answer: >-
    Vitamin B12 comes only from animal or fortified foods: milk, curd and paneer, and eggs, fish and
    meat. Adults need about 2.2 µg a day, and many vegetarians fall short; vegans need a supplement.
    Katori does not track it. With tiredness or tingling, ask a doctor for a test, since a real
    deficiency needs treatment, not only food.
  source: icmrRda

- id: vitamin_d
  keywords:
    - vitamin d|d3|sunlight
  questions:
    - How do I get vitamin D?
    - foods for low vitamin D
    - vitamin d ki kami me kya khaye
  answer: >-
    Sunlight is the main source of vitamin D: about 15–30 minutes of late-morning sun on your arms,
    on most days. Food gives little, mainly fortified milk, egg yolk and oily fish. The allowance is
    15 µg (600 IU) a day; Katori does not track it. If a test shows you are low, let a doctor set
    the dose.
  source: icmrRda

- id: vitamin_c
  keywords:
    - vitamin c
  questions:
    - Which foods have vitamin C?
    - how much vitamin C do I need
    - vitamin c kisme hota hai
  answer: >-
    Amla and guava are the richest in vitamin C, followed by capsicum, orange, papaya and lemon.
    ICMR-NIN's allowance is 80 mg a day for men and 65 mg for women, which one guava covers. Katori
    does not track it. Cooking destroys some, so eat a raw fruit or salad daily.
  source: icmrRda

- id: zinc_magnesium
  keywords:
    - zinc|magnesium|selenium
  questions:
    - Which foods give zinc and magnesium?
    - should I take magnesium
    - zinc kisme milta hai
  answer: >-
    Pumpkin seeds, til, cashews, peanuts, whole pulses and millets give both zinc and magnesium, and
    meat and seafood are rich in zinc. ICMR-NIN's zinc allowance is 17 mg a day for men and 13 mg
    for women. Katori does not track either. A daily handful of nuts and seeds helps; take
    supplements only on a doctor's advice.
  source: icmrRda

- id: folate
  keywords:
    - folate|folic
  questions:
    - Which foods have folate?
    - do I need folic acid
    - folic acid kisme hota hai
  answer: >-
    Leafy greens, chana, rajma, moong, peanuts and oranges are rich in folate, so dal and a green
    sabzi daily cover most adults. Katori does not track it. If you are pregnant or planning to be,
    see a doctor about folic acid tablets, which should start before conception.
  source: nihSupplements

- id: vitamin_a
  keywords:
    - eye|eyesight|vitamin a rich|of vitamin a|vitamin a food|vitamin a in|have vitamin a|vitamin e|vitamin k
  questions:
    - What should I eat for my eyes?
    - sources of vitamin A
    - aankhon ke liye kya khaye
  answer: >-
    Carrot, pumpkin, papaya, mango and dark leafy greens supply vitamin A, as do milk and eggs.
    Greens also give vitamin K, and nuts and seeds vitamin E. A little oil helps you absorb all
    three. Katori does not track them. They keep eyes healthy but cannot change a spectacle number.
  source: nihSupplements

- id: potassium
  keywords:
    - potassium|cramp
  questions:
    - Which foods have potassium?
    - what to eat for muscle cramps
    - potassium kisme hota hai
  answer: >-
    Dals, potato, banana, coconut water, curd and leafy greens are rich in potassium, which helps
    blood pressure. Katori does not track it. Cramps more often come from tired muscles or heavy
    sweating, so stretch and drink your {waterGoal}. With kidney disease, ask your doctor before
    eating more potassium.
  source: nihSupplements

- id: salt_limit
  keywords:
    - salt|sodium
  questions:
    - How much salt can I have in a day?
    - how do I cut down on sodium
    - din me kitna namak khana chahiye
  answer: >-
    Under 5 g of salt a day, about one level teaspoon or 2000 mg of sodium, from all food together.
    Most Indians eat well above that. Pickle, papad, namkeen, sauces and restaurant food add the
    most after cooking salt. Keep the shaker off the table and use lemon and spices for flavour.
  source: whoDiet

- id: salt_types
  keywords:
    - rock salt|pink salt|black salt|himalayan|sendha|sea salt|iodine|iodised|iodized
  questions:
    - Is pink or rock salt healthier?
    - do I need iodised salt
    - sendha namak accha hai kya
  answer: >-
    Fancy salts are no healthier. Pink, rock, black and sea salt have nearly as much sodium as table
    salt, and usually lack the added iodine that your thyroid needs. Use iodised salt every day, and
    keep all kinds together under 5 g, as WHO advises.
  source: whoDiet

- id: more_fiber
  keywords:
    - fiber + increase|more|why|important|benefit|too much|what is|improve|supplement + how|why|what|tip|way|can
    - isabgol|psyllium
  questions:
    - How do I eat more fiber?
    - why is fiber important
    - is isabgol safe daily
    - fiber kaise badhaye
  answer: >-
    Add whole pulses, vegetables and whole fruit: a katori of rajma has {fiber:1 katori rajma} of
    fiber and a guava {fiber:1 guava}. Fiber keeps you full and regular and helps cholesterol and
    blood sugar. Build up to your {fiberGoal} over two weeks with plenty of water, or it causes gas.
    A spoon of isabgol in a full glass of water is a fair top-up.
  source: foodTable
  diaryNutrient: fiberG

- id: vegetables
  keywords:
    - vegetable|salad + how much|how many|daily|raw|hate|not like|more|enough|serving
  questions:
    - How many vegetables should I eat?
    - are raw vegetables better than cooked
    - I don't like vegetables
    - roz kitni sabzi khani chahiye
  answer: >-
    Eat about 400 g of vegetables a day, ICMR-NIN suggests: roughly a katori of sabzi and a salad at
    both lunch and dinner. Raw and cooked both count, and a mix is best. If you dislike them, grate
    them into dal, paratha, chilla or pulao. They are the cheapest way, in calories, to reach your
    {fiberGoal} of fiber.
  source: icmrGuidelines
  diaryNutrient: fiberG

- id: immunity
  keywords:
    - immunity|immune|antioxidant|superfood|inflammation|inflammatory
  questions:
    - Which foods boost immunity?
    - are superfoods worth it
    - anti-inflammatory foods
    - immunity kaise badhaye
  answer: >-
    No single food boosts immunity or ends inflammation. What supports both is enough protein
    ({proteinGoal} for you), colourful vegetables and fruit such as amla and guava, curd, nuts,
    sleep and exercise. Everyday Indian foods do this as well as imported "superfoods". See a doctor
    if you fall ill often.
  source: practice

- id: hair_fall
  keywords:
    - hair|nail
  questions:
    - What should I eat for hair fall?
    - hair loss after dieting
    - baal jhad rahe hai kya khau
  answer: >-
    Eat enough overall, with enough protein and iron: dal, soy, curd, greens, nuts and seeds, and
    eggs or fish if you eat them. Hair often sheds two or three months after a crash diet or
    illness, then regrows. Aim for {proteinGoal} of protein. If it lasts, ask a doctor to check
    iron, thyroid, B12 and vitamin D.
  source: practice
  diaryNutrient: proteinG

- id: skin
  keywords:
    - skin|acne|pimple|glow|dark circle|pigmentation|wrinkle|complexion
  questions:
    - Does diet affect skin and acne?
    - what to eat for glowing skin
    - pimples ke liye kya na khaye
  answer: >-
    Diet affects skin a little. Sugary, refined food, and in some people milk or whey, can worsen
    acne, though hormones matter more. No food makes skin glow or lightens it. Eat fruit,
    vegetables, nuts and enough protein, drink your {waterGoal} and sleep well. See a dermatologist
    for acne that is painful or scars.
  source: practice

- id: brain_food
  keywords:
    - memory|brain|concentration|exam|study|focus + food|eat|diet|snack
  questions:
    - What should I eat while studying for exams?
    - foods for memory and focus
    - dimag tez karne ke liye kya khaye
  answer: >-
    Regular light meals, water and sleep help concentration more than any single food. Have a
    breakfast with protein, keep lunch moderate, and snack on fruit, nuts, curd or roasted chana
    instead of chips and energy drinks. Stop caffeine six hours before bed.
  source: practice

- id: organic
  keywords:
    - organic|pesticide|adulteration|adulterated
  questions:
    - Is organic food worth it?
    - how do I remove pesticides
    - organic khana zaroori hai kya
  answer: >-
    Organic food is optional. It has the same calories and much the same nutrients, and eating
    enough vegetables matters more than how they were grown. Rinse produce under running water, and
    buy milk, oil and spices sealed, with an FSSAI licence number.
  source: practice

- id: peels
  keywords:
    - peel|skin|chilka + fruit|apple|potato|vegetable|cucumber
  questions:
    - Should I eat the peel of fruit and vegetables?
    - apple with or without skin
    - chilke ke saath khana chahiye kya
  answer: >-
    Keep edible peels on, after washing them well: much of the fiber is there. An apple with its
    skin has {fiber:1 apple} of fiber, towards your {fiberGoal}. The same goes for cucumber, guava,
    pear, chikoo and potato.
  source: foodTable
  diaryNutrient: fiberG
