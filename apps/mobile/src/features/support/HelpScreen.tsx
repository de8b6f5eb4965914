import { useMutation } from '@tanstack/react-query';
import type { SupportInfo } from '@wallet/api';
import { formatPhone } from '@wallet/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useDevice } from '../../device/device-services.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { CardSkeleton } from '../../ui/CardSkeleton.tsx';
import { Heading } from '../../ui/Heading.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ErrorMessage } from '../../ui/messages.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { CommonProblems } from './CommonProblems.tsx';
import { useSupportInfo } from './use-support-info.ts';

function ContactOptions({ phone, email, subject }: SupportInfo & { subject: string }): ReactNode {
  const { t } = useTranslation();
  const opening = useMutation({ mutationFn: useDevice().links.openUrl });
  const chevron = <Icon icon={ChevronRight} color="textMuted" />;
  return (
    <>
      <Card variant="outlined" hasRows>
        <ListRow
          leading={<IconCircle icon={Phone} tone="primary" />}
          title={t('support.call')}
          subtitle={formatPhone(phone)}
          trailing={chevron}
          onPress={() => opening.mutate(`tel:${phone}`)}
        />
        <ListRow
          leading={<IconCircle icon={Mail} tone="primary" />}
          title={t('support.email')}
          subtitle={email}
          trailing={chevron}
          onPress={() => opening.mutate(`mailto:${email}?subject=${encodeURIComponent(subject)}`)}
        />
      </Card>
      <ErrorMessage message={opening.isError ? t('support.openFailed') : null} />
    </>
  );
}

export function HelpScreen({ route }: ScreenProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const query = useSupportInfo();
  const subject = transactionId ? t('support.transactionSubject', { transactionId }) : t('support.subject');
  return (
    <Screen>
      <Heading
        title={t('support.heading')}
        description={t(transactionId ? 'support.transactionDescription' : 'support.description')}
      />
      {transactionId !== undefined && (
        <Card style={{ gap: 4 }}>
          <Text variant="caption" color="textMuted">
            {t('transactions.fields.id')}
          </Text>
          <Text variant="segment" selectable>
            {transactionId}
          </Text>
        </Card>
      )}
      {query.data ? (
        <ContactOptions {...query.data} subject={subject} />
      ) : (
        <QueryFallback query={query} skeleton={<CardSkeleton cardCount={1} rowCount={2} />} />
      )}
      <SafetyNote message={t('support.safetyNote')} />
      <CommonProblems />
    </Screen>
  );
}
