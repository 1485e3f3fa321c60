import { COLLECTIONS } from './collections';
import { listRestoreWrites } from './restore';
import { createUnreachableError } from '../api/ApiError';

/**
 * Returns a function that applies the server's change feed to the replica, up to its end.
 *
 * @param {(collections: string[]) => void} options.onChange Called after each page.
 */
export function createPuller({ api, replica, outbox, isActive, onChange }) {
  async function fetchPage(since) {
    const page = await api.request('GET', since ? `/sync?since=${encodeURIComponent(since)}` : '/sync');
    if (typeof page?.cursor !== 'string') throw createUnreachableError('The response to /sync has no cursor');
    return page;
  }

  /** The writes are durable before the replica is cleared, so a crash in between loses nothing. */
  async function replaceReplica() {
    const pages = [await fetchPage(null)];
    while (pages.at(-1).hasMore) pages.push(await fetchPage(pages.at(-1).cursor));
    await Promise.all(COLLECTIONS.map((collection) => replica.loadCollection(collection)));
    if (!isActive()) return;

    await outbox.prependMutations(listRestoreWrites(replica, pages));
    await outbox.retryMutations((mutation) => mutation.error.code === 'not_found');
    await replica.clearReplica();
    for (const page of pages) await replica.applySyncPage(page, replica.getMetadata().cursor);
    onChange(COLLECTIONS);
  }

  return async function pullChanges() {
    let hasMore = true;
    while (hasMore) {
      const { cursor, epoch } = replica.getMetadata();
      const page = await fetchPage(cursor);
      if (!isActive()) return;
      if (page.isReset || (epoch !== null && epoch !== page.epoch)) return replaceReplica();
      onChange(await replica.applySyncPage(page, cursor));
      hasMore = page.hasMore;
    }
  };
}
