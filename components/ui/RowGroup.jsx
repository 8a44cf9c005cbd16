import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with a rule between them. Omit a row with `&&`: one that renders `null` keeps its rule. */
export function RowGroup({ children }) {
  return (
    <Card className="gap-0 py-1">
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}
