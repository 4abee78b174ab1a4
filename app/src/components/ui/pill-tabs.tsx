import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, Text } from './text';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs swap what is shown; otherwise the pills are a choice in a form. */
  tabs?: boolean;
  className?: string;
};

export function PillTabs<Value extends string>({ label, options, value, onChange, tabs, className = '' }: Props<Value>): ReactElement {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} className={`flex-row rounded-3xl bg-veil ${className}`}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            {...tabs ? { 'role': 'tab', 'aria-selected': chosen } : { 'role': 'radio', 'aria-checked': chosen }}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-0.75 active:opacity-70"
          >
            <View className={`grow items-center justify-center rounded-3xl px-1 ${chosen ? 'bg-ink' : ''}`}>
              <Text variant="label" tone={chosen ? 'on-ink' : 'soft'} maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
