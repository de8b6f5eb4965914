import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { type RouteParams, useAppNavigation } from './index.ts';

/** Returns a function that replaces every screen above the tabs with one, so that going back cannot repeat a payment. */
export function useReplaceFlow(): <Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (name, params) =>
      navigation.dispatch((state) => {
        const route = { key: `${name}-after-${state.routes.at(-1)?.key}`, name, params };
        return CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), route] });
      }),
    [navigation],
  );
}
