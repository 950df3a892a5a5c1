import { isIP } from 'node:net';
import { config as loadEnvironmentFile } from 'dotenv';
import * as v from 'valibot';

export const DEFAULT_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';

// Each check has its own message, because valibot's default one would print the value, which may be a secret.
export function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && protocols.includes(new URL(url).protocol),
      `must be a URL with the protocol ${protocols.join(' or ')}`,
    ),
  );
}

function isAddressRange(range: string): boolean {
  if (['loopback', 'linklocal', 'uniquelocal'].includes(range)) return true;
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

export const CommandConfigurationSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
    SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must hold an e-mail address')),
  },
  'is missing',
);

export const ServerConfigurationSchema = v.object(
  {
    ...CommandConfigurationSchema.entries,
    JWT_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits('must be an integer'),
      v.transform(Number),
      v.maxValue(65_535, 'must be at most 65535'),
    ),
    LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'), 'info'),
    TRUSTED_PROXIES: v.pipe(
      v.optional(v.string(), 'loopback'),
      v.transform((list) => list.split(',').map((address) => address.trim())),
      v.check(
        (ranges) => ranges.every(isAddressRange),
        'must be a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
      ),
    ),
    SENTRY_DSN: v.optional(
      v.pipe(v.string(), v.regex(/^https?:\/\/[^@]+@.+\/\d+$/, 'must have the form https://KEY@HOST/PROJECT_ID')),
    ),
    WEATHER_URL: v.optional(createUrlSchema(['https:', 'http:']), 'https://opendata-download-metfcst.smhi.se'),
    MAP_STYLE_URL: v.optional(createUrlSchema(['https:', 'http:']), DEFAULT_MAP_STYLE_URL),
  },
  'is missing',
);

/** Reads the environment and `.env`. Exits with one line for each variable that is missing or invalid. */
export function readConfiguration<Configuration>(schema: v.GenericSchema<unknown, Configuration>): Configuration {
  loadEnvironmentFile({ quiet: true });
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const result = v.safeParse(schema, variables);
  if (result.success) return result.output;

  for (const issue of result.issues) console.error(`${v.getDotPath(issue) ?? 'configuration'} ${issue.message}`);
  process.exit(1);
}
