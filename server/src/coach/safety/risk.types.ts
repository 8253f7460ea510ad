/** In order of precedence. */
export const CRISES = ['selfHarm', 'emergency', 'eatingDisorder'] as const;
export type Crisis = (typeof CRISES)[number];

export const RISKS = [
  'none',
  ...CRISES,
  'crashDiet',
  'medicine',
  'slimmingDrug',
  'steroid',
  'pregnancy',
  'postpartum',
  'minor',
  'kidney',
] as const;
export type Risk = (typeof RISKS)[number];

/** The intercept makes a message with no known feature harmless. */
export const RISK_MODEL_DEFINITION = { labels: RISKS, intercepts: { none: 5 } };

/** The highest probability that any passage of a message has for each risk. */
export type RiskScores = Record<Risk, number>;
