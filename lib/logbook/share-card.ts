import { addDays, type LocalDate } from '@/core/calendar';
import type { RecordKind } from '@/core/logbook/records';
import type { Session } from '@/core/sessions/session';
import { readSession, readSessionDays } from '@/lib/sessions/session-reads';

import { readBeatenRecords } from './record-reads';

const STRIP_DAYS = 28;

export type StripDay = { date: LocalDate; hasSession: boolean };
export type ShareCardData = { session: Session; records: RecordKind[]; strip: StripDay[] };

export async function readShareCard(id: string, today: LocalDate): Promise<ShareCardData | null> {
  const session = await readSession(id);
  if (!session) return null;
  const first = addDays(today, 1 - STRIP_DAYS);
  const [records, days] = await Promise.all([readBeatenRecords(session), readSessionDays(first)]);
  const strip = Array.from({ length: STRIP_DAYS }, (_, index) => {
    const date = addDays(first, index);
    return { date, hasSession: days.includes(date) };
  });
  return { session, records, strip };
}
