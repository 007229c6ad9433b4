import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/shared/AppText';

/** A third of the window's `h-48`. */
const NAME_HEIGHT = 64;
/** It passes at least this many names, however few take part. */
const MIN_NAMES_PASSED = 24;
const SPIN = {
  duration: 2800,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

interface DrawReelProps {
  names: string[];
  /** The server has already picked. The reel only comes to rest there. */
  pickedAt: number;
  /** Must keep its identity, as a state setter does, or the spin starts over. */
  onRest: (atRest: boolean) => void;
}

/** Spins the names past a window. Under reduced motion it shows the picked one at once. */
export function DrawReel({ names, pickedAt, onRest }: DrawReelProps) {
  const laps = Math.ceil(MIN_NAMES_PASSED / names.length);
  // One more lap holds the picked name, and another whichever name shows below it.
  const strip = Array.from({ length: laps + 2 }, () => names).flat();
  const restingOffset = (1 - laps * names.length - pickedAt) * NAME_HEIGHT;

  const offset = useSharedValue(0);
  const spun = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(
      withTiming(restingOffset, SPIN, (finished) => scheduleOnRN(onRest, finished === true))
    );
  }, [offset, restingOffset, onRest]);

  return (
    <View aria-hidden testID="reel" className="h-48 overflow-hidden">
      <View className="absolute inset-x-0 top-16 h-16 rounded-control bg-accentWash" />
      <Animated.View style={spun}>
        {strip.map((name, place) => (
          <View key={place} className="justify-center px-4" style={{ height: NAME_HEIGHT }}>
            <AppText variant="headline" numberOfLines={1} className="text-center">
              {name}
            </AppText>
          </View>
        ))}
      </Animated.View>
      <View className="absolute inset-x-0 top-0 h-16 bg-surface opacity-75" />
      <View className="absolute inset-x-0 bottom-0 h-16 bg-surface opacity-75" />
    </View>
  );
}
