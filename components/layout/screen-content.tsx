import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_CLASS_NAME = 'gap-3 px-4 pb-4 pt-1';

const FOOTER_PADDING = 12;
/** Leaves room for the focused field's error message above the footer. */
const FIELD_CLEARANCE = 48;

interface Props {
  children: ReactNode;
  footer?: ReactNode;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-border bg-card px-4"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: Math.max(bottom, FOOTER_PADDING) }}
    >
      {children}
    </View>
  );
}

/** The content of a tab screen. The tab bar below it covers the bottom inset. */
export function TabContent({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerClassName={CONTENT_CLASS_NAME}>{children}</ScrollView>;
}

/** The content of a stack screen, clear of the home indicator. */
export function StackContent({ children, footer }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ScrollView contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}>
        <View className={CONTENT_CLASS_NAME}>{children}</View>
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

/** The content of a screen with text input. The footer and the focused field stay visible. */
export function FormContent({ children, footer }: Required<Props>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer's extra padding slides under it.
  const coveredHeight = Math.max(0, bottom - FOOTER_PADDING);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className={CONTENT_CLASS_NAME}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredHeight }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </>
  );
}
