import type { NativeStackHeaderItem, NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { IconButton, type IconButtonProps } from './IconButton.tsx';

/** Builds the options that put a round icon button on one side of the native stack header. */
export function buildHeaderButton(side: 'left' | 'right', props: IconButtonProps): NativeStackNavigationOptions {
  const element = <IconButton {...props} />;
  // iOS prefers the item form, in which the button can opt out of the glass capsule that iOS 26 draws around it.
  const items: NativeStackHeaderItem[] = [{ type: 'custom', element, hidesSharedBackground: true }];
  return side === 'left'
    ? { headerLeft: () => element, unstable_headerLeftItems: () => items }
    : { headerRight: () => element, unstable_headerRightItems: () => items };
}
