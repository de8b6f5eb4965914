import { useMutation } from '@tanstack/react-query';
import { BANK_ACCOUNT_TYPES, parseAccountNumber } from '@wallet/domain';
import { type ReactNode, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type InferType, object, string } from 'yup';
import { useApi } from '../../api/use-api.ts';
import { useErrorMessages } from '../../i18n/use-error-messages.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useRequestAuthorization } from '../../session/pin-prompt.ts';
import { Button } from '../../ui/Button.tsx';
import { buildParsedField, buildResolver } from '../../ui/form-schemas.ts';
import { FormField } from '../../ui/FormField.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Column } from '../../ui/layout.tsx';
import { ErrorMessage, FooterNote } from '../../ui/messages.tsx';
import { SectionLabel } from '../../ui/SectionLabel.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';
import { useDiscardConfirmation, usePaymentRestriction, WalletScreen } from '../wallet/index.ts';
import { useRefreshBankAccounts } from './queries.ts';

/** This screen and the bank picker below it. */
const FLOW_SCREEN_COUNT = 2;

const accountSchema = object({
  accountNumber: buildParsedField(parseAccountNumber, 'invalid_account_number'),
  accountType: string().oneOf(BANK_ACCOUNT_TYPES).required(),
});
type AccountForm = InferType<typeof accountSchema>;

export function LinkBankAccountScreen({ navigation, route: { params } }: ScreenProps<'LinkBankAccount'>): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const api = useApi();
  const requestAuthorization = useRequestAuthorization();
  const restriction = usePaymentRestriction();
  const { control, handleSubmit, formState } = useForm<AccountForm>({
    defaultValues: { accountNumber: '', accountType: 'savings' },
    resolver: buildResolver(accountSchema),
  });
  const { field: typeField } = useController({ control, name: 'accountType' });
  const linking = useMutation({
    mutationFn: (form: AccountForm) =>
      requestAuthorization({
        description: t('banks.authorizeLink', { bankName: params.bankName }),
        sendRequest: (authorization) => api.linkBankAccount({ ...params, ...form, authorization }),
      }),
    onSuccess: useRefreshBankAccounts(),
  });
  const submitForm = handleSubmit((form) => {
    Keyboard.dismiss();
    linking.mutate(form);
  });

  // The result is null if the user closed the PIN prompt.
  const isLinked = Boolean(linking.data);
  useDiscardConfirmation(formState.dirtyFields.accountNumber === true && !isLinked);
  useHapticFeedback(isLinked ? 'success' : undefined);
  useHapticFeedback(linking.isError ? 'failure' : undefined);
  // An effect runs after the render that turns the confirmation off, which a mutation callback does not.
  useEffect(() => {
    if (isLinked) {
      navigation.pop(FLOW_SCREEN_COUNT);
    }
  }, [isLinked, navigation]);

  const footer = (
    <>
      <ErrorMessage message={describeError(linking.error)} isCentered />
      <FooterNote message={restriction} />
      <Button
        label={t('banks.confirmLink')}
        onPress={() => void submitForm()}
        isDisabled={restriction !== null}
        isBusy={linking.isPending}
      />
    </>
  );
  return (
    <WalletScreen footer={footer}>
      <Heading title={params.bankName} description={t(params.walletId ? 'business.holderRule' : 'banks.holderRule')} />
      <Column gap={8} style={{ marginTop: -8, marginBottom: 8 }}>
        <SectionLabel label={t('banks.accountType')} />
        <SegmentedControl
          options={BANK_ACCOUNT_TYPES.map((value) => ({ value, label: t(`banks.accountTypes.${value}`) }))}
          selectedValue={typeField.value}
          onChange={typeField.onChange}
        />
      </Column>
      <FormField
        control={control}
        name="accountNumber"
        label={t('banks.accountNumber')}
        placeholder={t('banks.accountNumberPlaceholder')}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => restriction === null && !linking.isPending && void submitForm()}
        onChange={linking.reset}
      />
    </WalletScreen>
  );
}
