import { randomUUID } from 'node:crypto';
import { getDate } from '../../support/fixtures';

export function getIdParams(record: { id: string }) {
  return { id: record.id };
}

export function generateIdParams() {
  return { id: randomUUID() };
}

export function getCurrentTimestamp() {
  return new Date().toISOString();
}

export function getLastWeek() {
  return { from: getDate(-6), to: getDate() };
}

/** The cursor sorts after every record, so the page is the first one. */
export function createListQuery(filter: object) {
  return { from: getDate(-6), to: getDate(6), cursor: { sortValue: getDate(7), id: randomUUID() }, ...filter };
}
