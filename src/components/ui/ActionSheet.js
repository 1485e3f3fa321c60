import { useRef } from 'react';
import { View } from 'react-native';

import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu. Each action is `{ icon, label, description?, tone?, onPress }`, or falsy to leave it out. */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  const chosenHandler = useRef(null);

  function runChosenAction() {
    const handler = chosenHandler.current;
    chosenHandler.current = null;
    handler?.();
  }

  return (
    <Sheet onClose={onClose} onHidden={runChosenAction} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            trailing={null}
            onPress={() => {
              chosenHandler.current = onPress;
              onClose();
            }}
            {...rowProps}
          />
        ))}
      </View>
    </Sheet>
  );
}
