import createCode from 'qrcode-generator';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { radius } from '@/theme/metrics';
import { fixedColors } from '@/theme/palettes';

const SIDE = 140;
/** Scanners need this many blank modules around the code. */
const QUIET = 4;

function draw(text: string): { modules: number; outline: string } {
  const code = createCode(0, 'L');
  code.addData(text);
  code.make();
  const places = [...Array(code.getModuleCount()).keys()];
  const squares = places.flatMap((y) =>
    places.filter((x) => code.isDark(y, x)).map((x) => `M${x + QUIET} ${y + QUIET}h1v1h-1z`),
  );
  return { modules: places.length + 2 * QUIET, outline: squares.join('') };
}

/** Dark on white in both themes, since not every camera reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { modules, outline } = draw(text);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={outline} fill={fixedColors.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.input, backgroundColor: fixedColors.white },
});
