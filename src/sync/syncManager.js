import { createSyncEngine } from './engine';

/** Holds the sync engine of the agent who is logged in. `dependencies` are those of createSyncEngine. */
export function createSyncManager(dependencies) {
  let engine = null;

  return {
    /** Returns the newest engine. It stays readable after it has stopped, while its screens unmount. */
    getEngine: () => engine,

    /** Starts a new engine. A different agent's replica is erased first; their outbox stays. */
    async startAgentSync(agentId, agent) {
      if (engine?.agentId === agentId) engine.stopEngine();
      else await engine?.eraseReplica();
      dependencies.queryClient.clear();
      engine = createSyncEngine({ ...dependencies, agentId });
      await engine.startEngine(agent);
    },
  };
}
