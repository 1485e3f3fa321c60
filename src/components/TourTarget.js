import { View } from 'react-native';

/** Marks a control that the tour can spotlight. */
export default function TourTarget({ children, style }) {
  return (
    <View collapsable={false} style={style}>
      {children}
    </View>
  );
}
