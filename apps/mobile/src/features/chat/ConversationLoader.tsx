import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { type ConversationDetails, useConversationDetails } from './queries';

interface ConversationLoaderProps {
  content: ComponentType<{ details: ConversationDetails }>;
}

/** Renders `content` for the conversation that the route's `id` names. */
export function ConversationLoader({ content: Content }: ConversationLoaderProps): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const details = useConversationDetails(id);
  if (details === undefined) return null;
  if (details === null) return <MissingRecordScreen key={id} title={t`Chat`} />;
  return <Content key={id} details={details} />;
}
