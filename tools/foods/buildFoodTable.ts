import { writeFileSync } from 'node:fs';
import { compileFoodTable } from './compileFoodTable';
import { readFoodData } from './foodData';
import { readUsdaTable } from './usdaTable';

const OUTPUT_DIRECTORY = new URL('../../core/src/foods/', import.meta.url);

const { foods, recipes } = compileFoodTable(readFoodData(), readUsdaTable());

// One food per line keeps diffs small.
const foodLines = foods.map(food => JSON.stringify(food));
const recipeLines = Object.entries(recipes).map(
  ([foodId, recipe]) => `"${foodId}":${JSON.stringify(recipe)}`,
);
writeFileSync(
  new URL('foods.generated.json', OUTPUT_DIRECTORY),
  `[\n${foodLines.join(',\n')}\n]\n`,
);
writeFileSync(
  new URL('recipes.generated.json', OUTPUT_DIRECTORY),
  `{\n${recipeLines.join(',\n')}\n}\n`,
);
console.log(`Wrote ${foodLines.length} foods and ${recipeLines.length} recipes.`);
