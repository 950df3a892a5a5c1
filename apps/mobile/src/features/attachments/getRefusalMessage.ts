import { MAX_ATTACHMENT_MEGABYTES } from '@groundworks/domain/attachments/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { AcceptedFiles, FileRefusal } from './importFiles';

export function getRefusalMessage({ fileName, reason }: FileRefusal, accepts: AcceptedFiles): MessageDescriptor {
  const megabytes = MAX_ATTACHMENT_MEGABYTES;
  switch (reason) {
    case 'wrong_type':
      return accepts === 'images'
        ? msg`${fileName} is not a photo.`
        : msg`${fileName} is the wrong type of file. You can attach photos, PDF, DWG and DXF.`;
    case 'too_large':
      return msg`${fileName} is too large. The limit is ${megabytes} MB.`;
    case 'unreadable_image':
      return msg`${fileName} is damaged, or in a format that this phone can't read.`;
    case 'too_many':
      return msg`There is no room for ${fileName}. Remove another photo first.`;
    case 'not_stored':
      return msg`${fileName} couldn't be saved. Check that the phone has free storage.`;
  }
}
