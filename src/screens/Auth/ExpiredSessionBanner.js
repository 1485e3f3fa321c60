import Banner from '../../components/ui/Banner';
import { useUnsentVisitorCount } from '../../hooks/useSyncStatus';
import { formatCount } from '../../lib/text';

const REASON = 'Your session ended, after a password change or a long time away.';

export default function ExpiredSessionBanner() {
  const visitorCount = useUnsentVisitorCount();

  if (visitorCount === 0) return <Banner message={`${REASON} Sign in to continue.`} />;
  const visitors = formatCount(visitorCount, 'visitor is', 'visitors are');
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={`${REASON} ${visitors} safe on this device, and will upload when you sign in to the same account.`}
    />
  );
}
