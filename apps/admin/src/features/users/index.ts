export { UserPage } from './UserPage.tsx';
export { UserSearchPage } from './UserSearchPage.tsx';
