import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from './src/navigation/AppRoot';
import { useUserProfile } from './src/store/user-profile';
import { GestureRoot } from './src/ui/GestureRoot';
import { PaletteProvider } from './src/ui/palette';
import { PressShield } from './src/ui/PressShield';
import { ToastHost } from './src/ui/toasts';

export function App(): ReactElement {
  const { theme } = useUserProfile();
  const systemScheme = useColorScheme();
  const dark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PaletteProvider dark={dark}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <AppRoot />
          <ToastHost />
          <PressShield />
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
