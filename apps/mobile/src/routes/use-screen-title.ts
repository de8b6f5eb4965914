import { useLayoutEffect } from 'react';
import { useAppNavigation } from './index.ts';

/** Sets a header title that depends on the screen's data. */
export function useScreenTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
