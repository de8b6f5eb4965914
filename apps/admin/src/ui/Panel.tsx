import { Box, Group, Title } from '@mantine/core';
import { type ReactNode, useId } from 'react';
import classes from './Panel.module.css';

interface PanelProps {
  title?: string;
  actions?: ReactNode;
  /** Omits the padding, for content that reaches the edges, such as a table. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Panel({ title, actions, isFlush = false, children }: PanelProps): ReactNode {
  const titleId = useId();
  return (
    <section className={classes.panel} aria-labelledby={title && titleId}>
      {title && (
        <Group className={classes.header} justify="space-between" gap="xs">
          <Title order={2} id={titleId}>
            {title}
          </Title>
          <Group gap="xs">{actions}</Group>
        </Group>
      )}
      <Box p={isFlush ? 0 : 'lg'}>{children}</Box>
    </section>
  );
}

/** The last row of a flush panel. */
export function PanelFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group className={classes.footer} justify="space-between">
      {children}
    </Group>
  );
}

/** A shaded box that sets a quotation or a summary apart within a panel or a dialog. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.inset}>{children}</div>;
}

interface PanelColumnsProps {
  aside: ReactNode;
  hasEqualHeights?: boolean;
  children: ReactNode;
}

/** A wide column of panels, and a narrow one that moves below it in a small window. */
export function PanelColumns({ aside, hasEqualHeights, children }: PanelColumnsProps): ReactNode {
  return (
    <div className={classes.columns} style={{ alignItems: hasEqualHeights ? 'stretch' : 'start' }}>
      <div>{children}</div>
      <div>{aside}</div>
    </div>
  );
}
