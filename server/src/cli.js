import { BILLING_COMMANDS } from './billing/billing.commands.js';
import { loadConfig } from './config.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logging/logger.js';
import { issueRecoveryCodeCommand } from './recovery/recovery.commands.js';

const COMMANDS = [issueRecoveryCodeCommand, ...BILLING_COMMANDS];

function formatUsage({ name, parameterNames, description }) {
  const parameters = parameterNames.map(parameterName => `<${parameterName}>`);
  return `  ${[name, ...parameters].join(' ')}\n      ${description}`;
}

async function runCommand([commandName, ...commandArguments]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== commandArguments.length) {
    throw new Error(`Usage:\n${COMMANDS.map(formatUsage).join('\n')}`);
  }
  const config = loadConfig(process.env);
  const pool = createPool(config.databaseUrl, createLogger(config.logLevel));
  try {
    return await command.execute({ pool, config }, ...commandArguments);
  } finally {
    await pool.end();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
