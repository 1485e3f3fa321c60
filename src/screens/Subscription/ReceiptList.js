import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import Skeleton from '../../components/ui/Skeleton';
import { useReceipts } from '../../hooks/useBilling';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { getProductName } from '../../lib/billing';
import { describeError } from '../../lib/errorMessages';
import { formatDate, getDeviceTimeZone } from '../../lib/time';

export default function ReceiptList() {
  const { data: receipts, error, refetch } = useReceipts();
  const isOnline = useIsOnline();
  const timeZone = getDeviceTimeZone();

  function renderContent() {
    if (receipts) {
      return (
        <RowGroup>
          {receipts.length === 0 && (
            <ListRow
              icon="receipt-outline"
              tone="neutral"
              label="No receipts yet"
              description="Each payment is listed here."
            />
          )}
          {receipts.map(({ id, productId, amount, purchasedAt, expiresAt }) => (
            <ListRow
              key={id}
              icon="receipt-outline"
              label={`${getProductName(productId)} plan`}
              description={`${formatDate(purchasedAt, timeZone)} – ${formatDate(expiresAt, timeZone)}`}
              trailing={<AppText variant="strong">{amount}</AppText>}
            />
          ))}
        </RowGroup>
      );
    }
    if (error) {
      return (
        <Banner tone="danger" message={`Receipts couldn’t be loaded. ${describeError(error)}`}>
          <Button variant="plain" label="Try again" onPress={() => refetch()} />
        </Banner>
      );
    }
    if (!isOnline) return <Banner icon="cloud-offline" message="Your receipts load when you’re back online." />;
    return <Skeleton cardCount={1} />;
  }

  return (
    <>
      <SectionLabel label="Receipts" />
      {renderContent()}
    </>
  );
}
