import { ERROR_STATUSES } from '@/core/api/errors';
import { useProfile, type Profile } from '@/lib/profiles/active-profile';
import { updateProfile } from '@/lib/profiles/update-profile';

import { RefusedError } from './api-errors';
import { sendRequest, type Method, type RequestOptions } from './send-request';
import { readToken } from './token-store';

type Options = RequestOptions & {
  /** Whose call it is, for work that may outlast a change of user. By default, the active one's. */
  profile?: Pick<Profile, 'id' | 'serverUrl'>;
};

/**
 * Calls the API as the signed-in user, with a path such as `/friends/feed`. It rejects with
 * `RefusedError` or `UnreachableError`. A 401 also signs the user out, which opens sign-in.
 */
export async function callApi<Reply = void>(
  method: Method,
  path: string,
  { profile = useProfile.getState(), ...options }: Options = {},
): Promise<Reply> {
  const { id, serverUrl } = profile;
  const token = serverUrl ? await readToken(id) : null;
  try {
    if (!serverUrl || !token) {
      throw new RefusedError(ERROR_STATUSES.unauthorized, { code: 'unauthorized' });
    }
    return await sendRequest<Reply>({ serverUrl, token }, method, path, options);
  } catch (error) {
    const isTokenRefused = error instanceof RefusedError && error.code === 'unauthorized';
    // A late refusal of an old token must not undo a new sign-in.
    if (isTokenRefused && serverUrl && token === (await readToken(id))) {
      await updateProfile(id, { signedIn: false });
    }
    throw error;
  }
}
