import ExportScreen from './ExportScreen';
import LeadDetailScreen from './LeadDetailScreen';
import LeadEditorScreen from './LeadEditorScreen';

export default { LeadDetail: LeadDetailScreen, LeadEditor: LeadEditorScreen, Export: ExportScreen };
