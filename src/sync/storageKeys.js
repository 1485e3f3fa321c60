/** The version of everything that the app stores on the device. A change needs a tested migration. */
const STORAGE_FORMAT_VERSION = 1;

const ROOT_PREFIX = `doorbook/v${STORAGE_FORMAT_VERSION}/`;

export const DEVICE_STATE_KEY = `${ROOT_PREFIX}device`;
export const CLOCK_OFFSET_KEY = `${ROOT_PREFIX}clockOffset`;

/** Every key that holds an agent's data starts with this prefix, so that account deletion finds it. */
export const getAgentPrefix = (agentId) => `${ROOT_PREFIX}agents/${agentId}/`;
export const getReplicaPrefix = (agentId) => `${getAgentPrefix(agentId)}replica/`;
export const getOutboxPrefix = (agentId) => `${getAgentPrefix(agentId)}outbox/`;

export async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}
