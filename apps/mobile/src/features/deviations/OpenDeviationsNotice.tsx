import { sortBySeverity } from '@groundworks/domain/deviations/sortDeviations';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, spacing, toneColors, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getDeviationExcerpt } from './getDeviationExcerpt';
import { useUnclosedDeviations } from './queries';

const MAX_EXCERPT_COUNT = 3;

/** Tells an asset's next user what is known to be wrong with it. Renders nothing when nothing is. */
export function OpenDeviationsNotice({ assetId }: { assetId: string }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const deviations = sortBySeverity(useUnclosedDeviations({ asset_id: assetId }) ?? []);
  const [mostSevereDeviation] = deviations;
  if (!mostSevereDeviation) return null;

  const deviationCount = deviations.length;
  const heading = t`${plural(deviationCount, { one: '# open deviation', other: '# open deviations' })}`;
  const excerpts = deviations.slice(0, MAX_EXCERPT_COUNT).map((deviation) => getDeviationExcerpt(deviation.text));
  const href = deviationCount === 1 ? `/deviations/${mostSevereDeviation.id}` : `/fleet/${assetId}`;
  const { foreground, background } = toneColors[mostSevereDeviation.severity === 'high' ? 'danger' : 'warning'];

  return (
    <Touchable
      aria-label={[heading, ...excerpts].join(', ')}
      onPress={() => router.navigate(href)}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <TriangleAlert size={20} color={colors[foreground]} />
      <View style={styles.text}>
        <Text variant="detailLabel" color={foreground}>
          {heading}
        </Text>
        {excerpts.map((excerpt, index) => (
          <Text key={index} variant="detail" numberOfLines={1}>
            {excerpt}
          </Text>
        ))}
      </View>
      <ChevronRight size={22} color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
