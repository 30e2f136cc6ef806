import { screen, userEvent } from '@testing-library/react-native';

import {
  buildMe,
  createServer,
  fillField,
  page,
  pickDateTime,
  pressButton,
  problem,
  renderScreen,
} from '@dev/testing';
import { buildLeavePage, buildLeaveRequest } from '@dev/testing/leaveFixtures';

import { LeaveDetailScreen } from './LeaveDetailScreen';
import { LeaveRecordEditorScreen } from './LeaveRecordEditorScreen';
import { LeaveRecordsScreen } from './LeaveRecordsScreen';

const me = buildMe('hr');
const approvedLeave = buildLeaveRequest({ status: 'approved', canDecide: false, canCancel: true });

// 15 January, 00:30 in Berlin.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T23:30:00Z') }));
afterEach(() => jest.useRealTimers());

/** Stores the leave that is created or cancelled. Like the API, it approves a colleague's at once. */
function createLeaveServer(initialLeave = []) {
  let storedLeave = initialLeave;
  function storeLeave(leave) {
    storedLeave = [leave];
    return leave;
  }
  return createServer()
    .on('get', '/employees', () =>
      page([me, { id: 'employee-jonas', fullName: 'Jonas Okafor', employeeNo: 'E-007' }]),
    )
    .on('get', '/leave-requests', () => buildLeavePage(storedLeave))
    .on('get', '/leave-requests/{id}', () => storedLeave[0])
    .on('post', '/leave-requests', ({ body }) =>
      storeLeave(
        buildLeaveRequest({ ...body, status: body.employeeId === me.id ? 'pending' : 'approved' }),
      ),
    )
    .on('post', '/leave-requests/{id}/cancel', () =>
      storeLeave({ ...storedLeave[0], status: 'cancelled', canCancel: false }),
    );
}

function renderRecords(server) {
  const screens = { LeaveRecordEditor: LeaveRecordEditorScreen, LeaveDetail: LeaveDetailScreen };
  return renderScreen(LeaveRecordsScreen, { server, me, screens });
}

async function fillRecord(employeeName) {
  await pressButton('Employee');
  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(employeeName) }));
  await pickDateTime('First day', '2027-02-04');
}

describe("HR's list", () => {
  test.each([
    ['Away today', { status: 'approved', from: '2027-01-15', to: '2027-01-15' }],
    ['Pending', { status: 'pending' }],
  ])("the filter %s requests %j, with today in the firm's zone", async (name, expectedQuery) => {
    const { server } = await renderRecords(createLeaveServer([approvedLeave]));

    await userEvent.press(await screen.findByRole('radio', { name }));

    expect(server.getRequests('get', '/leave-requests').at(-1).query).toMatchObject(expectedQuery);
  });

  test('a search without a match has its own empty state', async () => {
    const server = createServer().on('get', '/leave-requests', ({ query }) =>
      buildLeavePage(query.search === 'Zoe' ? [] : [approvedLeave]),
    );
    await renderRecords(server);
    await screen.findByText('Jonas Okafor');

    await fillField('Search by name', ' Zoe ');

    expect(await screen.findByText('No leave found')).toBeOnTheScreen();
  });
});

describe('recording leave', () => {
  test('adds it to the list as approved', async () => {
    await renderRecords(createLeaveServer());
    await pressButton('Add first');
    await fillRecord('Jonas Okafor');

    await pressButton('Save');

    expect(await screen.findByText('Leave recorded')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Jonas Okafor/ })).toHaveTextContent(
      /4 Feb 2027.*Approved/,
    );
  });

  test('needs an employee', async () => {
    const { server } = await renderScreen(LeaveRecordEditorScreen, {
      server: createLeaveServer(),
      me,
    });
    await pickDateTime('First day', '2027-02-04');

    await pressButton('Save');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
    expect(server.getRequests('post', '/leave-requests')).toEqual([]);
  });

  test("of HR's own is a request", async () => {
    await renderScreen(LeaveRecordEditorScreen, { server: createLeaveServer(), me });
    await fillRecord(me.fullName);
    expect(screen.getByText(/Your own leave is sent as a request/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  test('over other leave names the overlap and keeps the form', async () => {
    const server = createLeaveServer().on('post', '/leave-requests', () =>
      problem(409, 'leave_overlap'),
    );
    await renderScreen(LeaveRecordEditorScreen, { server, me });
    await fillRecord('Jonas Okafor');

    await pressButton('Save');

    expect(await screen.findByText(/^These dates overlap/)).toBeOnTheScreen();
    expect(screen.getAllByText('4 Feb 2027')).toHaveLength(2);
  });
});

test("HR cancels a colleague's leave, and the list shows it", async () => {
  await renderRecords(createLeaveServer([approvedLeave]));
  await pressButton(/Jonas Okafor/);
  await pressButton('Cancel leave');
  await pressButton('Yes, cancel');
  await screen.findByText('Leave cancelled');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Jonas Okafor/ })).toHaveTextContent(
    /Cancelled/,
  );
});
