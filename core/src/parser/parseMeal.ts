import { createFoodAmount } from '../foods/foodAmount';
import { searchFoods } from '../search/searchFoods';
import type { ParsedMeal, ParseOptions } from './parser.types';

export function parseMeal(text: string, options: ParseOptions = {}): ParsedMeal {
  const meal: ParsedMeal = { items: [], unmatched: [], excludedFoodIds: [] };
  for (const phrase of text
    .split(/,|\band\b|\bwith\b/)
    .map(part => part.trim())
    .filter(Boolean)) {
    const qty = Number.parseFloat(phrase);
    const name = phrase.replace(/^([\d.]+|an?)\s+((bowl|katori|plate|cup|glass)\s+)?(of\s+)?/, '');
    const [food] = searchFoods(name, { index: options.index, limit: 1 });
    if (!food) {
      meal.unmatched.push(phrase);
      continue;
    }
    const start = text.indexOf(name);
    meal.items.push({
      ...createFoodAmount(food, qty > 0 ? { qty } : undefined, options.portionSizes),
      foodId: food.id,
      confidence: 0.9,
      alternatives: [],
      hasStatedAmount: qty > 0,
      span: { start, end: start + name.length },
    });
  }
  return meal;
}
