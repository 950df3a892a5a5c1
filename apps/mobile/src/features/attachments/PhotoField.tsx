import { MAX_PHOTO_COUNT } from '@groundworks/domain/common/fields';
import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Field, type FieldProps } from '../../ui/forms/Field';
import { spacing } from '../../ui/theme';
import { PhotoStrip } from './PhotoStrip';
import { useAttachmentPicker } from './useAttachmentPicker';

interface PhotoFieldProps extends FieldProps {
  value: string[] | undefined;
  onChange: (photoIds: string[]) => void;
  maxCount?: number;
}

export function PhotoField({ value = [], onChange, maxCount = MAX_PHOTO_COUNT, ...field }: PhotoFieldProps): ReactNode {
  const { t } = useLingui();
  const { openPicker, isImporting, pickerElement } = useAttachmentPicker({
    accepts: 'images',
    maxCount: maxCount - value.length,
    onPick: (photos) => onChange([...value, ...photos.map(({ id }) => id)]),
  });
  const isFull = value.length >= maxCount;

  return (
    <Field {...field} hint={isFull ? t`No more photos fit. Remove one to add another.` : field.hint}>
      <View style={styles.content}>
        <PhotoStrip photoIds={value} onRemove={(removedId) => onChange(value.filter((id) => id !== removedId))} />
        {!isFull && <Button label={t`Add photo`} icon={Camera} isLoading={isImporting} onPress={openPicker} />}
      </View>
      {pickerElement}
    </Field>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
