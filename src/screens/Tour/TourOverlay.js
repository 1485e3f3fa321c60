import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import Spotlight from './Spotlight';
import STEPS from './steps';
import TourCard from './TourCard';
import useTourLayout from './useTourLayout';
import { GUTTER } from '../../constants/theme';
import useBackHandler from '../../hooks/useBackHandler';
import { getCardFrame } from '../../lib/tourLayout';
import navigationRef from '../../navigation/navigationRef';
import { finishTour } from '../../redux/actions/tourActions';

const FIRST_TAB = STEPS[0].tab;

function openTab(tab) {
  // On first run the overlay mounts with the navigator, which starts on the first tab by itself.
  if (navigationRef.isReady()) navigationRef.navigate('Tabs', { screen: tab }, { pop: true });
}

/** Runs the tour, and ends on the tab where it began: Settings for a replay, else the first one. */
export default function TourOverlay() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const overlayRef = useRef(null);
  const [stepIndex, setStepIndex] = useState(0);
  const [isReplay] = useState(() => navigationRef.isReady() && navigationRef.getCurrentRoute().name === 'Settings');
  const { tab, targetNames } = STEPS[stepIndex];
  const layout = useTourLayout(overlayRef, targetNames);

  function closeTour() {
    openTab(isReplay ? 'Settings' : FIRST_TAB);
    dispatch(finishTour());
  }

  function showStep(newIndex) {
    if (STEPS[newIndex]) setStepIndex(newIndex);
    else closeTour();
  }

  useEffect(() => openTab(tab), [tab]);
  useBackHandler(() => showStep(stepIndex - 1));

  return (
    <View
      ref={overlayRef}
      collapsable={false}
      accessibilityViewIsModal
      onAccessibilityEscape={closeTour}
      style={StyleSheet.absoluteFill}
    >
      {layout && <Spotlight rectangle={layout.spotlight} />}
      <View style={[styles.frame, layout ? getCardFrame(layout.spotlight, layout.bounds, insets) : styles.unmeasured]}>
        <TourCard
          stepIndex={stepIndex}
          onBack={() => showStep(stepIndex - 1)}
          onNext={() => showStep(stepIndex + 1)}
          onSkip={closeTour}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  unmeasured: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: GUTTER },
});
