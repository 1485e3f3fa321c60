import useFeedback from './useFeedback';
import { useServices } from './useRuntime';

/** Returns `openLink`, `copyLink` and `shareLink` for `url`. Each tells the user when it fails. */
export default function useLinkActions(url, title) {
  const { share, system } = useServices();
  const { showToast } = useFeedback();

  const reportFailure = (verb) => (error) => {
    console.warn(`The link action "${verb}" failed`, error);
    showToast(`Couldn’t ${verb} the link. Please try again.`, 'danger');
  };

  return {
    openLink: () => system.openUrl(url).catch(reportFailure('open')),
    copyLink: () => share.copyText(url).then(() => showToast('Link copied'), reportFailure('copy')),
    shareLink: () => share.shareLink(url, title).catch(reportFailure('share')),
  };
}
