import { openAuthSessionAsync } from 'expo-web-browser';

/** `redirectUri` is the address, without a query or fragment, at which the browser returns to the app. */
export function createBrowserAuthentication(redirectUri) {
  return {
    redirectUri,
    /** Resolves to the address at which the flow ended, or to null when the user closed the browser. */
    async openAuthorization(url) {
      const result = await openAuthSessionAsync(url, redirectUri);
      return result.type === 'success' ? result.url : null;
    },
  };
}

export default createBrowserAuthentication('doorbook://auth');
