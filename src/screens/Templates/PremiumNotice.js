import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';

export default function PremiumNotice() {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="sparkles"
        tone="highlight"
        label="Automatic sending needs Premium"
        description="Writing and testing templates is free."
        onPress={() => navigation.navigate('Paywall', { reason: 'followUp' })}
      />
    </RowGroup>
  );
}
