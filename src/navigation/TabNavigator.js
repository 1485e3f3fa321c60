import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';
import LeadsScreen from '../screens/Leads/LeadsScreen';
import ListingsScreen from '../screens/Listings/ListingsScreen';
import OpenHousesScreen from '../screens/OpenHouses/OpenHousesScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Listings" component={ListingsScreen} />
      <Tab.Screen name="OpenHouses" component={OpenHousesScreen} />
      <Tab.Screen name="Leads" component={LeadsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
