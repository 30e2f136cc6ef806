import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { storeEntryDraft } from '@/hooks/timesheet/useEntryDrafts';
import { useSessionStore } from '@/store/session';
import { buildMe, pressButton, renderScreen } from '@dev/testing';
import { buildShiftEvents, storeQueue, toQueueItems } from '@dev/testing/clockFixtures';

import { useSignOut } from './useSignOut';

const CLOCK_IN = buildShiftEvents('2027-01-14T07:00:00Z');

function SignOutButton() {
  const requestSignOut = useSignOut();
  return <Button label="Request sign-out" onPress={requestSignOut} />;
}

function storeDraft() {
  const values = { projectId: '', workDate: '2027-01-14', hours: '7', description: 'Val' };
  return storeEntryDraft(buildMe().id, 'entry-1', { entryId: 'entry-1', values });
}

test.each([
  ['1 item is waiting to sync', () => storeQueue(toQueueItems(CLOCK_IN))],
  ['1 item needs your attention', () => storeQueue(toQueueItems(CLOCK_IN, 'not_assigned'))],
  ['1 entry is unfinished', storeDraft],
])('sign-out waits for confirmation when %s', async (warning, storeWork) => {
  await storeWork();
  await renderScreen(SignOutButton);

  await pressButton('Request sign-out');

  expect(await screen.findByText(new RegExp(warning))).toBeOnTheScreen();
  expect(useSessionStore.getState().status).not.toBe('signedOut');
});
