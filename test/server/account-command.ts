import { addAccountCommands } from '@whichdoor/server/admin/account-commands';
import { Command } from 'commander';
import { vi } from 'vitest';

/** Runs an admin command in-process on `server`'s database. Returns the line or table it printed. */
export async function runAccountCommand(server, ...commandArguments) {
  let output;
  const spies = ['log', 'table'].map((method) =>
    vi.spyOn(console, method).mockImplementation((value) => {
      output = value;
    }),
  );
  vi.stubEnv('HASH_KEY', server.context.options.hashKey);
  try {
    const program = new Command();
    addAccountCommands(program, async () => server.context);
    await program.parseAsync(commandArguments, { from: 'user' });
    return output;
  } finally {
    vi.unstubAllEnvs();
    for (const spy of spies) spy.mockRestore();
  }
}
