import { getLocales } from 'expo-localization';
import { i18n } from './index';

/** The app's language, in the order and clock of the user's region. */
function format(date: Date, options: Intl.DateTimeFormatOptions): string {
  const region = getLocales()[0].regionCode;
  return date.toLocaleString(region ? `${i18n.language}-${region}` : i18n.language, options);
}

export const monthText = (iso: string): string =>
  format(new Date(iso), { month: 'long', year: 'numeric' });

export const dateTimeText = (date: Date): string =>
  format(date, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });

/** "Today, 09:38", "Yesterday, 16:12" or "4 January, 11:05". */
export function recentTimeText(iso: string, now = new Date()): string {
  const date = new Date(iso);
  const time = format(date, { hour: '2-digit', minute: '2-digit' });
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return i18n.t('common.today', { time });
  if (date.toDateString() === yesterday.toDateString()) return i18n.t('common.yesterday', { time });
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  const day = format(date, { day: 'numeric', month: 'long', year });
  return i18n.t('common.dayAndTime', { day, time });
}
