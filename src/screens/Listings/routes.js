import ListingDetailScreen from './ListingDetailScreen';
import ListingEditorScreen from './ListingEditorScreen';

export default { ListingDetail: ListingDetailScreen, ListingEditor: ListingEditorScreen };
