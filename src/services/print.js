import { printAsync } from 'expo-print';

export default {
  printHtml: (html) => printAsync({ html }),
};
