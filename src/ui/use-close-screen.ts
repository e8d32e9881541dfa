import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves the current route, and does nothing once the route is left. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen(): void {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  };
}
