import { eq, sql } from 'drizzle-orm';
import { Hono } from 'hono';

import { LOGO_SIDE, MAX_LOGO_BYTES } from '@/core/groups/group';
import type { Db } from '@/server/db/database';
import { groupLogos } from '@/server/db/schema/groups';
import type { Env } from '@/server/http/env';
import { ApiError, found } from '@/server/http/errors';
import { readId } from '@/server/http/input';

/** A small file can claim to be a huge picture. */
const MAX_PIXELS = 25_000_000;

const DECODERS = ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`);

/** Select it with `groupLogos` left-joined. */
export const logoUrl = sql<string | null>`'/api/logos/' || ${groupLogos.id}`;

/** Only the pixels are carried over, so no location or other tag is ever stored. */
export async function redrawLogo(base64: string): Promise<Uint8Array> {
  const upload = Buffer.from(base64, 'base64');
  if (upload.length > MAX_LOGO_BYTES) throw new ApiError(413, 'logo_too_large');
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: DECODERS });
  try {
    return await sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXELS })
      .resize(LOGO_SIDE, LOGO_SIDE)
      .webp()
      .toBuffer();
  } catch {
    throw new ApiError(400, 'logo_unreadable');
  }
}

export async function replaceLogo(tx: Db, groupId: string, webp: Uint8Array | null): Promise<void> {
  await tx.delete(groupLogos).where(eq(groupLogos.groupId, groupId));
  if (webp) await tx.insert(groupLogos).values({ groupId, webp });
}

/** An image request carries no token. The random id is known only to those who saw the group. */
export const logoRoutes = new Hono<Env>().get('/logos/:id', async (c) => {
  const [logo] = await c.var.db
    .select()
    .from(groupLogos)
    .where(eq(groupLogos.id, readId(c)));
  const { webp } = found(logo);
  c.header('Cache-Control', 'private, max-age=31536000, immutable');
  return c.body(new Uint8Array(webp), 200, { 'Content-Type': 'image/webp' });
});
