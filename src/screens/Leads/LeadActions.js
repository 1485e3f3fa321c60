import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import useSendToCrm from './useSendToCrm';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import { useAgent } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import useWrite from '../../hooks/useWrite';
import { getFullName } from '../../lib/text';
import { useTheme } from '../../styles/useTheme';

/** `saveNotes()` stores the notes being typed, and resolves to whether it could. */
export default function LeadActions({ visitor, hasOpenHouse, onMove, saveNotes }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { crmEmail } = useAgent();
  const { confirm, showToast } = useFeedback();
  const write = useWrite();
  const sendToCrm = useSendToCrm();
  const [runningAction, runAction] = useExclusiveAction();
  const isSending = runningAction === 'sendToCrm';

  async function sendWithNotes() {
    if (await saveNotes()) await sendToCrm(visitor.id);
    else showToast('Not sent: your notes couldn’t be saved.', 'danger');
  }

  async function deleteVisitor() {
    const isConfirmed = await confirm({
      title: `Delete ${getFullName(visitor)}?`,
      message: 'This deletes their sign-in, answers, notes and email history. It can’t be undone.',
      icon: 'trash-outline',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !(await write({ type: 'deleteVisitor', recordId: visitor.id }))) return;
    navigation.goBack();
    showToast('Lead deleted');
  }

  return (
    <>
      <SectionLabel label="Manage" />
      <RowGroup>
        {hasOpenHouse && (
          <ListRow
            icon="calendar-outline"
            label="Go to their open house"
            onPress={() => navigation.navigate('OpenHouseDetail', { openHouseId: visitor.openHouseId })}
          />
        )}
        <ListRow icon="swap-horizontal" label="Move to another open house" onPress={onMove} />
        {crmEmail ? (
          <ListRow
            icon="cloud-upload-outline"
            label="Send to CRM again"
            description="With your rating and notes"
            aria-busy={isSending}
            trailing={isSending ? <ActivityIndicator color={colors.accent} /> : null}
            onPress={() => runAction('sendToCrm', sendWithNotes)}
          />
        ) : null}
        <ListRow
          icon="trash-outline"
          tone="danger"
          label="Delete lead"
          trailing={null}
          onPress={() => runAction('delete', deleteVisitor)}
        />
      </RowGroup>
    </>
  );
}
