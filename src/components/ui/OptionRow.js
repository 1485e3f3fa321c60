import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = { radio: ['ellipse-outline', 'checkmark-circle'], checkbox: ['square-outline', 'checkbox'] };

/** A ListRow that is one choice of several. `role` is radio or checkbox. */
export default function OptionRow({ isSelected, role = 'radio', ...rowProps }) {
  const [unselectedIcon, selectedIcon] = ICONS[role];
  const trailing = (
    <Icon
      name={isSelected ? selectedIcon : unselectedIcon}
      size={24}
      color={isSelected ? 'primary' : 'textPlaceholder'}
    />
  );

  return <ListRow role={role} aria-checked={isSelected} trailing={trailing} {...rowProps} />;
}
