import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

const HIGHLIGHT_HEIGHT = 300;

/** The lit background, with the top and side safe areas. Scrolling content handles the bottom one. */
export default function Screen({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = `highlight${useId().replace(/\W/g, '')}`;

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      style={[common.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Svg
        width="100%"
        height={HIGHLIGHT_HEIGHT}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={styles.highlight}
        aria-hidden
      >
        <Defs>
          <RadialGradient id={gradientId} cx={60} cy={-15} r={95} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.backgroundHighlight} stopOpacity={0.28} />
            <Stop offset={1} stopColor={colors.backgroundHighlight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
