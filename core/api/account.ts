export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;
export const DISPLAY_NAME_MAX_LENGTH = 40;

/** What other people see of someone. */
export type Person = { id: string; handle: string; displayName: string };

/** The reply of `GET /me` and `PUT /me`. Settings travel by sync. */
export type Me = Person & { isPro: boolean; createdAt: number };

/** `POST /auth/signin`. */
export type SignInRequest = { handle: string; password: string };
export type SignInReply = {
  token: string;
  user: Me;
  /** Differs once the server's database is a new one, in which earlier user ids mean nothing. */
  databaseId: string;
  serverTime: number;
};

/** The reply of `POST /auth/signup` and `POST /auth/recover`. */
export type SignUpReply = SignInReply & { recoveryCode: string };

/** `POST /auth/recover` sets a new password, signs out every phone and gives a new code. */
export type RecoverRequest = SignInRequest & { recoveryCode: string };

/** Handles are kept in lower case, and people often type them with an @ in front. */
export function normalHandle(typed: string): string {
  return typed.trim().replace(/^@/, '').toLowerCase();
}
