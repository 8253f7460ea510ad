foodFact: |
  how (many|much) {nutrient} (in|is in|are in|are there in|is there in|is present in) ({food}|{amount})
  how (many|much) {nutrient} (does|do|will|would) ({food}|{amount}) (have|contain|give|provide|give me|add)
  {nutrient} (in|of|for|per) ({food}|{amount})
  ({food}|{amount}) ({nutrient}|nutrition|macros|nutrition facts|nutritional value|{nutrient} content|{nutrient} per 100g|{nutrient} count)
  (what is|whats|what are|tell me|give me|i want to know|look up|find) the ({nutrient} content|calorie count|nutritional value|macros|nutrition info|nutrition facts|nutrients|{nutrient}) (of|in|for) ({food}|{amount})
  (total|how many|) (calories|{nutrient}) (in|for) {amount} (and|with|plus|,) ({amount}|{food}) (and {amount}|)
  {amount} (and|with|plus) {amount} (is how many calories|total calories|how much protein|macros|)
  i (ate|had|just had|just ate|drank) ({amount}|{amount} and {amount}) (how many calories is that|how much protein did i get|what is the total|for {meal}|)
  (log|add|track) {amount} (for {meal}|to my diary|)
  ({food}|{amount}) (has|have|contains|is) how (many|much) {nutrient}
  (does|do) {food} (have|contain) (a lot of|much|any|) {nutrient}
  is {food} (high|low|rich) in {nutrient}
  how much {micro} (in|is in|does) {food}
  how (fattening|heavy|caloric) is {amount}
  ({food}|{amount})
  (and|what about) {amount}
  ({hfood}|{hamount}) (me|mein|mai) (kitni|kitna|kitne) {hnutrient} (hoti hai|hota hai|hai|h|milta hai|hogi|)
  ({hfood}|{hamount}) (me|mein) {hnutrient} (kitni|kitna) (hai|hoti hai|hota hai)
  {hamount} aur ({hfood}|{hamount}) (me|mein|ki) (kitni|total) calorie (hai|hogi|)
  {hfood} (ki|ka) {hnutrient} (batao|kitni hai|)
  {dfood} में (कितनी कैलोरी|कितना प्रोटीन|कितना फैट|कितना फाइबर) (होती है|होता है|है)
  (how many calories|how much protein|calories|nutrition facts|carbs) (in|for|of) (a|one|) ({word}|{word} {word})
  {word} has how many calories
foodYield: |
  how (much|many) {food} (for|to get|gives|has|equals|do i need for|should i eat to get|will give me|is needed for|to reach|make) {grams} (g|grams|gm) (of|) {macro}
  how (much|many) {food} (is|are|equals|make|makes|for|in) (100|200|300|500) (calories|kcal)
  (to get|for|i need) {grams} (g|grams) (of|) {macro} how (much|many) {food} (should i eat|do i need|)
  how (much|many) {food} (to|do i need to|should i eat to) (hit|complete|finish|meet|cover|reach) my (remaining|) {macro} (goal|target|)
  (what amount|what quantity|how many grams|how many bowls|how many glasses) of {food} (gives|has|provides|contains) {grams} (g|grams) {macro}
  {grams} (g|gram) {macro} ke liye (kitna|kitne|kitni) {hfood} (khana padega|khau|chahiye|khane honge|lena hoga)
  (kitna|kitne) {hfood} (se|me|khane se) {grams} (g|gram) {macro} (milega|hoga|milta hai)
  {grams} ग्राम प्रोटीन के लिए (कितना|कितने) {dfood} (चाहिए|खाना होगा)
