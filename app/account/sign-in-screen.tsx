import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { SignInFlow } from '@/components/account/sign-in-flow';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const NO_WAY_BACK = { headerBackVisible: false, headerLeft: () => null };

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [stage, setStage] = useState<'form' | 'signedIn' | 'done'>('form');

  // Going back would lose the recovery code, which is shown only once.
  usePreventRemove(stage === 'signedIn', () => undefined);
  useEffect(() => {
    if (stage === 'signedIn') navigation.setOptions(NO_WAY_BACK);
    if (stage === 'done') navigation.goBack();
  }, [navigation, stage]);

  return <SignInFlow onSignedIn={() => setStage('signedIn')} onDone={() => setStage('done')} />;
}
