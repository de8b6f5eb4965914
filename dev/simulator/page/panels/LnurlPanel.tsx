import { NativeSelect, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { LNURL_BEHAVIORS, LNURL_STEPS } from '../../../fakes/lnurl/behaviors.ts';
import { ActionForm, type FormValues, readAmount } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { PaymentCode } from '../PaymentCode.tsx';
import { sendRequest, useResource } from '../requests.ts';

interface Link {
  lnurl: string;
  address?: string;
}

async function payLightningAddress({ address, sats, comment }: FormValues): Promise<string> {
  await sendRequest('POST', '/lnurl/payments', { address, amountSats: readAmount(sats, 'BTC'), comment });
  return 'Paid.';
}

function LinkPanel(): ReactNode {
  const [link, setLink] = useState<Link>();
  const latestComment = useResource<{ items: { comment: string }[] }>('/lnurl/callbacks')?.items[0]?.comment;

  async function createLink({ type = 'pay', minSats, maxSats, behavior, failingStep }: FormValues): Promise<void> {
    const body = { minSats: readAmount(minSats, 'BTC'), maxSats: readAmount(maxSats, 'BTC'), behavior, failingStep };
    setLink(await sendRequest<Link>('POST', `/lnurl/${type}-links`, body));
  }

  return (
    <Panel
      title="Outside wallet: LNURL"
      description="Creates a link for the app to pay, or a voucher for it to redeem."
    >
      <ActionForm label="Create link" onSubmit={createLink}>
        <NativeSelect name="type" label="Link type" data={['pay', 'withdraw']} />
        <TextInput name="minSats" label="Minimum sats" defaultValue="10" w={110} />
        <TextInput name="maxSats" label="Maximum sats" defaultValue="50,000" w={110} />
        <NativeSelect name="behavior" label="Behavior" data={LNURL_BEHAVIORS} />
        <NativeSelect name="failingStep" label="Failing step" data={LNURL_STEPS} />
      </ActionForm>
      {link && <PaymentCode text={link.lnurl} />}
      {link?.address && <Text size="sm">Lightning address: {link.address}</Text>}
      {latestComment && <Text size="sm">Latest comment: {latestComment}</Text>}
    </Panel>
  );
}

export function LnurlPanels(): ReactNode {
  return (
    <>
      <Panel title="Outside wallet: remittance" description="Pays the Lightning address of a user or business.">
        <ActionForm label="Send remittance" onSubmit={payLightningAddress}>
          <TextInput name="address" label="Lightning address, LNURL or username" w="100%" />
          <TextInput name="sats" label="Sats to send" defaultValue="50,000" w={110} />
          <TextInput name="comment" label="Comment" flex={1} />
        </ActionForm>
      </Panel>
      <LinkPanel />
    </>
  );
}
