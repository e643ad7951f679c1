import { DARK_PALETTE } from '@cube-timer/shared/tokens';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useAppNavigation } from '../flows/app-navigation';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useOnboarded } from '../store/user-profile';
import type { StackParams } from '../types/routes';
import type { PagePlace } from '../ui/Page';
import { usePalette } from '../ui/palette';
import { useReducedMotion } from '../ui/reduced-motion';
import { LINKS } from './links';
import { MainTabs } from './MainTabs';
import { STACK_ROUTES } from './routes';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator<StackParams>();

function PushedFrame({ children }: { children: ReactNode }): ReactElement {
  const { goBack } = useAppNavigation();
  const place = useMemo<PagePlace>(
    () => ({ edges: ['top', 'right', 'bottom', 'left'], goBack: () => goBack() }),
    [goBack],
  );
  return <ScreenFrame place={place}>{children}</ScreenFrame>;
}

export function MainStack(): ReactElement {
  const palette = usePalette();
  const onboarded = useOnboarded();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(() => {
    const { primary, page, text, border, danger } = palette;
    const colors = { primary, background: page, card: page, text, border, notification: danger };
    return { ...DefaultTheme, dark: palette === DARK_PALETTE, colors };
  }, [palette]);
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKS}
      documentTitle={{ formatter: () => 'Voice Cube Timer' }}
    >
      {/* On iOS 26 a swipe anywhere would go back, and take the cube's drag. The edge still does. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Group screenLayout={({ children }) => <PushedFrame>{children}</PushedFrame>}>
              {Object.entries(STACK_ROUTES).map(([name, { component }]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof StackParams}
                  component={component as ComponentType}
                />
              ))}
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
