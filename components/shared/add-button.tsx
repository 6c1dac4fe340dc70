import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

interface Props {
  label: string;
  onPress: () => void;
  bottomInset?: number;
}

/** Floats over a list, which needs bottom padding to scroll clear of it. */
export function AddButton({ label, onPress, bottomInset = 0 }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="absolute right-4 h-14 w-14 items-center justify-center rounded-full bg-primary"
      style={{ bottom: bottomInset + 16, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
      onPress={onPress}
    >
      <Icon icon={Plus} size={26} color="primaryForeground" />
    </Touchable>
  );
}
