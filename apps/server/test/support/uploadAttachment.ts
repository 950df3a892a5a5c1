// The app's tests import this file too, so it imports neither the server nor sharp.
import { randomBytes, randomUUID } from 'node:crypto';

interface Uploader {
  accessToken: string;
}

const SMALL_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AJQAQs//2Q==',
  'base64',
);

function padContent(header: Buffer, sizeBytes: number) {
  return Buffer.concat([header, randomBytes(sizeBytes - header.length)]);
}

/** Returns a valid 8 by 6 pixel JPEG, followed by random bytes that decoders ignore. */
export function createJpeg(sizeBytes = 1000) {
  return padContent(SMALL_JPEG, sizeBytes);
}

/** Returns a valid 8 by 6 pixel WebP in which every pixel is transparent. */
export function createTransparentWebp() {
  return Buffer.from(
    'UklGRk4AAABXRUJQVlA4WAoAAAAQAAAABwAABQAAQUxQSA8AAAABBxAREQAIwv+2iYj+hwAAVlA4IBgAAAAwAQCdASoIAAYAAUAmJaQAA3AA/v02aAA=',
    'base64',
  );
}

/** Returns random bytes that start with the signature of a PDF. */
export function createPdf(sizeBytes = 1000) {
  return padContent(Buffer.from('%PDF-1.7\n'), sizeBytes);
}

export async function sendTusRequest(user: Uploader, method: string, path: string, headers = {}, body?: Buffer) {
  const response = await fetch(`${process.env.TEST_SERVER_URL}${path}`, {
    method,
    headers: { authorization: `Bearer ${user.accessToken}`, 'tus-resumable': '1.0.0', ...headers },
    body,
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text === '' ? null : JSON.parse(text) };
}

export function createUpload(user: Uploader, id: string, sizeBytes: number, fileName = 'photo.jpg') {
  return sendTusRequest(user, 'POST', '/uploads', {
    'upload-length': String(sizeBytes),
    'upload-metadata': `attachment_id ${btoa(id)},file_name ${Buffer.from(fileName).toString('base64')}`,
  });
}

export function sendChunk(user: Uploader, id: string, offset: number, chunk: Buffer) {
  const headers = { 'upload-offset': String(offset), 'content-type': 'application/offset+octet-stream' };
  return sendTusRequest(user, 'PATCH', `/uploads/${id}`, headers, chunk);
}

/** Uploads a file in one chunk, and returns the attachment's id. */
export async function uploadAttachment(
  user: Uploader,
  { content = createJpeg(), fileName = 'photo.jpg', id = randomUUID() } = {},
) {
  await createUpload(user, id, content.length, fileName);
  const { status, body } = await sendChunk(user, id, 0, content);
  if (status !== 204) throw new Error(`upload of ${fileName} answered ${status}: ${JSON.stringify(body)}`);
  return id;
}

/** `path` is an attachment's id, optionally followed by `/thumbnail`. */
export async function downloadAttachment(user: Uploader, path: string) {
  const response = await fetch(`${process.env.TEST_SERVER_URL}/attachments/${path}`, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  return { status: response.status, headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
}
