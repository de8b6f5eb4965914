export { generateTotpSecret, hashPassword } from './credentials.ts';
