import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { radius, space } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

interface RoundActionProps extends TappableProps {
  icon: IconName;
  tone: Tone;
  /** Save and Buy are smaller than the reactions, and outlined. */
  minor?: boolean;
}

const roomy = { reaction: 60, minor: 48 };
const cramped = { reaction: 48, minor: 44 };

/** A round button with its name underneath. Its children lie behind the disc. */
export function RoundAction({ icon, tone, minor, children, ...rest }: RoundActionProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  const diameters = useIsCramped() ? cramped : roomy;
  const diameter = minor ? diameters.minor : diameters.reaction;
  return (
    <Tappable {...rest} style={styles.action}>
      <View style={{ height: diameters.reaction, justifyContent: 'center' }}>
        {children}
        <View
          style={[
            styles.disc,
            { width: diameter, height: diameter, backgroundColor: colors[fill] },
            minor && { borderWidth: 1, borderColor: colors.divider },
          ]}
        >
          <Icon name={icon} size={diameter / 2 - 2} color={ink} />
        </View>
      </View>
      <Text variant="caption" weight="medium" color="supporting" center maxFontSizeMultiplier={1.1}>
        {rest.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: space.xs },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
