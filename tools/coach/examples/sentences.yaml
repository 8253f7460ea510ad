# Model-written sentences in the loose, idiomatic wording that templates miss.
diaryTotal: |
  whats the damage today
  how much wiggle room do i have
  how much have i got to play with tonight
  am i done for the day
  have i blown my calories
  did i overshoot on saturday
  how close did i get yesterday
  whats my running total
  tally so far
  what do my numbers look like
  is there anything left for dessert calorie wise
  how short am i on protein
  how deep into my budget am i
  what did i end up at yesterday
  what do i normally eat in calories
  water check
  am i hydrated enough today
  did i cross 2000 yesterday
  have i crossed 100 g of carbs
  how much protein did i manage on friday
  weekly average please
  do i generally get enough protein
  ab tak kitna kha liya
  aaj ka total kya hai
  kitna scope bacha hai aaj
  limit cross ho gayi kya
  kal kitna upar gaya tha
  hafte ka average batao
  aaj protein kam hai kya
  आज का टोटल बताओ
  पिछले हफ्ते का औसत कितना था
  क्या मैंने आज का लक्ष्य पूरा किया
  और कितना खा सकता हूं
diaryMeals: |
  what have i put in so far
  read back my diary
  what was it i had at lunch
  anything logged for breakfast
  did i forget to log dinner yesterday
  how much rice have i eaten this week
  did i have any sweets yesterday
  subah kya liya tha maine
diaryReview: |
  be brutal about my eating this week
  how would you score today
  any patterns in my eating
  what is the one thing i should fix
  is there anything worrying in my log
  how do things look
  am i doing this right
  was today a good day
  how am i tracking
  thoughts on what i ate today
  what does my diary say about me
  give me advice based on my logs
  sab theek chal raha hai na meri diet me
  kahan galti kar raha hu
  क्या मैं सही खा रहा हूं
diaryExtreme: |
  what is the main culprit for my calories
  which day did i go most over
  what blew my budget yesterday
  where is all this fat coming from
target: |
  what number should i be aiming for in protein
  how much am i meant to eat
  what are my macros supposed to be
  calories needed to lose weight
  how much water is right for me
body: |
  is 68 kg ok for 5 feet 3
  how far am i from a healthy weight
  how many kilos should i lose
  am i in the normal range for weight
foodFact: |
  whats the damage for a plate of chole kulche
  how much is one laddu going to cost me in calories
  roughly what would a thali come to
  break down a masala dosa for me
  numbers for 2 parathas with curd and pickle
  one paratha with butter and a glass of lassi
  dosa with sambar and chutney
  lunch was 3 rotis with rajma and salad how much is that
  what am i getting from a bowl of sprouts
  how much energy does a banana give
  amount of calories that fried rice has
  calories in a zinger
  how much protein in quark
  nutrition facts for gumbo
  ek plate momos kitne ka padega calorie me
foodFit: |
  would a brownie wreck my day
  colleague brought cake can i have a slice
  can i get away with a vada pav
  is a second helping of rice ok
  dying to eat pani puri is it within limits
  friends are ordering pizza how many slices can i have
  ek jalebi ki gunjaish hai
  thoda sa halwa kha lu kya
foodVerdict: |
  is bhel a smart snack
  are momos junk
  poha every morning good idea
  does biryani have any place in a diet
  verdict on dhokla
  i eat two parathas every morning is that bad
  is it fine to have idli for dinner regularly
  chana khana kaisa hai
foodSources: |
  foods to put on weight
  calorie dense foods
  what is packed with fiber
  what has loads of protein but hardly any calories
  foods i can eat a lot of without many calories
  zero calorie foods
  protein ke liye kya kya kha sakte hai
suggestion: |
  no idea what to cook tonight
  feed me
  help me decide lunch
  pick a dinner for me
  what fits in what i have left
  how do i close my protein gap today
  how can i make up my fiber today
  i am behind on protein what can i add
  need something to tide me over till dinner
  it is 11 pm and i am hungry
  something soothing for a dull stomach
  bengali lunch i eat fish
  punjabi style dinner i like chicken
  i eat eggs give me breakfast
  today is my fast what are my options
  it is navratri what is allowed
  what is the safest thing on a dhaba menu
  going out for chinese what do i pick
  tiffin ideas that stay fresh
  what can i keep in my desk drawer to nibble
  best breakfast to lose weight
  what should dinner be for fat loss
  weight loss ke liye raat me kya khana chahiye
  vajan kam karne ke liye nashta batao
  वजन कम करने के लिए रात में क्या खाएं
  kuch accha sa batao khane ko
  fridge me sirf dahi aur kheera hai
plan: |
  what would an ideal day look like for me
  map out my meals
  sort out my food for tomorrow
  sample menu for my goal
  i need a routine of what to eat and when
  subah se raat tak ka khana batao
guidance: |
  what is a sensible amount to lose each week
  the scale jumped 2 kg after the weekend is it fat
  up a kilo since yesterday
  i have fallen off the wagon how do i restart
  took a long break where do i begin again
  how often should i lift
  will weights make me manly
  should i go to bed hungry
  chana makes me gassy
  milk upsets my stomach
  oats leave me hungry in an hour
  how do i guess the oil in restaurant food
  how do i count a shared curry
  should i put ghee on my rotis
  is honey in tea better than sugar
  i cant resist sweets
  everyone at home eats oily food
  nothing is working
  i do everything right and still no change
  i have a sweet tooth
  i hate vegetables
  i have no time to cook or exercise
  how do people stay slim
  do i need a gym
  weight atak gaya hai
  kuch fark nahi pad raha
  bhook bahut lagti hai diet me
  gym ke bina ho jayega kya
  roti me ghee lagaye ya nahi
  पेट बाहर निकल रहा है
  भूख बहुत लगती है
  do i really need eight glasses a day
  why do i get so hungry after training
  do the calories in oil count
  can i have milk after eating meat
