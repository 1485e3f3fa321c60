import Banner from '../../components/ui/Banner';

const PENDING_MESSAGE =
  'Your purchase went through and is saved on this device. Your plan updates by itself once Doorbook confirms it.';

/** Shows the state of `purchases`, the result of usePurchases. */
export default function PurchaseNotice({ purchases: { isPending, isOnline, notice } }) {
  if (isPending) return <Banner tone="warning" icon="time" message={PENDING_MESSAGE} />;
  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-offline" message="You’re offline. Connect to buy or restore a plan." />;
  }
  return notice ? <Banner {...notice} /> : null;
}
