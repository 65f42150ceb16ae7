import Fastify from 'fastify';
import type { Context } from '../../foundations/Context';
import { BackgroundTasks, type Api } from '../../foundations/http';
import { existingSqliteFile } from '../backup/sqliteFiles';
import { logOptions } from '../logOptions';
import { openContext } from '../openContext';
import type { Command, Invocation } from './Command';
import { nudgeServer } from './nudges';

export type CommandContext = Context & Invocation & { background: BackgroundTasks };

type Work = (context: CommandContext, ...operands: string[]) => Promise<string>;

/** Gives a command what a route has, so that both change things by the same functions. */
export function withContext(work: Work): Command['run'] {
  return async (invocation, ...operands) => {
    const { settings } = invocation;
    // A mistyped DATA_DIR must not pass for a server with nobody on it.
    if (!settings.DATABASE_URL) existingSqliteFile(settings.DATA_DIR);
    const app = Fastify(logOptions('warn', process.stderr));
    try {
      const context = await openContext(app, settings, Date);
      const background = new BackgroundTasks(app as Api, app.log);
      return await work({ ...context, ...invocation, background }, ...operands);
    } finally {
      await app.close();
    }
  };
}

/** As `withContext`, for a change that connected devices should see at once. */
export function withDevicesTold(work: Work): Command['run'] {
  return withContext(async (context, ...operands) => {
    const outcome = await work(context, ...operands);
    nudgeServer(context.settings);
    return outcome;
  });
}
