import { createApiClient } from '../../src/api/apiClient';
import { uploadInspection } from '../../src/api/inspectionsApi';
import { requestLogin } from '../../src/api/loginApi';
import { startInMemoryServer } from '../inMemoryServer/index.mjs';

const UPLOAD = { id: 'inspection-1', revision: 2 };

function createRespondingClient(status, data) {
  return { post: jest.fn().mockResolvedValue({ status, data }) };
}

function getRequestOptions(apiClient) {
  const [, , options] = apiClient.post.mock.lastCall;
  return options;
}

test.each([200, 409])(
  'accepts status %i with the uploaded id and revision',
  async status => {
    const apiClient = createRespondingClient(status, UPLOAD);

    await expect(
      uploadInspection(apiClient, { upload: UPLOAD }),
    ).resolves.toBeUndefined();
  },
);

test.each([
  [200, { ...UPLOAD, revision: 1 }],
  [200, { ...UPLOAD, id: 'inspection-2' }],
  [409, { ...UPLOAD, revision: 1 }],
  [202, UPLOAD],
  [200, ''],
  [200, null],
])(
  'does not accept status %i with %j as an acknowledgment',
  async (status, data) => {
    const apiClient = createRespondingClient(status, data);

    await expect(
      uploadInspection(apiClient, { upload: UPLOAD }),
    ).rejects.toMatchObject({ code: 'unexpectedResponse' });
  },
);

test('allows an upload 30 s plus 1 s per 20 kB', async () => {
  const apiClient = createRespondingClient(200, UPLOAD);
  const upload = { ...UPLOAD, memo: 'x'.repeat(1700000) };

  await uploadInspection(apiClient, { upload });

  expect(getRequestOptions(apiClient).timeout / 1000).toBeCloseTo(30 + 85, 1);
});

test('reports upload progress as a fraction', async () => {
  const apiClient = createRespondingClient(200, UPLOAD);
  const onProgress = jest.fn();
  await uploadInspection(apiClient, { upload: UPLOAD, onProgress });

  getRequestOptions(apiClient).onUploadProgress({ progress: 0.64 });

  expect(onProgress).toHaveBeenCalledWith(0.64);
});

test.each([401, 404, 429])(
  'does not treat a proxy’s %i page as a refused login',
  async status => {
    const apiClient = createRespondingClient(status, '<h1>Proxy</h1>');

    await expect(requestLogin(apiClient, {})).rejects.toMatchObject({
      code: 'unexpectedResponse',
    });
  },
);

test('fails a login with the code "timeout" after 15 s', async () => {
  const server = await startInMemoryServer();
  server.setSwitches({ delayUntil: new Promise(() => {}) });
  const onRejected = jest.fn();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  try {
    const login = requestLogin(createApiClient(server.serverUrl), {}).catch(
      onRejected,
    );

    await jest.advanceTimersByTimeAsync(14999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await login;

    expect(onRejected.mock.lastCall).toMatchObject([{ code: 'timeout' }]);
  } finally {
    jest.useRealTimers();
    await server.stopServer();
  }
});
