import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { ColorName } from '@/lib/theme/colors';
import { FIGURE_HEAD_RADIUS, FIGURE_HEIGHT, FIGURE_WIDTH, figureShapes } from '@/lib/theme/figures';
import { useThemeColors } from '@/lib/theme/use-theme-colors';
import type { VariantId } from '@/types/variant';
import type { StepSide } from '@/types/workout';

interface Props {
  variantId: VariantId;
  side?: StepSide | null;
  width: number;
  color?: ColorName;
}

export const PlankFigure = memo(function PlankFigure({
  variantId,
  side = null,
  width,
  color = 'accentForeground',
}: Props): ReactElement {
  const colorValue = useThemeColors()[color];
  const { head, strokes } = figureShapes[variantId];
  return (
    <View aria-hidden style={{ transform: [{ scaleX: side === 'right' ? -1 : 1 }] }}>
      <Svg
        width={width}
        height={(width * FIGURE_HEIGHT) / FIGURE_WIDTH}
        viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
      >
        <G fill="none" stroke={colorValue} strokeLinecap="round" strokeLinejoin="round">
          {strokes.map(({ path, width: strokeWidth, opacity }) => (
            <Path key={path} d={path} strokeWidth={strokeWidth} strokeOpacity={opacity} />
          ))}
        </G>
        <Circle cx={head.x} cy={head.y} r={FIGURE_HEAD_RADIUS} fill={colorValue} />
      </Svg>
    </View>
  );
});
