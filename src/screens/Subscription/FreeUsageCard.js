import { View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ProgressBar from '../../components/ui/ProgressBar';
import { FREE_OPEN_HOUSE_LIMIT } from '../../constants/limits';
import { useAgent } from '../../hooks/useAgent';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import { countOpenHousesInMonth, getPlanMonth } from '../../lib/plan';
import { getDeviceTimeZone } from '../../lib/time';
import common from '../../styles/common';

const LABEL = 'Open houses this month';

export default function FreeUsageCard() {
  const month = getPlanMonth({ startsAt: useNow(), timeZone: getDeviceTimeZone() });
  const usedCount = countOpenHousesInMonth(useAgent(), useCollection('openHouses'), month);

  return (
    <Card style={common.stack}>
      <View style={common.row}>
        <AppText variant="strong" style={common.grow}>
          {LABEL}
        </AppText>
        <AppText color="textSecondary">{`${usedCount} of ${FREE_OPEN_HOUSE_LIMIT}`}</AppText>
      </View>
      <ProgressBar label={LABEL} fraction={usedCount / FREE_OPEN_HOUSE_LIMIT} />
    </Card>
  );
}
