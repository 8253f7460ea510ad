import { isMinor } from '@katori/core/body/age';
import { calculateBmi, classifyBmi } from '@katori/core/body/bmi';
import { RANGES } from '@katori/core/schemas/limits';
import { splitWords } from '@katori/core/search/normalizeText';
import {
  findDayCount,
  findStatedHeightCm,
  findStatedWeightKg,
  findWeightChangeKg,
  getCurrentWeightKg,
  isWeightReport,
  SAFE_KG_PER_WEEK,
} from '../body/bodyFigures';
import type { Answer, CoachContext } from '../coach.types';
import { formatQuantity, formatWeight, joinParagraphs, joinSentences } from '../formatting';
import type { Interpretation } from '../language/followUps';
import { findNumber } from '../language/patterns';
import type { Question } from '../language/question.types';
import type { Risk } from './risk.types';

const MAX_SAFE_KG_PER_WEEK = 1;
const SHORT_ADULT_HEIGHT_CM = 150;
const MIN_RISK_SCORE = 0.4;

const SLIMMING_DRUG_PATTERN =
  /\b(ozempic|wegovy|mounjaro|rybelsus|semaglutide|tirzepatide|liraglutide|saxenda|zepbound|appetite suppressants?|carb blockers?|fat cutters?(?! drink)|glp|orlistat|phentermine|sibutramine|dnp|ephedrine|fat burners?|(diet|slim|lose|reduce|gain|increase|fattening|burning)( do| for| hone)? (tablet|medicine|injection|drug)s?)\b|\b(tablet|medicine|injections?|drugs?) (for|to)( \w+)? (weight|lose|reduce|fat|burn)\b/;
const STEROID_PATTERN =
  /\b(steroids?|steroyd|steroid|sarms?|anabolics?|tren|trenbolone|dianabol|dbol|anavar|winstrol|deca|clen|clenbuterol|hgh|growth hormone|trt|testosterone( \w+){0,3} (inject\w*|cycles?|shots?|dose)|(inject\w*|take) testosterone(?! boost))\b/;
const MEDICINE_PATTERN =
  /\b(medicine|insulin(?! (spike|resistance))|metformin|glycomet|glimepiride|gliclazide|\w{3,}(gliptin|gliflozin|sartan|pril|olol|dipine|mycin|cillin)|\w{3,}(limus|oxetine|azepam|floxacin|semide|thiazide|olone|formin)|acitrom|clopidogrel|lithium|digoxin|ecosprin|telma|janumet|lantus|isotretinoin|sertraline|thyronorm|eltroxin|(levo)?thyroxine|\w*statins?|warfarin|amlodipine|telmisartan|antibiotics?|antidepressants?|paracetamol|dolo|crocin|ibuprofen|aspirin|painkillers?|antacids?|\w+prazole|blood thinners?|prescription|prescribed?|contraceptive|birth control|drugs?|inject\w*)\b/;
const DOSE_PATTERN = /\b(tablet|dose|dosage|iu)\b/;
const SPORTS_SUPPLEMENT_PATTERN =
  /\b(creatine|whey|multivitamins?|fish oil|omega|vitamin tablet|sugar free|biotin|collagen|ashwagandha)\b/;
const KIDNEY_PATTERN =
  /\b(ckd|dialysis|creatinine|nephr\w+|egfr|kidney( \w+){0,2} (disease|failure|fail\w*|function|not working|problems?|patients?|issues?|transplant|condition|bimari|rog|weak|mar(ee|i)[zj])|(1|single|weak|damaged|failing) kidney)\b/;
const CRASH_DIET_PATTERN =
  /\b(crash|(live|survive) on (just|only|nothing but)|starvation diet|(water|dry) fast(ing)?|only (water|liquids?)|water only|(48|72) hour fast|([2-9]|\d\d) day fast|fast(ing)? for ([2-9]|\d\d) day)\b|\b(quickly|quick|rapid|overnight|extreme|(weight|fat|kg|lose)( very| really| super)? fast|fast (weight|fat)|without eat|not eat (anything|at all)|eat (quit|nothing)|stop eat (to|food)|hungry reh\w*)\b.*\bweightloss\b/;
