import type { RuleBody, RuleTimes } from '@light-timer/protocol';
import type { TradedDays } from '../traded-days';
import type { YearSurvey } from '../year';
import type { RuleDraft } from './rule-draft';
import type { Today } from '@/features/solar/use-today';
import type { Scan } from '@/lib/use-scan';
import type { ListedRule } from '@/stores/listed-rules';
import { useMemo } from 'react';
import { useToday } from '@/features/solar/use-today';
import { useScan } from '@/lib/use-scan';
import { overlapsWith } from '../overlap';
import { findTradedDays, isSolar } from '../traded-days';
import { isBeingDeleted, useRules } from '../use-rules';
import { surveyYear } from '../year';
import { timesOfDraft } from './rule-draft';

/** What the draft would do, from the days already on the phone. */
export type Outlook = {
  today: Today | null;
  /** Null while start or end is not valid. */
  times: RuleTimes | null;
  survey: YearSurvey | null;
  traded: TradedDays | null;
  overlaps: Scan<RuleBody>;
};

export function useOutlook({ start, end, overnight, weekdays, enabled }: RuleDraft, switchId: string, ruleId: string | undefined): Outlook {
  const today = useToday(switchId);
  const rules = useRules(switchId);
  const times = useMemo(() => timesOfDraft({ start, end, overnight }), [start, end, overnight]);

  const { survey, traded, matches } = useMemo(() => {
    if (!times || !today || (isSolar(times) && !today.hasLocation))
      return { survey: null, traded: null, matches: null };
    let overlaps: ((other: RuleBody) => boolean) | undefined;
    return {
      survey: surveyYear(times, weekdays, today),
      traded: findTradedDays(times, today),
      matches: (other: ListedRule) => {
        if (other.id === ruleId || isBeingDeleted(other))
          return false;
        overlaps = overlaps ?? overlapsWith({ ...times, weekdays, enabled }, today);
        return overlaps(other);
      },
    };
  }, [times, today, weekdays, enabled, ruleId]);

  return { today, times, survey, traded, overlaps: useScan(rules, matches) };
}
