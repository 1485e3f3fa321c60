import QRCode from 'qrcode';

import { useAgent } from './useAgent';
import useExclusiveAction from './useExclusiveAction';
import useFeedback from './useFeedback';
import { useServices, useSyncEngine } from './useRuntime';
import { arrangePhotos } from '../lib/listing';
import { buildSignHtml } from '../lib/sign';

/** Returns `printSign({ url, listing? })`. Without a listing it prints the agent's permanent sign. */
export default function usePrintSign() {
  const { apiUrl, fileStore, print } = useServices();
  const engine = useSyncEngine();
  const agent = useAgent();
  const { showToast } = useFeedback();
  const [, runAction] = useExclusiveAction();

  /** The print renderer cannot read the app's files, so a photo on the device goes in as a data URI. */
  async function loadCoverUri(listing) {
    const photos = [...engine.getView('photos').values()].filter((photo) => photo.listingId === listing.id);
    const cover = arrangePhotos(listing, photos).find((photo) => photo.isCover);
    if (cover && fileStore.getPhotoUri(cover.id)) return fileStore.readPhotoDataUri(cover.id);
    if (!cover?.storagePath) return undefined;
    const url = `${apiUrl}/media/${cover.storagePath}`;
    return engine.getStatus().isOnline ? url : print.readCachedImage(url.replace('large.jpg', 'medium.jpg'));
  }

  async function printSign({ url, listing }) {
    try {
      const qrCodeSvg = await QRCode.toString(url, { type: 'svg', margin: 0, errorCorrectionLevel: 'Q' });
      const photoUri = listing && (await loadCoverUri(listing));
      await print.printHtml(buildSignHtml({ url, qrCodeSvg, agent, listing, photoUri }));
    } catch (error) {
      console.warn('Printing the sign failed', error);
      showToast('The sign couldn’t be printed. Please try again.', 'danger');
    }
  }

  return (sign) => runAction('print', () => printSign(sign));
}
