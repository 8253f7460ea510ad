- id: whey
  keywords:
    - whey|protein supplement|protein shake
    - whey|protein supplement|protein shake + hair|safe|side effect|necessary
  questions:
    - Is whey protein safe, and do I need it?
    - should I take protein powder
    - side effects of whey
    - whey protein lena chahiye kya
  answer: >-
    Protein powder is safe for healthy adults, but optional. Whey is a milk protein, not a steroid,
    does not harm healthy kidneys or cause hair loss, and a scoop gives about {protein:1 scoop
    whey}. The sports nutrition body ISSN accepts it; ICMR-NIN advises food instead of supplements.
    Use one scoop only if meals leave you short of {proteinGoal}, gym or no gym. Ask a doctor first
    if you have kidney or liver disease or are under 18.
  source: issnProtein
  diaryNutrient: proteinG

- id: whey_choice
  keywords:
    - whey|plant protein|pea protein + which|best|brand|isolate|concentrate|buy|choose|fake|original
  questions:
    - Which protein powder should I buy?
    - whey isolate or concentrate
    - kaunsa whey protein best hai
  answer: >-
    Plain whey concentrate suits most people. Choose isolate if milk upsets your stomach, or a soy
    or pea blend if you are vegan. I do not recommend brands: look for at least 70 g of protein per
    100 g, an FSSAI licence and independent lab testing, and buy from an authorised seller.
  source: practice

- id: whey_timing
  keywords:
    - whey|protein shake + when|time|how many|how much|milk or water|water or milk|rest day|before|after|night
    - protein + timing|window|before or after|best time|when
  questions:
    - When should I take protein, and how many scoops?
    - whey with milk or water
    - protein before or after the workout
    - whey kab lena chahiye
  answer: >-
    Any time works, because the day's total matters most. 20–40 g of protein within a couple of
    hours before or after training is a good habit. One scoop a day, or two at most, covers most
    gaps to your {proteinGoal}, on rest days too. Water keeps it light; a glass of milk adds {kcal:1
    glass milk}.
  source: issnProtein
  diaryNutrient: proteinG

- id: creatine
  keywords:
    - creatine
  questions:
    - Is creatine safe, and how much should I take?
    - does creatine cause hair loss or kidney damage
    - do I need a loading phase
    - creatine kaise le
  answer: >-
    Creatine monohydrate is safe for healthy adults, helps strength and is not a steroid. The usual
    amount is 3–5 g every day, at any time; loading and cycling are not needed. Expect about a kilo
    of water weight at first; larger doses can bloat. There is no good evidence of hair loss or
    kidney harm in healthy people. Ask a doctor first if you have kidney disease, are pregnant or
    are under 18.
  source: issnCreatine

- id: gym_supplements
  keywords:
    - bcaa|eaa|glutamine|carnitine|cla|citrulline|beta alanine|testosterone booster
    - preworkout + supplement|powder|safe|scoop|side effect
    - supplement + workout|musclegain|beginner|which|need|necessary|should
  questions:
    - Which gym supplements are worth taking?
    - do I need BCAA or a pre-workout
    - gym ke liye kaunsa supplement le
  answer: >-
    Very few supplements are worth buying. Creatine and caffeine have good evidence, and protein
    powder is a convenience. BCAAs and glutamine add little once you eat {proteinGoal} of protein,
    and carnitine and "boosters" do not live up to their labels. Pre-workouts are mostly caffeine,
    sometimes too much. Sort out food, training and sleep first.
  source: nihSupplements

- id: mass_gainer
  keywords:
    - gainer
  questions:
    - Should I take a mass gainer?
    - are weight gainer powders safe
    - mass gainer lena sahi hai
  answer: >-
    You do not need a mass gainer. Most are mainly sugar or maltodextrin, and some unlabelled
    "weight gain" powders contain steroids. A glass of milk, a banana and two tablespoons of peanut
    butter give {kcal:1 glass milk, 1 banana, 2 tbsp peanut butter} for far less money. Add that
    daily to reach {calorieGoal}.
  source: practice
  diaryNutrient: kcal

- id: meal_replacements
  keywords:
    - herbalife|meal replacement|slim shake|protein bar|energy bar
    - alternative|instead + meal + smoothie|shake
  questions:
    - Are meal replacement shakes and protein bars good?
    - does Herbalife work
    - protein bar khana sahi hai
  answer: >-
    Meal shakes and protein bars are a convenience, not a need. Shakes work only by cutting
    calories, and the weight tends to return with normal meals. Many bars are sweets with added
    protein, so look for at least 10 g of protein and little sugar. Curd, fruit and roasted chana do
    the same job for less within your {calorieGoal}.
  source: practice

