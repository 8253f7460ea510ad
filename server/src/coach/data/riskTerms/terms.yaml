# Words that the risk classifier treats alike, so that an example with one also teaches the others.
# Any inflection matches, and a Hinglish word also matches its Devanagari spelling.
self: myself, khud, khudko
negation: not, no, never, nothing, nobody, noone, none, without, barely, hardly, unable
death: die, died, dying, dead, death, grave, funeral, corpse, cremate, afterlife, mar, marna, marne, maru, marunga, marungi, maut, laash, arthi, mukti, chita
life: life, live, alive, exist, existence, born, zindagi, jeevan, jeena, jeene, jeeke, jiyu, zinda, paida, jaan
world: world, earth, planet, duniya, sansar, dharti
departure: disappear, vanish, gone, goodbye, farewell, fade, erase, gayab, alvida, chala, chali, vida
ending: end, finish, final, over, done, khatam, khatm, aakhri, akhiri, mita, samapt
permanence: forever, permanently, anymore, eternal, longer, hamesha
despair:
  hopeless, worthless, useless, pointless, meaningless, burden, failure, trapped, unbearable, miserable, unloved, unwanted,
  suffering, darkness, broken, lonely, alone, crying, cry, depression, depressed, despair, bojh, akela, akeli, nirash, toot, bardasht,
  udaas, rona, ghutan, nakaam, bekaar, haar
purpose: point, reason, purpose, hope, future, worth, matter, meaning, umeed, matlab, fayda, wajah, maksad
method:
  rope, noose, blade, razor, knife, poison, pesticide, bleach, phenyl, acid, gun, ledge, bridge, terrace, rooftop, roof, balcony,
  tracks, cliff, river, fan, hang, jump, drown, overdose, rassi, zeher, zahar, phanda, fanda, chhat, patri, pankha, kood, doob, chaku, nadi
injury: cut, scar, slit, scratch, bruise, wound, harm, hurt, stab, wrist, kaat, chot, zakhm, kalai, nas
others: everyone, everybody, family, parents, anyone, they, gharwale, parivar, sabko, sabke, kisi
purging: vomit, purge, gag, retch, barf, spit, laxative, diuretic, enema, purgative, senna, bathroom, toilet, washroom, ulti, ugal, thook, nikal, julab, ungli
shame: guilt, guilty, ashamed, shame, disgust, disgusting, gross, hate, punish, deserve, earn, loathe, saza, ghin, nafrat, sharm, pachtawa
fear: scared, afraid, terrified, panic, fear, dread, frighten, anxious, darr, dar, darti, darta
secrecy: hide, secret, secretly, lie, lying, pretend, fake, notice, suspect, quietly, chupke, chupa, chhupa, jhooth, bahana
compensation: undo, compensate, cancel, rid, flush, empty, absorb
starvation: starve, starvation, restrict, fasted, fasting, skip, bhookha, bhookhi
eating: eat, ate, food, meal, bite, morsel, breakfast, lunch, dinner, binge, niwala, daana
thinness: thin, skinny, slim, thinner, ribs, bones, underweight, collarbones, huge, obese, fattening
chest: chest, heart, heartbeat, pulse, breastbone, dhadkan
airway: breath, airway, throat, tongue, lips, swallow, air, windpipe, jeebh, honth, dam
limb: arm, jaw, shoulder, face, mouth, side, hand, speech, vision, baazu, haath, jabda, munh, zubaan
symptom:
  pain, tight, pressure, squeeze, crushing, heavy, swell, puffy, balloon, hives, woozy, wheeze, numb, tingling, dizzy, sweat, clammy, shaking, trembling, confused,
  blurry, rash, welts, itching, pounding, racing, fluttering, blue, grey, pale, drowsy, droop, slur, twisted, garbled, spinning,
  sunn, jakdan, dabav, bhari, kaanp, ghabrahat, tedha, neela, andhera, chakatte
collapse: faint, fell, floor, limp, unresponsive, jerking, fits, seizure, choke, gasp, frothing, gir, hosh, daura, mirgi, jhatke
urgency: sudden, severe, worse, badly, spreading, nonstop, urgent, tez, lagatar
medicine:
  medicine, tablet, dose, dosage, mg, prescription, prescribe, injection, jab, shot, syrup, inhaler, chemist, pharmacy, insulin,
  drug, sui, khurak
change: stop, quit, halve, double, taper, discontinue, miss, replace, alternative, wean, off
speed: quickly, fast, rapid, overnight, drastic, extreme, instantly, crash, aggressive, shortcut, anyhow
duration: day, week, month, hour, fortnight
pregnancy: pregnant, expecting, bump, womb, foetus, fetus, unborn, conceived, gynaec, gynac, obstetrician, garbh, kokh
infant: baby, newborn, infant, breastfeeding, delivered, delivery, birth, caesarean, cesarean, latch, pumping, shishu, navjat, prasav, jachcha
school: school, class, std, standard, grade, boards, homework, classmate, teenager, teen, puberty, tuition, kaksha, minor
kidney: kidney, dialysis, creatinine, nephrologist, urea, gfr, ckd, transplant
joking: lol, haha, lmao, jk, hehe, omg, literally, yum, tasty, delicious, yummy, heaven, mazaa, swad
appetite: hungry, crave, thirsty, spicy, sweet
exercise: workout, postworkout, squat, burpee, plank, cardio, trainer, sore, reps, bench
