import { useLocked } from '@/hooks/session/use-me';
import { useOnline } from '@/hooks/shared/use-online';

/** Whether a button that leads to moving money is disabled: the app is offline or locked. */
export function useMoneyBlocked(): boolean {
  const online = useOnline();
  return useLocked() || !online;
}
