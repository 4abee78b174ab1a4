import type { ReactElement, ReactNode } from 'react';
import type { IconName } from './icon';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <Icon name={icon} size={32} tone="soft" />
      <Text variant="header" className="text-center">{title}</Text>
      <Text tone="soft" className="pb-2 text-center">{message}</Text>
      {children}
    </View>
  );
}
