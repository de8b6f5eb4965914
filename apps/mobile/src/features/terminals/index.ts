export { AssignTerminalScreen } from './AssignTerminalScreen.tsx';
export { TerminalActionsScreen } from './TerminalActionsScreen.tsx';
export { TerminalNameScreen } from './TerminalNameScreen.tsx';
export { TerminalBadge, TerminalRow } from './TerminalRow.tsx';
export { TerminalsScreen } from './TerminalsScreen.tsx';
export { TerminalsSection } from './TerminalsSection.tsx';
