import { signUpOnPhone } from '@/__tests__/helpers/account';
import { openApp, pass } from '@/__tests__/helpers/app';
import { PASSWORD, type TestServer } from '@/__tests__/helpers/server';
import { Linking } from 'react-native';

import { addPlace } from './club';

/**
 * Signs the phone up as `me`, beside Ada and her public place. `arrange` acts for either before the
 * app opens, and gives the link that opens it.
 */
export async function openScene(server: TestServer, arrange, { pro = false } = {}) {
  const scene: any = {};
  const prepare = async () => {
    scene.network = await signUpOnPhone(server, { handle: 'mia', pro });
    const { body } = await server.post('/auth/signin', { handle: 'mia', password: PASSWORD });
    scene.me = { ...server.as(body.token), id: body.user.id };
    scene.ada = await server.signUp('ada');
    scene.place = await addPlace(scene.ada);
    scene.path = await arrange(scene);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`rime:/${scene.path}`);
  };
  await openApp({ prepare });
  await pass(1_000);
  return scene;
}
