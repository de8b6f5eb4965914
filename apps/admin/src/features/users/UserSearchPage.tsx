import { Button, Group, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@wallet/api';
import type { UserMatch } from '@wallet/api/console';
import { formatPhone } from '@wallet/domain';
import { Search, SearchX, UserRoundSearch } from 'lucide-react';
import { type ReactNode, type SubmitEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { useApi } from '../../api/use-api.ts';
import { PATHS } from '../../routes/paths.ts';
import { MissingValue, PersonCell } from '../../ui/cells.tsx';
import { type Column, DataTable, TableSkeleton } from '../../ui/DataTable.tsx';
import { Page } from '../../ui/Page.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { type QueryState, QueryView } from '../../ui/QueryView.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { TransactionFacts } from '../transactions/index.ts';
import { UserBadges } from './UserBadges.tsx';

function MatchTable({ query }: { query: QueryState<UserMatch[]> }): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const columns: Column<UserMatch>[] = [
    {
      header: t('common:user'),
      width: '36%',
      renderCell: ({ fullName, username }) => (
        <PersonCell name={fullName} fallbackName={t('common:unnamedUser')} caption={`@${username}`} />
      ),
    },
    { header: t('common:phone'), renderCell: ({ phone }) => (phone ? formatPhone(phone) : <MissingValue />) },
    { header: t('common:status'), width: '26%', renderCell: (user) => <UserBadges user={user} /> },
    { header: t('search.matchedBy'), renderCell: ({ matchedBy }) => t(`search.fields.${matchedBy}`) },
  ];
  return (
    <QueryView query={query} skeleton={<TableSkeleton label={t('title')} columns={columns} />} isInPanel>
      {(matches) =>
        matches.length === 0 ? (
          <StatusView icon={SearchX} tone="neutral" {...t('search.empty', { returnObjects: true })} />
        ) : (
          <DataTable
            label={t('title')}
            columns={columns}
            rows={matches}
            getRowPath={({ id }) => `${PATHS.users}/${id}`}
          />
        )
      }
    </QueryView>
  );
}

export function UserSearchPage(): ReactNode {
  const { t } = useTranslation(['users', 'transactions']);
  const api = useApi();
  const navigate = useNavigate();
  // The history entry's state restores a search after Back, and keeps national IDs out of the address.
  const searchText = (useLocation().state as string | null) ?? '';
  const [inputText, setInputText] = useState(searchText);
  const query = useQuery({
    queryKey: ['userSearch', searchText],
    queryFn: async () => (await api.searchUsers({ query: searchText })).items,
    enabled: searchText !== '',
  });
  const inputError = hasErrorCode(query.error, 'invalid_user_search') && query.error.message;
  const transaction = query.data?.find((match) => match.transaction)?.transaction;

  function submitSearch(event: SubmitEvent): void {
    event.preventDefault();
    if (inputText.trim() !== searchText) {
      void navigate(PATHS.users, { state: inputText.trim(), replace: true });
    } else if (searchText) {
      void query.refetch({ cancelRefetch: false });
    }
  }

  return (
    <Page title={t('title')} description={t('description')}>
      <form role="search" onSubmit={submitSearch}>
        <Group gap="xs" align="start" wrap="nowrap">
          <TextInput
            type="search"
            aria-label={t('search.label')}
            placeholder={t('search.label')}
            autoComplete="off"
            autoFocus
            size="md"
            radius="xl"
            flex={1}
            leftSection={<Search size={18} />}
            value={inputText}
            error={inputError}
            onChange={(event) => setInputText(event.target.value)}
          />
          <Button type="submit" size="md">
            {t('search.submit')}
          </Button>
        </Group>
      </form>
      <Panel isFlush>
        {searchText && !inputError ? (
          <MatchTable query={query} />
        ) : (
          <StatusView icon={UserRoundSearch} {...t('search.prompt', { returnObjects: true })} />
        )}
      </Panel>
      {transaction && (
        <Panel title={t(`transactions:types.${transaction.type}`)}>
          <TransactionFacts transaction={transaction} isWide />
        </Panel>
      )}
    </Page>
  );
}
