import type { Measure } from '../term.types';
import type { KeywordEntries } from './vocabulary.types';

/**
 * Each row has a measure, the words that mean one of it when they stand alone ("bowl of dal"), and
 * the words that are units only with a count: plurals, abbreviations and words like "can".
 */
const WORDS_BY_MEASURE: [Measure, string, string][] = [
  [
    { unit: 'piece' },
    'piece, tukda, tukra, cube, chunk, square, bar, stick, cone, fillet, पीस, टुकड़ा',
    `pieces, pc, pcs, pce, nos, number, numbers, unit, units, count, tukde, tukdo, tukro, cubes,
     chunks, squares, bars, sticks, cones, fillets, ball, balls, clove, cloves, pod, pods, skewer,
     skewers, ennam, mukka, mukkalu, thundu, daane, dane`,
  ],
  [{ unit: 'slice' }, 'slice, wedge, phank, स्लाइस', 'slices, wedges'],
  [
    { unit: 'katori' },
    'katori, vati, wati, vaati, bati, vatki, vadki, kauli, kinnam, ginne',
    'katoris, katories, katoriyan, katoriya, vatya',
  ],
  [{ unit: 'bowl' }, 'bowl, bowlful, katora, बाउल', 'bowls, katore'],
  [{ unit: 'plate' }, 'plate, plateful, platter, plt, thala, प्लेट', 'plates'],
  [
    { unit: 'cup' },
    'cup, cupful, teacup, kulhad, kullad, pyala, pyali, कप, കപ്പ്, కప్పు',
    'cups, kulhads',
  ],
  [
    { unit: 'glass' },
    'glass, gilas, gilaas, glas, tumbler, lota, டம்ளர், கிளாஸ், గ్లాసు',
    'glasses, tumblers',
  ],
  [
    { unit: 'tbsp' },
    'tbsp, tbs, tblsp, tablespoon, table spoon, big spoon, large spoon, bada chammach, bade chammach',
    'tbsps, tablespoons, table spoons, big spoons, large spoons',
  ],
  [
    { unit: 'tsp' },
    `tsp, teaspoon, tea spoon, small spoon, chota chammach, chhota chammach, chote chammach,
     chhote chammach, choti chammach, chhoti chammach, drizzle, dab, smear, knob, pat`,
    'tsps, teaspoons, tea spoons, small spoons',
  ],
  [
    { unit: 'spoon' },
    'spoon, spoonful, spn, dollop, chammach, chamach, chamcha, chamchi, chamoch',
    'spoons, spoonfuls, dollops, chamche',
  ],
  [
    { unit: 'ladle' },
    'ladle, ladleful, serving spoon, karchi, karchhi, kadchi, karandi',
    'ladles, serving spoons',
  ],
  [
    { unit: 'handful' },
    'handful, hand full, handfull, fistful, fist, mutthi, muthi',
    'handfuls, fistfuls',
  ],
  [{ unit: 'scoop' }, 'scoop, scp, स्कूप', 'scoops'],
  [
    { unit: 'packet' },
    'packet, pack, pkt, pouch, sachet, bag, tetra pack, tub, carton, पैकेट',
    'packets, packs, pkts, pouches, sachets, bags',
  ],
  [{ unit: 'can' }, 'a tin, one tin, 1 tin', 'can, cans, tins'],
  [{ unit: 'bottle' }, 'bottle, botal, btl', 'bottles'],
  [{ unit: 'peg' }, 'peg, shot', 'pegs, shots'],
  [
    { unit: 'serving' },
    'serving, serve, portion, helping, box, dabba, my share',
    'servings, serves, portions, helpings, boxes, share, shares, order, orders, round, rounds',
  ],
  [{ grams: 1 }, '', 'g, gm, gms, gr, grm, grms, gram, grams, gramme, grammes, கிராம், గ్రాములు'],
  [{ grams: 0.001 }, '', 'mg'],
  [{ grams: 1000 }, 'kilo, kilogram', 'kg, kgs, kilos, kilograms'],
  [{ grams: 250 }, 'pav kilo, paav kilo, pao kilo, pav bhar, paav bhar', ''],
  [{ grams: 200 }, 'bunch, gaddi', 'bunches'],
  [{ inches: 1 }, '', 'inch, inches'],
  [{ grams: 28.35 }, 'ounce', 'oz, ounces'],
  [{ grams: 453.6 }, '', 'lb, lbs, pound, pounds'],
  [{ grams: 15 }, 'bite, mouthful, niwala', 'bites, mouthfuls, niwale'],
  [{ grams: 1 }, 'sprig, sprinkle, dash', 'sprigs'],
  [{ grams: 0.3 }, 'pinch, chutki', 'pinches'],
  [{ ml: 1 }, '', 'ml, mls, cc, millilitre, millilitres, milliliter, milliliters, मिली, एमएल'],
  [{ ml: 1000 }, 'litre, liter, लीटर', 'l, lt, ltr, ltrs, lit, litres, liters'],
  [{ ml: 29.57 }, '', 'fl oz, floz, fluid ounce, fluid ounces'],
  // An Indian bar's pint is a 330 ml bottle.
  [{ unit: 'bottle', ml: 330, isPerUnit: true }, 'pint', 'pints'],
  [{ unit: 'cup', ml: 250, isPerUnit: true }, 'mug', 'mugs'],
  [{ ml: 15 }, 'sip, splash, ghoont', 'sips'],
  [{ times: 1 }, '', 'time, times, baar, dafa'],
  [{ times: 2 }, 'twice', ''],
  [{ times: 3 }, 'thrice', ''],
];

export const UNIT_WORDS: KeywordEntries = [
  ...WORDS_BY_MEASURE.flatMap(([measure, words, countedWords]): KeywordEntries => [
    [{ kind: 'unit', measure, needsCount: false }, words],
    [{ kind: 'unit', measure, needsCount: true }, countedWords],
  ]),
  [{ kind: 'size', factor: 0.5 }, 'tiny, mini, very small, extra small, bite size, bite sized'],
  [
    { kind: 'size', factor: 0.7 },
    'small, smallish, sml, chota, choti, chote, chhota, chhoti, chhote, choto, chinna, cheriya, lahan',
  ],
  [{ kind: 'size', factor: 1 }, 'medium, med, regular, normal, standard, average, moderate, level'],
  [
    { kind: 'size', factor: 1.4 },
    'large, big, heaped, heaping, generous, bada, badi, bade, boro, periya, pedda, dodda, valiya, motha, mothi, mota, moti, mote',
  ],
  [
    { kind: 'size', factor: 1.8 },
    'huge, jumbo, giant, massive, extra large, very large, very big, xl, king size',
  ],
  [
    { kind: 'servingFactor', factor: 0.5 },
    `little, a little, little bit, a little bit, a bit, bit, a tiny bit, lil, a lil, less, a touch, a hint, thoda, thodi,
     thode, thora, thori, zara, kam, konjam, konchem, koncham, swalpa, kurachu, ektu, olpo, thodu,
     thodasa, thodisi, கொஞ்சம்`,
  ],
  [
    { kind: 'servingFactor', factor: 1.5 },
    'a bunch of, a lot of, lot of, lots of, loads of, plenty of, bahut sara, bahut sari, dher sara',
  ],
  [{ kind: 'andAHalf' }, 'and a half, n a half'],
  [{ kind: 'each' }, 'each, apiece, per piece'],
  [{ kind: 'more' }, 'more, another, extra, additional'],
];
