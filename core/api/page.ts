/** Part of a long list. Pass `next` back as `?cursor=` for the part after it. */
export type Page<Item> = { items: Item[]; next: string | null };
