import { Directory, File, Paths } from 'expo-file-system';
import * as fc from 'fast-check';
import { NativeModules } from 'react-native';

import { TestPhone } from '../../../../dev/testing/TestPhone';
import { createCrashReporter } from './createCrashReporter';

const DSN = 'https://key@sentry.invalid/1';
const SOURCE = { appVersion: '1.2.3', deviceModel: 'Pixel 9' };
const BUNDLE_FILENAME = 'app:///index.android.bundle';

// The real JavaScript SDK runs on this recording transport, which replaces its Android module.
let sentEnvelopes;
let lifecycleCalls;
const nativeSentry = {
  initNativeSdk: jest.fn(),
  closeNativeSdk: jest.fn(),
  captureEnvelope: jest.fn(),
  fetchNativeAppStart: jest.fn(),
  addBreadcrumb: jest.fn(),
  clearBreadcrumbs: jest.fn(),
};
NativeModules.RNSentry = nativeSentry;
// On any other engine, the SDK replaces the global Promise.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: () => {} };

const getSdk = () => jest.requireActual('@sentry/react-native');
const loadSdk = jest.fn(getSdk);
let reporter;

function startReporter() {
  reporter.setEnabled(true);
  return waitForSdk();
}

function waitForSdk() {
  return jest.advanceTimersByTimeAsync(50);
}

/** An envelope has one header line, and then a header line and a payload line for each item. */
function getSentReports() {
  return sentEnvelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
}

function queueReport() {
  const reportFile = new File(Paths.cache, 'sentry', 'project', 'report.envelope');
  reportFile.create({ intermediates: true, overwrite: true });
  return reportFile;
}

