import type { EventPatch, GiftEvent } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import { linkedPeople } from '@gift-discovery/domain/planning';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { FormError } from '@/components/ui/FormError';
import { Screen } from '@/components/ui/Screen';
import { useDraftId } from '@/hooks/forms/useDraftId';
import { useEventForm } from '@/hooks/events/useEventForm';
import { useSubmit } from '@/hooks/forms/useSubmit';
import {
  useCreateEventMutation,
  useDeleteEventMutation,
  useUpdateEventMutation,
} from '@/store/api/eventsApi';
import { space } from '@/theme/metrics';

import { EventFields } from './EventFields';

interface EventFormPageProps {
  header: ReactNode;
  /** Undefined for a new event. */
  event?: GiftEvent;
  prefill?: EventPatch;
  relations: readonly Relation[];
  onSaved: (event: GiftEvent) => void;
  onDeleted: () => void;
}

export function EventFormPage({
  header,
  event,
  prefill,
  relations,
  onSaved,
  onDeleted,
}: EventFormPageProps): ReactNode {
  const { t } = useTranslation();
  const draftId = useDraftId();
  const { form, proposedDate } = useEventForm(event, prefill, relations);
  const { isDirty } = useFormState({ control: form.control });
  const [create, creation] = useCreateEventMutation();
  const [update, change] = useUpdateEventMutation();
  const [remove, removal] = useDeleteEventMutation();
  const [isConfirming, setConfirming] = useState(false);
  const isLeaving = [creation, change, removal].some(
    ({ isLoading, isSuccess }) => isLoading || isSuccess,
  );

  const { submit, busy, error } = useSubmit(form, async (values) => {
    // Someone may have been deleted on another device since the form opened.
    const relationIds = linkedPeople(values.relationIds, relations).map(({ id }) => id);
    const fields = { ...values, relationIds, id: event?.id ?? draftId };
    onSaved(await (event ? update(fields) : create(fields)).unwrap());
  });

  async function confirmDeletion(id: string): Promise<void> {
    const outcome = await remove(id);
    if (!outcome.error) onDeleted();
  }

  return (
    <Screen
      header={header}
      contentStyle={{ gap: space.lg }}
      footer={
        <>
          <FormError error={error} />
          <Button label={t('common.save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <EventFields form={form} relations={relations} proposedDate={proposedDate} />
      {event && (
        <>
          <Button
            variant="ghost"
            icon="trash-outline"
            label={t('events.editor.delete')}
            onPress={() => setConfirming(true)}
          />
          <ConfirmSheet
            open={isConfirming}
            title={t('events.editor.deleteTitle', { title: event.title })}
            message={t('events.editor.deleteMessage')}
            confirmLabel={t('common.delete')}
            busy={removal.isLoading}
            error={removal.error}
            onConfirm={() => void confirmDeletion(event.id)}
            onClose={() => setConfirming(false)}
          />
        </>
      )}
      <DiscardPrompt when={isDirty && !isLeaving} />
    </Screen>
  );
}
