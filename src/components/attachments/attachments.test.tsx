import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportAttachments } from '@/components/approvals/ReportAttachments';
import {
  createDeferred,
  createDevice,
  createServer,
  file,
  flushUpdates,
  page,
  pressButton,
  problem,
  renderScreen,
  throwTimeout,
} from '@dev/testing';
import { buildAttachment } from '@dev/testing/payrollFixtures';
import { buildTimeReport } from '@dev/testing/timesheetFixtures';

import { WeekAttachments } from './WeekAttachments';

const UPLOAD_ROUTE = '/time-reports/{id}/attachments';
const report = buildTimeReport({ status: 'approved' });
const pickedFile = { uri: 'file:///a', name: 'signed.pdf', mimeType: 'application/pdf', size: 900 };

function createAttachmentServer(attachments = []) {
  return createServer()
    .on('get', '/attachments', () => page(attachments))
    .on('get', '/attachments/{id}/file', () => file(attachments[0].contentType, 'content'))
    .on('post', UPLOAD_ROUTE, () => {
      attachments.push(buildAttachment());
      return attachments[0];
    })
    .on('delete', '/attachments/{id}', () => void attachments.pop());
}

async function openSheet(server, device = createDevice({ pickedFile })) {
  await renderScreen(() => <WeekAttachments report={report} />, { server, device });
  await pressButton(/^(Attach|1 attachment)$/);
}

async function renderReport(server, device = createDevice()) {
  await renderScreen(() => <ReportAttachments report={report} />, { server, device });
}

test.each(['Take a photo', 'Choose a file'])('"%s" attaches to an approved week', async (label) => {
  const server = createAttachmentServer();
  await openSheet(server);

  await pressButton(label);

  expect(await screen.findByText(/^1\.2 MB/)).toBeOnTheScreen();
  expect(server.getRequests('post', UPLOAD_ROUTE)).toMatchObject([{ path: { id: report.id } }]);
});

test('a file above 10 MiB is refused without a request', async () => {
  const server = createAttachmentServer();
  const size = 10 * 1024 * 1024 + 1;
  await openSheet(server, createDevice({ pickedFile: { ...pickedFile, size } }));

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.getRequests('post', UPLOAD_ROUTE)).toEqual([]);
});

test('a refused file shows the reason and no Retry', async () => {
  await openSheet(
    createServer().on('post', UPLOAD_ROUTE, () => problem(422, 'attachment_type_unsupported')),
  );

  await pressButton('Choose a file');

  expect(await screen.findByText(/isn't a PDF or a photo/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a photo whose upload timed out is sent again without the camera', async () => {
  const server = createServer().on('post', UPLOAD_ROUTE, throwTimeout);
  const device = createDevice({ pickedFile });
  await openSheet(server, device);
  await pressButton('Take a photo');
  device.pickedFile = null;
  server.on('post', UPLOAD_ROUTE, () => buildAttachment());

  fireEvent.press(await screen.findByText('Retry'));
  await flushUpdates();

  await waitFor(() => expect(server.getRequests('post', UPLOAD_ROUTE)).toHaveLength(2));
  expect(screen.queryByText("The file wasn't attached")).toBeNull();
});

test('an upload that fails after its sheet was closed shows a toast', async () => {
  const response = createDeferred();
  await openSheet(createServer().on('post', UPLOAD_ROUTE, () => response.promise));
  await pressButton('Take a photo');
  await pressButton('Close');

  response.resolve(problem(503, 'database_unavailable'));

  expect(await screen.findByText("The file wasn't attached")).toBeOnTheScreen();
});

test('a file is removed after a confirmation', async () => {
  await openSheet(createAttachmentServer([buildAttachment()]));

  await pressButton('Remove signed.pdf');
  await pressButton('Remove');

  expect(await screen.findByText('Attach')).toBeOnTheScreen();
  expect(screen.queryByText('signed.pdf')).not.toBeOnTheScreen();
});

test("a reader's tap on a PDF opens the share sheet", async () => {
  const device = createDevice();
  await renderReport(createAttachmentServer([buildAttachment()]), device);

  await pressButton('Open signed.pdf');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([{ name: 'signed.pdf', mimeType: 'application/pdf' }]),
  );
});

test('a photo that the phone cannot decode points to the share sheet', async () => {
  const photo = buildAttachment({ fileName: 'page.heic', contentType: 'image/heic' });
  await renderReport(createAttachmentServer([photo]));
  await pressButton('Open page.heic');

  fireEvent(await screen.findByRole('image', { name: 'page.heic' }), 'error');

  expect(screen.getByText(/Share it to open it/)).toBeOnTheScreen();
});

test('a list that fails to load does not look like a report without files', async () => {
  await renderReport(createServer().on('get', '/attachments', () => problem(503, 'unavailable')));

  expect(await screen.findByText("Couldn't load the attachments")).toBeOnTheScreen();
});
