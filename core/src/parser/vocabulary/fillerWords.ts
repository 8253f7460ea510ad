import type { KeywordEntries } from './vocabulary.types';

const DESCRIPTORS = `
  x, the, some, sum, any, my, our, his, her, their, your, this, that, these, those, same, usual, just, only, about,
  around, approx, approximately, roughly, nearly, almost, exactly, maybe, may be, probably, like, over,
  under, total, ish, very, really, quite, pretty, super, slightly, lightly, too, much, many, both,
  a little over, a little under, a bit over, more than, less than, at least, up to, size, sized, palm size, palm sized, fist sized, style,
  type, kind, kinda, flavour, flavor, flavoured, flavored, hot, warm, cold, chilled, piping, steaming, fresh,
  freshly, leftover, left over, plain, simple, basic, classic, special, spl, traditional, authentic,
  local, organic, natural, pure, healthy, light, heavy, hearty, quick, rich, tasty, yummy, yum,
  delicious, nice, good, great, amazing, awesome, lovely, refreshing, favourite, favorite, fav, spicy,
  spiced, mild, tangy, salty, salted, unsalted, savoury, savory, crispy, crisp, crunchy, soft, fluffy,
  creamy, juicy, thick, thin, strong, kadak, ripe, ripe raw, chopped, sliced, diced, grated, minced, mashed,
  crushed, shredded, peeled, cubed, cut, finely, thinly, soaked, washed, ground, toasted, melted, frozen,
  canned, eggless, boneless, skinless, stuffed, loaded, assorted, side, desi, slit, deseeded, julienned, pureed, beaten, whisked, rinsed, drained, halved, quartered, overnight,
  optional, garnish, garnishing, tempering, for tadka, for frying, for cooking, marination, swadanusar, swad anusar, as per taste, to taste, in water, as needed, as required,
  less sugar, low sugar, less sweet, less salt, low salt, less spicy, kam chini, kam cheeni, chini kam,
  cheeni kam, kam namak, kam meetha, kam meethi, garam, garma, garmagaram, thanda, thandi, taza, taaza,
  sada, sadi, saada, saadi, teekha, teekhi, bheege, bhige, bhigoye, patli, patla, lagi, laga, lage, lagake, dalke, daalke, hua, hui, hue, huye,
  sirf, bas, bus, hi, bhi, sa, si, se, ta, kuch, kuchh, lagbhag, kareeb, karib, bhar, bharke, bahut, bohot,
  mast, punjabi, gujarati, bengali, kerala, andhra, goan, maharashtrian, rajasthani, hyderabadi, mumbai,
  delhi, kolkata, lucknowi, indori, udupi, south, north, indian, chinese, italian, street, roadside,
  amul, nandini, mother dairy, aavin, britannia, nestle, haldiram, haldirams, bikaji, mtr, kelloggs,
  saffola, quaker, patanjali, aashirvaad, sunfeast, parle, cadbury, tropicana, epigamia, muscleblaze,
  pintola, kissan, dabur, tata, lipton, dominos, mcdonalds, mcd, kfc, subway, starbucks, ccd,
  pizza hut, taco bell, burger king, हुआ, हुई, हुए`;

const EATING_WORDS = `
  had, hv, hd, have, has, having, ate, eat, eats, eaten, eating, drank, drink, drunk, drinking, took, take,
  taken, taking, consumed, finished, grabbed, got, enjoyed, enjoying, enjoy, snacked, snacking, munched,
  munching, nibbled, sipped, sipping, tasted, tried, devoured, binged, gulped, downed, polished off,
  savoured, savored, savoring, savouring, indulged, indulging, treated, treating, shared, split, log,
  logged, add, track, record, includes, included, including, include, consists, consisted, consisting,
  features, featuring, served, paired, pairing, accompanied, complemented, sweetened, mixed, dipped,
  made, make, prepared, khaya, khayi, khaye, khai, khae, khaaya, khaayi, kha, khake, khakar, khata, khati,
  piya, pi, pee, piyi, piye, peeya, liya, li, liye, lia, banaya, banayi, banai, bana, bani, mangaya,
  khalla, khalli, khalle, ghetla, ghetli, pyaylo, khadhu, khadhi, khadha, khadhe, pidhu, pidhi, peeti,
  khelam, kheyechi, kheyechhi, saapten, sapten, saptten, saapitten, sappitten, kudichen, tinnanu, thinnanu,
  tinna, thinna, tagenu, taganu, thaaganu, thinde, tinde, kudide, kazhichu, kudichu,
  खाई, खाए, खाईं, खायीं, लिए, बनाई, খেয়েছি, சாப்பிட்டேன், குடித்தேன், తాగాను, കഴിച്ചു, കുടിച്ചു, ತಿಂದೆ`;

