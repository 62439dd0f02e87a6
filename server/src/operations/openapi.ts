import {
  API_PREFIX,
  isDownload,
  pathParameters,
  type Route,
  takesJsonBody,
} from '@shoal/core/contract/route';
import type { Access } from '@shoal/core/rules/access';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
} from 'zod-openapi';

type Shape = Record<string, z.ZodType>;

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  anyone: 'Requires no token.',
  'signed-in': 'Requires a token.',
  'any-role': 'Requires the role talent, recruiter or admin.',
  talent: 'Requires the role talent.',
  staff: 'Requires the role recruiter or admin.',
  admin: 'Requires the role admin.',
};

const binary = z.string().meta({ format: 'binary' });

const errorBody = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });

/** Returns the fields that a caller sends for `schema`, before any transform. */
function getInputShape(schema: z.core.$ZodType): Shape {
  if (schema instanceof z.ZodObject) return schema.shape;
  if (schema instanceof z.ZodPipe) return getInputShape(schema.in);
  if (schema instanceof z.ZodIntersection) {
    return { ...getInputShape(schema.def.left), ...getInputShape(schema.def.right) };
  }
  throw new Error("A route's input must be an object schema, or a pipe or intersection of object schemas.");
}

function buildRequestBody(route: Route, fields: z.ZodObject): ZodOpenApiRequestBodyObject | undefined {
  if (route.uploadLimit !== undefined) {
    return {
      description: `At most ${route.uploadLimit} bytes.`,
      required: true,
      content: { 'multipart/form-data': { schema: z.object({ file: binary }) } },
    };
  }
  if (!takesJsonBody(route) || Object.keys(fields.shape).length === 0) return undefined;
  return { required: true, content: { 'application/json': { schema: fields } } };
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  const pathNames = pathParameters(route);
  const fields = Object.entries(getInputShape(route.input));
  const pathFields = z.object(Object.fromEntries(fields.filter(([name]) => pathNames.includes(name))));
  const otherFields = z.object(Object.fromEntries(fields.filter(([name]) => !pathNames.includes(name))));
  const content = isDownload(route.output)
    ? { [route.output.contentType]: { schema: binary } }
    : { 'application/json': { schema: route.output } };
  return {
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access],
    tags: route.path.split(/[/.]/).slice(1, 2),
    security: route.access === 'anyone' ? [] : [{ bearerToken: [] }],
    requestParams: takesJsonBody(route) ? { path: pathFields } : { path: pathFields, query: otherFields },
    requestBody: buildRequestBody(route, otherFields),
    responses: {
      200: { description: 'Success', content },
      default: { description: 'Error', content: { 'application/json': { schema: errorBody } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: buildOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Shoal', version: '1' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
