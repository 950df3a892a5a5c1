import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type AttachmentTileProps, FileTile } from './FileTile';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

function ImageTile({ attachment, onLongPress }: AttachmentTileProps): ReactNode {
  const { t } = useLingui();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const fileName = attachment.file_name;
  return (
    <>
      <Thumbnail
        attachmentId={attachment.id}
        label={t`Photo ${fileName}`}
        style={styles.image}
        onPress={() => setIsViewerOpen(true)}
        onLongPress={onLongPress}
      />
      {isViewerOpen && <PhotoViewer photos={[attachment]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

/** An image or a file tile that opens the attachment. */
export function AttachmentPreview(props: AttachmentTileProps): ReactNode {
  const Tile = isImageMime(props.attachment.mime) ? ImageTile : FileTile;
  // The key resets the tile when a list recycles its row.
  return <Tile key={props.attachment.id} {...props} />;
}

// A fixed shape keeps a list from jumping when the image arrives.
const styles = StyleSheet.create({ image: { width: 240, maxWidth: '100%', height: 180 } });
