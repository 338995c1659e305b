import { z } from 'zod';
import { loadBillingConfig } from './billing/billingConfig.js';

/** The injection token of the object that loadConfig returns. */
export const CONFIG = Symbol('config');

const integerSchema = z.coerce.number().int();

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  REGISTRATION_ENABLED: z.stringbool().default(true),
  REGISTRATIONS_PER_HOUR: integerSchema.min(1).default(30),
  PASSWORD_HASH_COST: integerSchema.min(10).max(18).default(15),
});

/** Validates the environment variables and returns the server's settings. */
export function loadConfig(environment) {
  const { data: settings, error } = environmentSchema.safeParse(environment);
  if (error) {
    // The values are omitted because DATABASE_URL contains a password.
    const messages = error.issues.map(
      ({ path, message }) => `Environment variable ${path[0]}: ${message}`,
    );
    throw new Error(messages.join('\n'));
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    isRegistrationEnabled: settings.REGISTRATION_ENABLED,
    registrationsPerHour: settings.REGISTRATIONS_PER_HOUR,
    passwordHashCost: settings.PASSWORD_HASH_COST,
    billing: loadBillingConfig(environment),
  };
}
