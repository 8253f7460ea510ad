import { CUISINES, FOOD_CATEGORIES, FOOD_CONTENTS, UNITS } from '@katori/core/foods/food.types';
import { mealTypeSchema } from '@katori/core/schemas/common.schemas';
import { z } from 'zod';

const idSchema = z.string().regex(/^[a-z][a-z0-9]*(_[a-z0-9]+)*$/);

/** "a, b" becomes ["a", "b"]. */
const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()));

/** "a 1, b 2" becomes [{ id: "a", grams: 1 }, { id: "b", grams: 2 }]. */
const weightListSchema = listSchema
  .pipe(z.array(z.string().regex(/^\w+ -?\d+(\.\d+)?$/, 'expected "<id> <grams>"')))
  .transform(items =>
    items.map(item => {
      const [id = '', grams] = item.split(' ');
      return { id, grams: Number(grams) };
    }),
  );
export type WeightList = z.infer<typeof weightListSchema>;

const portionSchema = z.object({ unit: z.enum(UNITS), grams: z.number().positive() });

/** docs/food-table.md describes each field. */
export const foodDefinitionSchema = z
  .strictObject({
    id: idSchema,
    name: z.string().min(1),
    aliases: listSchema.pipe(z.array(z.string().min(1))).default([]),
    category: z.enum(FOOD_CATEGORIES).exclude(['user']),
    cuisine: z.enum(CUISINES).default('panIndian'),
    meals: listSchema.pipe(z.array(mealTypeSchema)).default([]),
    popularity: z.int().min(1).max(3).default(1),
    portions: weightListSchema
      .transform((items): unknown => items.map(({ id, grams }) => ({ unit: id, grams })))
      .pipe(z.tuple([portionSchema], portionSchema)),
    serving: z.number().positive().default(1),
    density: z.number().positive().optional(),
    usda: z.int().optional(),
    usdaFallback: z.int().optional(),
    energyAdjustment: z.number().default(0),
    contains: listSchema.pipe(z.array(z.enum(FOOD_CONTENTS))).default([]),
    recipe: weightListSchema.optional(),
    yield: z.number().positive().optional(),
    saltPercent: z.number().min(0).max(3).default(0),
    raw: idSchema.optional(),
    home: idSchema.optional(),
    derivation: z.string().optional(),
    note: z.string().optional(),
    cookingFat: z.boolean().default(false),
    ingredientOnly: z.boolean().default(false),
  })
  .refine(definition => (definition.usda === undefined) !== (definition.recipe === undefined), {
    message: 'expected exactly one of usda and recipe',
  });
export type FoodDefinition = z.infer<typeof foodDefinitionSchema>;

/** A data file is a list of groups. The other fields of a group are defaults for its `foods`. */
export const foodFileSchema = z.array(
  z.looseObject({ foods: z.record(z.string(), z.looseObject({})) }),
);

export const mixesSchema = z.record(idSchema, weightListSchema);
export const aliasDefaultsSchema = z.record(z.string(), idSchema);
