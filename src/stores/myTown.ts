import type { PlaceChoice } from '@domain/schemas/place';
import { isText, withFields } from '@/utils/shapes';
import { definePersonalStore } from './personalStore';

/** The town or station that was last chosen to search near. */
export const useMyTown = definePersonalStore<{ myTown: PlaceChoice | null }>({ myTown: null }, 'myTown', {
  myTown: withFields({ near: isText, name: isText, nameEn: isText }),
});

export const rememberMyTown = (myTown: PlaceChoice): void => useMyTown.setState({ myTown });
