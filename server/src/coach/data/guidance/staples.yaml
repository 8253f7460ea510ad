- id: rice_fattening
  keywords:
    - rice + no rice|weightgain|weightloss|quit|stop|give up|avoid|bad|daily|healthy|belly|good|unhealthy
  questions:
    - Do I have to give up rice to lose weight?
    - does rice make you fat
    - can I eat rice every day
    - chawal khane se vajan badhta hai kya
  answer: >-
    Rice is fine every day, even while losing weight; the portion is what counts. A katori of cooked
    rice has {kcal:1 katori rice}, but a heaped plate holds three of them. Measure one or two
    katoris, and eat it with plenty of dal and sabzi within your {calorieGoal}.
  source: foodTable
  diaryNutrient: kcal

- id: brown_rice
  keywords:
    - brown rice|red rice|unpolished|parboiled|black rice
    - which|best + rice + type|variety|healthy|weightloss
  questions:
    - Is brown rice better than white rice?
    - which rice is healthiest
    - brown rice khana chahiye kya
  answer: >-
    Brown rice is slightly better than white for fiber and minerals, but not for calories. A katori
    of brown rice has {kcal:1 katori brown rice} and {fiber:1 katori brown rice} of fiber; white has
    {kcal:1 katori rice} and {fiber:1 katori rice}. Red and hand-pounded rice are like brown. If you
    prefer white, keep the portion measured and add vegetables and dal.
  source: foodTable
  diaryNutrient: fiberG

- id: rice_starch
  keywords:
    - rice + starch|drain|strain|cooker|cool|reheat
    - resistant starch
  questions:
    - Does draining or cooling rice cut its calories?
    - is cooker rice more fattening
    - chawal ka maand nikalna chahiye
  answer: >-
    How you cook rice barely changes its calories. Draining removes a little starch along with some
    vitamins, and cooling turns a small part into resistant starch. Count it as ordinary rice,
    {kcal:1 katori rice} a katori. Refrigerate leftover rice within an hour or two and reheat it
    only once.
  source: practice

- id: roti_count
  keywords:
    - roti + how many|how much + daily|day|weightloss|meal|normal|should
    - roti|wheat + weightgain|quit|stop|give up
  questions:
    - How many rotis should I eat in a day?
    - does roti make you fat
    - ek din me kitni roti khani chahiye
  answer: >-
    About {dailyRotiCount} medium rotis a day fit your {calorieGoal} if they are your only grain, at
    {kcal:1 roti} each; take one or two fewer for each katori of rice, poha or upma. Roti is not
    fattening in that amount. Two or three a meal with dal and sabzi suits most people.
  source: foodTable

- id: millets
  keywords:
    - millet|ragi|jowar|bajra|multigrain|quinoa
    - which|best + flour
  questions:
    - Are millets better than wheat and rice?
    - which atta is best for weight loss
    - is ragi healthy
    - bajre ki roti ke fayde
  answer: >-
    Millets are a good swap for variety, fiber and minerals, but they are not low in calories: a
    jowar roti has {kcal:1 jowar roti} and a wheat one {kcal:1 roti}. Ragi is rich in calcium and
    bajra in iron; quinoa offers little more. Rotate them with whole wheat, or mix besan into your
    atta for protein.
  source: icmrGuidelines
  diaryNutrient: fiberG

- id: maida
  keywords:
    - maida|refined flour|white flour
  questions:
    - Is maida really that bad?
    - does maida stick to the gut
    - maida khane se kya hota hai
  answer: >-
    Maida does not stick to your gut, and some now and then is fine. Maida has about the same
    calories as atta but little fiber, so it fills you less, and it usually comes fried or
    sweetened. Make whole grains the daily choice and keep naan, bhatura and biscuits occasional.
  source: practice

- id: gluten
  keywords:
    - gluten|celiac|coeliac|wheat allergy
    - wheat + bad|gut|unhealthy|harmful
  questions:
    - Should I go gluten-free?
    - is gluten bad
    - what to eat with coeliac disease
    - gluten chhodna chahiye kya
  answer: >-
    Avoid gluten only if you have coeliac disease or a wheat allergy or sensitivity; that does not
    help weight loss. If you must avoid it, leave out wheat, maida, suji, dalia and barley, and use
    rice, jowar, bajra, ragi and besan. Get tested before you stop, since the test needs gluten in
    your diet.
  source: nhs

