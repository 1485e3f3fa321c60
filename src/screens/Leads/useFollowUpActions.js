import { useNavigation } from '@react-navigation/native';

import useFeedback from '../../hooks/useFeedback';
import useWrite from '../../hooks/useWrite';
import { buildSkipWrites } from '../../lib/visitorFollowUp';

/** Returns `{ label, icon?, run }` for each `action` of describeVisitorFollowUp, and for `stop`. */
export default function useFollowUpActions(visitor, otherVisits) {
  const navigation = useNavigation();
  const write = useWrite();
  const { confirm } = useFeedback();

  const openEditor = () => navigation.navigate('LeadEditor', { visitorId: visitor.id });
  const sendFollowUp = () => write({ type: 'sendVisitorFollowUp', recordId: visitor.id });
  const setSkipped = (isSkipped) => write(...buildSkipWrites(visitor, otherVisits, isSkipped));

  async function recordConsent() {
    const isConfirmed = await confirm({
      title: `Did ${visitor.firstName} agree to email?`,
      message: 'It’s stored as consent given in person, with today’s date.',
      icon: 'mail-outline',
      confirmLabel: 'Yes, they agreed',
    });
    if (isConfirmed) await write({ type: 'patchVisitor', recordId: visitor.id, body: { consent: true } });
  }

  return {
    addEmail: { label: 'Add an email address', run: openEditor },
    correctEmail: { label: 'Correct the address', icon: 'create-outline', run: openEditor },
    recordConsent: { label: 'Record consent given in person', run: recordConsent },
    sendNow: { label: 'Send follow-up now', icon: 'paper-plane-outline', run: sendFollowUp },
    sendAgain: { label: 'Send follow-up again', icon: 'paper-plane-outline', run: sendFollowUp },
    stop: { label: 'Stop follow-up', run: () => setSkipped(true) },
    resume: { label: 'Resume follow-up', run: () => setSkipped(false) },
    upgrade: { label: 'See Premium', run: () => navigation.navigate('Paywall', { reason: 'followUp' }) },
    viewOpenHouse: {
      label: 'View open house',
      run: () => navigation.navigate('OpenHouseDetail', { openHouseId: visitor.openHouseId }),
    },
  };
}
