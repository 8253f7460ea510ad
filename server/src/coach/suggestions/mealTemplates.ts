import type { Food } from '@katori/core/foods/food.types';
import { getFood } from '@katori/core/foods/foodTable';
import { type MealType, mealTypeSchema } from '@katori/core/schemas/common.schemas';
import { splitList } from '@katori/core/search/wordList';
import { z } from 'zod';
import { readDataFiles } from '../dataFiles';

/** The words that ask for meals with each tag. */
export const TAG_PATTERNS = {
  northEast: /\b(north ?east\w*|assam\w*|manipur\w*|naga|tibet\w*)\b/,
  north: /\b(north(?! east)|punjab\w*|delhi|dhaba|rajasthan\w*|kashmir\w*)\b/,
  south: /\b(south|tamil\w*|kerala|malayal\w+|andhra|telugu|karnataka|kannad\w+|chennai|udupi)\b/,
  east: /\b(bengal\w*|odia|odisha|bihar\w*|kolkata|(?<!north )east indian)\b/,
  west: /\b(gujarat\w*|gujju|maharashtr\w+|marathi|goan?|konkan\w*)\b/,
  kerala: /\b(kerala|malayal\w+|mallu)\b/,
  gujarati: /\b(gujarat\w*|gujju)\b/,
  maharashtrian: /\b(maharashtr\w+|marathi)\b/,
  street: /\b(street|roadside|thela|stall)\b/,
  chinese: /\b(chinese|asian)\b/,
  western: /\b(western|continental|italian|subway|mcdonalds|dominos|kfc|cafe|fast food)\b/,
  lowCarb: /\b(keto|(low|no|zero|without) carb)\b/,
  cheap: /\b(cheap|student|hostel|rupees|rs|afford|money|(?<!calorie |my )budget|not expensive)\b/,
  quick: /\b(quick\w*|easy|hurry|busy|no time|simple|lazy|\d+ minute)\b/,
  noCook: /\b((no|not|without)( \w+){0,2} (cook\w*|stove|kitchen|gas)|hostel|pg)\b/,
  restaurant:
    /\b(restaurant|order\w*|swiggy|zomato|eat out|dining|dhaba|hotel|outside|going out|buffet|canteen|party|wedding|subway|mcdonalds|dominos|kfc|cafe)\b/,
  tiffin: /\b(tiffin|office|lunch ?box|dabba|carry|pack|college|desk|at work)\b/,
  travel: /\b(travel|train|flight|road trip|trek)\b/,
  preWorkout: /\b(preworkout|before( a| my)?( morning)? (run|walk|match|yoga))\b/,
  sweet: /\b(sweet(?! (potato|corn))|sugar crave)\b/,
  savoury: /\b(salty|savou?ry|spicy|tangy)\b/,
  crunchy: /\b(crunchy|crispy|munch\w*|movie|netflix|with (my )?tea|tea (time|with))\b/,
  drink: /\b(drink|thirsty|sip)\b/,
  gentle: /\b(gentle|bland|soft|digest|fever|acidity|upset|stomach|comfort)\b/,
  fasting: /\b(vrat|(i|my|during|for|while) fast(ing)?(?! (food|weight)))\b/,
};
export type MealTag = keyof typeof TAG_PATTERNS;

export interface MealPart {
  food: Food;
  /** Grams when `isWeighed`, otherwise a count of the food's default unit. */
  quantity: number;
  isWeighed: boolean;
}

export interface MealTemplate {
  parts: MealPart[];
  /** Empty for a single food that is listed as a source of a nutrient. */
  mealTypes: MealType[];
  tags: MealTag[];
}

const tagListSchema = z
  .string()
  .transform(tags => tags.split(' ').filter(Boolean))
  .pipe(z.array(z.enum(Object.keys(TAG_PATTERNS) as MealTag[])));

function parseMealPart(text: string): MealPart {
  const [foodId = '', quantity = ''] = text.split(' ');
  return {
    food: getFood(foodId),
    quantity: parseFloat(quantity),
    isWeighed: quantity.endsWith('g'),
  };
}

export const MEAL_TEMPLATES: MealTemplate[] = readDataFiles(
  new URL('../data/meals/', import.meta.url),
  z.object({ mealTypes: z.array(mealTypeSchema), meals: z.record(z.string(), tagListSchema) }),
).flatMap(({ mealTypes, meals }) =>
  Object.entries(meals).map(([parts, tags]) => ({
    parts: splitList(parts).map(parseMealPart),
    mealTypes,
    tags,
  })),
);
