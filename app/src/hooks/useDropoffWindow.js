import { dropoffWindow } from '@seberang/domain/dates';
import { useToday } from './useToday';

/** The allowed drop-off days, which follow the date. */
export function useDropoffWindow() {
  useToday();
  return dropoffWindow();
}
