import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out its tiles in rows of three. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (tile) => tile && <View className="w-[33.3%] p-1.5">{tile}</View>)}
    </View>
  );
}
