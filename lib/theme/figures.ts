import type { VariantId } from '@/types/variant';

interface FigureStroke {
  path: string;
  width: number;
  opacity?: number;
}

interface FigureShape {
  head: { x: number; y: number };
  strokes: FigureStroke[];
}

export const FIGURE_WIDTH = 160;
export const FIGURE_HEIGHT = 80;
export const FIGURE_HEAD_RADIUS = 9;

const floor: FigureStroke = { path: 'M14 75H152', width: 3, opacity: 0.22 };

/** The plank illustrations, shared by the screens and the icon generator. */
export const figureShapes: Record<VariantId, FigureShape> = {
  classic: {
    head: { x: 30, y: 35 },
    strokes: [
      floor,
      { path: 'M46 43V68H24', width: 7, opacity: 0.4 },
      { path: 'M50 42L88 48', width: 15 },
      { path: 'M88 48L116 54L141 59', width: 10.5 },
      { path: 'M141 59L140 68', width: 6 },
      { path: 'M49 42V68H27', width: 8 },
    ],
  },
  side: {
    head: { x: 33, y: 32 },
    strokes: [
      floor,
      { path: 'M53 38L56 6', width: 7 },
      { path: 'M52 40L89 51', width: 15 },
      { path: 'M89 51L116 59L142 66', width: 10.5 },
      { path: 'M50 42L47 68H33', width: 8 },
    ],
  },
  dynamic: {
    head: { x: 31, y: 31 },
    strokes: [
      floor,
      { path: 'M44 36L42 68H35', width: 7, opacity: 0.4 },
      { path: 'M50 39L88 46', width: 15 },
      { path: 'M88 46L116 53L141 59', width: 10.5 },
      { path: 'M141 59L140 68', width: 6 },
      { path: 'M50 40L60 54L52 68', width: 8 },
      { path: 'M74 26V8M68 14l6-6 6 6M92 8v18M86 20l6 6 6-6', width: 3, opacity: 0.55 },
    ],
  },
  pushup: {
    head: { x: 31, y: 19 },
    strokes: [
      floor,
      { path: 'M44 30L42 68H35', width: 7, opacity: 0.4 },
      { path: 'M50 28L87 40', width: 15 },
      { path: 'M87 40L114 49L139 58', width: 10.5 },
      { path: 'M139 58L138 68', width: 6 },
      { path: 'M49 29V68H42', width: 8 },
    ],
  },
};
