import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Chip from '../../components/ui/Chip';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { QUESTION_TYPES } from '../../lib/questionSet';
import common from '../../styles/common';

const ANSWERED_MESSAGE =
  'Visitors have answered this question, so its answer type can’t change. To ask it another way, remove it and add a new one.';

/** The type is fixed for a question that has answers, and while the answers are loading. */
export default function QuestionTypePicker({ value, isAnswered, isLoading, onChange }) {
  const isLocked = isAnswered || isLoading;

  return (
    <View style={styles.field}>
      <AppText variant="label">Answer type</AppText>
      <View role="radiogroup" aria-label="Answer type" style={common.wrap}>
        {Object.entries(QUESTION_TYPES).map(([type, { label, icon }]) => (
          <Chip
            key={type}
            role="radio"
            label={label}
            icon={icon}
            isSelected={type === value}
            disabled={isLocked}
            onPress={() => onChange(type)}
            style={[styles.chip, isLocked && type !== value && common.dimmed]}
          />
        ))}
      </View>
      {isAnswered && <Banner icon="lock-closed" message={ANSWERED_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  chip: { flexGrow: 1, flexBasis: '45%', minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
});
