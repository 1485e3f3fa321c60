import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import STEPS from './steps';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

export default function TourCard({ stepIndex, onBack, onNext, onSkip }) {
  const styles = useThemedStyles(createStyles);
  const { title, message } = STEPS[stepIndex];
  const progress = `Step ${stepIndex + 1} of ${STEPS.length}`;
  const isLastStep = stepIndex === STEPS.length - 1;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${progress}. ${title}. ${message}`);
  }, [message, progress, title]);

  return (
    <Card role="dialog" aria-label="Tour" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} style={styles.scroller} contentContainerStyle={styles.text}>
        <AppText variant="section">{progress}</AppText>
        <AppText variant="header" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </ScrollView>
      <View style={common.compactRow}>
        <View style={styles.skipSlot}>
          {!isLastStep && <Button label="Skip tour" variant="text" onPress={onSkip} style={styles.skip} />}
        </View>
        {stepIndex > 0 && <Button label="Back" variant="plain" onPress={onBack} />}
        <Button label={isLastStep ? 'Done' : 'Next'} variant="tinted" onPress={onNext} />
      </View>
    </Card>
  );
}

const createStyles = ({ colors, isDark }) =>
  StyleSheet.create({
    card: {
      flexShrink: 1,
      gap: SPACING.md,
      padding: 18,
      backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
    },
    scroller: { flexGrow: 0 },
    text: { gap: 6 },
    skipSlot: { flex: 1, alignItems: 'flex-start' },
    skip: { paddingHorizontal: 0 },
  });
