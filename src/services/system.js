import { Linking } from 'react-native';

export default {
  openSettings: () => Linking.openSettings(),
  /** Opens an https:, tel:, sms: or mailto: address. Rejects when no app handles it. */
  openUrl: (url) => Linking.openURL(url),
};
