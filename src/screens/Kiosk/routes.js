import KioskPinScreen from './KioskPinScreen';

export default { KioskPin: KioskPinScreen };
