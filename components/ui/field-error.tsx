import type { ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" className="text-destructive">
      {message}
    </Text>
  );
}
