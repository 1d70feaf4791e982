import { z } from 'zod';

import { LISTED_RELATIONS, SNOWFLAKE_BOXES } from './friends';

export const personIdSchema = z.object({ personId: z.uuid() });

export const snowflakeSchema = z.object({ sessionId: z.uuid() });

export const peopleQuery = z.object({
  q: z.string().max(100).default(''),
  cursor: z.string().max(100).optional(),
});

export const friendListQuery = z.object({ relation: z.enum(LISTED_RELATIONS).default('friend') });

export const snowflakeQuery = z.object({ box: z.enum(SNOWFLAKE_BOXES).default('received') });
