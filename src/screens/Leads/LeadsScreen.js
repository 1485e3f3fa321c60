import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function LeadsScreen() {
  return (
    <Screen>
      <Header variant="tab" title="Leads" />
    </Screen>
  );
}
