export { AssignTerminalScreen } from './AssignTerminalScreen.tsx';
export { TerminalActionsScreen } from './TerminalActionsScreen.tsx';
export { TerminalBadge } from './TerminalBadge.tsx';
export { TerminalNameScreen } from './TerminalNameScreen.tsx';
export { TerminalsScreen } from './TerminalsScreen.tsx';
export { TerminalsSection } from './TerminalsSection.tsx';
