import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import CaseScanScreen from '../screens/CaseScanScreen';
import EarlierInspectionsScreen from '../screens/EarlierInspectionsScreen';
import InspectionSummaryScreen from '../screens/InspectionSummaryScreen';
import NewInspectionScreen from '../screens/NewInspectionScreen';
import PlanDifferencesScreen from '../screens/PlanDifferencesScreen';
import QuantityListScreen from '../screens/QuantityListScreen';
import ScanLogScreen from '../screens/ScanLogScreen';
import SignInScreen from '../screens/SignInScreen';
import { selectUser } from '../store';
import { palette } from '../theme/palette';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: palette.page,
    border: palette.border,
    primary: palette.navy,
  },
};

// From iOS 26 a swipe anywhere goes back by default, which a glove does by accident.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootNavigator() {
  const user = useSelector(selectUser);
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {user ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="EarlierInspections"
              component={EarlierInspectionsScreen}
            />
            <Stack.Screen
              name="NewInspection"
              component={NewInspectionScreen}
            />
            <Stack.Screen name="CaseScan" component={CaseScanScreen} />
            <Stack.Screen name="ScanLog" component={ScanLogScreen} />
            <Stack.Screen
              name="InspectionSummary"
              component={InspectionSummaryScreen}
            />
            <Stack.Screen
              name="PlanDifferences"
              component={PlanDifferencesScreen}
            />
            <Stack.Screen name="QuantityList" component={QuantityListScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
