// Writes the types of the app's calls from the OpenAPI document that the backend serves.
import { writeFileSync } from 'node:fs';
import { fastify } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import openapiTypescript, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { API_PREFIX, apiRoutes } from '@backend/api/routes';
import { systemClock } from '@backend/core/clock';
import { readSettings } from '@backend/core/settings';
import type { Site } from '@backend/services/site';

const server = fastify();
server.setValidatorCompiler(validatorCompiler);
server.setSerializerCompiler(() => JSON.stringify);
// Describing the routes takes a clock, for the reply's stamp, and no database.
await server.register(apiRoutes, {
  prefix: API_PREFIX,
  site: { settings: readSettings({}), clock: systemClock } as Site,
});
const document = (await server.inject(`${API_PREFIX}/openapi.json`)).json<OpenAPI3>();

const types = await openapiTypescript(document, { defaultNonNullable: false });
writeFileSync('src/types/openapi.generated.ts', astToString(types));
