import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import CompactText from '../components/CompactText';
import Icon from '../components/Icon';
import { useCompactFontScale } from '../hooks/useCompactFontScale';
import InspectionListScreen from '../screens/InspectionListScreen';
import SyncScreen from '../screens/SyncScreen';
import TerminalSettingsScreen from '../screens/TerminalSettingsScreen';
import { selectUnsentCount } from '../store';
import { palette, tones } from '../theme/palette';
import { spacing } from '../theme/spacing';
import { fonts } from '../theme/typography';

const Tab = createBottomTabNavigator();

const ICONS_BY_ROUTE = { Home: 'home-variant', Sync: 'sync', Settings: 'cog' };
const ICON_AREA_HEIGHT = 44;
const LABEL_HEIGHT = 18;

function getTabOptions(route) {
  return {
    tabBarButtonTestID: `tab-${route.name}`,
    tabBarIcon: ({ color }) => (
      <Icon name={ICONS_BY_ROUTE[route.name]} size={26} color={color} />
    ),
    tabBarLabel: ({ color, focused }) => (
      <CompactText
        variant={focused ? 'secondaryBold' : 'secondary'}
        color={color}
      >
        {route.name}
      </CompactText>
    ),
    tabBarAccessibilityLabel: route.name,
  };
}

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const labelHeight = LABEL_HEIGHT * useCompactFontScale();
  const unsentCount = useSelector(selectUnsentCount);
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...getTabOptions(route),
        headerShown: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: ICON_AREA_HEIGHT + labelHeight + insets.bottom,
          paddingTop: spacing.xs,
        },
      })}
    >
      <Tab.Screen name="Home" component={InspectionListScreen} />
      <Tab.Screen
        name="Sync"
        component={SyncScreen}
        options={{
          tabBarBadge: unsentCount || undefined,
          tabBarBadgeStyle: styles.badge,
        }}
      />
      <Tab.Screen name="Settings" component={TerminalSettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: tones.orange.foreground,
    end: -spacing.md,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
  },
});
