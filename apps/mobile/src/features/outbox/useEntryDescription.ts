import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type LocalRecords, parseRecord, type OutboxEntry, type QueuedTable } from '../../database/tables';
import { useRecord } from '../../database/useRecords';
import { type ReferenceData, useReferenceData } from '../../session/ReferenceData';

export interface EntryDescription {
  title: MessageDescriptor;
  subject?: string;
  /** What the user wrote. */
  text?: string;
  /** The screen that shows or edits the record. */
  href?: string;
}

const describers: { [Table in QueuedTable]: (record: LocalRecords[Table], data: ReferenceData) => EntryDescription } = {
  users: () => ({ title: msg`My settings`, href: '/account' }),
  checks: ({ id, asset_id, results }, { assetsById }) => ({
    title: msg`Pre-start check`,
    subject: assetsById.get(asset_id)?.name,
    text: results
      .map((result) => result.note)
      .filter(Boolean)
      .join('\n'),
    href: `/checks/${id}`,
  }),
  deviations: ({ id, project_id, text }, { projectsById }) => ({
    title: msg`Deviation`,
    subject: projectsById.get(project_id)?.name,
    text,
    href: `/deviations/${id}`,
  }),
  trips: ({ id, asset_id, purpose }, { assetsById }) => ({
    title: msg`Trip`,
    subject: assetsById.get(asset_id)?.name,
    text: purpose,
    href: `/trips/${id}`,
  }),
  odometer_readings: ({ asset_id, odometer_km }, { assetsById }) => ({
    title: msg`Odometer reading`,
    subject: assetsById.get(asset_id)?.name,
    text: `${odometer_km} km`,
  }),
  diary_entries: ({ id, project_id, text }, { projectsById }) => ({
    title: msg`Diary entry`,
    subject: projectsById.get(project_id)?.name,
    text,
    href: `/diary-entries/${id}`,
  }),
  work_lines: ({ id, project_id, material }, { projectsById }) => ({
    title: msg`Work book line`,
    subject: projectsById.get(project_id)?.name,
    text: material ?? undefined,
    href: `/work-lines/${id}`,
  }),
  members: ({ conversation_id }) => ({ title: msg`Read status and mute`, href: `/conversations/${conversation_id}` }),
  messages: ({ conversation_id, body, attachment }) => ({
    title: msg`Message`,
    subject: attachment?.file_name,
    text: body,
    href: `/conversations/${conversation_id}`,
  }),
};

function describeRecord<Table extends QueuedTable>(
  table: Table,
  record: unknown,
  data: ReferenceData,
): EntryDescription | null {
  const describe: (typeof describers)[Table] = describers[table];
  return record ? describe(parseRecord(table, record), data) : null;
}

/** Returns undefined while loading. */
export function useEntryDescription(entry: OutboxEntry): EntryDescription | undefined {
  const referenceData = useReferenceData();
  const record = useRecord(entry.table_name, entry.id);
  if (record === undefined) return undefined;
  return describeRecord(entry.table_name, record ?? entry.server_copy, referenceData) ?? { title: msg`Deleted item` };
}
