import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/keyboard';
import { goBack } from '@/lib/navigation';
import { focusHeading } from '@/lib/page';
import { palette } from '@/theme/tones';

import { preloadScreens } from '../preload';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const GUTTERS = { form: 24, list: 16 };
/** Below this many points, a form takes a list's narrower gutter too. */
const ROOMY_WIDTH = 360;
/** Room for a field's error between the field and whatever is below it. */
const FIELD_CLEARANCE = 48;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** One of the five tabs: it has no back button, and the tab bar is below it. */
  tab?: boolean;
  /** `calm` is the sage of the settings screens. */
  ground?: 'canvas' | 'calm';
  gutter?: keyof typeof GUTTERS;
  /** Pass false when the content scrolls by itself, as a list does. It then has no gutter. */
  scroll?: boolean;
  /** Stays under the header: filter tabs, a search field, a progress bar. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Every screen's frame. One without a `title` has no header, and brings its own heading. */
export function Screen({
  title,
  tab,
  onBack = tab ? undefined : goBack,
  ground = 'canvas',
  gutter = 'form',
  scroll = true,
  toolbar,
  footer,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const backgroundColor = palette[ground];
  const paddingHorizontal = GUTTERS[useWindowDimensions().width < ROOMY_WIDTH ? 'list' : gutter];
  const paddingBottom = tab ? 0 : insets.bottom;
  const frame = useRef<View>(null);
  const inFront = useIsFocused();
  // A browser would let the Tab key into the screens that stay mounted behind this one.
  const covered = inFront ? '' : 'web:invisible';
  useEffect(() => preloadScreens(), []);
  useEffect(() => {
    if (inFront) focusHeading(frame.current);
  }, [inFront]);

  return (
    <View
      ref={frame}
      className={`flex-1 ${covered}`}
      style={{ backgroundColor, paddingTop: insets.top, paddingBottom }}>
      {title !== undefined && <ScreenHeader title={title} onBack={onBack} {...header} />}
      {toolbar}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow gap-4 pb-6 pt-2" style={{ paddingHorizontal }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: paddingBottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="gap-2 pb-4 pt-2"
            style={{ backgroundColor, paddingHorizontal }}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
