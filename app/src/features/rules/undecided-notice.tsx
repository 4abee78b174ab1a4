import type { ReactElement } from 'react';
import type { Today } from '@/features/solar/use-today';
import type { ListedRule } from '@/stores/listed-rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useIsConnected } from '@/features/switches/use-switch';
import { useServices } from '@/lib/services-context';
import { useScan } from '@/lib/use-scan';
import { nameRules } from './describe-rule';
import { settleUndecided } from './settle-undecided';
import { isUndecided } from './traded-days';
import { isBeingDeleted } from './use-rules';

type Props = { switchId: string; rules: readonly ListedRule[]; today: Today | null };

/** Catches the rules whose question was put off, or that came from a script. */
export function UndecidedNotice({ switchId, rules, today }: Props): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const isConnected = useIsConnected();
  const matches = useMemo(
    () => today?.hasLocation ? (rule: ListedRule) => !isBeingDeleted(rule) && isUndecided(rule, today) : null,
    [today],
  );
  const { found } = useScan(rules, matches);
  if (found.length === 0)
    return null;
  return (
    <Notice
      tone="caution"
      message={t('overnight.undecided', { rules: nameRules(found) })}
      actions={[{ label: t('overnight.decide'), disabled: !isConnected, onPress: () => settleUndecided(services, switchId) }]}
    />
  );
}
