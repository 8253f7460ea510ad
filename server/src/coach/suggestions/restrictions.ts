import type { Food, FoodContent } from '@katori/core/foods/food.types';
import type { Diet } from '@katori/core/schemas/common.schemas';
import type { CoachContext } from '../coach.types';
import { DIETS, hasIngredient, isAllowedInDiet } from '../foods/foodTraits';
import type { FoodMention, Question } from '../language/question.types';

const MEAT: FoodContent[] = ['chicken', 'mutton', 'beef', 'pork', 'fish', 'shellfish'];

export const VEGAN_EXCLUSIONS: FoodContent[] = [...MEAT, 'egg', 'dairy', 'honey'];
export const JAIN_EXCLUSIONS: FoodContent[] = [
  ...MEAT,
  'egg',
  'onion',
  'garlic',
  'rootVegetable',
  'honey',
  'alcohol',
];

/** Rules that apply wherever the question names them. */
const NAMED_RULES: [RegExp, FoodContent[]][] = [
  [/\b(vegan|plant based)\b/, VEGAN_EXCLUSIONS],
  [/\bjains?\b/, JAIN_EXCLUSIONS],
  [/\b(vrat|sat+[vw]i[ck])\b/, [...MEAT, 'egg', 'onion', 'garlic', 'alcohol']],
  [/\blactose\b/, ['dairy']],
  [/\b(gluten|co?eliac)\b/, ['gluten']],
  [/\bpesc[ae]tarian\b/, ['chicken', 'mutton', 'beef', 'pork']],
  [/\broot vegetable\b/, ['rootVegetable']],
  [/\beggless\b/, ['egg']],
  [/\bhalal\b/, ['pork', 'alcohol']],
  [/\b(diabetes|pcos|liver|sugarless|sugar free)\b/, ['addedSugar', 'honey', 'deepFried']],
  [/\b(cholesterol|heart|acidity|bp)\b/, ['deepFried', 'mutton']],
];

/** The contents that each word stands for. */
export const CONTENT_WORDS: [RegExp, FoodContent[]][] = [
  [/\b(dairy|milk|lactose)\b/, ['dairy']],
  [/\b(gluten|wheat|flour)\b/, ['gluten']],
  [/\begg\b/, ['egg']],
  [/\bnonveg\b/, [...MEAT, 'egg']],
  [/(?<!red )\bmeat\b/, MEAT],
  [/\bred meat\b/, ['mutton', 'beef', 'pork']],
  [/\bchicken\b/, ['chicken']],
  [/\b(fish|seafood)\b/, ['fish', 'shellfish']],
  [/\b(shellfish|prawns?)\b/, ['shellfish']],
  [/\b(nut|dry fruit)\b/, ['peanut', 'treeNut']],
  [/\bpeanut\b/, ['peanut']],
  [/\bsoy\b/, ['soy']],
  [/\b(sesame|til)\b/, ['sesame']],
  [/\bonion\b/, ['onion']],
  [/\bgarlic\b/, ['garlic']],
  [/\brice\b/, ['rice']],
  [/\b(grains?|carb)\b/, ['grain', 'rice', 'gluten']],
  [/\b(sugar|sweet)\b/, ['addedSugar', 'honey']],
  [/\b(fried|oily)\b/, ['deepFried']],
  [/\bcaffeine\b/, ['caffeine']],
];

/** Conditions that no suggested food may break. */
interface Restrictions {
  diet: Diet;
  contents: FoodContent[];
  foods: FoodMention[];
}

export function listContents(rules: [RegExp, FoodContent[]][], gloss: string): FoodContent[] {
  return rules.flatMap(([pattern, contents]) => (pattern.test(gloss) ? contents : []));
}

function findStatedDiet({ affirmedGloss }: Question): Diet {
  if (/\b(eggetarian|eggitarian)\b|\bvegetarian\b.*\begg\b/.test(affirmedGloss)) {
    return 'egg';
  }
  return /\b(vegetarian|vegan|jain)\b/.test(affirmedGloss) ? 'veg' : 'nonveg';
}

/** A question can narrow the profile's diet but never widen it. */
export function findRestrictions(question: Question, { goal }: CoachContext): Restrictions {
  const diets = [goal.diet, findStatedDiet(question)];
  return {
    diet: DIETS.find(diet => diets.includes(diet)) ?? goal.diet,
    contents: [
      ...listContents(NAMED_RULES, question.gloss),
      ...listContents(CONTENT_WORDS, question.negatedGloss),
    ],
    foods: question.excludedFoods,
  };
}

export function isFoodAllowed(food: Food, { diet, contents, foods }: Restrictions): boolean {
  return (
    isAllowedInDiet(food, diet) &&
    !food.contains.some(content => contents.includes(content)) &&
    !foods.some(mention => mention.gloss === food.category || hasIngredient(food, mention))
  );
}
