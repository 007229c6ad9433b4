import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCaptureGuard } from '@/hooks/shared/use-capture-guard';
import { useSecondTapGuard } from '@/hooks/shared/use-second-tap-guard';
import { KeyboardAvoidingView } from '@/lib/keyboard';
import { COLUMN, palette } from '@/theme/tones';

import { Button } from './Button';

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const SCRIM_OPACITY = 0.45;
const EDGE_GAP = 8;
const FILL = { flex: 1 };

// The library's own handle and background announce themselves as sliders, in English.
const SheetHandle = () => <View className="my-3 h-1 w-10 self-center rounded-full bg-edge" />;
const SheetGround = () => <View className="absolute inset-0 rounded-t-sheet bg-surface" />;

interface SheetFrameProps {
  label: string;
  /** While true, nothing closes the sheet. */
  pinned: boolean;
  closeLabel: string;
  /** Called once the sheet has slid away. */
  onClose: () => void;
  /** Where Back and Escape lead, when there is an earlier step. */
  onBack?: () => void;
  children: ReactNode;
}

/** The moving part of `Sheet`. The modal around it traps focus and hears Back and Escape. */
export function SheetFrame({
  label,
  pinned,
  closeLabel,
  onClose,
  onBack,
  children,
}: SheetFrameProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const index = useSharedValue(-1);
  const scrim = useAnimatedStyle(() => ({ opacity: (index.get() + 1) * SCRIM_OPACITY }));
  const guard = useSecondTapGuard('open');
  const close = () => {
    if (!pinned) sheet.current?.close();
  };

  // Any sheet may come to show a PIN, and an Android modal takes the secure flag only as it opens.
  if (!useCaptureGuard()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack && !pinned ? onBack : close}>
      <GestureHandlerRootView style={FILL}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, scrim]}
        />
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <View className={COLUMN}>
            <View
              className="flex-1"
              style={guard}
              onStartShouldSetResponder={() => true}
              onResponderRelease={close}
            />
            <BottomSheet
              ref={sheet}
              // Otherwise its container clips, and a browser scrolls it to reach the focused field.
              detached
              animatedIndex={index}
              animationConfigs={SLIDE}
              topInset={insets.top + EDGE_GAP}
              enablePanDownToClose={!pinned}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              onClose={pinned ? () => sheet.current?.expand() : onClose}
              handleComponent={SheetHandle}
              backgroundComponent={SheetGround}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}>
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  onAccessibilityEscape={close}
                  className="gap-2 px-6 narrow:px-4"
                  style={{ paddingBottom: insets.bottom + EDGE_GAP }}>
                  {children}
                  <Button
                    compact
                    variant="quiet"
                    label={closeLabel}
                    disabled={pinned}
                    onPress={close}
                  />
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
