import type { Profile } from '@katori/core/schemas/profile.schemas';
import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import type { DiaryRepository } from './DiaryRepository';
import { selectEntries } from './selectEntries';

export interface UserContext {
  /** Missing until the phone has synced its onboarding. */
  profile?: Profile;
  userFoods: UserFood[];
}

/** Loads the settings and foods that personalise parsing and recognition. */
export async function loadUserContext(
  diary: DiaryRepository,
  accountId: string,
): Promise<UserContext> {
  const rows = await diary.findProfileAndFoodRows(accountId);
  return {
    profile: selectEntries(rows, 'profile')[0],
    userFoods: selectEntries(rows, 'userFoods'),
  };
}