foodFit: |
  (can|may|could|should|shall) i (eat|have|drink|order|grab|take|afford) ({food}|{amount}|some {food}) (today|now|tonight|for {meal}|right now|this evening|)
  can i (still|) (fit|squeeze in|have|eat) ({food}|{amount}) (in my calories|within my budget|without going over|in my remaining calories|and stay in deficit|and stay on track)
  (will|does|do|would) ({food}|{amount}) (fit|fit in|fit into|exceed|break|blow|put me over|cross) (my|) (calories|budget|goal|macros|limit|day) (today|)
  (do i have|is there|have i got) (room|space|enough calories|calories left|budget) for ({food}|{amount})
  is it (ok|okay|fine|alright) (to have|if i eat|if i have|to eat) ({food}|{amount}) (today|now|tonight)
  if i (eat|have) {amount} (now|) (will i go over|how many calories will be left|will i cross my goal|what is left)
  how (many|much) (more|) {food} can i (eat|have|still have|afford) (today|now|tonight|for {meal}|with my remaining calories|)
  (i want|i feel like having|thinking of having|planning to eat) ({food}|{amount}) (is that ok|can i|does it fit|should i)
  is {amount} (ok|too much|fine) (for {meal}|today|now|tonight)
  (one more|another) {food} (ok|allowed|can i)
  (kya|) (main|mai|) (aaj|abhi|aaj raat|ab) ({hfood}|{hamount}) (kha sakta hu|kha sakti hu|kha lu|le sakta hu|pi sakta hu|kha lun) (kya|)
  (aaj|abhi|dinner me) ({hfood}|{hamount}) (chalega|chalegi|fit hoga) (kya|)
  (aaj|ab|abhi) (aur|) (kitni|kitne) {hfood} (kha sakta hu|kha sakti hu)
  क्या मैं (आज|अभी|) {dfood} खा (सकता|सकती) हूं
foodVerdict: |
  (is|are) {food} (healthy|good|bad|unhealthy|fattening|good for health|good for me|bad for me|ok|nutritious|junk food|a healthy option|a good choice|safe)
  (is|are) {food} (good|bad|ok|okay|fine|helpful|suitable|allowed|recommended) (for|in|during|on|while) (weight loss|a diet|dieting|muscle gain|fat loss|bulking|cutting|weight gain|my goal|gym)
  is {food} a (good|healthy|bad|light) ({meal}|option for {meal}|source of {macro}|pre workout|post workout meal)
  (does|do|will|can) {food} (make you fat|cause weight gain|help in weight loss|increase weight|help build muscle|make me fat|reduce weight)
  (can|should) (i|we|one) (eat|have|drink) {food} (daily|every day|on a diet|while losing weight|during weight loss|regularly|at night|while cutting)
  (is it ok|is it bad|is it healthy|what happens) (to eat|if i eat|to have) {food} (daily|every day|at night|regularly)
  how (healthy|good|bad|unhealthy) (is|are) {food}
  (benefits|health benefits|side effects|pros and cons|advantages) of (eating|) {food}
  (should i|do i need to) (avoid|stop eating|give up|quit) {food} (to lose weight|)
  (can|should) (diabetics|a diabetic|sugar patients|bp patients|thyroid patients|heart patients) (eat|have|drink) {food}
  is {food} (good|bad|safe|ok) (for|in|with) {condition}
  i have {condition} can i (eat|have) {food}
  (tell me about|what do you think of|your opinion on) {food}
  (kya|) {hfood} (healthy|sehat ke liye accha|weight loss ke liye sahi|diet me theek|faydemand|nuksandayak) (hai|hota hai) (kya|ya nahi|)
  (kya|) {hfood} (khane|peene) se (vajan|weight|motapa|fat) (badhta|kam hota|ghatta) hai (kya|)
  {hfood} (khane|) ke (fayde|nuksan) (batao|kya hai|)
  (roz|dieting me|weight loss me|sugar me|thyroid me|bp me) {hfood} (kha sakte hai|khana chahiye|khana sahi hai) (kya|ya nahi|)
  क्या {dfood} (सेहत के लिए अच्छा है|खाने से वजन बढ़ता है|वजन घटाने के लिए अच्छा है|रोज खा सकते हैं)
  (how healthy is|is it healthy to eat) {word}
  (is|are) {amount} (healthy|good for me|bad|fattening|good for weight loss)
