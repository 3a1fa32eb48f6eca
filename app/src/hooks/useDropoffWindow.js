import { dropoffWindow } from '@seberang/domain/dates';
import { useDated } from './useToday';

/** The allowed drop-off days, which follow the date. */
export const useDropoffWindow = () => useDated(dropoffWindow);
