import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';

export function registerPlansModule(
  _app: HttpApp,
  _context: ServerContext,
): void {}
