import type { EventPatch, GiftEvent } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import type { Day } from '@gift-discovery/domain/days';
import { budgetText } from '@gift-discovery/domain/money';
import { linkedPeople, proposePlan } from '@gift-discovery/domain/planning';
import { useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCustom } from '@/hooks/occasions/useCustom';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { type EventFormOutput, eventFormSchema, type EventFormValues } from '@/utils/eventForm';
import { proposedTitle } from '@/utils/eventWording';

export type EventForm = UseFormReturn<EventFormValues, unknown, EventFormOutput>;
type Subject = Pick<EventFormValues, 'occasion' | 'relationIds' | 'custom'>;
type Proposal = Pick<EventFormValues, 'title' | 'date' | 'min' | 'max'>;

/** Title, date and budget follow the occasion and its people, until the user makes them theirs. */
export function useEventForm(
  saved: GiftEvent | undefined,
  prefill: EventPatch | undefined,
  relations: readonly Relation[],
): { form: EventForm; proposedDate: Day } {
  const { t } = useTranslation();
  const { language } = useFormat();
  const today = useToday();
  const [usualCustom] = useCustom();
  const start: EventPatch = { ...saved, ...prefill };

  function propose({ occasion, relationIds, custom }: Subject): Proposal {
    const people = linkedPeople(relationIds, relations);
    const plan = proposePlan(occasion, people, custom, today);
    return {
      title: proposedTitle(t, occasion, people),
      date: plan.date ?? start.date ?? '',
      min: budgetText(plan.budgetMinCents, language),
      max: budgetText(plan.budgetMaxCents, language),
    };
  }

  const subject: Subject = {
    occasion: start.occasion ?? 'birthday',
    relationIds: start.relationIds ?? [],
    custom: start.custom ?? usualCustom,
  };
  const opening = propose(subject);
  const theirs: Partial<Proposal> = {
    ...(start.title && start.title !== opening.title && { title: start.title }),
    ...(start.date && start.date !== opening.date && { date: start.date }),
    ...(start.budgetMinCents !== undefined && { min: budgetText(start.budgetMinCents, language) }),
    ...(start.budgetMaxCents !== undefined && { max: budgetText(start.budgetMaxCents, language) }),
  };

  const form = useZodForm(eventFormSchema(today, saved?.date), {
    ...subject,
    ...opening,
    ...theirs,
  });
  const [occasion, relationIds, custom] = useWatch({
    control: form.control,
    name: ['occasion', 'relationIds', 'custom'],
  });
  const proposal = propose({ occasion, relationIds, custom });
  useProposal(form, proposal, Object.keys(theirs));
  return { form, proposedDate: proposal.date };
}

function useProposal(form: EventForm, proposal: Proposal, alreadyTheirs: string[]): void {
  const { subscribe, setValue, getValues, getFieldState } = form;
  const { title, date, min, max } = proposal;
  const theirs = useRef(new Set(alreadyTheirs));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Only what the user does has a type. What this hook sets has none.
        callback: ({ name, type }) => name && type === 'change' && theirs.current.add(name),
      }),
    [subscribe],
  );

  useEffect(() => {
    // The two ends of a budget go together: replacing one could put it past the other.
    const groups: Partial<Proposal>[] = [{ title }, { date }, { min, max }];
    for (const group of groups) {
      const fields = Object.entries(group) as [keyof Proposal, string][];
      if (fields.some(([name]) => theirs.current.has(name) && getValues(name) !== '')) continue;
      for (const [name, value] of fields) {
        theirs.current.delete(name);
        setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
      }
    }
  }, [title, date, min, max, setValue, getValues, getFieldState]);
}
