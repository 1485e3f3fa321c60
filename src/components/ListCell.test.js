import { render, screen } from '@testing-library/react-native';

import ListCell from './ListCell';

function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('passes a late layout event to the handler of the recycled cell', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  const emitLayout = renderCell(previousHandler);
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  emitLayout('event');

  expect([previousHandler.mock.calls, currentHandler.mock.calls]).toEqual([[], [['event']]]);
});

test('drops a layout event that arrives after the cell is unmounted', () => {
  const onLayout = jest.fn();
  const emitLayout = renderCell(onLayout);
  screen.unmount();

  emitLayout('event');

  expect(onLayout).not.toHaveBeenCalled();
});
