import { router, type Href } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const RETURN_LINK = 'cyclingweathergear://authorized';

export const RETURN_TO: 'app' | 'web' = 'app';

export async function openAuthorizationPage(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, RETURN_LINK);
  // Android also hands the link to the router. iOS gives it only to this call.
  if (result.type === 'success' && Platform.OS === 'ios') {
    router.push(result.url.replace(RETURN_LINK, '/authorized') as Href);
  }
}
