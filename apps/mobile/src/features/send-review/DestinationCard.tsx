import type { Recipient, TransferPreview } from '@wallet/api';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PayRequest } from '../../lnurl/parse-service-request.ts';
import { AddressCard } from '../../ui/AddressCard.tsx';
import { Avatar } from '../../ui/Avatar.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useIsCompact } from '../../ui/theme.ts';

function RecipientRow({ recipient }: { recipient: Recipient }): ReactNode {
  const { t } = useTranslation();
  const title = t('send.toName', { name: recipient.displayName });
  // A business chooses its own name, so it has no verified badge.
  if (recipient.isBusiness) {
    return (
      <ListRow
        leading={<Avatar name={recipient.displayName} isBusiness />}
        title={title}
        subtitle={`${t('business.title')} · @${recipient.username}`}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={recipient.displayName} />}
      title={title}
      subtitle={`@${recipient.username}`}
      trailing={
        <View accessible role="img" aria-label={t('identity.status.approved.badge')}>
          <Icon icon={BadgeCheck} size={24} color="success" />
        </View>
      }
    />
  );
}

/** Shows on Review who or what is being paid. */
export function DestinationCard({
  preview,
  payRequest,
}: {
  preview: TransferPreview;
  payRequest?: PayRequest;
}): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  if (preview.rail === 'onchain') {
    return <AddressCard label={t('send.destinationTitles.onchain')} address={preview.address} />;
  }
  const description = payRequest?.description ?? (preview.rail === 'lightning' ? preview.description : '');
  return (
    <Card hasRows style={isCompact && { paddingVertical: 0 }}>
      {preview.rail === 'internal' ? (
        <RecipientRow recipient={preview.recipient} />
      ) : (
        // Anyone can write any name in a description, so it is quoted and is never the title.
        <ListRow
          leading={<IconCircle icon={Zap} tone="warning" />}
          title={payRequest ? t('send.toName', { name: payRequest.name }) : t('send.destinationTitles.lightning')}
          subtitle={description && `“${description}”`}
        />
      )}
    </Card>
  );
}
