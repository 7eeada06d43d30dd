import { z } from 'zod';

const REFUSAL_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', description: 'Maps each invalid field to { code, message, limit? }' },
    retryAfter: { type: 'integer', description: 'Seconds until the next attempt is accepted' },
  },
};

const IDEMPOTENCY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  schema: { type: 'string', maxLength: 200 },
};

/** Describes the parsed value, which is the canonical form of what a field accepts. */
function toJsonSchema(zodSchema = z.object()) {
  const {
    $schema,
    additionalProperties,
    required = [],
    ...schema
  } = z.toJSONSchema(zodSchema, {
    unrepresentable: 'any',
    override({ jsonSchema }) {
      // zod spells each format out as a long pattern too.
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  return {
    ...schema,
    required: required.filter((name) => !('default' in schema.properties[name])),
  };
}

function listParameters(route) {
  const pathSchemas = toJsonSchema(route.params).properties;
  const querySchema = toJsonSchema(route.query);
  return [
    ...[...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: pathSchemas[name] ?? { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(querySchema.properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: querySchema.required.includes(name),
      schema,
    })),
    ...(route.idempotent ? [IDEMPOTENCY_PARAMETER] : []),
  ];
}

function describeRequestBody({ body, upload }) {
  if (!body && !upload) return undefined;
  const schema = toJsonSchema(body);
  const content = upload?.required ? {} : { 'application/json': { schema } };
  if (upload) {
    const properties = {
      ...schema.properties,
      [upload.field]: { type: 'string', format: 'binary' },
    };
    const required = upload.required ? [...schema.required, upload.field] : schema.required;
    content['multipart/form-data'] = { schema: { ...schema, properties, required } };
  }
  return { required: true, content };
}

function describeOperation(route) {
  return {
    summary: route.summary,
    description: `Permission: ${route.permission}`,
    tags: [route.path.split('/')[1]],
    security: route.permission === 'anyone' ? [] : undefined,
    parameters: listParameters(route),
    requestBody: describeRequestBody(route),
    responses: {
      [route.status ?? '2XX']: { description: 'Success' },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export const OPEN_API_FILE_URL = new URL('../docs/openapi.json', import.meta.url);

/** Returns the OpenAPI 3.1 document of the route table as JSON text. */
export function renderOpenApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(route) };
  }
  const document = {
    openapi: '3.1.0',
    info: { title: 'Rifqa API', version: '1.0.0' },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'A refusal',
          content: { 'application/json': { schema: REFUSAL_SCHEMA } },
        },
      },
    },
  };
  return `${JSON.stringify(document, null, 1)}\n`;
}
