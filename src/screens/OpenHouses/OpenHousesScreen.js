import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function OpenHousesScreen() {
  return (
    <Screen>
      <Header variant="tab" title="Open Houses" />
    </Screen>
  );
}
