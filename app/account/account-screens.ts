import type { ScreenTable } from '@/app/navigation/screen-table';
import { onDemand } from '@/components/ui/on-demand';
import type { AccountRoutes } from '@/lib/account/account-routes';

export const accountScreens: ScreenTable<AccountRoutes> = {
  Subscribe: {
    path: 'subscribe',
    title: 'billing.title',
    component: onDemand(async () => (await import('./subscribe-screen')).SubscribeScreen),
  },
  SignIn: {
    path: 'sign-in',
    title: 'account.signIn',
    component: onDemand(async () => (await import('./sign-in-screen')).SignInScreen),
  },
  Account: {
    path: 'account',
    title: 'account.title',
    component: onDemand(async () => (await import('./account-screen')).AccountScreen),
  },
};
