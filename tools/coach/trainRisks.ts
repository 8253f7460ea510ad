import { RISK_MODEL_DEFINITION } from '../../server/src/coach/safety/risk.types';
import { extractRiskFeatures } from '../../server/src/coach/safety/riskFeatures';
import { generateRiskExamples } from './generateExamples';
import { trainModel } from './trainModel';

trainModel(
  RISK_MODEL_DEFINITION,
  generateRiskExamples().map(({ text, label }) => ({ features: extractRiskFeatures(text), label })),
  new URL('../../server/src/coach/safety/weights.generated.json', import.meta.url),
);
