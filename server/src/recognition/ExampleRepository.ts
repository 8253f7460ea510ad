import type { MealData, Region } from '@katori/core/schemas/meal.schemas';
import { and, desc, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import metadata from './data/model.generated.json';
import { normalizeVector } from './inference/vectors';
import { getLikeliestDish } from './ranking/dishClasses';
import { photoExamples } from './recognition.tables';
import type { PersonalExample, RecognizedFood } from './recognition.types';
import { WHOLE_PHOTO_REGION } from './regions';

/** An account keeps this many of its newest confirmed examples, and as many unconfirmed ones. */
const MAX_EXAMPLE_COUNT = 400;

function getRegionKey({ x, y, width, height }: Region): string {
  return [x, y, width, height].join(',');
}

function encodeEmbedding(embedding: Float32Array): Buffer {
  const scale = 127 / Math.max(...embedding.map(Math.abs));
  return Buffer.from(Int8Array.from(embedding, value => Math.round(value * scale)).buffer);
}

function decodeEmbedding(bytes: Buffer): Float32Array {
  return normalizeVector(new Float32Array(new Int8Array(bytes)));
}

/** A meal of one food also names the whole photo, even if the user added that food by search. */
function getFoodIdsByRegionKey({ items }: MealData): Map<string, string | null> {
  const wholePhotoItems =
    items.length === 1 ? items.map(item => ({ ...item, region: WHOLE_PHOTO_REGION })) : [];
  return new Map(
    [...items, ...wholePhotoItems].flatMap(({ region, foodId }) =>
      region ? [[getRegionKey(region), foodId] as const] : [],
    ),
  );
}

/** Stores what each account's dishes look like. Every query is limited to one account. */
export class ExampleRepository {
  constructor(private readonly database: Database) {}

  async findConfirmedExamples(accountId: string): Promise<PersonalExample[]> {
    const { foodId, className, embedding, modelVersion } = photoExamples;
    const rows = await this.database
      .select({ foodId: sql<string>`${foodId}`, className, embedding })
      .from(photoExamples)
      .where(
        and(
          eq(photoExamples.accountId, accountId),
          eq(modelVersion, metadata.version),
          isNotNull(foodId),
        ),
      );
    return rows.map(row => ({ ...row, embedding: decodeEmbedding(row.embedding) }));
  }

  /** Keeps the regions of a scan, unconfirmed, until the user saves the meal. */
  async saveRegions(
    accountId: string,
    photoKey: string,
    regions: Pick<RecognizedFood, 'region' | 'classification'>[],
  ): Promise<void> {
    const byRegionKey = new Map(
      regions.map(({ region, classification }) => [getRegionKey(region), classification]),
    );
    const rows = [...byRegionKey].map(([regionKey, { logits, embedding }]) => ({
      accountId,
      photoKey,
      regionKey,
      modelVersion: metadata.version,
      embedding: encodeEmbedding(embedding),
      className: getLikeliestDish(logits),
    }));
    await this.database
      .insert(photoExamples)
      .values(rows)
      .onConflictDoUpdate({
        target: [photoExamples.accountId, photoExamples.photoKey, photoExamples.regionKey],
        set: {
          modelVersion: metadata.version,
          embedding: sql`excluded.embedding`,
          className: sql`excluded.class_name`,
        },
      });
    await this.deleteOldestExamples(accountId, isNull(photoExamples.foodId));
  }

  /** Confirms the examples of saved meals and deletes those of deleted meals (`data` is `null`). */
  async applyMealChanges(
    accountId: string,
    meals: { id: string; data: MealData | null }[],
  ): Promise<void> {
    const { photoKey, mealId } = photoExamples;
    const deletedIds = meals.filter(meal => meal.data === null).map(meal => meal.id);
    if (deletedIds.length > 0) {
      const isDeleted = or(inArray(mealId, deletedIds), inArray(photoKey, deletedIds));
      await this.database
        .delete(photoExamples)
        .where(and(eq(photoExamples.accountId, accountId), isDeleted));
    }
    let updatedRowCount = 0;
    for (const { id, data } of meals) {
      updatedRowCount += data ? await this.confirmExamples(accountId, id, data) : 0;
    }
    if (updatedRowCount > 0) {
      await this.deleteOldestExamples(accountId, isNotNull(photoExamples.foodId));
    }
  }

  /** Returns the number of updated rows. A region that `meal` no longer has becomes unconfirmed. */
  private async confirmExamples(
    accountId: string,
    mealId: string,
    meal: MealData,
  ): Promise<number> {
    if (meal.photoKey === null) {
      return 0;
    }
    const foodIds = JSON.stringify(Object.fromEntries(getFoodIdsByRegionKey(meal)));
    const { rowCount } = await this.database
      .update(photoExamples)
      .set({ mealId, foodId: sql`${foodIds}::json ->> ${photoExamples.regionKey}` })
      .where(
        and(eq(photoExamples.accountId, accountId), eq(photoExamples.photoKey, meal.photoKey)),
      );
    return rowCount ?? 0;
  }

  private async deleteOldestExamples(accountId: string, condition: SQL): Promise<void> {
    const { photoKey, regionKey, createdAt } = photoExamples;
    const isOwn = eq(photoExamples.accountId, accountId);
    const oldestKeys = this.database
      .select({ photoKey, regionKey })
      .from(photoExamples)
      .where(and(isOwn, condition))
      .orderBy(desc(createdAt))
      .offset(MAX_EXAMPLE_COUNT);
    await this.database
      .delete(photoExamples)
      .where(and(isOwn, sql`(${photoKey}, ${regionKey}) in ${oldestKeys}`));
  }
}
