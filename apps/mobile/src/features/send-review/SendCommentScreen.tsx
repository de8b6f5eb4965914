import { getNoteLength, normalizeNote, validateNote } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { WalletScreen } from '../wallet/index.ts';

/** Edits the LUD-12 comment. The service receives it with the invoice request, so Review then requests a new invoice. */
export function SendCommentScreen({ navigation, route: { params } }: ScreenProps<'SendComment'>): ReactNode {
  const { t } = useTranslation();
  const { describeCode } = useErrorMessages();
  const { name, maxCommentLength } = params.payRequest;
  const [comment, setComment] = useState(params.review.initialNote ?? '');
  const length = getNoteLength(comment);
  const errorCode = validateNote(comment);
  const errorMessage =
    length > maxCommentLength ? t('send.comment.tooLong', { maxCommentLength }) : errorCode && describeCode(errorCode);

  function saveComment(): void {
    if (errorMessage === null) {
      navigation.popTo('SendReview', { ...params.review, initialNote: normalizeNote(comment) });
    }
  }

  return (
    <WalletScreen
      footer={<Button label={t('send.comment.save')} isDisabled={errorMessage !== null} onPress={saveComment} />}
    >
      <Text color="textMuted">{t('send.comment.explanation', { name })}</Text>
      <TextField
        label={t('send.comment.label')}
        value={comment}
        onChangeText={setComment}
        onSubmitEditing={saveComment}
        errorMessage={errorMessage}
        autoFocus
        returnKeyType="done"
      />
      <Text variant="caption" color="textMuted" align="right" isTabular>{`${length}/${maxCommentLength}`}</Text>
    </WalletScreen>
  );
}
