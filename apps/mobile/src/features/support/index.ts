export { GetHelpButton } from './GetHelpButton.tsx';
export { HelpScreen } from './HelpScreen.tsx';
export { OfflineSupportInfo } from './OfflineSupportInfo.tsx';
export { useHelpHeaderButton } from './use-help-header-button.ts';
export { useSupportInfo } from './use-support-info.ts';
