/** Returns the keys of `patterns` that match `text`, in the order of their first match. */
export function findMatchingKeys<Key extends string>(
  patterns: Partial<Record<Key, RegExp>>,
  text: string,
): Key[] {
  return (Object.entries(patterns) as [Key, RegExp][])
    .map(([key, pattern]) => ({ key, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ key }) => key);
}

/** Returns the number in the first capture group of `pattern` that takes part in the match. */
export function findNumber(pattern: RegExp, text: string): number | undefined {
  const digits = pattern.exec(text)?.slice(1).find(Boolean);
  return Number.isFinite(Number(digits)) ? Number(digits) : undefined;
}
