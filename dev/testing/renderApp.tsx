import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';

import { createEnvironment, type Environment, type EnvironmentOptions } from './environment';
import { flushUpdates } from './rendering';

type Options = EnvironmentOptions & {
  /** The deep link that starts the app, without its scheme: `time?tab=week`. */
  path?: string;
};

type RenderedApp = Environment & {
  /** Starts the app again on the same storage, with the session and query cache out of memory. */
  restartApp(): Promise<void>;
};

/** Renders the whole app. It loads every screen: prefer `renderScreen` where that is enough. */
export async function renderApp({ path, ...options }: Options = {}): Promise<RenderedApp> {
  const environment = await createEnvironment(options);

  async function launchApp(url: string | null): Promise<void> {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    render(<App services={environment.services} />);
    await flushUpdates();
  }

  await launchApp(path ? `sitehour://${path}` : null);
  return {
    ...environment,
    async restartApp() {
      screen.unmount();
      await launchApp(null);
    },
  };
}
