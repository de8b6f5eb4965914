import { FlashList } from '@shopify/flash-list';
import { formatPhone } from '@wallet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { filterContacts } from './contact-search.ts';
import { ContactsFallback } from './ContactsFallback.tsx';
import { useAddressBook } from './use-address-book.ts';

interface ContactListProps {
  searchText: string;
  /** Scrolls with the list. */
  header: ReactNode;
  onSelect: (phone: string) => void;
}

export function ContactList({ searchText, header, onSelect }: ContactListProps): ReactNode {
  const { t } = useTranslation();
  const { contacts, isLoading, isLimited, requestMoreContacts } = useAddressBook();
  return (
    <FlashList
      data={filterContacts(contacts, searchText)}
      keyExtractor={(contact) => contact.phone}
      renderItem={({ item }) => (
        <ListRow
          leading={<Avatar name={item.name} />}
          title={item.name}
          subtitle={formatPhone(item.phone)}
          onPress={() => onSelect(item.phone)}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <SectionHeader title={t('contacts.title')}>
            {isLimited && <TextButton label={t('contacts.addMore')} onPress={requestMoreContacts} />}
          </SectionHeader>
        </>
      }
      ListEmptyComponent={<ContactsFallback isLoading={isLoading} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      style={{ marginHorizontal: -SIZES.screenPadding }}
      contentContainerStyle={{ paddingHorizontal: SIZES.screenPadding, paddingBottom: useSafeAreaInsets().bottom + 12 }}
    />
  );
}
