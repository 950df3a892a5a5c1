import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, spacing, toneColors, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { OpaqueImage } from './OpaqueImage';
import { useThumbnail } from './useLocalFile';
import { useUploadStatus } from './useUploadStatus';

function UploadBadge({ percent, isRejected }: { percent: number | null; isRejected: boolean }): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[isRejected ? 'danger' : 'warning'];
  const IdleIcon = isRejected ? CircleAlert : Clock;
  const Icon = percent === null ? IdleIcon : CloudUpload;
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon size={16} color={colors[foreground]} />
      {percent !== null && (
        <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.3}>
          {percent}%
        </Text>
      )}
    </View>
  );
}

interface ThumbnailProps {
  attachmentId: string;
  label: string;
  /** Gives the thumbnail its size. */
  style: ViewStyle;
  onPress: () => void;
  onLongPress?: () => void;
}

export function Thumbnail({ attachmentId, label, style, onPress, onLongPress }: ThumbnailProps): ReactNode {
  const colors = useColors();
  const { uri, error } = useThumbnail(attachmentId);
  const uploadStatus = useUploadStatus(attachmentId);
  const placeholder = error ? (
    <ImageOff size={28} color={colors.textMuted} />
  ) : (
    <ActivityIndicator color={colors.textMuted} />
  );
  return (
    <Touchable
      aria-label={uploadStatus ? `${label}, ${uploadStatus.label}` : label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.thumbnail, { backgroundColor: colors.border, borderColor: colors.border }, style]}
    >
      {uri === null ? (
        placeholder
      ) : (
        <OpaqueImage source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {uploadStatus && <UploadBadge {...uploadStatus} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    // Outlines a white drawing on a white card.
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
});
