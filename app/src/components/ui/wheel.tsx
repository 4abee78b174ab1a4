import type { ReactElement } from 'react';
import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const VirtualWheel = withVirtualized(WheelPicker);
const ROW_HEIGHT = 44;

export type WheelItem = { value: number; label: string };

type Props = { items: WheelItem[]; value: number; width: number; onChange: (value: number) => void; testID: string };

function renderItem({ item }: { item: WheelItem }): ReactElement {
  return (
    <View className="h-11 items-center justify-center">
      <Text variant="header" allowFontScaling={false}>{item.label}</Text>
    </View>
  );
}

function renderOverlay(): null {
  return null;
}

/** Always stands beside a field for the same value, which is what screen readers get. */
export function Wheel({ items, value, width, onChange, testID }: Props): ReactElement {
  // A typed value gets a fresh wheel. Rolling the old one there would report the rows on the way as choices.
  const [shown, setShown] = useState({ value, generation: 0 });
  if (shown.value !== value)
    setShown({ value, generation: shown.generation + 1 });
  const settled = useDeferredValue(shown);

  return (
    <View aria-hidden testID={testID} className="h-44 justify-center overflow-hidden">
      <View className="absolute inset-x-0 h-11 rounded-xl bg-fill" />
      <VirtualWheel
        key={settled.generation}
        data={items}
        value={settled.value}
        width={width}
        itemHeight={ROW_HEIGHT}
        enableScrollByTapOnItem
        renderItem={renderItem}
        renderOverlay={renderOverlay}
        onValueChanged={({ item }) => {
          setShown({ value: item.value, generation: shown.generation });
          onChange(item.value);
        }}
      />
    </View>
  );
}
