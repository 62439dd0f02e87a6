import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { type Area, implement } from '../platform/area';
import { hire } from './hiring';
import { addManyToPipeline, addToPipeline } from './sourcing';

export const pipelineArea: Area = {
  endpoints: implement(pipelineRoutes, { add: addToPipeline, addMany: addManyToPipeline, hire }),
};
