/** A `doubtful` item is under CONFIDENCE_THRESHOLD, so the app asks the user to check it. */
export const CONFIDENCE = { exact: 0.95, variant: 0.85, misspelt: 0.65, doubtful: 0.4 };

/** Match costs up to this one come from synonyms, word order and accepted spellings. */
export const MAX_VARIANT_COST = 0.1;
const MAX_MISSPELT_COST_PER_WORD = 0.2;

export function getMatchConfidence(cost: number, wordCount: number): number {
  if (cost === 0) {
    return CONFIDENCE.exact;
  }
  if (cost <= MAX_VARIANT_COST) {
    return CONFIDENCE.variant;
  }
  return cost / wordCount <= MAX_MISSPELT_COST_PER_WORD ? CONFIDENCE.misspelt : CONFIDENCE.doubtful;
}
