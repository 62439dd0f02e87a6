import { z } from 'zod';
import { nothing } from './fields';
import type { Routes } from './route';

export const operationRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 once the database does',
    access: 'anyone',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document of this API',
    access: 'anyone',
    input: nothing,
    output: z.looseObject({ openapi: z.string() }),
  },
} satisfies Routes;
