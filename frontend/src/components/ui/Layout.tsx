import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';
import { Appear } from './Appear';
import { Text } from './Text';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  /** Take the room that is left. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: FlowProps): ReactElement {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  style,
  ...rest
}: FlowProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, { gap: space[gap] }, grow && styles.grow, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

/** Two equal columns. An odd last child keeps its half. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Appear style={styles.section}>
      <Row>
        <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.grow}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  section: { gap: space.md },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '50%', padding: space.md / 2 },
});
