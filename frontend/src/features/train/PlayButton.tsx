import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { colors, radius, TOUCH_TARGET } from '@/theme';

/** Lies over a card as its sibling, since a button inside a button is lost to screen readers. */
export function PlayButton({ label, style, ...rest }: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable aria-label={label} android_ripple={null} style={[styles.target, style]} {...rest}>
      <View style={styles.disc}>
        <Icon name="play" size={18} color="onEmber" />
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: {
    ...centred,
    width: 36,
    height: 36,
    paddingLeft: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.ember,
  },
});
