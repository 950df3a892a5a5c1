import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runReadTransaction, runWriteTransaction } from '../../src/database/transactions';
import { createAsset, createCompanyAdmin } from '../support/fixtures';
import { createRefusal, sendRequest } from '../support/requests';
import { server } from '../support/testServer';

const { database } = server.context;

test('row-level security alone stops a query without a company_id filter', async () => {
  const admin = await createCompanyAdmin();
  const ownAsset = await createAsset(admin);
  await createAsset(await createCompanyAdmin());

  const rows = await runReadTransaction(server.context, { companyId: admin.company_id }, ({ transaction }) =>
    transaction.selectFrom('assets').select('id').execute(),
  );

  expect(rows).toEqual([{ id: ownAsset.id }]);
});

test('row-level security refuses to move a row to another company', async () => {
  const admin = await createCompanyAdmin();
  const stranger = await createCompanyAdmin();
  await createAsset(admin);

  const update = runWriteTransaction(server.context, { companyId: admin.company_id }, ({ transaction }) =>
    transaction.updateTable('assets').set({ company_id: stranger.company_id }).execute(),
  );

  await expect(update).rejects.toThrow('row-level security');
});

test('every table that the tenant role can read has the isolation policy', async () => {
  const { rows } = await sql`
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
      AND has_table_privilege('groundworks_tenant', oid, 'SELECT')
      AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))
  `.execute(database);

  expect(rows).toEqual([]);
});

test('only the tables that belong to no company lack the isolation policy', async () => {
  const { rows } = await sql`
    SELECT relname FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
      AND NOT EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid AND polname = 'tenant_isolation')
    ORDER BY relname
  `.execute(database);

  expect(rows.map((row) => row.relname)).toEqual([
    'accounts',
    'kysely_migration',
    'kysely_migration_lock',
    'password_codes',
    'rate_limits',
  ]);
});

test('every foreign key between tenant tables is composite', async () => {
  const { rows } = await sql`
    SELECT conname FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND contype = 'f' AND cardinality(conkey) = 1
      AND confrelid NOT IN ('companies'::regclass, 'accounts'::regclass)
  `.execute(database);

  expect(rows).toEqual([]);
});

test("answers 404 to a PUT on another company's id", async () => {
  const asset = await createAsset(await createCompanyAdmin());

  const response = await sendRequest(await createCompanyAdmin(), 'PUT', `/assets/${asset.id}`, asset);

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});

test("answers 404 to a reference to another company's record", async () => {
  const stranger = await createCompanyAdmin();

  const response = await sendRequest(await createCompanyAdmin(), 'PUT', `/assets/${randomUUID()}`, {
    kind: 'vehicle',
    name: 'Van',
    default_driver_id: stranger.id,
  });

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});
