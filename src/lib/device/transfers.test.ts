// The API client on React Native's own XMLHttpRequest and FormData. Only the native module is a mock.
import { waitFor } from '@testing-library/react-native';

const mockListeners = new Map();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener(name, listener) {
      mockListeners.set(name, listener);
      return { remove: () => undefined };
    },
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
  },
}));

// Set before axios loads, since it selects its adapter from the globals.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const { createEnvironment } = jest.requireActual('@dev/testing/environment');
const { api } = jest.requireActual('@/lib/api');
const { startApp } = jest.requireActual('@/lib/startApp');
const { files } = jest.requireActual('./files');
const { sendRequest } = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;

const REQUEST_ID = 1;
const photo = { uri: 'file:///cache/1.jpg', name: 'março.jpg', mimeType: 'image/jpeg', size: 200 };

function emitEvent(name, ...values) {
  mockListeners.get(name)([REQUEST_ID, ...values]);
}

async function waitForNativeRequest() {
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  const [, , , headers, body, , , , setRequestId] = sendRequest.mock.lastCall;
  setRequestId(REQUEST_ID);
  return { headers, body };
}

/** The native module delivers a binary `body` as base64. */
function completeRequest(status = 200, mediaType = 'application/json', body = '{}') {
  emitEvent('didReceiveNetworkResponse', status, { 'Content-Type': mediaType });
  emitEvent('didReceiveNetworkData', body);
  emitEvent('didCompleteNetworkResponse');
}

function downloadExport() {
  return api.download('/client-timesheets/{id}/export', { path: { id: '1' }, fileName: 'a.pdf' });
}

beforeEach(async () => {
  const { services } = await createEnvironment();
  await startApp({ ...services, server: { baseUrl: 'https://api.example.com' } });
});

describe('upload', () => {
  async function startUpload(onProgress) {
    const form = await files.createFormData(photo);
    const result = api.upload('/employee-imports', { form, onProgress });
    const request = await waitForNativeRequest();
    async function finishUpload() {
      completeRequest();
      await result;
    }
    return { ...request, finishUpload };
  }

  test('the native module streams the file from its URI, under a percent-encoded name', async () => {
    const { body, finishUpload } = await startUpload();
    await finishUpload();
    expect(body.getParts()).toMatchObject([
      {
        uri: photo.uri,
        headers: {
          'content-disposition': 'form-data; name="file"; filename="mar%C3%A7o.jpg"',
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });

  test('the content type is left to the native module, which adds the boundary', async () => {
    const { headers, finishUpload } = await startUpload();
    await finishUpload();
    expect(headers).not.toHaveProperty('content-type');
  });

  test('progress is reported as a fraction', async () => {
    const onProgress = jest.fn();
    const { finishUpload } = await startUpload(onProgress);
    emitEvent('didSendNetworkData', 50, 200);
    await finishUpload();
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('download', () => {
  test('bytes that are not valid UTF-8 arrive unchanged', async () => {
    const result = downloadExport();
    await waitForNativeRequest();
    completeRequest(200, 'application/pdf', Buffer.of(37, 0, 255, 254).toString('base64'));
    expect([...(await result).bytes]).toEqual([37, 0, 255, 254]);
  });

  test('a refusal keeps its code', async () => {
    const result = downloadExport();
    await waitForNativeRequest();
    completeRequest(403, 'application/problem+json', btoa('{"code":"forbidden"}'));
    await expect(result).rejects.toMatchObject({ kind: 'refused', code: 'forbidden' });
  });

  test('a native timeout is a timeout', async () => {
    const result = downloadExport();
    await waitForNativeRequest();
    emitEvent('didCompleteNetworkResponse', 'The request timed out.', true);
    await expect(result).rejects.toMatchObject({ kind: 'timeout' });
  });
});
