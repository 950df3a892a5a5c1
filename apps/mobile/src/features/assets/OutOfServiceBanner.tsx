import type { Asset } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme';

export function OutOfServiceBanner({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { name } = asset;
  if (!asset.out_of_service) return null;

  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors.danger }]}>
      <Ban size={32} color={colors.surface} />
      <View style={styles.text}>
        <Text variant="heading" color="surface">{t`Out of service`}</Text>
        <Text variant="detail" color="surface">{t`Don't use ${name} until a foreman puts it back in service.`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