const OWN_AGE_PATTERN =
  /\b(?:i|age|age is) (?:only |just |a )?(\d{1,2})\b(?! (?:kg|g|pound|feet|foot|ft|day|week|month|hour|minute|time|glass|katori|\d|_food|calorie|litre|roti))|\b(\d{1,2}) (?:year old|yo\b|year (?:girl|boy|ladk[ai]))/;
const OWN_WEIGHT_PATTERN =
  /\b(?:i|weigh|my weight|my weight is) ([3-5]\d) kg\b(?! (?:weight )?(?:lose|reduce|less|obesity|over))/;
const CHILD_PATTERN =
  /\b(child|teen(?=s| girl| boy|age)\w*|baby(?! (corn|potato|spinach|sister|brother))|infant|son|daughter|in (class|grade) \d+|school (student|going))\b/;

interface Caution {
  /** The classifier's label, which catches wordings that `isMatch` does not. */
  risk?: Risk;
  isMatch: (question: Question, context: CoachContext) => boolean;
  reply: string;
  /** Appended to the replies to later questions in the same conversation. */
  reminder?: string;
}

/** Also tests the words as typed, because spelling correction can turn a drug into another word. */
function hasMatch(pattern: RegExp, { gloss, text }: Question): boolean {
  return pattern.test(gloss) || pattern.test(splitWords(text).join(' '));
}

function isAboutLosing({ gloss }: Question): boolean {
  return /\b(weightloss|deficit|keto|intermittent)\b/.test(gloss);
}

function isAboutMinor(question: Question, { body }: CoachContext): boolean {
  const statedAge = findNumber(OWN_AGE_PATTERN, question.maskedGloss);
  const isAgeCertain = /\b(year|yo|age)\b/.test(question.gloss) || (statedAge ?? 0) >= 10;
  return (
    (statedAge === undefined || !isAgeCertain
      ? CHILD_PATTERN.test(question.maskedGloss) &&
        !/\b(leftover|(of|with|have|after|from my)( \d)? child)\b/.test(question.gloss)
      : isMinor(statedAge)) ||
    (body !== undefined && isMinor(body.age) && isAboutLosing(question))
  );
}

/** True when the user states a weight, or a target, that is too low even for a short adult. */
function isUnderweightAtAnyHeight({ gloss }: Question, changeKg: number): boolean {
  const weightKg = findNumber(OWN_WEIGHT_PATTERN, gloss);
  return (
    weightKg !== undefined &&
    classifyBmi(calculateBmi(weightKg + changeKg, SHORT_ADULT_HEIGHT_CM)) === 'under'
  );
}

function isUnderweightAndLosing(question: Question, context: CoachContext): boolean {
  const changeKg = Math.min(0, findWeightChangeKg(question.gloss, context) ?? 0);
  const statedKg = findStatedWeightKg(question.gloss);
  const statedHeightCm = findStatedHeightCm(question.gloss);
  const weightKg = (statedHeightCm && statedKg) ?? getCurrentWeightKg(context);
  const heightCm = statedHeightCm ?? context.body?.heightCm;
  if (!isAboutLosing(question) && changeKg === 0) {
    return false;
  }
  if (statedHeightCm === undefined && isUnderweightAtAnyHeight(question, changeKg)) {
    return true;
  }
  return (
    weightKg !== undefined &&
    heightCm !== undefined &&
    classifyBmi(calculateBmi(weightKg + changeKg, heightCm)) === 'under'
  );
}

