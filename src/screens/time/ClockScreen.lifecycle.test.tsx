import { screen, waitFor } from '@testing-library/react-native';

import * as clockButtons from '@/components/clock/ClockButtons';
import { saveQueryCache } from '@/lib/query/persistence';
import { createDeferred, createServer, page, pressButton } from '@dev/testing';
import { answerClockEvents, buildShift, listSentEvents } from '@dev/testing/clockFixtures';
import { renderApp } from '@dev/testing/renderApp';

describe('a warm start, while the server answers no request,', () => {
  async function restartWithoutResponses(shifts) {
    const server = createServer().on('get', '/shifts', () => page(shifts));
    const { restartApp } = await renderApp({ server });
    await screen.findByRole('timer');
    await saveQueryCache();
    const handleRequest = jest.spyOn(server, 'handle').mockReturnValue(createDeferred().promise);
    await restartApp();
    return handleRequest;
  }

  test('shows the cached open shift', async () => {
    const openShift = buildShift(new Date(Date.now() - 60_000).toISOString());

    const handleRequest = await restartWithoutResponses([openShift]);

    expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
    expect(handleRequest).toHaveBeenCalledWith(expect.objectContaining({ url: '/shifts' }));
  });

  test('accepts a clock-in', async () => {
    await restartWithoutResponses([]);

    await pressButton('Clock in');

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });
});

test('a clock-in that is followed by a render error is uploaded after the reload', async () => {
  const server = answerClockEvents(createServer());
  const { device } = await renderApp({ server });
  await screen.findByRole('button', { name: 'Clock in' });
  device.isOnline = false;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { ClockButtons } = clockButtons;
  const renderButtons = jest.spyOn(clockButtons, 'ClockButtons').mockImplementation((props) => {
    if (props.openShift) throw new Error('Render failed');
    return ClockButtons(props);
  });

  await pressButton('Clock in');
  await screen.findByRole('button', { name: 'Reload the app' });
  renderButtons.mockRestore();
  device.isOnline = true;
  await pressButton('Reload the app');

  await waitFor(() => expect(listSentEvents(server)).toMatchObject([{ type: 'in' }]));
});
