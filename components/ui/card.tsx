import type { ReactElement } from 'react';
import { type PressableProps, View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/lib/theme/merge-class-names';

import { Touchable } from './touchable';

const CARD_CLASS_NAME = 'rounded-2xl border border-border bg-card p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}

export function TouchableCard({ className, ...props }: PressableProps): ReactElement {
  return <Touchable className={mergeClassNames(CARD_CLASS_NAME, className)} {...props} />;
}

export function Separator(): ReactElement {
  return <View className="h-px bg-border" />;
}
