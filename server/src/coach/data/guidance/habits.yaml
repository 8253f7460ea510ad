- id: sweet_cravings
  keywords:
    - crave|addict|sweet tooth|urge + sweet|sugar|chocolate|dessert + stop|control|why|reduce|how|manage|beat|always|after
    - crave + stop|control|why|reduce|manage|beat|deal|handle|curb
    - sugar addict|addict to sugar|addict to sweet
    - sweet + can not stop|can not resist|control
  questions:
    - How do I control sugar cravings?
    - why do I crave sweets after meals
    - meetha khane ki craving kaise roke
  answer: >-
    Cravings ease when you eat regular meals with enough protein and sleep well; strict bans make
    them stronger. When one comes, wait ten minutes, have water, saunf or fruit, and if you still
    want the sweet, eat a small piece slowly and log it. About {treatKcal} a day fits your goal.
    Keep sweets out of sight.
  source: practice

- id: always_hungry
  keywords:
    - hungry + always|all the time|constant|constantly|control|still|even after|reduce|why|all day|again|manage|deal|too much|a lot|very much|frequently|every
    - full + longer|long|stay
    - appetite + control|reduce|suppress
  questions:
    - Why am I always hungry?
    - how do I stay full on a diet
    - baar baar bhook lagti hai kya karu
  answer: >-
    Usually it is too little protein, fiber or sleep, or too steep a deficit. Meals that are mostly
    rice, roti or biscuits wear off quickly. Start with salad, include dal, curd or another protein
    each time, and plan an afternoon snack. Aim for {proteinGoal} of protein and {fiberGoal} of
    fiber. With great thirst or weight loss, get your blood sugar checked.
  source: practice
  diaryNutrient: proteinG

- id: night_snacking
  keywords:
    - night|midnight|late + snack|crave|binge|munch|hungry + stop|control|avoid|habit|why|always|keep|every|tip
    - raid + fridge|kitchen
    - stop + eat|snack|fridge + midnight|late night
  questions:
    - How do I stop snacking at night?
    - I always get hungry at midnight
    - raat ko baar baar khane ki aadat kaise chhode
  answer: >-
    Night snacking usually follows under-eating by day, or habit in front of a screen. Eat a proper
    dinner with protein, keep about {treatKcal} for a planned snack such as milk or fruit, then
    brush your teeth. Keep packets out of the bedroom, and go to bed a little earlier.
  source: practice

- id: emotional_eating
  keywords:
    - stress|emotional|bored|boredom|sad|anxious|upset|angry|lonely + eat|snack|food|binge|overeat|crave
  questions:
    - How do I stop stress eating?
    - I eat when I am bored or sad
    - tension me zyada khata hu
  answer: >-
    Emotional eating is very common, and not a failure of willpower. Pause and ask whether you are
    hungry or need a break. Try ten minutes of something else first: a walk, a call or slow
    breathing. If you still want food, put a portion on a plate. If it often feels out of control, a
    counsellor can help; Tele-MANAS is free on 14416.
  source: practice

- id: overate
  keywords:
    - ate + too much
    - whole|entire + packet|box|pizza|tub + ate|finish|demolish|polish|had
    - overeat|ate too much|ate so much|ate a lot|too much ate|very more ate|more ate|binge|pig out|blew|messed up|i ruined|feel terrible|feel awful|went overboard|cheated|guilty|fell off|fallen off|wagon|restart|start again|start over|off track|slipped|back on track|compensate|make up for|damage control
  questions:
    - I overate. What should I do now?
    - I ruined my diet and feel guilty
    - how do I get back on track
    - aaj bahut zyada kha liya ab kya karu
  answer: >-
    Just go back to normal at the next meal. One heavy meal or day changes very little, and
    tomorrow's jump on the scale is mostly water. Do not skip meals or punish yourself with
    exercise, as that sets up the next overeating. Drink water, take an easy walk and aim for your
    usual {calorieGoal} tomorrow.
  source: practice

- id: portion_control
  keywords:
    - portion + control|reduce|size|manage|smaller
    - second helping|clean my plate
    - finish + leftover|plate
    - overeat + stop|avoid|control|how|prevent
    - eat less + how
  questions:
    - How do I control my portions?
    - how to stop overeating at meals
    - kam kaise khaye
  answer: >-
    Serve once, on a smaller plate, and leave the dishes in the kitchen. Use your hand as a guide: a
    fist of rice, a palm of protein, two fists of vegetables and a thumb of fat. Start with salad
    and dal, eat slowly, and take seconds only of sabzi.
  source: practice
  diaryNutrient: kcal

