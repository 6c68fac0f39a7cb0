import { isIPv6, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** Starts listening, and gives an address at which this machine reaches the server. */
export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  try {
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    throw explained(error as NodeJS.ErrnoException, host, port);
  }
  const reachable = WILDCARD_HOSTS.includes(host) ? '127.0.0.1' : host;
  const bound = app.server.address() as AddressInfo;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${bound.port}`;
}

function explained(error: NodeJS.ErrnoException, host: string, port: number): Error {
  switch (error.code) {
    case 'EADDRINUSE':
      return new OperatorError(
        `Port ${port} is already in use on ${host}. Stop what uses it, or set PORT to another. ` +
          'A second Greek Radio server also needs its own DATA_DIR.',
      );
    case 'EACCES':
      return new OperatorError(`This user may not listen on port ${port}. Set PORT above 1023.`);
    case 'EADDRNOTAVAIL':
    case 'EAI_AGAIN':
    case 'ENOTFOUND':
      return new OperatorError(`HOST is ${host}, which is not an address of this machine.`);
    default:
      return error;
  }
}
