import { selectFavouriteFoodIds } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/** Returns the ids of the favourite foods. */
export function useFavourites(): string[] {
  return useAppSelector(selectFavouriteFoodIds);
}
