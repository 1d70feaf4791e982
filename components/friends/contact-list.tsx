import type { ReactElement, ReactNode } from 'react';

import { ServerFrame } from '@/components/social/server-frame';
import { Section } from '@/components/ui/section';
import type { Contact } from '@/core/friends/friends';
import type { ServerRead } from '@/hooks/social/use-server-read';

import { ContactRow } from './contact-row';

type Props = {
  title: string;
  read: ServerRead<Contact[]>;
  /** Without it, a list with nobody in it is left out, and so is its offline label. */
  empty?: ReactNode;
  hint?: string;
};

export function ContactList({ title, read, empty, hint }: Props): ReactElement | null {
  if (!empty && !read.value?.length) return null;
  return (
    <Section title={title} hint={hint}>
      <ServerFrame read={read} empty={empty} quiet={!empty}>
        {(contacts) => contacts.map((contact) => <ContactRow key={contact.id} contact={contact} />)}
      </ServerFrame>
    </Section>
  );
}
