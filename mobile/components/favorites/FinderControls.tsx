import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { IconButton } from '@/components/ui/IconButton';
import type { FavoriteFinder } from '@/hooks/favorites/useFavoriteFinder';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { noRefinements } from '@/utils/findFavorites';

import { AudienceChips } from './AudienceChips';
import { FavoritesSearch } from './FavoritesSearch';
import { RefineSheet } from './RefineSheet';

interface FinderControlsProps {
  finder: FavoriteFinder;
  linkedId?: string;
}

export function FinderControls({ finder, linkedId }: FinderControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [refining, setRefining] = useState(false);
  const { change } = finder;
  const { typed, audience, refinements } = finder.criteria;
  const refined = !shallowEqual(refinements, noRefinements);

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <FavoritesSearch searched={typed} onSearch={(text) => change({ typed: text })} />
        <View>
          <IconButton
            icon="options-outline"
            variant="primary"
            size={52}
            label={t(refined ? 'favorites.refine.active' : 'favorites.refine.title')}
            onPress={() => setRefining(true)}
            style={styles.refine}
          />
          {refined && <View style={styles.dot} />}
        </View>
      </View>
      <AudienceChips
        audience={audience}
        linkedId={linkedId}
        onChange={(chosen) => change({ audience: chosen })}
      />
      {refining && (
        <RefineSheet
          refinements={refinements}
          onApply={(applied) => change({ refinements: applied })}
          onClose={() => setRefining(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  refine: { borderRadius: radius.card },
  dot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
}));
