export { PausesPage } from './PausesPage.tsx';
