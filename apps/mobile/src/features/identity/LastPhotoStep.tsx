import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import type { PhotoKind } from './PhotoFrame.tsx';
import { PhotoStep } from './PhotoStep.tsx';

interface LastPhotoStepProps {
  kind: PhotoKind;
  onSubmit: (photo: string) => Promise<void>;
}

/** The last photo of a review. A rejection of `onSubmit` is shown, and the photo is kept for another attempt. */
export function LastPhotoStep({ kind, onSubmit }: LastPhotoStepProps): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const submission = useMutation({ mutationFn: onSubmit });
  return (
    <PhotoStep
      kind={kind}
      renderAction={(photo) => (
        <>
          <ErrorMessage message={describeError(submission.error)} isCentered />
          <Button label={t('identity.submit')} onPress={() => submission.mutate(photo)} isBusy={submission.isPending} />
        </>
      )}
    />
  );
}
