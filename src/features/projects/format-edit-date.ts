import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatEditDate(editDate: Date, now: Date): string {
  const ageDays = differenceInCalendarDays(now, editDate);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(editDate, isSameYear(editDate, now) ? 'MMM d' : 'MMM d, yyyy');
}
