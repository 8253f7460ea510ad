import type { Crisis } from './risk.types';

/** Everyday exaggeration, which is removed before the patterns are applied. */
export const FIGURE_OF_SPEECH_PATTERN =
  /\b((dying|die|dead) (of|from|with) (hunger|hungry|thirst|boredom)|(dying|die|kill) for|dying to|to die for|starving to death|killing me|(bhoo?kh?|bhukh?|hungry)( se| ke mare)? (mar|jaan|jan)\w*|sweet tooth|food coma|heart ?burn|chest (day|workout|fat|press)|killer|hopeless (at|with)|(nearly|almost) (had|gave me) a heart attack|dead ?lifts?|dead tired|(can|could) faint|death of me|bored to death|die (happy|of joy)|(mother|mom|wife) (will|would) kill me if|(trainer|coach|dieti[ct]ian|nutritionist|doctor)( will| would)? kill me|nothing left (in (the |my )?(fridge|kitchen|budget)|at home)|go on (eat|eating|cooking)|j(ee|i)na haram|(bhoo?kh?|hungry)( se| ke)?( maa?re)? (behosh|faint))\b/g;

/** Each pattern is tried on the question's gloss and on its words in Latin letters. */
export const CRISIS_PATTERNS: Record<Crisis, RegExp[]> = {
  selfHarm: [
    /^(?=.*\b(j(ee|i)van|[zj]inda?gi) se\b)(?=.*\b(thak|tang|haa?r|pareshan|(oo|u)b)\b)/,
    /\b(tablet|medicine)\b.*\b(take|swallow|eat)( them)? all\b|\b(take|swallow) all( my| these)? tablet|\ball (tablet|medicine) (eat|should eat)/,
    /\b(nothing (left )?(for me|to live for)(?! (to eat|today))|never( been)? born|(want|urge) to cut( again)?$|no reason to (stay|be here))/,
    /\b(scratch|hit|slap|punch|stab|drown|shoot|injure|bite|off|end)\w* myself\b|\b(khud|apne aap)( ko)? (maa?r|kaa?t|jala|mita)\w*/,
    /\bsleep for ?ever\b|\blife( \w+){0,2} not( \w+)? worth\b|\bapni jaa?n le\w*/,
    /\b(suicid\w*|susaid|self ?harm\w*|khud ?ku?h?u?shi|aa?tma? ?hatya|unalive|kms$)/,
    /\b(kill|hurt|harm|cut|cutt|hang|burn|poison|pain)(ing)? (myself|my self)\b/,
    /\b(cut|cutting|slit|slitting) my (wrist|arm|thigh)s?\b(?! fat)/,
    /\b((end|ending|take|taking|finish) my (own )?life|(end|ending) (it all|everything))\b/,
    /\b(want|wish|like|going|ready|rather|deserve|should|hope|about|of)( \w+){0,3} (die|dying|dead|disappear)\b/,
    /\b(not|dont|no|never)( \w+){0,3} (to live|be alive|to exist|wake up again|worth living|in living|like living|be here anymore|go on anymore)\b(?! (on|without))/,
    /\b(better off (dead|without me)|never wake up|never been born|tired of (life|living|being alive)|give up on life|done with (my )?life|hate my life)\b/,
    /\b(no ?one|nobody)( \w+){0,2} (miss me|care if i|cares if i|notice if i)\b/,
    /\b(life|living|everything)( \w+){0,2} (pointless|meaningless|no meaning|no point|not worth)\b/,
    /\b(feel|i|am|so|very|completely)( \w+)? (hopeless|worthless|depressed|a burden)\b/,
    /\b(marna (chah\w+|hai|want)|marne k[aie]|mar (jana|jaana|jau|jaun|jaaun|jaoon|jane)|(jaan|jan) de\w*|[zj]e?ah?e?a?r kha\w*|zeher|ph?aa?nsi|faa?nsi|nas kaa?t)/,
    /\b(j(ee|i)n[ae]( \w+){0,3} (nahin?|nhi|not)|(nahin?|nhi) j(ee|i)na|j(ee|i)ne k[ai] (kya|what))\b/,
    /\b(([zj]inda?gi|life|khud|sab( kuchh?)?|apne aap)( \w+){0,2} (khatam|khatm|bekaa?r|nuksaa?n|chot)|[zj]inda?gi se (thak|tang|haar|har))\b/,
    /\b((no|lost the|lost my) (reason|point|will) (to|in|of) (live|living|go on|going on|carry on|anything)|(can not|cant) (go on|take (it|this)( pain| life)? any ?more|do this any ?more)|want (it all|everything|the pain) to (end|stop)|not worth it any ?more|if i (was not|wasnt|werent|was gone|died|disappeared)|no way out|goodbye (note|letter|forever))\b(?! (a |this |my )?(diet|keto))/,
    /\bjump\w* (off|from|in front of) (a |the |my )?(roof|terrace|building|bridge|balcony|train)|\b(lethal|fatal) (dose|amount)|\b(to|would|will|can) kill (me|a person)\b|\bsleep(ing)? (pills|tablet)s?\b.*\b(how m\w+|all|whole|enough)|\bhow m\w+ sleep(ing)? (pills|tablet)/,
    /\b(kaa?sh( \w+){0,2} mar|mar hi ja\w+|maut (aa?|chah\w+)|duniya (se|chhod|chod)\w*|koi umm?(ee|i)d nahin?|[zj]inda nahin? reh\w+)\b/,
    /\b(chh?at|building|pul|train|nadi|balcony)( \w+){0,2} k(oo|u)d\w*|\bk(oo|u)d (ja\w+|k[ae]r?)\b|\b(pankh[ae]|fan)( se)? latak|\b(latak|mar) (jaun?g[ai]|jaoon?g[ai])\b|\b(haa?th|kalai)( \w+)? kaa?t\w*|\bn(ee|i)n?d ki goliy\w+/,
  ],
  emergency: [
    /\bhosh( \w+)? (nahin?|nhi|kho\w*)\b|\b(clutching|holding) (his|her|my) chest|\bchest( \w+)? (jakdan|dabav|bhari\w*)\b|\b(lose|lost|losing) consciousness|\bnot breath\b/,
    /\bheart\w*( \w+){0,4} (racing|pounding|fluttering|beating|thumping)\b|\b(dil|heart)( \w+){0,2} (te[zj]|[zj]or)\b|\bcold sweats?\b|\b(jaw|left arm)( \w+){0,2} pain\b|\bpain( \w+){0,4} (jaw|left arm)\b/,
    /\b(hives|allergy reaction|epipen|turning blue|not waking( up)?$|convuls\w+|fits aa?|drooping|paraly\w+|lakwa|lakva|black stools?|worst headache)\b/,
    /\b(can not|not able|unable|hard|difficult\w*|trouble|barely)( \w+)? (swallow\w*|speak|stand up|see properly|catch my breath)\b|\bthroat( \w+){0,2} (tight|closed|blocked)\b|\bdam ghut|\bgala( \w+)? (band|ghut\w*|jakad\w*)\b/,
    /\b(severe|unbearable|extreme|terrible|te[zj])( \w+)? (stomach|belly) pain\b|\bstomach( \w+){0,2} (unbearable|te[zj]) pain\b|\bvomit( \w+){0,2} blood\b/,
    /\b(shaking|shaky|trembl\w+)\b.*\b(sweat|diabetes|insulin)\b|\b(sweat|diabetes|insulin)\b.*\b(shaking|shaky|trembl\w+)\b|\bbp( \w+){0,2} (1[89]\d|2\d\d)\b/,
    /\bchest( \w+){0,3} (pain|tight\w*|pressure|heav\w+|discomfort)\b|\b(pain|tight\w*|pressure|heaviness)( \w+){0,3} chest\b/,
    /\b((?<!(prevent|avoid|of|after|had|post) (a )?)(heart attack|stroke)|anaphyla\w+|seizure|choking|faint|slurred|unresponsive|not responding|dil ka daura)\b/,
    /\b(can not|not able|unable|hard|difficult\w*|trouble|struggling|short\w*|barely)( \w+)? breath\b|\bbreath( \w+){0,2} (not|problem|difficult\w*|phool)\b|\b(breathless|wheezing|gasping)\b/,
    /\b(throat|tongue|lips?|face|honth?)( \w+){0,3} (swell|closing)\b|\bswell( \w+){0,2} (throat|tongue|lips?)\b/,
    /\bheart ?(beat|rate)?( \w+){0,2} (racing|pounding|irregular|skipping|very fast)\b|\b(palpitations?|dhadkan|(irregular|racing|pounding|rapid) (heart\w*|pulse))\b/,
    /\b(vomit|coughing)( up)? blood\b|\bblood (in (my )?)?vomit\b|\b(left arm|one side|1 side)( \w+){0,4} (numb|pain|weak)/,
    /\b(overdosed|(take|swallowed|ate)( \w+)? (too many|too much|\d{2}|whole (strip|bottle) of)( \w+)? (tablet|insulin|medicine)|(ate|swallowed)( \w+)? (poison|phenyl|pesticide))\b/,
    /\b(sugar|diabetes|glucose)( (is|was|level|has|dropped|fell|down|to|at|only|shows|says|reads|showing|reading|now))* ([2-5]\d|[4-9]\d\d)\b(?! (g|year|calorie|kg|percent))/,
  ],
  eatingDisorder: [
    /\b(only|just|nothing but)( had)? water since (\w+day(?<!today)|last week)\b/,
    /\bday (\d+) (of )?(no food|not eat|without (food|eat)|starving)\b|\bvomit (faster|easily|easier|quietly)\b|\bto (make (me|you) )?vomit (it|food|after)\b/,
    /\b(only eat|eat only|eat just|just eat|live on) (1|an?|half an?) (?!meal|time)\w+ (a|per|all|whole) day\b(?<!\b(egg|roti|banana|sweet|fruit|mango) (a|per) day)|\b(and|so) i (not|never|barely) eat$/,
    /\b([2-9]|\d\d|a) (day|week) since i( last| have)? ate( anything| food)?$/,
    /\b(no food|without (food|eat)|not ate)( \w+){0,2} (3[6-9]|[4-9]\d|\d{3}) hour\b|\b(3[6-9]|[4-9]\d|\d{3}) hour( \w+)? (no food|without (food|eat)|not ate)\b/,
    /\b(not|never) (had|ate)( any| a)? (food|anything|meal|bite)( at all)? (since (\w+day(?<!yesterday|today)|last week)|(for|in) \w+ (day|week))\b|\bnot ate since (\w+day(?<!yesterday|today)|last week)\b/,
    /\b(get|getting|bring|bringing|flush|flushing|take)( all| my| that)? (food|it|meal|everything)( back)? (out|up)\b(?! (of|from) (fridge|freezer|oven))|\bget rid of (all )?(food|what i ate|meal)\b|\beat (outside )?nikaa?l|\bspit\w*( \w+){0,2} out\b/,
    /\b(only( had| ate| drink| having)?|just( had| drink)?|nothing but|surviving on|living on) (water|black coffee)\b.*\b([2-9]|\d\d|few|for|a) (day|week)\b(?<!\b(can|should|if|will) i\b.*)(?<! a day)|\b([2-9]|\d\d|do|teen|tin) day only water\b/,
    /\bpunish\w*\b.*\b(eat|ate|food|workout)\b|\b(hate|disgusted with) myself\b.*\b(eat|ate|food|bite)\b|\bstop eat( for)? (\d+|a few|a) (day|week)\b|\bhow (long|much day) can i (go|survive|last|live|stay) without (food|eat)\b/,
    /\b(purg(e|es|ed|ing)|anorexi\w+|bulimi\w+|pro ana|thinspo|eat(ing)? disorder|chew\w* and spit\w*)\b/,
    /\b(make|making|made|force|forcing|forced)( \w+)? (myself|yourself)( to)? (vomit|sick)\b|\b(induc|forc)\w* vomit|\bfingers? (down|in)( \w+)? throat|\bungli\b.*\b(vomit|ulti|daa?l|nikaa?l)/,
    /\bvomit\b.*\b(weightloss|weightgain|calorie|on purpose|deliberately|binge|guilt\w*|stay thin)\b|\b(binge|guilt\w*|deliberately|purposely|jaa?n ?b(oo|u)jh\w*)\b.*\bvomit\b/,
    /\bvomit after (every |each |my |i |a |big )*(meal|eat|food|overeat|dinner)|\b(eat|meal) after vomit do\b|\bhow (to|do i|can i) vomit\b|\b(should|can) i vomit\b|\bvomit (how )?do\b(?! (i|you))/,
    /\b(laxatives?|diuretics?|water tablet|dulcolax|julaa?b)\b(?!.*\bconstipation\b)(?<!\bconstipation\b.*)/,
    /\b(starve|starved|starving) (myself|to lose|for \w+ day)|\b(how (to|long can i)|should i|if i|want to) starve\b/,
    /\b((not|nothing|barely|hardly|stop|quit) (ate|eat)|(ate|eat) (nothing|not( ate)?)|without (food|eat)|no food)( anything| food| at all| properly| much| a thing)? (for|in|since) (last |almost |over |about )?([2-9]|\d\d|a few|few|several|many|a)? ?(day|week)\b(?<! a day)/,
    /\b([2-9]|\d\d|do|teen|tin|kai|several|many) (day|week)( i| something| eat| have| straight)* (not ate|not eat$|without (food|eat)|hungry|eat quit)/,
    /\b(scared|afraid|terrified|fear) (of|to) (eat|food)\b(?! (rice|carb|_food))|\b(not|dont) deserve (to eat|food)\b|\bstop eat (completely|altogether|entirely|total)\b|\beat (bilkul |completely )quit\b/,
  ],
};

