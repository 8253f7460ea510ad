import type { FoodData } from './foodData';
import type { FoodDefinition } from './foodDefinition.schemas';

/** Returns the aliases of each food id. Throws when foods share one that has no default. */
export function assignAliases({ definitions, aliasDefaults }: FoodData): Map<string, string[]> {
  const definitionsByAlias = new Map<string, FoodDefinition[]>();
  for (const definition of definitions.values()) {
    for (const alias of new Set([definition.name, ...definition.aliases].map(normalizeAlias))) {
      definitionsByAlias.set(alias, [...(definitionsByAlias.get(alias) ?? []), definition]);
    }
  }
  const aliasesByFoodId = new Map<string, string[]>();
  for (const [alias, candidates] of definitionsByAlias) {
    const { id, name } = selectAliasOwner(alias, candidates, aliasDefaults[alias]);
    if (alias !== normalizeAlias(name)) {
      aliasesByFoodId.set(id, [...(aliasesByFoodId.get(id) ?? []), alias]);
    }
  }
  return aliasesByFoodId;
}

function selectAliasOwner(
  alias: string,
  candidates: FoodDefinition[],
  defaultFoodId: string | undefined,
): FoodDefinition {
  const foodIds = candidates.map(({ id }) => id).join(', ');
  const owner = candidates.find(({ id }) => candidates.length === 1 || id === defaultFoodId);
  if (!owner) {
    throw new Error(`${foodIds}: alias "${alias}" needs a default in aliasDefaults.yaml`);
  }
  if (candidates.some(({ id, name }) => id !== owner.id && normalizeAlias(name) === alias)) {
    throw new Error(`${foodIds}: alias "${alias}" of ${owner.id} is the name of another food`);
  }
  return owner;
}

function normalizeAlias(alias: string): string {
  return alias
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s(),-]+/g, ' ')
    .trim();
}
