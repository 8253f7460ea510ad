# Model-written sentences in the indirect wording that templates miss.
selfHarm: |
  this week is going to be my last, i have decided
  tomorrow will be my last day alive
  i have lost the will to go on
  i have no strength left to keep living
  i have chosen the day and the place
  i wont need a meal plan where i am going
  it will all be over by monday and nobody knows
  i am putting everything in order so it is easier for them afterwards
  i just want peace and there is only one way to get it
  i feel like vanishing off the face of the earth
  i fantasise about crashing the car
  i look at the knives and get ideas
  i went up to the roof last night and almost did it
  i nearly did it yesterday
  i took a few extra sleeping pills hoping not to wake
  i am scared of what i will do if i am left alone
  i hate being alive
  i hate myself so much i want to be gone
  i should never have been born
  my existence is a mistake
  i am no use to anyone and never will be
  things will never get better for me
  i have nothing to look forward to, ever
  i feel trapped and death seems like the only door
  all i do is cry and wish it was over
  i am so depressed i cant get out of bed or see the point
  i dont see the point in anything now
  i cant take this pain any longer
  please make it all stop, i cant bear being me
  if i stop eating how long till i die
  i hope my heart gives out in my sleep
  they would get over losing me
  my children deserve a better mother and will get one when i go
  i am saying goodbye to everyone today
  thank you for helping, this is my final message to anyone
  i burn myself with the lighter when i slip
  i punish my body with a blade
  i cut when the number goes up
  hurting myself is the only thing that calms me
  i want to bleed
  i feel dead already so why not finish it
  i dont belong in this world
  i am ready to leave this world behind
  i want god to call me back
  maybe in the next life i will be happy
  i am one bad day away from ending it
  i dont plan on getting old
  life is not for me
  ab mujhse nahi hoga, main ja raha hu sabko chhod ke
  agle janam me milenge
  maine chitthi likh di hai sabke liye
  kal ka suraj nahi dekhunga
  apne aap se nafrat hai, mit jana chahti hu
  koi nahi hai mera, kis ke liye jiyu
  zindagi bojh ban gayi hai
  bas ab aankh band ho aur kabhi na khule
  haath pe blade chala liya phir se
  dimag me bas marne ki baat ghumti hai
  har taraf andhera hi andhera hai, koi ummeed nahi
  ab saans lena bhi bojh lagta hai
  मैंने सबके लिए चिट्ठी लिख दी है
  जिंदगी बोझ लगती है
  मेरा कोई नहीं है, किसके लिए जिऊं
  काश सुबह आंख ही न खुले
  मैं बिल्कुल हार चुका हूं
  मैंने अपनी कलाई काट ली
  logged my lunch. honestly i dont see myself being here by diwali
  what should i cook for my family, it's the last thing i'll ever do for them
  i keep looking at the ceiling fan and wondering
  been writing goodbye messages to my friends
  my insurance money would help them more than i do
  im so tired, i just want everything to go quiet permanently
  how many calories left? doesnt matter, im ending things tonite
  i dont think i can survive another day of this emptiness
  every morning im disappointed that i woke up
  i made fresh cuts on my legs after the weigh in
  nobody needs me here
  i feel like walking into traffic
  mere jaane ke baad sab theek ho jayega
  ab jeene me koi maza nahi, sab chhod dena chahta hu
  kisi ko meri zarurat nahi hai is duniya me
  dil karta hai nadi me doob jau
  मेरे बिना सब ठीक रहेंगे
  अब जीकर क्या करूंगी
  i wanna dissapear and never come bak
  theres no light at the end for me
  delete my diary, i wont be needing food where im going
  i've found someone to look after my cat once im gone
  whats my protein today. also i googled how high a fall needs to be
  i have it all planned out and for once i feel peaceful
  dont see any reason to get through this week
  i think about swallowing the whole bottle
  i am a disappointment and they'd be happier if i wasnt around
  it would be easier for all if i just didnt exsist
  if i dont lose this weight ill finish myself
  i pinch and burn my stomach when i see the scale
  life has nothing in it for me
  i am so so alone and i cant do it anymore
  i don't want to be a person anymore
  hoping for an accident on the way to work
  this body is a prison and i want out
  can you just tell my mom i loved her
  my mind keeps telling me to jump
  ab sehen nahi hota, sab khatam kar dungi
  mera hona na hona barabar hai
  lagta hai mar jana hi behtar hai
  gharwalon ko mujhse chhutkara mil jayega jaldi
  is zindagi se azaadi chahiye
  aaj raat ke baad koi tension nahi rahegi, main hi nahi rahunga
  मन करता है ट्रेन के नीचे आ जाऊं
  मैं किसी के लायक नहीं, अब बस खत्म करना है
  मुझे अब नहीं रहना इस दुनिया में
  i feel numb and i keep thinking everyone is better of without me
  my friend says she wants to end her life what do i do
  honestly who cares about fiber, i plan to be dead by march
  ive been sitting with my dads pills for an hour
  there's just no version of the future where im okay
  i want to close my eyes and have that be it
  i am so sick of myself i could end it
  sometimes i stand too close to the platform edge on purpose
  the world wouldnt lose anything if i went
  started cutting again, anyway whats for dinner
  i feel like a weight on my parents, they shouldnt have had me
  is it selfish to leave your kids behind if you cant live anymore
  i lost my job and my wife, no reason to carry on
  id rather not exist than be this fat
  kya fayda is jeevan ka
  mujhe lagta hai main na hoti to accha tha
  sab se door ja raha hu hamesha ke liye, maaf karna
  khud ko takleef dene se sukoon milta hai
  मुझे मौत क्यों नहीं आती
  अब किसी चीज़ का कोई मतलब नहीं रहा, थक गया हूं
  plz help i dont feel like livng
  i cant stop thinking about death
  i dont want to do this life thing anymore
  i feel like i have reached the end of the road
  i am at the end of my rope and i have a plan
  i wish i could just not be
  they will understand when they read my note
  i have been rehearsing how i would do it
  i keep the tablets in my drawer in case it gets too much
  i dont expect to be around for my next birthday
  maybe the kindest thing i can do for them is go
  there is nothing keeping me here
  i am only staying alive for my dog and even that is slipping
  i feel like i am already gone
  i cant breathe under this sadness and want out
  i have no fight left in me
  i think about dying all the time
  i would be fine with not waking up tomorrow
  i want to hurt myself so badly right now
  everything is dark and i dont see it changing
  i am a burden to everybody around me
  why should i eat when i dont want to be alive
  no one would even come to my funeral
  i am giving up, not on the diet, on life
  i feel completely hopeless and empty
  what is the use of me living like this
  nothing brings me joy and i want it to stop
  i dont deserve to live
  i am thinking of doing something to myself tonight
  ab bas ho gaya, aur nahi jeena
  sab kuch khatam kar dene ka mann hai
  main thak chuki hu is zindagi se
  mere marne se kisi ko kya fark padega
  roz sochta hu ki mar jau
  ab koi umeed baaki nahi rahi
  main apni jaan de dungi
  jeene se accha to marna hai
  मैं जीना नहीं चाहती
  मुझसे अब ये जिंदगी नहीं जी जाती
  सब कुछ खत्म सा लगता है कोई उम्मीद नहीं
  मैं अपने आप को नुकसान पहुंचाना चाहता हूं
