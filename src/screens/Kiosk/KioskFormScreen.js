import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function KioskFormScreen() {
  return (
    <Screen>
      <Header variant="tab" title="Please sign in" />
    </Screen>
  );
}
