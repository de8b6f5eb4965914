import { Button, Stack } from '@mantine/core';
import type { AuditEvent } from '@wallet/api/console';
import { ListFilter } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogActions } from '../../ui/Dialog.tsx';
import { Fact, FactList } from '../../ui/FactList.tsx';
import { Identifier } from '../../ui/Identifier.tsx';
import { DateTime } from '../../ui/time.tsx';
import { EventDetails } from './EventDetails.tsx';

interface AuditEventDialogProps {
  event: AuditEvent;
  onFilter: (targetId: string) => void;
  onClose: () => void;
}

export function AuditEventDialog({ event, onFilter, onClose }: AuditEventDialogProps): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const { targetId } = event;
  return (
    <Dialog title={t(`actions.${event.action}`)} onClose={onClose}>
      <Stack>
        <FactList>
          <Fact label={t('common:operator')}>{event.operatorName}</Fact>
          <Fact label={t('common:email')}>{event.operatorEmail}</Fact>
          <Fact label={t('ipAddress')}>{event.ipAddress}</Fact>
          <Fact label={t('common:date')}>
            <DateTime value={event.createdAt} />
          </Fact>
          <Fact label={t('target')}>{targetId && <Identifier value={targetId} />}</Fact>
        </FactList>
        <EventDetails details={event.details} />
        {targetId && (
          <DialogActions>
            <Button variant="default" leftSection={<ListFilter size={16} />} onClick={() => onFilter(targetId)}>
              {t('filterByTarget')}
            </Button>
          </DialogActions>
        )}
      </Stack>
    </Dialog>
  );
}
