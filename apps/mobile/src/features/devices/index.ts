export { DevicesScreen } from './DevicesScreen.tsx';
export { useDevices, useRefreshDevices } from './queries.ts';
