import type { ReactElement } from 'react';

import { SignInFlow } from '@/components/account/sign-in-flow';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  return <SignInFlow onDone={navigation.goBack} />;
}
