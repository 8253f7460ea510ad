import type { FoodData } from './foodData';

/** Returns the aliases of each food id. Throws when foods share one that has no default. */
export function assignAliases({ definitions, aliasDefaults }: FoodData): Map<string, string[]> {
  const foodIdsByAlias = new Map<string, Set<string>>();
  for (const { id, name, aliases } of definitions.values()) {
    for (const alias of [name, ...aliases].map(normalizeAlias)) {
      foodIdsByAlias.set(alias, (foodIdsByAlias.get(alias) ?? new Set<string>()).add(id));
    }
  }
  const errors = [...foodIdsByAlias]
    .filter(([alias, foodIds]) => foodIds.size > 1 && !foodIds.has(aliasDefaults[alias] ?? ''))
    .map(
      ([alias, foodIds]) =>
        `${[...foodIds].join(', ')}: alias "${alias}" needs a default in aliasDefaults.yaml`,
    );
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  return new Map(
    [...definitions.values()].map(({ id, name, aliases }) => [
      id,
      [...new Set(aliases.map(normalizeAlias))].filter(
        alias => alias !== normalizeAlias(name) && (aliasDefaults[alias] ?? id) === id,
      ),
    ]),
  );
}

function normalizeAlias(alias: string): string {
  return alias
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s(),-]+/g, ' ')
    .trim();
}
