import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { inputRules, type InputRule } from '@gift-discovery/domain/api/fields';

import { notFound, Refusal } from './refusal';
import { type App, noContent } from './route-types';

const MOST_ISSUES_NAMED = 5;

function describeIssue(issue: z.core.$ZodIssue, part: string): string {
  const rule = issue.code === 'custom' ? (issue.params?.rule as InputRule | undefined) : undefined;
  return `${issue.path.join('.') || part}: ${rule ? inputRules[rule] : issue.message}`;
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  part = 'body',
): Output {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  // A path that holds no well-formed id names nothing.
  if (part === 'params') throw notFound('record');
  const issues = error.issues.slice(0, MOST_ISSUES_NAMED);
  throw new Refusal('invalid_input', issues.map((issue) => describeIssue(issue, part)).join('; '));
}

function answerNoContent(_request: unknown, reply: FastifyReply, done: () => void): void {
  reply.code(204);
  done();
}

/** Routes declare their input and output as zod schemas. */
export function applySchemas(app: App): void {
  // Clients label an absent body in all sorts of ways, so the label is not consulted.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') return done(null, undefined);
    void parseJson(request, body, (error, json) =>
      done(error && new Refusal('invalid_input', 'body: is not valid JSON'), json),
    );
  });
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => ({
    value: parseInput(schema, input ?? {}, httpPart),
  }));
  app.addHook('onRoute', (route) => {
    if (route.schema?.response === noContent) {
      route.preHandler = [route.preHandler ?? [], answerNoContent].flat();
    }
  });
  // Parsing drops every field that the schema does not name, so a row cannot leak by accident.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (answer) => JSON.stringify(compiled.parse(answer));
  });
}
