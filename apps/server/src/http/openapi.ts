import { API_BASE_PATH, endpoints, errorResponseSchema, type Endpoint } from '@repo/contracts';
import { PRODUCT_NAME } from '@repo/design-tokens';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

function convertSchema(schema: v.GenericSchema): JsonSchema {
  return toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
}

function describeContent(schema: object): object {
  return { 'application/json': { schema } };
}

function describeParameters(location: 'path' | 'query', schema: v.GenericSchema | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema);
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  return {
    operationId,
    summary: endpoint.summary,
    security: endpoint.isPublic ? [] : [{ accessToken: [] }],
    parameters: [...describeParameters('path', endpoint.params), ...describeParameters('query', endpoint.query)],
    requestBody: endpoint.body && { required: true, content: describeContent(convertSchema(endpoint.body)) },
    responses: {
      [endpoint.successStatus ?? 200]: {
        description: 'Success',
        content: describeContent(convertSchema(endpoint.response)),
      },
      default: { description: 'Error', content: describeContent({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function buildOpenApiDocument(publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(operationId, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: `${PRODUCT_NAME} API`, version: '1' },
    servers: [{ url: publicUrl + API_BASE_PATH }],
    paths,
    components: {
      schemas: { Error: convertSchema(errorResponseSchema) },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}
