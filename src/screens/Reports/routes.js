import PermanentQrCodeScreen from './PermanentQrCodeScreen';
import SellerReportScreen from './SellerReportScreen';

export default {
  PermanentQrCode: PermanentQrCodeScreen,
  SellerReport: SellerReportScreen,
};
