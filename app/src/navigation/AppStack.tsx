import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '../hooks/usePalette';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MealsScreen } from '../screens/meals/MealsScreen';
import { NoticeDetailScreen } from '../screens/noticeDetail/NoticeDetailScreen';
import { NoticeListScreen } from '../screens/noticeList/NoticeListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudentFormScreen } from '../screens/student/StudentFormScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import type { AppRoutes } from '../types/navigation';
import { navigationRef } from '../services/navigationRef';
import { ADDRESSES } from './addresses';

const Stack = createNativeStackNavigator<AppRoutes>();

// In a browser a covered screen would otherwise lose its layout, and a list its place.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function AppStack({ onReady }: { onReady: () => void }): ReactElement {
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: usePalette().page },
  };
  const animation = useReducedMotion() ? 'none' : 'fade_from_bottom';
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={ADDRESSES}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          presentation: PRESENTATION,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="StudentForm" component={StudentFormScreen} />
        <Stack.Screen name="NoticeList" component={NoticeListScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
        <Stack.Screen name="Meals" component={MealsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
