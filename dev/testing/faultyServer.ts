import type { Schema } from '@/lib/api';

import { captivePortalPage, problem, Reply, throwNetworkError, throwTimeout } from './replies';
import { createServer } from './server';

export const FAULTS = [
  'none',
  'lostRequest',
  'lostReply',
  'duplicateDelivery',
  'delayedCopy',
  'serverError',
  'htmlPage',
  'appKilled',
] as const;
export type Fault = (typeof FAULTS)[number];

/** The server refuses every change that names this project. */
export const REFUSED_PROJECT_ID = 'project-refused';

/** An API that deduplicates writes as the contract specifies, behind a network with faults. */
export class FaultyServer {
  readonly server = createServer();
  /** The id of each applied event, correction and entry, and each `mutationId`, in order. */
  readonly appliedIds: string[] = [];
  /** Each applied edit as `ENTRY_ID HOURS`. */
  readonly appliedEdits: string[] = [];
  readonly hoursByEntryId = new Map<string, number>();
  private readonly delayedCopies: (() => unknown)[] = [];

  /** Each write request consumes one of `faults`. `killApp` restarts the app during a request. */
  constructor(
    private readonly faults: Fault[],
    private readonly killApp: () => void,
  ) {
    this.server
      .on('post', '/clock-events', ({ body }) =>
        this.deliverRequest(() => ({
          results: body.events.map((event) => this.storeEvent(event)),
        })),
      )
      .on('post', '/shift-corrections', ({ body }) =>
        this.deliverRequest(() => this.storeRow(body)),
      )
      .on('post', '/time-entries', ({ body }) =>
        this.deliverRequest(() =>
          this.storeRow(body, () => this.hoursByEntryId.set(body.id, body.hours)),
        ),
      )
      .on('patch', '/time-entries/{id}', ({ path: { id = '' }, body }) =>
        this.deliverRequest(() => {
          const mutation = { id: body.mutationId ?? '' };
          const exists = this.hoursByEntryId.has(id) || this.appliedIds.includes(mutation.id);
          if (!exists) return problem(404, 'not_found');
          return this.storeRow(mutation, () => {
            this.hoursByEntryId.set(id, body.hours ?? NaN);
            this.appliedEdits.push(`${id} ${body.hours}`);
          });
        }),
      )
      .on('delete', '/time-entries/{id}', ({ path: { id = '' } }) =>
        this.deliverRequest(() => {
          if (!this.appliedIds.includes(id)) return problem(404, 'not_found');
          this.hoursByEntryId.delete(id);
          return undefined;
        }),
      );
  }

  deliverDelayedCopies(): void {
    this.delayedCopies.splice(0).forEach((apply) => apply());
  }

  stopFaults(): void {
    this.faults.length = 0;
  }

  private storeRow(row: { id: string; projectId?: string | null }, apply?: () => unknown): Reply {
    if (row.projectId === REFUSED_PROJECT_ID) return problem(422, 'not_assigned');
    if (!this.appliedIds.includes(row.id)) {
      this.appliedIds.push(row.id);
      apply?.();
    }
    return new Reply(200, 'application/json', JSON.stringify(row));
  }

  private storeEvent(event: Schema<'ClockEventInput'>): Schema<'ClockEventResult'> {
    const { id } = event;
    const status = this.appliedIds.includes(id) ? 'duplicate' : 'created';
    const isStored = this.storeRow(event).status === 200;
    return isStored ? { id, status } : { id, status: 'rejected', code: 'not_assigned' };
  }

  private async deliverRequest<Response>(apply: () => Response): Promise<Response | Reply> {
    const fault = this.faults.shift();
    if (fault === 'lostRequest') throwNetworkError();
    if (fault === 'serverError') return problem(503, 'database_unavailable');
    if (fault === 'htmlPage') return captivePortalPage();
    if (fault === 'delayedCopy') {
      this.delayedCopies.push(apply);
      throwTimeout();
    }
    const response = apply();
    if (fault === 'lostReply') throwTimeout();
    if (fault === 'appKilled') return new Promise(() => this.killApp());
    return fault === 'duplicateDelivery' ? apply() : response;
  }
}
