import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as v from 'valibot';
import { expect, onTestFinished, test } from 'vitest';
import { ApnsChannel } from '../../src/adapters/push/ApnsChannel';
import { createPushChannels, PushConfigurationSchema } from '../../src/adapters/push/createPushChannels';
import { FcmChannel } from '../../src/adapters/push/FcmChannel';
import { apnsKeyPem, rsaKeyPem } from '../support/pushServers';

function writeTemporaryFile(content: string) {
  const directory = mkdtempSync(join(tmpdir(), 'groundworks-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'key'), content);
  return join(directory, 'key');
}

function getIssues(variables: object) {
  return v
    .safeParse(PushConfigurationSchema, variables)
    .issues?.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
}

test('creates no channel without settings', () => {
  expect(createPushChannels(v.parse(PushConfigurationSchema, {}))).toEqual({});
});

test('creates both channels from their key files', () => {
  const serviceAccount = {
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: rsaKeyPem,
    token_uri: '',
  };
  const configuration = v.parse(PushConfigurationSchema, {
    APNS_KEY_FILE: writeTemporaryFile(apnsKeyPem),
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
    FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(serviceAccount)),
  });

  expect(createPushChannels(configuration)).toEqual({ ios: expect.any(ApnsChannel), android: expect.any(FcmChannel) });
});

test('refuses incomplete APNs settings', () => {
  expect(getIssues({ APNS_KEY_ID: 'KEY' })).toEqual([
    'APNS_KEY_FILE must be set together with APNS_KEY_ID and APNS_TEAM_ID',
  ]);
});

test('refuses the wrong kind of file without printing it', () => {
  expect(getIssues({ FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile(apnsKeyPem) })).toEqual([
    'FCM_SERVICE_ACCOUNT_FILE must be the path of a readable service account JSON file',
  ]);
});
