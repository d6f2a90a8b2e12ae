import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out its children side by side with equal widths: buttons, fields or photos. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
