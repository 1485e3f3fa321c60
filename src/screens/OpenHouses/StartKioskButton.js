import Button from '../../components/ui/Button';
import useStartKiosk from '../Kiosk/useStartKiosk';

export default function StartKioskButton({ openHouse }) {
  const startKiosk = useStartKiosk();
  return <Button label="Start kiosk" icon="tablet-portrait-outline" onPress={() => startKiosk(openHouse, 'form')} />;
}
