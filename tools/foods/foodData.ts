import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';
import { z } from 'zod';
import type { FoodDefinition, WeightList } from './foodDefinition.schemas';
import {
  aliasDefaultsSchema,
  foodDefinitionSchema,
  foodFileSchema,
  mixesSchema,
} from './foodDefinition.schemas';

export interface FoodData {
  definitions: Map<string, FoodDefinition>;
  mixes: Record<string, WeightList>;
  /** The food id that each shared alias resolves to. */
  aliasDefaults: Record<string, string>;
}

const DATA_DIRECTORY = fileURLToPath(new URL('data', import.meta.url));

export function readFoodData(): FoodData {
  const fileNames = readdirSync(join(DATA_DIRECTORY, 'foods'))
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort();
  return {
    definitions: parseFoodGroups(fileNames.flatMap(name => readDataFile(join('foods', name)))),
    mixes: mixesSchema.parse(readDataFile('mixes.yaml')),
    aliasDefaults: aliasDefaultsSchema.parse(readDataFile('aliasDefaults.yaml')),
  };
}

export function parseFoodGroups(groups: unknown): Map<string, FoodDefinition> {
  const definitions = new Map<string, FoodDefinition>();
  for (const { foods, ...groupFields } of foodFileSchema.parse(groups)) {
    for (const [id, foodFields] of Object.entries(foods)) {
      if (definitions.has(id)) {
        throw new Error(`${id}: duplicate food id`);
      }
      const fields = { id, name: formatIdAsName(id), ...groupFields, ...foodFields };
      const result = foodDefinitionSchema.safeParse(fields);
      if (!result.success) {
        throw new Error(`${id}: ${z.prettifyError(result.error)}`);
      }
      definitions.set(id, result.data);
    }
  }
  return definitions;
}

function readDataFile(relativePath: string): unknown {
  return parse(readFileSync(join(DATA_DIRECTORY, relativePath), 'utf8'));
}

function formatIdAsName(id: string): string {
  return id.charAt(0).toUpperCase() + id.slice(1).replaceAll('_', ' ');
}
