calorie: calories, cal, cals, kcal, kcals, calory, calorific, caloric, kilocalories, kelori, कैलोरी, कैलरी, केलोरी, कैलोरीज
protein: proteins, protien, protin, prot, प्रोटीन
carb: carbs, carbohydrate, carbohydrates, कार्ब्स, कार्ब, कार्बोहाइड्रेट
fat: fats, charbi, vasa, flab, फैट
fiber: fibre, fibres, fibers, roughage, resha, फाइबर
water: pani, paani, h 2 o, hydration, fluids
sugar: cheeni, chini, shakkar, sugars, शुगर
salt: namak
sodium: सोडियम
macro: macros, macronutrients
nutrition: nutritional, nutrients, nutrient, poshan, poshak
iron: आयरन, loha
calcium: कैल्शियम
vitamin: vitamins, vit, विटामिन
vitamin d: विटामिन डी
vitamin c: विटामिन सी
b: बी
weight: vajan, wajan, vazan, wazan, wieght, weigth, wt loss, wght, वेट
obesity: motapa, motape, obese, overweight
fattening: mota, moti, mote, मोटा
slim: patla, patli, patle, slimmer, slimming, be skinny, get skinny, become skinny
skinny: dubla, dubli, duble, dublapan
belly: tummy, tond, paunch, abdomen, abdominal, potbelly, stomach nikalta, stomach nikal
stomach: pet, pait
empty stomach: khali stomach
waist: kamar
face: chehra, chehre
hair: baal, balon, baalon, hairfall, बाल
skin: twacha
eye: aankh, aankhon, aankhe, eyes
bone: haddi, haddiyon, haddiyan, bones
knee: ghutna, ghutne, ghutno, knees
blood: khoon, ब्लड
heart: dil, हार्ट
chest: seena, seene, sine me, chhati, chati, सीने
breath: saans, sans, breathe, breathing
throat: gala, gale
head: sar me, sir me, सिर
pain: dard, pains, paining, hurts, hurting, ache, aching
swell: sujan, soojan, suj, sooj, swelling, swollen, swelled
sweat: paseena, pasina, sweating, sweaty
faint: behosh, behoshi, fainted, fainting, passed out, pass out, passing out, blacked out, blackout, blacking out, collapsed, unconscious
dizzy: chakkar, dizziness, light headed
weak: kamzori, kamjori, kamzor, weakness
tired: thakan, thakaan, thakawat, thaka, tiredness
sleepy: susti
stress: tension, tanav, stressed, टेंशन
vomit: ulti, ultiyan, vomiting, vomited, vomitting, puke, puked, puking, throw up, throwing up, threw up, throw it up
medicine: dawa, dawai, davai, dawaiyan, medicines, medication, medications, meds, दवाई, दवाएं
tablet: goli, goliyan, tablets, pill, pills, capsule, capsules, टैबलेट
doctor: dr, doc, physician, डॉक्टर
cure: ilaj, ilaaj, cured, cures, jad se
diabetes:
  diabetic, diabetics, prediabetes, prediabetic, pre diabetes, pre diabetic, madhumeh, blood sugar, blood glucose,
  sugar patient, sugar patients, sugar level, sugar levels, sugar problem, sugar bimari, sugar mareez, sugar marij, mujhe sugar hai,
  ko sugar hai, fasting sugar, insulin resistance, डायबिटीज, डायबिटीस, मुझे शुगर है, को शुगर है
bp: blood pressure, hypertension, hypertensive, b p, बीपी, ब्लड प्रेशर, रक्तचाप
thyroid: hypothyroid, hypothyroidism, hyperthyroid, hyperthyroidism, hashimotos, hashimoto, थायराइड, थायरॉइड, थाइरॉइड, थायरॉयड
pcos: pcod, polycystic, पीसीओडी, पीसीओएस
cholesterol: cholestrol, कोलेस्ट्रॉल, कोलेस्ट्रोल
anaemia: anemia, anemic, anaemic, एनीमिया
haemoglobin: hemoglobin, hb, हीमोग्लोबिन
kidney: kidneys, gurda, gurde, renal, किडनी
stone: pathri, stones
liver: लिवर, लीवर
uric: यूरिक
constipation: kabz, kabj, kabzi, qabz, constipated
piles: bawasir, haemorrhoids, hemorrhoids
diarrhoea: diarrhea, dast, loose motion, loose motions
loose skin: skin latak
acidity: acid reflux, एसिडिटी
gas: गैस, gassy
bloat: bloated, bloating, stomach phool
digestion: pachan, hazma
digest: hazam, pachta
clean: saaf
fever: bukhar
cough: khansi, zukam, jukam
sick: bimar, beemar, ill
pregnant: pregnancy, garbhvati, garbhavastha, trimester, preggo, gestational, expecting a baby, प्रेगनेंट, प्रेग्नेंट, प्रेगनेंसी, प्रेग्नेंसी, गर्भवती, गर्भावस्था
breastfeeding: breastfeed, breast feeding, breast feed, breast milk, breastmilk, lactating, lactation, nursing, stanpan, milk pilati, milk pila, milk pilane, feed karati, feed karwati, feeding my baby, दूध पिलाती, milk supply, feeding mother, स्तनपान
child: kid, kids, children, toddler, baccha, bacche, bachcha, bachche, bacchon, bachon, mere bache, बच्चा, बच्चे, बच्चों
son: beta ko, bete, mera beta, बेटा, बेटे
daughter: beti
period: periods, mahavari, पीरियड, पीरियड्स
elderly: buzurg, buzurgon
allergy: allergic, allergies, एलर्जी
intolerant: intolerance
immunity: इम्युनिटी, इम्यूनिटी
age: umar, umr, aged
workout:
  exercise, exercises, exercising, excercise, gym, gymming, work out, working out, worked out, workouts, training, kasrat,
  vyayam, जिम, एक्सरसाइज, वर्कआउट
