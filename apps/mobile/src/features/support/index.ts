export { GetHelpButton } from './GetHelpButton.tsx';
export { HelpScreen } from './HelpScreen.tsx';
export { useSupportInfo } from './use-support-info.ts';
