export { ChargeFlow } from './ChargeFlow.tsx';