- id: motivation
  keywords:
    - motivation|motivate|build habit|build a habit|demotivated|stay consistent|be consistent|not consistent|discipline|willpower|stick to|stick with|keep starting|give up|giving up|discouraged|frustrated|keep failing|bored of diet|sustainable|feel like quitting|want to quit diet
  questions:
    - How do I stay motivated?
    - I can't stick to my diet
    - I feel like giving up on this diet
    - diet follow nahi ho pati
  answer: >-
    Make it smaller, not stricter. Motivation comes and goes for everyone, so pick one habit that
    you can do on a bad day, such as logging each meal or a ten-minute walk. Keep foods you love in
    the plan, and try never to miss twice in a row. Five decent days out of seven is enough to make
    progress.
  source: practice

- id: body_image
  keywords:
    - feel|look + fat|ugly|ashamed|embarrassed
    - hate my body|body shame|tease|make fun|taunt|confidence
  questions:
    - I feel bad about my body. What can I do?
    - people tease me about my weight
    - log mera mazak udate hai
  answer: >-
    I am sorry that you feel this way. Your worth does not depend on your weight, and being harsh
    with yourself does not help change. Focus on one kind habit, such as regular meals or a walk,
    and talk to someone you trust. If these thoughts are frequent or affect your eating, Tele-MANAS
    counsellors are free on 14416.
  source: practice

- id: sleep
  keywords:
    - sleep|insomnia
  questions:
    - Does sleep affect my weight?
    - how many hours should I sleep
    - what to eat for better sleep
    - neend nahi aati kya kare
  answer: >-
    Sleep matters: short nights raise hunger and cravings and slow recovery. Adults need at least
    seven hours. Keep regular times, stop caffeine six hours before bed, finish dinner two to three
    hours before, and limit alcohol. Warm milk is fine if it relaxes you. See a doctor about lasting
    insomnia or loud snoring.
  source: sleepConsensus

- id: stress_weight
  keywords:
    - stress|cortisol|hormone|hormonal|genetic|gene|hereditary + weight|weightgain|weightloss|belly|fat|obesity
  questions:
    - Can stress, hormones or genes cause weight gain?
    - does cortisol cause belly fat
    - tension se vajan badhta hai kya
  answer: >-
    Stress, hormones and genes can make it easier to gain, mostly by changing appetite, sleep and
    activity, but habits still work. Regular meals, a daily walk and seven hours of sleep help more
    than any "hormone-balancing" food. Keep near {calorieGoal}, and see a doctor if you also have
    irregular periods, marked tiredness or quick unexplained gain.
  source: practice

- id: tiredness
  keywords:
    - tired|fatigue|weak|weakness|low energy|no energy|exhausted|stamina|lethargic|energetic|more energy
  questions:
    - Why do I feel tired on my diet?
    - what to eat for energy and stamina
    - kamzori aur thakan lagti hai
  answer: >-
    Common causes are eating too little, too little water or sleep, and low iron, B12 or vitamin D.
    Eat regular meals up to your {calorieGoal}, with some carbs and protein in each, and drink your
    {waterGoal}. If it lasts more than two weeks, ask a doctor for blood tests, including thyroid
    and sugar.
  source: practice
  diaryNutrient: kcal

- id: eating_out
  keywords:
    - restaurant|eat out|outside food|eat outside|outside eat|dining out|buffet|swiggy|zomato + tip|how|manage|healthy|daily|often|diet
  questions:
    - How do I eat out without ruining my diet?
    - tips for restaurants and buffets
    - bahar ka khana khate hue diet kaise kare
  answer: >-
    Choose tandoori, grilled or steamed dishes, dal tadka over creamy gravies, and tandoori roti
    over butter naan ({kcal:1 tandoori roti} against {kcal:1 butter naan}). Start with salad or
    clear soup, share the rice and dessert, and skip sweet drinks. Restaurant food has more oil than
    it seems, so log it generously.
  source: practice
  diaryNutrient: kcal

