import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { navigateBack } from './navigation';

/** The background of a screen, with its content clear of the status bar. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

const MAX_LARGE_TITLE_LENGTH = 26;
const EXIT_ICONS = { back: ChevronLeft, close: X };

interface Props {
  title: string;
  exit?: keyof typeof EXIT_ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, exit, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View className="min-h-14 flex-row items-center px-1.5">
        <View className="w-11">
          {exit && (
            <IconButton
              icon={EXIT_ICONS[exit]}
              label={t(`common.${exit}`)}
              onPress={navigateBack}
            />
          )}
        </View>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading'}
          isCompact
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="w-11">{action}</View>
      </View>
      {children}
    </ScreenFrame>
  );
}
