import * as v from 'valibot';
import type { Task } from '../../tasks/Task';

export const deleteExpiredCredentialsTask: Task = {
  name: 'delete_expired_credentials',
  payloadSchema: v.unknown(),
  schedule: '10 * * * *',
  async run({ database, clock }): Promise<void> {
    const now = clock.getCurrentTime().toISOString();
    await database.deleteFrom('rate_limits').where('expires_at', '<', now).execute();
    await database.deleteFrom('password_codes').where('expires_at', '<', now).execute();
    await database.deleteFrom('refresh_tokens').where('expires_at', '<', now).execute();

    await database
      .deleteFrom('token_families')
      .where((builder) =>
        builder.not(
          builder.exists(
            builder
              .selectFrom('refresh_tokens')
              .select('token_hash')
              .whereRef('token_family_id', '=', 'token_families.id'),
          ),
        ),
      )
      .execute();

    // Correcting the address of an invitation leaves the mistyped account without a user.
    await database
      .deleteFrom('accounts')
      .where((builder) =>
        builder.not(
          builder.exists(builder.selectFrom('users').select('users.id').whereRef('auth_subject', '=', 'accounts.id')),
        ),
      )
      .execute();
  },
};
