import type { ReactElement } from 'react';
import type { TradedDays } from '../traded-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { CheckRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { describeTrade } from '../ask-overnight';

type Props = { traded: TradedDays | null; overnight: boolean | null; onChange: (overnight: boolean) => void };

/** Where the answer that Save asks for can be given beforehand, or changed later. */
export function OvernightCard({ traded, overnight, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="pb-1">
      <View className="gap-1 px-4 pt-4 pb-1">
        <Text role="heading" variant="strong">{t('overnight.title')}</Text>
        {traded && <Text tone="soft">{describeTrade(traded)}</Text>}
      </View>
      <View role="radiogroup" aria-label={t('overnight.title')}>
        <CheckRow role="radio" label={t('overnight.stayOff')} detail={traded?.always ? undefined : t('overnight.recommended')} checked={overnight === false} onPress={() => onChange(false)} />
        <CheckRow role="radio" label={t('overnight.runOn')} checked={overnight === true} onPress={() => onChange(true)} />
      </View>
    </Card>
  );
}
