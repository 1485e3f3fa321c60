import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import EmailListingCard from './EmailListingCard';
import AgentAvatar from '../../components/AgentAvatar';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import { SPACING } from '../../constants/theme';
import { useAgent } from '../../hooks/useAgent';
import { useCollection } from '../../hooks/useRecords';
import { getStreet } from '../../lib/listing';
import { formatPhone } from '../../lib/phone';
import { expandPlaceholders } from '../../lib/placeholders';
import { cleanLine, cleanMultiline } from '../../lib/text';
import { compareNewestFirst } from '../../lib/time';
import common from '../../styles/common';

// The values of the server's test email, in server/internal/service/sample_email.go.
const SAMPLE_FIRST_NAME = 'Maya';
const SAMPLE_LISTING = { address: '123 Sample Street, Springfield' };

/** Follows the layout of server/internal/email/templates/follow_up.html, about the agent's newest listing. */
export default function EmailPreview({ subject, body }) {
  const agent = useAgent();
  const listings = useCollection('listings');
  const listing = useMemo(() => [...listings.values()].sort(compareNewestFirst)[0] ?? SAMPLE_LISTING, [listings]);
  const values = { firstName: SAMPLE_FIRST_NAME, address: listing.address, agentName: agent.name };
  const expandedSubject = expandPlaceholders(cleanLine(subject), values);
  const expandedBody = expandPlaceholders(cleanMultiline(body), values).replace(/\n\s*\n/g, '\n\n');

  return (
    <Card style={styles.card}>
      <AppText variant="header" color={expandedSubject ? 'text' : 'textPlaceholder'}>
        {expandedSubject || 'Your subject'}
      </AppText>
      <View style={common.row}>
        <AgentAvatar size={36} />
        <View style={common.grow}>
          <AppText variant="strong" numberOfLines={1}>
            {agent.name} via Doorbook
          </AppText>
          <AppText variant="secondary">to {SAMPLE_FIRST_NAME}</AppText>
        </View>
      </View>
      <Divider />
      <AppText color={expandedBody ? 'text' : 'textPlaceholder'}>
        {expandedBody || 'Your message appears here as you type.'}
      </AppText>
      <EmailListingCard listing={listing} />
      <View style={styles.signature}>
        {agent.photoUrl ? <AgentAvatar size={56} /> : null}
        <View style={common.grow}>
          <AppText variant="strong">{agent.name}</AppText>
          {agent.brokerage ? <AppText variant="secondary">{agent.brokerage}</AppText> : null}
          {agent.phoneE164 ? (
            <AppText variant="secondary" color="accent">
              {formatPhone(agent.phoneE164)}
            </AppText>
          ) : null}
          <AppText variant="secondary" color="accent">
            {agent.replyToEmail || agent.email}
          </AppText>
          {agent.licenseNumber ? <AppText variant="secondary">License {agent.licenseNumber}</AppText> : null}
        </View>
      </View>
      <Divider />
      <View>
        <AppText variant="secondary">
          You’re getting this email because you signed in at the open house at {getStreet(listing)}.
        </AppText>
        {agent.officeAddress ? <AppText variant="secondary">{agent.officeAddress}</AppText> : null}
        <AppText variant="secondary" style={styles.link}>
          Unsubscribe
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SPACING.lg },
  signature: { flexDirection: 'row', gap: SPACING.md },
  link: { marginTop: SPACING.xs, textDecorationLine: 'underline' },
});
