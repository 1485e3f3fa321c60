const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export function getRetryDelay(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Runs `task` on request, never twice at once, and again with backoff for as long as it rejects. */
export function createRetryLoop(task) {
  let currentRun = null;
  let isRerunRequested = false;
  let hasNewWork = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  async function runTask() {
    try {
      await task();
      return true;
    } catch (error) {
      if (error.name !== 'ApiError') console.warn('A sync task failed', error);
      return false;
    }
  }

  async function runUntilIdle() {
    let isSuccessful;
    do {
      isRerunRequested = hasNewWork = false;
      isSuccessful = await runTask();
    } while (!isStopped && (isRerunRequested || (hasNewWork && isSuccessful)));

    failureCount = isSuccessful ? 0 : failureCount + 1;
    if (!isSuccessful && !isStopped) retryTimer = setTimeout(requestRun, getRetryDelay(failureCount));
    currentRun = null;
    return isSuccessful;
  }

  /** Runs at once. Resolves to whether a run that started after this call succeeded, and never rejects. */
  function requestRun() {
    if (isStopped) return Promise.resolve(false);
    clearTimeout(retryTimer);
    isRerunRequested = true;
    currentRun ??= Promise.resolve().then(runUntilIdle);
    return currentRun;
  }

  /** Runs soon, but never shortens the backoff after a failure. */
  function reportNewWork() {
    hasNewWork = true;
    if (!currentRun && failureCount === 0) requestRun();
  }

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, reportNewWork, stopLoop };
}
