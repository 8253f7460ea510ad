import { type Interpretation, SUGGESTION_INTENTS } from '../language/followUps';
import type { Question } from '../language/question.types';

/** Words that describe the user and not one meal. */
const STANDING_RESTRICTION_PATTERN =
  /\b(allergy|intolerant|lactose|co?eliac|(?<=\bi (a )?)(vegan|jain))\b/g;

function addRestrictions(question: Question, earlier: Question): Question {
  const restrictionWords = earlier.gloss.match(STANDING_RESTRICTION_PATTERN);
  return restrictionWords
    ? {
        ...question,
        gloss: [question.gloss, ...restrictionWords].join(' '),
        negatedGloss: `${question.negatedGloss} ${earlier.negatedGloss}`,
        excludedFoods: [...question.excludedFoods, ...earlier.excludedFoods],
      }
    : question;
}

/** Applies an allergy or dietary rule stated earlier in the conversation to a request for meals. */
export function applyStandingRestrictions(
  interpretation: Interpretation,
  earlierQuestions: Question[],
): Interpretation {
  const { question, predictions } = interpretation;
  return SUGGESTION_INTENTS.includes(predictions[0]?.intent)
    ? { ...interpretation, question: earlierQuestions.reduce(addRestrictions, question) }
    : interpretation;
}
