import { getFailedResults } from '@groundworks/domain/checks/getFailedResults';
import type { Check, CheckResult } from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../database/useRecords';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { Avatar } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { AssetRow } from '../assets/AssetRow';
import { OutOfServiceButton } from '../assets/OutOfServiceButton';
import { PhotoStrip } from '../attachments/PhotoStrip';
import { answerLabels } from './answerLabels';

function ResultSection({ title, results }: { title: string; results: CheckResult[] }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  if (results.length === 0) return null;

  function renderResult({ item_id, label, result, note, photo_id }: CheckResult): ReactNode {
    const { message, icon, tone } = answerLabels[result];
    return (
      <View key={item_id}>
        <ListRow title={label[language]} trailing={<Badge label={t(message)} icon={icon} tone={tone} />} />
        {note ? <Text style={styles.detail}>{note}</Text> : null}
        {photo_id !== null && (
          <View style={styles.detail}>
            <PhotoStrip photoIds={[photo_id]} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Section title={title}>
      <RowGroup>{results.map(renderResult)}</RowGroup>
    </Section>
  );
}

function CheckDetails({ check }: { check: Check }): ReactNode {
  const { t } = useLingui();
  const { assetsById, usersById } = useReferenceData();
  const { formatRelativeDate, formatTime } = useFormatters();
  const asset = assetsById.get(check.asset_id);
  const userName = usersById.get(check.user_id)?.name ?? '';
  const failedResults = getFailedResults(check);
  const hasFailed = failedResults.length > 0;

  return (
    <>
      <RowGroup>
        {asset && <AssetRow asset={asset} />}
        <ListRow
          title={userName}
          subtitle={`${formatRelativeDate(check.date)} ${formatTime(check.submitted_at)}`}
          leading={<Avatar name={userName} />}
          trailing={<OutboxBadge recordId={check.id} />}
        />
      </RowGroup>
      <ResultSection title={t`Faults found`} results={failedResults} />
      {asset && hasFailed && <OutOfServiceButton asset={asset} />}
      <ResultSection
        title={hasFailed ? t`Other items` : t`Checklist items`}
        results={check.results.filter((result) => !failedResults.includes(result))}
      />
    </>
  );
}

export function CheckScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const check = useRecord('checks', id);
  if (check === null) return <MissingRecordScreen title={t`Pre-start check`} />;
  return <Screen title={t`Pre-start check`}>{check && <CheckDetails check={check} />}</Screen>;
}

const styles = StyleSheet.create({ detail: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
