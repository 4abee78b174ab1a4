import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

export function ToggleTrack({ on }: { on: boolean }): ReactElement {
  return (
    <View className={`h-7 w-12.5 justify-center rounded-full border px-0.75 ${on ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-fill'}`}>
      <View className={`size-5 rounded-full ${on ? 'bg-on-accent' : 'bg-outline'}`} />
    </View>
  );
}

type Props = { label: string; on: boolean; onChange: (on: boolean) => void; disabled?: boolean };

export function Toggle({ label, on, onChange, disabled }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className={`min-h-11 justify-center active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <ToggleTrack on={on} />
    </Pressable>
  );
}
