import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { type Area, implement } from '../platform/area';
import { countCards, listCards, readCard } from './board';
import { hireCrew, hireOne, undoHire } from './hiring';
import { listMoves } from './history';
import { moveCard, moveCards } from './moving';
import { addNote, deleteNote, listNotes } from './notes';
import { addManyToPipeline, addToPipeline } from './sourcing';

export const pipelineArea: Area = {
  endpoints: implement(pipelineRoutes, {
    list: listCards,
    counts: countCards,
    add: addToPipeline,
    addMany: addManyToPipeline,
    get: readCard,
    move: moveCard,
    moveMany: moveCards,
    hire: hireOne,
    hireMany: hireCrew,
    undoHire,
    history: listMoves,
    notes: listNotes,
    addNote,
    deleteNote,
  }),
};
