import type { ReactNode } from 'react';
import { ActionForm } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { sendRequest } from '../requests.ts';

async function pauseAfterRestore(): Promise<string> {
  await sendRequest('POST', '/restores');
  return 'Paused. A treasury operator reconciles, then resumes them under Services in the console.';
}

export function RestorePanel(): ReactNode {
  return (
    <Panel title="Database restore" description="Pauses the outgoing rails as a restore does. No data is lost.">
      <ActionForm label="Pause the rails" onSubmit={pauseAfterRestore} />
    </Panel>
  );
}