foodContent: |
  (is|are) {food} (vegan|vegetarian|veg|jain|gluten free|dairy free|veg or non veg|lactose free|nut free|jain friendly|eggless)
  (does|do) {food} (have|contain|use) (gluten|dairy|egg|nuts|onion|garlic|wheat|milk|soy|lactose|peanuts|maida) (in it|)
  is there (any|) (gluten|dairy|egg|onion|lactose) in {food}
  what (is|are) {food} made (of|from|with)
  (what are the|list the|) ingredients (of|in|for) {food}
  what (goes into|is in) {food}
  (how to|how do i|how do you|how can i) (make|cook|prepare) (healthy|) {food} (healthier|at home|with less oil|)
  (give me a|i need a|share the|) recipe (for|of) {food}
  {food} recipe
  (is|can i eat) {food} (allowed in|during|in) (vrat|navratri|ekadashi)
  {hfood} (kaise banate hai|kaise banaye|ki recipe batao|kis cheez se banta hai)
  (kya|) {hfood} (me|mein) (gluten|anda|pyaz|maida) hota hai (kya|)
  vrat me {hfood} kha sakte hai (kya|)
foodComparison: |
  {food} (vs|versus|or|v/s) {food} (which is better|which is healthier|for weight loss|for muscle gain|{nutrient}|for {meal}|for {nutrient}|)
  (which|what) (is|one is) (better|healthier|lighter|best|worse|more filling|more fattening|good) (for weight loss|for {meal}|for me|for protein|for diabetes|at night|) {food} or {food}
  (which|what|who) has (more|less|fewer|higher|lower|the most) {nutrient} {food} or {food}
  (is|are) {food} (better|healthier|lighter|worse|more fattening|lower in calories|higher in protein) than {food}
  (does|do) {food} have (more|less|fewer) {nutrient} than {food}
  (compare|difference between|comparison of|{nutrient} difference between) ({food} and {food}|{amount} and {amount}|{food} with {food})
  should i (eat|have|choose|pick|go for|take) {food} or {food} (for {meal}|tonight|to lose weight|)
  {amount} (vs|or) {amount} (which has more {nutrient}|)
  {nutrient} in {food} (vs|versus|compared to) {food}
  {food} or {food} or {food}
  (should i|can i|is it good to) (replace|swap) {food} with {food}
  {hfood} (ya|aur|vs) {hfood} (me se|mein|) (kya|kaun|kaunsa|konsa) (better|accha|behtar|sahi|healthy) hai
  {hfood} (ya|aur) {hfood} (kisme|kis me) (zyada|kam) {hnutrient} (hai|hota hai|hoti hai)
  (weight loss ke liye|raat ko|) {hfood} khau ya {hfood}
  {dfood} (या|और) {dfood} (में|) (कौन बेहतर है|क्या अच्छा है|किसमें ज्यादा प्रोटीन है)
  (canteen me|ghar pe|menu me) {hfood} aur {hfood} (dono hai|hai) (kya lu|kaunsa lu|kya better rahega)
  (the options are|they have|choice between) {food} and {food} (which one|what should i pick)
foodSwap: |
  (healthy|healthier|low calorie|good|best|any|veg|vegan|high protein|) (alternative|substitute|replacement|swap|alternatives) (to|for|of) {food}
  what (can|should|do) i (eat|have|drink|use) (instead of|in place of|rather than) {food}
  what (can|should) i (replace|swap|substitute) {food} with
  (something|anything) (healthier|lighter|better) (than|instead of) {food}
  {food} (alternative|substitute|replacement|alternatives)
  {hfood} (ki jagah|ke badle|ke bajaye) kya (khau|khaye|le sakte hai|kha sakta hu|piyu)
  {hfood} ka (healthy|) (option|alternative|substitute|vikalp) (batao|kya hai)
  {dfood} की जगह क्या (खाऊं|खाएं)
