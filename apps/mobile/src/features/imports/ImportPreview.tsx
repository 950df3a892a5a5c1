import type { ImportChange, ImportError, ImportKind, ImportResult } from '@groundworks/domain/imports/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { getImportErrorMessage } from './getImportErrorMessage';
import { useColumnTexts } from './useColumnTexts';

interface ImportPreviewProps {
  kind: ImportKind;
  result: ImportResult;
}

function ErrorRow({ kind, error }: { kind: ImportKind; error: ImportError }): ReactNode {
  const { t } = useLingui();
  const { getColumnName, getChoiceList } = useColumnTexts(kind);
  const field = error.field ?? '';
  const rowNumber = error.row;
  const columnName = error.reason === 'missing_column' ? getColumnName(field) : error.column;
  return (
    <ListRow
      title={[t`Row ${rowNumber}`, columnName].filter(Boolean).join(' · ')}
      subtitle={t(getImportErrorMessage(error, getChoiceList(field)))}
    />
  );
}

interface CountedSectionProps {
  title: string;
  totalCount: number;
  children: ReactNode[];
}

/** `totalCount` exceeds the number of `children` when the server listed only the first rows. */
function CountedSection({ title, totalCount, children }: CountedSectionProps): ReactNode {
  const { t } = useLingui();
  const remainingCount = totalCount - children.length;
  if (totalCount === 0) return null;
  return (
    <Section title={`${title} (${totalCount})`}>
      <RowGroup>{children}</RowGroup>
      {remainingCount > 0 && <Text color="textMuted">{t`And ${remainingCount} more.`}</Text>}
    </Section>
  );
}

function PreviewNotices({ kind, result }: ImportPreviewProps): ReactNode {
  const { t } = useLingui();
  const { created_count, updated_count, error_count } = result;
  const columnNames = result.ignored_columns.join(', ');
  const sheetNames = result.ignored_sheets.join(', ');
  return (
    <>
      {error_count > 0 && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={t`Nothing is imported until you correct the file and choose it again.`}
        />
      )}
      {error_count + created_count + updated_count === 0 && (
        <Notice tone="success" icon={CircleCheck} message={t`The file has nothing new.`} />
      )}
      {error_count === 0 && created_count > 0 && kind === 'users' && (
        <Notice tone="success" icon={Mail} message={t`New people get an invitation by e-mail.`} />
      )}
      {columnNames !== '' && <Notice message={t`Columns that are not imported: ${columnNames}`} />}
      {sheetNames !== '' && <Notice message={t`Sheets that are not imported: ${sheetNames}`} />}
    </>
  );
}

function ChangeSections({ kind, result }: ImportPreviewProps): ReactNode {
  const { t } = useLingui();
  const { getColumnName } = useColumnTexts(kind);
  const unchangedCount = result.unchanged_count;

  function renderChanges(action: ImportChange['action']): ReactNode[] {
    return result.changes
      .filter((change) => change.action === action)
      .map(({ row, name, fields }) => {
        const columnNames = fields.map(getColumnName).join(', ');
        return <ListRow key={row} title={name} subtitle={columnNames && t`Changes: ${columnNames}`} />;
      });
  }

  return (
    <>
      <CountedSection title={t`Will be updated`} totalCount={result.updated_count}>
        {renderChanges('update')}
      </CountedSection>
      <CountedSection title={t`Will be added`} totalCount={result.created_count}>
        {renderChanges('create')}
      </CountedSection>
      {unchangedCount > 0 && (
        <Text color="textMuted">
          {t`${plural(unchangedCount, { one: '# row is already up to date.', other: '# rows are already up to date.' })}`}
        </Text>
      )}
    </>
  );
}

export function ImportPreview({ kind, result }: ImportPreviewProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <PreviewNotices kind={kind} result={result} />
      <CountedSection title={t`To correct`} totalCount={result.error_count}>
        {result.errors.map((error) => (
          <ErrorRow key={`${error.row}:${error.field}`} kind={kind} error={error} />
        ))}
      </CountedSection>
      {result.error_count === 0 && <ChangeSections kind={kind} result={result} />}
    </>
  );
}
