import { act, renderHook } from '@testing-library/react-native';

import useNow from './useNow';

const mockClock = { getTime: () => Date.now() };

jest.mock('./useRuntime', () => ({ useClock: () => mockClock }));

const START_OF_MINUTE = Date.parse('2027-01-10T19:00:00Z');

test.each([1_000, 14_000, 40_000])('returns the start of the minute when mounted %i ms before it', (leadTimeMs) => {
  jest.useFakeTimers({ now: START_OF_MINUTE - leadTimeMs });
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(leadTimeMs));

  expect(result.current).toBe(START_OF_MINUTE);
});
