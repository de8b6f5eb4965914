export { OperatorsPage } from './OperatorsPage.tsx';
export { useOperators } from './use-operators.ts';
