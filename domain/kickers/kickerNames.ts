import type { Kicker } from '../../schemas/kicker';

/** In code points. */
const MAX_NAME_LENGTH = 40;

export function normalizeName(text: string): string {
  return text.normalize().replace(/\s+/g, ' ').trim();
}

/** A kicker without a name is called by their position among `kickers`. */
export function getKickerName(kickers: readonly Kicker[], { id, name }: Kicker): string {
  return name || `Kicker ${kickers.findIndex((kicker) => kicker.id === id) + 1}`;
}

function isNameTaken(name: string, otherNames: readonly string[]): boolean {
  return otherNames.some((other) => normalizeName(other).toLowerCase() === name.toLowerCase());
}

/** Why `text` cannot be a name, in the user's words. Null when it can. */
export function findNameError(text: string, otherNames: readonly string[]): string | null {
  const name = normalizeName(text);
  if (name === '') return 'Enter a name or a nickname.';
  if ([...name].length > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return isNameTaken(name, otherNames) ? 'Another kicker has that name. Add an initial.' : null;
}

/** "Sam (2)" when "Sam" is taken. */
export function createUniqueName(name: string, otherNames: readonly string[]): string {
  let uniqueName = name;
  for (let copyNo = 2; name !== '' && isNameTaken(uniqueName, otherNames); copyNo += 1) {
    uniqueName = `${name} (${copyNo})`;
  }
  return uniqueName;
}
