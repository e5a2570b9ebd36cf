import { countries, type Country } from '@gift-discovery/domain/vocabulary';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { ProfileControl } from '@/hooks/account/useProfileForm';
import { radius, space } from '@/theme/metrics';
import { fixedColors } from '@/theme/palettes';
import { themedStyles } from '@/theme/useTheme';

export function CountryField({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'country' });
  const label = t('account.profile.country');

  return (
    <Field label={label} hint={t('account.profile.countryHint')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {countries.map((country) => {
          const name = t(`common.countries.${country}`);
          const chosen = country === field.value;
          return (
            <Tappable
              key={country}
              role="radio"
              aria-checked={chosen}
              label={name}
              onPress={() => field.onChange(country)}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <Flag country={country} />
              <Text weight="bold" color={chosen ? 'brand' : 'text'} maxFontSizeMultiplier={1.5}>
                {name}
              </Text>
              {chosen && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" size={22} color="brand" />
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

function Flag({ country }: { country: Country }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.flag}>
      {fixedColors.flags[country].map((backgroundColor) => (
        <View key={backgroundColor} style={{ flex: 1, backgroundColor }} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { flexDirection: 'row', gap: space.md },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandWash },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
  flag: {
    width: 42,
    height: 28,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
}));
