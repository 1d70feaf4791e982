import { z } from 'zod';

export const friendRequestSchema = z.object({ personId: z.uuid() });

export const snowflakeSchema = z.object({ toId: z.uuid(), sessionId: z.uuid() });
