export { AtmImportPage } from './AtmImportPage.tsx';
export { AtmsPage } from './AtmsPage.tsx';