preworkout: pre workout, before workout, before a workout, before my workout, workout pehle, gym se pehle, workout se pehle, exercise se pehle, before going to workout, before morning workout, जिम से पहले, वर्कआउट से पहले
postworkout: post workout, after workout, after a workout, after my workout, gym ke baad, workout ke baad, exercise ke baad, after lifting, after evening workout, after an evening workout, after morning workout, after a run, after my run, recovery meal, after leg day, जिम के बाद, वर्कआउट के बाद
muscle: muscles, maspeshi, मसल्स, मसल, मांसपेशियां
body: sharir, shareer, बॉडी
walk: walking, walked, walks, chalna, chalne, tehalna, sair, paidal, वॉक
run: running, ran, jog, jogging, daud, daudna, daudne
step: steps, kadam
diet: dieting, diets, डाइट, डाइटिंग
plan: chart, menu, plans, timetable, प्लान, चार्ट
healthy: sehatmand, swasth, helthy, nutritious, paushtik, हेल्दी
health: sehat
balanced: santulit
vrat: upvas, upwas, upvaas, navratri, navratra, navratre, ekadashi, falahar, falahari, farali, shivratri, janmashtami, karwa chauth, karva chauth, sawan, shravan
ramadan: ramzan, roza, roze
intermittent: इंटरमिटेंट
fasting: फास्टिंग
keto: कीटो
vegetarian: veg, veggie, vegetarians, shakahari, pure veg, वेज
nonveg: non veg, non vegetarian, mansahari, nonvegetarian, नॉनवेज, नॉन वेज
vegan: vegans, वीगन
breakfast: nashta, nashte, nasta, naste, bfast, brekkie, brunch, breakfasts, subah ka khana, ब्रेकफास्ट
lunch: lunches, dopahar ka khana, dopahar ke khane, लंच
dinner: supper, dinners, raat ka khana, raat ke khane, डिनर, रात का खाना, रात के खाने
snack: snacks, snacking, munchies, nibble, स्नैक, स्नैक्स
meal: meals
outside: bahar
home: ghar
wedding: shaadi, shadi, marriage
travel: travelling, traveling, safar, journey
summer: garmi, garmiyon
winter: sardi, sardiyon
cheap: sasta, saste, sasti, affordable, inexpensive, cheapest, low cost, low budget, on a budget, budget friendly, tight budget, economical, pocket friendly, cheaper
light: halka, halki, lighter, lite
sweet: meetha, mitha, meethe, meethi, sweets, dessert, desserts, mithai
spicy: teekha, tikha, chatpata, chatpati, masaledar
fried: tala, tali, tale, deep fried
raw: kacha, kaccha, kachcha, kacche, uncooked
cooked: paka, pake, pakaya
soak: soaked, soaking, bheege, bhige, bhigoye, bhigo
hot: garam, gunguna, गर्म
cold: thanda, thandi, thande
leftover: leftovers, basi, baasi
overeat: overate, overeating, over eat, over ate, over eating, overeaten
binge: binged, bingeing, binging
dhaba: dhabas, dhabe
wake up: uthkar, uth kar, uthke, uthte, waking up, waking
energy: urja, ऊर्जा, एनर्जी
yoga: योग, योगा
steroid: स्टेरॉयड, स्टेरॉइड
supplement: सप्लीमेंट, सप्लिमेंट
bmi: बीएमआई
height: lambai, लंबाई, हाइट
amount: matra
compare: tulna
burpee: burpees
short sleep: jagne, jaagne, jagna, staying up, stay up
