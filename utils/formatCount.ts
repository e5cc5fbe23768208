/** The form of `noun` that follows `count`. */
export function inflectNoun(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return count === 1 ? noun : pluralNoun;
}

/** "1 day", "2 days". */
export function formatCount(count: number, noun: string, pluralNoun?: string): string {
  return `${count} ${inflectNoun(count, noun, pluralNoun)}`;
}
