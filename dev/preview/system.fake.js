export default {
  openSettings: async () => console.info('On a phone, this opens the system settings.'),
  openUrl: async (url) => void window.open(url),
};
