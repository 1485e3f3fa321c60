import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import PlaceholderText from './PlaceholderText';
import RecordCard from '../../components/RecordCard';
import AppText from '../../components/ui/AppText';
import { useCollection } from '../../hooks/useRecords';
import { getTemplateName } from '../../lib/emailTemplate';
import { describeUsage, listOpenHousesUsing } from '../../lib/openHouseUsage';

export default memo(function EmailTemplateCard({ template }) {
  const navigation = useNavigation();
  const openHouseCount = listOpenHousesUsing(useCollection('openHouses'), 'templateId', template.id).length;

  return (
    <RecordCard
      icon="mail-outline"
      title={getTemplateName(template)}
      subtitle={describeUsage(openHouseCount)}
      syncState={template.syncState}
      onPress={() => navigation.navigate('EmailTemplateEditor', { templateId: template.id })}
    >
      {template.name ? (
        <AppText variant="strong" numberOfLines={1}>
          <PlaceholderText text={template.subject} variant="strong" />
        </AppText>
      ) : null}
      <AppText color="textSecondary" numberOfLines={2}>
        <PlaceholderText text={template.body.replace(/\s+/g, ' ')} />
      </AppText>
    </RecordCard>
  );
});
