import type { ReactNode } from 'react';
import { ResultIcon } from './ResultIcon.tsx';

export function SuccessIcon(): ReactNode {
  return <ResultIcon result="success" />;
}
