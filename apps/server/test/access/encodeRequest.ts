import type { MatrixRow, RequestParts } from './MatrixRow';

/** Goes into JSON, a URL or a header without escaping. */
export class RawText {
  constructor(readonly text: string) {}
}

export function isPlainObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
}

function encodeJson(value: unknown): string {
  if (value instanceof RawText) return value.text;
  if (Array.isArray(value)) return `[${value.map(encodeJson).join(',')}]`;
  if (!isPlainObject(value)) return JSON.stringify(value ?? null);
  const members = getDefinedEntries(value).map(([key, member]) => `"${key}":${encodeJson(member)}`);
  return `{${members.join(',')}}`;
}

function getDefinedEntries(values: object = {}) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

/** UTF-8 has no lone surrogates, so they become replacement characters. */
function encodeText(value: unknown) {
  return Buffer.from(typeof value === 'string' ? value : encodeJson(value));
}

/** Stays under Node's 16 KB limit for the URL and the headers together. */
function encodeShortText(value: unknown) {
  return encodeText(value).subarray(0, 1500);
}

function encodeUrlValue(value: unknown) {
  if (isPlainObject(value)) return encodeShortText(value).toString('base64url');
  const text = encodeShortText(value).toString();
  return value instanceof RawText ? text : encodeURIComponent(text);
}

function encodeHeaderValue(value: unknown) {
  if (!isPlainObject(value)) return String(encodeShortText(value)).replace(/[^ -~]+/g, encodeURIComponent);
  const pairs = getDefinedEntries(value).map(([key, text]) => `${key} ${encodeShortText(text).toString('base64')}`);
  return pairs.join(',');
}

function encodeBody({ content, csvRow, body }: RequestParts) {
  if (content !== undefined) return { body: content };
  if (csvRow) {
    const lines = [Object.keys(csvRow), Object.values(csvRow).map(encodeText)].map((cells) => cells.join(';'));
    return { contentType: 'text/csv', body: lines.join('\r\n') };
  }
  return body === undefined ? {} : { contentType: 'application/json', body: encodeJson(body) };
}

export function getRoute(row: MatrixRow) {
  const [method, urlPattern] = row.name.split(' ');
  return { method, urlPattern };
}

export function encodeRequest(row: MatrixRow, parts: RequestParts) {
  const { method, urlPattern } = getRoute(row);
  const path = urlPattern.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(parts.params?.[name]));
  const query = getDefinedEntries(parts.query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const { contentType, body } = encodeBody(parts);
  const headers = getDefinedEntries({
    authorization: parts.accessToken && `Bearer ${parts.accessToken}`,
    'content-type': contentType,
    ...parts.headers,
  });
  return {
    method,
    url: `${path}?${query.join('&')}`,
    headers: Object.fromEntries(headers.map(([name, value]) => [name, encodeHeaderValue(value)])),
    body,
  };
}
