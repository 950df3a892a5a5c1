import { randomUUID } from 'node:crypto';
import { type Language, MAX_NAME_LENGTH } from '@groundworks/domain/common/fields';
import { createChoiceCellSchema, EmailCellSchema, NameCellSchema } from '@groundworks/domain/imports/cellSchemas';
import { activeChoices, languageChoices, roleChoices } from '@groundworks/domain/imports/importColumns';
import { canAdministerCompany } from '@groundworks/domain/users/canAdministerCompany';
import * as v from 'valibot';
import { isConstraintViolation } from '../../database/conflicts';
import type { ActorScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { disconnectUser } from '../../realtime/notifications';
import { enqueueTask } from '../../tasks/enqueueTask';
import { revokeUserTokens } from '../auth/queries';
import { countCompanyInvitations } from '../auth/usageLimits';
import { getUser, selectUsers, type UserRow } from '../users/queries';
import { fanOutInvitationsTask } from './fanOutInvitations';
import {
  getFinalRecords,
  type Importer,
  type ImportRow,
  isResolvedRow,
  type ResolvedRow,
  type RowError,
  type RowResult,
} from './Importer';
import { linkUserAccounts, queryActiveEmails, upsertRecords } from './queries';

const STORED_FIELDS = ['name', 'email', 'role', 'language', 'is_active'] as const;
type UserRecord = Pick<UserRow, 'id' | 'is_invitation_accepted' | (typeof STORED_FIELDS)[number]>;

const RowSchema = v.partial(
  v.object({
    name: NameCellSchema,
    first_name: NameCellSchema,
    last_name: NameCellSchema,
    email: EmailCellSchema,
    role: createChoiceCellSchema(roleChoices),
    language: createChoiceCellSchema(languageChoices),
    is_active: createChoiceCellSchema(activeChoices),
  }),
);
type RowValues = v.InferOutput<typeof RowSchema>;

interface StoredData {
  usersByEmail: Map<string | null, UserRow>;
  activeEmails: Set<string>;
  defaultLanguage: Language;
}

/** Beside last names, a Name column holds either first names or full names. Half a name never replaces a stored one. */
function getFullName({ name, first_name = name, last_name }: RowValues, storedName?: string): string | undefined {
  if (first_name === undefined || last_name === undefined) return name ?? storedName ?? first_name ?? last_name;
  return name?.includes(last_name) ? name : `${first_name} ${last_name}`;
}

function resolveRow({ rowNumber, values }: ImportRow<RowValues>, stored: StoredData): RowResult<UserRecord> {
  const { email } = values;
  if (email === undefined) return { rowNumber, field: 'email', reason: 'missing_value' };
  const storedRecord = stored.usersByEmail.get(email);
  if (storedRecord?.deletion_requested_at) return { rowNumber, field: 'email', reason: 'deletion_requested' };
  const name = getFullName(values, storedRecord?.name);
  if (name === undefined) return { rowNumber, field: 'name', reason: 'missing_value' };
  if (name.length > MAX_NAME_LENGTH) return { rowNumber, field: 'last_name', reason: 'too_long' };

  const defaults = {
    role: 'operator',
    language: stored.defaultLanguage,
    is_active: true,
    is_invitation_accepted: false,
  } as const;
  const record: UserRecord = { id: randomUUID(), ...defaults, ...storedRecord, ...values, email, name };
  // After the first sign-in, the language is the user's own setting.
  if (storedRecord?.is_invitation_accepted) record.language = storedRecord.language;
  if (record.is_active && !storedRecord?.is_active && stored.activeEmails.has(email)) {
    return { rowNumber, field: 'email', reason: 'email_in_use' };
  }
  return { rowNumber, key: email, keyField: 'email', record, storedRecord };
}

function findLastAdminErrors(storedUsers: UserRow[], rows: ResolvedRow<UserRecord>[]): RowError[] {
  if (getFinalRecords(storedUsers, rows).some(canAdministerCompany)) return [];
  return rows
    .filter(({ storedRecord }) => storedRecord && canAdministerCompany(storedRecord))
    .map(({ rowNumber, record }) => ({
      rowNumber,
      field: record.is_active ? 'role' : 'is_active',
      reason: 'last_admin',
    }));
}

async function resolveRows(scope: ActorScope, rows: ImportRow<RowValues>[]): Promise<RowResult<UserRecord>[]> {
  const users = await selectUsers(scope).execute();
  const emails = rows.flatMap((row) => row.values.email ?? []);
  const stored: StoredData = {
    usersByEmail: new Map(users.map((user) => [user.email, user])),
    activeEmails: await queryActiveEmails(scope, emails),
    defaultLanguage: (await getUser(scope, scope.userId)).language,
  };
  const results = rows.map((row) => resolveRow(row, stored));
  return [...results, ...findLastAdminErrors(users, results.filter(isResolvedRow))];
}

async function upsertUsers(scope: ActorScope, changes: ResolvedRow<UserRecord>[]): Promise<void> {
  const newUserIds = changes.filter(({ storedRecord }) => !storedRecord).map(({ record }) => record.id);
  try {
    await upsertRecords(scope, 'users', STORED_FIELDS, changes);
    await linkUserAccounts(scope, newUserIds);
  } catch (error) {
    if (!isConstraintViolation(error, 'users_active_account_key')) throw error;
    throw new HttpError(409, 'email_in_use', 'another company took an e-mail address of the file during the import');
  }
}

async function writeChanges(scope: ActorScope, changes: ResolvedRow<UserRecord>[]): Promise<void> {
  await upsertUsers(scope, changes);

  // Only users who have signed in have sessions to end.
  for (const { record, storedRecord } of changes.filter((change) => change.record.is_invitation_accepted)) {
    if (!record.is_active) await revokeUserTokens(scope, record.id);
    else if (record.role !== storedRecord?.role) await disconnectUser(scope, record.id);
  }

  const userIds = changes
    .filter(
      ({ record, storedRecord }) => record.is_active && !storedRecord?.is_active && !record.is_invitation_accepted,
    )
    .map(({ record }) => record.id);
  await countCompanyInvitations(scope, userIds.length);
  await enqueueTask(scope.transaction, fanOutInvitationsTask, { companyId: scope.companyId, userIds });
}

/** A row is matched by its e-mail address. */
export const userImporter: Importer<RowValues, UserRecord> = {
  kind: 'users',
  rowSchema: RowSchema,
  storedFields: STORED_FIELDS,
  resolveRows,
  writeChanges,
};