foodSources: |
  (best|good|top|cheap|rich|natural|vegetarian|vegan|veg|non veg|indian|cheapest|plant based) (sources|source) of {macro} (for vegetarians|in indian food|without dairy|other than {food}|)
  (high|low|rich in|zero) {nutrient} (veg|vegetarian|indian|vegan|) (foods|food list|fruits|vegetables|items|sweets|nuts|dals)
  (which|what) (foods|food|fruits|fruit|vegetables|dal|nuts|dry fruit|sweet|mithai|roti|fish|veg foods) (has|have|is|are) (the most|the least|high in|low in|highest in|lowest in|rich in|more|less|highest|lowest) {nutrient}
  (list|name|give me|tell me|suggest) (some|a few|5|) (foods|fruits|vegetables) (high in|rich in|low in|with lots of|with less) {nutrient}
  {macro} (rich|) (foods|sources|food items) (for vegetarians|veg|on a budget|without eggs|list|)
  where (can|do) (i|vegetarians|vegans) get {macro} (from|)
  (which|what|best) (fruits|fruit|vegetables|dal|nuts|foods|sweet) (is best|are good|are best|should i eat|) for (weight loss|weight gain|muscle gain|dieting)
  foods (with|that have) (high protein and low calories|high protein low fat|more fiber and less carbs)
  (sabse zyada|sabse kam|jyada) {hnutrient} (kisme|kis cheez me|kis dal me|kis fal me|kaun si sabzi me) (hota hai|hoti hai|hai|milta hai)
  {hnutrient} (wale|wali|se bharpur) (foods|cheeze|fal|veg food) (batao|kaun se hai|)
  (veg|shakahari|saste) {macro} (ke source|source|foods) (batao|kya hai)
  (सबसे ज्यादा|) (प्रोटीन|फाइबर) (किसमें होता है|के स्रोत बताओ|वाली चीजें बताओ)
  (vegan|veg|vegetarian|cheap|lean|jain|non veg|easy) {macro} (options|ideas|sources|) (for students|)
activity: |
  how many calories (does|do|will|did) (i burn in|i burn|) ({minutes} minutes of|an hour of|{minutes} min|) {activity} (burn|)
  calories (burned|burnt|burn|spent) (in|by|during|for|from) ({minutes} minutes|1 hour|5 km|) {activity}
  (how many calories|calories) (in|for|burned in|do i burn in|burnt by) (10000|5000|8000|10k) steps
  i (walked|ran|cycled|swam|played badminton|did yoga) (for|) ({minutes} minutes|5 km|3 km|an hour) how (many calories|much) did i burn
  how (long|much|many minutes|many steps|far) (should i|do i need to|to|must i) (walk|run|exercise|cycle|jog) to burn (off|) ({amount}|{food}|500 calories|300 kcal)
  how (to|do i|can i) burn (off|) ({amount}|500 calories|200 extra calories)
  how many calories (did i|have i) (burn|burned|burnt) today
  {minutes} (minute|min) (walk|chalne|daudne|cycling|yoga) (se|karne se) kitni calorie (burn hoti hai|jalti hai|kam hoti hai)
  {hamount} (burn karne|pachane) ke liye kitna (chalna|daudna) (padega|hoga)
  how (long|far|many steps) to (walk|run|work) off ({amount}|{food})
