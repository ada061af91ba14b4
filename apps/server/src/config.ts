import { emailSchema } from '@repo/contracts';
import * as v from 'valibot';
import { DEFAULT_RATE_LIMITS, type RateLimitName } from './http/rate-limits';

function createCountSchema(defaultCount: number): v.GenericSchema<string | undefined, number> {
  return v.pipe(
    v.optional(v.string(), String(defaultCount)),
    v.trim(),
    v.digits('must be a non-negative integer'),
    v.toNumber(),
  );
}

function createUrlSchema(...protocols: string[]): v.GenericSchema<string> {
  const message = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(new RegExp(`^(${protocols.join('|').replace('+', '\\+')})://\\S+$`), message),
  );
}

const environmentSchema = v.object(
  {
    MONGODB_URL: createUrlSchema('mongodb', 'mongodb+srv'),
    PUBLIC_URL: v.pipe(
      createUrlSchema('https', 'http'),
      v.url('must be a valid URL'),
      v.transform((url) => new URL(url).origin),
    ),
    SECRET_KEY: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    SMTP_URL: createUrlSchema('smtp', 'smtps'),
    MAIL_FROM: v.message(emailSchema, 'must be an email address'),
    BIND_ADDRESS: v.optional(v.pipe(v.string(), v.trim(), v.ip('must be an IP address'))),
    PORT: createCountSchema(4000),
    TRUSTED_PROXY_COUNT: createCountSchema(0),
    LOG_LEVEL: v.optional(
      v.picklist(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent'),
      'info',
    ),
    SENTRY_DSN: v.optional(createUrlSchema('https', 'http')),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
  },
  'is required',
);

export interface Config {
  mongodbUrl: string;
  /** The origin of public pages and emailed links. */
  publicUrl: string;
  /** Keys every HMAC and the encryption of feed URLs. */
  secretKey: string;
  smtpUrl: string;
  mailFrom: string;
  /** The IP address to listen on. Undefined listens on every interface. */
  bindAddress: string | undefined;
  port: number;
  trustedProxyCount: number;
  logLevel: string;
  sentryDsn: string | undefined;
  expoAccessToken: string | undefined;
  rateLimits: Record<RateLimitName, number>;
}

export class ConfigError extends Error {}

type Environment = Record<string, string | undefined>;

function parseSettings<Output>(schema: v.GenericSchema<unknown, Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== undefined && value !== '');
  const result = v.safeParse(schema, Object.fromEntries(nonEmptyEntries), { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new ConfigError(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('\n'));
}

/** Reads `RATE_LIMIT_<name>` for each entry of `DEFAULT_RATE_LIMITS`. */
function parseRateLimits(environment: Environment): Config['rateLimits'] {
  const entries = Object.entries(DEFAULT_RATE_LIMITS).map(([name, { count }]) => {
    const settingName = `RATE_LIMIT_${name}`;
    return [name, parseSettings(v.object({ [settingName]: createCountSchema(count) }), environment)[settingName]];
  });
  return Object.fromEntries(entries) as Config['rateLimits'];
}

/** Throws a `ConfigError` that names each missing or invalid setting, and never its value. */
export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(environmentSchema, environment);
  return {
    mongodbUrl: settings.MONGODB_URL,
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    bindAddress: settings.BIND_ADDRESS,
    port: settings.PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    sentryDsn: settings.SENTRY_DSN,
    expoAccessToken: settings.EXPO_ACCESS_TOKEN,
    rateLimits: parseRateLimits(environment),
  };
}
