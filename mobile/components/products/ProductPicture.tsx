import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Picture } from './Picture';

interface ProductPictureProps {
  product: { imageUrl: string };
  /** The side of a square picture. Without it, `style` gives the size. */
  size?: number;
  /** For a product that is no longer available, or is taken. */
  faded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole item on a neutral ground. It is decorative: the title always stands beside it. */
export function ProductPicture({
  product: { imageUrl },
  size,
  faded,
  style,
}: ProductPictureProps): ReactNode {
  const styles = useStyles();
  const [brokenUrl, setBrokenUrl] = useState<string>();

  return (
    <View aria-hidden style={[styles.ground, { width: size, height: size }, style]}>
      {brokenUrl === imageUrl ? (
        <Icon name="gift-outline" size={size ? size / 2 : 64} color="edge" />
      ) : (
        <View style={[styles.picture, faded && styles.faded]}>
          <Picture url={imageUrl} onError={() => setBrokenUrl(imageUrl)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.well,
    // In a browser, a drag that starts on an image would move the image and not its card.
    pointerEvents: 'none',
  },
  picture: { position: 'absolute', top: '10%', bottom: '10%', left: '10%', right: '10%' },
  faded: { opacity: 0.35 },
}));
