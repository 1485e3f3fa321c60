import { Pressable, StyleSheet, View } from 'react-native';

import ReorderHandle from '../../components/ReorderHandle';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import { SPACING } from '../../constants/theme';
import { describeQuestionType } from '../../lib/questionSet';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

export default function QuestionRow({ question, isDragging, onEdit, onOpenMenu, ...handleProps }) {
  const styles = useThemedStyles(createStyles);
  const { label, required } = question;
  const typeDescription = describeQuestionType(question);

  return (
    <View style={styles.cell}>
      <Card style={[styles.card, isDragging && styles.dragging]}>
        <ReorderHandle label={`Reorder ${label}`} {...handleProps} />
        <Pressable
          role="button"
          aria-label={`Edit ${label}, ${typeDescription}, ${required ? 'required' : 'optional'}`}
          onPress={onEdit}
          style={({ pressed }) => [common.grow, styles.content, pressed && common.dimmed]}
        >
          <AppText variant="strong" numberOfLines={3}>
            {label}
          </AppText>
          <View style={styles.details}>
            <AppText variant="secondary">{typeDescription}</AppText>
            {required && <Badge label="Required" />}
          </View>
        </Pressable>
        <IconButton icon="ellipsis-horizontal" label={`More for ${label}`} variant="bare" onPress={onOpenMenu} />
      </Card>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: { paddingBottom: SPACING.sm },
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingHorizontal: SPACING.xs },
    dragging: { borderColor: colors.primary },
    content: { gap: 2, paddingVertical: SPACING.md },
    details: { minHeight: 24, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  });
