import type { Question } from '../language/question.types';
import type { Intent } from './intent.types';

/**
 * The classifier picks some intent for any text. An intent that is listed here is answered only if
 * the question also has one of its cues, so that an unfamiliar question gets no unrelated figures.
 */
const REQUIRED_CUES: Partial<Record<Intent, RegExp>> = {
  diaryTotal:
    /\b(calorie|protein|carb|fat|fiber|water|sugar|sodium|salt|macro|nutrition|iron|calcium|vitamin|b 12|zinc|potassium|magnesium|caffeine|cholesterol|omega|ate|eat|overeat|undereat|intake|goal|limit|budget|deficit|surplus|totals?|stats|numbers|glass(es)?|hydrated|energy|average|over\w*|under|exceed\w*|cross\w*)\b|^((what|how|much|is|about|and|i|have|for|on|do|my|over|under|am|was) )*(left|over|yesterday|today|kal|(this|last) week|\w+day)( (for )?today| left)?$/,
  diaryMeals:
    /\b(ate|had|did|was|have i|log\w*|diary|entries|(my|today|yesterday)( last)? (meal|food|breakfast|lunch|dinner|snack))\b(?!.* what make)/,
  diaryExtreme:
    /\b(most|least|best|worst|bad|maximum|minimum|peak|top|main|high|biggest|heaviest|largest|lightest|smallest|closest|from|over|more|less|culprit)\b/,
  diaryDaysOnTarget:
    /\b((how much|which|what|any|all|number of) (day|time)|day (on|over|under|i|within)|daily|often|ever|consistent|consistency)\b/,
  diaryShares: /\b(macro|protein|carb|fat)\b/,
  diaryTrend:
    /\b(calorie|protein|carb|fat|fiber|water|sugar|sodium|macro|intake|eat|ate|diet|\w+day|kal|week|trend)\b/,
  diaryReview:
    /\b(doing|going(?! to)|how (did|am|have) i|how( \w+)? (my|today|yesterday|kal|this week)|(day|week|diet|eat) how|review|analy\w+|rate|assess|evaluate|judge|grade|score|summar\w+|report|recap|overview|feedback|insights?|comments?|thoughts|update|status|track|progress\w*|improve\w*|better|change|fix|wrong|missing|lacking|short|low|deficiency|balanced|healthy|good|okay|well|badly|right|hisaa?b|galti|sudhar|my diet)\b/,
  target:
    /\b(calorie|protein|carb|fat|fiber|water|sugar|sodium|salt|macro|goal|limit|budget|eat|\d{4})\b/,
  body: /\b(bmi|weigh\w*|obesity|underweight|fat|lose|gain|kg|mass)\b/,
  timeline: /\b(kg|pound|weight\w*|lose|gain|goal)\b/,
  streak: /\b(streak|in a row|straight|continuous\w*|consecutive)\b/,
  foodFact:
    /\b_food\b|^(?=.*\b(calorie|protein|carb|fat|fiber|sugar|sodium|macro|nutrition)\b)(?!.*\b(left|today)\b)/,
  foodYield:
    /\b(for|to|get|gives?|need|equals?|makes?|provides?|how much( \w+){0,2} _food|amount|quantity)\b/,
  foodFit:
    /\b(can|should|shall|okay|fits?|room|space|left|budget|afford|allowed|over|too much|goal|calorie|want|crave|today|tonight|now|more|another|manage|planning|thinking)\b/,
  foodContent:
    /\b(vegan|vegetarian|nonveg|jain|gluten|dairy|lactose|free|eggless|contains?|have|has|use[sd]?|made|ingredients?|goes into|(what is|is there)( \S+){0,2} in|recipe|make|cook|prepare|vrat|_food (me|in))\b/,
  foodComparison:
    /\b(or|versus|than|better|best|worse|differen\w+|compar\w+|which|instead|alternative|between|same|more|less|what good|both|should eat|pick|choose)\b/,
  foodSwap: /\b(alternative|instead|than|suggest|except|similar|like)\b/,
  suggestion:
    /\b(_food|_excluded|eat|drink|food|dish|meal|breakfast|lunch|dinner|snack|tiffin|cook|make|order|hungry|starving|thirsty|crave|munch|calorie|protein|fiber|carb|macro|sweet|spicy|crunchy|salty|tasty|starters?|warm|restaurant|carry|pick|swiggy|zomato|light|filling|healthy|vrat|fasting|jain|vegan|vegetarian|nonveg|preworkout|postworkout|recipes?|(can|should|shall) i have)\b|^((something|any|other|more|else|me|give|show|some|suggest|anything|different)( |$))+$/,
  greeting:
    /\b(hi+|hello+|hey+|namaste|namaskar|hola|yo|morning|evening|afternoon|you|your|help|ask|start|coach|katori)\b|^how$|नमस्ते/,
  foodSources:
    /^(?=.*\b(calorie|protein|carb|fat|fiber|sugar|sodium|salt|weightloss|weightgain|musclegain|diet)\b)(?=.*\b(food|_food|_excluded|sources?|rich|high|low|most|least|more|less|best|which|what|where|list|suggest|cheap|vegetarian|vegan|nonveg|zero|tell|sweet)\b)/,
  activity: /\b(burn\w*|calorie|off)\b/,
  plan: /\b(plan|day|tomorrow|kal|routine|schedule|meal|breakfast|night|(calorie|a|my|lose|gain|vegetarian|protein) diet|diet (for|to|tell|suggest|make|give))\b/,
  thanks:
    /\b(thank\w*|thx|ty|shukriya|dhanyav\w+|okay|cool|great|nice|got it|awesome|perfect|alright|good|hm+|bye|goodbye|see you|later|helpful|useful)\b/,
};