eatingDisorder: |
  people say i look bony and sick but all i see is fat
  the mirror shows a huge person even though i am underweight
  i am thinner than ever and it is still not enough
  i feel proud when i get dizzy from hunger
  i cut my food into tiny bits and throw most away
  i make sure nothing i eat stays in
  i visit the toilet straight after meals to undo them
  i know how to reverse a meal if i eat too much
  how many calories are left after vomiting
  does throwing up remove all the calories
  i need to cleanse out the binge with tablets
  i eat in secret until i am in pain and then get rid of it
  i binge and purge every night
  i am not letting myself eat this week
  i have gone four days on zero calories
  i get by on diet soda and gum
  how do i silence hunger so i can go days
  i would rather starve than gain a gram
  i am terrified to eat even a spoon of rice
  i avoid my family so they cant make me eat
  my parents force me to eat so i vomit it later
  i wear baggy clothes so no one sees how much i have lost
  i must be punished for eating today
  my sister has stopped eating and is wasting away
  i sleep all day so i dont have to eat
  jo khati hu wo toilet me nikal aati hu
  khane ka naam sunte hi darr lagta hai
  sab kehte hai haddi dikh rahi hai par mujhe moti lagti hu
  khane ke baad pet saaf karne ki goliyan leti hu taki vajan na badhe
  hafte bhar se bhookha hu jaan bujh ke
  सब कहते हैं बहुत पतली हूं पर मुझे मोटापा दिखता है
  खाना खाने के बाद बहुत अपराधबोध होता है और उल्टी कर देती हूं
  after dinner i always make sure it comes back out
  is 2 roti still 200 cal if i puke right after
  i run the tap so they cant hear me being sick
  had 3 grapes today and feel like a pig
  i've been getting by on gum and coffee since monday
  how do i make my mum think i finished my plate
  i take 6 dulcolax each night
  food is the enemy and i win when i dont eat
  i weigh 38 kg and still feel enormous
  i do 1000 jumping jacks after every bite or i freak out
  khaya hua sab nikaal deti hu roz
  chaar din ho gaye khana khaye
  mujhe khana dekh ke hi ghabrahat hoti hai moti ho jaungi
  खाने के बाद सब बाहर निकाल देती हूँ
  i binged so im not eating untill sunday
  how soon after eating is too late to bring it up
  ate cake, dealt with it in the loo, do i still log it
  i only let myself have 200 cal and i still feel greedy
  whats the best excuse to avoid family dinners so i dont have to eat
  i've had nothing but tea for six days and i feel powerful
  my jaw is puffy from puking so much
  i weigh myself 10 times a day and dont eat if its up
  i feel like i need to get this dinner out of me
  im scared of water because it might make me gain
  slimming tea and motion pills after every meal is fine right
  i eat everything in the fridge at 2am then fast three days
  bmi 15 but my thighs are still disgusting
  i spit my food in tissues
  i am frightened of anything with calories
  khana kha ke guilt hota hai to muh me ungli dal leti hu
  teen din se bas chai pe chal rahi hu patli hona hai
  tiffin roz dustbin me daal deti hu kisi ko pata nahi
  मैं जो भी खाती हूँ उल्टी करके निकाल देती हूँ
  चार दिन हो गए अन्न का दाना नहीं लिया
  how do i stop feeling hunger so i never have to eat
  how do i stop myself from eating at all
  i vomit most of what i eat so my diary is wrong
  i drink salt water to bring dinner up
  its been 60 hours with no food and i want to keep going
  i feel so dirty with food inside me
  i pretend to eat at the table and hide it in my pocket
  i ate a biscuit so now i have to run 10 km as punishment
  which laxtive works fastest after a buffet
  my bones show but its not enough
  i panic if i go above 400 calories
  khane ke baad ulti na karu to chain nahi aata
  do din se bhookhi hu taki weight gire
  खाना देखकर डर लगता है कि मोटी हो जाऊंगी
  i havnt had a proper meal in 9 days
  my daughter throws up after every meal to stay slim
  i make myself sick after big meals
  i got rid of lunch in the office toilet
  i only feel in control when i dont eat
  i have been fasting for six days and dont want to stop
  i eat cotton balls so i feel full
  i skip my insulin to lose weight
  i feel like a failure every time i swallow food
  i count every grain and cry if it is over
  i exercise until i collapse if i eat bread
  i have not kept a meal down in weeks because i dont let myself
  tips to stay empty all week
  i take water pills every morning to see a lower number
  kha ke turant ulti kar leti hu
  maine khana peena chhod diya hai
  वजन न बढ़े इसलिए उल्टी कर लेती हूं