const GRAMMAR_WORDS = `
  i, im, ive, id, ill, we, weve, me, myself, us, he, she, they, you, it, its, them, there, theres, here, is,
  was, were, are, been, being, did, does, will, would, could, should, will be, would be, should be, to be,
  must be, might be, ill be, can i, can you, can we, i can, i do, do i, do you, i sat, for, in, on, to,
  from, by, as, into, onto, off, up, out, till, until, since, while, when, which, what, whats, how, if,
  after, before, during, between, per, please, pls, plz, thanks, thank, ok, okay, yes, yeah, hey, hello,
  um, umm, uh, hmm, oh, well, actually, basically, honestly, sorry, lol, haha, oops, bro, yaar, bhai, ji,
  went, go, going, came, come, coming, reached, woke, slept, felt, feel, feeling, ended, started, stopped,
  decided, wasnt, back, way, usually, normally, generally, mostly, always, think, guess, mean, again, still, already, finally, all, nothing, nothing but, nothing except, else,
  thats, etc, along, together, instead, not sure, no idea, dont know, not only, not much, once,
  maine, mene, mai, main, hum, humne, hamne, mujhe, mera, meri, mere, apna, ne, ko, mein, pe, par, tha, thi,
  hai, hain, hu, hoon, toh, ho, gaya, gayi, kiya, kar, karo, raha, rahi, ke liye, ke baad, baad, pehle, abhi,
  usme, uske, mi, mee, ami, aami, njan, nenu, naanu, la, lo, ku, alli, te, madhe, ma, e,
  मैंने, में, हूं`;

const CONTEXT_WORDS = `
  breakfast, bfast, brkfst, bf, brekkie, brunch, lunch, dinner, supper, snack, snacks, meal, food, dessert,
  starter, starters, course, tiffin, lunchbox, lunch box, lunchtime, dinnertime, teatime, tea time, tea break,
  coffee break, coffee shop, tea stall, tea shop, juice shop, sweet shop, dish, item, items, combo, treat,
  today, todays, tonight, yesterday, yesterdays, yday, tomorrow, now, later, earlier, early, late, last, first,
  second, morning, mrng, noon, afternoon, evening, eve, evng, night, nite, midnight, mid, midday, bedtime, bed,
  daily, weekend, monday, tuesday, wednesday, thursday, friday, saturday, sunday, pre, post, workout,
  preworkout, postworkout, gym, yoga, walk, run, office, work, desk, meeting, canteen, cafeteria, mess, hostel,
  pg, college, school, cafe, stall, shop, tapri, thela, thele, dukaan, pub, mall, movie, train, flight, airport, lounge, roommate, temple, party, wedding,
  birthday, bday, diwali, holi, eid, navratri, iftar, sehri, vrat, upvas, fast, fasting, prasad, puja, pooja, cheat,
  diet, hungry, empty stomach, mom, moms, mum, mums, mummy, mummys, maa, amma, ammas, aai, mother, mothers,
  dad, papa, wife, wifes, husband, sister, brother, dadi, nani, grandma, aunty, friend, colleague, family, team,
  cook, maid, on a date, date night, traffic jam,
  nashta, nashte, nasta, naste, naashta, khana, khaana, khane, bhojan, jevan, jevanat, oota, saapadu, aaj, aj, kal,
  subah, subha, savere, dopahar, dopeher, dupahar, din, shaam, sham, raat, rat, sakali, dupari, ratri, sandhyakali,
  savare, bapore, sanje, ratre, sokale, dupure, bikele, rate, raate, kaalai, kalaila, kaalaila, madhyanam, mathiyam,
  inniku, innaiku, udayam, podduna, eeroju, belagge, ivattu, ravile, uchakku, innu, rathri,
  सुबह, दोपहर, नाश्ते, लंच, डिनर, সকালে, காலை, காலையில், மதியம், இரவு`;

const COUNTED_WORDS = `
  am, pm, a m, p m, oclock, o clock, baje, bje, vajta, mani, manikku, hour, hours, hr, hrs, ghanta, ghante, minute,
  minutes, min, mins, seconds, day, days, week, weeks, month, months, year, years, people, persons, person,
  ppl, logo, logon, of us, friends, colleagues, guests, kids, rupee, rupees, rupaye, rupay, bucks, percent,
  kcal, cal, cals, calorie, calories, km, kms, k run, miles, steps, reps, sets, pushups, laps, cm,
  degrees, jan, feb, march, april, june, july, aug, sept, oct, nov, dec, बजे`;

export const FILLER_WORDS: KeywordEntries = [
  [{ kind: 'filler', role: 'descriptor' }, DESCRIPTORS],
  [{ kind: 'filler', role: 'of' }, 'of, out of, types of, kinds of'],
  [{ kind: 'filler', role: 'eating' }, EATING_WORDS],
  [{ kind: 'filler', role: 'grammar' }, GRAMMAR_WORDS],
  [{ kind: 'filler', role: 'context' }, CONTEXT_WORDS],
  [{ kind: 'filler', role: 'counted' }, COUNTED_WORDS],
  [
    { kind: 'filler', role: 'label' },
    'at, at around, at about, rs, inr, table, room, half past, quarter past',
  ],
  [
    { kind: 'filler', role: 'apposition' },
    'weighing, weighing in at, weighs, weighed, weigh, weight, totalling, totaling, measuring, qty, quantity',
  ],
];