- id: festivals
  keywords:
    - wedding|festival|party|diwali|holi|eid|christmas|function|puja|birthday|festive + tip|how|manage|control|avoid|handle|survive|season|tonight|going|attend|go
  questions:
    - How do I handle weddings and festivals?
    - tips for Diwali sweets
    - party tonight how do I manage
    - shaadi me diet kaise sambhale
  answer: >-
    Enjoy it, with a plan. Eat light, protein-rich meals earlier instead of starving. Look over the
    whole spread, fill one plate starting with tikka, salad and dal, and choose the one sweet you
    like most; a gulab jamun is {kcal:1 gulab jamun}. Go back to normal the next day. Holding your
    weight steady in a festive week is a success.
  source: practice
  diaryNutrient: kcal

- id: travel
  keywords:
    - travel|vacation|holiday|trip + tip|how|manage|diet|maintain|track
  questions:
    - How do I eat well while travelling?
    - diet on vacation
    - safar me diet kaise kare
  answer: >-
    Aim to maintain, not to lose. Carry fruit, roasted chana, nuts or thepla, and choose hot,
    freshly cooked food such as idli or dal with roti. Have one indulgent meal a day instead of
    three, walk a lot and drink safe water. A rough log is better than none.
  source: practice

- id: hostel
  keywords:
    - hostel|mess|pg|canteen + tip|how|manage|diet|weightloss|healthy|oily
  questions:
    - How do I eat well in a hostel?
    - mess food is oily, how do I manage
    - hostel me diet kaise kare
  answer: >-
    Work with the mess: take extra dal, curd and salad, lift the sabzi out of its oil, and choose
    plain roti or rice over puri. Keep roasted chana, peanuts, milk, fruit and sattu in your room in
    place of noodles and biscuits. Those fill most of the gap to your {proteinGoal} of protein.
  source: practice
  diaryNutrient: proteinG

- id: family_meals
  keywords:
    - family|mother|mom|wife|in law|parent|relative|friend + cook|force|insist|pressure|same food|separate
  questions:
    - How do I diet when the family eats together?
    - my mother forces me to eat more
    - ghar wale zabardasti khilate hai
  answer: >-
    You do not need separate food, only different proportions. Take more dal, sabzi and salad, count
    your rotis, and ask for yours without ghee. Start with a small serving so that you can accept
    seconds. Saving the family's recipes in Katori makes them quick to log against your
    {calorieGoal}.
  source: practice

- id: smoking
  keywords:
    - smoke|smoking|cigarette|tobacco|vape|gutka
  questions:
    - Will I gain weight if I quit smoking?
    - does smoking affect fitness
    - cigarette chhodne se vajan badhega
  answer: >-
    Some people gain a few kilos, but quitting is still by far the best thing you can do for your
    health and fitness. Appetite rises for a while, so keep fruit, saunf or roasted chana at hand
    and walk daily. A doctor can offer treatment that makes quitting much easier.
  source: nhs

- id: snacking
  keywords:
    - snack|munch|graze + stop|control|avoid|habit|bad|keep|too much|constantly|between meal
    - always eat crave|always crave|always want to eat
  questions:
    - Is snacking bad, and how do I stop?
    - I keep munching between meals
    - din bhar kuch na kuch khata rehta hu
  answer: >-
    A planned snack is fine; unplanned grazing is what adds up. Set one snack time, of about
    {treatKcal}, with some protein or fiber, such as roasted chana, curd or fruit. Put it on a
    plate, keep packets out of reach, and check that your main meals are large enough.
  source: practice
  diaryNutrient: kcal

- id: low_mood
  keywords:
    - depression|anxiety|panic|cry|crying|mental health|mood|lonely|overwhelmed|miserable|feel low|feel sad|feel down|feel alone|very sad|udaas|hate myself|feel like a failure
    - feel|very|so + stress|anxious
  questions:
    - I feel low or anxious. Can you help?
    - does food affect mood
    - mann udaas rehta hai
  answer: >-
    I am sorry that things feel heavy. Please talk to someone you trust, or to a Tele-MANAS
    counsellor on 14416, free at any hour. Regular meals, daylight, a walk and sleep can lift mood a
    little, but food is not a treatment, and tracking can wait. If it lasts two weeks, see a doctor.
    If you ever feel unsafe, call 112.
  source: practice
