import type { Services } from '@/lib/services';
import { bodyOf } from '@light-timer/protocol';
import { readToday } from '@/features/solar/use-today';
import { navigator } from '@/navigation/routes';
import { askOvernight } from './ask-overnight';
import { ruleTitle } from './describe-rule';
import { reportEdit } from './edit-outcome';
import { findTradedDays, isUndecided } from './traded-days';
import { isBeingDeleted, readRules } from './use-rules';

/** Asks, one saved rule after another, what it should do on days when its start and end trade places. */
export async function settleUndecided({ stores, sync }: Services, switchId: string): Promise<void> {
  const today = readToday(stores, switchId);
  for (const rule of readRules(stores, switchId)) {
    if (!today || isBeingDeleted(rule) || !isUndecided(rule, today))
      continue;
    const overnight = await askOvernight(findTradedDays(rule, today), ruleTitle(rule));
    if (overnight === 'changeTimes')
      navigator.navigate('RuleEditor', { switchId, ruleId: rule.id });
    if (typeof overnight !== 'boolean')
      return;
    await reportEdit(await sync.saveRule(switchId, { id: rule.id, basedOn: rule.updatedAt, body: bodyOf({ ...rule, overnight }) }), { sync, switchId });
  }
}
