import { View } from 'react-native';

import AppText from '../../components/ui/AppText';
import { formatNumber } from '../../lib/text';

/** A count over its label. An undefined `count` is still loading. */
export default function Figure({ count, label, isOnBrand = false, style }) {
  const text = count === undefined ? '–' : formatNumber(count);

  return (
    <View accessible role="group" aria-label={`${text} ${label}`} style={style}>
      <AppText variant="figure" color={isOnBrand ? 'onPhoto' : 'text'}>
        {text}
      </AppText>
      <AppText variant="secondary" color={isOnBrand ? 'onPhotoSecondary' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}