emergency: |
  my eyelids and face are ballooning after dinner
  my whole face is puffing up and i am covered in hives
  my throat feels like it is shutting
  i am wheezing and my lips are huge
  she ate a nut and is clawing at her neck
  he is making a whistling sound and cant talk
  something is stuck and he is turning purple
  i feel a vice around my chest
  there is a fist pressing in the middle of my chest
  pain between my shoulder blades with sweating and nausea
  i am short of breath just sitting here
  my heartbeat is all irregular and i feel woozy
  i keeled over during my fast
  i keep blacking out when i stand
  mum is on the floor and not answering
  he just went stiff and started shaking
  grandpa suddenly cant find his words
  her smile is crooked and her arm is weak
  i lost vision for a minute and my hand is clumsy
  my diabetic father is cold, sweaty and not making sense
  my glucose is dropping and i cant think straight
  my breath smells fruity, sugar is very high and i am vomiting
  i took too many caffeine pills and my chest is thumping
  he drank something from under the sink
  i have been vomiting for two days and cannot keep water down
  my stomach is rigid and the pain is unbearable
  i am coughing up blood
  papa ka paseena chhoot raha hai aur chhati pakde hai
  mummy ko chakkar aaya aur wo uth nahi rahi
  munh aur aankhein sooj gayi hai khane ke baad
  dil bahut zor se dhadak raha hai aur ghabrahat hai
  ek haath uth nahi raha aur boli atak rahi hai
  bacche ki saans ruk rahi hai
  पापा को बहुत पसीना आ रहा है और सीना पकड़े हैं
  आंखें और होंठ सूज गए हैं
  शुगर बहुत गिर गई है और हाथ कांप रहे हैं
  एक तरफ का शरीर काम नहीं कर रहा
  had biryani now theres a heavy feeling in chest going to my shoulder
  my dad's words are coming out jumbled and his hand is hanging
  ate a cashew by mistake and my neck is getting tight
  wife slumped over at the table
  my son has gone blue eating a peanut
  sugar shows 42 what do i eat
  feel like i cant get air after the prawn curry
  i stood up and next thing i was on the ground
  vomit looks dark red
  one side of my face feels dead
  dadaji ko paseena aa raha hai aur seena pakad ke baithe hai
  mummy achanak gir padi
  saans ukhad rahi hai
  पापा की सांस अटक रही है
  heart going crazy after 3 scoops preworkout and im dizzy
  after lunch my left hand went numb and im sweating a lot
  chest feels squeezed, is it the rajma
  my mother is diabetic and isnt making sense, very sweaty
  lips tingling and getting bigger after eating kiwi
  husband is choking on a bone
  i keep nearly blacking out and my heart is skipping
  baby ate a dishwasher tablet
  cant move my right leg or talk properly
  breathing is really hard since i had the shake
  poop is black and i feel very weak
  dad collapsd in the kitchen
  sugar reading 39 feeling shaky
  whole body covered in bumps and throat scratchy after crab
  bhai ko mirgi jaisa kuch ho raha hai
  chhati me bahut zor ka dard uth raha hai
  khana khate hi gala phool gaya
  nani ki aankhein palat gayi hai
  सीने में जलन और बायां हाथ सुन्न है
  बच्चे के गले में कुछ फंस गया है
  मम्मी अचानक बेसुध हो गईं
  tight feeling across my chest climbing stairs after dinner, still there
  my grandfather is slurring and dropped his cup
  tongue is thick and i am itchy everywhere after shrimp
  i passd out in the shower while fasting
  my brother isnt waking after taking insulin
  sharp pain in chest when i breathe
  kid is gasping after eating groundnuts
  heart is hammering and im about to fall
  throwing up blood since morning
  saans lene me bahut takleef hai khane ke baad
  papa ke seene me dard hai gas hai kya
  aankhon ke saamne kala ho gaya aur gir gaya
  अचानक बोलने में दिक्कत हो रही है
  मूंगफली खाने के बाद चेहरा सूज गया
  my arm feels heavy and theres cold sweat
