import type { KeywordEntries } from './vocabulary.types';

/** English, Hindi, Punjabi, Marathi, Gujarati, Bengali, Odia, Tamil, Telugu, Kannada, Malayalam. */
const WORDS_BY_VALUE: [number, string][] = [
  [0, 'zero'],
  [
    1 / 4,
    'quarter, a quarter, one quarter, one fourth, a fourth, qtr, chauthai, ek chauthai, kaal, चौथाई, एक चौथाई',
  ],
  [1 / 3, 'a third, one third, ek tihai, tihai'],
  [
    1 / 2,
    `half, a half, one half, haf, hlf, aadha, aadhi, aadhe, adha, adhi, adhe, addha, addhi, ardha,
     ardhi, ardhe, adadhu, adadhi, addhu, ordhek, ardhek, aadh, adh, arai, ara, paadhi, pathi, sagam,
     pakuthi, हाफ, অর্ধেক, அரை, సగం`,
  ],
  [2 / 3, 'two third, two thirds'],
  [3 / 4, 'three quarter, three quarters, three fourth, three fourths, pauna, pauni, paun, mukkal'],
  [
    1,
    `one, single, ek, ik, ikk, ekta, ekti, akta, gote, oru, onnu, ondru, onru, oka, okati, ondu,
     একটা, একটি, ਇੱਕ`,
  ],
  [1.5, 'dedh, derh, deed, deedh, dodh, onnara, onnarai, okatinnara, onduvare'],
  [
    2,
    `two, couple, pair, do, doh, don, be, dui, duto, duti, duita, rendu, irandu, randu, eradu,
     yeradu, erdu, ரெண்டு, இரண்டு, രണ്ട്, രണ്ടു`,
  ],
  [2.5, 'dhai, dhaai, adhai, adich, adeech, arhai, rendara, randara, ढाई'],
  [
    3,
    'three, teen, tin, tinn, tran, tinte, tinta, tinti, tini, moonu, munu, moondru, moodu, mudu, mooru, muru, moonnu, munnu, மூன்று, മൂന്ന്',
  ],
  [
    4,
    'four, char, chaar, charte, charta, chari, naalu, nalu, naangu, nalugu, naalugu, naalku, nalku, நான்கு, നാല്',
  ],
  [5, 'five, panch, paanch, paach, pach, panchta, anju, ainthu, aidu, anchu, ஐந்து, അഞ്ച്, ਪੰਜ'],
  [6, 'six, chhe, che, chheh, chhah, saha, chhoy, aaru'],
  [7, 'seven, saat, sat, ezhu, edu, elu'],
  [8, 'eight, aath, ath, ettu, enimidi, entu'],
  [9, 'nine, nau, onbadhu, tommidi, ombattu'],
  [10, 'ten, das, dus, daha, dosh, pathu, pattu, padi, hattu'],
  [11, 'eleven, gyarah'],
  [12, 'twelve, barah, baarah'],
  [13, 'thirteen'],
  [14, 'fourteen'],
  [15, 'fifteen, pandrah'],
  [16, 'sixteen'],
  [17, 'seventeen'],
  [18, 'eighteen'],
  [19, 'nineteen'],
  [20, 'twenty, bees, बीस'],
  [25, 'pachees, pachchis'],
  [30, 'thirty, tees, तीस'],
  [40, 'forty, fourty, chalis'],
  [50, 'fifty, pachas, pachaas'],
  [60, 'sixty'],
  [70, 'seventy'],
  [80, 'eighty'],
  [90, 'ninety'],
];

export const NUMBER_WORDS: KeywordEntries = [
  ...WORDS_BY_VALUE.map(([value, words]): KeywordEntries[number] => [
    { kind: 'number', value },
    words,
  ]),
  [{ kind: 'number', value: 1, isImplicit: true }, 'a, an, full, whole, entire, pura, poora'],
  [{ kind: 'number', value: 2, isImplicit: true }, 'double'],
  [{ kind: 'number', value: 3, isImplicit: true }, 'few, a few, several'],
  [{ kind: 'multiplier', value: 12 }, 'dozen, darjan'],
  [{ kind: 'multiplier', value: 100 }, 'hundred, sau'],
  [{ kind: 'multiplier', value: 1000 }, 'thousand, hazaar, hazar'],
  [{ kind: 'multiplier', value: 100_000 }, 'lakh'],
  [{ kind: 'multiplier', value: 1_000_000 }, 'million'],
  // Hindi names a fraction before the whole number: "saade teen" is 3.5 and "paune do" is 1.75.
  [{ kind: 'offset', value: 0.25 }, 'sava, sawa, savva'],
  [{ kind: 'offset', value: 0.5 }, 'saade, sadhe, saadhe'],
  [{ kind: 'offset', value: -0.25 }, 'paune'],
];
