import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen. After a deep link, with no history, it opens Home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
