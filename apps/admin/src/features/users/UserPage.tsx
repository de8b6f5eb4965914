import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { UserDetails, UserWallet } from '@wallet/api/console';
import { formatPhone } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { PATHS } from '../../routes/paths.ts';
import { useRecordId } from '../../routes/use-record-id.ts';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page, type ParentPage } from '../../ui/Page.tsx';
import { Panel, PanelColumns } from '../../ui/Panel.tsx';
import { DetailQueryView } from '../../ui/QueryView.tsx';
import { SegmentedTabs } from '../../ui/SegmentedTabs.tsx';
import { TextLink } from '../../ui/TextLink.tsx';
import { CalendarDate, DateOnly, DateTime } from '../../ui/time.tsx';
import { HistoryPanel } from './HistoryPanel.tsx';
import { SessionsPanel } from './SessionsPanel.tsx';
import { UserBadges } from './UserBadges.tsx';
import { WalletPanel } from './WalletPanel.tsx';

function ProfilePanel({ user }: { user: UserDetails }): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const caseLink = user.kycCaseId && (
    <TextLink path={`${PATHS.kycCases}/${user.kycCaseId}`}>{t('openIdentity')}</TextLink>
  );
  return (
    <Panel title={t('profile')} actions={caseLink}>
      <FactList>
        <Fact label={t('common:phone')}>{user.phone && formatPhone(user.phone)}</Fact>
        <Fact label={t('common:nationalId')}>{user.nationalId}</Fact>
        <Fact label={t('common:birthDate')}>{user.birthDate && <CalendarDate date={user.birthDate} />}</Fact>
        <Fact label={t('joined')}>
          <DateOnly value={user.createdAt} />
        </Fact>
        {user.business && (
          <>
            <Fact label={t('business')}>{user.business.legalName}</Fact>
            <Fact label={t('businessStatus')}>{t(user.business.isVerified ? 'verified' : 'unverified')}</Fact>
          </>
        )}
        <Fact label={t('search.fields.userId')}>
          <Identifier value={user.id} />
        </Fact>
      </FactList>
    </Panel>
  );
}

interface PartialFreezeNoticeProps {
  unfrozenWallet: UserWallet;
  isSelected: boolean;
  onSelect: () => void;
}

function PartialFreezeNotice({ unfrozenWallet, isSelected, onSelect }: PartialFreezeNoticeProps): ReactNode {
  const { t } = useTranslation('users');
  const selectButton = !isSelected && (
    <Button variant="default" size="xs" onClick={onSelect}>
      {t('partialFreeze.select')}
    </Button>
  );
  return (
    <Notice tone="danger" title={t(`partialFreeze.${unfrozenWallet.ownerType}`)} action={selectButton}>
      {t('partialFreeze.description')}
    </Notice>
  );
}

function UserContent({ user, parent }: { user: UserDetails; parent: ParentPage }): ReactNode {
  const { t } = useTranslation(['users', 'common']);
  const now = useServerTime();
  const [walletId, setWalletId] = useState(user.wallets.find(({ freezes }) => freezes.length > 0)?.id);
  const wallet = user.wallets.find(({ id }) => id === walletId) ?? user.wallets[0];
  const walletTabs = wallet && user.wallets.length > 1 && (
    <SegmentedTabs
      label={t('wallet')}
      options={user.wallets.map(({ id, ownerType }) => ({ value: id, label: t(`walletTypes.${ownerType}`) }))}
      value={wallet.id}
      onChange={setWalletId}
    />
  );
  const unfrozenWallet = user.isFrozen && user.wallets.find(({ freezes }) => freezes.length === 0);
  const aside = (
    <>
      <ProfilePanel user={user} />
      <SessionsPanel user={user} />
    </>
  );

  return (
    <Page
      title={user.fullName ?? t('common:unnamedUser')}
      description={`@${user.username}`}
      parent={parent}
      badges={<UserBadges user={user} />}
      actions={walletTabs}
    >
      {user.paymentsBlockedUntil && new Date(user.paymentsBlockedUntil) > now && (
        <Notice tone="primary" title={t('recoveryBlock.title')}>
          {t('recoveryBlock.description')} <DateTime value={user.paymentsBlockedUntil} />
        </Notice>
      )}
      {unfrozenWallet && (
        <PartialFreezeNotice
          unfrozenWallet={unfrozenWallet}
          isSelected={unfrozenWallet === wallet}
          onSelect={() => setWalletId(unfrozenWallet.id)}
        />
      )}
      <PanelColumns aside={aside}>
        {wallet && <WalletPanel wallet={wallet} />}
        {wallet && <HistoryPanel walletId={wallet.id} />}
      </PanelColumns>
    </Page>
  );
}

export function UserPage(): ReactNode {
  const { t } = useTranslation('users');
  const api = useApi();
  const id = useRecordId();
  const query = useQuery({ queryKey: ['user', id], queryFn: () => api.getUser(id) });
  const parent = { title: t('title'), path: PATHS.users };
  return (
    <DetailQueryView query={query} parent={parent}>
      {(user) => <UserContent user={user} parent={parent} />}
    </DetailQueryView>
  );
}
