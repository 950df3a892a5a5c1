import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePhoto } from '../../sync/files/LocalFiles';
import { radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useConfirmation } from '../../ui/useConfirmation';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

function RemoveButton({ photoNumber, onRemove }: { photoNumber: number; onRemove: () => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const confirmAction = useConfirmation();
  const confirmation = { title: t`Remove this photo?`, confirmLabel: t`Remove`, isDestructive: true };
  return (
    <Touchable
      aria-label={t`Remove photo ${photoNumber}`}
      onPress={() => confirmAction(confirmation, onRemove)}
      style={styles.removeButton}
    >
      <View style={[styles.removeIcon, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <X size={20} color={colors.text} />
      </View>
    </Touchable>
  );
}

interface PhotoStripProps {
  photoIds: string[];
  /** Adds a button to each photo. It is called after the user has confirmed. */
  onRemove?: (photoId: string) => void;
}

/** Thumbnails that wrap, show their upload's progress, and open the viewer. */
export function PhotoStrip({ photoIds, onRemove }: PhotoStripProps): ReactNode {
  const { t } = useLingui();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photoCount = photoIds.length;
  if (photoCount === 0) return null;

  return (
    <View style={styles.strip}>
      {photoIds.map((id, index) => {
        const photoNumber = index + 1;
        return (
          <View key={id} style={onRemove && styles.removablePhoto}>
            <Thumbnail
              attachmentId={id}
              label={t`Photo ${photoNumber} of ${photoCount}`}
              style={onRemove ? styles.removableThumbnail : styles.thumbnail}
              onPress={() => setViewerIndex(index)}
            />
            {onRemove && <RemoveButton photoNumber={photoNumber} onRemove={() => onRemove(id)} />}
          </View>
        );
      })}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photoIds.map(describePhoto)}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Three fit in a card on a 360 dp screen.
  thumbnail: { width: 92, height: 92 },
  removableThumbnail: { width: 102, height: 102 },
  // The button extends above the thumbnail, so that the thumbnail's middle still opens the photo.
  removablePhoto: { paddingTop: spacing.md },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: spacing.sm, borderWidth: 1, borderRadius: radius.pill },
});
