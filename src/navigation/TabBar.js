import { Pressable, StyleSheet, View } from 'react-native';

import TourTarget from '../components/TourTarget';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import { CONTENT_MAX_WIDTH } from '../constants/theme';
import { useSyncStatus } from '../hooks/useSyncStatus';
import common from '../styles/common';
import { useThemedStyles } from '../styles/useTheme';

const TABS = {
  Listings: { label: 'Listings', icon: 'home' },
  OpenHouses: { label: 'Open Houses', icon: 'calendar' },
  Leads: { label: 'Leads', icon: 'people' },
  Settings: { label: 'Settings', icon: 'settings' },
};

export default function TabBar({ state, navigation, insets }) {
  const styles = useThemedStyles(createStyles);
  const needsAttention = useSyncStatus((status) => status.mutations.some((mutation) => mutation.state === 'failed'));

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name];
          const isSelected = index === state.index;
          const hasAlert = route.name === 'Settings' && needsAttention;
          const color = isSelected ? 'text' : 'textPlaceholder';
          return (
            <TourTarget key={route.key} name={`${route.name}Tab`} style={common.fill}>
              <Pressable
                role="tab"
                aria-label={hasAlert ? `${label}, needs attention` : label}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={({ pressed }) => [styles.tab, pressed && common.dimmed]}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {label}
                </AppText>
                {hasAlert && <View style={styles.alert} />}
              </Pressable>
            </TourTarget>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface },
    tabs: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, flexDirection: 'row', alignSelf: 'center' },
    tab: { height: 64, alignItems: 'center', justifyContent: 'center', gap: 3 },
    alert: {
      position: 'absolute',
      top: 9,
      left: '57%',
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: colors.danger,
    },
  });
