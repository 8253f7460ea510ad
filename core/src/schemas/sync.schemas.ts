import { z } from 'zod';
import { coachMessageSchema } from './coachMessage.schemas';
import { localDateSchema, timestampSchema } from './common.schemas';
import { milestoneSchema, waterLogSchema, weightLogSchema } from './diary.schemas';
import { foodIdSchema, mealSchema } from './meal.schemas';
import { datedTargetsSchema, profileSchema } from './profile.schemas';
import { favouriteSchema, userFoodSchema } from './userFood.schemas';

export const PROFILE_ROW_ID = 'profile';
export const MAX_PUSH_ROW_COUNT = 200;
export const MAX_PULL_ROW_COUNT = 1000;

function createRowSchema<Name extends string, Data extends z.ZodType>(
  collection: Name,
  id: z.ZodType<string, string>,
  data: Data,
) {
  return z.object({
    collection: z.literal(collection),
    id,
    updatedAt: timestampSchema,
    /** `null` is the deletion marker. */
    data: data.nullable(),
  });
}

/** The unit of sync. A row is identified by its account, `collection` and `id`. */
export const syncRowSchema = z.discriminatedUnion('collection', [
  createRowSchema('profile', z.literal(PROFILE_ROW_ID), profileSchema),
  createRowSchema('targets', localDateSchema, datedTargetsSchema),
  createRowSchema('meals', z.uuid(), mealSchema),
  createRowSchema('waterLogs', z.uuid(), waterLogSchema),
  createRowSchema('weightLogs', localDateSchema, weightLogSchema),
  createRowSchema('milestones', z.string().regex(/^\d{1,6}$/), milestoneSchema),
  createRowSchema('coachMessages', z.uuid(), coachMessageSchema),
  createRowSchema('userFoods', z.uuid(), userFoodSchema),
  createRowSchema('favourites', foodIdSchema.regex(/^[\w:.-]+$/), favouriteSchema),
]);
export type SyncRow = z.infer<typeof syncRowSchema>;
export type Collection = SyncRow['collection'];
export type RowData<Name extends Collection> = NonNullable<
  Extract<SyncRow, { collection: Name }>['data']
>;

export const syncRequestSchema = z.object({
  /** The `cursor` of the previous response; 0 pulls the whole diary. */
  cursor: z.int().min(0).default(0),
  /** Each row is validated separately against `syncRowSchema`, so an invalid row blocks no other. */
  rows: z.array(z.unknown()).max(MAX_PUSH_ROW_COUNT).default([]),
  /** The most rows to pull. A phone on a slow connection asks for fewer. */
  pageSize: z.int().min(1).max(MAX_PULL_ROW_COUNT).default(MAX_PULL_ROW_COUNT),
});

export interface SyncRequest {
  cursor: number;
  rows: SyncRow[];
  pageSize?: number;
}

const pushResultSchema = z.discriminatedUnion('status', [
  // `updatedAt` differs from the pushed value when the phone's clock was in the future.
  z.object({ status: z.literal('applied'), updatedAt: timestampSchema }),
  z.object({ status: z.literal('superseded'), row: syncRowSchema }),
  z.object({ status: z.literal('rejected'), message: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const syncResponseSchema = z.object({
  /** One result for each pushed row, in the same order. */
  results: z.array(pushResultSchema),
  /** One page of the rows changed since the request's `cursor`, including those just pushed. */
  rows: z.array(syncRowSchema),
  cursor: z.int().min(0),
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
