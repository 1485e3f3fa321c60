const CLOSE_POLL_INTERVAL_MS = 200;

/** Opens the provider in a popup. dev/public/authorized.html posts back the address at which the flow ended. */
export function createFakeBrowserAuthentication() {
  return {
    redirectUri: `${location.origin}/authorized.html`,
    openAuthorization: (url) =>
      new Promise((resolve) => {
        const popup = window.open(url, '_blank', 'popup,width=440,height=620');
        if (!popup) throw new Error('The browser blocked the authorization popup');
        const closeTimer = setInterval(() => popup.closed && finishAuthorization(null), CLOSE_POLL_INTERVAL_MS);

        function handleMessage({ source, origin, data }) {
          if (source === popup && origin === location.origin) finishAuthorization(data);
        }

        function finishAuthorization(finalUrl) {
          clearInterval(closeTimer);
          window.removeEventListener('message', handleMessage);
          popup.close();
          resolve(finalUrl);
        }

        window.addEventListener('message', handleMessage);
      }),
  };
}
