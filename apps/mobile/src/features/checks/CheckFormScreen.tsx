import type { Asset } from '@groundworks/domain/assets/schemas';
import { findChecklistTemplate } from '@groundworks/domain/checks/findChecklistTemplate';
import type { ChecklistItem, CheckResult } from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { AssetWarnings } from '../assets/AssetWarnings';
import { OutOfServiceBanner } from '../assets/OutOfServiceBanner';
import { CheckItemCard } from './CheckItemCard';
import { CheckProgressBar, CheckProgressCount } from './CheckProgressBar';
import { useUserCheck } from './queries';
import { type CheckDraft, useCheckDraft } from './useCheckDraft';
import { useSubmitCheck } from './useSubmitCheck';

function getAnsweredResults(items: ChecklistItem[], draft: CheckDraft): CheckResult[] {
  return items.flatMap(({ id, label }) => {
    const { result, note, photo_id } = draft.getItemDraft(id);
    return result === null ? [] : { item_id: id, label, result, note: note.trim(), photo_id };
  });
}

function AlreadyCheckedNotice({ assetId }: { assetId: string }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const { formatTime } = useFormatters();
  const check = useUserCheck(currentUser.id, assetId, useToday());
  if (!check) return null;

  const time = formatTime(check.submitted_at);
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      message={t`You did this check today at ${time}.`}
      action={{ label: t`Show`, onPress: () => router.navigate(`/checks/${check.id}`) }}
    />
  );
}

function CheckForm({ asset, items }: { asset: Asset; items: ChecklistItem[] }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const draft = useCheckDraft(asset.id);
  const mutation = useSubmitCheck(asset.id, draft.deleteDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByItemId = useRef(new Map<string, number>());

  // The draft is deleted on submit, while the screen is still sliding away.
  const results = mutation.data?.results ?? getAnsweredResults(items, draft);
  const unansweredItems = items.filter((item) => draft.getItemDraft(item.id).result === null);
  const answeredCount = results.length;
  const itemCount = items.length;

  function submitCheck(): void {
    const [unansweredItem] = unansweredItems;
    setShowsErrors(unansweredItem !== undefined);
    if (!unansweredItem) return mutation.mutate(results);
    scrollViewRef.current?.scrollTo({ y: (offsetsByItemId.current.get(unansweredItem.id) ?? 0) - spacing.md });
  }

  return (
    <Screen
      title={t`Pre-start check`}
      subtitle={asset.name}
      headerAction={<CheckProgressCount answeredCount={answeredCount} itemCount={itemCount} />}
      subheader={<CheckProgressBar answeredCount={answeredCount} itemCount={itemCount} />}
      scrollViewRef={scrollViewRef}
      footer={
        <SubmitButton
          label={t`Submit check`}
          mutation={mutation}
          isDisabled={mutation.isSuccess}
          onPress={submitCheck}
        />
      }
    >
      <OutOfServiceBanner asset={asset} />
      <AssetWarnings asset={asset} />
      {mutation.isIdle && <AlreadyCheckedNotice assetId={asset.id} />}
      {items.map((item, index) => (
        <View key={item.id} onLayout={(event) => offsetsByItemId.current.set(item.id, event.nativeEvent.layout.y)}>
          <CheckItemCard
            label={item.label[language]}
            value={mutation.data?.results[index] ?? draft.getItemDraft(item.id)}
            onChange={(changes) => draft.updateItemDraft(item.id, changes)}
            error={showsErrors && unansweredItems.includes(item) ? t`Answer this item.` : undefined}
          />
        </View>
      ))}
    </Screen>
  );
}

export function CheckFormScreen(): ReactNode {
  const { t } = useLingui();
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  const { assetsById, checklistTemplates } = useReferenceData();
  if (assetId === undefined) return <Redirect href="/fleet" />;

  const asset = assetsById.get(assetId);
  const template = asset && findChecklistTemplate(asset, checklistTemplates);
  if (!asset || !template) return <MissingRecordScreen title={t`Pre-start check`} />;
  return <CheckForm key={asset.id} asset={asset} items={template.items} />;
}
