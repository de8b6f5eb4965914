export { AppLockGate } from './AppLockGate.tsx';
