import { randomUUID } from 'node:crypto';
import { findFood } from '@katori/core/foods/foodTable';
import { hasOilLevels } from '@katori/core/foods/recipes';
import { changeOilLevel } from '@katori/core/meals/editAmount';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParsedItem, ParsedMeal } from '@katori/core/parser/parser.types';
import { readTerms } from '@katori/core/parser/readTerms';
import type { Style } from '@katori/core/parser/term.types';
import { tokenizeText } from '@katori/core/parser/tokenizeText';
import type { AnalyseResponse, DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { OilLevel } from '@katori/core/schemas/meal.schemas';
import { getFoodIndex, type FoodIndex } from '@katori/core/search/foodIndex';
import { getCategory, getFamilyId } from './ranking/dishClasses';
import type { RecognitionContext } from './recognitionContext';

const COOKING_FAT_IDS = ['ghee', 'oil', 'butter'];
const OIL_LEVEL_BY_STYLE: Partial<Record<Style, OilLevel>> = {
  lightOil: 'light',
  extraOil: 'restaurant',
};
/** A note does not replace an item this certain with an unrelated alternative. */
const CERTAIN_CONFIDENCE = 0.8;

/** Tests of whether a food in the note refers to a detected item, most specific first. */
const ITEM_MATCHERS: ((item: DetectedItem, foodId: string) => boolean)[] = [
  (item, foodId) => item.foodId === foodId,
  (item, foodId) => getFamilyId(item.foodId ?? '') === getFamilyId(foodId),
  (item, foodId) => getCategory(item.foodId ?? '') === getCategory(foodId),
  (item, foodId) =>
    item.confidence < CERTAIN_CONFIDENCE &&
    item.alternatives.some(alternative => alternative.foodId === foodId),
];

function matchItems(
  items: DetectedItem[],
  notedItems: ParsedItem[],
): Map<DetectedItem, ParsedItem> {
  const matches = new Map<DetectedItem, ParsedItem>();
  const unmatchedNotedItems = new Set(notedItems);
  for (const isMatch of ITEM_MATCHERS) {
    for (const notedItem of unmatchedNotedItems) {
      const match = items.find(item => !matches.has(item) && isMatch(item, notedItem.foodId));
      if (match) {
        matches.set(match, notedItem);
        unmatchedNotedItems.delete(notedItem);
      }
    }
  }
  return matches;
}

function createNotedItem(
  { span, hasStatedAmount, ...noted }: ParsedItem,
  detected?: DetectedItem,
): DetectedItem {
  if (detected?.foodId === noted.foodId && !hasStatedAmount && !noted.oilLevel) {
    return { ...detected, confidence: Math.max(detected.confidence, noted.confidence) };
  }
  return { ...noted, id: randomUUID(), edited: false, region: detected?.region };
}

/** "No rice" also removes jeera rice, because rice is the everyday member of its family. */
function isExcluded({ foodId }: DetectedItem, excludedFoodIds: string[]): boolean {
  return foodId !== null && [foodId, getFamilyId(foodId)].some(id => excludedFoodIds.includes(id));
}

/** Finds an oil level that the note states for the meal and not for one of its foods. */
function findMealOilLevel(
  note: string,
  parsed: ParsedMeal,
  index: FoodIndex,
): OilLevel | undefined {
  if (parsed.excludedFoodIds.some(foodId => COOKING_FAT_IDS.includes(foodId))) {
    return 'light';
  }
  return readTerms(tokenizeText(note), index)
    .map(term => (term.kind === 'style' ? OIL_LEVEL_BY_STYLE[term.style] : undefined))
    .find(oilLevel => oilLevel && !parsed.items.some(item => item.oilLevel === oilLevel));
}

function applyOilLevel(item: DetectedItem, oilLevel: OilLevel | undefined): DetectedItem {
  const food = findFood(item.foodId ?? '');
  return oilLevel && food && hasOilLevels(food) ? changeOilLevel(item, food, oilLevel) : item;
}

/** Lets a note such as "3 roti, no ghee" rename, resize, add and remove the detected items. */
export function applyNote(
  detectedItems: DetectedItem[],
  note: string,
  { userFoods, portionSizes }: RecognitionContext,
): Pick<AnalyseResponse, 'items' | 'unmatched'> {
  const index = getFoodIndex(userFoods);
  const parsed = parseMeal(note, { index, portionSizes });
  const matches = matchItems(detectedItems, parsed.items);
  const keptItems = detectedItems.flatMap(item => {
    const notedItem = matches.get(item);
    if (notedItem) {
      return createNotedItem(notedItem, item);
    }
    return isExcluded(item, parsed.excludedFoodIds) ? [] : item;
  });
  const addedItems = parsed.items
    .filter(notedItem => ![...matches.values()].includes(notedItem))
    .map(notedItem => createNotedItem(notedItem));
  const oilLevel = findMealOilLevel(note, parsed, index);
  return {
    items: [...keptItems, ...addedItems].map(item => applyOilLevel(item, oilLevel)),
    unmatched: parsed.unmatched,
  };
}
