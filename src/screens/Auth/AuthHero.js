import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import logo from '../../../assets/logo.png';
import welcomePhoto from '../../../assets/welcome.jpg';
import AppText from '../../components/ui/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useTheme } from '../../styles/useTheme';

const SCRIM_LOCATIONS = [0, 0.55, 1];

/** The home's photo under the app's name. Its top edge blends into the strip behind the status bar. */
export default function AuthHero({ style }) {
  const { colors } = useTheme();

  return (
    <View style={style}>
      <Image source={welcomePhoto} alt="" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.brandGradient[0], colors.brandScrim, colors.transparent]}
        locations={SCRIM_LOCATIONS}
        style={[common.row, styles.brand]}
      >
        <Image source={logo} alt="" style={styles.logo} />
        <View style={common.grow}>
          <AppText variant="title" color="onPhoto">
            Doorbook
          </AppText>
          <AppText color="onPhoto">Every visitor, followed up.</AppText>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { padding: SPACING.xl, paddingBottom: 56 },
  logo: { width: 56, height: 56, borderRadius: RADIUS.control },
});
