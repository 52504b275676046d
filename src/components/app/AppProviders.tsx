import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FONT_ASSETS } from '../../constants/fonts';
import { colors } from '../../constants/theme';
import { createI18n } from '../../i18n/createI18n';
import { resolveLocale } from '../../i18n/resolveLocale';
import { useServices } from '../../services/ServicesContext';
import { AccountProvider } from './AccountProvider';
import { ToastProvider } from './ToastProvider';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const { getLanguageTags } = useServices();
  const [i18n] = useState(() => createI18n(resolveLocale(null, getLanguageTags())));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, the app renders in the system font.
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ThemeProvider value={NAVIGATION_THEME}>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>
            <AccountProvider i18n={i18n}>{children}</AccountProvider>
          </ToastProvider>
        </I18nextProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
