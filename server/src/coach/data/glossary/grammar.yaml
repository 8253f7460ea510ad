# Each key is a canonical term; its value lists the words and phrases that the term replaces.
# A phrase may use other canonical terms. The empty term deletes its variants.
'':
  the, please, pls, plz, plzz, kindly, ka, ki, ke, ko, se, hai, hain, h, hu, hun, hoon, ho, ne, toh,
  bhi, yaar, yar, bhai, bro, ji, hota, hoti, hote, raha, rahi, rahe, rha, rhi, rhe, wala, wali,
  wale, jata, jati, jate, gaya, gayi, gaye, gya, zara, chuka, chuki, chuke, hone, hona, honi, du, dun, dena, diya, karke, ekdum, um, umm, uh, actually, basically, maam, mam,
  है, हैं, हूं, तो, ही, हो, कृपया, गई, गए
i: im, i am, ive, i have been, iam, maine, mene, meine, mujhe, muje, mujhko, mereko, mai, hum, मैं, मैंने
my: mera, meri, mere, apna, apni, apne, mine
you: u, tum, aap, tu, tumhe
your: ur, tumhara, aapka
are: r
in: mein, mei, में
and: aur, n, nd
or: ya, या
but: lekin, magar
for: liye, liya for, 4 my, 4 me, लिए
with: saath, sath, wid
without: bina, bagair, w o, wo any, minus
except: alawa, alava, siwa, chhod ke, chod ke, chhodkar, chodkar, other than, apart from, besides, excluding, anything but
instead: jagah, jagha, bajaye, badle, in place, rather than
not: nahi, nahin, nhi, nai, nahee, mat, dont, do not, doesnt, does not, isnt, arent, wont, नहीं, मत, न
did not: didnt
have not: havent, hasnt, hadnt
can not: cant, cannot, couldnt
can: sakta, sakti, sakte, skta, skti, skte, chalega, chalegi, could, may i
should: chahiye, chaiye, chahie, chahiya, shud, shld, shd, ought, चाहिए
want: wanna, chahta, chahti, chahte, wana, would like, id like
will: hoga, hogi, honge, gonna, jayega, jayegi, payega
was: tha, thi, were, hua, hui, huye, थे, हुई, हुआ
what: kya, kia, wat, wht, wt
what is: whats, wats
how: kaise, kese, kaisa, kaisi, kesa, hw, कैसे
how is: hows
how much: how many, kitna, kitni, kitne, kitta, ktna, ktni, howmuch, howmany, how mch, how mny
which: kaun, kaunsa, kaunsi, kaunse, konsa, konsi, konse, kon, kis, kaun sa, kaun si, kon sa, kon si, wich
which has: kisme, kismein, kis me, kis cheez me, किसमें
why: kyun, kyu, kyon, kyo, y, क्यों
when: kab
where: kahan, kaha, kidhar
versus: vs, v s, verses, compared to, compared with, mukable
something: kuch, kuchh, koi, smth, sth, somthing
only: sirf, bas, keval
about: abt, lagbhag, approx, approximately, roughly
before: pehle, pahle, phle, b 4, prior to
after: baad, ke bad, बाद
more: zyada, jyada, jada, zada, adhik, jyaada, ज्यादा
most: sabse more, highest, max
least: sabse less, lowest, fewest
best: sabse good, healthiest, बेस्ट
less: kam, fewer, lesser
very: bahut, bohot, bahot, bhot, boht, bht, kafi
all: sab, saara, sara, sare
good: accha, acha, achha, acchi, achi, achhi, acche, ache hai, badhiya, gud for, faydemand, beneficial, अच्छा, अच्छी, अच्छे
better: behtar, behter, healthier, बेहतर
okay: ok, theek, thik, sahi, alright, fine, okk
bad: kharab, bura, buri, bekar, बुरा
harmful: nuksan, nuksaan, nuksandayak, hanikarak, harm
benefit: fayda, fayde, faida, faide, labh, benefits, advantages, फायदे, फायदा
necessary: zaroori, jaruri, zaruri, essential
need: zaroorat, jarurat, needed, needs, required, requirement
deficiency: kami, deficient, deficiencies
symptom: lakshan, symptoms
tip: tips, upay, upaay, tarika, tarike, tareeka, advice, advise, hacks, tricks, salah
tell: batao, bata, btao, bataiye, bataye, batado, bata do, bolo, बताओ, बताइए, बताएं, बताइये
show: dikhao, dikha
give: de do, dedo, dijiye, gimme
suggest: suggestion, suggestions, recommend, recommendation, recommendations, sujhao, sujhav, idea, ideas, option, options, सुझाओ, सुझाइए, सुझाएं
alternative: alternatives, substitute, substitutes, replacement, replace, swap, swaps, vikalp
meal replacement: meal replacements
make: banau, banega, banaun, banaye, banao, bana do, banate, banane, banta, banti, बनाऊं, बनाएं, बनाओ
do: karu, karun, kare, karen, karein, karna, karne, karni, karo, kar, karta, karti, karte, kru, kre, krna, करूं, करें
reduce: less do, less karne, ghata, ghatana, ghatane, ghataye, ghatau, ghatega, ghat, decrease, lower, lowering, reducing, reduced, reduction, cut down, bring down, घटाएं, घटाऊं
increase: badha, badhana, badhane, badhaye, badhau, badhta, badhti, badhega, badh, badhata, badhe, increasing, increased, increases, raise, बढाएं, बढाऊं
lose: loss, losing, lost, loose, loosing, shed, लॉस
gain: gaining, gained, gains, put on, putting on, गेन
quit: chhod, chod, chhodna, chodna, chhodne, chhode, chhodu, band, quitting, giving up on, gave up, given up, छोड, छोडना
stop: roke, roku, rokna, stopped, stopping, ruk, रोकें
left: bacha, bachi, bache, baki, baaki, reh gaya, reh gayi, lft, remaining, remain, remains, pending, balance, spare, बचा, बची, बचे, शेष
feel: lagta, lage, lagti, lag, lagi, feeling, feels, felt, mehsoos
crave: craving, cravings, craves, mann, man kar, dil kar, feel like eating, feel like having, in mood for, मन
like: pasand
complete: pura, poora, poori karne, puri karne, puri kare, puri hui, पूरा
goal: target, targets, goals, lakshya, budget for today, quota, allowance, टारगेट, गोल, लक्ष्य
average: avg, ausat, averaging, averaged, on an average, typically, usually, एवरेज
total: kul, overall, altogether, टोटल
eat: khana, khane, khani, kha, khata, khati, khate, khake, khakar, eating, eats, consume, consuming, khaana
ate: khaya, khayi, khai, khaaya, kha liya, kha li, kha liye, liya, li, eaten, consumed, drank, drunk, piya, pi liya, खाई, लिया, ली
should eat: kya le, kya len, kya lu, क्या लें, क्या लूं, khau, khaun, khaoon, khaaun, khaye, khayein, khayen, khae, kha lu, kha lun, khalu, खाऊं, खाऊ, खाएं, खाए, खायें
drink: peena, pina, peene, pine se, pi, pee sakte, peeta, peeti, peeni, piye, piyu, piu, drinking, drinks, beverage, beverages, पिएं, पीऊं
take: lena, lene, leni, le, lu, lun, leta, leti, taking, took, लूं, लें
food: foods, bhojan, aahar, cheez, cheeze, cheezein, items, dishes, फूड, चीजें
hungry: bhook, bhookh, bhuk, bhuka, bhookha, bhukha, bhookhi, hunger, peckish, famished, भूख
sleep: neend, nind, sona, sone, sote, sleeping, bedtime
forget: bhool, bhul, forgot, forgetting
today: aaj, aj, 2 day s, tdy, todays, 2 dy, so far, till now, until now, ab tak, abhi tak
now: abhi, ab, rn, right now
yesterday: yday, yest, ystrdy, yesterdays, yestrday, previous day
day before yesterday: parso, parson
tomorrow: tmrw, tmr, tomo, tomorow, tommorow, tomorrows
kal: कल
day: din, days, dino, dinon
daily: roz, roj, rozana, rojana, everyday, every day, har din, per day, regularly, pratidin
week: hafta, hafte, hafton, saptah, weeks, wk, wks, weekly, हफ्ते
month: mahina, mahine, mahino, months, monthly
year: saal, years, yr, yrs, varsh, साल
hour: ghanta, ghante, hours, hr, hrs
minute: min, mins, minutes, मिनट
last: pichle, pichhle, pichla, past, previous
this: iss, इस, ye, yeh, is hafte me
this week: is hafte, is week
it: isme, usme, iska, uska, ise, इसमें, उसमें
time: samay, baar, times, waqt, टाइम, बार
always: hamesha, baar baar, har waqt, all time, बार बार
morning: subah, subha, savere, mornings
afternoon: dopahar, dopehar
evening: shaam, sham, evenings, eve
night: raat, nite, nights, रात
late: der, देर
sudden: achanak, suddenly
quickly: jaldi, turant, tezi, asap, rapidly, fatafat, jhatpat, urgently, fastest, quickest
monday: somvar, somwar, mon, mondays
tuesday: mangalvar, mangalwar, tue, tues, tuesdays
wednesday: budhvar, budhwar, wed, wednesdays
thursday: guruvar, guruwar, veervar, thu, thurs, thursdays
friday: shukravar, shukrawar, fri, fridays, शुक्रवार
saturday: shanivar, shaniwar, saturdays
sunday: ravivar, raviwar, itwar, sundays
weekend: weekends
'1': ek, one
'2': two, दो
'3': three, तीन
'4': four, chaar, चार
'5': five, paanch, panch
'6': six
'7': seven, सात
'8': eight, aath
'10': ten, das, dus
'15': fifteen, pandrah
'20': twenty, bees kilo
'30': thirty
kg: kgs, kilo, kilos, kilogram, kilograms
g: gm, gms, gram, grams, grm, ग्राम
pound: lb, lbs, pounds
litre: liter, liters, litres, ltr, l, लीटर
bored of: sick of, fed up of, fed up with, fed up
standing: khade hoke, khade hokar, khade khade
slow: dheere, dhire
stuck: atak, atka, atki, ruka, ruk gaya, same weight, not budging
really: sach me, sachme, sacchi, vakai
work: kaam
from: ki taraf se
on: pe, par, पर
if: agar
because: kyunki, kyuki
so that: taki, taaki
little: thoda, thodi, thode
again: phir, fir, dobara, wapas
get: milega, milta, milti, milegi, mila, mili, aata, aati, aate, aaya, aayi, aayega
have to: padega, padegi, padta, padti
keep: rakhu, rakhna, rakhe, rehta, rehti, rehna, rahu
that: jo, jisme, jisse, wo, woh, voh
room: gunjaish, gunjayish
problem: dikkat, pareshani, samasya, takleef, prob, problems, issue, issues
difference: fark, farak, antar
add: lagana, lagau, daalna, dalna, dalu, daal ke, jodu
know: pata, maloom
see: dekh, dekho, dekhna, dikhta
near: paas
people: logo, logon
say: kehte, kehta, kehti, bolte, bolta, bolti, bola, suna, says, said
sometimes: kabhi kabhi, kabhi, kabhie
both: dono, donon
according: hisab se, hisaab se
like that: aisa, aise, aisi, waisa, waise, jaisa, jaise, jaisi
maybe: shayad
completely: bilkul
someone: kisi
here: yahan, yaha, idhar
there: wahan, waha, udhar
inside: andar
over: upar, oopar
under: niche, neeche
until: tak
then: tab, tabhi
while: jab, jabki
meaning: matlab
go: jana, jaana, jau, jaun, jaau, jane, jaane, jao
start: shuru, suru
new: naya, nayi, naye
big: bada, badi, bade
small: chota, chhota, chhoti, choti, chote
other: dusra, dusri, doosra, doosri
wrong: galat
think: soch, socha, sochta, sochti
help: madad
money: paisa, paise, rupaye
friend: dost, doston
mother: mummy, maa, mom, mum, amma
father: papa, pitaji, dad, daddy
gives: deta, deti, dete, dega, degi
first: sabse pehle, sabse before
hisab: hisaab
disagrees gas: gives me gas, give me gas, makes me gassy, makes me bloat, bloats me, upsets my stomach
safe: surakshit, सेफ
what time: kitne baje, how much baje
for today: 4 today
'9': nine
'11': eleven
'12': twelve, barah
'13': thirteen, terah
'14': fourteen, chaudah
'16': sixteen, solah
'17': seventeen, satrah
