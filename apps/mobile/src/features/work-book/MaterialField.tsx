import { MAX_NAME_LENGTH } from '@groundworks/domain/common/fields';
import { getMaterialSuggestions, type MaterialSuggestion } from '@groundworks/domain/work-book/getMaterialSuggestions';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { TextField, type TextFieldProps } from '../../ui/forms/TextField';
import { radius, spacing } from '../../ui/theme';
import { useMaterialLines } from './queries';

interface MaterialFieldProps extends Pick<TextFieldProps, 'value' | 'onChange' | 'error'> {
  projectId: string;
  /** Called after `onChange`. */
  onSuggestionPress: (suggestion: MaterialSuggestion) => void;
}

/** A text field that suggests the materials of the project's earlier lines. */
export function MaterialField({ projectId, onSuggestionPress, ...field }: MaterialFieldProps): ReactNode {
  const { t } = useLingui();
  const suggestions = getMaterialSuggestions(useMaterialLines(projectId) ?? [], field.value ?? '');

  function selectSuggestion(suggestion: MaterialSuggestion): void {
    field.onChange(suggestion.material);
    onSuggestionPress(suggestion);
  }

  return (
    <View style={styles.spaced}>
      <TextField {...field} label={t`Material`} maxLength={MAX_NAME_LENGTH} autoCorrect={false} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.spaced}
        >
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion.material}
              label={suggestion.material}
              style={styles.suggestion}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
  suggestion: { borderRadius: radius.pill, paddingHorizontal: spacing.lg },
});
