import type { CallOptions, Client } from '../client';
import type {
  Credentials,
  PasswordResetConfirmation,
  PasswordResetRequest,
  RefreshTokenInput,
  Session,
  SignUpInput,
} from '../generated/schema';

export function createAuthResource(client: Client) {
  return {
    signUp: (data: SignUpInput) =>
      client<Session>({ method: 'POST', url: '/auth/signup', data, isBlocking: true }),

    logIn: (data: Credentials) =>
      client<Session>({ method: 'POST', url: '/auth/login', data, isBlocking: true }),

    refreshSession: (data: RefreshTokenInput, options?: CallOptions) =>
      client<Session>({ method: 'POST', url: '/auth/refresh', data, ...options }),

    logOut: (data: RefreshTokenInput, options?: CallOptions) =>
      client({ method: 'POST', url: '/auth/logout', data, ...options }),

    requestPasswordReset: (data: PasswordResetRequest) =>
      client({ method: 'POST', url: '/auth/password-reset', data, isBlocking: true }),

    confirmPasswordReset: (data: PasswordResetConfirmation) =>
      client<Session>({
        method: 'POST',
        url: '/auth/password-reset/confirm',
        data,
        isBlocking: true,
      }),
  };
}

export type AuthResource = ReturnType<typeof createAuthResource>;
