import { useRoute } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../device/device-services.ts';
import { useAppNavigation } from './index.ts';
import { deleteInterruptedFlow, INTERRUPTED_ROUTE_KEY, saveInterruptedFlow } from './interrupted-flow.ts';

type GetPhoto = () => Promise<string | null>;

/**
 * Returns a mutation whose variable opens the camera or the photo picker, and whose data is the photo. If the system
 * closes the app meanwhile, the next start reopens the calling screen with that photo as the data.
 */
export function usePhotoCapture(): UseMutationResult<string | null, Error, GetPhoto> {
  const device = useDevice();
  const navigation = useAppNavigation();
  const { getInterruptedPhoto } = device.photos;

  const capture = useMutation({
    async mutationFn(getPhoto: GetPhoto) {
      if (!getInterruptedPhoto) {
        return getPhoto();
      }
      // If the storage fails, the photo can still be taken.
      await saveInterruptedFlow(device, navigation.getState()).catch(() => undefined);
      try {
        return await getPhoto();
      } finally {
        await deleteInterruptedFlow(device).catch(() => undefined);
      }
    },
  });

  const wasInterrupted = useRoute().key === INTERRUPTED_ROUTE_KEY;
  const { mutate: capturePhoto } = capture;
  useEffect(() => {
    if (wasInterrupted && getInterruptedPhoto) {
      capturePhoto(getInterruptedPhoto);
    }
  }, [capturePhoto, getInterruptedPhoto, wasInterrupted]);
  return capture;
}
