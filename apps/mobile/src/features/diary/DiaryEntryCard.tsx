import { canEditSiteRecord } from '@groundworks/domain/diary/canEditSiteRecord';
import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Avatar } from '../../ui/IconTile';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { PhotoStrip } from '../attachments/PhotoStrip';

export function DiaryEntryCard({ entry }: { entry: DiaryEntry }): ReactNode {
  const { t } = useLingui();
  const { currentUser, usersById } = useReferenceData();
  const authorName = usersById.get(entry.author_id)?.name ?? '';

  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={authorName} />
        <View style={styles.author}>
          <Text variant="label">{authorName}</Text>
          {entry.weather !== '' && (
            <Text variant="detail" color="textMuted">
              {entry.weather}
            </Text>
          )}
          <OutboxBadge recordId={entry.id} />
        </View>
        {canEditSiteRecord(currentUser, entry.author_id) && (
          <View style={styles.editButton}>
            <IconButton
              icon={Pencil}
              label={t`Edit entry`}
              onPress={() => router.navigate(`/diary-entries/${entry.id}`)}
            />
          </View>
        )}
      </View>
      {entry.text !== '' && <Text selectable>{entry.text}</Text>}
      {entry.photo_ids.length > 0 && <PhotoStrip photoIds={entry.photo_ids} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1, alignItems: 'flex-start' },
  editButton: { margin: -spacing.sm },
});
