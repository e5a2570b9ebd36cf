import fc, { type Arbitrary } from 'fast-check';

import type { Json } from './client';

/** By a field's name, values that mean something to the server, such as ids that exist. */
export type KnownValues = Record<string, unknown[]>;

export interface GeneratedRequest {
  url: string;
  body?: string;
}

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom<unknown[]>(
    ...['', ' ', '\0', 'a\0b', '\ud800', '🎁'.repeat(300), "'; --", '%', '../..', '__proto__'],
    ...[null, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e3', 'NaN', '99999999999', [], [null], {}],
    ...['0000-01-01', '2027-02-30', '9999-12-31', '0000-00-00T00:00:00Z'],
    ...['2999-12-31T23:59:59.999999999+23:59', '2027-01-01T00:00:00-16:00'],
    `2027-01-01T00:00:00.${'0'.repeat(200)}Z`,
  ),
);

const instants = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function validText({ format, minLength = 0, maxLength = 40 }: Json): Arbitrary<string> {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'date-time') return instants;
  if (format === 'date') return instants.map((instant) => instant.slice(0, 10));
  return fc.string({ unit: 'binary', minLength, maxLength });
}

function valid(schema: Json, known: KnownValues): Arbitrary<unknown> {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((one: Json) => valid(one, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type: string) => valid({ ...schema, type }, known)));
  }
  switch (schema.type) {
    case 'string':
      return validText(schema);
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(valid(schema.items, known), { maxLength: 2 });
    case 'object':
      return validObject(schema, known);
    default:
      throw new Error(`No values for ${JSON.stringify(schema)}`);
  }
}

function validObject({ properties, required = [] }: Json, known: KnownValues): Arbitrary<Json> {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const invented = valid(schema, known);
    const value = known[name]
      ? fc.oneof({ arbitrary: fc.constantFrom(...known[name]), weight: 5 }, invented)
      : invented;
    return [name, required.includes(name) ? value : fc.option(value, { nil: undefined, freq: 2 })];
  });
  return fc.record(Object.fromEntries(fields));
}

const inUrl = (value: unknown): string =>
  new URLSearchParams({ v: typeof value === 'string' ? value : JSON.stringify(value) })
    .toString()
    .slice('v='.length);

/** Requests that follow an OpenAPI operation. Every other one has one field, or its body, spoiled. */
export function requestsFor(
  path: string,
  operation: Json,
  known: KnownValues,
): Arbitrary<GeneratedRequest> {
  const parameters: Json[] = operation.parameters ?? [];
  const bodySchema = operation.requestBody?.content['application/json'].schema;
  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const names = Object.keys({ ...parameterSchema.properties, ...bodySchema?.properties });
  const flaws = fc.tuple(fc.constantFrom('whole body', ...names), awkward);

  return fc
    .tuple(
      validObject(parameterSchema, known),
      bodySchema ? validObject(bodySchema, known) : fc.constant(undefined),
      fc.option(flaws, { freq: 2 }),
    )
    .map(([given, fields, flaw]) => {
      const spoiled = flaw ? { [flaw[0]]: flaw[1] } : {};
      const values = { ...given, ...spoiled };
      const query = parameters
        .filter(({ in: place, name }) => place === 'query' && values[name] !== undefined)
        .map(({ name }) => `${name}=${inUrl(values[name])}`);
      const body = flaw?.[0] === 'whole body' ? flaw[1] : fields && { ...fields, ...spoiled };
      return {
        url: `${path.replace(/{(\w+)}/g, (_, name) => inUrl(values[name]))}?${query.join('&')}`,
        body: JSON.stringify(body),
      };
    });
}
