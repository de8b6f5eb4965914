import type { User, UsernameRequest } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface UsersClient {
  getUser: () => Promise<User>;
  changeUsername: (body: UsernameRequest) => Promise<User>;
}

export function createUsersClient(sendRequest: SendRequest): UsersClient {
  return {
    getUser: () => sendRequest('GET', '/me'),
    changeUsername: (body) => sendRequest('PUT', '/me/username', { body }),
  };
}
