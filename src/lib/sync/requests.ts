import { api, type Schema } from '@/lib/api';
import { isRefusal } from '@/lib/errors';
import type { Change, ClockEventChange, CorrectionChange, EntryChange } from '@/types/sync';
import { getChangedFields } from '@/utils/queuedEntries';

/** The refusal code of each change that the server decided, or null for an accepted one. */
export type Outcomes = Map<string, string | null>;

const MAX_BATCH_SIZE = 500;

/**
 * Returns the leading clock events that one request carries. A full batch ends before a clock-in
 * where it can, since the server accepts a late earlier shift only as a whole.
 */
function selectEventBatch(changes: Change[]): ClockEventChange[] {
  const events: ClockEventChange[] = [];
  for (const change of changes) {
    if (change.kind !== 'clockEvent') break;
    events.push(change);
  }
  if (events.length <= MAX_BATCH_SIZE) return events;
  const types = events.map(({ type }) => type);
  const lastClockInIndex = types.lastIndexOf('in', MAX_BATCH_SIZE);
  return events.slice(0, lastClockInIndex > 0 ? lastClockInIndex : MAX_BATCH_SIZE);
}

function toEventInput(change: ClockEventChange): Schema<'ClockEventInput'> {
  const { id, type, at, shiftId, project, position } = change;
  return {
    id,
    type,
    at,
    projectId: project.projectId,
    ...(type !== 'in' && { shiftId }),
    ...(position && {
      latitude: position.latitude,
      longitude: position.longitude,
      mockLocation: position.mocked,
    }),
  };
}

async function sendClockEvents(accountId: string, events: ClockEventChange[]): Promise<Outcomes> {
  const body = { sentAt: new Date().toISOString(), events: events.map(toEventInput) };
  const { results } = await api.post('/clock-events', { body, accountId });
  const outcomes = new Map(results.map(({ id, code }) => [id, code ?? null]));
  const missing = events.find(({ id }) => !outcomes.has(id));
  if (missing) throw new Error(`POST /clock-events gave no result for event ${missing.id}`);
  return outcomes;
}

async function sendCorrection(accountId: string, change: CorrectionChange): Promise<void> {
  const { id, shiftId, project, startedAt, endedAt, breakMinutes, reason } = change;
  const body = { id, projectId: project.projectId, startedAt, endedAt, breakMinutes, reason };
  await api.post('/shift-corrections', {
    body: shiftId === id ? body : { ...body, shiftId },
    accountId,
  });
}

async function sendEntryChange(accountId: string, change: EntryChange): Promise<void> {
  const { entry } = change;
  const path = { id: entry.id };
  if (change.kind === 'entryDelete') {
    await api.delete('/time-entries/{id}', { path, accountId }).catch((error: unknown) => {
      if (!isRefusal(error, 'not_found')) throw error;
    });
  } else if (change.kind === 'entryUpdate') {
    const changedFields = getChangedFields(change.previous, entry);
    const { projectId, workDate, hours, description, billable } = changedFields;
    const body = { projectId, workDate, hours, description, billable, mutationId: change.id };
    await api.patch('/time-entries/{id}', { path, body, accountId });
  } else {
    const { id, projectId, workDate, hours, description, billable } = entry;
    const body = { id, projectId, workDate, hours, description, billable };
    await api.post('/time-entries', { body, accountId });
  }
}

/** Rethrows an `error` that is not a refusal. */
function getRefusalCode(error: unknown): string {
  if (!isRefusal(error)) throw error;
  return error.code;
}

function toOutcomes(changes: Change[], code: string | null): Outcomes {
  return new Map(changes.map(({ id }) => [id, code]));
}

/**
 * Sends `first` in one request, a clock event together with those that follow it in `later`.
 * Rejects when the request has to be retried.
 */
export async function sendNextRequest(
  accountId: string,
  first: Change,
  later: Change[],
): Promise<Outcomes> {
  if (first.kind === 'clockEvent') {
    const events = selectEventBatch([first, ...later]);
    return sendClockEvents(accountId, events).catch((error: unknown) =>
      toOutcomes(events, getRefusalCode(error)),
    );
  }
  const request =
    first.kind === 'correction'
      ? sendCorrection(accountId, first)
      : sendEntryChange(accountId, first);
  return toOutcomes([first], await request.then(() => null, getRefusalCode));
}
