import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { ThemeContext } from '../hooks/useTheme';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/slices/settingsSlice';
import { darkTheme, lightTheme } from '../theme';
import { createPaperTheme } from './paperTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { systemInterface } = useDeviceServices();
  const themeSetting = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'auto' ? systemScheme : themeSetting;
  // A change re-renders every mounted screen; a deferred render does that in slices.
  const theme = useDeferredValue(scheme === 'dark' ? darkTheme : lightTheme);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    systemInterface.setTheme(themeSetting);
  }, [systemInterface, themeSetting]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
