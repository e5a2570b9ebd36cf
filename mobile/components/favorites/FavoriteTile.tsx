import type { Favorite } from '@gift-discovery/domain/api/favorites';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BuyButton } from '@/components/products/BuyButton';
import { ProductPicture } from '@/components/products/ProductPicture';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFavoriteEdits } from '@/hooks/favorites/useFavoriteEdits';
import { useFavoriteFacts } from '@/hooks/favorites/useFavoriteFacts';
import { favoriteOpened } from '@/store/favorites/openFavorite';
import { useAppDispatch } from '@/store/hooks';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { PrivateNote } from './PrivateNote';
import { SimilarButton } from './SimilarButton';

const PICTURE_HEIGHT = 124;

interface FavoriteTileProps {
  favorite: Favorite;
  /** Undefined while the user is not selecting. */
  selected?: boolean;
  onSelect: (productId: string) => void;
}

export function FavoriteTile({ favorite, selected, onSelect }: FavoriteTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const edits = useFavoriteEdits();
  const { available, trend, badgeNames, status, remark, summary } = useFavoriteFacts(favorite);
  const { product, note } = favorite;
  const selecting = selected !== undefined;
  const select = (): void => onSelect(product.id);

  return (
    <View testID="favorite-tile" style={[styles.tile, selected && styles.selectedTile]}>
      <Tappable
        label={summary}
        selected={selected}
        onPress={selecting ? select : () => dispatch(favoriteOpened(product.id))}
        onLongPress={select}
        style={styles.face}
      >
        <ProductPicture product={product} faded={!available} style={styles.picture} />
        <View style={styles.badges}>
          <View style={[styles.people, selecting && styles.besideTick]}>
            {badgeNames ? <Badge tone="plain" icon="person" label={badgeNames} /> : null}
          </View>
          {trend === 'cheaper' && (
            <Badge tone="green" icon="arrow-down" label={t('favorites.tile.cheaper')} />
          )}
          {trend === 'dearer' && (
            <Badge tone="amber" icon="arrow-up" label={t('favorites.tile.dearer')} />
          )}
        </View>
        {selecting && (
          <View style={styles.tick}>
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={selected ? 'brand' : 'edge'}
            />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="label" weight="bold" numberOfLines={2}>
            {product.title}
          </Text>
          <Text
            variant={available ? 'body' : 'label'}
            weight="bold"
            color={available ? 'brand' : 'supporting'}
          >
            {status}
          </Text>
          {remark ? (
            <Text variant="caption" color="faint">
              {remark}
            </Text>
          ) : null}
          {note ? <PrivateNote note={note} lines={1} /> : null}
        </View>
      </Tappable>
      <View style={styles.actions}>
        {available ? (
          <BuyButton product={product} icon={undefined} style={styles.mainAction} />
        ) : (
          <SimilarButton product={product} style={styles.mainAction} />
        )}
        <IconButton
          icon="trash-outline"
          variant="ghost"
          label={t('favorites.tile.remove', { title: product.title })}
          onPress={() => edits.remove([favorite])}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.brand },
  face: { flexGrow: 1 },
  picture: { height: PICTURE_HEIGHT, borderRadius: 0 },
  badges: {
    position: 'absolute',
    width: '100%',
    height: PICTURE_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: 6,
  },
  people: { maxWidth: '100%' },
  besideTick: { paddingRight: space.xxl },
  tick: { position: 'absolute', top: 6, right: space.sm },
  words: { paddingHorizontal: 10, paddingTop: 10 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingRight: space.xxs,
  },
  mainAction: { flex: 1, paddingHorizontal: space.xs },
}));
