import { randomBytes } from 'node:crypto';
import * as Sentry from '@sentry/react-native';
import * as v from 'valibot';
import { SentryErrorReporter } from '../../src/adapters/SentryErrorReporter';

// This is the real SDK. Importing it starts an interval, which would keep Jest's process alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const MESSAGE_BODY = 'The gate code is 4711';

const sendEnvelope = jest.fn().mockResolvedValue({ statusCode: 200 });
const errorReporter = new SentryErrorReporter({
  dsn: 'https://key@sentry.invalid/1',
  transport: () => ({ send: sendEnvelope, flush: async () => true }),
});

beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // In a development build the SDK asks Metro to symbolicate the stack.
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
});
afterAll(() => Sentry.close());

/** Returns everything that the SDK has sent since the last call, as text. */
async function takeSentText() {
  await Sentry.flush();
  return JSON.stringify(sendEnvelope.mock.calls.splice(0));
}

test('tags a report with the company', async () => {
  errorReporter.setCompanyId('company-1');

  errorReporter.reportError(new Error('disk is full'));

  expect(await takeSentText()).toContain('"company_id":"company-1"');
});

test("redacts the message body that a cause's validation error quotes", async () => {
  const cause = new v.ValiError(v.safeParse(v.number(), MESSAGE_BODY).issues);

  errorReporter.reportError(new Error('pull failed', { cause }));

  const sentText = await takeSentText();
  expect(sentText).toContain('but received [redacted]');
  expect(sentText).not.toContain(MESSAGE_BODY);
});

test('sends no breadcrumbs', async () => {
  Sentry.addBreadcrumb({ category: 'console', message: MESSAGE_BODY });

  errorReporter.reportError(new Error('render failed'));

  const sentText = await takeSentText();
  expect(sentText).toContain('render failed');
  expect(sentText).not.toContain(MESSAGE_BODY);
});

test('sends neither the password nor the token in a thrown object', async () => {
  const credentials = { password: 'correct horse battery', refresh_token: randomBytes(32).toString('base64url') };

  errorReporter.reportError(credentials);

  const sentText = await takeSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toContain(credentials.password);
  expect(sentText).not.toContain(credentials.refresh_token);
});
