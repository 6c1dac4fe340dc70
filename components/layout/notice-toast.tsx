import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useNotice } from '@/lib/hooks/use-notice';

const VISIBLE_MS = 10_000;

export function NoticeToast(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { notice, dismiss } = useNotice();
  const message = notice && t(`notices.${notice.kind}`);
  useAnnouncement(message);

  useEffect(() => {
    if (notice === null) return undefined;
    const timeout = setTimeout(dismiss, VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [notice, dismiss]);

  if (notice === null) return null;
  const isFailure = notice.kind === 'actionFailed' || notice.kind === 'checkpointFailed';
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={{ position: 'absolute', top: top + 2, left: 12, right: 12 }}
    >
      <View className="flex-row items-center gap-3 rounded-2xl bg-foreground py-1 pl-4 pr-1">
        <Icon icon={isFailure ? CircleAlert : Info} color="background" />
        <Text role="alert" className="flex-1 py-2 text-background">
          {message}
        </Text>
        <IconButton
          icon={X}
          size={20}
          color="background"
          label={t('common.close')}
          onPress={dismiss}
        />
      </View>
    </Animated.View>
  );
}
