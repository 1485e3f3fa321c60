import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function ListingsScreen() {
  return (
    <Screen>
      <Header variant="tab" title="Listings" />
    </Screen>
  );
}
