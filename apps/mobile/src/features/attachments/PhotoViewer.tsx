import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType, type Size, useImageResolution } from 'react-native-zoom-toolkit';
import { useSession } from '../../session/SessionContext';
import type { AttachmentFile } from '../../sync/files/LocalFiles';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { spacing, useColors } from '../../ui/theme';
import { PICTURE_BACKGROUND_COLOR } from './FullScreenModal';
import { useOriginal } from './useLocalFile';
import { ViewerModal } from './ViewerModal';

// The photo on screen and one on each side.
const LOADED_PHOTO_COUNT = 3;
// A double tap zooms straight to this scale, which already shows every pixel of a 2048 px photo.
const MAX_SCALE = 4;

/** The gallery limits panning to the size of its child, so the image gets the size that it is drawn at. */
function FittedImage({ uri, containerSize }: { uri: string; containerSize: Size<number> }): ReactNode {
  const { t } = useLingui();
  const { resolution, error } = useImageResolution({ uri });
  if (error) {
    return (
      <View style={{ width: containerSize.width }}>
        <Notice
          isFullWidth
          icon={ImageOff}
          message={t`This photo can't be shown here. Try opening it in another app.`}
        />
      </View>
    );
  }
  const size = resolution ? fitContainer(resolution.width / resolution.height, containerSize) : containerSize;
  return <Image alt={t`Enlarged photo`} source={{ uri }} resizeMode="contain" resizeMethod="scale" style={size} />;
}

function PhotoPage({ photo, containerSize }: { photo: AttachmentFile; containerSize: Size<number> }): ReactNode {
  const { files } = useSession();
  const uri = useOriginal(photo).uri ?? files.findThumbnail(photo.id);
  return uri !== null && <FittedImage key={uri} uri={uri} containerSize={containerSize} />;
}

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
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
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
      {/* On Android, the app's gesture root doesn't reach into a modal. */}
      <GestureHandlerRootView
        style={styles.gallery}
        onLayout={({ nativeEvent: { layout } }) => setContainerSize({ width: layout.width, height: layout.height })}
      >
        <Gallery
          ref={gallery}
          data={photos}
          initialIndex={initialIndex}
          windowSize={LOADED_PHOTO_COUNT}
          maxScale={MAX_SCALE}
          renderItem={(item) => <PhotoPage photo={item} containerSize={containerSize} />}
          onIndexChange={setIndex}
        />
        <DownloadStatus photo={photo} />
      </GestureHandlerRootView>
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: PICTURE_BACKGROUND_COLOR },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  error: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg },
  pageButtons: { flexDirection: 'row', justifyContent: 'space-between' },
});
