import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { routes } from '../src/routes/index.js';
import { ajvOptions } from '../src/schemas/ajvOptions.js';
import { recordSchemas } from '../src/schemas/records.js';

/**
 * Ajv rejects a discriminator mapping, but without one OpenAPI takes the component's name
 * ("NightRecord") as the value of `type`.
 */
function addDiscriminatorMapping({ openapiObject }) {
  const mapping = Object.fromEntries(
    recordSchemas.map(({ $id, properties }) => [
      properties.type.enum[0],
      `#/components/schemas/${$id}`,
    ]),
  );
  openapiObject.components.schemas.Change.discriminator.mapping = mapping;
  return openapiObject;
}

async function buildOpenApiDocument() {
  const app = Fastify({ ajv: ajvOptions });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Morrow backup API', version: '1.0.0' },
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id },
    transformObject: addDiscriminatorMapping,
  });
  await app.register(routes);
  await app.ready();
  return app.swagger();
}

/** @returns {Promise<{ url: URL, content: string }[]>} */
export async function buildGeneratedFiles() {
  const openApiJson = `${JSON.stringify(await buildOpenApiDocument(), null, 2)}\n`;
  const declarations = astToString(await openapiTypescript(openApiJson));
  return [
    { url: new URL('../openapi.json', import.meta.url), content: openApiJson },
    {
      url: new URL('../../api/schema.d.ts', import.meta.url),
      content: COMMENT_HEADER + declarations,
    },
  ];
}
