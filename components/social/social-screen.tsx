import type { ComponentType, ReactElement } from 'react';

import { AccountRequired } from '@/components/account/account-required';

/** A screen that is not mounted, and so reads nothing, until someone is signed in. */
export function socialScreen(Content: ComponentType): () => ReactElement {
  return function SocialScreen() {
    return (
      <AccountRequired>
        <Content />
      </AccountRequired>
    );
  };
}
