import { randomUUID } from 'node:crypto';

import { acceptInvite, createEmail, inviteOwner, PASSWORD, type User } from './accounts';
import type { Row } from './api';
import { addDays, getInstant, getToday, getWeekStart } from './dates';
import { waitForCode } from './mailbox';

/** Request fields that replace a builder's defaults. */
type Fields = Record<string, unknown>;

/** The week to fill: by default last week, with 8 hours from Monday to Friday. */
type WeekOptions = { weekStart?: string; dailyHours?: number[] };

/** A firm of one test, whose records are built through the public API. */
export class Firm {
  readonly today: string;
  readonly weekStart: string;
  /** The Monday of the last complete week, which takes entries on all of its days. */
  readonly lastWeekStart: string;

  private sequenceNumber = 0;
  private defaultClient?: Promise<Row>;
  private defaultWorkPeriod?: Promise<Row>;

  /** `owner` is the firm's HR administrator and manager. */
  private constructor(
    readonly owner: User,
    readonly timeZone: string,
  ) {
    this.today = getToday(timeZone);
    this.weekStart = getWeekStart(this.today);
    this.lastWeekStart = addDays(this.weekStart, -7);
  }

  static async create(timeZone: string): Promise<Firm> {
    const invite = await inviteOwner();
    const api = await acceptInvite(invite);
    const fullName = 'Olivia Owens';
    await api.post('/firms', { name: 'Northwind Consulting', timeZone, currency: 'EUR', fullName });
    const { id } = await api.get('/me');
    return new Firm({ id, fullName, email: invite.email, password: PASSWORD, api }, timeZone);
  }

  /** Returns the instant of `timeOfDay` (HH:MM) on `date` in the firm's zone. */
  getInstant(date: string, timeOfDay: string): Date {
    return getInstant(date, timeOfDay, this.timeZone);
  }

  createClient(fields: Fields = {}): Promise<Row> {
    return this.owner.api.post('/client-companies', { name: 'Harbour Energy', ...fields });
  }

  /** Returns the client that locations and projects belong to by default. */
  getDefaultClient(): Promise<Row> {
    return (this.defaultClient ??= this.createClient());
  }

  async createLocation(fields: Fields = {}): Promise<Row> {
    return this.owner.api.post('/work-locations', {
      name: 'North Terminal',
      clientCompanyId: fields.clientCompanyId ?? (await this.getDefaultClient()).id,
      ...fields,
    });
  }

  /** By default all seven days are working days, so that a flow behaves alike on every weekday. */
  createWorkPeriod(fields: Fields = {}): Promise<Row> {
    return this.owner.api.post('/work-periods', {
      name: 'Day shift',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      startTime: '08:00',
      endTime: '17:00',
      breakMinutes: 60,
      dailyTargetHours: 8,
      ...fields,
    });
  }

  /** Returns the work period that assignments use by default. */
  getDefaultWorkPeriod(): Promise<Row> {
    return (this.defaultWorkPeriod ??= this.createWorkPeriod());
  }

  /** Registers an employee, whose approver is the owner, without accepting the invite. */
  inviteEmployee(fields: Fields = {}): Promise<Row> {
    return this.owner.api.post('/employees', {
      fullName: 'Carl Jensen',
      employeeNo: `T-${++this.sequenceNumber}`,
      email: createEmail('employee'),
      hireDate: this.getStartDate(),
      roles: ['employee'],
      approverId: this.owner.id,
      ...fields,
    });
  }

  /** Registers an employee and accepts the mailed invite. */
  async createEmployee(fields: Fields = {}): Promise<User> {
    const { id, email, fullName } = await this.inviteEmployee(fields);
    const api = await acceptInvite({ email, code: await waitForCode(email) });
    return { id, email, fullName, password: PASSWORD, api };
  }

  async createProject(fields: Fields = {}): Promise<Row> {
    return this.owner.api.post('/projects', {
      name: 'Turbine Retrofit',
      code: `P-${++this.sequenceNumber}`,
      clientCompanyId: fields.clientCompanyId ?? (await this.getDefaultClient()).id,
      startDate: this.getStartDate(),
      budgetHours: 100,
      status: 'active',
      ...fields,
    });
  }

  async createAssignment(
    employee: { id: string },
    project: Row,
    fields: Fields = {},
  ): Promise<Row> {
    return this.owner.api.post('/assignments', {
      employeeId: employee.id,
      projectId: project.id,
      startDate: this.getStartDate(),
      role: 'Engineer',
      workPeriodId: fields.workPeriodId ?? (await this.getDefaultWorkPeriod()).id,
      ...fields,
    });
  }

  createEntry(employee: User, project: Row, fields: Fields = {}): Promise<Row> {
    return employee.api.post('/time-entries', {
      id: randomUUID(),
      projectId: project.id,
      workDate: this.today,
      hours: 8,
      description: 'Site inspection',
      billable: true,
      ...fields,
    });
  }

  /** Enters a week's hours and returns its draft report. */
  async createDraftWeek(employee: User, project: Row, options: WeekOptions = {}): Promise<Row> {
    const { weekStart = this.lastWeekStart, dailyHours = [8, 8, 8, 8, 8] } = options;
    let reportId = '';
    for (const [dayIndex, hours] of dailyHours.entries()) {
      const workDate = addDays(weekStart, dayIndex);
      ({ reportId } = await this.createEntry(employee, project, { workDate, hours }));
    }
    return employee.api.get(`/time-reports/${reportId}`);
  }

  async createSubmittedWeek(employee: User, project: Row, options?: WeekOptions): Promise<Row> {
    const { id } = await this.createDraftWeek(employee, project, options);
    return employee.api.post(`/time-reports/${id}/submit`);
  }

  async createApprovedWeek(employee: User, project: Row, options?: WeekOptions): Promise<Row> {
    const { id, version } = await this.createSubmittedWeek(employee, project, options);
    return this.owner.api.post(`/time-reports/${id}/approve`, { version });
  }

  /** Employment, projects and assignments begin eight weeks before this week by default. */
  private getStartDate(): string {
    return addDays(this.weekStart, -56);
  }
}
