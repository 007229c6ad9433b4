import type { FastifyInstance } from 'fastify';

import { StartError } from '../start-error';

interface Address {
  host: string;
  port: number;
  /** The name of the setting that chose the port. */
  setting: string;
}

/** Resolves with the server's URL. */
export async function listen(http: FastifyInstance, { host, port, setting }: Address) {
  try {
    return await http.listen({ host, port });
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${setting}.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check the host and ${setting}.`
    );
  }
}
