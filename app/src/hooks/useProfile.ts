import type { Profile } from '@katori/core/schemas/profile.schemas';
import { selectProfile } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile);
  if (!profile) {
    throw new Error('useProfile requires the session status "ready".');
  }
  return profile;
}
