import {
  CommonActions,
  useNavigation,
  useRoute
} from '@react-navigation/native';
import { router } from 'expo-router';

/**
 * Takes this screen off its stack, also when it is not on top. Calling it twice
 * is harmless, and a screen that a link opened alone gives way to the stack's first.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const { key, name } = useRoute();

  return () => {
    const state = navigation.getState();
    if (!state?.routes.some(route => route.key === key)) return;
    const others = state.routes.filter(route => route.key !== key);
    // A shared page's first screen takes its whole stack with it.
    if (!others.length && name === state.routeNames[0])
      return navigation.canGoBack() ? navigation.goBack() : router.replace('/');
    const routes = others.length ? others : [{ name: state.routeNames[0] }];
    navigation.dispatch({
      ...CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1
      } as typeof state),
      target: state.key
    });
  };
}
