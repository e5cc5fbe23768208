import type { Deviation } from '../../../domain/scoring/verdicts';
import { CHECK_KEYS, type CheckKey } from '../../../schemas/terms';

type Side = Exclude<Deviation, 'within'>;

interface ImpliedDeviation {
  checkKey: CheckKey;
  deviation: Side;
}

const SIDES: Side[] = ['low', 'high'];

/** What follows these words is an effect or a thing avoided, not a fault or a correction. */
const IGNORED_PHRASE_PATTERN =
  /\b(?:instead of|rather than|without|not too|helps|gives|keeps|builds|softens)\b[^.,;:!?—]*/g;
const CLAUSE_SEPARATOR = /[.,;:!?—]| (?:and|but|so|for|to get) /;

/** `low` matches words that ask for more of a check or call it too little; `high`, the reverse. */
const VOCABULARY: Record<CheckKey, Record<Side | 'topic', RegExp>> = {
  plant_depth: {
    topic: /\bplant(?:ed|ing|s)?\b(?![ -](?:knee|leg|side))/,
    low: /(?:f[au]rther|more|foot|it) (?:forward|ahead|up)|deeper|closer|too (?:shallow|far (?:back|behind))/,
    high: /(?:f[au]rther|more|foot|it) (?:back|behind)|shallower|too (?:deep|close|far (?:forward|ahead|past))/,
  },
  plant_knee_flex: {
    topic: /\b(?:plant|standing|support)[ -](?:knee|leg)/,
    low: /softe[nr]|more bend|bend.* (?:more|deeper)|sink lower|too (?:straight|stiff)/,
    high: /firm(?:er| up)|straighten|stiffe[nr]|less bend|bend.* less|too (?:bent|soft|deep|much)/,
  },
  hip_rotation: {
    topic: /\bhips?\b(?![ -](?:high|height))|pelvis/,
    low: /(?:turn|rotate|open).* (?:more|f[au]rther)|more (?:hip|turn|rotation)|too (?:square|little)|under-?rotat/,
    high: /(?:turn|rotate|open).* less|less (?:hip|turn|rotation)|squarer|too (?:much|far)|over-?rotat/,
  },
  backswing_height: {
    topic: /backswing/,
    low: /\b(?:bigger|higher|longer|fuller)\b(?! than)|lengthen|\braise|too (?:short|low|small)/,
    high: /\b(?:smaller|lower|shorter)\b(?! than| leg)|shorten|more compact|too (?:long|high|big)/,
  },
  contact_trunk_lean: {
    topic: /\blean|\btrunk|\btorso|posture|taller/,
    low: /lean.* (?:more|f[au]rther)|more lean|too (?:upright|straight|tall)/,
    high: /lean.* less|less lean|taller|more upright|straighten up|too (?:much|far)/,
  },
  follow_through_height: {
    topic: /follow[ -]through|\bfinish/,
    low: /\b(?:bigger|higher|longer|fuller)\b(?! than)|\braise|too (?:short|low)/,
    high: /\b(?:smaller|lower|shorter)\b(?! than| leg)|shorten|too (?:high|big)/,
  },
};

/**
 * The faults that `text` states or corrects, by vocabulary. A clause is about the checks that it
 * names, or else about `defaultCheckKey`.
 */
export function findImpliedDeviations(text: string, defaultCheckKey: CheckKey): ImpliedDeviation[] {
  const clauses = text.toLowerCase().replace(IGNORED_PHRASE_PATTERN, '').split(CLAUSE_SEPARATOR);
  return clauses.flatMap((clause) => {
    const namedKeys = CHECK_KEYS.filter((checkKey) => VOCABULARY[checkKey].topic.test(clause));
    return (namedKeys.length > 0 ? namedKeys : [defaultCheckKey])
      .flatMap((checkKey) => SIDES.map((deviation) => ({ checkKey, deviation })))
      .filter(({ checkKey, deviation }) => VOCABULARY[checkKey][deviation].test(clause));
  });
}
