import supertest from 'supertest';

// The only routes that may answer without credentials.
const PUBLIC_ROUTE_NAMES = [
  'GET /health',
  'GET /api/sessions/current',
  'POST /api/organizations',
  'POST /api/recoveries',
  'POST /api/sessions',
  'POST /auth/login',
];

// Returns the property paths of the UUIDs in a JSON Schema; 0 is an array's first item.
function listIdPaths(schema = {}, path) {
  if (schema.format === 'uuid') {
    return [path];
  }
  const { anyOf = [], oneOf = [], items, properties = {} } = schema;
  const childSchemas = items ? { 0: items } : properties;
  return [
    ...[...anyOf, ...oneOf].flatMap(variant => listIdPaths(variant, path)),
    ...Object.entries(childSchemas).flatMap(([key, childSchema]) =>
      listIdPaths(childSchema, `${path}.${key}`),
    ),
  ];
}

function describeRoute(method, path, { parameters, requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  const idPaths = [
    ...parameters.flatMap(parameter =>
      listIdPaths(parameter.schema, `${parameter.in}.${parameter.name}`),
    ),
    ...listIdPaths(bodySchema, 'body'),
  ];
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    isManagementRoute: path.startsWith('/api/'),
    idPaths: [...new Set(idPaths)],
  };
}

/**
 * Lists the routes of the OpenAPI document. `idPaths` locates every id that a
 * route accepts, such as `path.id`, `query.userId` or `body.scans.0.storeId`.
 */
export async function listRoutes({ serverUrl }) {
  const { body } = await supertest(serverUrl).get('/openapi.json').expect(200);
  return Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      describeRoute(method, path, operation),
    ),
  );
}

/** Replaces each `{name}` in `path` with `getValue(name)`. */
export function formatRoutePath(path, getValue) {
  return path.replace(/\{(\w+)\}/g, (match, name) => getValue(name));
}

export async function listProtectedRoutes(application) {
  const routes = await listRoutes(application);
  return routes.filter(({ name }) => !PUBLIC_ROUTE_NAMES.includes(name));
}
