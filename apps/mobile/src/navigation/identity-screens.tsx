import type { ReactNode } from 'react';
import { IdentityDetailsScreen, IdPhotoScreen, SelfieScreen } from '../features/identity/index.ts';
import { Stack } from './stack.ts';

/** Shared by sign-up and by the resubmission after a rejection. */
export function renderIdentityScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="IdentityDetails" component={IdentityDetailsScreen} />
      <Stack.Screen name="IdPhoto" component={IdPhotoScreen} />
      <Stack.Screen name="Selfie" component={SelfieScreen} />
    </>
  );
}