- id: bread
  keywords:
    - bread|brown bread|white bread|multigrain bread
  questions:
    - Is brown bread healthy?
    - can I eat bread daily
    - bread khana sahi hai kya
  answer: >-
    Bread is fine if its first ingredient is whole wheat; much "brown" bread is coloured maida. A
    slice has about {kcal:1 slice brown bread}, close to white bread, with more fiber. What goes on
    it matters more, so choose paneer, peanut butter or vegetables over butter and jam.
  source: foodTable

- id: potato
  keywords:
    - potato
  questions:
    - Do potatoes make you fat?
    - should I avoid aloo on a diet
    - aloo khane se motapa badhta hai
  answer: >-
    Potatoes are not fattening; the oil they are cooked in is. 100 g of boiled potato has {kcal:100
    g boiled potato}, while 100 g of chips has {kcal:100 g potato chips}. Count potato as a starch,
    not as your vegetable: when the sabzi is aloo, take a little less rice or roti.
  source: foodTable

- id: oats
  keywords:
    - oats|oatmeal
  questions:
    - Are oats good for weight loss?
    - can I eat oats daily
    - oats khane ke fayde
  answer: >-
    Oats are a good choice: they are filling and their fiber helps lower cholesterol, but they do
    not burn fat. 40 g of dry oats has {kcal:40 g raw oats} and {fiber:40 g raw oats} of fiber.
    Choose plain over flavoured sachets, add milk or curd for protein, and go easy on honey and
    dried fruit.
  source: foodTable
  diaryNutrient: fiberG

- id: ghee
  keywords:
    - ghee
    - ghee + roti|dal|daily|how much|weightloss|weightgain
  questions:
    - Is ghee good or bad for me?
    - how much ghee can I have in a day
    - does ghee on roti make you fat
    - ghee khana chahiye ya nahi
  answer: >-
    One or two teaspoons a day are fine for most people. Ghee does not burn fat: it has {kcal:1 tsp
    ghee} a teaspoon, like any oil, and is mostly saturated fat. Measure it with a spoon and count
    it in your {fatGoal} of fat. Use less if your cholesterol is high.
  source: foodTable
  diaryNutrient: fatG

- id: cooking_oil
  keywords:
    - oil + which|best|healthy|refined|cold pressed|change|good|type|bad|seed
    - olive oil|mustard oil|coconut oil|sunflower oil|groundnut oil|palm oil
  questions:
    - Which cooking oil is best?
    - is olive oil better than mustard oil
    - is refined oil bad
    - kaunsa tel sabse accha hai
  answer: >-
    The amount matters more than the kind: every oil has about {kcal:1 tsp oil} a teaspoon, olive
    and cold-pressed included. Mustard, groundnut, sesame, rice bran and sunflower are all fine, and
    rotating them is sensible. Use less coconut and palm oil, and avoid vanaspati. ICMR-NIN's 2000
    kcal day has 27 g of oil, about five or six teaspoons.
  source: icmrGuidelines
  diaryNutrient: fatG

- id: oil_amount
  keywords:
    - oil + how much|how many|limit|daily|reduce|less|without|zero|cut
  questions:
    - How much oil should I use in a day?
    - how to cook with less oil
    - din me kitna tel khana chahiye
  answer: >-
    About five or six teaspoons a person a day, ghee included: ICMR-NIN's 2000 kcal day has 27 g.
    Each teaspoon is {kcal:1 tsp oil}. You do need some fat, so zero oil is not the aim. Measure
    with a spoon instead of pouring, and steam, roast or pressure-cook more often.
  source: icmrGuidelines
  diaryNutrient: fatG

- id: reused_oil
  keywords:
    - oil + reuse|reheat|again|leftover
    - trans fat|vanaspati|dalda|margarine
  questions:
    - Is it safe to reuse frying oil?
    - what are trans fats
    - is dalda harmful
    - tel dobara use kar sakte hai
  answer: >-
    Avoid reused oil and trans fat. Oil that is heated again and again breaks down into harmful
    compounds, and vanaspati and many bakery foods contain trans fat, which raises heart risk. WHO
    advises keeping trans fat under 1% of calories. Fry in a small amount, use what is left in a
    tadka within a day or two, and discard dark oil.
  source: whoDiet

