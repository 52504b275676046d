import { Children, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children, style, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children);

  return (
    <Card style={[styles.card, style]} {...viewProps}>
      {Children.map(rows, (row, rowIndex) => (
        <>
          {rowIndex > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
