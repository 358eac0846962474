import {type PropsWithChildren, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from 'src/components/text/Icon';
import {sizes, spacing} from 'src/theme';

const LANE = sizes.replyLane;
const FAR_ENOUGH = LANE * 0.7;

type Props = PropsWithChildren<{enabled: boolean; onReply: () => void}>;

export function SwipeToReply({enabled, onReply, children}: Props) {
  const shift = useSharedValue(0);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(spacing.lg)
        .failOffsetY([-spacing.md, spacing.md])
        // The screen's edge belongs to the swipe that goes back.
        .hitSlop({left: -spacing.xl})
        .onUpdate(({translationX}) => {
          shift.set(Math.min(Math.max(translationX, 0), LANE));
        })
        .onEnd((_, isCompleted) => {
          if (isCompleted && shift.get() >= FAR_ENOUGH) scheduleOnRN(onReply);
          shift.set(withTiming(0));
        }),
    [enabled, onReply, shift],
  );
  const moved = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));
  const revealed = useAnimatedStyle(() => ({
    opacity: shift.get() / FAR_ENOUGH,
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={moved}>
          <Animated.View style={[styles.lane, revealed]}>
            <Icon name="reply" color="textSecondary" />
          </Animated.View>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -LANE,
    width: LANE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
