import { NativeSelect, Text, TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { LNURL_BEHAVIORS, LNURL_STEPS } from '../../../fakes/lnurl/behaviors.ts';
import { ActionForm, type FormValues } from '../ActionForm.tsx';
import { Panel } from '../Panel.tsx';
import { parseAmountField } from '../parse-amount-field.ts';
import { PaymentCode } from '../PaymentCode.tsx';
import { sendRequest, useResource } from '../requests.ts';

interface Link {
  lnurl: string;
  address?: string;
}

export function LnurlPanel(): ReactNode {
  const [link, setLink] = useState<Link>();
  const latestComment = useResource<{ items: { comment: string }[] }>('/lnurl/callbacks')?.items[0]?.comment;

  async function createLink({ type = 'pay', minSats, maxSats, behavior, failingStep }: FormValues): Promise<void> {
    const body = {
      minSats: parseAmountField(minSats, 'BTC'),
      maxSats: parseAmountField(maxSats, 'BTC'),
      behavior,
      failingStep,
    };
    setLink(await sendRequest<Link>('POST', `/lnurl/${type}-links`, body));
  }

  return (
    <Panel title="LNURL" description="Creates a link for the app to pay, or a voucher for it to redeem.">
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
