import { hasErrorCode } from '@wallet/api';
import type { Reconciliation } from '@wallet/api/console';
import type { PausableFeature } from '@wallet/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api/use-api.ts';
import { closeWithSuccess, ReasonDialog, RequestDialog } from '../../forms/dialogs.tsx';
import { Inset } from '../../ui/Panel.tsx';
import { fetchLatestReconciliation, SourceFacts } from '../reconciliation/index.ts';

/** After a database restore, a reconciliation that did not match adds a second step that acknowledges it. */
export function ResumeDialog({ feature, onClose }: { feature: PausableFeature; onClose: () => void }): ReactNode {
  const { t } = useTranslation('pauses');
  const api = useApi();
  const [blockingRun, setBlockingRun] = useState<Reconciliation | null>(null);
  const texts = t('resume', { returnObjects: true, name: t(`services.${feature}.name`) });

  /** Returns the reconciliation that prevents the resumption, or null if the feature has resumed. */
  async function resumeFeature(): Promise<Reconciliation | null> {
    try {
      await api.resumeFeature(feature);
      return null;
    } catch (error) {
      const reconciliation =
        hasErrorCode(error, 'difference_not_acknowledged') && (await fetchLatestReconciliation(api));
      if (!reconciliation) {
        throw error;
      }
      return reconciliation;
    }
  }

  if (!blockingRun) {
    const closeDialog = closeWithSuccess(texts.success, onClose);
    return (
      <RequestDialog
        texts={texts}
        sendRequest={resumeFeature}
        onSuccess={(reconciliation) => (reconciliation ? setBlockingRun(reconciliation) : closeDialog())}
        onClose={onClose}
      />
    );
  }
  return (
    <ReasonDialog
      texts={{ ...texts, ...t('acknowledgement', { returnObjects: true }) }}
      isDestructive
      sendRequest={({ reason }) =>
        api.resumeFeature(feature, { acknowledgement: { reconciliationId: blockingRun.id, reason } })
      }
      onClose={onClose}
    >
      <Inset>
        <SourceFacts sources={blockingRun.sources} />
      </Inset>
    </ReasonDialog>
  );
}
