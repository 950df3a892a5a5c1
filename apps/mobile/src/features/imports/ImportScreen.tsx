import { type ImportKind, ImportKindSchema } from '@groundworks/domain/imports/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { Screen } from '../../ui/Screen';
import { ColumnGuide } from './ColumnGuide';
import { ImportPreview } from './ImportPreview';
import { useImport } from './useImport';

const kindLabels: Record<ImportKind, MessageDescriptor> = {
  users: msg`People`,
  assets: msg`Machines`,
  projects: msg`Projects`,
};

function KindImport({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useLingui();
  const { preview, previewMutation, importMutation } = useImport(kind);
  const rowCount = preview?.result.error_count === 0 ? preview.result.created_count + preview.result.updated_count : 0;

  const footer = (
    <>
      <OnlineSubmitButton
        variant={rowCount > 0 ? 'secondary' : 'primary'}
        icon={FileSpreadsheet}
        label={preview ? t`Choose another file` : t`Choose a file`}
        mutation={previewMutation}
        isDisabled={importMutation.isPending}
        onPress={previewMutation.mutate}
      />
      {preview && rowCount > 0 && (
        <OnlineSubmitButton
          label={t`${plural(rowCount, { one: 'Import # row', other: 'Import # rows' })}`}
          mutation={importMutation}
          onPress={() => importMutation.mutate(preview.file)}
        />
      )}
    </>
  );

  return (
    <Screen title={t`Import`} subtitle={preview?.file.fileName} footer={footer}>
      <ChoiceField
        isLabelHidden
        label={t`What to import`}
        choices={ImportKindSchema.options.map((value) => ({ value, label: t(kindLabels[value]) }))}
        value={kind}
        onChange={(value) => router.setParams({ kind: value })}
      />
      {preview ? (
        <ImportPreview kind={kind} result={preview.result} />
      ) : (
        <>
          <Button
            icon={Plus}
            label={t`Add one by one instead`}
            onPress={() => router.navigate(`/administration/${kind}`)}
          />
          <ColumnGuide kind={kind} />
        </>
      )}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const kind = v.parse(v.fallback(ImportKindSchema, 'users'), useLocalSearchParams().kind);
  return <KindImport key={kind} kind={kind} />;
}
