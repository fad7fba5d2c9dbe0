import type { FastifySchemaCompiler } from 'fastify';
import * as z from 'zod';
import { HttpError } from './httpError';

const { localeError } = z.locales.en();

/** zod calls this only for an issue whose schema has no message of its own. */
function describeIssue(issue: z.core.$ZodRawIssue, httpPart = 'request') {
  const field = issue.path?.length
    ? `The field "${issue.path.join('.')}"`
    : `The ${httpPart}`;
  return issue.input === undefined
    ? `${field} is required.`
    : `${field} is not valid. ${localeError(issue)}.`;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({
  schema,
  httpPart,
}) => {
  const parseOptions = {
    error: (issue: z.core.$ZodRawIssue) => describeIssue(issue, httpPart),
  };
  return data => {
    const result = schema.safeParse(data, parseOptions);
    if (result.success) {
      return { value: result.data };
    }
    const message = result.error.issues[0]?.message ?? result.error.message;
    return { error: new HttpError(400, 'invalid_request', message) };
  };
};
