import * as v from 'valibot';
import { expect, test } from 'vitest';
import { StorageConfigurationSchema } from '../../src/adapters/createFileStore';

test.each([
  [{}, ['STORAGE_DIRECTORY']],
  [{ STORAGE_DIRECTORY: '/var/lib/groundworks' }, []],
  [{ S3_BUCKET: 'files', STORAGE_DIRECTORY: '/var/lib/groundworks' }, ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']],
  [{ S3_BUCKET: 'files', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' }, []],
])('given %j, names %j as missing', (variables, expectedNames) => {
  const { issues = [] } = v.safeParse(StorageConfigurationSchema, variables);

  expect(issues.map((issue) => v.getDotPath(issue))).toEqual(expectedNames);
});
