import type { Drill } from './Drill';
import { DRILLS } from './library';
import type { Phase } from '../../schemas/terms';
import { PHASE_LABELS } from '../scoring/checkWording';

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['`´‘’]/g;
/** White space, ASCII punctuation and Unicode's General Punctuation block (dashes, quotes). */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;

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

function listTextFields(drill: Drill): string[] {
  const { name, phase, purpose, equipment, steps, commonMistake } = drill;
  return [name, PHASE_LABELS[phase], purpose, ...equipment, ...steps, commonMistake];
}

/**
 * Returns the drills of `phase` (null for all) that hold every word of `query`, with matches in
 * the name first. Case, accents, punctuation and extra spaces are ignored.
 */
export function searchDrills(query: string, phase: Phase | null): Drill[] {
  const terms = splitIntoWords(query);
  const candidates = DRILLS.filter((drill) => phase === null || drill.phase === phase);
  const nameMatches = candidates.filter(({ name }) => matchesTerms([name], terms));
  const otherMatches = candidates.filter(
    (drill) => !nameMatches.includes(drill) && matchesTerms(listTextFields(drill), terms),
  );
  return [...nameMatches, ...otherMatches];
}
