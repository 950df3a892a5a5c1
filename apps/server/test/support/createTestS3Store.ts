import { randomUUID } from 'node:crypto';
import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { S3FileStore } from '../../src/adapters/S3FileStore';

const {
  S3_ENDPOINT: endpoint,
  S3_REGION: region = 'us-east-1',
  S3_ACCESS_KEY_ID: accessKeyId = 'groundworks',
  S3_SECRET_ACCESS_KEY: secretAccessKey = 'groundworks',
} = process.env;

export const hasS3Endpoint = Boolean(endpoint);

/** Returns a store on a new bucket of the service at `S3_ENDPOINT`. */
export async function createTestS3Store() {
  if (!endpoint) throw new Error('S3_ENDPOINT is not set');
  const bucket = `groundworks-test-${randomUUID()}`;
  const credentials = { accessKeyId, secretAccessKey };
  const client = new S3({ endpoint, region, credentials, forcePathStyle: true, defaultsMode: 'standard' });
  await client.createBucket({ Bucket: bucket });

  return {
    fileStore: new S3FileStore({ endpoint, region, bucket, ...credentials }),
    async deleteStore() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket: bucket })) {
        for (const { Key } of Contents) await client.deleteObject({ Bucket: bucket, Key });
      }
      await client.deleteBucket({ Bucket: bucket });
    },
  };
}
