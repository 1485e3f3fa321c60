import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../styles/useTheme';

/** A decorative Ionicon. `color` is the name of a theme color. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
