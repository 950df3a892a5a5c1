import type { Asset } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../ui/IconText';
import { spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePrefetchAttachments } from '../attachments/usePrefetchAttachments';
import { assetIcons } from './assetIcons';
import { AssetWarnings } from './AssetWarnings';
import { useAssetDocuments } from './queries';

/** The asset of a job on My Day, with its warnings. It downloads the asset's documents, so they open without coverage. */
export function AssignedAsset({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const { name } = asset;
  const colors = useColors();
  const documents = useAssetDocuments(asset.id);
  usePrefetchAttachments(documents.map((document) => document.attachment));

  return (
    <>
      <Touchable aria-label={t`Show ${name}`} onPress={() => router.navigate(`/fleet/${asset.id}`)} style={styles.link}>
        <View style={styles.name}>
          <IconText variant="label" icon={assetIcons[asset.kind]} text={name} />
        </View>
        <ChevronRight size={22} color={colors.textMuted} />
      </Touchable>
      <AssetWarnings asset={asset} />
    </>
  );
}

const styles = StyleSheet.create({
  // The target extends into the card's gaps.
  link: { minHeight: TOUCH_TARGET_SIZE, marginVertical: -spacing.sm, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, paddingVertical: spacing.md },
});