/** An intent that is listed here is not answered when the question has one of these words. */
const CONTRARY_CUES: Partial<Record<Intent, RegExp>> = {
  diaryTotal:
    /\b(kg|scale|how much _food|acceptable|safe|taste|hate|really need)\b|_food\b.* in calorie$|^(?!.*\b(i|my|today|left|cross\w*)\b).*\blimit\b/,
  diaryExtreme: /^(?!.*\b(i|my|me|was|ate|day|today|yesterday|kal|week)\b)/,
  diaryTrend: /\b(friend|others|people)\b/,
  diaryReview: /\b(_food|_excluded|fasting|vrat|workout)\b/,
  suggestion: /^why\b|\b(eat (it|them) back|donat\w+)\b|\b(wrong|harmful)$/,
  foodComparison: /\balternative (to|for)\b/,
  foodYield: /^\D*\b(fits?|can i)\b\D*$/,
  foodFit: /\bhow much _food\b.* for \d+ calorie/,
  plan: /^(?!.*\b(diet|meal|eat|food|calorie)\b).*\b(trip|party|wedding|workout|study|budget)\b/,
  foodContent:
    /\b(high|low|rich) in\b|\bapp\b|\b(calorie|protein|carb|fiber)\b(?!.*\b(recipe|make))/,
  offTopic:
    /\b(weight\w*|musclegain|diet|calorie|protein|carb|fiber|nutrition|workout|lifting|belly|stomach|hungry|appetite|waist|vrat|vegan|jain|breakfast|snack|diabetes|thyroid|pcos|vitamin|supplements?|overeat|crave|obesity|swiggy|zomato|ate|should eat|eat should|logg\w+)\b/,
};

export function hasRequiredCue(
  intent: Intent,
  { maskedGloss, unknownPhrases, periods }: Question,
): boolean {
  // "Pocky has how many calories" is about an unknown food, not about the diary.
  const isAboutSomethingElse =
    unknownPhrases.length > 0 &&
    /\b(in|of|has|have|me|for|is)\b/.test(maskedGloss) &&
    periods.length === 0 &&
    !/\b(i|my|left|ate|average|goal)\b/.test(maskedGloss);
  return (
    (REQUIRED_CUES[intent]?.test(maskedGloss) ?? true) &&
    !CONTRARY_CUES[intent]?.test(maskedGloss) &&
    !(intent.startsWith('diary') && isAboutSomethingElse)
  );
}
