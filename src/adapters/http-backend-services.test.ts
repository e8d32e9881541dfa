import { createHttpBackendServices } from './http-backend-services';

const { auth, sync } = createHttpBackendServices('https://api.example.com/');
const fetchMock = jest.fn();

function mockResponse(status: number, body: string) {
  fetchMock.mockResolvedValue({ ok: status < 300, text: async () => body });
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset();
});

afterEach(() => jest.useRealTimers());

test('requestCode posts JSON without a bearer token', async () => {
  mockResponse(204, '');
  await auth.requestCode('a@example.com');
  expect(fetchMock).toHaveBeenCalledWith('https://api.example.com/auth/code/request', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":"a@example.com"}',
    signal: expect.anything(),
  });
});

test('deleteUser sends the bearer token without a content type', async () => {
  mockResponse(204, '');
  await auth.deleteUser('token-1');
  expect(fetchMock.mock.calls[0][1].headers).toEqual({ authorization: 'Bearer token-1' });
});

test('an error response keeps its code and retryAfterSeconds', async () => {
  mockResponse(429, '{"code":"rate_limited","message":"limit exceeded","retryAfterSeconds":90}');
  await expect(auth.requestCode('a@example.com')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test.each([200, 401, 502])('an HTML response with status %i is unreachable', async (status) => {
  mockResponse(status, '<html>Captive portal</html>');
  await expect(auth.deleteUser('token-1')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a network failure is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await expect(auth.getUser('token-1')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a request is aborted after 20 s', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const request = auth.getUser('token-1');
  jest.advanceTimersByTime(20_000);
  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test('pullProjects returns a document that fails projectSchema unchanged', async () => {
  const response = {
    documents: [{ id: 'a', revisionId: 'b', design: { shape: 'spiral' } }],
    checkpoint: { sequence: 1 },
  };
  mockResponse(200, JSON.stringify(response));
  expect(await sync.pullProjects('token-1', { batchSize: 100 })).toEqual(response);
});
