import type { ImportKind } from '@groundworks/domain/imports/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

/** The empty state of an admin's list. It offers the import of that kind. */
export function ImportEmptyState({
  kind,
  icon,
  title,
}: {
  kind: ImportKind;
  icon: LucideIcon;
  title: string;
}): ReactNode {
  const { t } = useLingui();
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
