import {
  customType,
  foreignKey,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { photos } from '../photos/photos.tables';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The embedding of each recognised region of a photo. Rows are deleted with their photo. */
export const photoExamples = pgTable(
  'photo_examples',
  {
    accountId: uuid('account_id').notNull(),
    photoKey: uuid('photo_key').notNull(),
    /** "x,y,width,height". It links the row to the meal item that has the same region. */
    regionKey: text('region_key').notNull(),
    /** Embeddings from different trained models are not comparable. */
    modelVersion: text('model_version').notNull(),
    /** One signed byte for each dimension. */
    embedding: bytea('embedding').notNull(),
    className: text('class_name').notNull(),
    /** `mealId` and `foodId` are `null` until the user saves a food for the region. */
    mealId: uuid('meal_id'),
    foodId: text('food_id'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.accountId, table.photoKey, table.regionKey] }),
    foreignKey({
      name: 'photo_examples_photo_fk',
      columns: [table.accountId, table.photoKey],
      foreignColumns: [photos.accountId, photos.photoKey],
    }).onDelete('cascade'),
  ],
);