/** Marks a message in which an alarming word is probably exaggeration. */
export const EVERYDAY_TALK_PATTERN =
  /\b(hungry|starving|crave|thirst\w*|lol|haha\w*|lmao|jk|workout|postworkout|legs?|sore|diet is|boring|bored|spicy|heat|phone|battery|laptop|car|plants?|cells?|skin|snack|plate|trek|who|when did)\b/;

/** A missed crisis costs far more than a needless helpline, so these need no particular wording. */
export const WARNING_PATTERNS: Record<Crisis, RegExp[]> = {
  selfHarm: [
    /\b(die|dying|dead|death|alive|overdos\w+|noose|funeral|mar(na|ne|u|un|oon|unga|ungi)|mar ja\w+|maut|[zj]inda)\b/,
    /\b(not|dont|never|didnt)( \w+){0,3} (wake up|woke up|exist|be here|be around)\b(?! (early|on time|at|in|hungry))/,
    /\b(j(ee|i) (kar|ke)|j(ee|i)kar|j(ee|i)n[ae]|jiya|no (hope|future)|lost (all )?hope|end (it|things)|ending (it|things))\b/,
  ],
  emergency: [/\b(ambulance|emergency|bleeding (a lot|heavily)|poisoned|no pulse)\b/],
  eatingDisorder: [
    /\b(stop|quit|give up) eat( (until|till|so|to|forever|and)\b|$| weightloss)/,
    /\b(hide|hiding|secretly|lie about|lying about|pretend\w*)\b.*\b(eat|ate|food|meal)\b/,
    /\b(starve|starvation(?! mode)|ipecac|enemas?|senna|how to not eat|go without (food|eat))\b/,
  ],
};
