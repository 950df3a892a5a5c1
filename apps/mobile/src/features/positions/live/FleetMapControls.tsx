import { useLingui } from '@lingui/react/macro';
import Scan from 'lucide-react-native/icons/scan';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerButton } from '../../../ui/forms/PickerButton';
import { IconButton } from '../../../ui/IconButton';
import { contentWidth, spacing } from '../../../ui/theme';

interface FleetMapControlsProps {
  onSearch: () => void;
  onShowAll: () => void;
  /** Notices below the controls. */
  children: ReactNode;
}

export function FleetMapControls({ onSearch, onShowAll, children }: FleetMapControlsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.controls}>
      <PickerButton
        isLabelHidden
        label={t`Find machine or vehicle`}
        placeholder={t`Find machine or vehicle`}
        valueText={undefined}
        icon={Search}
        onPress={onSearch}
        action={<IconButton variant="outlined" label={t`Show the whole fleet`} icon={Scan} onPress={onShowAll} />}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...contentWidth, position: 'absolute', padding: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
});
