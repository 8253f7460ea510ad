import { extractFeatures } from '../../server/src/coach/intents/features';
import { INTENTS } from '../../server/src/coach/intents/intent.types';
import { parseQuestion } from '../../server/src/coach/language/parseQuestion';
import { generateIntentExamples } from './generateExamples';
import { trainModel } from './trainModel';

/** Features hold no dates, so any date serves. */
const TODAY = '2027-01-08';

trainModel(
  { labels: INTENTS },
  generateIntentExamples().map(({ text, label }) => ({
    features: extractFeatures(parseQuestion(text, TODAY)),
    label,
  })),
  new URL('../../server/src/coach/intents/weights.generated.json', import.meta.url),
);
