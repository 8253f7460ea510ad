- id: eggs_daily
  keywords:
    - egg + how many|daily|safe|too many|limit|healthy|good|bad|weightloss
  questions:
    - How many eggs can I eat a day?
    - is it safe to eat eggs daily
    - roz kitne ande kha sakte hai
  answer: >-
    One or two whole eggs a day are fine for most healthy people, and you can add whites for more
    protein. A boiled egg has {kcal:1 boiled egg} and {protein:1 boiled egg} of protein, towards
    your {proteinGoal}. With diabetes, heart disease or high cholesterol, ask your doctor how many
    yolks suit you.
  source: foodTable

- id: egg_yolk
  keywords:
    - yolk|egg yolk|yellow part
    - egg + cholesterol|yellow
  questions:
    - Should I throw away the egg yolk?
    - do eggs raise cholesterol
    - ande ka peela hissa khana chahiye
  answer: >-
    Most people can keep the yolk. It holds most of the egg's vitamins and nearly half its protein,
    and saturated fat raises blood cholesterol more than eggs do. A whole egg has {kcal:1 boiled
    egg} and a white {kcal:1 egg white}. One or two a day are fine; if your cholesterol is high,
    agree a number with your doctor.
  source: foodTable

- id: egg_types
  keywords:
    - egg + raw|brown|desi|country|organic|vegetarian
  questions:
    - Are raw or brown eggs better?
    - is desi egg more nutritious
    - is egg vegetarian
    - kacha anda peena chahiye
  answer: >-
    Brown, desi and white eggs are nearly the same gram for gram, and cooked egg is safer and better
    absorbed than raw. Each gives about {protein:1 boiled egg} of protein. Katori counts eggs
    separately from vegetarian food, so choose the egg diet in Settings if you eat them.
  source: practice

- id: soy
  keywords:
    - soy|soy chunk|tofu + estrogen|oestrogen|testosterone|hormone|men|man|male|boy|boob|gyno|gynecomastia|safe|daily|side effect|bad|harmful|too much|limit|day
  questions:
    - Is soya safe for men?
    - do soya chunks raise estrogen
    - how much soya can I eat daily
    - soyabean se hormone kharab hote hai kya
  answer: >-
    Soy is safe, for men and women. A review of 41 studies found that soy does not change
    testosterone or estrogen in men. 25–50 g of dry soya chunks a day is a sensible amount, and 50 g
    gives {protein:50 g soya chunks} of your {proteinGoal} of protein. If you take thyroid tablets,
    ask your doctor how far apart to keep soy.
  source: soyReview

- id: paneer
  keywords:
    - paneer + daily|weightgain|weightloss|healthy|good|bad|raw|too much|night
  questions:
    - Can I eat paneer every day?
    - is paneer good for weight loss
    - roz paneer khana sahi hai
  answer: >-
    Paneer is fine every day in a measured portion. 100 g has {protein:100 g paneer} of protein but
    also {kcal:100 g paneer}, much of it from fat. 50–100 g a day fits most goals, at any time of
    day. Have it fresh, grilled or as bhurji instead of in a creamy gravy, or use low-fat paneer or
    tofu.
  source: foodTable

- id: milk
  keywords:
    - milk|dairy + toned|full cream|skimmed|weightgain|weightloss|daily|healthy|bad|good|which|necessary|quit|adult|a2|inflammation
  questions:
    - Is milk fattening, and which kind is best?
    - toned or full cream milk
    - should adults drink milk
    - doodh peene se mota hote hai kya
  answer: >-
    Milk is not fattening in normal amounts and is a good source of protein and calcium. A glass of
    toned milk has {kcal:1 glass toned milk} and buffalo milk {kcal:1 glass buffalo milk}, with
    similar protein. Choose toned or skimmed to lose weight and full cream to gain. A2 milk has no
    proven advantage.
  source: foodTable

- id: chicken
  keywords:
    - chicken + daily|healthy|weightloss|bad|broiler|skin|good|hormone|weightgain
  questions:
    - Is it okay to eat chicken every day?
    - is chicken good for weight loss
    - roz chicken khana sahi hai
  answer: >-
    Chicken is fine every day if it is cooked without much oil. 100 g of cooked chicken breast has
    {protein:100 g chicken breast} of protein for {kcal:100 g chicken breast}; broiler and desi
    chicken are similar. Choose grilled, tandoori or a home curry over fried or creamy dishes, and
    vary it with fish, eggs and dal.
  source: foodTable

