import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Trying again starts from Home, away from the screen that failed. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
          <Button look="primary" label={t('crash.recover')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </View>
    </Screen>
  );
}
