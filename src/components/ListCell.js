import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink. FlashList throws when a layout event arrives for an
 * index that it no longer has, so a late event goes to the cell's current handler, or nowhere once it is unmounted.
 */
export default function ListCell({ onLayout, index, ...viewProps }) {
  const layoutHandler = useRef(null);

  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => layoutHandler.current?.(event)} />;
}
