import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useDraft } from '../../database/useDraft';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { PickerButton } from '../../ui/forms/PickerButton';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { type RecentWork, useRecentWork } from '../projects/queries';
import { MaterialField } from './MaterialField';
import { useLoadCounter } from './useLoadCounter';

const MaterialTextSchema = v.string();

function LoadControls({ projectId, work }: { projectId: string; work: RecentWork }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const [isChoosingMaterial, setIsChoosingMaterial] = useState(false);
  const { draft: materialText, updateDraft } = useDraft(`load-material:${projectId}`, MaterialTextSchema, '');
  const material = materialText.trim() || null;
  const { loadCount, changeCount } = useLoadCounter(projectId, work, material);

  function closeSheet(): void {
    setIsChoosingMaterial(false);
  }

  return (
    <>
      <PickerButton
        isLabelHidden
        label={t`Material of the loads`}
        valueText={material ?? undefined}
        placeholder={t`What are you hauling?`}
        icon={ChevronDown}
        onPress={() => setIsChoosingMaterial(true)}
        action={
          <IconButton
            variant="outlined"
            icon={Undo}
            label={t`Undo last load`}
            isDisabled={loadCount === 0}
            onPress={() => changeCount(-1)}
          />
        }
      />
      <View style={styles.row}>
        <View accessible aria-live="polite" aria-label={t`Your loads today: ${loadCount}`} style={styles.count}>
          <Text variant="largeTitle">{formatNumber(loadCount)}</Text>
          <Text variant="caption" color="textMuted">{t`Your loads`}</Text>
        </View>
        <Button
          variant="primary"
          icon={Truck}
          label={t`+1 load`}
          style={styles.button}
          onPress={() => changeCount(1)}
        />
      </View>
      <Sheet title={t`Material of the loads`} isVisible={isChoosingMaterial} onClose={closeSheet}>
        <MaterialField
          projectId={projectId}
          value={materialText}
          onChange={(text) => updateDraft(() => text)}
          onSuggestionPress={closeSheet}
        />
        <Button variant="primary" label={t`Done`} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

export function LoadCounter({ projectId }: { projectId: string }): ReactNode {
  const work = useRecentWork(projectId);
  return work && <LoadControls projectId={projectId} work={work} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { minWidth: 80, alignItems: 'center' },
  button: { flex: 1, minHeight: 76 },
});
