import type { Recipient, WalletSelector } from '@wallet/api';
import { normalizeForSearch } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useRecentRecipients } from './use-recent-recipients.ts';

interface RecentRecipientsProps extends WalletSelector {
  searchText: string;
  onSelect: (recipient: Recipient) => void;
}

export function RecentRecipients({ walletId, searchText, onSelect }: RecentRecipientsProps): ReactNode {
  const { t } = useTranslation();
  const recipients = useRecentRecipients(walletId).data?.filter(({ displayName, username }) =>
    normalizeForSearch(`${displayName} @${username}`).includes(normalizeForSearch(searchText)),
  );
  if (!recipients?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('send.recent')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {recipients.map((recipient) => (
          <Touchable
            key={recipient.username}
            label={`${recipient.displayName}, @${recipient.username}`}
            onPress={() => onSelect(recipient)}
            style={styles.recipient}
          >
            <Avatar name={recipient.displayName} isBusiness={recipient.isBusiness} size={56} />
            <Text variant="caption" numberOfLines={1}>
              {recipient.displayName}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SIZES.screenPadding },
  content: { paddingHorizontal: SIZES.screenPadding, paddingTop: 4, paddingBottom: 16, gap: 16 },
  recipient: { maxWidth: 128, alignItems: 'center', gap: 8 },
});