function createBundleError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at step (address at index.android.bundle:1:4200)`;
  return error;
}

function startPhone() {
  const phone = new TestPhone({ settings: { preferences: { isCrashReportingEnabled: true } } });
  phone.killProcess();
  phone.services.crashReporter = reporter;
  phone.startRuntime();
  return phone;
}

beforeEach(() => {
  // The fake `performance` has no numeric `timeOrigin`, so the SDK would discard each span.
  jest.useFakeTimers({ doNotFake: ['performance'] });
  jest.clearAllMocks();
  sentEnvelopes = [];
  lifecycleCalls = [];
  nativeSentry.initNativeSdk.mockImplementation(async () => lifecycleCalls.push('init') > 0);
  nativeSentry.closeNativeSdk.mockImplementation(async () => lifecycleCalls.push('close') > 0);
  nativeSentry.captureEnvelope.mockImplementation(async (base64) => {
    sentEnvelopes.push(Buffer.from(base64, 'base64').toString());
  });
  nativeSentry.fetchNativeAppStart.mockResolvedValue(null);
  reporter = createCrashReporter({ dsn: DSN, source: SOURCE, loadSdk });
});

afterEach(async () => {
  reporter.setEnabled(false);
  await waitForSdk();
  jest.clearAllTimers();
});

describe('consent', () => {
  it('loads and sends nothing before opt-in', async () => {
    reporter.recordStatusChange('on');
    reporter.captureException(new Error('before opt-in'));
    await waitForSdk();

    expect(loadSdk).not.toHaveBeenCalled();
    expect(sentEnvelopes).toEqual([]);
  });

  it('loads nothing in a build without a DSN', () => {
    createCrashReporter({ dsn: undefined, source: SOURCE, loadSdk }).setEnabled(true);

    expect(loadSdk).not.toHaveBeenCalled();
  });

  it('starts the native SDK once, with none of its own reports', async () => {
    await startReporter();
    await startReporter();

    expect(nativeSentry.initNativeSdk).toHaveBeenCalledTimes(1);
    expect(nativeSentry.initNativeSdk.mock.calls[0][0]).toMatchObject({
      dsn: DSN,
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
    });
  });

  it('sends nothing after opt-out', async () => {
    await startReporter();

    reporter.setEnabled(false);
    reporter.captureException(new Error('while stopping'));
    getSdk().captureException(new Error('from a handler of the SDK'));
    await waitForSdk();

    expect(sentEnvelopes).toEqual([]);
    expect(lifecycleCalls).toEqual(['init', 'close']);
  });

  it('deletes the queued reports at the moment of opt-out', async () => {
    await startReporter();
    const reportFile = queueReport();

    reporter.setEnabled(false);

    expect(reportFile.exists).toBe(false);
  });

  it('deletes a report that the native SDK queues while it closes', async () => {
    await startReporter();
    nativeSentry.closeNativeSdk.mockImplementation(async () => queueReport());

    reporter.setEnabled(false);
    await waitForSdk();

    expect(new Directory(Paths.cache, 'sentry').exists).toBe(false);
  });

  it('keeps the reports that an earlier process queued with consent', async () => {
    const reportFile = queueReport();

    await startReporter();

    expect(reportFile.exists).toBe(true);
  });

  it('closes the old native SDK first when opt-in follows opt-out at once', async () => {
    await startReporter();

    reporter.setEnabled(false);
    await startReporter();
    reporter.captureException(new Error('after the second opt-in'));
    await waitForSdk();

    expect(lifecycleCalls).toEqual(['init', 'close', 'init']);
    expect(sentEnvelopes).toHaveLength(1);
  });

  it('drops a report in preparation when opt-in follows opt-out at once', async () => {
    await startReporter();
    getSdk()
      .getClient()
      .addEventProcessor(async (event) => event);

    reporter.captureException(new Error('in preparation'));
    reporter.setEnabled(false);
    await startReporter();

    expect(sentEnvelopes).toEqual([]);
  });

  it('forgets the status changes from before an opt-out', async () => {
    await startReporter();
    reporter.recordStatusChange('paused');

    reporter.setEnabled(false);
    await startReporter();
    reporter.captureException(new Error('after the second opt-in'));
    await waitForSdk();

    expect(getSentReports()[0].breadcrumbs).toEqual([]);
  });

  it('runs the native SDK exactly when the last of any series of choices was opt-in', async () => {
    const choiceArbitrary = fc.record({ isEnabled: fc.boolean(), delayMs: fc.nat(3) });
    const property = fc.asyncProperty(
      fc.array(choiceArbitrary, { minLength: 1 }),
      async (choices) => {
        for (const { isEnabled, delayMs } of choices) {
          reporter.setEnabled(isEnabled);
          if (delayMs > 0) await jest.advanceTimersByTimeAsync(delayMs);
        }
        await waitForSdk();

        expect(lifecycleCalls.at(-1) === 'init').toBe(choices.at(-1).isEnabled);
        expect(lifecycleCalls.join()).not.toMatch(/init,init|close,close/);
      },
    );

    await fc.assert(property, { seed: 8, numRuns: 40 });
  });
});

describe('report content', () => {
  it('holds the app version, the device model, the stack and the status changes', async () => {
    await startReporter();

    reporter.recordStatusChange('on');
    reporter.captureException(createBundleError('cannot open com.example.bank'));
    await waitForSdk();

    expect(getSentReports()).toEqual([
      {
        event_id: expect.any(String),
        timestamp: expect.any(Number),
        platform: 'javascript',
        environment: 'development',
        level: 'error',
        release: '1.2.3',
        contexts: { device: { model: 'Pixel 9' } },
        exception: {
          values: [
            {
              type: 'TypeError',
              mechanism: { type: 'generic', handled: true },
              stacktrace: { frames: [{ filename: BUNDLE_FILENAME, lineno: 1, colno: 4201 }] },
            },
          ],
        },
        breadcrumbs: [{ category: 'filter.status', message: 'on', timestamp: expect.any(Number) }],
        sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
      },
    ]);
  });

  it('marks a fatal error so that the native SDK stores it before the process ends', async () => {
    await startReporter();

    getSdk().captureException(createBundleError('fatal'), {
      mechanism: { type: 'onerror', handled: false },
    });
    await waitForSdk();

    expect(nativeSentry.captureEnvelope.mock.calls[0][1]).toEqual({ hardCrashed: true });
  });

  it('holds the duration of a start that the native SDK measured', async () => {
    Object.assign(globalThis, { __BUNDLE_START_TIME__: 300, nativePerformanceNow: () => 400 });
    nativeSentry.fetchNativeAppStart.mockResolvedValue({
      type: 'cold',
      has_fetched: false,
      app_start_timestamp_ms: Date.now() - 400,
      spans: [],
    });

    await startReporter();

    expect(getSentReports()).toMatchObject([
      {
        type: 'transaction',
        transaction: 'App start',
        measurements: { app_start_cold: { value: 300, unit: 'millisecond' } },
      },
    ]);
  });

  it('drops the unfiltered report that the SDK makes of its own failure', async () => {
    await startReporter();
    const processEvent = jest.fn((event) => event);
    processEvent.mockRejectedValueOnce(new Error('com.example.bank'));
    getSdk().getClient().addEventProcessor(processEvent);

    reporter.captureException(new Error('first'));
    await waitForSdk();

    expect(sentEnvelopes).toEqual([]);
  });
});

describe('planted package names and paths', () => {
  const MARKER = 'planted';
  const segmentArbitrary = fc.stringMatching(/^[a-z][a-z0-9_]{0,8}$/);
  const secretArbitrary = fc.oneof(
    segmentArbitrary.map((segment) => `com.${MARKER}.${segment}`),
    segmentArbitrary.map((segment) => `/storage/emulated/0/${MARKER}/${segment}.jpg`),
    segmentArbitrary.map((segment) => `file:///data/user/0/${MARKER}/${segment}`),
    segmentArbitrary.map((segment) => `${MARKER}${segment}Error`),
  );
  const TRACE_CONTEXT = { trace_id: 'a'.repeat(32), span_id: 'b'.repeat(16), op: 'ui.load' };
  const FRAME = { filename: BUNDLE_FILENAME, function: 'step', lineno: 1, colno: 2, vars: {} };
  const COMMON_FIELDS = {
    event_id: 'c'.repeat(32),
    timestamp: 2,
    level: 'error',
    platform: 'javascript',
    message: 'text',
    logentry: { message: 'text', params: ['text'] },
    logger: 'text',
    server_name: 'text',
    release: 'text',
    dist: 'text',
    environment: 'production',
    transaction: 'App start',
    transaction_info: { source: 'custom' },
    fingerprint: ['text'],
    tags: { tag: 'text' },
    extra: { extra: 'text' },
    modules: { module: 'text' },
    user: { id: 'text', ip_address: 'text' },
    request: { url: 'text', headers: { header: 'text' } },
    sdk: { name: 'text', packages: [{ name: 'text', version: 'text' }] },
    sdkProcessingMetadata: { dynamicSamplingContext: { transaction: 'text' } },
    contexts: { trace: TRACE_CONTEXT, device: { model: 'text' }, app: { view_names: ['text'] } },
    breadcrumbs: [{ category: 'filter.status', message: 'on', timestamp: 1, data: {} }],
    threads: { values: [{ name: 'text', stacktrace: { frames: [FRAME] } }] },
    debug_meta: {
      images: [
        {
          type: 'sourcemap',
          code_file: BUNDLE_FILENAME,
          debug_id: '12345678-1234-4234-8234-123456789abc',
        },
      ],
    },
  };
  const ERROR_EVENT = {
    ...COMMON_FIELDS,
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'text',
          module: 'text',
          mechanism: { type: 'generic', handled: true, data: {} },
          stacktrace: { frames: [FRAME] },
        },
      ],
    },
  };
  const TRANSACTION = {
    ...COMMON_FIELDS,
    start_timestamp: 1,
    spans: [{ ...TRACE_CONTEXT, description: 'text', start_timestamp: 1, data: {} }],
    measurements: { app_start_cold: { value: 1, unit: 'millisecond' } },
  };

  /** Each leaf may become a secret, and each object gains a key and a value that are secrets. */
  function createPlantedArbitrary(value) {
    if (Array.isArray(value)) return fc.tuple(...value.map(createPlantedArbitrary));
    if (typeof value !== 'object') {
      return fc.oneof({ arbitrary: fc.constant(value), weight: 3 }, secretArbitrary);
    }
    const entries = Object.entries(value).map(([key, field]) => [
      key,
      createPlantedArbitrary(field),
    ]);
    return fc
      .tuple(fc.record(Object.fromEntries(entries)), secretArbitrary)
      .map(([record, secret]) => ({ ...record, [secret]: secret }));
  }

  it.each([
    ['an error event', ERROR_EVENT, undefined],
    ['a transaction', TRANSACTION, 'transaction'],
  ])('sends none from any field of %s', async (_name, template, type) => {
    await startReporter();
    let plantedEvent;
    // The last processor replaces the event, so that the planted fields reach the allowlist as is.
    getSdk()
      .getClient()
      .addEventProcessor(() => ({ ...plantedEvent, type }));
    const property = fc.asyncProperty(
      createPlantedArbitrary(template),
      secretArbitrary,
      async (event, secret) => {
        plantedEvent = event;
        getSdk().captureEvent({ type }, { attachments: [{ filename: secret, data: secret }] });
        await waitForSdk();

        expect(sentEnvelopes.at(-1) ?? '').not.toContain(MARKER);
      },
    );

    await fc.assert(property, { seed: 8, numRuns: 300 });
    expect(sentEnvelopes.length).toBeGreaterThan(20);
  });

  it('sends none from a thrown value', async () => {
    await startReporter();
    const thrownValueArbitrary = secretArbitrary.chain((secret) =>
      fc.constantFrom(
        secret,
        { [secret]: secret },
        Object.assign(new Error(secret, { cause: new Error(secret) }), { name: secret }),
        createBundleError(`failed\n    at ${secret} (${secret}:1:2)`),
      ),
    );
    const property = fc.asyncProperty(thrownValueArbitrary, async (thrownValue) => {
      reporter.captureException(thrownValue);
      await waitForSdk();

      expect(sentEnvelopes.at(-1)).not.toContain(MARKER);
    });

    await fc.assert(property, { seed: 8, numRuns: 100 });
  });
});

