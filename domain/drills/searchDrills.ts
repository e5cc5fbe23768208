import type { Drill } from './Drill';
import { listRestrictions } from './drillWording';
import { DRILLS, getDrill } from './library';
import { SEARCH_TOPICS } from './searchTopics';
import { KICK_STYLES, type KickStyle, type Phase } from '../../schemas/terms';
import { PHASE_LABELS } from '../scoring/checkWording';

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['`´‘’]/g;
/** White space, ASCII punctuation and Unicode's General Punctuation block (dashes, quotes). */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;
const STYLE_PATTERNS: Record<KickStyle, RegExp> = {
  soccer: /\bsoccer/,
  straight_on: /\bstraight ?on\b/,
};

function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

/** A term starts at a word and can run on into the next, so "onestep" matches "One-step". */
function matchesTerms(fields: readonly string[], terms: string[]): boolean {
  const words = splitIntoWords(fields.join(' '));
  const matchesTerm = (term: string): boolean =>
    words.some(
      (word, index) =>
        word.startsWith(term) ||
        (term.startsWith(word) && words.slice(index).join('').startsWith(term)),
    );
  // The joined terms let "back swing" match "backswing".
  return terms.every(matchesTerm) || matchesTerm(terms.join(''));
}

function listNameFields({ name }: Drill): string[] {
  return [name];
}

function listTopicFields({ id }: Drill): string[] {
  return SEARCH_TOPICS.flatMap(({ phrases, drillIds }) => (drillIds.includes(id) ? phrases : []));
}

function listAllFields(drill: Drill): string[] {
  const { name, phase, purpose, equipment, steps, commonMistake } = drill;
  const textFields = [name, PHASE_LABELS[phase], purpose, ...equipment, ...steps, commonMistake];
  return [...textFields, ...listRestrictions(drill), ...listTopicFields(drill)];
}

/** The drills of each topic that has `terms` as a whole phrase. */
function findTopicDrills(terms: string[]): Drill[] {
  return SEARCH_TOPICS.filter(({ phrases }) =>
    phrases.some((phrase) => splitIntoWords(phrase).join('') === terms.join('')),
  ).flatMap(({ drillIds }) => drillIds.map(getDrill));
}

/**
 * Returns the drills of `phase` (null for all) that match every word of `query`, the most relevant
 * first. A style in `query` excludes the other style's drills. Case, accents, punctuation and extra
 * spaces are ignored.
 */
export function searchDrills(query: string, phase: Phase | null): Drill[] {
  const terms = splitIntoWords(query);
  const styles = KICK_STYLES.filter((style) => STYLE_PATTERNS[style].test(terms.join(' ')));
  const fieldMatches = [listNameFields, listTopicFields, listAllFields].flatMap((listFields) =>
    DRILLS.filter((drill) => matchesTerms(listFields(drill), terms)),
  );
  return [...new Set([...findTopicDrills(terms), ...fieldMatches])]
    .filter((drill) => phase === null || drill.phase === phase)
    .filter((drill) => styles.every((style) => drill.styles.includes(style)));
}
