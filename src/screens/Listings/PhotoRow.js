import { selectionAsync } from 'expo-haptics';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import PhotoUploadStatus from './PhotoUploadStatus';
import PhotoImage from '../../components/PhotoImage';
import ReorderHandle from '../../components/ReorderHandle';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import IconButton from '../../components/ui/IconButton';
import { RADIUS, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const NARROW_SCREEN_WIDTH = 360;

export default function PhotoRow({ photo, photoCount, upload, isDragged, onDrag, onMove, onSetCover, onRemove }) {
  const styles = useThemedStyles(createStyles);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const { position, isCover } = photo;
  const name = `photo ${position + 1}`;

  function renderStatus() {
    if (upload) return <PhotoUploadStatus upload={upload} name={name} />;
    if (isCover) return <Badge label="Cover" style={styles.badge} />;
    return <AppText variant="secondary">Photo {position + 1}</AppText>;
  }

  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <ReorderHandle
        label={`Reorder ${name}`}
        onDrag={onDrag}
        onMoveUp={position > 0 ? () => onMove(position - 1) : undefined}
        onMoveDown={position < photoCount - 1 ? () => onMove(position + 1) : undefined}
      />
      <PhotoImage photo={photo} size="thumbnail" style={[styles.photo, isNarrow && styles.narrowPhoto]} />
      <View style={[common.grow, styles.status]}>{renderStatus()}</View>
      <IconButton
        icon={isCover ? 'star' : 'star-outline'}
        label={isCover ? `Cover: ${name}` : `Make ${name} the cover`}
        variant="bare"
        color={isCover ? 'rating' : undefined}
        onPress={() => {
          selectionAsync();
          onSetCover();
        }}
      />
      <IconButton icon="trash-outline" label={`Remove ${name}`} variant="bare" onPress={onRemove} />
    </View>
  );
}

const createStyles = ({ colors, cardShadow }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: 5,
      paddingRight: SPACING.xs,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.cardOutline,
      backgroundColor: colors.surface,
    },
    dragged: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted, boxShadow: cardShadow },
    photo: { width: 88, height: 60, borderRadius: RADIUS.tile },
    narrowPhoto: { width: 60 },
    status: { gap: SPACING.xs, marginLeft: SPACING.md },
    badge: { alignSelf: 'flex-start' },
  });
