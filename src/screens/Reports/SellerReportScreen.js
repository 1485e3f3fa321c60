import SellerReportForm from './SellerReportForm';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import { useRecord } from '../../hooks/useRecords';

export default function SellerReportScreen({ route }) {
  const openHouse = useRecord('openHouses', route.params.openHouseId);
  return openHouse ? <SellerReportForm openHouse={openHouse} /> : <MissingRecordScreen noun="open house" />;
}
