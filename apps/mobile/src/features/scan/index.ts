export { Scanner } from './Scanner.tsx';
export { ScanScreen } from './ScanScreen.tsx';
