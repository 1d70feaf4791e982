import { z } from 'zod';

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];

const whole = z.coerce.number().int().min(0);

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole.max(65_535).default(8080),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  LOCAL_BILLING: z.stringbool().optional(),
  TRUSTED_PROXIES: whole.default(0),
  GUESS_LIMIT: whole.min(1).default(10),
  ADDRESS_LIMIT: whole.min(1).default(100),
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z.string().optional(),
  NODE_ENV: z.string().optional(),
});

export type Config = z.infer<typeof environment> & { LOCAL_BILLING: boolean };

/** Reads the settings that docs/server.md lists. An empty value is the same as none. */
export function readConfig(variables: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) throw new Error(`A setting is not valid.\n${z.prettifyError(error)}`);

  const deployed =
    !LOOPBACK.includes(data.HOST) ||
    data.TRUSTED_PROXIES > 0 ||
    data.DATABASE_URL !== undefined ||
    data.NODE_ENV === 'production';
  return { ...data, LOCAL_BILLING: data.LOCAL_BILLING ?? !deployed };
}
