import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function SettingsScreen() {
  return (
    <Screen>
      <Header variant="tab" title="Settings" />
    </Screen>
  );
}
