import { View } from 'react-native';

import Icon from './Icon';
import { RADIUS, TONES } from '../../constants/theme';
import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

export default function IconTile({ icon, tone = 'info', size = 36, isRound = false }) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'info' ? colors.tint : colors[TONES[tone].background];
  const borderRadius = isRound ? RADIUS.full : RADIUS.tile;

  return (
    <View style={[common.center, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].color} />
    </View>
  );
}
