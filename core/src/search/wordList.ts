/** Splits a comma-separated `list` of words or phrases, which may span several lines. */
export function splitList(list: string): string[] {
  return list
    .split(',')
    .map(entry => entry.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

export function createWordSet(list: string): ReadonlySet<string> {
  return new Set(splitList(list));
}
