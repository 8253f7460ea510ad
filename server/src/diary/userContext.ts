import type { Profile } from '@katori/core/schemas/profile.schemas';
import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/database';
import { diaryRows } from './diary.tables';
import { selectEntries } from './selectEntries';

export interface UserContext {
  /** Missing until the phone has synced its onboarding. */
  profile?: Profile;
  userFoods: UserFood[];
}

/** Loads the settings and foods that personalise parsing and recognition. */
export async function loadUserContext(database: Database, accountId: string): Promise<UserContext> {
  const rows = await database
    .select({ collection: diaryRows.collection, id: diaryRows.id, data: diaryRows.data })
    .from(diaryRows)
    .where(
      and(
        eq(diaryRows.accountId, accountId),
        inArray(diaryRows.collection, ['profile', 'userFoods']),
      ),
    );
  return {
    profile: selectEntries(rows, 'profile')[0],
    userFoods: selectEntries(rows, 'userFoods'),
  };
}
