import envSchema from 'env-schema';

// A named range, or an IPv4 or IPv6 address with an optional prefix length.
const PROXY_PATTERN = '(loopback|linklocal|uniquelocal|[0-9a-fA-F]*[.:][0-9a-fA-F.:/]+)';

const DATABASE_SETTINGS = {
  DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
};

const REQUIRED_SETTINGS = {
  ...DATABASE_SETTINGS,
  SMTP_URL: { type: 'string', pattern: '^smtps?://' },
  MAIL_FROM: { type: 'string', pattern: '@' },
  SIGN_IN_CODE_SECRET: { type: 'string', minLength: 32 },
  PORT: { type: 'integer', minimum: 0, maximum: 65535 },
};

const OPTIONAL_SETTINGS = {
  HOST: { type: 'string', minLength: 1, default: '127.0.0.1' },
  TRUST_PROXY: { type: 'string', pattern: `^(${PROXY_PATTERN}(, *|$))*$` },
  CORS_ORIGIN: { type: 'string' },
  LOG_LEVEL: {
    type: 'string',
    enum: ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'],
    default: 'info',
  },
};

function loadSettings(requiredSettings, optionalSettings) {
  return envSchema({
    dotenv: true,
    schema: {
      type: 'object',
      required: Object.keys(requiredSettings),
      properties: { ...requiredSettings, ...optionalSettings },
    },
  });
}

/** Reads the environment, then ./.env. The error's message names each missing or invalid setting. */
export function loadConfig() {
  return loadSettings(REQUIRED_SETTINGS, OPTIONAL_SETTINGS);
}

export function loadDatabaseConfig() {
  return loadSettings(DATABASE_SETTINGS);
}
