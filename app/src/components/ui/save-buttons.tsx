import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';

type Props = { onSave: () => void; onDelete?: () => void; disabled: boolean; busy?: boolean };

export function SaveButtons({ onSave, onDelete, disabled, busy }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {onDelete && <Button look="danger" label={t('common.delete')} disabled={disabled || busy} className="flex-1" onPress={onDelete} />}
      <Button look="primary" label={t('common.save')} disabled={disabled} busy={busy} className="flex-2" onPress={onSave} />
    </View>
  );
}
