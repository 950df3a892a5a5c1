import type { User } from '@groundworks/domain/users/schemas';

/** "Deleted user" stays whole. */
export function getFirstName({ name, is_erased }: User): string {
  return is_erased ? name : name.replace(/ .*/, '');
}
