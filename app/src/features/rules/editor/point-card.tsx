import type { ReactElement } from 'react';
import type { PointDraft } from './rule-draft';
import type { Today } from '@/features/solar/use-today';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { PillTabs } from '@/components/ui/pill-tabs';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { ClockFields } from './clock-fields';
import { SunFields } from './sun-fields';

export type PointFieldsProps = {
  side: 'start' | 'end';
  point: PointDraft;
  today: Today | null;
  onChange: (change: Partial<PointDraft>) => void;
  onBlur: () => void;
};

export function PointCard({ error, ...fields }: PointFieldsProps & { error: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { side, point, onChange } = fields;
  const title = t(`editor.${side}.title`);
  return (
    <Card role="group" aria-label={title} className="px-3 pt-3 pb-1">
      <View className="flex-row items-center justify-between gap-3 pl-1">
        <Text role="heading" variant="header">{title}</Text>
        <PillTabs
          label={t(`editor.${side}.kind`)}
          value={point.kind}
          onChange={kind => onChange({ kind })}
          options={[{ value: 'clock', label: t('editor.clock') }, { value: 'solar', label: t('editor.sun') }]}
          className="w-40"
        />
      </View>
      {point.kind === 'clock' ? <ClockFields {...fields} /> : <SunFields {...fields} />}
      {error !== undefined && <View className="pb-2"><FieldError error={error} /></View>}
    </Card>
  );
}
