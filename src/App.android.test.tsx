import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';

import { buildMe, fillField, pressButton } from '@dev/testing';
import { pressBackButton } from '@dev/testing/nativeEvents';
import { renderApp } from '@dev/testing/renderApp';

describe("Android's back button", () => {
  async function renderChangedForm() {
    await renderApp({ me: buildMe('manager'), path: 'project-editor' });
    await fillField('Code', 'NE-204');
  }

  test('closes a pushed screen', async () => {
    await renderApp({ path: 'notifications' });
    await screen.findByRole('heading', { name: 'Notifications' });
    await pressBackButton();
    expect(await screen.findByRole('heading', { name: 'Time' })).toBeOnTheScreen();
  });

  test('returns from another tab to the first', async () => {
    await renderApp();
    await userEvent.press(await screen.findByRole('tab', { name: 'Tasks' }));
    await pressBackButton();
    expect(screen.getByRole('tab', { name: 'Time' })).toBeSelected();
  });

  test('leaves the app from the first tab', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    await renderApp();
    await screen.findByRole('tab', { name: 'Time' });
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('leaves a changed form after "Discard"', async () => {
    await renderChangedForm();
    await pressBackButton();
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'Time' })).toBeOnTheScreen();
  });

  test('closes the discard question and keeps the input', async () => {
    await renderChangedForm();
    await pressBackButton();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('NE-204');
  });
});
