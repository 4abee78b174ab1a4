import type { TradedDays } from './traded-days';
import type { Choice } from '@/components/ui/ask';
import { ask } from '@/components/ui/ask';
import { t } from '@/lib/i18n';
import { describeDates } from './describe-year';

/** The rule's `overnight`, or the wish to edit its times instead. */
export type OvernightAnswer = boolean | 'changeTimes';

export function describeTrade(traded: TradedDays | null): string {
  if (!traded)
    return t('overnight.unknown');
  return traded.always ? t('overnight.always') : t('overnight.some', { count: traded.count, dates: describeDates(traded) });
}

/** `traded` is null when the year's days are not at hand to tell. */
export function askOvernight(traded: TradedDays | null, ruleTitle?: string): Promise<OvernightAnswer | null> {
  const first: Choice<OvernightAnswer> = traded?.always
    ? { value: 'changeTimes', label: t('overnight.changeTimes') }
    : { value: false, label: t('overnight.stayOff') };
  return ask<OvernightAnswer>({
    title: ruleTitle === undefined ? t('overnight.title') : t('overnight.titleFor', { rule: ruleTitle }),
    message: `${describeTrade(traded)} ${t('overnight.advice', { choice: first.label })}`,
    choices: [{ ...first, look: 'primary' }, { value: true, label: t('overnight.runOn') }],
  });
}
