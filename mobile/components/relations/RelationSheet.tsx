import { type Relation, relationInputSchema } from '@gift-discovery/domain/api/relations';
import { type Relationship, relationships } from '@gift-discovery/domain/vocabulary';
import { type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormError } from '@/components/ui/FormError';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDraftId } from '@/hooks/forms/useDraftId';
import { useSubmit } from '@/hooks/forms/useSubmit';
import { useZodForm } from '@/hooks/forms/useZodForm';
import {
  useCreateRelationMutation,
  useDeleteRelationMutation,
  useUpdateRelationMutation,
} from '@/store/api/relationsApi';

import { BirthdayField } from './BirthdayField';

interface RelationSheetProps {
  /** Undefined for someone new. */
  relation?: Relation;
  likelyRelationship?: Relationship;
  onSaved?: (relation: Relation) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted, so that each opening starts a fresh form. */
export function RelationSheet({
  relation,
  likelyRelationship,
  onSaved,
  onClose,
}: RelationSheetProps): ReactNode {
  const { t } = useTranslation();
  const draftId = useDraftId();
  const form = useZodForm(relationInputSchema, {
    name: relation?.name ?? '',
    relationship: relation?.relationship ?? likelyRelationship,
    birthday: relation?.birthday ?? null,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const birthday = useController({ control, name: 'birthday' });
  const [create] = useCreateRelationMutation();
  const [update] = useUpdateRelationMutation();

  const { submit, busy, error } = useSubmit(form, async (values) => {
    const fields = { ...values, id: relation?.id ?? draftId };
    const saved = await (relation ? update(fields) : create(fields)).unwrap();
    onSaved?.(saved);
    onClose();
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      title={relation ? relation.name : t('events.relations.add')}
      onClose={onClose}
      footer={
        <>
          <FormError error={error} />
          <Button label={t('common.save')} busy={busy} onPress={submit} />
          {relation && <DeleteButton relation={relation} onDeleted={onClose} />}
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('events.relations.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
      />
      <SelectField
        control={control}
        name="relationship"
        label={t('events.relations.relationship')}
        hint={t('events.relations.grandparents')}
        icon="people-outline"
        options={relationships.map((value) => ({
          value,
          label: t(`common.relationships.${value}`),
        }))}
      />
      <BirthdayField
        value={birthday.field.value}
        onChange={birthday.field.onChange}
        error={birthday.fieldState.error?.message}
      />
    </Sheet>
  );
}

function DeleteButton({
  relation,
  onDeleted,
}: {
  relation: Relation;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [remove, removal] = useDeleteRelationMutation();
  const [isConfirming, setConfirming] = useState(false);

  async function confirm(): Promise<void> {
    const { error } = await remove(relation.id);
    if (!error) onDeleted();
  }

  return (
    <>
      <Button
        variant="ghost"
        icon="trash-outline"
        label={t('events.relations.delete')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        open={isConfirming}
        title={t('events.relations.deleteTitle', { name: relation.name })}
        message={t('events.relations.deleteMessage')}
        confirmLabel={t('common.delete')}
        busy={removal.isLoading}
        error={removal.error}
        onConfirm={confirm}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
