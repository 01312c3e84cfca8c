import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** The slowest double tap, and how far its second tap may land from its first. */
const DOUBLE_TAP_MS = 450;
const REACH = 40;

type PressHandler = (event: GestureResponderEvent) => void;

const useTapped = create<{ x: number; y: number } | null>(() => null);
let lifting: ReturnType<typeof setTimeout> | undefined;

/** Makes a double tap one press, whatever that press puts under the finger. */
export function pressedOnce(onPress: PressHandler): PressHandler {
  return (event) => {
    // A keyboard or a screen reader presses without a position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!x && !y) return onPress(event);
    // A busy phone delivers the second tap before the shield is drawn.
    const last = useTapped.getState();
    if (last && Math.abs(last.x - x) < REACH && Math.abs(last.y - y) < REACH) return;
    useTapped.setState({ x, y }, true);
    clearTimeout(lifting);
    lifting = setTimeout(() => useTapped.setState(null, true), DOUBLE_TAP_MS);
    onPress(event);
  };
}

/** Takes the second tap of a double tap. It goes last in the window, and in each modal. */
export function TapShield(): ReactElement | null {
  const tapped = useTapped();
  return (
    tapped && (
      <View
        aria-hidden
        collapsable={false}
        style={[styles.shield, { left: tapped.x - REACH, top: tapped.y - REACH }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
