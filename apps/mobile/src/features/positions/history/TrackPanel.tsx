import type { TimedPoint, TrackSummary } from '@groundworks/domain/positions/summarizeTrack';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { MapPanel } from '../map/MapPanel';
import { formatPointTime } from './formatPointTime';

interface TrackPanelProps {
  summary: TrackSummary;
  selectedPoint: TimedPoint;
  onSelect: (point: TimedPoint) => void;
}

export function TrackPanel({ summary, selectedPoint, onSelect }: TrackPanelProps): ReactNode {
  const { t } = useLingui();
  const formatters = useFormatters();
  const { timedPoints } = summary;
  const selectedIndex = timedPoints.indexOf(selectedPoint);
  const km = formatters.formatNumber(summary.km, 1);
  const stopCount = timedPoints.filter((point) => point.stopEndedAt !== null).length;
  const speed = Math.round(selectedPoint.position.speed_kmh);

  return (
    <MapPanel>
      <Text variant="detailLabel" color="textMuted" style={[styles.text, styles.summary]}>
        {t`${km} km · ${plural(stopCount, { one: '# stop', other: '# stops' })}`}
      </Text>
      <Stepper
        previous={{ label: t`Earlier point`, icon: StepBack, value: timedPoints[selectedIndex - 1] }}
        next={{ label: t`Later point`, icon: StepForward, value: timedPoints[selectedIndex + 1] }}
        onChange={onSelect}
      >
        <Text role="heading" variant="title" style={styles.text}>
          {formatPointTime(selectedPoint, formatters)}
        </Text>
        <Text color="textMuted" style={styles.text}>
          {selectedPoint.stopEndedAt === null ? t`${speed} km/h` : t`Stopped`}
        </Text>
      </Stepper>
    </MapPanel>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' }, summary: { marginTop: spacing.xs } });
