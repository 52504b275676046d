import { router, useNavigation } from 'expo-router';
import type { CatchFormTarget } from '../../domain/catches/catchForm';

/**
 * Returns a function that opens the form of `target`, or goes back to it if it is already open.
 * An alert or a widget can put Live Session above a half-filled form, and two forms for one target
 * would overwrite each other's draft.
 */
export function useOpenCatchForm(): (target: CatchFormTarget) => void {
  const navigation = useNavigation();

  return ({ type, id }) => {
    const routeName = type === 'catch' ? 'catch/edit' : 'catch/new';
    const routes = navigation.getState()?.routes ?? [];
    const formIndex = routes.findIndex(
      ({ name, params = {} }) => name === routeName && Object.values(params).includes(id),
    );

    if (formIndex === -1) router.navigate(`/${routeName}?${type}Id=${id}`);
    else router.dismiss(routes.length - 1 - formIndex);
  };
}
