import { createEmail } from './accounts';
import type { Row } from './api';
import { addDays } from './dates';
import type { Firm } from './firm';
import { waitForMail } from './mailbox';

const LINK_PATTERN = /http\S+\/sign-off\/\w+/;

/** Approves last week, 40 h at 90.50, for a new employee on a new project of the default client. */
export async function createBillableWeek(firm: Firm): Promise<Row> {
  const project = await firm.createProject({ purchaseOrderNumber: 'PO-4711' });
  const employee = await firm.createEmployee({ fullName: 'Linh Nguyễn' });
  await firm.createAssignment(employee, project, { hourlyRate: '90.50' });
  await firm.createApprovedWeek(employee, project);
  return project;
}

export async function waitForSignOffLink(email: string): Promise<string> {
  const { text } = await waitForMail(email, LINK_PATTERN);
  return LINK_PATTERN.exec(text)![0];
}

/** Sends a timesheet of `createBillableWeek` through the API, and returns its link. */
export async function createSignOffLink(firm: Firm): Promise<string> {
  const { clientCompanyId } = await createBillableWeek(firm);
  const { id } = await firm.owner.api.post('/client-timesheets', {
    clientCompanyId,
    from: firm.lastWeekStart,
    to: addDays(firm.lastWeekStart, 6),
  });
  const email = createEmail('buyer');
  await firm.owner.api.post(`/client-timesheets/${id}/send`, { emails: [email] });
  return waitForSignOffLink(email);
}
