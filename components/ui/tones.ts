import type { ColorName } from '@/lib/theme/colors';

interface ToneStyle {
  surfaceClassName: string;
  textClassName: string;
  iconColor: ColorName;
}

/** Surface and content colour pairs for badges and banners. */
export const TONE_STYLES = {
  neutral: {
    surfaceClassName: 'bg-muted',
    textClassName: 'text-muted-foreground',
    iconColor: 'mutedForeground',
  },
  accent: {
    surfaceClassName: 'bg-accent',
    textClassName: 'text-accent-foreground',
    iconColor: 'accentForeground',
  },
  record: {
    surfaceClassName: 'bg-record',
    textClassName: 'text-record-foreground',
    iconColor: 'recordForeground',
  },
  error: {
    surfaceClassName: 'bg-destructive-surface',
    textClassName: 'text-destructive',
    iconColor: 'destructive',
  },
} satisfies Record<string, ToneStyle>;

export type Tone = keyof typeof TONE_STYLES;
