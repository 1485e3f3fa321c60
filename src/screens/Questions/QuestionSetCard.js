import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import RecordCard from '../../components/RecordCard';
import AppText from '../../components/ui/AppText';
import Icon from '../../components/ui/Icon';
import { useCollection } from '../../hooks/useRecords';
import { describeUsage, listOpenHousesUsing } from '../../lib/openHouseUsage';
import { QUESTION_TYPES } from '../../lib/questionSet';
import { formatCount, joinDetails } from '../../lib/text';
import common from '../../styles/common';

const EXCERPT_QUESTION_COUNT = 4;

export default memo(function QuestionSetCard({ questionSet }) {
  const { id, name, questions, syncState } = questionSet;
  const navigation = useNavigation();
  const openHouseCount = listOpenHousesUsing(useCollection('openHouses'), 'questionSetId', id).length;
  const hiddenCount = questions.length - EXCERPT_QUESTION_COUNT;

  return (
    <RecordCard
      icon="help-circle-outline"
      title={name}
      subtitle={joinDetails(formatCount(questions.length, 'question'), describeUsage(openHouseCount))}
      syncState={syncState}
      onPress={() => navigation.navigate('QuestionSetEditor', { questionSetId: id })}
    >
      {questions.slice(0, EXCERPT_QUESTION_COUNT).map((question) => (
        <View key={question.id} style={common.compactRow}>
          <Icon name={QUESTION_TYPES[question.type].icon} size={16} color="textSecondary" />
          <AppText numberOfLines={1} style={common.grow}>
            {question.label}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && <AppText variant="label">and {hiddenCount} more</AppText>}
    </RecordCard>
  );
});
