import { useApi, useSyncEngine } from '../../hooks/useRuntime';

/** Returns `sendAccountRequest(method, path, options)`, for a route that answers with the changed agent. */
export default function useAccountRequest() {
  const api = useApi();
  const engine = useSyncEngine();

  return async function sendAccountRequest(method, path, options) {
    await engine.applyServerRecord('agents', await api.request(method, path, options));
  };
}
