import type { FoodCategory } from '../../foods/food.types';
import { getSynonyms } from '../../search/synonyms';
import { createWordSet } from '../../search/wordList';

/** Kinds of main dish that are named after their main ingredient, as in "tinda sabzi". */
export const PREPARATION_WORDS = createWordSet(`
  curry, gravy, masala, sabzi, sabji, subzi, bhaji, bhaaji, shaak, tarkari, fry, roast, poriyal, palya,
  thoran, kootu, kuzhambu, pulusu, vepudu, kura, koora, jhol, bhaja, salan, korma, kurma, stew
`);

/** Words that end a dish name and decide what kind of dish it is, as in "beetroot halwa". */
export const DISH_TYPE_WORDS = createWordSet(`
  paratha, parantha, naan, kulcha, thepla, puri, bhakri, dosa, idli, uttapam, upma, poha, chilla, cheela,
  dhokla, vada, biryani, pulao, khichdi, kofta, kebab, kabab, tikka, tikki, cutlet, pakora, pakoda, bajji,
  bonda, samosa, kachori, chaat, momo, roll, wrap, frankie, sandwich, burger, pizza, pasta, noodle, maggi,
  manchurian, soup, rasam, omelette, bhurji, bharta, halwa, kheer, payasam, ladoo, laddu, barfi, burfi,
  peda, chikki, kulfi, cake, pastry, muffin, pancake, pudding, pie, porridge, cookie, biscuit, chip,
  khakhra, juice, shake, milkshake, smoothie, lassi, sharbat, sauce, jam, oil, flour, powder, syrup
`);

/** Dish types that are as often a separate side dish: "paneer roti" is two foods, "ragi roti" one. */
export const SIDE_DISH_WORDS = createWordSet(`
  roti, chapati, rice, bread, dal, sambar, salad, raita, chutney, pickle, achar, tea, chai, water
`);

/** Side dishes that are also named after a fruit, as in "kiwi raita". */
export const CONDIMENT_WORDS = createWordSet('raita, chutney, pickle, achar');

/** Dish types that are named after another dish, their filling, as in "butter chicken pizza". */
export const FILLED_DISH_WORDS = createWordSet(
  'roll, wrap, frankie, sandwich, sub, burger, pizza, shake, smoothie',
);

/** After a vegetable or a meat, these name one dish even though the table reads that word as a curry. */
export const DERIVED_DISH_WORDS = createWordSet(
  'biryani, pulao, kofta, cutlet, pakora, soup, halwa, juice, chip',
);

/** Dish types that are named after two ingredients at once, as in "potato and peas curry". */
export const MIXED_DISH_WORDS = createWordSet(`
  sandwich, curry, sabzi, sabji, poriyal, soup, salad, pizza, pasta, omelette, juice, uttapam, raita, pulao
`);

/** An unknown word after one of these is the dish eaten with it, not a part of its name. */
export const STAPLE_WORDS = createWordSet(
  'roti, chapati, phulka, rice, chawal, bhat, bhaat, idli, dosa, puri, paratha, naan',
);

const MEAT_WORDS = createWordSet(
  'chicken, murgh, mutton, gosht, lamb, keema, meat, beef, pork, fish, prawn, crab',
);

export function isMeatWord(word: string): boolean {
  return getSynonyms(word).some(synonym => MEAT_WORDS.has(synonym));
}

/** A name that starts with one of these is vegetarian, even "mock chicken". */
export const VEGETARIAN_WORDS = createWordSet('vegan, jain, mock, meatless, shakahari, satvik');

/** What replaces the meat of a dish, as in "jackfruit vindaloo". */
export const MEAT_SUBSTITUTE_WORDS = createWordSet(
  'paneer, tofu, soya, soy, mushroom, jackfruit, kathal, aloo, gobi',
);

export const PROTEIN_WORDS = new Set([
  ...MEAT_WORDS,
  'egg',
  'anda',
  'paneer',
  'tofu',
  'soya',
  'mushroom',
]);

/** Foods that also begin dish names, although the table reads the bare word as a finished dish. */
export const INGREDIENT_WORDS = createWordSet(`
  aloo, potato, gobi, cauliflower, cabbage, palak, spinach, methi, matar, pea, lauki, baingan, brinjal,
  bhindi, karela, bean, pumpkin, corn, veg, vegetable, veggie, cheese, butter, ghee, malai, chocolate, oreo,
  oat, quinoa, millet, ragi, bajra, jowar, moong, chana, sprout, sabudana, sattu
`);

/** Words that flavour or qualify whatever dish follows them, as in "garlic fried rice". */
export const FLAVOUR_WORDS = createWordSet(`
  veg, vegetable, veggie, ginger, garlic, jeera, chilli, pepper, lemon, mint, pudina, elaichi, cinnamon,
  chocolate, hazelnut, vanilla, cheese, honey, jaggery, coconut, onion, tomato
`);

/** What the pieces of an egg, meat or fish dish are called. */
export const PIECE_NAMES = createWordSet(`
  egg, anda, ande, whole egg, chicken, chicken piece, leg piece, chicken leg, mutton, mutton piece, fish, fish piece
`);

/** Names of a whole category, which often introduce the actual food. */
export const HEADING_WORDS = createWordSet(
  'sabzi, sabji, curry, fruit, dry fruit, nut, mithai, sweet, sweets',
);

export const SET_MEAL_WORDS = createWordSet('thali, meals, sadya');

/** Dishes that menus offer with a choice of main ingredient. */
export const MENU_CATEGORIES: FoodCategory[] = [
  'indoChinese',
  'western',
  'streetFood',
  'soup',
  'alcohol',
];

/** Foods whose names are more often ordinary words, as in "what is the date". */
export const AMBIGUOUS_WORDS = createWordSet(`
  date, roll, wrap, jam, mint, ham, chat, pan, dim, dose, sweet, mixture, puff, shake, boost,
  slice, perk, gem, pulse, sub, pal, bar, goat, port, cone, chop, duck, batata
`);

/** Foods whose names also turn up in other talk, as in "water the plants in the garden". */
export const OCCASIONALLY_AMBIGUOUS_WORDS = createWordSet(
  'apple, orange, water, oil, salt, cream, fish, nut, toast, lime, kiwi, chip',
);

/** Everyday English words that name something edible, so they are reported when the table lacks them. */
export const EDIBLE_WORDS = createWordSet(`
  bacon, beefsteak, berry, blackberry, blueberry, brain, bran, buffalo, butterscotch, camel, candy, catfish,
  cereal, cherry, cocoa, cod, cracker, cranberry, custard, deer, duck, frog, fudge, gingerbread, goose,
  gooseberry, grain, grapefruit, gravy, gum, ham, hare, jelly, lard, lettuce, liver, loaf, maple, meat, nut,
  pepper, peppermint, pie, pigeon, powder, prune, rabbit, rib, roast, rye, sausage, seed, snail, squash,
  steak, turkey, fry, chop, dip, spread, paste, shake, roll, puff, chip, sweet, leaf
`);
