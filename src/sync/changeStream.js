import { createParser } from 'eventsource-parser';

import { getRetryDelay } from './retryLoop';

// Two missed heartbeats of 20 s mean that the connection is dead.
export const STREAM_IDLE_TIMEOUT_MS = 45_000;

/**
 * Keeps `/leads/stream` open, and reconnects with backoff.
 *
 * @param {(position: { syncVersion: number, epoch: string }, isFirstEvent: boolean) => void} options.onChange Called for each event.
 * @param {() => void} options.onDisconnect Called when the stream ends by itself.
 */
export function createChangeStream({ api, onChange, onDisconnect }) {
  let activeController = null;
  let reconnectTimer;
  let idleTimer;
  let failureCount = 0;

  async function readEvents(controller) {
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => controller.abort(), STREAM_IDLE_TIMEOUT_MS);
    };
    let eventCount = 0;
    const parser = createParser({ onEvent: ({ data }) => onChange(JSON.parse(data), ++eventCount === 1) });
    const decoder = new TextDecoder();

    restartIdleTimer();
    const reader = await api.openStream('/leads/stream', controller.signal);
    for (let chunk = await reader.read(); !chunk.done && controller === activeController; chunk = await reader.read()) {
      failureCount = 0;
      restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function closeStream() {
    const controller = activeController;
    activeController = null;
    clearTimeout(reconnectTimer);
    clearTimeout(idleTimer);
    controller?.abort();
  }

  function openStream() {
    closeStream();
    const controller = new AbortController();
    activeController = controller;
    const scheduleReconnect = () => {
      if (controller !== activeController) return;
      closeStream();
      reconnectTimer = setTimeout(openStream, getRetryDelay(++failureCount));
      onDisconnect();
    };
    readEvents(controller).then(scheduleReconnect, scheduleReconnect);
  }

  return { openStream, closeStream };
}
