import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

/** Renders `children({ value, error, onChange })` for the field `name` of a form store, and again only when it changes. */
export default function FormField({ store, name, children, ...viewProps }) {
  const value = useSyncExternalStore(store.subscribe, () => store.getValues()[name]);
  const error = useSyncExternalStore(store.subscribe, () => store.getErrors()[name]);

  return (
    <View collapsable={false} {...viewProps}>
      {children({ value, error, onChange: (newValue) => store.setValue(name, newValue) })}
    </View>
  );
}
