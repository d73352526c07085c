import { z } from 'zod';

const required = z.string('is not set');
const secret = required.min(32, 'must be at least 32 characters long');

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  return required.pipe(z.url({ protocol, error: `must be an address such as ${example}` }));
}

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/vialdesk'),
  DATABASE_POOL_SIZE: z.coerce
    .number('must be a number')
    .int()
    .min(4, 'must be 4 or more')
    .default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: address(/^https?$/, 'https://labs.example').transform((url) =>
    url.replace(/\/+$/, ''),
  ),
  TOKEN_SECRET: secret,
  NETWORK_API_KEY: secret,
  PLATFORM_STATE_CODE: required.regex(/^\d{2}$/, 'must be a two-digit GST state code'),
  SMTP_URL: address(/^smtps?$/, 'smtp://127.0.0.1:2525'),
  MAIL_FROM: required,
  MEDIA_DIR: required,
  SMS_GATEWAY_URL: address(/^https?$/, 'https://sms.example/send').optional(),
  /** Comma-separated addresses or subnets whose `X-Forwarded-For` is believed. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or subnets'),
      ),
    )
    .default([]),
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws one message that names every setting at fault. A blank setting counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
  throw new Error(`${faults.join('; ')}.`);
}
