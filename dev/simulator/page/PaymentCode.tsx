import { Button, Code, CopyButton, Group, Image, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { toDataURL } from 'qrcode';
import type { ReactNode } from 'react';

/** An invoice or address, for a phone to scan or the preview to paste. */
export function PaymentCode({ text }: { text: string }): ReactNode {
  const { data: imageUrl } = useQuery({ queryKey: ['qrCode', text], queryFn: () => toDataURL(text) });
  return (
    <Group wrap="nowrap" align="start">
      <Image src={imageUrl} alt="QR code" w={200} flex="none" />
      <Stack gap="xs" align="start">
        <Code style={{ overflowWrap: 'anywhere' }}>{text}</Code>
        <CopyButton value={text}>
          {({ copied, copy }) => (
            <Button variant="light" onClick={copy}>
              {copied ? 'Copied' : 'Copy'}
            </Button>
          )}
        </CopyButton>
      </Stack>
    </Group>
  );
}
