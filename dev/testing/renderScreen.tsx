import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { Text } from 'react-native';

import { AppProviders } from '@/context/AppProviders';
import { MeContext } from '@/context/me';
import { useSessionStore } from '@/store/session';

import { startTestSession, type Environment, type EnvironmentOptions } from './environment';
import { flushUpdates } from './rendering';

/** The text on screen after the screen under test has gone back. */
export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

type Navigation = { name: string; params?: object };

type Options = EnvironmentOptions & {
  params?: object;
  /** Other routes that the test follows the screen into. */
  screens?: Record<string, ComponentType>;
};

type RenderedScreen = Environment & {
  /** The routes that the screen opened and that `screens` does not have. */
  navigations: Navigation[];
};

const Stack = createNativeStackNavigator();

function PreviousScreen(): ReactElement {
  return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
}

/** Renders one screen, pane or component with the app's providers, pushed on a stack. */
export async function renderScreen(
  component: ComponentType,
  { params, screens = {}, ...options }: Options = {},
): Promise<RenderedScreen> {
  const environment = await startTestSession(options);
  const navigations: Navigation[] = [];

  function recordNavigation({ payload }: NavigationAction): void {
    const { name, params: routeParams } = (payload ?? {}) as Navigation;
    navigations.push({ name, params: routeParams });
  }

  function Navigator(): ReactElement | null {
    const me = useSessionStore((session) => session.me);
    // As in the app, signed-in screens unmount at sign-out.
    if (!me && options.me !== null) return null;
    return (
      <MeContext value={me}>
        <NavigationContainer
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
          onUnhandledAction={recordNavigation}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries({ Previous: PreviousScreen, Tested: component, ...screens }).map(
              ([name, screenComponent]) => (
                <Stack.Screen key={name} name={name} component={screenComponent} />
              ),
            )}
          </Stack.Navigator>
        </NavigationContainer>
      </MeContext>
    );
  }

  render(
    <AppProviders services={environment.services}>
      <Navigator />
    </AppProviders>,
  );
  await flushUpdates();
  return { ...environment, navigations };
}
