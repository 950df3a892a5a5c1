import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { Tone } from './theme';

export interface LinkRowProps {
  href: Href;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
}

export function LinkRow({ href, icon, title, subtitle, tone }: LinkRowProps): ReactNode {
  // Unlike push, navigate opens the screen once on a double tap.
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.navigate(href)}
    />
  );
}
