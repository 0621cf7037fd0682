export const RETURN_TO = 'web';

/** In the same tab: browsers block a pop-up that opens after a network call. */
export async function openAuthorizationPage(url: string): Promise<void> {
  window.location.assign(url);
}
