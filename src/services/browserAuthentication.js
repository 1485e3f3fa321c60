import { openAuthSessionAsync } from 'expo-web-browser';

const REDIRECT_URI = 'doorbook://auth';

export default {
  redirectUri: REDIRECT_URI,
  /** Resolves to the address at which the flow ended, or to null when the user closed the browser. */
  async openAuthorization(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
