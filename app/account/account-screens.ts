import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { AccountRoutes } from '@/lib/account/account-routes';

const component = onDemand(async () => () => null);

export const accountScreens: ScreenTable<AccountRoutes> = {
  Subscribe: { path: 'subscribe', title: 'common.appName', component },
  SignIn: { path: 'sign-in', title: 'common.appName', component },
};
