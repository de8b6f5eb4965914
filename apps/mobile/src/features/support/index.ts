export { GetHelpButton } from './GetHelpButton.tsx';
export { HelpScreen } from './HelpScreen.tsx';
export { OfflineSupportInfo } from './OfflineSupportInfo.tsx';
export { useSupportInfo } from './use-support-info.ts';
