- id: measuring_food
  keywords:
    - measure|estimate|weigh|guess + food|portion|without|serving|quantity|oil|curry|dal|rice
    - kitchen scale|food scale|eyeball
    - g + look like
  questions:
    - How do I measure food without a scale?
    - do I need to weigh my food
    - khana kaise naape
  answer: >-
    Household measures are good enough. Count rotis and pieces, use the same katori for dal, rice
    and sabzi, and a spoon for oil and sugar. A palm of paneer or chicken is about 100 g. Set the
    size of your own katori, glass and roti in Settings, and Katori uses them from then on.
  source: katoriApp

- id: katori_size
  keywords:
    - katori|bowl|cup|glass|tablespoon|teaspoon|serving + size|how big|ml|how many gram|how much gram|mean|how much is
  questions:
    - How big is a katori?
    - how many grams is one bowl
    - ek katori kitni hoti hai
  answer: >-
    A standard katori holds about 150 ml, which is roughly 150 g of dal or curd. A glass is about
    250 ml, a tablespoon 15 ml and a teaspoon 5 ml. Fill yours with water from a measuring cup once,
    then enter its size in Settings.
  source: katoriApp

- id: raw_or_cooked
  keywords:
    - raw|dry|uncooked + cooked|cook
    - weigh + before|after + cook
  questions:
    - Should I weigh food raw or cooked?
    - do calories change after cooking
    - kaccha tole ya paka hua
  answer: >-
    Weighing raw or cooked both work, as long as you log the same state that you weighed. Cooking
    changes water, not calories: 100 g of raw rice has {kcal:100 g raw rice}, while 100 g of cooked
    rice has {kcal:100 g cooked rice}. Meat shrinks instead. Say "raw" or "cooked" when you log, and
    add the oil if you log raw ingredients.
  source: foodTable

- id: accuracy
  keywords:
    - accurate|accuracy|reliable|trust|correct|wrong|exact + calorie|photo|scan|app|number|estimate|data|count
  questions:
    - How accurate are the calorie counts?
    - can I trust the photo scan
    - app ki calorie sahi hoti hai kya
  answer: >-
    Katori's figures are estimates. Figures come from standard recipes, and your portion and oil can
    move a dish by a quarter or more. A photo suggests the dishes but cannot see hidden oil, so
    check each item and amount in Review. Logging the same way every day still shows a reliable
    trend.
  source: katoriApp

- id: how_to_log
  keywords:
    - log|add|enter|record|track|scan + how|where + meal|food|photo|breakfast|lunch|dinner|voice|water|weight
    - barcode
    - add|log|note|i ate|had + ml|glass|litre + water
    - log my weight|update my weight|set my weight
  questions:
    - How do I log a meal?
    - how do I add water or my weight
    - khana kaise add karu
  answer: >-
    I cannot change your diary from this chat. Tap the green plus, then scan a photo, speak, or type
    something like "2 roti and a katori of dal". Check the items in Review and save. Add water with
    +250 ml on Today, and weight in Progress. There is no barcode scanner; for a packet, save its
    label as your own food.
  source: katoriApp

- id: home_recipes
  keywords:
    - log|add|enter|save|track|count|calculate|create + homemade|own recipe|my recipe|custom|own food|home cooked|family recipe|mixed dish
    - food|dish + not find|not found|missing|not in|not listed
  questions:
    - How do I log a homemade dish or a food that is missing?
    - add my own recipe
    - ghar ki recipe kaise add kare
  answer: >-
    Save it once as your own food. When you search for a food while logging, you can create a recipe
    from its ingredients, oil included, or copy a packet's label. For a one-off, choose the nearest
    dish or quick-add the calories.
  source: katoriApp

- id: edit_meal
  keywords:
    - edit|delete|remove|change|undo|correct|fix + meal|entry|log|item
    - forgot|forget|miss + log|add|track
  questions:
    - How do I edit a meal or add one I forgot?
    - delete a wrong entry
    - kal ka khana log karna bhool gaya
  answer: >-
    Tap the meal on Today to edit or delete it. For an earlier day, open History, pick the date and
    choose "Add to this day". A rough entry is better than none, and it counts towards your streak.
    I cannot change your diary from this chat.
  source: katoriApp

- id: change_settings
  keywords:
    - change|edit|update|set|switch|reset|turn + goal|unit|reminder|profile|notification|activity level|diet preference
    - reminder|remind
  questions:
    - How do I change my goal or reminders?
    - update my calorie target
    - goal kaise change kare
  answer: >-
    Open Settings. There you can edit your profile, goal, diet and targets, and set your water goal,
    reminders and units. Your calorie goal is now {calorieGoal}. A change applies from today and
    leaves past days as they were.
  source: katoriApp

- id: data_privacy
  keywords:
    - export|download|delete|privacy|private|share + data|account|history|chat
    - sign out|logout|log out
  questions:
    - How do I export or delete my data?
    - delete my account
    - mera data kaise delete hoga
  answer: >-
    Open Settings. Export gives you a file with all your data, including these messages. Deleting
    your account removes everything from the server and this phone, and cannot be undone. You can
    sign out there too.
  source: katoriApp

- id: recipes
  keywords:
    - recipe|how to cook|how do i cook|how to prepare
    - make + dish|food|meal|curry + healthier|lighter
  questions:
    - Can you give me a recipe?
    - how do I make a dish healthier
    - healthy tarike se kaise banaye
  answer: >-
    I do not have cooking steps, but I can give a dish's main ingredients and figures. To make most
    dishes lighter, measure the oil ({kcal:1 tbsp oil} a tablespoon), use curd in place of cream,
    roast instead of frying, and add vegetables or a protein.
  source: katoriApp

- id: see_a_dietitian
  keywords:
    - dietitian|dietician|nutritionist|see a doctor|consult|human coach|real person
  questions:
    - Should I see a dietitian?
    - can I talk to a real nutritionist
    - dietitian se milna chahiye kya
  answer: >-
    See a registered dietitian or a doctor if you have a medical condition, are pregnant or under
    18, feel anxious around food, or have made no progress in three months. I am an automatic coach
    and cannot connect you to one. Export your diary from Settings to take along.
  source: practice

- id: oil_in_dishes
  keywords:
    - oil|ghee|tadka + count|include|log|track|account + app|dish|vegetable|dal|separately|katori|figure
  questions:
    - Do Katori's figures include the cooking oil?
    - should I log oil separately
    - sabzi ka tel count hota hai kya
  answer: >-
    The figures for a dish already include its usual oil or ghee, so do not log that separately. If
    yours is lighter or richer, change the oil level of the item in Review. Do log ghee or butter
    that you add at the table: a teaspoon is {kcal:1 tsp ghee}.
  source: katoriApp
