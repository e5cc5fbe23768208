import { DRILLS } from '../../../domain/drills/library';

const MAX_TEXT_LENGTH = 400;

/** Wording that shows a model to be off its brief, so that nothing it wrote is used. */
const FORBIDDEN_PATTERNS: Record<string, RegExp[]> = {
  names_an_unknown_drill: [
    /\w(?<!\b(?:the|this|that|your)) (?:drill|exercise)s?\b(?! (?:it|the)\b)/i,
  ],
  gives_medical_advice: [
    /\b(?:injur|pain(?!t)|sore|ach(?:e|ing)|sprain|swell|inflam|tend[io]ni|tendon|ligament|acl\b)/i,
    /\b(?:doctor|physio|therap|medic|diagnos|rehab|surg[ei](?:ry|on|cal)|ic(?:e|ing) (?:it|your))/i,
    /\b(?:ibuprofen|aspirin|pills?\b|supplement|creatine|diet|calorie|(?:lose|gain) weight)/i,
  ],
  promises_results: [
    /\b(?:guarantee|I promise|scholarship|recruit|(?:never|won['’]t|can['’]t|cannot) miss)/i,
    /\b(?:make every|(?:bound|certain|(?<!be |make |making )sure) to)\b/i,
  ],
  contains_a_link_or_markup: [/[<>@`[\]{}]|:\/\/|\w\.[a-z]{2,}/],
};

/** Wording that is often harmless. Each pattern errs toward a match, which costs one sentence. */
const DOUBTFUL_PATTERNS: RegExp[] = [
  // Figures, which the app prints itself, and Markdown.
  /[\p{N}%*#]|\b(?:scor(?:e|ed|es|ing)|percent|degrees|inch(?:es)?|yards)\b/iu,
  // A capital letter inside a sentence starts a name, perhaps a drill's.
  /[a-z,] ["“‘']?[A-Z][A-Za-z]/,
  /["”’'] (?:drill|exercise)/,
  // Health: harm, anatomy, treatment and diet.
  /\b(?:hurt|strain|stress|tear|torn|discomfort|protect|safe|risk|damag|harm|heal|concuss|cramp)/i,
  /\b(?:(?:hard|easier|impact|pressure) on|(?:bad|good) for your|wear|unstable|splint|imping)/i,
  /\b(?:joint|spine|lower back|hamstring|groin|flexor|menisc|cartilage|muscle|weak|nerve|\w+itis)/i,
  /\b(?:hyperext|overuse|imbalance|mobility|strengthen|kinder to|feels off|(?:knee|hip|back) prob)/i,
  /\b(?:trainer|tape|foam|massage|recover|treat(?:ment|ing)|fatigue|(?:feels?|is|are) tight)/i,
  /\b(?:ice|eat|drink|sleep|protein|vitamins?|hydrat\w+|fat|overweight|skinny)\b/i,
  // Promises: predictions other than of the movement, certainty, deadlines and results.
  /(?:\bwill|['’]ll|\bwon['’]t|\bgoing to|\bgonna)\b(?! (?:feel|notice|help|follow|stay|keep)\b)/i,
  /\b(?:expect|promis|ensur|always|definitely|certainly|surely|automatic|instant|immediate)/i,
  /\b(?:soon|in no time|weeks|months|season|every (?:single )?time|all (?:of )?your kicks)\b/i,
  /\b(?:miss(?:es)?|from anywhere|varsity|starter|the team|pros?|career|champion\w*)\b/i,
  /\b(?:secret|about to|on your way|college|becomes? easy|more makes|mak(?:e|ing) (?:all|more))\b/i,
];

const DRILL_NAME_PATTERNS = DRILLS.map(({ name }) => {
  const namePattern = name.replace(/\W+/g, '\\W+');
  return new RegExp(`${namePattern}(?:\\W{1,2}drill)?`, 'gi');
});

function removeDrillNames(text: string): string {
  return DRILL_NAME_PATTERNS.reduce((remainder, pattern) => remainder.replace(pattern, 'it'), text);
}

/** The name of the first rule that a model's `text` breaks, or undefined. */
export function findContentViolation(text: string): string | undefined {
  if (text.length === 0 || text.length > MAX_TEXT_LENGTH) return 'invalid_length';
  const remainder = removeDrillNames(text);
  return Object.keys(FORBIDDEN_PATTERNS).find((ruleName) =>
    FORBIDDEN_PATTERNS[ruleName].some((pattern) => pattern.test(remainder)),
  );
}

export function hasDoubtfulWording(sentence: string): boolean {
  const remainder = removeDrillNames(sentence);
  return DOUBTFUL_PATTERNS.some((pattern) => pattern.test(remainder));
}
