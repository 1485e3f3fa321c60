import { useServices } from '../../hooks/useRuntime';
import { computeCodeChallenge, generateCodeVerifier } from '../../lib/pkce';

/**
 * Returns `authorize(providerId)`, which shows the provider's prompt.
 * It resolves to `{ code, codeVerifier }`, or to null when the user cancels.
 */
export default function useAuthorization() {
  const { apiUrl, browserAuthentication } = useServices();

  return async function authorize(providerId) {
    const codeVerifier = generateCodeVerifier();
    const query = new URLSearchParams({
      codeChallenge: await computeCodeChallenge(codeVerifier),
      redirectUri: browserAuthentication.redirectUri,
    });
    const finalUrl = await browserAuthentication.openAuthorization(`${apiUrl}/auth/${providerId}/start?${query}`);
    if (!finalUrl) return null;

    const { searchParams } = new URL(finalUrl);
    if (searchParams.get('error') === 'cancelled') return null;
    if (!searchParams.has('code')) {
      throw Object.assign(new Error(`The ${providerId} redirect has no code`), { code: 'authorization_failed' });
    }
    return { code: searchParams.get('code'), codeVerifier };
  };
}
