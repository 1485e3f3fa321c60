import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import { SPACING } from '../../constants/theme';
import { formatFacts, formatPrice } from '../../lib/listing';

export default function ListingPriceRow({ listing }) {
  const price = formatPrice(listing.price);
  const facts = formatFacts(listing);

  return (
    <View style={styles.row}>
      <AppText variant={price ? 'figure' : 'header'} color={price ? 'text' : 'textSecondary'}>
        {price ?? 'No price yet'}
      </AppText>
      {facts ? <AppText variant="secondary">{facts}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
