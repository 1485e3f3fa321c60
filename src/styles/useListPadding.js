import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, GUTTER, SPACING } from '../constants/theme';

/** Returns the `contentContainerStyle` of a full-screen list: a centered column, clear of the home bar. */
export default function useListPadding() {
  const { width } = useWindowDimensions();
  const { bottom, left, right } = useSafeAreaInsets();

  return useMemo(
    () => ({
      paddingHorizontal: GUTTER + Math.max(0, width - left - right - CONTENT_MAX_WIDTH) / 2,
      paddingBottom: bottom + SPACING.xxl,
    }),
    [bottom, left, right, width],
  );
}
