import { StyleSheet, View } from 'react-native';

import Card from './Card';
import { RADIUS, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

/** The outline of a list of cards that is loading. */
export default function Skeleton({ cardCount = 5, hasPhoto = false }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="progressbar" aria-label="Loading" accessible style={common.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={common.stack}>
          {hasPhoto && <View style={styles.photo} />}
          <View style={common.row}>
            {!hasPhoto && <View style={styles.avatar} />}
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    photo: { height: 150, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
    avatar: { width: 44, height: 44, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
    lines: { flex: 1, gap: SPACING.sm },
    line: { width: '70%', height: 12, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
    shortLine: { width: '45%' },
  });
