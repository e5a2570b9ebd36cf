import { ageOn, MINIMUM_AGE } from '@gift-discovery/domain/age';
import { profileSchema, type Profile } from '@gift-discovery/domain/api/accounts';
import { daySchema } from '@gift-discovery/domain/api/fields';
import { dayOf } from '@gift-discovery/domain/days';
import { useFormState, type Control } from 'react-hook-form';
import type * as z from 'zod';

import { errorText } from '@/locales/errorText';
import { useSaveProfileMutation } from '@/store/api/accountsApi';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/slices/session';

import { useSubmit, type Submission } from '../forms/useSubmit';
import { useZodForm } from '../forms/useZodForm';

const schema = profileSchema.extend({
  birthDate: daySchema.refine((day) => ageOn(day, dayOf(new Date())) >= MINIMUM_AGE, {
    error: () => errorText('too_young'),
  }),
});

export type ProfileControl = Control<z.input<typeof schema>, unknown, Profile>;

interface ProfileForm extends Submission {
  control: ProfileControl;
  unsaved: boolean;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const user = useAppSelector(selectUser);
  const [save, { isSuccess }] = useSaveProfileMutation();
  const form = useZodForm(schema, {
    name: user?.name ?? '',
    country: user?.country ?? undefined,
    birthDate: user?.birthDate ?? '',
    gender: user?.gender ?? 'undisclosed',
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const submission = useSubmit(form, (profile) => save(profile).unwrap().then(onSaved), {
    too_young: { field: 'birthDate' },
  });

  return { ...submission, control, unsaved: isDirty && !isSuccess };
}
