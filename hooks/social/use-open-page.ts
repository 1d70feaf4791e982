import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Opens a page of the Friends tab from a form or another tab, closing any form on the way. */
export function useOpenPage(): (screen: 'Group' | 'Event', id: string) => void {
  const navigation = useAppNavigation();
  return (screen, id) =>
    navigation.popTo('Tabs', {
      screen: 'FriendsTab',
      params: { screen, params: { id }, initial: false },
    });
}
