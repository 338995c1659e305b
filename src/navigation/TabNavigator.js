import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import InspectionListScreen from '../screens/InspectionListScreen';
import SyncScreen from '../screens/SyncScreen';
import TerminalSettingsScreen from '../screens/TerminalSettingsScreen';
import { palette } from '../theme/palette';
import { spacing } from '../theme/spacing';
import { COMPACT_FONT_SCALE_LIMIT } from '../theme/typography';

const Tab = createBottomTabNavigator();

const ICONS_BY_ROUTE = { Home: 'home-variant', Sync: 'sync', Settings: 'cog' };
const ICON_AREA_HEIGHT = 44;
const LABEL_HEIGHT = 18;

function getTabOptions({ route }) {
  return {
    tabBarButtonTestID: `tab-${route.name}`,
    tabBarIcon: ({ color }) => (
      <Icon name={ICONS_BY_ROUTE[route.name]} size={26} color={color} />
    ),
    tabBarLabel: ({ color, focused }) => (
      <AppText
        variant={focused ? 'secondaryBold' : 'secondary'}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {route.name}
      </AppText>
    ),
    tabBarAccessibilityLabel: route.name,
  };
}

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const labelHeight =
    LABEL_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: ICON_AREA_HEIGHT + labelHeight + insets.bottom,
          paddingTop: spacing.xs,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={InspectionListScreen}
        options={getTabOptions}
      />
      <Tab.Screen name="Sync" component={SyncScreen} options={getTabOptions} />
      <Tab.Screen
        name="Settings"
        component={TerminalSettingsScreen}
        options={getTabOptions}
      />
    </Tab.Navigator>
  );
}
