import { useMemo } from 'react';

import MessageHistory from './MessageHistory';
import useFollowUpActions from './useFollowUpActions';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import SectionLabel from '../../components/ui/SectionLabel';
import { useIsPremium } from '../../hooks/useAgent';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getHasBuyerAgent } from '../../lib/answers';
import { indexMessages } from '../../lib/emailHistory';
import { describeVisitorFollowUp } from '../../lib/visitorFollowUp';
import common from '../../styles/common';

export default function FollowUpSection({ visitor, otherVisits, records, timeZone }) {
  const now = useNow();
  const isPremium = useIsPremium();
  const suppressions = useCollection('suppressions');
  const actions = useFollowUpActions(visitor, otherVisits);
  const [, runAction] = useExclusiveAction();
  const isSendRequested = useSyncStatus(({ mutations }) =>
    mutations.some(
      ({ type, recordId, state }) => type === 'sendVisitorFollowUp' && recordId === visitor.id && state === 'pending',
    ),
  );
  const suppression = useMemo(
    () => suppressions && [...suppressions.values()].find(({ email }) => email === visitor.email),
    [suppressions, visitor.email],
  );

  const { messages, notice, action, canStop } = describeVisitorFollowUp({
    visitor,
    openHouse: records.openHouses.get(visitor.openHouseId),
    messageIndex: indexMessages(records.emailMessages),
    hasBuyerAgent: getHasBuyerAgent(visitor, records.questions),
    suppression,
    isPremium,
    isSendRequested,
    now,
  });

  function renderAction(name, variant) {
    const { label, icon, run } = actions[name];
    return <Button label={label} icon={icon} variant={variant} onPress={() => runAction(name, run)} />;
  }

  return (
    <>
      <SectionLabel label="Follow-up email" />
      <Card style={common.stack}>
        {messages.map((message, index) => (
          <MessageHistory
            key={message.id}
            message={message}
            timeZone={timeZone}
            now={now}
            hasDivider={index > 0}
            isRecipientShown={messages.length > 1 || message.recipient !== visitor.email}
          />
        ))}
        {messages.some((message) => message.sentAt && message.status !== 'bounced') && (
          <AppText variant="secondary">
            Some mail apps hide opens, so they may have read it more than this shows.
          </AppText>
        )}
        {notice ? <AppText color="textSecondary">{notice}</AppText> : null}
        {action && renderAction(action, 'tinted')}
        {canStop && renderAction('stop', 'plain')}
      </Card>
    </>
  );
}
