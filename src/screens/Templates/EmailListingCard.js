import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import PhotoImage from '../../components/PhotoImage';
import AppText from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCoverPhoto } from '../../hooks/useListingPhotos';
import { formatFacts, formatPrice, getStreet } from '../../lib/listing';
import { joinDetails } from '../../lib/text';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

/** The home's card in the email preview. The email has it only with a photo or a published page. */
export default memo(function EmailListingCard({ listing }) {
  const styles = useThemedStyles(createStyles);
  const coverPhoto = useCoverPhoto(listing.id);
  const summary = joinDetails(formatPrice(listing.price), formatFacts(listing));

  if (!coverPhoto && !listing.pagePublished) return null;
  return (
    <View style={styles.card}>
      {coverPhoto && <PhotoImage photo={coverPhoto} style={styles.photo} />}
      <View style={styles.details}>
        <AppText variant="header">{getStreet(listing)}</AppText>
        {summary ? <AppText variant="secondary">{summary}</AppText> : null}
        {listing.pagePublished && (
          <View style={styles.link}>
            <AppText variant="strong" color="onPrimary" style={common.centerText}>
              See photos and details
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { maxWidth: 520, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted, overflow: 'hidden' },
    photo: { aspectRatio: 3 / 2 },
    details: { gap: 2, padding: 14 },
    link: { marginTop: SPACING.sm, padding: 10, borderRadius: RADIUS.tile, backgroundColor: colors.primary },
  });
