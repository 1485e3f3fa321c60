import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';

export default function WelcomeScreen() {
  return (
    <Screen>
      <Header variant="tab" title="Doorbook" />
    </Screen>
  );
}
