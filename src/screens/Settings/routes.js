import CrmConnectionScreen from './CrmConnectionScreen';
import ProfileScreen from './ProfileScreen';
import SyncStatusScreen from './SyncStatusScreen';

export default { CrmConnection: CrmConnectionScreen, Profile: ProfileScreen, SyncStatus: SyncStatusScreen };
