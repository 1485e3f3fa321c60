import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import useOpenHouseActions from './useOpenHouseActions';
import ActionSheet from '../../components/ui/ActionSheet';
import IconButton from '../../components/ui/IconButton';
import { canReopen, getOpenHouseStatus } from '../../lib/openHouse';

export default function OpenHouseMenu({ openHouse, title, hasVisitors, now }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { endOpenHouse, reopenOpenHouse, deleteOpenHouse } = useOpenHouseActions(openHouse);
  const isLive = getOpenHouseStatus(openHouse, now) === 'live';
  const { id } = openHouse;

  const actions = [
    {
      icon: 'create-outline',
      label: 'Edit',
      onPress: () => navigation.navigate('OpenHouseEditor', { openHouseId: id }),
    },
    isLive && endOpenHouse && { icon: 'flag-outline', label: 'End open house', onPress: endOpenHouse },
    canReopen(openHouse, now) && { icon: 'refresh', label: 'Reopen', onPress: reopenOpenHouse },
    {
      icon: 'copy-outline',
      label: 'Duplicate',
      onPress: () => navigation.navigate('OpenHouseEditor', { duplicateOfId: id }),
    },
    hasVisitors && {
      icon: 'share-outline',
      label: 'Export leads',
      onPress: () => navigation.navigate('Export', { openHouseIds: [id] }),
    },
    { icon: 'trash-outline', label: 'Delete', tone: 'danger', onPress: deleteOpenHouse },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      <ActionSheet isVisible={isOpen} title={title} actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
