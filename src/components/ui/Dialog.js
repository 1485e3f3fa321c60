import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import { RADIUS, SPACING } from '../../constants/theme';
import useBackHandler from '../../hooks/useBackHandler';
import { useThemedStyles } from '../../styles/useTheme';

/** Shown through useFeedback. It is a view, not a Modal, so it can follow or cover a sheet on iOS. */
export default function Dialog({ title, message, icon = 'help-circle-outline', tone = 'info', actions, onChoose }) {
  const styles = useThemedStyles(createStyles);
  const mainVariant = tone === 'danger' ? 'destructive' : 'solid';

  useBackHandler(onChoose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.overlay} accessibilityViewIsModal>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChoose()} style={StyleSheet.absoluteFill} />
      <View role="alertdialog" aria-label={title} testID="dialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <IconTile icon={icon} tone={tone} size={48} />
          <AppText variant="header" role="heading">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          <View style={styles.actions}>
            {actions.map(({ label, value, variant }, index) => (
              <Button
                key={label}
                label={label}
                variant={variant ?? (index === 0 ? mainVariant : 'plain')}
                onPress={() => onChoose(value)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    overlay: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xxl,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '90%',
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colors.cardOutline,
      backgroundColor: colors.surface,
    },
    content: { gap: SPACING.md, padding: SPACING.xl },
    actions: { gap: SPACING.sm, marginTop: SPACING.xs },
  });
