import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createId } from '@/lib/ids';
import { signOut, startSession } from '@/lib/session';
import { startApp } from '@/lib/startApp';
import { useQueueStore } from '@/store/queue';
import { buildClockIn } from '@/utils/clockTaps';
import { isPending, isRefused } from '@/utils/queueItems';
import { buildMe, startTestSession } from '@dev/testing';
import { buildEntryValues } from '@dev/testing/clockFixtures';
import { FAULTS, FaultyServer, REFUSED_PROJECT_ID } from '@dev/testing/faultyServer';
import { buildScheduleAssignment } from '@dev/testing/scheduleFixtures';

import {
  enqueueClockEvents,
  enqueueCorrection,
  enqueueEntryCreates,
  enqueueEntryDelete,
  enqueueEntryUpdate,
} from './actions';
import { uploadQueue } from './upload';

const SEED = 20270114;
const accountId = buildMe().id;

/** Lets every storage operation and every answer of the in-memory server finish. */
function runUntilIdle() {
  return new Promise(setImmediate);
}

// Each step acts on `phone`, which also records what the user has done.
const STEPS = {
  async tapClock(phone, { projectId }) {
    const event = buildClockIn(createId(), buildScheduleAssignment({ projectId }), Date.now());
    await enqueueClockEvents(accountId, [event], async () => null);
    phone.shiftChangeIds.push(event.id);
  },
  async addShift(phone, { projectId }) {
    const clockIn = buildClockIn(createId(), buildScheduleAssignment({ projectId }), Date.now());
    await enqueueCorrection(accountId, { ...clockIn, kind: 'correction' });
    phone.shiftChangeIds.push(clockIn.id);
  },
  async createEntry(phone, { projectId }) {
    const entry = buildEntryValues({ projectId });
    await enqueueEntryCreates(accountId, [entry]);
    phone.entries.push(entry);
  },
  async editEntry({ entries }, { index }) {
    const previous = entries[index];
    if (!previous) return;
    entries[index] = { ...previous, hours: previous.hours + 0.25 };
    await enqueueEntryUpdate(accountId, previous, entries[index]);
  },
  async deleteEntry({ entries }, { index }) {
    for (const entry of entries.splice(index, 1)) await enqueueEntryDelete(accountId, entry);
  },
  upload: () => void uploadQueue(accountId),
  wait: runUntilIdle,
  toggleNetwork: ({ device }) => device.setOnline(!device.isOnline),
  expireAccessToken: ({ server }) => server.expireAccessTokens(),
  deliverDelayedCopies: ({ api }) => api.deliverDelayedCopies(),
  restart: ({ services }) => startApp(services),
  async signInAgain({ server, device }) {
    await runUntilIdle();
    await signOut();
    device.setOnline(true);
    await startSession(server.issueTokens());
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  projectId: fc.constantFrom('project-1', 'project-2', REFUSED_PROJECT_ID),
  index: fc.nat(2),
});

async function runSteps(steps, faults) {
  await AsyncStorage.clear();
  const api = new FaultyServer([...faults], () => void startApp(phone.services));
  const environment = await startTestSession({ server: api.server });
  const phone = { ...environment, api, shiftChangeIds: [], entries: [] };
  for (const step of steps) await STEPS[step.name](phone, step);

  await runUntilIdle();
  api.stopFaults();
  phone.device.setOnline(true);
  await startApp(phone.services);
  await uploadQueue(accountId);
  api.deliverDelayedCopies();
  return phone;
}

test('every action ends stored exactly once or listed under "Needs attention"', async () => {
  const steps = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const faults = fc.array(fc.constantFrom(...FAULTS), { maxLength: 30, size: 'max' });

  const property = fc.asyncProperty(steps, faults, async (...input) => {
    const { api, shiftChangeIds, entries } = await runSteps(...input);

    const { items } = useQueueStore.getState();
    const refusedItems = items.filter(isRefused);
    expect(items.filter(isPending)).toEqual([]);
    for (const id of shiftChangeIds) {
      const copies = [...api.appliedIds, ...refusedItems.map((item) => item.id)];
      expect(copies.filter((other) => other === id)).toHaveLength(1);
    }
    expect(api.appliedEdits).toEqual([...new Set(api.appliedEdits)]);
    // Each entry that the user still has is in exactly one place, with its last values.
    const refusedHours = new Map(
      refusedItems.flatMap(({ entry }) => (entry ? [[entry.id, entry.hours]] : [])),
    );
    expect([...api.hoursByEntryId, ...refusedHours].sort()).toEqual(
      entries.map(({ id, hours }) => [id, hours]).sort(),
    );
  });

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
