import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../support/fixtures';
import { createJpeg, createUpload, uploadAttachment } from '../../support/uploadAttachment';
import type { MatrixRow } from '../MatrixRow';
import { policies } from '../policies';

const content = createJpeg();
const tusHeaders = { 'tus-resumable': '1.0.0' };

async function startUpload(uploader: TestUser) {
  const id = randomUUID();
  await createUpload(uploader, id, content.length);
  return { id };
}

function createDownloadRows(route: string): MatrixRow[] {
  return [
    {
      name: `${route} (in a diary entry)`,
      policy: policies.sharedRecord,
      createRequest: ({ diaryEntry }) => ({ params: { id: diaryEntry.photo_ids[0] } }),
    },
    {
      name: `${route} (in a deviation without an asset)`,
      policy: policies.readPersonalRecord,
      createRequest: ({ deviation }) => ({ params: { id: deviation.photo_ids[0] } }),
    },
    {
      name: `${route} (in a message)`,
      policy: policies.privateRecord,
      createRequest: ({ message }) => ({ params: { id: message.attachment_id } }),
    },
    {
      name: `${route} (in no record)`,
      policy: policies.privateRecord,
      createRequest: async ({ owner }) => ({ params: { id: await uploadAttachment(owner) } }),
    },
  ];
}

export const attachmentRows: MatrixRow[] = [
  { name: 'OPTIONS /uploads', policy: policies.everyone, successStatus: 204 },
  {
    name: 'POST /uploads',
    policy: policies.everyone,
    successStatus: 201,
    createRequest: () => ({
      headers: {
        ...tusHeaders,
        'upload-length': content.length,
        'upload-metadata': { attachment_id: randomUUID(), file_name: 'photo.jpg' },
      },
    }),
  },
  {
    name: 'HEAD /uploads/:id',
    policy: policies.privateRecord,
    createRequest: async ({ owner }) => ({ params: await startUpload(owner), headers: tusHeaders }),
  },
  {
    name: 'PATCH /uploads/:id',
    policy: policies.privateRecord,
    successStatus: 204,
    createRequest: async ({ owner }) => ({
      params: await startUpload(owner),
      headers: { ...tusHeaders, 'upload-offset': 0, 'content-type': 'application/offset+octet-stream' },
      content,
    }),
  },
  ...createDownloadRows('GET /attachments/:id'),
  ...createDownloadRows('GET /attachments/:id/thumbnail'),
];
