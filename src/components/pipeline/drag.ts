import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import { type Stage, STAGES } from '@shoal/core/rules/stages';
import type { RefCallback } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { create } from 'zustand';

interface DragState {
  /** The card on which the gesture began is at index 0. */
  draggedCards: PipelineEntry[];
  hoveredStage: Stage | null;
}

interface PointerEvent {
  absoluteX: number;
  absoluteY: number;
}

/** The board itself, or the drop target of a stage. */
type Region = Stage | 'board';

const IDLE_STATE: DragState = { draggedCards: [], hoveredStage: null };

export const useDrag = create<DragState>(() => IDLE_STATE);

/** Relative to the board. A shared value, so that pointer movement does not re-render the cards. */
export const pointerPosition = makeMutable({ x: 0, y: 0 });

const regionViews = new Map<Region, View>();
const regionBounds = new Map<Region, LayoutRectangle>();

export function createRegionRef(region: Region): RefCallback<View> {
  return (view) => {
    if (view) regionViews.set(region, view);
    else regionViews.delete(region);
  };
}

function measureRegions(): void {
  // An unmounted region must not remain a drop target.
  for (const region of regionBounds.keys()) {
    if (!regionViews.has(region)) regionBounds.delete(region);
  }
  for (const [region, view] of regionViews) {
    view.measure((_left, _top, width, height, x, y) => regionBounds.set(region, { x, y, width, height }));
  }
}

function isInRegion(region: Region, { absoluteX, absoluteY }: PointerEvent): boolean {
  const bounds = regionBounds.get(region);
  if (!bounds) return false;
  const { x, y, width, height } = bounds;
  return absoluteX >= x && absoluteX <= x + width && absoluteY >= y && absoluteY <= y + height;
}

function findStageAt(event: PointerEvent): Stage | null {
  return STAGES.find((stage) => isInRegion(stage, event)) ?? null;
}

function trackPointer(event: PointerEvent): void {
  const origin = regionBounds.get('board') ?? { x: 0, y: 0 };
  pointerPosition.set({ x: event.absoluteX - origin.x, y: event.absoluteY - origin.y });
  const hoveredStage = findStageAt(event);
  if (hoveredStage !== useDrag.getState().hoveredStage) useDrag.setState({ hoveredStage });
}

export function endDrag(): void {
  useDrag.setState(IDLE_STATE);
}

/** Calls `onDrop` when `draggedCards` are released over another stage than that of the first card. */
export function createDragGesture(draggedCards: PipelineEntry[], onDrop: (stage: Stage) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeCursor('grabbing')
    .onBegin(measureRegions)
    .onStart((event) => {
      trackPointer(event);
      useDrag.setState({ draggedCards });
    })
    .onUpdate(trackPointer)
    .onEnd((event, isReleased) => {
      const stage = findStageAt(event);
      if (isReleased && stage && stage !== draggedCards[0]?.stage) onDrop(stage);
      // A browser fires a click after the release. The card ignores it while the drag state is still set.
      setTimeout(endDrag);
    });
}
