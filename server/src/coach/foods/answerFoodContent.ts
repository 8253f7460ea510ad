import type { Food, FoodContent } from '@katori/core/foods/food.types';
import { findRecipe } from '@katori/core/foods/recipes';
import type { AnswerBuilder } from '../coach.types';
import {
  capitalizeText,
  formatFoodName,
  formatList,
  formatNutrients,
  formatSubject,
  joinSentences,
} from '../formatting';
import {
  CONTENT_WORDS,
  JAIN_EXCLUSIONS,
  listContents,
  VEGAN_EXCLUSIONS,
} from '../suggestions/restrictions';
import { answerUnknownFood, formatMention } from './answerFoodFact';

const LISTED_INGREDIENT_COUNT = 6;

const CONTENT_NAMES: Partial<Record<FoodContent, string>> = {
  treeNut: 'tree nuts',
  rootVegetable: 'root vegetables',
  addedSugar: 'added sugar',
  deepFried: 'deep-fried ingredients',
  pulse: 'pulses',
};

const DIET_RULES: [pattern: RegExp, name: string, exclusions: FoodContent[]][] = [
  [/\bvegan\b/, 'vegan', VEGAN_EXCLUSIONS],
  [/\bjains?\b/, 'Jain', JAIN_EXCLUSIONS],
  [
    /\bvrat\b/,
    'a usual vrat food',
    ['grain', 'pulse', 'onion', 'garlic', 'egg', 'chicken', 'mutton', 'fish', 'alcohol'],
  ],
  [
    /\b(vegetarian|nonveg)\b/,
    'vegetarian',
    VEGAN_EXCLUSIONS.filter(content => content !== 'dairy' && content !== 'honey'),
  ],
];

function formatContents(contents: FoodContent[]): string[] {
  return [...new Set(contents)].map(content => CONTENT_NAMES[content] ?? content);
}

function judgeContents(food: Food, gloss: string): string | undefined {
  const [, dietName, exclusions] = DIET_RULES.find(([pattern]) => pattern.test(gloss)) ?? [];
  const askedContents = exclusions ?? listContents(CONTENT_WORDS, gloss);
  const foundNames = formatList(
    formatContents(askedContents.filter(content => food.contains.includes(content))),
  );
  if (dietName) {
    return foundNames
      ? `${formatSubject(food.name)} not ${dietName} as usually made: it contains ${foundNames}.`
      : `${formatSubject(food.name)} ${dietName} as usually made.`;
  }
  if (askedContents.length === 0) {
    return undefined;
  }
  return foundNames
    ? `${food.name} contains ${foundNames} as usually made.`
    : `${food.name} has no ${formatContents(askedContents).join(' or ')} as usually made. Recipes vary, so check if you have an allergy.`;
}

function describeIngredients(food: Food): string | undefined {
  const names = findRecipe(food.id)
    ?.ingredients.toSorted((first, second) => second.grams - first.grams)
    .slice(0, LISTED_INGREDIENT_COUNT)
    .map(({ name }) => formatFoodName(name).replace(/^raw /, ''));
  return names && `The main ingredients of ${formatFoodName(food.name)} are ${formatList(names)}.`;
}

/** Says what a dish is made of, and whether it has an allergen or suits a dietary rule. */
export const answerFoodContent: AnswerBuilder = question => {
  const mentions = [...question.foods, ...question.excludedFoods];
  const mention = mentions.find(({ food }) => findRecipe(food.id)) ?? mentions[0];
  if (!mention) {
    return undefined;
  }
  const asksForRecipe = /\b(recipe|make|cook|prepare)/.test(question.gloss);
  return (
    answerUnknownFood({ ...question, foods: [mention] }) ?? {
      text: joinSentences(
        judgeContents(mention.food, question.gloss.replace(mention.gloss, '')),
        describeIngredients(mention.food),
        `${capitalizeText(formatMention(mention))} has ${formatNutrients(mention.item, ['kcal', 'proteinG'])}.`,
        asksForRecipe &&
          'I do not have cooking steps. To make it lighter, measure the oil or ghee, cut any sugar or cream, and add vegetables or a protein.',
      ),
    }
  );
};
