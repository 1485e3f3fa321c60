import useNow from '../../hooks/useNow';
import { useClock } from '../../hooks/useRuntime';

/** Like useNow, but read at each render, because the last tick can precede a write that was just made. */
export default function useRenderTime() {
  return Math.max(useNow(), useClock().getTime());
}
