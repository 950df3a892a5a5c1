import { useLingui } from '@lingui/react/macro';
import { useReferenceData } from '../../session/ReferenceData';
import { getFirstName } from './getFirstName';

/** Counts and names the selected users, whom scrolling or a search may hide. Returns undefined for none. */
export function useSelectionSummary(selectedIds: string[]): string | undefined {
  const { t } = useLingui();
  const selectedUsers = useReferenceData().users.filter((user) => selectedIds.includes(user.id));
  const selectedCount = selectedUsers.length;
  if (selectedCount === 0) return undefined;
  return `${t`${selectedCount} selected`}: ${selectedUsers.map(getFirstName).join(', ')}`;
}
