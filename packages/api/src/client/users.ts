import type { PersonalDetails, PhoneChange, SignInCodeRequest, User, UsernameRequest } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface UsersClient {
  getUser: () => Promise<User>;
  changeUsername: (body: UsernameRequest) => Promise<User>;
  getPersonalDetails: () => Promise<PersonalDetails>;
  /** Sends the code for `changePhone` to the new number. */
  requestPhoneChangeCode: (body: SignInCodeRequest) => Promise<void>;
  /** Checks the authorization first, so a wrong PIN does not consume the code. */
  changePhone: (body: PhoneChange) => Promise<User>;
}

export function createUsersClient(sendRequest: SendRequest): UsersClient {
  return {
    getUser: () => sendRequest('GET', '/me'),
    changeUsername: (body) => sendRequest('PUT', '/me/username', { body }),
    getPersonalDetails: () => sendRequest('GET', '/me/details'),
    requestPhoneChangeCode: (body) => sendRequest('POST', '/me/phone/code', { body }),
    changePhone: (body) => sendRequest('PUT', '/me/phone', { body }),
  };
}
