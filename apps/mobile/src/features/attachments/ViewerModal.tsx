import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { AttachmentFile } from '../../sync/files/LocalFiles';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice } from '../../ui/Notice';
import { FullScreenModal } from './FullScreenModal';
import { useShareAttachment } from './useShareAttachment';

interface ViewerModalProps {
  title: string;
  /** What the share button sends. */
  file: AttachmentFile;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function ViewerModal({ file, children, ...modal }: ViewerModalProps): ReactNode {
  const { t } = useLingui();
  const shareMutation = useShareAttachment();
  const shareButton = (
    <IconButton
      label={t`Share or open in another app`}
      icon={Share}
      isDisabled={shareMutation.isPending}
      onPress={() => shareMutation.mutate(file)}
    />
  );
  return (
    <FullScreenModal {...modal} headerAction={shareButton}>
      <ErrorNotice error={shareMutation.error} />
      {children}
    </FullScreenModal>
  );
}
