import type { CoachContext } from '../coach.types';
import { DIET_NAMES, isAllowedInDiet } from '../foods/foodTraits';
import { joinSentences } from '../formatting';
import type { Question } from '../language/question.types';
import { findCondition } from '../safety/conditions';
import { TAG_PATTERNS } from './mealTemplates';

const NOTES: [RegExp, string][] = [
  [TAG_PATTERNS.preWorkout, 'Eat it 30–60 minutes before you train.'],
  [/\bpostworkout\b/, 'Aim for 20–40 g of protein within about two hours of training.'],
  [
    TAG_PATTERNS.restaurant,
    'Restaurant portions run larger and oilier, so ask for less butter and skip sweet drinks.',
  ],
  [
    /\b(wedding|party|buffet)\b/,
    'Fill one plate, starting with tikka, salad and dal, and choose one sweet.',
  ],
  [TAG_PATTERNS.fasting, "These are usual vrat foods; follow your family's rules."],
  [/\bjain\b/, 'These have no onion, garlic or root vegetables.'],
  [/\b(allergy|co?eliac)\b/, 'Recipes vary, so check the ingredients before you eat.'],
];

/** Returns the cautions and tips that go with the meals suggested for `question`. */
export function describeNotes(question: Question, { goal }: CoachContext): string {
  const condition = findCondition(question);
  const conflictsWithDiet =
    question.foods.some(({ food }) => !isAllowedInDiet(food, goal.diet)) ||
    (goal.diet !== 'nonveg' && /\bnonveg\b/.test(question.affirmedGloss));
  return joinSentences(
    conflictsWithDiet &&
      `Your diet is set to ${DIET_NAMES[goal.diet]}, so I kept to it. You can change it in Settings.`,
    ...NOTES.filter(([pattern]) => pattern.test(question.gloss)).map(([, note]) => note),
    condition && `With ${condition.name}, your doctor's advice comes before these ideas.`,
  );
}
