import type { AssetKind } from '@groundworks/domain/assets/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const assetKindLabels: Record<AssetKind, MessageDescriptor> = { machine: msg`Machine`, vehicle: msg`Vehicle` };
