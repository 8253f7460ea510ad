import { z } from 'zod';
import { readDataFiles } from '../dataFiles';

export const SOURCES = {
  icmrGuidelines: 'ICMR-NIN, Dietary Guidelines for Indians (2024)',
  icmrRda: 'ICMR-NIN, Nutrient Requirements for Indians (2020)',
  whoDiet: 'WHO, Healthy diet',
  whoActivity: 'WHO, physical activity guidelines (2020)',
  whoSweeteners: 'WHO, guideline on non-sugar sweeteners (2023)',
  whoAlcohol: 'WHO, statement on alcohol (2023)',
  issnProtein: 'ISSN, position on protein and exercise (2017)',
  issnCreatine: 'ISSN, position on creatine (2017)',
  issnDiets: 'ISSN, position on diets and body composition (2017)',
  issnTiming: 'ISSN, position on nutrient timing (2017)',
  nihSupplements: 'US National Institutes of Health, Office of Dietary Supplements',
  nccih: 'US National Center for Complementary and Integrative Health',
  nhs: 'NHS health information, adapted to Indian food',
  sleepConsensus: 'American Academy of Sleep Medicine (2015)',
  spotReduction: 'Vispute and others, Journal of Strength and Conditioning Research (2011)',
  timeRestrictedEating: 'Liu and others, New England Journal of Medicine (2022)',
  dietfits: 'Gardner and others, JAMA (2018)',
  breakfastReview: 'Sievert and others, BMJ (2019)',
  processedFoodTrial: 'Hall and others, Cell Metabolism (2019)',
  greenTeaReview: 'Jurgens and others, Cochrane review (2012)',
  soyReview: 'Reed and others, Reproductive Toxicology (2021)',
  foodOrderTrial: 'Shukla and others, Diabetes Care (2015)',
  walkingTrial: 'Reynolds and others, Diabetologia (2016)',
  weightRegistry: 'Thomas and others, American Journal of Preventive Medicine (2014)',
  foodSafety: 'UK Food Standards Agency',
  foodTable: "Katori's food table",
  katoriTargets: "Katori's target formula",
  katoriApp: "Katori's manual",
  practice: 'general nutrition practice',
};

const guidanceEntrySchema = z.strictObject({
  id: z.string(),
  /** Alternative rules. `a|b + c` matches a question that has `a` or `b`, and also `c`. */
  keywords: z.array(z.string()).min(1),
  /** The first question is shown to users. */
  questions: z.tuple([z.string()], z.string()),
  /** May contain the placeholders of `fillPlaceholders`. */
  answer: z.string(),
  source: z.enum(Object.keys(SOURCES) as (keyof typeof SOURCES)[]),
  /** The nutrient whose recent intake is quoted after the answer. */
  diaryNutrient: z.enum(['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG', 'waterMl']).optional(),
});
export type GuidanceEntry = z.infer<typeof guidanceEntrySchema>;

export const GUIDANCE_ENTRIES = readDataFiles(
  new URL('../data/guidance/', import.meta.url),
  z.array(guidanceEntrySchema),
).flat();

/** Entries for a goal as a whole, which give way to any more specific match. */
export const GENERAL_ENTRY_IDS = ['weight_loss_basics', 'gain_weight', 'build_muscle'];

export function getGuidanceEntry(entryId: string): GuidanceEntry {
  const entry = GUIDANCE_ENTRIES.find(({ id }) => id === entryId);
  if (!entry) {
    throw new Error(`entryId "${entryId}" is not a guidance entry`);
  }
  return entry;
}
