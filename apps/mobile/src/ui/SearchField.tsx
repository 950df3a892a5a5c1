import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from './fontScale';
import { IconButton } from './IconButton';
import { radius, spacing, TOUCH_TARGET_SIZE, typography, useColors } from './theme';

export function SearchField({ value, onChange }: { value: string; onChange: (text: string) => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        aria-label={t`Search`}
        placeholder={t`Search`}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton label={t`Clear search`} icon={X} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, fontSize: typography.body.fontSize },
});
