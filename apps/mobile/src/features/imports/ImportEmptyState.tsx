import type { ImportKind } from '@groundworks/domain/imports/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface ImportEmptyStateProps {
  kind: ImportKind;
  icon: LucideIcon;
  title: string;
}

/** The empty state of a list that an admin fills. It offers an admin the import of that kind. */
export function ImportEmptyState({ kind, icon, title }: ImportEmptyStateProps): ReactNode {
  const { t } = useLingui();
  const isAdmin = hasRole(useReferenceData().currentUser, 'admin');
  if (!isAdmin) return <EmptyState icon={icon} title={title} message={t`An admin adds these under Administration.`} />;

  return (
    <EmptyState
      icon={icon}
      title={title}
      message={t`Add them one by one, or import the spreadsheets that you already have.`}
    >
      <Button
        icon={FileSpreadsheet}
        label={t`Import from a spreadsheet`}
        onPress={() => router.navigate(`/administration/import?kind=${kind}`)}
      />
    </EmptyState>
  );
}
