import type { Food } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import type { FoodNutrient, Question } from '../language/question.types';

/** A long-term condition that changes how a food is judged. */
export interface Condition {
  name: string;
  pattern: RegExp;
  entryId: string;
  /** The figures that matter for the condition, most important first. */
  nutrients: FoodNutrient[];
  needsCare: (food: Food) => boolean;
}

function isFriedOrSweet({ contains }: Food): boolean {
  return contains.some(content =>
    ['deepFried', 'addedSugar', 'honey', 'alcohol'].includes(content),
  );
}

/** True for a usual serving with much carbohydrate and little fiber or protein to slow it. */
function isHighInFastCarbs(food: Food): boolean {
  const { carbsG, fiberG, proteinG } = createFoodAmount(food);
  return (carbsG ?? 0) > Math.max(20, 5 * ((fiberG ?? 0) + (proteinG ?? 0) / 2));
}

function isHighInAnimalFat(food: Food): boolean {
  const isAnimalFat = food.contains.some(content =>
    ['dairy', 'mutton', 'beef', 'pork'].includes(content),
  );
  return (isAnimalFat || /coconut|vanaspati/.test(food.id)) && (food.per100g.fatG ?? 0) > 8;
}

const CONDITIONS: Condition[] = [
  {
    name: 'diabetes',
    pattern: /\bdiabetes\b/,
    entryId: 'diabetes',
    nutrients: ['carbsG', 'sugarG', 'fiberG'],
    needsCare: food => isFriedOrSweet(food) || isHighInFastCarbs(food),
  },
  {
    name: 'PCOS',
    pattern: /\bpcos\b/,
    entryId: 'pcos',
    nutrients: ['carbsG', 'kcal', 'proteinG'],
    needsCare: isFriedOrSweet,
  },
  {
    name: 'high blood pressure',
    pattern: /(?<!low )\bbp\b(?! (is )?low)/,
    entryId: 'blood_pressure',
    nutrients: ['sodiumMg', 'kcal'],
    needsCare: food => (food.per100g.sodiumMg ?? 0) > 400 || food.category === 'alcohol',
  },
  {
    name: 'high cholesterol',
    pattern: /\b(cholesterol|triglycerides?|ldl)\b/,
    entryId: 'cholesterol',
    nutrients: ['fatG', 'fiberG', 'kcal'],
    needsCare: food => isFriedOrSweet(food) || isHighInAnimalFat(food),
  },
  {
    name: 'a heart condition',
    pattern: /\bheart\b(?! (say|want))/,
    entryId: 'heart_health',
    nutrients: ['fatG', 'sodiumMg', 'kcal'],
    needsCare: food => isFriedOrSweet(food) || isHighInAnimalFat(food),
  },
  {
    name: 'fatty liver',
    pattern: /\bfatty liver\b/,
    entryId: 'fatty_liver',
    nutrients: ['kcal', 'fatG', 'sugarG'],
    needsCare: food => isFriedOrSweet(food) || isHighInAnimalFat(food),
  },
  {
    name: 'high uric acid',
    pattern: /\b(uric|gout)\b/,
    entryId: 'uric_acid',
    nutrients: ['kcal', 'proteinG'],
    needsCare: food => ['meat', 'seafood'].includes(food.category) || isFriedOrSweet(food),
  },
  {
    name: 'a thyroid condition',
    pattern: /\bthyroid\b/,
    entryId: 'thyroid',
    nutrients: ['kcal', 'proteinG'],
    needsCare: isFriedOrSweet,
  },
  {
    name: 'acidity',
    pattern: /\b(acidity|reflux|gerd)\b/,
    entryId: 'acidity',
    nutrients: ['fatG', 'kcal'],
    needsCare: food =>
      isFriedOrSweet(food) ||
      food.contains.includes('caffeine') ||
      /lemon|orange|pickle|chilli/.test(food.id),
  },
];

export function findCondition({ gloss }: Question): Condition | undefined {
  return CONDITIONS.find(({ pattern }) => pattern.test(gloss));
}
