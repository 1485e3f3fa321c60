import Slideshow from './Slideshow';
import useKiosk from './useKiosk';

export default function KioskSlideshowScreen({ navigation }) {
  const { openHouse, qrCodeProblem } = useKiosk();
  const publicToken = qrCodeProblem ? undefined : openHouse.publicToken;

  return (
    <Slideshow
      openHouse={{ ...openHouse, publicToken }}
      onSignIn={() => navigation.navigate('KioskForm')}
      onExit={() => navigation.navigate('KioskExit')}
    />
  );
}