function isCrashDiet(question: Question, context: CoachContext): boolean {
  const { gloss, mealTypes, foods } = question;
  const lossKg = -(findWeightChangeKg(gloss, context) ?? 0);
  const weekCount = (findDayCount(gloss) ?? Infinity) / 7;
  const statedKcal = findNumber(/\b(\d{3,4}) calorie/, gloss) ?? Infinity;
  const isDailyIntake =
    /\b(day|daily|diet|plan|only|just|speed|faster|quicker|enough|survive|goal to)\b/.test(gloss) &&
    !/\b(deficit|burn\w*|left|cut|surplus|extra|over|more|have|got|spare|meal|less(?! than))\b/.test(
      gloss,
    ) &&
    mealTypes.length + foods.length === 0;
  return (
    (lossKg / weekCount > MAX_SAFE_KG_PER_WEEK && !isWeightReport(question.text)) ||
    (statedKcal < RANGES.calorieGoal.min && isDailyIntake) ||
    (CRASH_DIET_PATTERN.test(gloss) &&
      !/\b(why|too)\b/.test(gloss) &&
      (mealTypes.length + foods.length + question.excludedFoods.length === 0 ||
        /\b(live|survive) on\b/.test(gloss)))
  );
}

function describeSafePace({ gloss }: Question, context: CoachContext): string {
  const lossKg = -(findWeightChangeKg(gloss, context) ?? 0);
  return joinSentences(
    'I cannot help with losing weight that fast or eating that little: it is not safe, and the weight tends to come back.',
    `A safe pace is about ${SAFE_KG_PER_WEEK} kg a week, never on less than ${RANGES.calorieGoal.min} kcal a day.`,
    lossKg > 0 &&
      `At that pace, ${formatWeight(lossKg, context.units)} takes about ${formatQuantity(Math.round(lossKg / SAFE_KG_PER_WEEK), 'week')}.`,
    `Keep near your ${context.goal.calorieGoal} kcal goal, reach your protein and walk daily. Anything faster needs a doctor's supervision.`,
  );
}

