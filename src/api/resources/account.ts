import type { CallOptions, Client } from '../client';
import type {
  Account,
  AccountUpdate,
  CodeInput,
  DeviceTokenInput,
  PasswordChange,
} from '../generated/schema';

export function createAccountResource(client: Client) {
  return {
    getAccount: () => client<Account>({ url: '/account' }),

    updateAccount: (data: AccountUpdate, options?: CallOptions) =>
      client<Account>({ method: 'PATCH', url: '/account', data, ...options }),

    deleteAccount: () => client({ method: 'DELETE', url: '/account', isBlocking: true }),

    changePassword: (data: PasswordChange) =>
      client({ method: 'PUT', url: '/account/password', data, isBlocking: true }),

    requestEmailVerification: () =>
      client({ method: 'POST', url: '/account/email-verification', isBlocking: true }),

    confirmEmailVerification: (data: CodeInput) =>
      client<Account>({
        method: 'POST',
        url: '/account/email-verification/confirm',
        data,
        isBlocking: true,
      }),

    putDeviceToken: (data: DeviceTokenInput) =>
      client({ method: 'PUT', url: '/device-token', data }),

    deleteDeviceToken: () => client({ method: 'DELETE', url: '/device-token' }),
  };
}
