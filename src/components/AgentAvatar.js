import { useAgent } from '../hooks/useAgent';
import { useServices } from '../hooks/useRuntime';
import Avatar from './ui/Avatar';

export default function AgentAvatar({ size }) {
  const { name, photoUrl } = useAgent();
  const { apiUrl } = useServices();

  return <Avatar name={name} uri={photoUrl && apiUrl + photoUrl} size={size} isHighlighted />;
}
