import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import type { PhotoKind } from './PhotoFrame.tsx';
import { PhotoStep } from './PhotoStep.tsx';

/** It unmounts when the user replaces the photo, which clears the error about that photo. */
function SubmitButton({ onSubmit }: { onSubmit: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const { haptics } = useDevice();
  const submission = useMutation({
    mutationFn: onSubmit,
    onSuccess: () => haptics.playFeedback('success'),
    onError: () => haptics.playFeedback('failure'),
  });
  return (
    <>
      <ErrorMessage message={describeError(submission.error)} isCentered />
      <Button label={t('identity.submit')} onPress={submission.mutate} isBusy={submission.isPending} />
    </>
  );
}

interface LastPhotoStepProps {
  kind: PhotoKind;
  onSubmit: (photo: string) => Promise<void>;
}

/** The last photo of a review. A rejection of `onSubmit` is shown, and the photo is kept for another attempt. */
export function LastPhotoStep({ kind, onSubmit }: LastPhotoStepProps): ReactNode {
  return <PhotoStep kind={kind} renderAction={(photo) => <SubmitButton onSubmit={() => onSubmit(photo)} />} />;
}