suggestion: |
  what (should|can|shall|do|could) i (eat|have|cook|make|order) (for {meal}|now|next|tonight|today for {meal}|for {meal} tomorrow|this evening|in the morning|before bed|)
  what to (eat|have|cook|make|order) (for {meal}|now|tonight|in {meal}|at night|in the evening)
  (suggest|recommend|give me|tell me|need|i want|i need|show me|any|looking for) (a|some|me a|) ({style}|{style} {style}|) ({meal}|meal|dish|snacks|something to eat) (ideas|options|idea|) ({constraint}|)
  {style} ({meal}|snacks|meal|tiffin) (ideas|options|suggestions|recipes|) ({constraint}|)
  {meal} (ideas|options|suggestions|) {constraint}
  (best|good|ideal|healthy|what is a good) ({meal}|snack|meal) (for|to) (weight loss|muscle gain|gain weight|lose weight|office|diabetics|pcos|me|my goal|keep me full)
  (what|something|anything) (can i eat|to eat|to munch|should i have|) (under|within|below|for|with|in) (100|150|200|300|400|500|600) (calories|kcal|cal)
  i have (200|300|450|600|only 150) (calories|kcal) left what (can|should) i (eat|have)
  what (can|should) i eat (with|in|for|to use) my remaining (calories|macros)
  what (should|can) i (eat|have|add) to (hit|reach|complete|meet|fill|finish|cover|close) my {macro} (goal|target|gap|) (today|)
  i (need|am short of|still need) {grams} (g|grams) (more|) {macro} (what should i eat|suggest something|any ideas|)
  (a|) ({meal}|meal) with {grams} (g|grams) (of|) protein
  (i am|im|feeling) (hungry|starving|so hungry|dying of hunger|famished|still hungry|peckish) (what should i eat|what can i have|suggest something|now|at midnight|help|)
  (i am|im|) (craving|want|feel like eating|in the mood for|dying for) (something|) (sweet|spicy|crunchy|salty|chatpata|cold|tasty|{food}) (what can i have|any healthy option|suggest something|)
  what (should i|to|can i) (eat|have) (before|after) (gym|workout|a run|my workout|training|yoga|morning walk)
  (pre|post) workout (meal|snack|food) (ideas|options|)
  i (have|only have|have got) {food} (and {food}|, {food} and {food}|) (at home|in the fridge|) what can i (make|cook|eat)
  (what can i make|something|{meal} ideas|dishes|what to cook) (with|using|from) {food} (and {food}|)
  what (goes well|should i eat|can i have) with {food}
  what (should i|to|can i) (order|eat|pick|choose) (at|from|in|on) (a restaurant|swiggy|zomato|a dhaba|the canteen|a chinese restaurant|subway|a south indian restaurant|the train|office)
  (i am|im) (jain|vegan|lactose intolerant|vegetarian|allergic to peanuts|gluten intolerant|fasting today|a student) (what can i eat for {meal}|suggest {meal}|{meal} ideas|suggest a snack)
  i (dont like|hate|am bored of|cant eat|dont eat|am allergic to|dont have) {food} (suggest something else|what else can i eat|suggest {meal}|give me {meal} options)
  what (can|should) i eat (during|in|for|on) (navratri|vrat|ekadashi|my fast)
  (healthy|low calorie|) (drinks|drink|dessert|desserts|sweet) (ideas|options|i can have|suggestions)
  (something|anything) (light|filling|healthy|quick|sweet|else|different|high protein) (for {meal}|to eat|please|)
  (aaj|ab|abhi|kal|aaj raat|shaam ko|subah|raat ko) ({hmeal} me|) kya (khau|khaun|banau|khana chahiye|khaye|kha sakta hu)
  {hmeal} (me|mein|ke liye) (kya khau|kya banau|kuch batao|kya lu|kuch healthy batao|options batao|kya accha rahega)
  (kuch|koi) (halka|meetha|chatpata|healthy|high protein|sasta|tasty) ({hmeal}|) (batao|suggest karo|khane ka mann hai|khana hai)
  (bahut|) (bhook lagi hai|bhookh lag rahi hai|bhook se mar raha hu) (kya khau|kuch batao|)
  (gym|workout) (ke baad|se pehle) kya (khau|khana chahiye|le)
  (ghar me|mere paas) {hfood} (aur {hfood}|) hai kya banau
  (bina {hfood} ke|{hfood} ke bina|{hfood} nahi chahiye) ({hmeal}|kuch) batao
  (protein|fiber) pura karne ke liye (ab|) kya khau
  (vrat|navratri|upvas) (me|mein) kya (khau|kha sakte hai)
  (आज|रात को|नाश्ते में|रात के खाने में|शाम को|व्रत में|जिम के बाद) क्या (खाऊं|खाना चाहिए|बनाऊं)
  (कुछ|कोई) (हल्का|मीठा|हेल्दी) (नाश्ता|खाना|) (बताओ|बताइए|खाने का मन है)
  ({meal}|midnight snack|something|dessert) (that|which) (wont ruin my diet|fits my macros|is filling|keeps me full|is not boring|takes 10 minutes|i can carry)
  {meal} (but|with) (not|no|without) {food} (im sick of it|i had it yesterday|please|)
  (only have|all i have is|got|there is only) {food} (and|,) {food} (at home|in the fridge|left|)
  (help me|how do i|how can i|best way to) (finish|complete|hit|close) (my|todays|the remaining) {macro} (today|tonight|by dinner)
  (give me|suggest|any good|need|i want|) (a|some|) ({food}|egg|soup|salad|fish|mushroom) (dish|dishes|based meal|ideas|recipe ideas) for ({meal}|tonight)
  (any good|suggest a|which) (soup|salad|sabzi|fruit|curry|street food) (for tonight|for {meal}|can i have now|should i have)
  what to (pick|get|order) at (an udupi restaurant|a cafe|a food court|a street stall|a thali place|the airport|a buffet)
  (bahar|restaurant me|thele pe|hotel me) (khana hai|jaa raha hu|) kya (lu|order karu|khau)
  ({condition}|diabetic|heart|sugar patient) (friendly|) ({meal}|snacks) (ideas|options|)
  (type 2 diabetic here|i have {condition}|i am diabetic) (best|suggest|what to have for|good) {meal}
  (had|i had|ate) a (heavy|big|light) {meal} (keep|suggest|what about) {meal} (light|small|)
  i (really|) want something (fried|cheesy|oily|creamy|hot)
