import { addBreadcrumb, close, flush, setExtra } from '@sentry/react-native';
import { createSentryCrashReporter } from './sentry-crash-reporter';

// At import, the SDK starts a cleanup interval that would outlive the test run.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sentry = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sentry;
});

const DSN = 'https://key@sentry.invalid/1';

// The real SDK runs down to its call of fetch.
const fetchMock = jest.fn();

beforeEach(() => {
  global.fetch = fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(() => close());

function buildQueryError() {
  const error = new RangeError(
    'Failed query: insert into "meal_entries"\nparams: Tonkatsu,68.47\nat Tonkatsu (home/68.47)',
  );
  error.stack = `RangeError: ${error.message}\n    at saveEntries (address at main.jsbundle:1:52810)`;
  return Object.assign(error, { params: ['Tonkatsu', 68.47], cause: new Error('Tonkatsu') });
}

function createEnabledReporter(dsn: string | undefined) {
  const reporter = createSentryCrashReporter(dsn);
  reporter.setEnabled(true);
  return reporter;
}

async function listRequestBodies() {
  await flush();
  return fetchMock.mock.calls.filter(([url]) => url.includes('sentry.invalid')).map(([, { body }]) => body);
}

it('sends neither the food name nor the weight in an error', async () => {
  const reporter = createEnabledReporter(DSN);
  addBreadcrumb({ message: 'Pressed Tonkatsu' });
  setExtra('weightKg', 68.47);

  reporter.reportError(buildQueryError());

  expect(await listRequestBodies()).toEqual([expect.not.stringMatching(/Tonkatsu|\b68\.47/)]);
});

it('sends the class of the error and its position in the bundle', async () => {
  createEnabledReporter(DSN).reportError(buildQueryError());

  const [body] = await listRequestBodies();

  expect(JSON.parse(body.split('\n').at(-1)).exception.values).toContainEqual(
    expect.objectContaining({
      type: 'RangeError',
      stacktrace: {
        frames: [expect.objectContaining({ filename: 'app:///main.jsbundle', lineno: 1, colno: 52_810 })],
      },
    }),
  );
});

it('sends nothing without a DSN', async () => {
  createEnabledReporter(undefined).reportError(buildQueryError());

  expect(await listRequestBodies()).toEqual([]);
});

it('sends nothing after it is switched off', async () => {
  const reporter = createEnabledReporter(DSN);

  reporter.setEnabled(false);
  reporter.reportError(buildQueryError());

  expect(await listRequestBodies()).toEqual([]);
});

it('does not throw when the service is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  createEnabledReporter(DSN).reportError(buildQueryError());

  await expect(listRequestBodies()).resolves.toHaveLength(1);
});
