const TOKENS_KEY = 'doorbook.tokens';

/** Keeps the session's `{ agentId, accessToken, refreshToken }` in memory and in secure storage. */
export function createTokenStore(secureStorage) {
  let tokens = null;

  return {
    getTokens: () => tokens,
    async loadTokens() {
      tokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY));
      return tokens;
    },
    async saveTokens({ agent, accessToken, refreshToken }) {
      const newTokens = { agentId: agent.id, accessToken, refreshToken };
      // Store first: using the new refresh token revokes the stored one.
      await secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens));
      tokens = newTokens;
    },
    /** Uses `accessToken` until the next launch, and keeps the stored refresh token. */
    setAccessToken(accessToken) {
      tokens = tokens && { ...tokens, accessToken };
    },
    async clearTokens() {
      tokens = null;
      await secureStorage.removeItem(TOKENS_KEY);
    },
  };
}
