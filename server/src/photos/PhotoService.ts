import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import { diaryRows } from '../diary/diary.tables';
import { HttpError } from '../http/HttpError';
import { photos } from './photos.tables';
import type { PhotoStore } from './photoStore.types';

/** A scanned meal can stay on the phone as a draft for this long before it is saved. */
const DRAFT_RETENTION_DAYS = 30;
/** Leaves time to undo the deletion of a meal. */
const DELETED_MEAL_RETENTION_HOURS = 1;

export class PhotoService {
  constructor(
    private readonly database: Database,
    private readonly photoStore: PhotoStore,
  ) {}

  /** Stores `jpeg`, which must be free of metadata. `photoKey` is the id of the scanned meal. */
  async savePhoto(accountId: string, photoKey: string, jpeg: Buffer): Promise<void> {
    // The row comes first: a row without a file is harmless, but a file without a row is never swept.
    await this.database
      .insert(photos)
      .values({ accountId, photoKey })
      .onConflictDoUpdate({
        target: [photos.accountId, photos.photoKey],
        set: { uploadedAt: sql`now()` },
      });
    try {
      await this.photoStore.writePhoto(accountId, photoKey, jpeg);
    } catch (cause) {
      const message = "Katori can't store photos at the moment. Try again later, or type the meal.";
      throw Object.assign(new HttpError(507, 'photo_storage_unavailable', message), { cause });
    }
  }

  readPhoto(accountId: string, photoKey: string): Promise<Buffer | undefined> {
    return this.photoStore.readPhoto(accountId, photoKey);
  }

  /** Deletes the photos that no meal uses, once their retention period is over. */
  async deleteAbandonedPhotos(): Promise<void> {
    for (const { accountId, photoKey } of await this.findAbandonedPhotos(new Date())) {
      await this.photoStore.deletePhoto(accountId, photoKey);
      await this.database
        .delete(photos)
        .where(and(eq(photos.accountId, accountId), eq(photos.photoKey, photoKey)));
    }
  }

  private findAbandonedPhotos(now: Date): Promise<{ accountId: string; photoKey: string }[]> {
    const referencingMeals = this.database
      .select({ id: diaryRows.id })
      .from(diaryRows)
      .where(
        and(eq(diaryRows.accountId, photos.accountId), eq(diaryRows.photoKey, photos.photoKey)),
      );
    const scannedMeal = alias(diaryRows, 'scanned_meal');
    const isExpiredDraft = and(
      isNull(scannedMeal.id),
      lt(photos.uploadedAt, subDays(now, DRAFT_RETENTION_DAYS)),
    );
    const isPastUndo = lt(
      scannedMeal.updatedAt,
      subHours(now, DELETED_MEAL_RETENTION_HOURS).toISOString(),
    );
    return this.database
      .select({ accountId: photos.accountId, photoKey: photos.photoKey })
      .from(photos)
      .leftJoin(
        scannedMeal,
        and(
          eq(scannedMeal.accountId, photos.accountId),
          eq(scannedMeal.collection, 'meals'),
          eq(scannedMeal.id, sql`${photos.photoKey}::text`),
        ),
      )
      .where(and(notExists(referencingMeals), or(isExpiredDraft, isPastUndo)));
  }
}
