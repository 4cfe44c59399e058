import { useQuery } from '@tanstack/react-query';
import { holdAppOffline } from '../../services/offlineShell';

/** Whether the app itself would open without a signal. In a browser it has to be stored first. */
export const useAppHeldOffline = () =>
  useQuery({ queryKey: ['appHeldOffline'], queryFn: holdAppOffline, staleTime: Infinity }).data ===
  true;
