import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** A Map from the view of each mounted TourTarget to its name. */
export const TourTargetContext = createContext(new Map());

/** Marks a control that the tour can spotlight. Several targets may share a `name`. */
export default function TourTarget({ name, children, style }) {
  const namesByView = useContext(TourTargetContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    namesByView.set(view, name);
    return () => {
      namesByView.delete(view);
    };
  }, [name, namesByView]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}
