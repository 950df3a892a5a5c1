import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Avatar } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { roleLabels } from '../users/roleLabels';

interface ColleaguePickerProps {
  excludedIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A list of the company's active users, of which any number can be selected. */
export function ColleaguePicker({ excludedIds, selectedIds, onChange }: ColleaguePickerProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const users = useReferenceData().users.filter((user) => user.is_active && !excludedIds.includes(user.id));

  function renderUser(user: User): ReactNode {
    const isSelected = selectedIds.includes(user.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={user.name}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? selectedIds.filter((id) => id !== user.id) : [...selectedIds, user.id])}
        style={isSelected && { backgroundColor: colors.successSurface }}
      >
        <ListRow
          title={user.name}
          subtitle={t(roleLabels[user.role])}
          leading={<Avatar name={user.name} />}
          trailing={
            isSelected ? (
              <CircleCheck size={28} color={colors.success} />
            ) : (
              <Circle size={28} strokeWidth={1.5} color={colors.textMuted} />
            )
          }
        />
      </Touchable>
    );
  }

  return (
    <CardList
      items={users}
      renderItem={renderUser}
      getSearchText={(user) => user.name}
      emptyState={
        <EmptyState
          icon={Users}
          title={t`Nobody to choose`}
          message={t`An admin invites colleagues under Administration.`}
        />
      }
    />
  );
}
