import { areas } from '@shoal/server/areas';
import { z } from 'zod';
import { createScenario } from '../../tools/scenario/scenario';

export const ROUTES = areas.flatMap((area) => area.endpoints.map(({ route }) => route));

/** Maps each input field of a route or socket event to its JSON Schema. */
export function getInputFields({ input }) {
  return z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }).properties;
}

export const createScenarioOn = (shoal) => createScenario({ serverUrl: shoal.url, mailbox: shoal.mailbox });
