import type { ReactElement } from 'react';

import { AccountDetails } from '@/components/account/account-details';
import { AccountRequired } from '@/components/account/account-required';

export function AccountScreen(): ReactElement {
  return (
    <AccountRequired>
      <AccountDetails />
    </AccountRequired>
  );
}
