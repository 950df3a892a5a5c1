import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { createUrlSchema } from '../../configuration';
import { ApnsChannel } from './ApnsChannel';
import { FcmChannel } from './FcmChannel';

const PrivateKeySchema = v.pipe(
  v.string(),
  v.transform((pem) => createPrivateKey(pem)),
);

const ServiceAccountSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ project_id: v.string(), client_email: v.string(), private_key: PrivateKeySchema, token_uri: v.string() }),
);

const ApnsKeySchema = v.pipe(
  v.string(),
  v.check((pem) => createPrivateKey(pem).asymmetricKeyType === 'ec'),
);

/** Turns a path into the file's parsed content. The issue leaves out the cause, which could quote the secret. */
function createFileSchema<Content>(
  contentSchema: v.GenericSchema<string, Content>,
  description: string,
): v.GenericSchema<string, Content> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      try {
        return v.parse(contentSchema, readFileSync(dataset.value, 'utf8'));
      } catch {
        addIssue({ message: `must be the path of a readable ${description}` });
        return NEVER;
      }
    }),
  );
}

export const PushConfigurationSchema = v.pipe(
  v.object({
    APNS_KEY_FILE: v.optional(createFileSchema(ApnsKeySchema, '.p8 key file')),
    APNS_KEY_ID: v.optional(v.string(), ''),
    APNS_TEAM_ID: v.optional(v.string(), ''),
    APNS_TOPIC: v.optional(v.string(), 'app.groundworks.fleet'),
    APNS_URL: v.optional(createUrlSchema(['https:']), 'https://api.push.apple.com'),
    FCM_SERVICE_ACCOUNT_FILE: v.optional(createFileSchema(ServiceAccountSchema, 'service account JSON file')),
    FCM_URL: v.optional(createUrlSchema(['https:', 'http:']), 'https://fcm.googleapis.com'),
  }),
  v.forward(
    v.check(({ APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID }) => {
      const settings = [APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID];
      return settings.every(Boolean) || !settings.some(Boolean);
    }, 'must be set together with APNS_KEY_ID and APNS_TEAM_ID'),
    ['APNS_KEY_FILE'],
  ),
);
type PushConfiguration = v.InferOutput<typeof PushConfigurationSchema>;

function createApnsChannel(configuration: PushConfiguration, key: string): ApnsChannel {
  const { hostname, port } = new URL(configuration.APNS_URL);
  const token = { key, keyId: configuration.APNS_KEY_ID, teamId: configuration.APNS_TEAM_ID };
  return new ApnsChannel({ token, address: hostname, port: Number(port || 443) }, configuration.APNS_TOPIC);
}

/** A platform without settings gets no channel. */
export function createPushChannels(configuration: PushConfiguration): { ios?: ApnsChannel; android?: FcmChannel } {
  const { APNS_KEY_FILE: apnsKey, FCM_SERVICE_ACCOUNT_FILE: serviceAccount } = configuration;
  return {
    ios: apnsKey === undefined ? undefined : createApnsChannel(configuration, apnsKey),
    android: serviceAccount && new FcmChannel(serviceAccount, configuration.FCM_URL),
  };
}
