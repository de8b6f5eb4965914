export { GetHelpButton } from './GetHelpButton.tsx';
