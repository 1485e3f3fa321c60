import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export default {
  copyText: (text) => setStringAsync(text),
  // expo-sharing takes only local files, and Android's share sheet only a message.
  shareLink: (url, title) => Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title }),
  shareCsvFile: (uri) => shareAsync(uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
};
