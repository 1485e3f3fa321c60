import { View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import common from '../../styles/common';

/** An icon beside a title and a message. `children` go under them. */
export default function StatusCard({ icon, tone, title, message, children }) {
  return (
    <Card style={common.stack}>
      <View accessible aria-live="polite" style={common.row}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={common.grow}>
          <AppText variant="strong">{title}</AppText>
          {message ? <AppText variant="secondary">{message}</AppText> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
