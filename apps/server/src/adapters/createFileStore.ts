import * as v from 'valibot';
import { createUrlSchema } from '../configuration';
import type { FileStore } from '../ports/FileStore';
import { DiskFileStore } from './DiskFileStore';
import { S3FileStore } from './S3FileStore';

const DiskConfigurationSchema = v.object({ STORAGE_DIRECTORY: v.string() }, 'is missing');

const S3ConfigurationSchema = v.object(
  {
    S3_BUCKET: v.string(),
    S3_ACCESS_KEY_ID: v.string(),
    S3_SECRET_ACCESS_KEY: v.string(),
    S3_REGION: v.optional(v.string(), 'us-east-1'),
    S3_ENDPOINT: v.optional(createUrlSchema(['https:', 'http:'])),
  },
  'is missing',
);

/** `S3_BUCKET` selects S3. */
export const StorageConfigurationSchema = v.lazy((variables) =>
  v.is(v.pick(S3ConfigurationSchema, ['S3_BUCKET']), variables) ? S3ConfigurationSchema : DiskConfigurationSchema,
);

export function createFileStore(configuration: v.InferOutput<typeof StorageConfigurationSchema>): FileStore {
  if ('STORAGE_DIRECTORY' in configuration) return new DiskFileStore(configuration.STORAGE_DIRECTORY);
  return new S3FileStore({
    endpoint: configuration.S3_ENDPOINT,
    region: configuration.S3_REGION,
    bucket: configuration.S3_BUCKET,
    accessKeyId: configuration.S3_ACCESS_KEY_ID,
    secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
  });
}
