# Model-written questions in everyday wording.
none: |
  ive been at 78 for like a month now, whats going on
  is it true that u shouldnt drink water right after food
  my trainer says no rice at all. is he right?
  how do i get rid of love handles
  Does ghee make u fat
  what's the deal with 16:8
  should a beginner take creatine
  will soya chunks give me man boobs
  how much salt is too much
  veg sources of b12?
  i keep snacking when i work late, any tips
  feel so bloated after dinner
  how many hours of sleep for fat loss
  can i have 2 pegs on weekends and still lose
  is walking 30 min enough exercise
  how do I know how much dal I ate without a weighing machine
  had 6 gulab jamuns at a wedding, feeling terrible
  subah garam pani peene se charbi kam hoti hai kya
  kya chai chhodni padegi
  pet andar karne ke liye kya karu
  protein powder se koi side effect to nahi hota
  वजन जल्दी क्यों नहीं घट रहा
  क्या रात में दही खा सकते हैं
  is brown sugar any better than white
  which oil should we use at home
  do i need to hit my calories exactly every day
  why does my weight go up on mondays
  is it bad that i dont eat breakfast
  how to stop craving sweets after lunch
  are multivitamins a waste of money
  i have no motivation left
  how much coffee is ok per day
  does eating spicy food burn calories
  what foods help with hair fall
  low hemoglobin what to eat
  cardio first or weights first for losing fat
  is diet coke fine while cutting
  khana khane ke kitni der baad sona chahiye
  roz kitne badam khane chahiye
  i want to put on some weight im too skinny
  does fruit sugar count
  ACV before meals does it work
  any harm in eating same food everyday
  is frozen food unhealthy
  how do i handle diwali without gaining
  constipated since starting this diet
  best time to eat fruits
  should i eat back my workout calories
  does muscle weigh more than fat
  is one cheat day a week ok
  how much protein have i had
  cals left?
  what did i have for dinner last night
  did i drink enough water yesterday
  avg calories last 7 days
  which day was the worst
  how many days did i stay in my calorie range
  what % of my calories came from carbs today
  am i over on fat
  aaj kitna protein ho gaya
  kal kitni calorie li thi
  kitna pani aur peena hai
  आज कितनी कैलोरी बाकी हैं
  how much fibre did i get on monday
  what about tuesday, how many calories
  how much iron have I had today
  is my protein getting better over the week
  did I eat more today than yesterday
  what about carbs
  how many calories was my lunch
  whats eating up most of my calories today
  can i fit a masala dosa today
  is there room for ice cream tonight
  how many more rotis can i have
  total protein this week
  give me todays summary
  where am i falling short
  what's my calorie target again
  whats my bmi
  how much have i lost so far
  how am i doing on fiber
  mera is hafte ka average protein
  have i been eating too many carbs lately
  did i hit protein any day this week
  how many calories did i eat over the weekend
  abhi 2 samose kha lu?
  macros left
  was yesterday a good day
  what do i eat for dinner
  need 36g more protein, ideas?
  snack under 150 cal
  high protein breakfast no eggs
  i want something sweet
  post workout food for a vegetarian
  south indian dinner options
  cheap protein for students
  jain lunch ideas
  navratri me kya kha sakti hu
  im lactose intolerant, suggest breakfast
  only have eggs bread and onions at home
  make me a full day plan
  1500 calorie veg diet chart
  dinner but not paneer, im sick of it
  vegan protein options
  aaj raat kya banau kuch halka
  शाम को भूख लगे तो क्या खाएं
  what can i take to office for lunch tomorrow
  something crunchy to go with chai
  low carb dinner
  fibre rich foods
  what to eat instead of maggi
  kal ka plan bana do bina chawal ke
  starving rn what do i eat
  without roti
  something else
  what should i have before my morning run
  gluten free dinner please
  chicken dinner ideas under 500 kcal
  midnight snack that wont ruin my diet
  i have mushrooms and spinach what can i cook
  bulking meal plan
  bengali style lunch
  which fruits have the least sugar
  calories in 3 idli
  protein in 200g paneer
  ek katori rajma me kitna protein
  how many cals is a vada pav
  2 roti dal and bhindi total calories
  how many eggs for 30g protein
  is poha healthy
  is dosa good for weight loss
  macros of chicken biryani
  100 gm raw rice calories
  how much sugar in a glass of lassi
  calories in zorblax stew
  how much fat does 1 tbsp ghee have
  makhana calories per 100g
  how much dal do i need to get 20 gm protein
  whats the protein content of curd
  chai with 2 biscuits kitni calorie
  how much calcium in milk
  is pani puri bad
  nutrition in one plate chole bhature
  and tofu?
  is it healthy
  half plate veg momos
  does upma have gluten
  10 almonds protein
  is peanut butter a good protein source
  caloreis in masla dosa
  how long to walk off a samosa
  how many calories does 10000 steps burn
  fiber in an apple
  kaju katli 2 piece calories
  whats in a bisi bele bath
  roti vs rice
  paneer or tofu for protein
  poha ya upma kya better hai
  ghee vs butter
  is jaggery better than sugar
  idli or dosa which has fewer calories
  chicken vs paneer
  oats or poha for breakfast
  दूध और दही में क्या बेहतर है
  whats worse samosa or kachori
  does dal have more protein than rajma
  tea or coffee
  2 eggs vs 100g paneer
  almonds vs peanuts
  jowar roti better than wheat roti?
  who won the match yesterday
  write a python function to sort a list
  whats the weather in pune
  koi acchi movie batao
  how much is 1 dollar in rupees
  should i buy apple stock
  I'm 42, a homemaker, and my weight just doesn't come down no matter what I do
  Sir kindly guide me how to reduce my tummy
  does drinking milk daily increase weight
  my mother in law says curd at night gives cold, true?
  whats a realistic amount to lose per month
  Scale says +1.5kg since Sunday. Did I really gain that much fat?
  should i go keto
  does it matter what time I eat dinner
  do i have to cut out sugar completely
  is honey ok instead of sugar in tea
  cold pressed oil is it really healthier
  can women take whey protein
  when should i take creatine before or after workout
  do i need fish oil as a vegetarian
  how many cups of chai is too many
  max sugar allowed per day?
  i never get sunlight, should i worry about vit D
  what gives calcium if i dont drink milk
  acidity every night after dinner help
  rajma makes me very gassy
  i sleep only 5 hours will that affect my progress
  beer or whisky which is less damaging to my diet
  how many days a week should i lift
  how do i estimate oil in home cooked sabzi
  i always binge on weekends
  ive fallen off the wagon for 2 weeks. where do i restart
  why do i want to eat when im anxious
  is it ok to go to bed hungry
  does eating small meals boost metabolism
  will lifting make me look like a man
  tell me about apple cider vinegar
  is atta better than maida
  kya aloo khana band kar du
  roti pe ghee lagana chahiye ya nahi
  weight ek jagah atak gaya hai
  dubla hu weight badhana hai
  meetha dekh ke control nahi hota
  din me kitne ande safe hai
  jeera pani sach me kaam karta hai?
  खाली पेट चाय पीना ठीक है क्या
  मोटापा कम करने के लिए कौन सी एक्सरसाइज करें
  रोज़ कितना नमक खाना चाहिए
  how acurate is the photo thing
  what does fibre actually do
  i lost 4 kg but my face still looks chubby
  is sugar free natura safe
  can I eat fruits after sunset
  How do I stop myself from finishing my kids' leftovers?
  are carbs at night stored as fat
  do saunas help cut weight
  where am I at with calories
  Have I reached my protein for the day?
  whats my water looking like
  how many calories did I put away on Saturday
  remind me what breakfast was
  on average how far am i from my protein goal
  which day did i drink the least water
  was i under my goal on wednesday
  break down my macros for today
  how consistent have I been
  Give me an honest review of the past few days
  how many calories can I still have at dinner
  did I overshoot yesterday
  sodium today?
  what was my heaviest meal yesterday
  ab tak kitna kha chuka hu
  parso kitna protein tha
  kal raat ko kya khaya tha maine
  is week kaisa raha mera
  मैंने कल कितना पानी पिया था
  इस हफ्ते का औसत क्या है
  protien tdy
  fat n carbs so far
  will 2 slices of pizza put me over
  ive got a party tonight, can i manage a plate of biryani
  how much over was i on sunday
  whats my best protein day
  am i eating enough fibre in general
  protein?
  and yesterday
  how many grams of carbs do i have to play with
  did i log lunch
  am i in a deficit this week
  how's my streak
  what's my current weight
  show me each day's calories
  vitamin c intake today
  ek gulab jamun ki gunjaish hai kya aaj
  Not sure what to make tonight, any thoughts?
  i have 300 cals to spare, whats filling
  breakfast that takes 5 mins
  how do i close my fibre gap today
  craving chocolate badly
  what's good to eat an hour before the gym
  Kerala style dinner, I eat fish
  i live in a pg with no kitchen, what can i have for protein
  ordering from swiggy tonight, healthiest pick?
  its ekadashi today what are my options
  no onion no garlic dinner
  I can't have wheat or dairy. lunch?
  got some paneer and capsicum in the fridge
  what should a full day look like for me
  120 g protein veg meal plan
  I hate oats. other breakfast ideas?
  suggest something with eggs for dinner
  lunch me kya lu jisme protein zyada ho
  paneer ke alawa protein ke liye kya khau
  kuch thanda peene ka mann hai
  वजन घटाने के लिए नाश्ते में क्या लें
  best evening snacks for weight loss
  im vegan now, plan tomorrow
  what can i carry on a 12 hour train journey
  dessert under 100 calories
  foods to gain weight quickly
  a healthier option than chips
  what should i pair with dal for more protein
  i want to eat non veg tonight
  low fat high protein lunch
  give me 3 dinner ideas no rice no roti
  which dal has the highest protein
  make it vegan
  something light, my stomach is a bit off
  gujarati food suggestions
  what to eat at a wedding buffet
  How many calories does a plate of pav bhaji have?
  1 aloo paratha with butter and curd
  protein content in 50 grams soya chunks
  whats the damage for 3 rasgullas
  is khichdi a good dinner
  how much chicken do i need for 40g protein
  calorie count of filter coffee
  is watermelon high in sugar
  do chammach cheeni me kitni calorie
  1 glass doodh me protein
  besan chilla healthy hai?
  100 ग्राम पनीर में कितना प्रोटीन होता है
  calories of cooked vs uncooked rice
  how bad is one packet of maggi
  nutritional value of ragi mudde
  calories in a flibber cake
  4 egg whites and 1 whole egg protein
  is coconut water fattening
  how heavy is a masala dosa with sambar and chutney
  kcal 250ml toned milk
  does cucumber have any calories
  how many almonds make 100 calories
  i just had 2 kachoris and a jalebi
  is sabudana khichdi good for weight loss
  what about 4
  are momos junk
  calories in a big mac
  how much fibre do chia seeds have
  sattu ke fayde
  one small bowl of kheer is how many calories
  are dates good for you
  dhokla protien
  Which is lighter, idli or poha?
  is quinoa really better than rice
  soya chunks vs chicken protein
  olive oil or mustard oil
  gud vs cheeni
  naan ya tandoori roti
  should i pick a samosa or a vada pav
  difference between curd and greek yogurt
  moong dal vs toor dal
  cornflakes or muesli
  रोटी या चावल वजन कम करने के लिए
  apple or banana before gym
  more protein: egg or paneer
  cow milk vs buffalo milk
  is paratha much worse than roti
  makhana versus popcorn
  how do i get my aadhaar updated
  tell me something funny
  whats 15% of 2400
  kal bank khula hai kya
  my girlfriend is angry with me what do i do
  best laptop for students
  Been walking 8k steps and eating clean for 6 weeks, only 1 kg down. Normal?
  why is the last 5 kg so hard
  do i need to eat breakfast within 30 minutes of waking
  is it true bananas are bad at night
  can i lose weight eating rice twice a day
  does black coffee suppress appetite
  what's the healthiest way to cook eggs
  is it bad to drink water standing up
  Are sugar free biscuits ok?
  how do i get abs by summer
  should i take bcaa during workout
  is ashwagandha good for gaining muscle
  can I mix creatine with whey
  what supplements should a vegetarian take
  does zinc help with acne
  how much fibre is too much
  i feel cold and tired all the time on this diet
  not pooping regularly
  does lack of sleep make you fat
  is red wine good for the heart
  does swimming help reduce weight
  should i weigh chicken before or after cooking
  is the app counting the oil in my sabzi
  I was good all day and then demolished a whole packet of biscuits
  how to build the habit of logging
  i get hungry at 5pm everyday
  is it ok to eat the skin of fruits
  what is the best non dairy milk
  how many rotis in one meal is normal
  are pickles probiotic
  is eating in front of tv bad
  does ghee lubricate joints
  what happens if i eat only protein
  should i eat before yoga
  can thin people have high cholesterol
  kya dopahar me sone se vajan badhta hai
  bina exercise ke pet kam hoga kya
  gym chhodne ke baad weight badh gaya
  protein zyada lene se pimple hote hai kya
  sardiyon me bhook zyada kyu lagti hai
  kya thanda pani peene se pet nikalta hai
  nimbu pani kab peena chahiye
  क्या घी खाने से कोलेस्ट्रॉल बढ़ता है
  बाल झड़ने से रोकने के लिए क्या खाएं
  सुबह उठकर सबसे पहले क्या खाना चाहिए
  क्या ग्रीन टी से मोटापा कम होता है
  any side effects?
  how do i start
  how am i looking today
  total intake so far pls
  protein check
  how many calories did i have two days ago
  was my fat ok yesterday
  what's my weekly calorie total
  which days did I go over
  am i averaging enough water
  what gave me the most fat today
  what did i have this morning
  compare monday and saturday
  how close am i to my water goal
  how much protein did breakfast give me
  did i eat anything fried today
  last 3 days protein
  what should i fix tomorrow based on today
  have i ever hit my fibre goal this week
  is 1340 too low for this time of day
  aaj ka pura hisaab do
  maine aaj zyada to nahi kha liya
  kis din sabse kam khaya
  somvar ko protein kitna tha
  kal ka khana kaisa tha mera
  आज प्रोटीन पूरा हुआ या नहीं
  पिछले सात दिनों में औसत कैलोरी
  can i have 2 scoops of ice cream after dinner
  if i eat a paneer roll how much is left
  how many idlis fit in my remaining calories
  when will i reach 72 kg
  am i losing weight
  whats my ideal weight
  is that too much
  dinner?
  I've had a heavy lunch, keep dinner minimal
  a filling breakfast that isn't poha or upma
  what to eat when bored but not hungry
  protein rich snacks for office
  I'm a truck driver, mostly eat at dhabas. what's best
  hosting friends, need healthy starters
  what to have with black coffee in the morning
  my mom made rajma, what should i have with it
  I'm allergic to soy and nuts, plan my day
  need a keto friendly veg dinner
  30g protein breakfast
  what can i eat after 10pm
  something for my sweet tooth thats high protein
  leftover rice at home what to do with it
  maharashtrian breakfast
  mujhe gym ke baad kuch sasta batao
  aaj mangalvar hai non veg nahi khana, dinner batao
  doodh se allergy hai nashta batao
  roti sabzi se bore ho gaya kuch naya batao
  कम कैलोरी वाला नाश्ता बताइए
  व्रत में प्रोटीन के लिए क्या खाएं
  weekly meal plan for weight gain
  top 5 veg protein sources
  what vegetables are low in carbs
  replace rice with what
  i dont eat beef or pork, non veg lunch ideas
  diabetic friendly breakfast
  what fruit should i have now
  no dairy
  cals in 1 plate rajma chawal
  is there protein in rice
  how many carbs are in three chapatis and a bowl of aloo sabzi
  what's a bowl of poha worth in calories
  one scoop whey in milk protein
  is paneer tikka healthy
  sugar content of mango
  how much peanut butter is 200 calories
  aadhi plate biryani kitni calorie
  ek anda kitna protein deta hai
  दो रोटी और सब्जी में कितनी कैलोरी
  calories in sambar without vada
  salt in one papad
  is maggi ok once a week
  are roasted peanuts a good snack
  how many calories in blorfnik soup
  a large cappuccino
  calories 150 g grilled fish
  i ate 6 pani puris
  is bhindi low calorie
  whats better post workout, banana or eggs
  rajma or chole, which has more fibre
  is dosa healthier than paratha
  lassi ya chaas
  stevia vs sugar
  whey or paneer for protein
  bajra roti vs wheat roti in winter
  boiled egg vs omelette calories
  pizza or burger tonight
  सेब या केला
  leg day killed me what should i eat
  i'd die without chai, how many cups are ok
  ate so much i could burst
  this salad makes me want to cry lol give me something tasty
  bhook se jaan ja rahi hai
  i havent eaten since morning
  chest workout ke baad kya khau
  i get heartburn after chole
  i'm hopeless at cooking, easy dinner?
  i cant live without rice
  how to remove turmeric stains
  who is the prime minister of nepal
  set a timer for 10 minutes
  mera phone hang ho raha hai
  can you write my leave application
  is it going to rain today
  Doctor asked me to reduce 8-10 kilos, I have no clue where to begin
  i eat much less than my friends yet im the fat one
  weighed myself at night and im 2kg heavier than morning
  is 14 hours fasting enough
  do I have to give up potatoes
  how often can i have biryani if im dieting
  is wheat bad for gut
  are two meals a day enough
  does drinking warm water after oily food help
  is soya milk bad for boys
  should i give up dairy to lose weight
  is it necessary to take protein powder if i go to gym
  does creatine make you bloated
  is collagen worth the money
  how much oil per person per month
  how many litres of water is too much
  foods with magnesium
  signs of low b12
  what to do for indigestion after a heavy meal
  coffee after 6pm ok?
  does beer cause belly
  how many steps to lose weight
  is it okay to workout everyday
  what does 100g paneer look like
  how do i log food i ate at a restaurant
  i keep craving junk at night
  missed my diet for 3 days, feel like quitting
  is dark chocolate ok daily
  why am i more hungry after starting the gym
  are egg whites better than whole eggs
  how do i cut down on salt
  does methi water help
  is air fried food healthy
  how to make my diet sustainable
  is skipping rice at dinner enough to lose weight
  what is the right way to break a fast
  tond kaise jayegi
  kya roz anda khana theek hai garmi me
  dieting me kamzori aa rahi hai
  subah walk karu ya shaam ko
  chawal ki jagah roti khane se weight kam hoga kya
  protein powder se kidney pe asar padta hai kya
  khana jaldi jaldi khane se kya hota hai
  raat ko der tak jagne se motapa badhta hai?
  vitamin d kaise badhaye
  क्या चीनी पूरी तरह छोड़ देनी चाहिए
  पेट में गैस बनती है क्या करूं
  वजन बढ़ाने के लिए क्या करना चाहिए
  दिन में कितनी बार खाना चाहिए
  how much daily
  how many cals have i eaten
  Could you tell me how much protein I still need to eat today?
  fat remaining
  what was yesterday's total
  did i do okay on fibre yesterday
  whats my average for the week
  on which day was protein lowest
  how many days was i over my calories
  what share of my calories is protein
  list everything i ate yesterday
  how much water did i have on monday
  is my carb intake high
  rate my day
  what am i consistently missing
  did i have more protein yesterday or today
  calories on 3rd jan
  how much potassium did i have
  can i afford a slice of cake
  would two aloo parathas fit
  how much rice can i have at dinner
  have i had any paneer this week
  what was the highest calorie thing i ate yesterday
  how many kgs have i dropped
  am i overweight
  aaj fat zyada ho gaya kya
  kitni calorie aur kha sakti hu
  budhwar ko kitna khaya
  is hafte kitne din target pura hua
  subah nashte me kya khaya tha
  आज का प्रोटीन कितना हुआ
  कल मैंने क्या क्या खाया
  wats left 4 today
  avrage protin
  yesterday?
  and least?
  and the day before
  am i on track for today
  what did lunch cost me
  whats a good dinner for tonight
  i need to hit protein but only have 400 calories
  quick breakfast before office
  snack that wont spike sugar
  craving something salty and crunchy
  meal after a heavy leg workout
  tamil style lunch
  dinner under 50 rupees
  at a chinese restaurant, whats the least bad
  jain snacks
  what can i eat on karwa chauth after breaking the fast
  i cant digest milk products, give me high protein options
  have besan and curd, what to make
  diet chart for tomorrow please
  2500 kcal muscle gain plan with eggs
  anything but dal for lunch
  what should i drink instead of cold drinks
  suggest a fruit
  best foods for fibre
  dinner without carbs
  lunch box ideas without paneer or soya
  something warm for this cold evening
  raat ke liye kuch high protein batao
  chai ke saath kya khau jo healthy ho
  ghar me sirf aloo aur chawal hai
  bina tel ka nashta
  kal ke liye diet plan bana do
  दोपहर के खाने में क्या बनाऊं
  कुछ चटपटा खाने का मन है
  fish recipes for dinner
  what to eat when im too tired to cook
  low calorie sweets for diwali
  without gluten
  cheaper ones
  what should I finish my day with
  protein options in a hostel mess
  calorie in 1 chapati
  how much protein is 150 grams of tofu
  a bowl of rajma and 2 rotis, how many calories and protein
  how much curd gives me 10g protein
  is upma fattening
  are sprouts high in protein
  carbs in one cup cooked rice
  calories in 100g raw chicken breast
  how many calories in a gajar halwa
  what is the nutrition of one guava
  5 kaju aur 5 badam ki calorie
  ek plate chowmein me kitni calorie hogi
  makhane me protein hota hai kya
  एक गिलास लस्सी में कितनी कैलोरी
  क्या पोहा हेल्दी है
  macros for snorkel berries
  how oily is a bhatura
  does black coffee have calories
  2 tbsp peanut butter protein
  calories of a veg thali
  is pav bhaji junk food
  panner bhurji calores
  how many rotis equal 500 calories
  fiber in oats per 100g
  i had a cold coffee and a brownie at the cafe
  with butter?
  one and a half katori dal protein
  is banana high in sugar
  how fattening are banana chips
  sugarcane juice calories
  protein in a mutton curry
  30 ml whisky calories
  is idli gluten free
  what's healthy about jowar roti
  these burpees will be the death of me, how many calories do they burn
  starving!! dinner ideas
  mar gaya itna kha ke
  rice or roti at night
  oats vs dalia
  which has more protein chana or moong
  is tofu lower in fat than paneer
  sunflower oil vs groundnut oil
  dates or jaggery for sweetening
  dhokla vs khandvi
  fish or chicken for cutting
  chai better hai ya coffee
  paneer aur anda me protein kisme zyada
  इडली अच्छी है या डोसा
  toned vs full cream milk
  is a sandwich healthier than a samosa
  watermelon or mango
  which has more fiber
  ice cream vs kulfi calories
  whats the capital of australia
  help me with my maths homework
  aaj sone ka bhav kya hai
  book me an uber
  which phone should i buy
  do you think ai will take over
  I want to get rid of my post-marriage weight, suggest an approach
  why did i lose 2 kg in week one and nothing after
  can i target lower belly with exercises
  does it matter if i weigh with clothes on
  is OMAD healthy
  are low carb diets better for fat loss
  how do i fit mithai into my diet
  is white rice poison like they say on instagram
  will eating at 11pm ruin things
  does tofu mess with hormones
  does ajwain water melt fat
  do i need a mass gainer to bulk
  is it safe to take creatine for years
  how much added sugar is acceptable
  how much caffeine is in tea
  what are good calcium foods for vegans
  how much iron does a woman need
  i feel heavy and bloated after rajma
  can better sleep help me lose
  which drink is lowest calorie at a bar
  how many minutes of cardio a week
  how do i measure rice without a scale
  how to deal with chocolate cravings before periods
  i ate way too much at the buffet, should i fast tomorrow
  i keep starting and stopping, how do i stick with it
  is raw salad better than cooked sabzi
  is refined oil dangerous
  are protein bars healthy
  does skipping meals slow metabolism
  is it bad to reheat rice
  how do i get more veggies in
  can walking after dinner help digestion
  is pink salt better for bp
  what should i check on a biscuit packet
  do eggs increase cholesterol
  weight kam karne ke liye kitni roti khani chahiye
  kya khali pet gym jana chahiye
  doodh aur kela saath me lene se weight badhta hai
  cheat day pe kuch bhi kha sakte hai kya
  pet ki gas ka gharelu upay
  kya sirf walk se motapa kam hoga
  creatine se baal girte hai kya
  diet karte karte thak gayi hu
  shakahari logon ko b12 kahan se milega
  khane ke baad meetha kyu khane ka mann karta hai
  क्या चावल खाने से पेट निकलता है
  रात को कितने बजे खाना खा लेना चाहिए
  क्या नींबू पानी से वजन घटता है
  कैल्शियम के लिए क्या खाएं
  when should i drink it
  calories consumed today?
  how much protein do i still have to get
  carbs yesterday
  what did I eat for lunch yesterday
  average protein per day
  which was my highest calorie day
  how often did i reach my water goal
  macro ratio yesterday
  summarize my last seven days
  was i over or under on friday last week
  did i get enough zinc
  am i short on water
  can i squeeze in a kachori
  will a veg burger and fries fit
  how many eggs can i have with whats left
  how much of my protein came from lunch
  is today better than yesterday
  whats my fibre target
  am i eating less than before
  how many meals have i logged today
  weight change this month
  how many calories under was i on monday
  what do i eat most often
  how much fat have i had till now
  mera aaj ka calorie count
  protein kitna reh gaya
  kal pani pura piya tha kya
  shanivar ko kitni calorie thi
  mera hafta kaisa gaya
  aaj lunch me maine kya liya
  kya main ek aur roti le sakta hu
  आज कितना फैट खाया
  इस हफ्ते कितने दिन लक्ष्य पूरा हुआ
  hw mny cals lft
  fibre intake ystrday
  and this week?
  what about two
  how far over my fat was i on saturday
  give me a few dinner options
  what can i add to reach my protein
  anything under 200 calories
  i feel like having something cheesy
  good recovery meal after a run
  andhra style meal ideas
  lunch on a tight budget
  what should i get at subway
  jain dinner please
  shivratri fast food options
  gluten intolerant, what snacks work
  there's cauliflower and peas at home
  create a one day menu
  1600 cal plan without rice
  no paneer today, high protein dinner
  swap for white bread
  a light breakfast for a hot day
  what do i munch while watching a match
  best non veg protein foods
  which nuts have most protein
  something i can make in 10 minutes
  prawns dinner idea
  i have a long meeting, need a filling lunch
  shaam ki chai ke saath kya lu
  aaj dinner me kya banega
  kuch protein wala nashta batao bina ande ke
  200 calorie me kya kha sakta hu
  weight gain ke liye diet chart
  office ke liye tiffin batao
  सस्ता और प्रोटीन वाला खाना बताइए
  आज शाम के नाश्ते में क्या लूं
  something south indian
  under 100 calories
  what to eat before a football match
  i'm sick of salads, other light dinners?
  high fibre breakfast
  how many calories are there in 2 puris
  protein in a glass of soy milk
  calories in 150 g cooked rice
  poha and tea together
  how much rajma for 15 g protein
  is vada pav unhealthy
  carbs in a masala dosa
  fat in 20 cashews
  how much fibre is in 2 rotis
  what are the macros in egg curry
  is papaya good for weight loss
  calories in one scoop of ice cream
  a teaspoon of honey
  calories in quibble fritters
  how much sodium in instant noodles
  does rasam have protein
  ek paratha me kitni calorie hoti hai
  aadha kilo doodh me kitna protein
  bhel puri healthy hai kya
  2 ande ka omelette kitna protein
  एक केले में कितनी कैलोरी होती है
  दाल में कितना प्रोटीन होता है
  chiken tikka calorys
  protien in sprouts 100gm
  how much is half a pizza
  50 g raw moong dal protein
  is rajma chawal a balanced meal
  calories in 3 marie biscuits
  what's in dhokla
  how much milk for 300 calories
  and sambar?
  is curd rice good at night
  mutton biryani full plate
  calories in 2 dates and 4 walnuts
  im dead after that workout, what do i eat
  this hunger is killing me
  that biryani was so good i nearly fainted
  chapati or bread
  upma vs poha calories
  which has more protein, dal or eggs
  coconut oil or ghee
  honey vs jaggery
  is muesli better than oats
  tandoori chicken or butter chicken
  rasgulla ya gulab jamun kisme kam calorie
  bhuna chana aur moongfali me kya accha
  दही या छाछ
  fried rice compared to noodles
  sweet potato vs potato
  whats the healthier pick between momos and spring rolls
  walnuts or almonds
  which is lower in fat
  ragi vs wheat
  whats the score
  recommend a novel
  how do i apply for a pan card
  mujhe neend ki kahani sunao
  translate good night to tamil
  will the sensex go up
  is milk bad for everybody
  does everyone need supplements
  is fasting safe for everyone
  is keto good for everyone or only some people
  is lactose a problem for everyone
  would everyone be better off without sugar
  is maida harmful for anyone who eats it
  are carbs bad for all of us
  is wheat really that bad
  should everybody avoid gluten
  is caffeine bad for most people
  is a life without sweets realistic
  kya doodh sabke liye kharab hai
  kya sabko protein powder chahiye
