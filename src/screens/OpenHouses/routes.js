import OpenHouseDetailScreen from './OpenHouseDetailScreen';
import OpenHouseEditorScreen from './OpenHouseEditorScreen';

export default {
  OpenHouseDetail: OpenHouseDetailScreen,
  OpenHouseEditor: OpenHouseEditorScreen,
};
