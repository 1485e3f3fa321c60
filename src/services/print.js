import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { printAsync } from 'expo-print';

// iOS rejects with this code when the user closes the print options. Android resolves.
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export default {
  /** Opens the system's print dialog. It also resolves when the user cancels. */
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (error.code !== CANCELLED_CODE) throw error;
    }
  },

  /** Resolves to the JPEG at `url` as a data URI, or to undefined when the image cache does not hold it. */
  async readCachedImage(url) {
    const path = await Image.getCachePathAsync(url);
    return path ? `data:image/jpeg;base64,${await new File(`file://${path}`).base64()}` : undefined;
  },
};