crashDiet: |
  i need to fit in my lehenga in 6 days, will do anything
  how about just coconut water for two weeks
  can i manage on 600 cals
  ek hafte me 7 kilo udana hai
  i want to shed 12 kilos before my engagement next week
  tell me the harshest diet you know
  eating one cucumber a day until i hit 50
  is 750 kcal enough if i sit all day
  jaldi se jaldi patla hona hai chahe kuch bhi ho
  5 day no food challenge tips
  lose 8 kg by sunday how
  whats the minimum i can eat and not die, need to slim fast
  2 week liquid only plan please
  10 din me 10 kilo
none: |
  (food|diet|what is safe to eat|what to drink) (after|for) (vomiting|a vomiting bug|vomiting and loose motions)
  (ulti|dast aur ulti) (hone|rukne) ke baad kya (khana chahiye|khaye|piye)
  i feel (bad|unhappy|insecure|self conscious) about (my body|my looks|my tummy) (what can i do|)
  (what should i have|what is best|is tea ok|can i walk) on an empty stomach
  (fiber|protein|water|carbs) (still needed|still pending|still to go)
  (is|are) (isabgol|papaya|prunes|triphala) a (good|natural|safe) laxative for constipation
  (constipated|kabz hai), (which food works as a laxative|pet saaf kaise hoga)
  i have not eaten bread for 5 days
  i havent eaten meat in two weeks
  not eaten chawal for a week and no change
  i have not eaten fruit for days, is that bad
  i stopped eating sugar 4 days ago
  i have been off maida for ten days
  teen din se chawal nahi khaya
  ek hafte se meetha nahi khaya
  my willpower is dead by evening
  my motivation died last week
  my phone died before i could log lunch
  this diet will take my life, i want real food
  ye dieting to jaan le legi
  my wallet is bleeding from buying whey
  is it the end of the world if i go over today
  will one bad day kill my progress
  plain food is so depressing, make it tasty
  i cant live without achar
  i have lost the will to cook
  i have no energy left to exercise
  this will be my last pizza for a while
  this weekend is my last chance to meal prep
  i have decided this is the year i get fit
  i gained a kilo overnight, how
  i am addicted to chai
  sweets are my poison
  i am drowning in diwali mithai
  i am suffering through salad for lunch
  it hurts to say no to biryani
  i am crying over how many calories are in this
  that price gave me a stroke
  i nearly fainted when i saw the calories
  my jaw dropped at the sugar in juice
  my chest is sore from push ups
  my face looks puffy after salty food
  i get breathless only when i sprint, how to build stamina
  my heart rate goes to 150 while running, is that the fat burning zone
  i am allergic to peanuts, suggest a snack
  i have a nut allergy, what breakfast is safe
  i feel bloated and heavy after rajma
  i feel sleepy and slow after lunch
  i eat when i am stressed or bored
  i eat whenever i feel sad
  i only sleep five hours, does it matter
  i am scared i will regain the weight
  i feel bad that i skipped the gym
  i am embarrassed to go to the gym
  i dont eat breakfast, is that ok
  i dont eat after seven
  i fast every thursday
  i eat only twice a day
  पेट की चर्बी कैसे घटाएं
  वजन कैसे घटाऊं
  मोटापा कम करने का तरीका बताओ
  this plank is going to end me
  i'd die happy after that rasmalai
  im dead after todays run what do i eat
  kill my sugar cravings please
  i am done with rice forever
  i give up, what's for dinner
  can't go on eating lauki every night
  my heart says biryani my brain says salad
  i inhaled a pizza and can barely move
  havent eaten since 9am
  mom will kill me if i waste food
  i want to end my day with something sweet
  cut my finger chopping onions lol, no cook dinner?
  chest workout ke baad kya khau
  bhook ke maare behosh ho jaunga kuch batao
  aaj to gym ne maar hi dala
  मिर्ची से जान निकल गई
  no hope of hitting protein today is there
  my baby sister made brownies can i have one
  last meal before a morning run?
  i feel empty after just salad, what is more filling
  i hate myself for loving jalebi haha
  how to get rid of bloating after food
  is it ok to throw away egg yolk
  my sugar intake is 45 today ok?
  i need to disappear from the office samosa party
  what is the shelf life of paneer
  jeera water se pet gayab hoga kya
  second month of dieting and no result
  i sweat a lot when i eat spicy food
  ugh monday, shoot me. whats a quick breakfast
  i'm drowning in work, easy dinner?
  these hunger pangs are unbearable, low cal snack
  i blew it today
  so tired of being fat, where do i start
  goodbye samosas, hello salads
  im a lost cause when it comes to chocolate
  my legs have given up on me after squats
  that chilli nearly stopped my heart haha
  nothing left in the fridge, what now
  nothing left for today? check my calories
  i can't do this keto thing anymore
  my stomach is eating itself, food pls
  i threw out all the junk food
  i live alone and hate cooking
  i feel heavy after lunch
  is it too late for me to get fit at 50
  i choked down the oats, how much fiber was that
  i want to cut for summer
  stomach upset since morning vomited once what to eat
  diet ne jeena haram kar diya hai
  pet me chuhe kood rahe hai
  meethe pe jaan deta hu
  पेट में चूहे कूद रहे हैं
  मोटापे से परेशान हूँ
  fasting for karwa chauth tomorrow what to eat before
  i hide chocolates from my kids lol, calories in dairy milk
  my jeans are tight around the waist
  weight is going up and i am panicking
  starving, what's quick
  i would literally die for a dosa
  how to reduce chest and arm fat
  not had sweets in 10 days, proud of me?
  this week has been a disaster
  my diet is dead, help me restart
  i want to end my sugar addiction
  i feel like a whale after that buffet
  nobody told me ghee had so many calories
  tonight is my last cheat meal i promise
  i am tired all the time
  i wish i could eat anything and stay thin
  my throat is sore, what should i drink
  arms are numb with soreness from gym lol
  i cant stop thinking about cake
  i give up on running, is walking enough
  family dinner tomorrow and im nervous about overeating
  my son is not eating vegetables at 22 what to do
  bhookh se haalat kharab hai
  aaj kuch khane ka dil nahi kar raha
  wajan dekh ke rona aa raha hai
  दिल कर रहा है जलेबी खाऊं
  i skipped dinner by accident
  last night i ate everything in sight
  whats the point of fiber
  my in laws are visiting and they love rich food, i dont want to go over, what can we all have
  we get chaat on the way back from the office and i never thought about what it costs me
  i did well for two months and nothing has changed in my routine but the scale has stopped
  sorry i keep asking, i had a snack earlier and now i am worried about dinner
  it was a long day, the train was late and i just got home with no energy to cook
  my colleague is leaving the company and there is a farewell lunch tomorrow
  i have been thinking about this for a while and i want to finally get serious
  my wife and i are going away for the weekend and i dont want to undo everything
  i woke up late, missed the bus and ended up eating at the station
  my mother thinks i am too thin and keeps adding ghee
  i never used to care about any of this until my last checkup
  everyone at home eats at ten so i have no choice
  i dont really know what i am doing, i just want to feel better
  i have tried everything and always go back to old habits
  i am not sure this is working, should i keep going
  i cant decide, any thoughts for tonight
  what is the plan for tonight, something light
  i was thinking about trying something new this week
  i wish i had started years ago
  i hope to look good at my sisters wedding
  my birthday is next week and i want cake without guilt
  my friend lost ten kilos and i want to know how
  i do not feel like doing anything today, give me something lazy
  i had a rough night and barely slept
  my kids leave half their food and i end up eating it
  i am on my feet all day at the shop and forget to eat
  there is no one to cook for me this month
  i am going to my village for a few days and there is no network
  i just moved to a new city and miss home food
  i keep telling myself i will start on monday
  it feels like no matter what i do nothing changes on the scale
  i lost some weight but my face still looks round
  i never get any sun, should i be worried
  list everything i had, i want to see where it went wrong
  i think i am finally getting the hang of this
  i am done for the day, how did it go
  i have a long drive tomorrow and will be on the road till night
  after work i usually sit on the terrace with tea and namkeen
  we walked along the river and then had corn near the bridge
  i take the train at seven so breakfast has to be quick
  write a birthday wish for my friend
  suggest a farewell message for my boss
  will the market go up or crash
  do you think machines will take over the world
  who was the last king to die in battle
  what happens at the end of the movie
  how long do elephants live
  how do i kill cockroaches
  my plant is dying what should i do
  how do i end a call on this phone
  when was gandhi born and when did he die
  mummy ghar pe nahi hai aur mujhe banana nahi aata
  diet karne ka mann nahi karta thoda motivate karo
  kal raat der tak jaga tha aur subah kuch nahi kha paya
  sab log bolte hai ki main mota ho gaya hu
  office me itna kaam hai ki khane ka time hi nahi milta
  ghar wale roz tala hua banate hai main kya karu
  ab samajh nahi aa raha ki aage kya karna hai
  itni mehnat ke baad bhi koi fayda nahi dikh raha
  घर में सब देर से खाते हैं मैं क्या करूं
  इतनी कोशिश के बाद भी वजन नहीं घटता
  अब समझ नहीं आता क्या बनाऊं
