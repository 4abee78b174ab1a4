import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Children, Fragment, isValidElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-2xl bg-card shadow-card ${className}`} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-line" />;
}

/** One card of divided rows. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  // eslint-disable-next-line react/no-children-to-array -- drops the rows that are left out, so no divider doubles
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type SliceProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a list card, for lists that mount only the rows in view. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactElement {
  return (
    <View className={`bg-card ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl shadow-card' : ''}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function SectionTitle({ title, aside }: { title: string; aside?: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pt-2">
      <Text role="heading" variant="label" tone="soft" className="tracking-wider uppercase">{title}</Text>
      {aside !== undefined && <Text variant="caption" tone="soft" className="shrink text-right">{aside}</Text>}
    </View>
  );
}

export function FactTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="grow basis-2/5 gap-0.5 rounded-xl bg-fill p-3">
      <Text variant="caption" tone="soft">{label}</Text>
      <Text variant="row">{value}</Text>
    </View>
  );
}