- id: red_meat
  keywords:
    - red meat|processed meat|sausage|bacon|salami
    - mutton|beef|pork + bad|healthy|often|daily|week|good
  questions:
    - Is mutton or red meat bad for me?
    - how often can I eat red meat
    - mutton khana nuksan karta hai kya
  answer: >-
    Red meat once or twice a week is fine. It is rich in protein, iron and B12, but eating a lot,
    especially sausages and other processed meat, is linked to bowel cancer and heart disease. The
    NHS suggests averaging no more than 70 g cooked a day. Choose lean cuts and less oil.
  source: nhs

- id: nuts
  keywords:
    - nut|almond|walnut|cashew|dry fruit|peanut|pistachio + how many|how much|daily|weightgain|weightloss|healthy|good|benefit|bad|cholesterol
  questions:
    - How many nuts should I eat a day?
    - are dry fruits fattening
    - roz kitne badam khane chahiye
  answer: >-
    Have one small handful of nuts a day: ICMR-NIN's 2000 kcal day has 35 g of nuts and seeds. They
    are good for the heart but dense, with {kcal:30 g almonds} in 30 g of almonds, about 25 of them.
    Peanuts are as useful and cheaper. Choose unsalted, and take out a portion instead of eating
    from the jar.
  source: icmrGuidelines

- id: soaked_nuts
  keywords:
    - soak + almond|nut|raisin|walnut|dry fruit|fig|peel
  questions:
    - Are soaked almonds better?
    - should I peel almonds
    - bheege badam khane ke fayde
  answer: >-
    Soaked nuts differ only in texture. Soaking makes nuts and raisins softer but barely changes
    their nutrients or calories, and the skin has useful fiber. Ten almonds have {kcal:10 almonds}
    either way. Eat them however you like them.
  source: practice

- id: seeds
  keywords:
    - chia|flax|flaxseed|sabja|pumpkin seed|sunflower seed|seed|chia seed|flax seed
  questions:
    - Do chia and flax seeds help with weight loss?
    - how much chia should I have
    - alsi ke beej ke fayde
  answer: >-
    Chia, flax and other seeds do not burn fat, but they add fiber and omega-3, which helps with
    fullness. A tablespoon of chia has {kcal:1 tbsp chia seeds} and {fiber:1 tbsp chia seeds} of
    fiber. One or two tablespoons a day is enough. Soak chia, grind flax, and drink water with them.
  source: foodTable
  diaryNutrient: fiberG

- id: sprouts
  keywords:
    - sprout + raw|boil|daily|healthy|good|benefit|cook|safe
  questions:
    - Are sprouts healthy, raw or cooked?
    - can I eat sprouts daily
    - ankurit moong ke fayde
  answer: >-
    Sprouts are light, filling and fine daily, though lower in protein than most people think: a
    katori has {protein:1 katori sprouts} for {kcal:1 katori sprouts}. Steaming makes them safer and
    easier to digest, and is a must in pregnancy. Add curd, paneer or peanuts to make a meal of
    them.
  source: foodTable

- id: curd
  keywords:
    - curd|buttermilk + daily|benefit|healthy|weightloss|weightgain|good
  questions:
    - Is curd good to eat every day?
    - benefits of buttermilk
    - roz dahi khane ke fayde
  answer: >-
    Plain curd and buttermilk are good every day, for protein, calcium and helpful bacteria. A
    katori of curd has {kcal:1 katori curd} and {protein:1 katori curd} of protein, and a glass of
    buttermilk only {kcal:1 glass buttermilk}. Hung curd has more protein. Sweet lassi and flavoured
    yogurt count as dessert.
  source: foodTable

- id: plant_milk
  keywords:
    - almond milk|soy milk|oat milk|plant milk|non dairy milk|vegan milk
  questions:
    - Which plant milk is best?
    - is almond milk better than cow milk
    - soya milk peena sahi hai
  answer: >-
    Unsweetened soy milk is the best swap for dairy, as it is the only one with similar protein:
    {protein:1 glass soy milk} a glass, against {protein:1 glass milk} in milk and {protein:1 glass
    almond milk} in almond milk. Choose one fortified with calcium and B12, and check for added
    sugar.
  source: foodTable
