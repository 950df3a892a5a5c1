import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import type { Asset } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme';
import { OpenDeviationsNotice } from '../deviations/OpenDeviationsNotice';

export function OutOfServiceBanner({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { name } = asset;
  if (!asset.out_of_service) return null;

  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors.danger }]}>
      <Ban size={32} color={colors.surface} />
      <View style={styles.text}>
        <Text variant="heading" color="surface">{t`Out of service`}</Text>
        <Text variant="detail" color="surface">{t`Don't use ${name} until a foreman puts it back in service.`}</Text>
      </View>
    </View>
  );
}

function InspectionNotice({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (asset.inspection_due_date === null || !isInspectionOverdue(asset, today)) return null;

  const dueDate = formatDate(asset.inspection_due_date);
  return <Notice icon={CalendarX} message={t`Inspection overdue since ${dueDate}`} />;
}

/** What someone must know before starting `asset`. Renders nothing when all is well. */
export function AssetWarnings({ asset }: { asset: Asset }): ReactNode {
  return (
    <>
      <OutOfServiceBanner asset={asset} />
      <InspectionNotice asset={asset} />
      <OpenDeviationsNotice key={asset.id} assetId={asset.id} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