- id: dietary_fat
  keywords:
    - saturated|unsaturated|good fat|healthy fat|bad fat|fat free|fat bad|avoid fat|eat fat
  questions:
    - Which fats are healthy?
    - does eating fat make you fat
    - how much saturated fat is okay
    - good fat kya hota hai
  answer: >-
    Unsaturated fats from nuts, seeds, fish and most vegetable oils are the healthy ones. WHO
    advises up to 30% of calories from fat, with under 10% from saturated fat such as ghee, butter
    and cream. Fat is dense, at 9 kcal a gram, but you need some. Your target is {fatGoal}.
  source: whoDiet
  diaryNutrient: fatG

- id: air_fryer
  keywords:
    - air + fry|fried|fryer
    - air fryer|airfryer|microwave|non stick|nonstick|pressure cook|iron kadai|aluminium|cook method
    - cook|boil|heat + destroy|kill|lose + nutrient|protein|vitamin
  questions:
    - Are air fryers and microwaves healthy?
    - does cooking destroy nutrients
    - air fryer me bana khana healthy hai
  answer: >-
    Everyday cooking methods are safe. Air frying needs far less oil than deep frying, and each
    tablespoon saved is {kcal:1 tbsp oil}. Microwaving, steaming and pressure cooking are safe and
    keep nutrients well. Cooking does not destroy protein, though long boiling loses some vitamins.
    Use glass in the microwave and replace scratched non-stick pans.
  source: practice

- id: fried_food
  keywords:
    - fried food|deep fried|oily food|junk|fast food|oily|street food|fried
  questions:
    - How bad is fried or junk food?
    - how do I stop eating junk food
    - tala hua khana kitna kha sakte hai
  answer: >-
    Fried or junk food once or twice a week, in a small portion, is fine. The trouble is many
    calories for little fullness: one samosa is {kcal:1 samosa}. Keep it out of the house, do not
    arrive hungry, and have roasted chana, makhana or fruit ready for the hour when you usually want
    it.
  source: foodTable
  diaryNutrient: fatG

- id: processed_food
  keywords:
    - processed|packaged|preservative + food|snack|bad|harmful|ultra|healthy|safe
    - packet food|ready to eat|msg|ajinomoto|frozen
  questions:
    - Are packaged and processed foods harmful?
    - what is ultra-processed food
    - is ajinomoto bad
    - packet wala khana kharab hai kya
  answer: >-
    Keep heavily processed foods occasional. In a controlled trial people ate about 500 kcal a day
    more on ultra-processed food. The concern is sugar, salt, fat and easy overeating, more than
    permitted additives such as MSG. Plain frozen vegetables, milk and curd are fine. Swap one
    packet snack a day for fruit or chana.
  source: processedFoodTrial

- id: diet_snacks
  keywords:
    - digestive|marie|diet namkeen|diet chivda|baked chips|granola|muesli|cornflakes|corn flakes|cereal|biscuit|rusk|bournvita|horlicks
  questions:
    - Are digestive biscuits, muesli and diet namkeen healthy?
    - is Marie biscuit good for dieting
    - chai ke saath biscuit theek hai
  answer: >-
    These are less healthy than the packet suggests. Most biscuits, breakfast cereals, malt drinks
    and "diet" namkeen are refined grain with sugar or oil, at roughly 380–500 kcal per 100 g. Two
    digestive biscuits are {kcal:2 digestive biscuits}. Check the sugar and fat on the label,
    measure a portion, or have roasted chana or fruit instead.
  source: practice

- id: food_labels
  keywords:
    - label|ingredient list|nutrition fact
  questions:
    - How do I read a nutrition label?
    - what to check on a packet
    - label kaise padhe
  answer: >-
    Compare foods per 100 g, then check how much you really eat, since the stated serving is often
    tiny. Ingredients are listed largest first, so sugar, maida or palm oil near the top is a
    warning. Above about 22 g of sugar, 17 g of fat or 600 mg of sodium per 100 g is high. You can
    save a label as your own food when logging.
  source: practice
