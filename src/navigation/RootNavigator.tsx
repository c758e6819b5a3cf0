import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/About/AboutScreen';
import { ExportScreen } from '@/screens/Export/ExportScreen';
import { GuideScreen } from '@/screens/Guide/GuideScreen';
import { ImportSummaryScreen } from '@/screens/ImportSummary/ImportSummaryScreen';
import { LandingScreen } from '@/screens/Landing/LandingScreen';
import { MapCreditsScreen } from '@/screens/MapCredits/MapCreditsScreen';
import { MenuScreen } from '@/screens/Menu/MenuScreen';
import { PhotoImportScreen } from '@/screens/PhotoImport/PhotoImportScreen';
import { PreviewScreen } from '@/screens/Preview/PreviewScreen';
import { StopEditorScreen } from '@/screens/StopEditor/StopEditorScreen';
import { TimelineScreen } from '@/screens/Timeline/TimelineScreen';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';

import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

const ROTATING_ROUTE_NAMES: (keyof RouteParameters)[] = ['Preview', 'Export'];

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator() {
  const { device } = useApp().services;
  const isMotionReduced = useReducedMotion();
  const [isRotationAllowed, setIsRotationAllowed] = useState(false);

  useEffect(() => device.setRotationAllowed(isRotationAllowed), [device, isRotationAllowed]);

  function handleStateChange(state: NavigationState | undefined) {
    const routeName = state?.routes[state.index]?.name;
    setIsRotationAllowed(ROTATING_ROUTE_NAMES.some((name) => name === routeName));
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Landing" component={LandingScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="ImportSummary" component={ImportSummaryScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="MapCredits" component={MapCreditsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {/* These screens have horizontal drags of their own, which iOS's back swipe would take. */}
        <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
          <Stack.Screen name="StopEditor" component={StopEditorScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
        </Stack.Group>
        <Stack.Group
          screenOptions={{
            gestureEnabled: false,
            animation: isMotionReduced ? 'fade' : 'fade_from_bottom',
          }}
        >
          <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
