import { useEffect, useState } from 'react';
import { loadMealPhoto, type PhotoOwner } from '../helpers/photo.helper';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

interface MealPhoto {
  uri?: string;
  hasError?: boolean;
}

/** Loads the photo of a meal or draft. A failed download is retried when connectivity changes. */
export function useMealPhoto({ id, photoKey }: PhotoOwner): MealPhoto {
  const services = useServices();
  const isOnline = useIsOnline();
  const [photo, setPhoto] = useState<MealPhoto>({});
  const isLoaded = photo.uri !== undefined;

  useEffect(() => {
    if (!isLoaded) {
      loadMealPhoto(services, { id, photoKey }).then(
        ({ uri }) => setPhoto({ uri }),
        () => setPhoto(current => (current.uri ? current : { hasError: true })),
      );
    }
  }, [services, id, photoKey, isLoaded, isOnline]);

  return photo;
}
