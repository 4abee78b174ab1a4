import type { RenderItemContainer } from '@quidone/react-native-wheel-picker';
import type { ReactElement } from 'react';
import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const VirtualWheel = withVirtualized(WheelPicker);
const ROW_HEIGHT = 44;
const TYPING_PAUSE_MS = 250;

export type WheelItem = { value: number; label: string };

type Props = { items: WheelItem[]; value: number; width: number; onChange: (value: number) => void; testID: string };

// The library's own rows tilt in 3D, which makes each one a layer to animate and paint. These are flat.
const renderRow: RenderItemContainer<WheelItem> = ({ key, item, index, listRef }) => (
  <Text
    key={key}
    variant="wheel"
    allowFontScaling={false}
    suppressHighlighting
    className="web:snap-center"
    onPress={() => listRef.current?.scrollToIndex({ index, animated: true })}
  >
    {item.label}
  </Text>
);

function renderOverlay(): null {
  return null;
}

type RollerProps = Omit<Props, 'testID'>;

/** A list also scrolls when it is laid out or hidden. Only the user's own scrolling is a choice. */
const Roller = memo(({ items, value, width, onChange }: RollerProps): ReactElement => {
  const isHandledRef = useRef(false);
  const markHandled = (): void => {
    isHandledRef.current = true;
  };
  return (
    <View onTouchStart={markHandled} onPointerMove={markHandled} onPointerDown={markHandled}>
      <VirtualWheel
        data={items}
        value={value}
        width={width}
        itemHeight={ROW_HEIGHT}
        windowSize={3}
        renderItemContainer={renderRow}
        renderOverlay={renderOverlay}
        onValueChanged={({ item }) => isHandledRef.current && onChange(item.value)}
      />
    </View>
  );
});

/** Always stands beside a field for the same value, which is what screen readers get. */
export function Wheel({ items, value, width, onChange, testID }: Props): ReactElement {
  // Under another screen, a wheel would lose its place.
  const isFocused = useIsFocused();
  const [shown, setShown] = useState({ value, generation: 0 });

  // A typed value gets a fresh wheel. Rolling the old one there would report the rows on the way as choices.
  useEffect(() => {
    if (shown.value === value)
      return;
    const timer = setTimeout(setShown, TYPING_PAUSE_MS, { value, generation: shown.generation + 1 });
    return () => clearTimeout(timer);
  }, [shown, value]);

  function roll(rolled: number): void {
    setShown(({ generation }) => ({ value: rolled, generation }));
    onChange(rolled);
  }

  // Phones snap to rows by themselves; a browser needs the snap classes.
  return (
    <View aria-hidden testID={testID} style={{ width }} className="h-33 justify-center overflow-hidden web:**:snap-y web:**:snap-mandatory">
      <View className="absolute inset-x-0 h-11 rounded-xl bg-fill" />
      {isFocused && <Roller key={shown.generation} items={items} value={shown.value} width={width} onChange={roll} />}
      <View className="pointer-events-none absolute inset-0 justify-between">
        <View className="h-11 bg-card opacity-40" />
        <View className="h-11 bg-card opacity-40" />
      </View>
    </View>
  );
}
