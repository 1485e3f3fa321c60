import SupportCard from './SupportCard';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Skeleton from '../../components/ui/Skeleton';
import { usePlans } from '../../hooks/useBilling';

/** Renders `children({ annual, monthly })` once the store has answered, and otherwise says why it has not. */
export default function StorePlans({ children }) {
  const { data: plans, error, refetch } = usePlans();

  if (plans) return children(plans);
  if (!error) return <Skeleton cardCount={2} />;
  if (error.code === 'purchases_unavailable') return <SupportCard />;
  return (
    <Banner tone="danger" message="The store’s prices couldn’t be loaded. Check your connection.">
      <Button variant="plain" label="Try again" onPress={() => refetch()} />
    </Banner>
  );
}
