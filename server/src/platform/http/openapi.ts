import swagger from '@fastify/swagger';
import { api, Refusal, type Endpoint } from '@market/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../package.json';

const Binary = z.string().meta({ format: 'binary' });

export function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, form, reply, download } = endpoint;
  const success = reply ?? (download && Binary);
  return {
    operationId: Object.entries<Endpoint>(api).find(([, declared]) => declared === endpoint)?.[0],
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && { consumes: ['multipart/form-data'], body: (form as z.ZodObject).extend({ file: Binary }) }),
    response: { ...(success ? { 200: success } : { 204: z.undefined() }), default: Refusal },
  };
}

export async function serveOpenApi(http: FastifyInstance) {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Neighborhood Marketplace', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get('/api/openapi.json', { schema: { hide: true } }, () => http.swagger());
}
