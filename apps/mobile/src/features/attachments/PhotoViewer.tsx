import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import type { AttachmentFile } from '../../sync/files/LocalFiles';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice } from '../../ui/Notice';
import { spacing, useColors } from '../../ui/theme';
import { PhotoGallery } from './PhotoGallery';
import { useOriginal } from './useLocalFile';
import { ViewerModal } from './ViewerModal';

function DownloadStatus({ photo }: { photo: AttachmentFile }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { uri, error, retryDownload } = useOriginal(photo);
  if (uri !== null) return null;
  if (!error) {
    return <ActivityIndicator aria-label={t`Loading…`} size="large" color={colors.primary} style={styles.spinner} />;
  }
  return (
    <View style={styles.error}>
      <ErrorNotice error={error} onRetry={retryDownload} />
    </View>
  );
}

interface PhotoViewerProps {
  photos: AttachmentFile[];
  initialIndex?: number;
  onClose: () => void;
}

export function PhotoViewer({ photos: initialPhotos, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useLingui();
  const gallery = useRef<GalleryRefType>(null);
  // A sync that changes the record must not move the photo that is on screen.
  const [photos] = useState(initialPhotos);
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (!photo) return null;

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    gallery.current?.setIndex(nextIndex);
  }

  const photoNumber = index + 1;
  const photoCount = photos.length;
  const title = photoCount > 1 ? t`Photo ${photoNumber} of ${photoCount}` : t`Photo`;
  // A swipe is hard to make in gloves.
  const pageButtons = photoCount > 1 && (
    <View style={styles.pageButtons}>
      <IconButton
        variant="outlined"
        label={t`Previous photo`}
        icon={ChevronLeft}
        isDisabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <IconButton
        variant="outlined"
        label={t`Next photo`}
        icon={ChevronRight}
        isDisabled={photoNumber === photoCount}
        onPress={() => showPhoto(index + 1)}
      />
    </View>
  );

  return (
    <ViewerModal title={title} file={photo} footer={pageButtons} onClose={onClose}>
      <PhotoGallery ref={gallery} photos={photos} initialIndex={initialIndex} onIndexChange={setIndex} />
      <DownloadStatus photo={photo} />
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  error: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
  pageButtons: { flexDirection: 'row', justifyContent: 'space-between' },
});
