import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PracticeNotice from './PracticeNotice';
import SlideshowPhotos from './SlideshowPhotos';
import useKiosk from './useKiosk';
import PhotoScrim from '../../components/PhotoScrim';
import QrCode from '../../components/QrCode';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import { SPACING, TABLET_MIN_WIDTH } from '../../constants/theme';
import { formatFacts, formatPrice } from '../../lib/listing';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

const CONTROLS_TIMEOUT_MS = 15_000;
const LAYOUTS = {
  phone: { margin: SPACING.lg, qrCodeSize: 104, priceVariant: 'title', addressVariant: 'strong' },
  tablet: { margin: SPACING.xxxl, qrCodeSize: 168, priceVariant: 'display', addressVariant: 'figure' },
};

/** The listing's photos, full screen. A tap reveals the buttons that sign in and exit. */
export default function KioskSlideshowScreen({ navigation }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { listing, signInUrl } = useKiosk();
  const [hasControls, setHasControls] = useState(false);

  useEffect(() => {
    if (!hasControls) return undefined;
    const timeout = setTimeout(() => setHasControls(false), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [hasControls]);

  const isTablet = Math.min(width, height) >= TABLET_MIN_WIDTH;
  const { margin, qrCodeSize, priceVariant, addressVariant } = LAYOUTS[isTablet ? 'tablet' : 'phone'];
  const padding = {
    paddingLeft: insets.left + margin,
    paddingRight: insets.right + margin,
    paddingBottom: insets.bottom + margin,
  };
  const price = formatPrice(listing?.price);
  const facts = listing && formatFacts(listing);

  return (
    <View style={styles.screen}>
      <SlideshowPhotos listingId={listing?.id} />
      <PracticeNotice
        variant="badge"
        style={[styles.badge, { top: insets.top + margin, left: insets.left + margin }]}
      />
      <Pressable
        role="button"
        aria-label={hasControls ? 'Hide controls' : 'Show controls'}
        onPress={() => setHasControls(!hasControls)}
        style={[StyleSheet.absoluteFill, hasControls && styles.dimming]}
      />
      <PhotoScrim style={[styles.caption, padding]}>
        <View style={[common.grow, styles.details]}>
          {price ? (
            <AppText variant={priceVariant} color="onPhoto" numberOfLines={1} adjustsFontSizeToFit>
              {price}
            </AppText>
          ) : null}
          <AppText variant={addressVariant} color="onPhoto" role="heading" numberOfLines={3}>
            {listing?.address ?? 'Welcome'}
          </AppText>
          {facts ? (
            <AppText variant={isTablet ? 'body' : 'secondary'} color="onPhotoSecondary">
              {facts}
            </AppText>
          ) : null}
        </View>
        <View style={styles.signIn}>
          {signInUrl ? <QrCode url={signInUrl} size={qrCodeSize} /> : null}
          <AppText variant={isTablet ? 'strong' : 'label'} color="onPhoto">
            {signInUrl ? 'Scan to sign in' : 'Tap to sign in'}
          </AppText>
        </View>
      </PhotoScrim>
      {hasControls && (
        <View style={styles.controls}>
          <Button
            label="Sign in"
            icon="create-outline"
            onPress={() => navigation.navigate('KioskForm')}
            style={styles.signInButton}
          />
          <IconButton
            icon="lock-closed"
            label="Exit slideshow"
            variant="onPhoto"
            onPress={() => navigation.navigate('KioskExit')}
            style={[styles.exitButton, { top: insets.top + margin, right: insets.right + margin }]}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
    caption: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg, pointerEvents: 'none' },
    badge: { position: 'absolute', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
    details: { gap: 2 },
    signIn: { alignItems: 'center', gap: 6 },
    dimming: { backgroundColor: colors.photoControl, opacity: 0.6 },
    controls: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
    signInButton: { minWidth: 240, minHeight: 60, borderColor: colors.onPhoto },
    exitButton: { position: 'absolute' },
  });
