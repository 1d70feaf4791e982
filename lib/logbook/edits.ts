import type { Session } from '@/core/sessions/session';
import { readSession } from '@/lib/sessions/session-reads';
import { saveSession } from '@/lib/sessions/session-writes';

const replacedVersions = new WeakMap<Session, Session | null>();

/** Saves an edit and remembers what it replaced, which decides whether it set a record. */
export async function saveEdit(session: Session): Promise<void> {
  replacedVersions.set(session, await readSession(session.id));
  await saveSession(session);
}

export function versionReplacedBy(session: Session): Session | null {
  return replacedVersions.get(session) ?? null;
}
