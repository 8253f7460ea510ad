import { splitList } from '@katori/core/search/wordList';
import {
  isFoodWord,
  isVocabularyWord,
  listEnglishWords,
} from '../../server/src/coach/language/spelling';

const SLOT_LISTS = {
  nutrient:
    'calories, calories, protein, protein, carbs, fat, fiber, fibre, kcal, sugar, sodium, water',
  macro: 'protein, protein, protein, fiber, carbs, fat',
  micro: 'iron, calcium, vitamin d, b12, vitamin c, zinc, potassium, omega 3, magnesium, caffeine',
  day: 'yesterday, yesterday, on monday, last friday, on sunday, day before yesterday, 3 days ago, on 4 jan',
  range:
    'this week, last week, in the last 7 days, over the past 3 days, this month, on the weekend, lately',
  meal: 'breakfast, lunch, dinner, dinner, snack, evening snack',
  food: `roti, rice, dal, paneer, eggs, chicken, poha, idli, masala dosa, samosa, biryani, banana, milk,
    curd, oats, rajma chawal, pizza, maggi, gulab jamun, almonds, tofu, upma, khichdi, dhokla, momos,
    butter chicken, soya chunks, peanut butter, ice cream, chai, mango, aloo paratha, makhana, apple,
    pav bhaji, fish curry, sprouts, burger, dark chocolate, lassi, chole, watermelon, pasta, cheese`,
  amount: `2 roti, one samosa, 100g paneer, a bowl of dal, 3 eggs, 1 plate biryani, a glass of milk,
    200 g chicken breast, 1 katori rice, two idlis, a banana, half plate momos, 2 slices of pizza,
    a cup of tea, 10 almonds, 1 tbsp ghee, a gulab jamun, 50 grams oats, a beer, 1 scoop whey`,
  style: `healthy, high protein, low calorie, light, quick, vegetarian, veg, non veg, vegan, jain, low carb,
    south indian, gujarati, bengali, cheap, high fiber, gluten free, easy, filling, indian, keto, low fat`,
  constraint: `without paneer, under 400 calories, with no onion or garlic, for weight loss, without dairy,
    with eggs, no rice, for muscle gain, on a budget, for office, without cooking, for a vegetarian`,
  condition:
    'diabetes, thyroid, pcos, high bp, cholesterol, fatty liver, uric acid, acidity, prediabetes',
  activity:
    'walking, running, cycling, swimming, yoga, gym, skipping, badminton, weight training, dancing',
  grams: '20, 25, 30, 40, 50, 60, 100',
  minutes: '15, 20, 30, 45, 60',
  kg: '3, 4, 5, 8, 10, 12',
  weight: '55, 62, 68, 70, 75, 84, 92',
  height: `160 cm, 172 cm, 5 feet 4, 5'8, 5 ft 10 in`,
  hnutrient: 'calorie, calories, protein, protein, fat, carbs, fiber, pani',
  hmeal: 'nashte, lunch, dinner, breakfast, raat ke khane, snack',
  hfood: `roti, chawal, dal, paneer, anda, doodh, dahi, kela, samosa, poha, chicken, aloo paratha, chai,
    jalebi, rajma, biryani, moongfali, chana, maggi, aam, khichdi`,
  hamount:
    'ek roti, 2 ande, ek katori dal, do samose, ek glass doodh, 100 gram paneer, ek plate chawal',
  dfood: 'रोटी, चावल, दाल, पनीर, अंडे, दूध, एक समोसा, केला, दही, दो रोटी, एक कटोरी दाल, पोहा',
};

/** The values of each `{name}` in the templates. `h` marks Hinglish and `d` Devanagari. */
export const SLOT_VALUES = new Map(
  Object.entries(SLOT_LISTS).map(([name, list]) => [name, splitList(list)]),
).set(
  'word',
  listEnglishWords(20).filter(word => !isVocabularyWord(word) && !isFoodWord(word)),
);
