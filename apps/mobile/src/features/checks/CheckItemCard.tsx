import { CheckAnswerSchema } from '@groundworks/domain/checks/schemas';
import { MAX_TEXT_LENGTH } from '@groundworks/domain/common/fields';
import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { TextField } from '../../ui/forms/TextField';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing, toneColors, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { PhotoStrip } from '../attachments/PhotoStrip';
import { useAttachmentPicker } from '../attachments/useAttachmentPicker';
import { answerLabels } from './answerLabels';
import type { ItemDraft } from './useCheckDraft';

interface ItemProps {
  label: string;
  value: ItemDraft;
  onChange: (changes: Partial<ItemDraft>) => void;
}

function NoteAndPhotoFields({ label, value, onChange }: ItemProps): ReactNode {
  const { t } = useLingui();
  const { openPicker, pickerElement } = useAttachmentPicker({
    accepts: 'images',
    maxCount: 1,
    onPick([photo]) {
      if (photo) onChange({ photo_id: photo.id });
    },
  });

  return (
    <>
      <TextField
        label={t`Note on ${label}`}
        isLabelHidden
        placeholder={value.result === 'not_ok' ? t`What is wrong?` : t`Add a note`}
        value={value.note}
        onChange={(note) => onChange({ note })}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={styles.note}
        action={
          value.photo_id === null && (
            <IconButton variant="outlined" icon={Camera} label={t`Add a photo of ${label}`} onPress={openPicker} />
          )
        }
      />
      {value.photo_id !== null && (
        <PhotoStrip photoIds={[value.photo_id]} onRemove={() => onChange({ photo_id: null })} />
      )}
      {pickerElement}
    </>
  );
}

export function CheckItemCard({ label, value, onChange, error }: ItemProps & { error?: string }): ReactNode {
  const { t } = useLingui();
  const [isNoteOpened, setIsNoteOpened] = useState(value.note !== '' || value.photo_id !== null);
  const isNoteVisible = isNoteOpened || value.result === 'not_ok';
  const choices = CheckAnswerSchema.options.map((answer) => {
    const { message, icon, tone } = answerLabels[answer];
    return { value: answer, label: t(message), selectedIcon: icon, selectedColor: toneColors[tone].foreground };
  });

  function changeNoteOrPhoto(changes: Partial<ItemDraft>): void {
    // Keeps the fields visible if the answer then changes from "Not OK".
    setIsNoteOpened(true);
    onChange(changes);
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {!isNoteVisible && (
          <View style={styles.noteButton}>
            <IconButton
              icon={MessageSquarePlus}
              label={t`Add a note or photo to ${label}`}
              onPress={() => setIsNoteOpened(true)}
            />
          </View>
        )}
      </View>
      <ChoiceField
        label={label}
        isLabelHidden
        choices={choices}
        value={value.result}
        onChange={(result) => onChange({ result })}
        error={error}
      />
      {isNoteVisible && <NoteAndPhotoFields label={label} value={value} onChange={changeNoteOrPhoto} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The header extends into the card's padding, so that the button's target adds no height.
  header: { margin: -spacing.lg, marginBottom: -spacing.md, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  label: { paddingLeft: spacing.lg, paddingRight: TOUCH_TARGET_SIZE, paddingVertical: spacing.md },
  noteButton: { position: 'absolute', top: 0, right: 0 },
  note: { minHeight: TOUCH_TARGET_SIZE },
});
