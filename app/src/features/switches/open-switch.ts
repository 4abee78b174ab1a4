import type { Reach } from '@/stores/types';
import { navigator } from '@/navigation/routes';
import { needsEditing } from './describe-status';

/** A row leads to its switch, or straight to Edit Switch when that is where the cure is. */
export function openSwitch(switchId: string, reach: Reach): void {
  navigator.navigate(needsEditing(reach) ? 'SwitchForm' : 'SwitchDetail', { switchId });
}
