import { StyleSheet } from 'react-native';

import KioskPhoto from './KioskPhoto';
import KioskToolbar from './KioskToolbar';
import useFormBackAction from './useFormBackAction';
import WelcomeTitle from './WelcomeTitle';
import PhotoScrim from '../../components/PhotoScrim';
import { RADIUS, SPACING } from '../../constants/theme';

/** The photo above the form on a phone. The form's rounded sheet overlaps its bottom. */
export default function KioskHeader() {
  return (
    <KioskPhoto style={styles.photo}>
      <KioskToolbar onBack={useFormBackAction()} />
      <PhotoScrim style={styles.caption}>
        <WelcomeTitle />
      </PhotoScrim>
    </KioskPhoto>
  );
}

const styles = StyleSheet.create({
  photo: { minHeight: 216 },
  caption: { paddingTop: 68, paddingHorizontal: SPACING.xl, paddingBottom: RADIUS.sheet + SPACING.md },
});