- id: multivitamin
  keywords:
    - multivitamin|vitamin tablet|vitamin supplement|vitamin
    - vitamin + weightloss
  questions:
    - Do I need a multivitamin?
    - should I take vitamin tablets daily
    - multivitamin lena chahiye kya
  answer: >-
    You probably do not need a multivitamin if you eat a varied diet; a tablet cannot replace one,
    or take off weight. In India the common gaps are vitamin B12, vitamin D and iron, which a blood
    test can show, and they are best treated one by one. Katori does not track vitamins. Ask a
    doctor before high doses, since some build up.
  source: nihSupplements

- id: omega_3
  keywords:
    - omega|fish oil|cod liver
    - fish + daily|often|week|healthy|benefit|good|mercury
  questions:
    - How do I get omega-3?
    - should I take fish oil
    - how often should I eat fish
    - omega 3 kisme hota hai
  answer: >-
    Food gives enough omega-3 for most people. Oily fish such as sardine, mackerel or hilsa twice a
    week is the best source. Vegetarians can use a daily spoon of ground flax or chia, walnuts and
    mustard oil. Katori does not track omega-3. Check with a doctor before capsules if you take
    blood thinners.
  source: nihSupplements

- id: herbal_supplements
  keywords:
    - ashwagandha|shilajit|triphala|giloy|moringa|spirulina|garcinia|herbal supplement|wheatgrass|chyawanprash|green coffee|berberine
  questions:
    - Are ashwagandha and other herbal supplements useful?
    - is shilajit safe
    - triphala se vajan kam hota hai
  answer: >-
    The evidence for herbal supplements is thin, and none is proven for weight loss. Ashwagandha may
    help stress and sleep in the short term, but herbal products vary in quality, can interact with
    medicines, and some have been linked to liver injury. Ask your doctor first, particularly with
    thyroid or liver problems or in pregnancy.
  source: nccih

- id: collagen
  keywords:
    - collagen|biotin|glutathione
  questions:
    - Do collagen and biotin work?
    - biotin for hair growth
    - collagen lena chahiye kya
  answer: >-
    Beauty supplements do little for most people. Biotin helps hair only in the rare case of
    deficiency, and high doses can distort thyroid and other blood tests. The evidence for collagen
    and glutathione is modest at best. Reach your {proteinGoal} of protein, eat fruit for vitamin C,
    and see a doctor about lasting hair or skin changes.
  source: nihSupplements

- id: protein_weight_gain
  keywords:
    - whey|protein + fattening|make me fat|make you fat|cause weightgain|weight increase|weightloss + whey|help|fattening|make|increase
  questions:
    - Does protein make you gain or lose weight?
    - will whey make me fat
    - protein lene se vajan badhta hai kya
  answer: >-
    Protein adds weight only if it takes you over your calories, like any food. Within {calorieGoal}
    it helps fat loss, because it is filling and protects muscle. A scoop of whey is {kcal:1 scoop
    whey}, so log it. Your target is {proteinGoal}.
  source: issnProtein
  diaryNutrient: proteinG

- id: protein_at_night
  keywords:
    - protein|casein + night|before bed|before sleep + okay|can|should|good|bad|take
    - casein
  questions:
    - Is protein at night okay?
    - should I take casein before bed
    - raat ko protein le sakte hai
  answer: >-
    Protein at night is fine, and 20–40 g before bed may help recovery if you train. Milk, curd and
    paneer are natural sources of casein, so you need no special powder. Reaching {proteinGoal} over
    the day matters more than the hour.
  source: issnProtein
  diaryNutrient: proteinG

- id: vegetarian_supplements
  keywords:
    - vegetarian|vegan + supplement|vitamin
  questions:
    - Which supplements do vegetarians need?
    - vitamins for vegans
    - shakahari logo ko kaunsa supplement chahiye
  answer: >-
    Vitamin B12 is the one to watch: vegans need a supplement, and many vegetarians do too. Vitamin
    D and iron are often low as well, so ask a doctor for a test before taking them. Flax, walnuts
    and mustard oil cover omega-3, and food can supply your {proteinGoal} of protein.
  source: nihSupplements
