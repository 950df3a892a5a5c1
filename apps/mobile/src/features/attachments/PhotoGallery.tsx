import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType, type Size, useImageResolution } from 'react-native-zoom-toolkit';
import { useSession } from '../../session/SessionContext';
import type { AttachmentFile } from '../../sync/files/LocalFiles';
import { Notice } from '../../ui/Notice';
import { PICTURE_BACKGROUND_COLOR } from './FullScreenModal';
import { OpaqueImage } from './OpaqueImage';
import { useOriginal } from './useLocalFile';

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
  if (!resolution) return <View style={containerSize} />;
  const size = fitContainer(resolution.width / resolution.height, containerSize);
  return <OpaqueImage alt={t`Enlarged photo`} source={{ uri }} resizeMethod="scale" style={size} />;
}

function PhotoPage({ photo, containerSize }: { photo: AttachmentFile; containerSize: Size<number> }): ReactNode {
  const { files } = useSession();
  const uri = useOriginal(photo).uri ?? files.findThumbnail(photo.id);
  return uri !== null && <FittedImage key={uri} uri={uri} containerSize={containerSize} />;
}

interface PhotoGalleryProps {
  ref: RefObject<GalleryRefType | null>;
  photos: AttachmentFile[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** `Gallery` resets its zoom whenever it renders, so this component reads no context, and its props must be stable. */
export const PhotoGallery = memo(function PhotoGallery({ photos, ...gallery }: PhotoGalleryProps): ReactNode {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  return (
    // On Android, the app's gesture root doesn't reach into a modal.
    <GestureHandlerRootView
      style={styles.gallery}
      onLayout={({ nativeEvent: { layout } }) => setContainerSize({ width: layout.width, height: layout.height })}
    >
      <Gallery
        {...gallery}
        data={photos}
        windowSize={LOADED_PHOTO_COUNT}
        maxScale={MAX_SCALE}
        renderItem={(photo) => <PhotoPage photo={photo} containerSize={containerSize} />}
      />
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ gallery: { flex: 1, backgroundColor: PICTURE_BACKGROUND_COLOR } });
