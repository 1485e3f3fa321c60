import { Pressable, View } from 'react-native';

import AgentAvatar from '../../components/AgentAvatar';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import BrandCard from '../../components/ui/BrandCard';
import Icon from '../../components/ui/Icon';
import { useAgent, useIsPremium } from '../../hooks/useAgent';
import common from '../../styles/common';

export default function ProfileCard({ onPress }) {
  const { name, brokerage } = useAgent();
  const isPremium = useIsPremium();

  return (
    <Pressable
      role="button"
      aria-label={`Edit profile, ${name}`}
      onPress={onPress}
      style={({ pressed }) => pressed && common.pressed}
    >
      <BrandCard style={common.row}>
        <AgentAvatar size={48} />
        <View style={common.grow}>
          <AppText variant="strong" color="onPhoto" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" color="onPhotoSecondary" numberOfLines={1}>
            {brokerage || 'Add your brokerage'}
          </AppText>
        </View>
        {isPremium ? (
          <Badge tone="highlight" label="Premium" />
        ) : (
          <Icon name="chevron-forward" size={18} color="onPhoto" />
        )}
      </BrandCard>
    </Pressable>
  );
}
