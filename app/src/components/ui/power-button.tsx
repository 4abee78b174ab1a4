import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './icon';

type Props = { label: string; on: boolean; busy: boolean; disabled: boolean; onPress: () => void; large?: boolean };

/** Stays pressable while busy, so that a second tap can take the first one back. */
export function PowerButton({ label, on, busy, disabled, onPress, large }: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      className={`items-center justify-center rounded-full active:scale-90 ${large ? 'size-18' : 'size-11'} ${on ? 'bg-accent' : 'bg-veil'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={busy ? 'dots-horizontal' : 'power'} size={large ? 36 : 24} tone={on ? 'on-accent' : 'ink'} />
    </Pressable>
  );
}
