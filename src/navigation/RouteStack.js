import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/** A stack of `routes`, which maps each route name to its screen. Other props go to the navigator. */
export default function RouteStack({ routes, ...navigatorProps }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} {...navigatorProps}>
      {Object.entries(routes).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
