import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';
import { useThemedStyles } from '../../styles/useTheme';

/** `plan` is one of describePlans. */
export default function PlanOption({ plan, isSelected, ...cardProps }) {
  const styles = useThemedStyles(createStyles);

  return (
    <Card
      role="radio"
      aria-label={[plan.name, plan.price, plan.description, plan.savings].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      style={[common.row, styles.card, isSelected && styles.selected]}
      {...cardProps}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'primary' : 'textPlaceholder'}
      />
      <View style={common.grow}>
        <View style={styles.title}>
          <AppText variant="strong">{plan.name}</AppText>
          {plan.savings ? <Badge tone="success" label={plan.savings} /> : null}
        </View>
        <AppText variant="secondary">{plan.description}</AppText>
      </View>
      <AppText variant="header">{plan.price}</AppText>
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { padding: SPACING.md, borderWidth: 2 },
    selected: { borderColor: colors.primary },
    title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  });
