import { StyleSheet, useWindowDimensions, View } from 'react-native';

import RatingInput from './RatingInput';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import { SPACING } from '../../constants/theme';
import useFeedback from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { listContactLinks } from '../../lib/leadSummary';
import { formatPhone } from '../../lib/phone';
import { getFullName, joinDetails } from '../../lib/text';
import common from '../../styles/common';

// Below this width, the avatar would break an ordinary email address across lines.
const AVATAR_MIN_WIDTH = 360;

export default function ContactCard({ visitor }) {
  const { share, system } = useServices();
  const { showToast } = useFeedback();
  const { width } = useWindowDimensions();
  const write = useWrite();
  const { email, phoneE164 } = visitor;
  const phone = phoneE164 && formatPhone(phoneE164);
  const consentText = email && (visitor.consent ? 'agreed to email' : 'hasn’t agreed to email');

  async function openLink({ url, address, fallbackMessage }) {
    try {
      await system.openUrl(url);
    } catch {
      await share.copyText(address);
      showToast(fallbackMessage, 'info');
    }
  }

  return (
    <Card style={styles.card}>
      <View style={common.row}>
        {width >= AVATAR_MIN_WIDTH && <Avatar name={getFullName(visitor)} size={56} />}
        <View style={common.grow}>
          <AppText variant="strong" selectable>
            {email || phone || 'No contact details'}
          </AppText>
          <AppText variant="secondary" selectable>
            {email ? joinDetails(phone, consentText) : 'No email address'}
          </AppText>
        </View>
      </View>
      <View style={common.wrap}>
        {listContactLinks(visitor).map((link) => (
          <Button
            key={link.label}
            label={link.label}
            icon={link.icon}
            variant="tinted"
            onPress={() => openLink(link)}
            style={styles.link}
          />
        ))}
      </View>
      <Divider />
      <View style={styles.rating}>
        <AppText variant="strong">Interest</AppText>
        <RatingInput
          rating={visitor.rating}
          onChange={(rating) => write({ type: 'patchVisitor', recordId: visitor.id, body: { rating } })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
  link: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
  },
});
