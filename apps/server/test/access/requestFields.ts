import { isPlainObject } from './encodeRequest';
import type { RequestParts } from './MatrixRow';

interface Field {
  /** For example `['body', 'results', '0', 'note']`. */
  path: string[];
  value: unknown;
}

function listNestedFields(container: unknown, parentPath: string[]): Field[] {
  if (!Array.isArray(container) && !isPlainObject(container)) return [];
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listNestedFields(value, path)];
  });
}

/** Lists every value that a request sends, the objects and arrays inside it included. */
export function listFields(request: RequestParts) {
  return ['params', 'query', 'headers', 'body', 'csvRow'].flatMap((part) => listNestedFields(request[part], [part]));
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceField(container, [key, ...remainingPath]: string[], value: unknown) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length === 0 ? value : replaceField(container[key], remainingPath, value);
  return copy;
}