describe('the filter', () => {
  it.each([
    ['fails', () => Promise.reject(new Error('unreachable'))],
    ['hangs', () => new Promise(() => {})],
  ])('stays on while the transport %s', async (_name, captureEnvelope) => {
    nativeSentry.captureEnvelope.mockImplementation(captureEnvelope);
    const phone = startPhone();
    await waitForSdk();
    // Each event now reports a failed write of the filter state.
    phone.services.keyValueStore.isFull = true;

    phone.pressPowerButton(true);
    await waitForSdk();

    expect(nativeSentry.captureEnvelope).toHaveBeenCalled();
    expect(phone.getStatus()).toBe('on');
    expect(phone.getNativeState().overlay).not.toBeNull();
  });

  it('turns on when the SDK cannot be started', () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    loadSdk.mockImplementationOnce(() => {
      throw new Error('the SDK is unavailable');
    });
    const phone = startPhone();

    phone.pressPowerButton(true);

    expect(phone.getStatus()).toBe('on');
    expect(logWarning).toHaveBeenCalledTimes(1);
  });

  it('makes no request from JavaScript while it runs and reports an error', async () => {
    const sendRequest = jest.fn();
    Object.assign(globalThis, {
      fetch: sendRequest,
      XMLHttpRequest: sendRequest,
      WebSocket: sendRequest,
    });
    const phone = startPhone();
    await waitForSdk();

    phone.pressPowerButton(true);
    reporter.captureException(new Error('reported'));
    phone.pressPowerButton(false);
    await waitForSdk();

    expect(sentEnvelopes).toHaveLength(1);
    expect(sendRequest).not.toHaveBeenCalled();
  });
});
