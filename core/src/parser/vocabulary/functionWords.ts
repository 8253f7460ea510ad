import type { KeywordEntries } from './vocabulary.types';

export const FUNCTION_WORDS: KeywordEntries = [
  [
    { kind: 'separator', separator: 'list' },
    `plus, also, then, but, so, because, as well as, followed by, after that, or phir,
     phir, fir, uske baad, lekin, magar, tatha, evam, ani, aani, ane, ar, aar, ebong, mattu, mariyu,
     matrum, apram, appuram, pinne, tarpor, மற்றும்`,
  ],
  [{ kind: 'separator', separator: 'and' }, 'and, n, nd, adn, aur'],
  [{ kind: 'separator', separator: 'or' }, 'or, nor, ya'],
  [
    { kind: 'separator', separator: 'with' },
    `with, wid, wit, wth, wih, w, along with, alongwith, alongside, topped with, added, adding, using,
     made of, made from, containing, ke saath, ke sath, k sath, k saath, saath, sath, sang, naal, de naal,
     sobat, sathe, saathe, songe, diye, tho, kooda, koode, oda, jothe, jotege`,
  ],
  [
    { kind: 'negation', target: 'next' },
    `no, not, without, with out, wo, witout, withot, sans, minus, except, excluding, neither, never, didnt,
     dint, dont, havent, hadnt, couldnt, skip, skipped, skipping, avoid, avoided, avoiding, resisted,
     refused, said no to, left out, left the, left my, ran out of, forgot, gave away, passed on, replaced, swapped, wanted, wanted to, was going to, planned to, hold the, instead of, rather than, in place of, bina, bin, bagair, baghair`,
  ],
  [
    { kind: 'negation', target: 'previous' },
    `nahi, nahin, nhi, nai, ke bina, k bina, ke bagair, ki jagah, ke jagah, ke badle, ke bajay, free,
     illa, illama, illamal, illatha, illathe, illade, lekunda, ledu, chara, chhara, vagar, shivay, nako, khaini`,
  ],
  [
    { kind: 'style', style: 'raw' },
    'raw, uncooked, dry weight, before cooking, kacha, kachi, kache, kaccha, kacchi, kacche, kachcha, kachchi, kachche',
  ],
  [
    { kind: 'style', style: 'cooked' },
    `cooked, after cooking, boiled, steamed, roasted, grilled, baked, sauteed, stir fried, air fried,
     ubla, ubli, uble, paka, pake, paki, pakaya, bhuna, bhune, bhuni`,
  ],
  [
    { kind: 'style', style: 'fried' },
    'fried, deep fried, pan fried, shallow fried, tala, tali, tale',
  ],
  [
    { kind: 'style', style: 'home' },
    'home, homemade, home made, home cooked, homecooked, homestyle, home style, homely, ghar, gharguti, veetu',
  ],
  [
    { kind: 'style', style: 'restaurant' },
    `restaurant, resturant, restraunt, restro, hotel, dhaba, takeaway, takeout, take away, ordered, swiggy,
     zomato, buffet, outside, bahar, ate out, eating out`,
  ],
  [
    { kind: 'style', style: 'lightOil' },
    'less oil, low oil, light oil, minimal oil, very little oil, less oily, not oily, less ghee, less butter, kam tel, kam ghee, kam oil',
  ],
  [{ kind: 'style', style: 'dry' }, 'dry, dried, sukha, sukhi, sukhe, sookhi'],
  [{ kind: 'style', style: 'extraOil' }, 'oily, greasy, extra oil, zyada tel'],
];
