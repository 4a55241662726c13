import type { Alert, Language, Level } from '@rugiada/contract';
import { addCalendarDays, getLocalDate } from '@rugiada/server/calendar';

const FROST_TEXTS: Record<Language, Pick<Alert, 'title' | 'body'>> = {
  it: {
    title: 'Gelata in arrivo stanotte (prova)',
    body: 'Fino a −3 °C nei fondovalle. Copri le piante sensibili prima del tramonto.',
  },
  en: {
    title: 'Frost expected tonight (test)',
    body: 'Down to −3 °C on low ground. Cover tender plants before sunset.',
  },
};

/** Creates an alert for the coming night, whatever the simulated weather is. */
export function createFrostAlert(level: Level, language: Language, currentTime: Date): Alert {
  const date = addCalendarDays(getLocalDate(currentTime), 1);
  return { type: 'frost', level, date, crop: null, variety: null, ...FROST_TEXTS[language] };
}
