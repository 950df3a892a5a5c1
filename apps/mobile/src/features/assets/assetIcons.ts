import type { AssetKind } from '@groundworks/domain/assets/schemas';
import type { LucideIcon } from 'lucide-react-native';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';

export const assetIcons: Record<AssetKind, LucideIcon> = { machine: Tractor, vehicle: Truck };
