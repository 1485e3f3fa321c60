import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

const DISMISS_BUTTONS = { back: { icon: 'arrow-back', label: 'Back' }, close: { icon: 'close', label: 'Close' } };

/** `variant` is `tab` (a large title), `back` or `close`. `children` is the one action. */
export default function Header({ title, subtitle, variant = 'back', children }) {
  const navigation = useNavigation();
  const isTab = variant === 'tab';

  return (
    <View style={[common.column, common.row, styles.header]}>
      {!isTab && <IconButton {...DISMISS_BUTTONS[variant]} onPress={() => navigation.goBack()} />}
      <View style={common.grow}>
        <AppText variant={isTab ? 'title' : 'header'} role="heading" numberOfLines={1} adjustsFontSizeToFit={isTab}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
});
