import type { CreatedIngestToken, IngestToken } from '@groundworks/domain/positions/schemas';
import type { TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { generateSecretToken, hashSecretToken } from '../../http/secretTokens';

const MAX_TOKEN_COUNT = 200;

export function queryIngestTokens(scope: TenantScope): Promise<IngestToken[]> {
  return scope.transaction
    .selectFrom('ingest_tokens')
    .select(['id', 'name', 'created_at'])
    .where('company_id', '=', scope.companyId)
    .where('revoked_at', 'is', null)
    .orderBy('created_at', 'desc')
    .execute();
}

export async function createIngestToken(scope: TenantScope, name: string): Promise<CreatedIngestToken> {
  if ((await queryIngestTokens(scope)).length >= MAX_TOKEN_COUNT) {
    throw new HttpError(409, 'too_many_tokens', `a company can have at most ${MAX_TOKEN_COUNT} ingest tokens`);
  }

  const token = generateSecretToken();
  const { id } = await scope.transaction
    .insertInto('ingest_tokens')
    .values({
      company_id: scope.companyId,
      name,
      token_hash: hashSecretToken(token),
      created_at: scope.now.toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}

export async function revokeIngestToken(scope: TenantScope, id: string): Promise<void> {
  await scope.transaction
    .updateTable('ingest_tokens')
    .set({ revoked_at: scope.now.toISOString() })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('ingest token', id));
}
