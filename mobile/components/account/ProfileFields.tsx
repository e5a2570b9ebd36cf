import { MINIMUM_AGE } from '@gift-discovery/domain/age';
import { yearOf } from '@gift-discovery/domain/days';
import { genders } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { ProfileControl } from '@/hooks/account/useProfileForm';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/metrics';

import { CountryField } from './CountryField';

/** The date picker opens this far back, near most people's year of birth. */
const USUAL_AGE = 30;

export function ProfileFields({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.fields}>
      <TextField
        control={control}
        name="name"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        icon="person-outline"
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CountryField control={control} />
      <DateField
        control={control}
        name="birthDate"
        label={t('account.profile.birthDate')}
        hint={t('account.profile.birthDateHint', { age: MINIMUM_AGE })}
        min="1900-01-01"
        max={today}
        startAt={`${yearOf(today) - USUAL_AGE}-01-01`}
      />
      <SelectField
        optional
        control={control}
        name="gender"
        label={t('account.profile.gender')}
        icon="male-female-outline"
        options={genders.map((value) => ({ value, label: t(`account.genders.${value}`) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
