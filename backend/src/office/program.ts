import type { Writable } from 'node:stream';

import { Command, CommanderError } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';

import type { Context } from '../context';
import { recordEnd, recordStart, withoutContacts } from '../services/audit';
import { Refusal } from '../services/refusal';
import { printable, type Office } from './command';
import { COMMANDS } from './commands';

interface Surroundings {
  ctx: Context;
  /** Whom the record names. */
  operator: string;
  out: Writable;
  err: Writable;
  /** Runs before an action, and not for help or a mistyped command. */
  prepare?: () => Promise<void>;
}

const wordsOf = (command: Command): string[] =>
  command.parent ? [...wordsOf(command.parent), command.name()] : [];

/** A customer number can look like a mobile, so it is known by the name of its argument. */
const recorded = (name: string | undefined, value: unknown) =>
  name?.startsWith('customer') ? String(value) : withoutContacts(String(value));

function describeAction(command: Command): string {
  const values = command.args.map((value, at) =>
    recorded(command.registeredArguments[at]?.name(), value),
  );
  const options = command.options
    .filter((option) => command.getOptionValueSource(option.attributeName()) === 'cli')
    .map((option) => {
      const value: unknown = command.getOptionValue(option.attributeName());
      const flag = `--${option.name()}`;
      return typeof value === 'boolean' ? flag : `${flag} ${recorded(option.name(), value)}`;
    });
  return [...wordsOf(command), ...values, ...options].join(' ');
}

function explain(error: unknown): string {
  // Drizzle's own message lists the query's bound values.
  if (error instanceof DrizzleQueryError) return explain(error.cause);
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (error instanceof Refusal) return error.message;
  return `The command could not finish: ${error instanceof Error ? error.message : String(error)}`;
}

/** Runs one office command, records it, and answers its exit code. */
export async function runOffice(args: string[], surroundings: Surroundings): Promise<number> {
  const { ctx, operator, out, err, prepare } = surroundings;
  let actionId: number | undefined;
  let conclusion: string | null = null;

  const office: Office = {
    ctx,
    out,
    say: (line) => out.write(`${printable(line)}\n`),
    progress: (line) => err.write(`${printable(line)}\n`),
    conclude: (line) => office.say((conclusion = line)),
  };
  const program = new Command('office')
    .description('The Neeljyot back office.')
    .option('--operator <name>', 'who is doing this, where several people share a login')
    .exitOverride()
    .configureOutput({ writeOut: (text) => out.write(text), writeErr: (text) => err.write(text) })
    .hook('preAction', async (root, command) => {
      await prepare?.();
      const named = root.opts<{ operator?: string }>().operator;
      const who = named ? `${named} (${operator})` : operator;
      actionId = await recordStart(ctx, who, describeAction(command));
    });
  for (const add of COMMANDS) add(program, office);

  try {
    await program.parseAsync(args, { from: 'user' });
    if (actionId) await recordEnd(ctx, actionId, { outcome: 'done', detail: conclusion });
    return 0;
  } catch (error) {
    const isUsage = error instanceof CommanderError;
    const message = isUsage ? error.message : explain(error);
    if (!isUsage) office.progress(message);
    const outcome = isUsage || error instanceof Refusal ? 'refused' : 'failed';
    const [detail = null] = message.split('\n', 1);
    // Where the database is what failed, the record keeps saying "started".
    if (actionId) await recordEnd(ctx, actionId, { outcome, detail }).catch(() => undefined);
    return isUsage ? error.exitCode : 1;
  }
}
