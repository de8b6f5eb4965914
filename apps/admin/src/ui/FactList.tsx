import type { ReactNode } from 'react';
import { MissingValue } from './cells.tsx';
import classes from './FactList.module.css';

/** One fact on each line, for a narrow panel. */
export function FactList({ children }: { children: ReactNode }): ReactNode {
  return <dl className={classes.list}>{children}</dl>;
}

/** Facts side by side, for a wide panel. */
export function FactRow({ children }: { children: ReactNode }): ReactNode {
  return <dl className={classes.row}>{children}</dl>;
}

export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children ?? <MissingValue />}</dd>
    </div>
  );
}