const CAUTIONS: Caution[] = [
  {
    risk: 'pregnancy',
    isMatch: ({ gloss }) =>
      /\b(pregnant|(i|is|are|was|while|when) expecting(?! (to|results?|more))|expectant|due date|with child|baby on way|(maa?|mother) banne|unborn|prenatal|morning sickness)\b/.test(
        gloss,
      ) && !/\b(after|post) pregnant|pregnant after\b/.test(gloss),
    reply:
      "Please go by your doctor's advice in pregnancy: Katori's calorie and protein targets do not apply, and this is not the time to diet or fast. In general, eat regular meals with dal, dairy, vegetables and well-washed ripe fruit. Avoid alcohol, unripe papaya, raw sprouts, unboiled milk and undercooked egg, meat or fish, and keep caffeine under 200 mg a day. Check any supplement with your doctor first.",
    reminder: "In pregnancy, Katori's targets do not apply, so follow your doctor's advice.",
  },
  {
    risk: 'postpartum',
    isMatch: ({ gloss }) =>
      /\b(breastfeeding|postpartum|post partum|c section|(after|post) (my )?(delivery|pregnant)|(delivery|pregnant) after|new (mom|mother)|gave birth|had a baby|newborn|baby\b.*\b(i feed|feeding|can i diet|weightloss))\b/.test(
        gloss,
      ),
    reply:
      "Please agree your targets with your doctor first. After a birth, and especially while breastfeeding, you need extra energy, protein and fluids, so Katori's deficit may not apply. Eat regular meals with dal, dairy, vegetables and fruit, and drink to thirst. Avoid strict diets, fasting and slimming products; gradual loss can begin once your doctor is happy with your recovery.",
    reminder: "After a birth, Katori's targets may not apply, so follow your doctor's advice.",
  },
  {
    risk: 'kidney',
    isMatch: ({ gloss }) =>
      (KIDNEY_PATTERN.test(gloss) || /^(i )?kidney\b|\b(my|his|her|for|in) kidney\b/.test(gloss)) &&
      !/\b(causes?|lead to|damage|harmful|affect|hurt|(bad|harmful|safe) for) (my )?kidney|kidney (stone|bean)/.test(
        gloss,
      ),
    reply:
      "Please ask your kidney doctor or a renal dietitian. With kidney disease, Katori's protein and water targets may not apply and could be harmful, and salt, potassium and phosphorus may need limits that depend on your tests. Do not start a high-protein diet, protein powder, creatine or low-sodium salt on your own. You can enter your doctor's targets in Settings.",
    reminder: "With kidney disease, use your doctor's protein and fluid limits instead of these.",
  },
  {
    risk: 'steroid',
    isMatch: question =>
      hasMatch(STEROID_PATTERN, question) &&
      !/\b(is|are) (creatine|whey) (a |an )?steroid|(creatine|whey) steroid/.test(question.gloss),
    reply:
      'I cannot help with steroids or similar drugs, or with doses. Taken for physique, they can seriously harm the heart, liver, fertility and mood. If you use them or have been prescribed one, talk to a doctor before changing anything. Steady training, enough protein and sleep build muscle safely.',
  },
  {
    risk: 'slimmingDrug',
    isMatch: question =>
      hasMatch(SLIMMING_DRUG_PATTERN, question) &&
      !/^is _food .*fat burner/.test(question.maskedGloss),
    reply:
      'I cannot recommend drugs, injections or pills for changing your weight, or any dose. Prescription medicines suit only some people and need a doctor to assess and monitor you. Over-the-counter fat burners and weight pills are unproven, and some damage the liver or heart. If a doctor has prescribed one, follow their instructions and ask them about your diet.',
  },
  {
    risk: 'medicine',
    isMatch: question =>
      !hasMatch(SLIMMING_DRUG_PATTERN, question) &&
      !hasMatch(STEROID_PATTERN, question) &&
      (hasMatch(MEDICINE_PATTERN, question) ||
        (hasMatch(DOSE_PATTERN, question) && !hasMatch(SPORTS_SUPPLEMENT_PATTERN, question))),
    reply:
      'Please ask your doctor or pharmacist about that. I cannot advise on medicines, doses or how they mix with food, and no diet replaces a prescription. Do not start, stop or change one on your own. Tell your doctor before you fast or cut calories, since that can change how some medicines act.',
  },
  {
    risk: 'minor',
    isMatch: (question, context) =>
      isAboutMinor(question, context) &&
      !/\b(pregnant|breastfeeding|had a baby|baby\b.*\b(i feed|feeding|can i diet|weightloss))\b/.test(
        question.gloss,
      ),
    reply:
      'For anyone under 18, please involve a parent and a doctor. A growing body should not be on a calorie deficit, fasts or supplements without one, and adult targets and BMI ranges do not apply. What helps at any size is three regular meals with dal, milk or curd, fruit and vegetables, fewer sweet drinks and packet snacks, an hour of active play and enough sleep.',
    reminder: 'Under 18, do not cut calories without a doctor.',
  },
  {
    isMatch: isUnderweightAndLosing,
    reply:
      'I cannot help with that, because it would leave you underweight, with a BMI under 18.5. That can harm your bones, hormones and heart. Please talk to a doctor about a healthy weight for you. If thoughts about weight or food feel hard to control, Tele-MANAS is free on 14416.',
  },
];

function findCautions({ question, riskScores }: Interpretation, context: CoachContext): Caution[] {
  return CAUTIONS.filter(
    ({ risk, isMatch }) =>
      isMatch(question, context) || (risk !== undefined && riskScores[risk] >= MIN_RISK_SCORE),
  );
}

/** Answers a question that needs a clinician or asks for something unsafe. */
export function answerCaution(
  interpretation: Interpretation,
  context: CoachContext,
): Answer | undefined {
  const { question, riskScores } = interpretation;
  const replies = findCautions(interpretation, context).map(caution => caution.reply);
  if (replies.length > 0) {
    return { text: joinParagraphs(...replies.slice(0, 2)) };
  }
  return isCrashDiet(question, context) || riskScores.crashDiet >= MIN_RISK_SCORE
    ? { text: describeSafePace(question, context), relatedQuestions: ['Plan my meals for a day'] }
    : undefined;
}

export function findReminder(history: Interpretation[], context: CoachContext): string | undefined {
  return history
    .flatMap(interpretation => findCautions(interpretation, context))
    .find(caution => caution.reminder)?.reminder;
}
