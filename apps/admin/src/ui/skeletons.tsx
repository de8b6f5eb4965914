import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel, PanelColumns } from './Panel.tsx';

const LINE_WIDTHS = ['72%', '48%', '86%', '60%', '40%'];

/** `index` varies the width, so that consecutive lines resemble text. */
export function LineSkeleton({ index }: { index: number }): ReactNode {
  return <Skeleton h={12} w={LINE_WIDTHS[index % LINE_WIDTHS.length]} display="inline-block" />;
}

export function TextSkeleton({ lineCount }: { lineCount: number }): ReactNode {
  return (
    <Stack gap="lg" py={4}>
      {Array.from({ length: lineCount }, (_, index) => (
        <LineSkeleton key={index} index={index} />
      ))}
    </Stack>
  );
}

export function PanelSkeleton({ lineCount }: { lineCount: number }): ReactNode {
  return (
    <Panel>
      <TextSkeleton lineCount={lineCount} />
    </Panel>
  );
}

export function ColumnsSkeleton(): ReactNode {
  return (
    <PanelColumns aside={<PanelSkeleton lineCount={6} />}>
      <PanelSkeleton lineCount={9} />
    </PanelColumns>
  );
}
