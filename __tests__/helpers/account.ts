import { keepEntitlement } from '@/lib/billing/entitlement';
import { billing } from '@/lib/billing/billing-service';
import { signUp } from '@/lib/account/sign-in';

import { PASSWORD, type TestServer } from './server';

export const SERVER_URL = 'https://rime.test';

/** Points the phone's `fetch` at the real server. Set `online` to false to cut it off. */
export function connect(server: TestServer) {
  const network = { online: true, losesReplies: false };
  globalThis.fetch = async (url, init) => {
    if (!network.online) throw new TypeError('Network request failed');
    const reply = await server.fetch(url, init);
    if (network.losesReplies) throw new TypeError('Network request failed');
    return reply;
  };
  return network;
}

/** For `openApp`'s `prepare`: signs the phone up on the real server. */
export async function signUpOnPhone(server: TestServer, { handle = 'owner', pro = false } = {}) {
  const network = connect(server);
  await signUp(SERVER_URL, { handle, password: PASSWORD });
  if (pro) await keepEntitlement(() => billing.purchase('monthly'));
  return network;
}
