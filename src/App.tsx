import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  FONT_ASSETS,
  SheetBannerContext,
  THEME_COLORS,
  ThemeContext,
  type ThemeName,
  ToastProvider,
} from '../components';
import { DateFieldContext } from './components/DateField';
import { TransmitBar } from './components/transmit/TransmitBar';
import { TransmitFrame } from './components/transmit/TransmitFrame';
import { ServicesContext } from './hooks/useServices';
import { useSettings } from './hooks/useSettings';
import { CatApprovalSheet } from './screens/cat/CatApprovalSheet';
import { QuickLogSheet } from './screens/qsoEditor/QuickLogSheet';
import { AppNotices } from './screens/root/AppNotices';
import { CrashBoundary } from './screens/root/CrashBoundary';
import { RootNavigator } from './screens/root/RootNavigator';
import type { Services } from './services/createServices';
import type { DateFieldProps } from './services/platform/DateField';

function createNavigationTheme(themeName: ThemeName): Theme {
  const { accent, background, text, border, danger } = THEME_COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { primary: accent, background, card: background, text, border, notification: danger },
  };
}

const NAVIGATION_THEMES = {
  dark: createNavigationTheme('dark'),
  light: createNavigationTheme('light'),
};

interface AppProps {
  services: Services;
  DateField: ComponentType<DateFieldProps>;
}

export function App({ services, DateField }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <DateFieldContext value={DateField}>
        <ThemedApp />
      </DateFieldContext>
    </ServicesContext>
  );
}

function ThemedApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const { theme } = useSettings();
  const themeName = theme === 'system' ? systemThemeName : theme;
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ThemeContext value={themeName}>
      <GestureHandlerRootView>
        <SafeAreaProvider style={{ backgroundColor: THEME_COLORS[themeName].background }}>
          <KeyboardProvider>
            <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
            <ToastProvider>
              <CrashBoundary>
                <NavigationContainer theme={NAVIGATION_THEMES[themeName]}>
                  <SheetBannerContext value={<TransmitBar />}>
                    <BottomSheetModalProvider>
                      <RootNavigator />
                      <QuickLogSheet />
                      <AppNotices />
                      <CatApprovalSheet />
                    </BottomSheetModalProvider>
                  </SheetBannerContext>
                </NavigationContainer>
              </CrashBoundary>
            </ToastProvider>
            <TransmitFrame />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