plan: |
  (make|create|give|suggest|prepare|design|build|share|send|need|i want) (me|) (a|my|) ({style}|) (diet|meal|food|eating) (plan|chart|schedule) (for me|for today|for tomorrow|for weight loss|for muscle gain|for a week|for the day|) ({constraint}|)
  plan (my|the) (meals|day|food|diet|whole day|menu|eating) (for today|for tomorrow|for a day|) ({constraint}|)
  (full|whole|one|entire|1|7) day (of eating|meal plan|diet plan|menu|diet|diet chart) ({constraint}|)
  (1200|1500|1600|1800|2000|2500|3000) (calorie|kcal) ({style}|) (diet|meal|) (plan|chart|menu|diet)
  ({style}|weight loss|weight gain|bulking|weekly|navratri|diabetic|pcos) (diet|meal) (plan|chart)
  what should i eat (tomorrow|in a day|for the whole day|all day|for the rest of the day|from morning to night|throughout the day)
  plan (the rest of my day|my remaining meals)
  (suggest|give me) breakfast lunch (snack|) and dinner
  how (do i|to|can i) (get|eat|reach) (100|120|150) (g|grams) (of|) protein (in a day|daily) (as a vegetarian|)
  (mera|mere liye|kal ka|aaj ka|pure din ka|weight loss ka|ek hafte ka) (diet plan|diet chart|meal plan|khane ka plan|menu) (banao|bana do|batao|do|chahiye)
  (kal|pure din|subah se raat tak) kya kya khau
  (मेरे लिए|पूरे दिन का|कल का|वजन घटाने के लिए) (डाइट प्लान|डाइट चार्ट) (बनाओ|बताइए|बना दो)
  (i am|im) (allergic to {food}|vegan|jain|lactose intolerant|diabetic|allergic to soy and nuts) (plan my day|make a meal plan|give me a diet chart)
