import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { SESSION_COOKIE_NAME } from '../adminSessions/sessionCookie.js';

// Swagger omits the parameters of a handler that has no `design:paramtypes`
// metadata, which TypeScript emits and Babel does not.
function defineParameterTypes(application) {
  const metadataScanner = application.get(MetadataScanner);
  const controllers = application.get(DiscoveryService).getControllers();
  for (const { metatype } of controllers) {
    const { prototype } = metatype;
    for (const methodName of metadataScanner.getAllMethodNames(prototype)) {
      const types = Array(prototype[methodName].length).fill(Object);
      Reflect.defineMetadata('design:paramtypes', types, prototype, methodName);
    }
  }
}

function createOpenApiDocument(application) {
  defineParameterTypes(application);
  const baseDocument = new DocumentBuilder()
    .setTitle('Tallybay API')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addCookieAuth(SESSION_COOKIE_NAME)
    .addSecurityRequirements('cookie')
    .build();
  return SwaggerModule.createDocument(application, baseDocument);
}

/** Serves /openapi.json, generated from the routes' validation schemas. */
export function serveOpenApiDocument(application) {
  SwaggerModule.setup(
    'openapi',
    application,
    () => createOpenApiDocument(application),
    { ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json' },
  );
}
