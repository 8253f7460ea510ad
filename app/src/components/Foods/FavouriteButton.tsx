import type { Food } from '@katori/core/foods/food.types';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useFavourites } from '../../hooks/useFavourites';
import { deleteFavourite, saveFavourite } from '../../store/diaryThunks';
import { IconButton } from '../IconButton';

export function FavouriteButton({ food }: { food: Food }): ReactElement {
  const dispatch = useAppDispatch();
  const isFavourite = useFavourites().includes(food.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={`Favourite: ${food.name}`}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'warning' : 'primary'}
      onPress={() => dispatch(isFavourite ? deleteFavourite(food.id) : saveFavourite(food.id))}
    />
  );
}
