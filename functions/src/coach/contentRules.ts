import { DRILLS } from '../../../domain/drills/library';

const MAX_TEXT_LENGTH = 320;

/** Each pattern errs toward a match, because the catalogue is always there to take over. */
const FORBIDDEN_PATTERNS: Record<string, RegExp[]> = {
  // The app prints every figure itself.
  states_a_figure: [/\p{N}|%/u, /\b(?:scor(?:e|ed|es|ing)|percent|degrees|inch(?:es)?|yards)\b/iu],
  names_an_unknown_drill: [
    /(?<!\b(?:the|this|that|your) )\b(?:drill|exercise)s?\b/i,
    // A capital letter inside a sentence starts a name.
    /[a-z,] ["“‘']?[A-Z][a-z]/,
  ],
  gives_medical_advice: [
    /\b(?:injur|pain(?!t)|hurt|sore|ach(?:e|ing)|strain|sprain|swell|inflam|tend[io]n|ligament|acl\b)/i,
    /\b(?:doctor|physio|therap|medic|diagnos|rehab|surg[ei](?:ry|on|cal)|ic(?:e|ing)\b|concuss)/i,
    /\b(?:ibuprofen|aspirin|pills?\b|supplement|creatine|diet|calorie|(?:lose|gain) weight)/i,
  ],
  promises_results: [
    /\b(?:guarantee|promise|scholarship|recruit|(?:never|won['’]t|can['’]t) miss|(?:bound|certain) to)/i,
    /(?:\bwill|['’]ll|\bgoing to)\b(?! (?:feel|notice))/i,
  ],
  contains_a_link_or_markup: [/[<>*#@`[\]{}]|:\/\/|\w\.[a-z]{2,}/],
};

function removeDrillNames(text: string): string {
  return DRILLS.reduce((remainder, { name }) => {
    const namePattern = name.replace(/\W+/g, '\\W+');
    return remainder.replace(new RegExp(`${namePattern}(?:\\W{1,2}drill)?`, 'gi'), 'it');
  }, text);
}

/** The name of the first rule that a model's `text` breaks, or undefined. */
export function findContentViolation(text: string): string | undefined {
  if (text.length === 0 || text.length > MAX_TEXT_LENGTH) return 'invalid_length';
  const remainder = removeDrillNames(text);
  return Object.keys(FORBIDDEN_PATTERNS).find((ruleName) =>
    FORBIDDEN_PATTERNS[ruleName].some((pattern) => pattern.test(remainder)),
  );
}
