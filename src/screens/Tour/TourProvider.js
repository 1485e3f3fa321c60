import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import TourOverlay from './TourOverlay';
import { TourTargetContext } from '../../components/TourTarget';
import common from '../../styles/common';

/** Collects the tour's targets, and covers `children` with the tour while it is active. */
export default function TourProvider({ children }) {
  const isActive = useSelector((state) => state.tour.isActive);
  const [namesByView] = useState(() => new Map());

  return (
    <TourTargetContext value={namesByView}>
      <View collapsable={false} aria-hidden={isActive} style={common.fill}>
        {children}
      </View>
      {isActive && <TourOverlay />}
    </TourTargetContext>
  );
}
