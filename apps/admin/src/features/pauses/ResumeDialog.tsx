import { hasErrorCode } from '@wallet/api';
import type { Reconciliation, ResumeRequest } from '@wallet/api/console';
import type { PausableFeature } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { ConfirmDialog, ReasonDialog } from '../../forms/dialogs.tsx';
import { Inset } from '../../ui/Panel.tsx';
import { fetchLatestReconciliation, SourceFacts } from '../reconciliation/index.ts';

/** After a database restore, a reconciliation that did not match adds a second step that acknowledges it. */
export function ResumeDialog({ feature, onClose }: { feature: PausableFeature; onClose: () => void }): ReactNode {
  const { t } = useTranslation('pauses');
  const api = useApi();
  const [blockingRun, setBlockingRun] = useState<Reconciliation | null>(null);
  const texts = t('resume', { returnObjects: true, name: t(`services.${feature}.name`) });

  /** A rejection loads the latest run, also in the second step, since only that run can be acknowledged. */
  async function resumeFeature(request?: ResumeRequest): Promise<void> {
    try {
      await api.resumeFeature(feature, request);
    } catch (error) {
      if (hasErrorCode(error, 'difference_not_acknowledged')) {
        setBlockingRun(await fetchLatestReconciliation(api));
      }
      throw error;
    }
  }

  if (!blockingRun) {
    return <ConfirmDialog texts={texts} sendRequest={() => resumeFeature()} onClose={onClose} />;
  }
  return (
    <ReasonDialog
      texts={{ ...texts, ...t('acknowledgement', { returnObjects: true }) }}
      isDestructive
      sendRequest={({ reason }) => resumeFeature({ acknowledgement: { reconciliationId: blockingRun.id, reason } })}
      onClose={onClose}
    >
      <Inset>
        <SourceFacts sources={blockingRun.sources} />
      </Inset>
    </ReasonDialog>
  );
}
