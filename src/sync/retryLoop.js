const FIRST_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;

export function getRetryDelay(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Runs `task` on request, never twice at once, and again with backoff for as long as it rejects. */
export function createRetryLoop(task) {
  let currentRun = null;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  async function runUntilIdle() {
    let isSuccessful;
    do {
      isRerunRequested = false;
      isSuccessful = await task().then(
        () => true,
        (error) => {
          if (error.name !== 'ApiError') console.warn('A sync task failed', error);
          return false;
        },
      );
    } while (isRerunRequested && !isStopped);

    failureCount = isSuccessful ? 0 : failureCount + 1;
    if (!isSuccessful && !isStopped) retryTimer = setTimeout(requestRun, getRetryDelay(failureCount));
    currentRun = null;
    return isSuccessful;
  }

  /** Resolves to whether a run that started after this call succeeded. It never rejects. */
  function requestRun() {
    if (isStopped) return Promise.resolve(false);
    clearTimeout(retryTimer);
    isRerunRequested = true;
    currentRun ??= Promise.resolve().then(runUntilIdle);
    return currentRun;
  }

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stopLoop, isRetrying: () => failureCount > 0 };
}
