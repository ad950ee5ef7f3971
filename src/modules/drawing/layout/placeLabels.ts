import type {
  LabelBox,
  LayoutLabel,
  LayoutPath,
  PathRole,
  Polyline,
  Size,
} from '../../../models/FigureLayout';
import { LABEL_EDGE_GAP, createBox, getPreferredBox } from './marks';
import type { LabelRequest } from './marks';
import { doBoxesOverlap, doesSegmentCrossBox, getBoxExtent, getDistance } from './screenGeometry';

// The costs of a free position. The cheapest one wins.
const COST_PER_RANK = 0.7;
const COST_PER_SHIFTED_POINT = 0.4;
const COST_PER_DISPLACED_LABEL = 6;
/** Hiding context costs little. Hiding a measured line is dear, since the label would seem to be its own. */
const COST_PER_HIDDEN_LINE: Record<PathRole, number> = {
  surface: 0,
  rafter: 0,
  guide: 1.5,
  extension: 2,
  wall: 5,
  stock: 5,
  beam: 5,
  selectedArea: 5,
  layoutLine: 5,
  dot: 5,
  selectedDot: 5,
  dimension: 12,
  calloutLine: 12,
  selectedLine: 12,
  selectedDimension: 12,
};

const SEARCH_RING_SPACING = 10;
const SEARCH_RING_COUNT = 20;
const SEARCH_DIRECTION_COUNT = 12;

/** Shifts the box into the viewport. Returns undefined when it is too large for that. */
function clampBox(box: LabelBox, viewport: Size): LabelBox | undefined {
  const [topLeft, bottomRight] = getBoxExtent(box);
  const getShift = (start: number, end: number, limit: number) => {
    if (end - start > limit - LABEL_EDGE_GAP) return NaN;
    return Math.max(0, LABEL_EDGE_GAP - start) + Math.min(0, limit - LABEL_EDGE_GAP - end);
  };
  const x = box.center.x + getShift(topLeft.x, bottomRight.x, viewport.width);
  const y = box.center.y + getShift(topLeft.y, bottomRight.y, viewport.height);
  return Number.isNaN(x + y) ? undefined : createBox(box, { x, y }, box.rotation);
}

function countHiddenLines(box: LabelBox, lines: Polyline[]): number {
  return lines.filter(({ points, isClosed }) =>
    points.some((point, index) => {
      const next = points[index + 1] ?? (isClosed ? points[0] : undefined);
      return next !== undefined && doesSegmentCrossBox(point, next, box);
    }),
  ).length;
}

function getHidingCost(box: LabelBox, paths: LayoutPath[]): number {
  return paths.reduce((cost, { role, polylines }) => {
    const lineCost = COST_PER_HIDDEN_LINE[role];
    return lineCost === 0 ? cost : cost + lineCost * countHiddenLines(box, polylines);
  }, 0);
}

interface Surroundings {
  viewport: Size;
  paths: LayoutPath[];
  placed: LabelBox[];
  /** The first choices of the labels that are still to be placed. */
  pending: LabelBox[];
}

function findFreeBox(box: LabelBox, { viewport, placed }: Surroundings): LabelBox | undefined {
  const clamped = clampBox(box, viewport);
  return clamped && !placed.some((other) => doBoxesOverlap(clamped, other)) ? clamped : undefined;
}

function choosePosition(request: LabelRequest, surroundings: Surroundings): LabelBox | undefined {
  // The selected label chooses first, but avoids moving the labels that were already showing.
  const neighbors = request.content.role === 'selected' ? surroundings.pending : [];
  let best: LabelBox | undefined;
  let lowestCost = Infinity;
  for (const [rank, { center, rotation }] of request.positions.entries()) {
    if (rank * COST_PER_RANK >= lowestCost) break;
    const box = findFreeBox(createBox(request.content, center, rotation), surroundings);
    if (!box) continue;
    const displaced = neighbors.filter((other) => doBoxesOverlap(box, other));
    const cost =
      rank * COST_PER_RANK +
      getDistance(center, box.center) * COST_PER_SHIFTED_POINT +
      (request.avoidsLines ? getHidingCost(box, surroundings.paths) : 0) +
      displaced.length * COST_PER_DISPLACED_LABEL;
    if (cost < lowestCost) [best, lowestCost] = [box, cost];
  }
  return best;
}

/** Searches outward from the anchor, ring by ring. */
function searchPosition({ content, anchor }: LabelRequest, surroundings: Surroundings) {
  if (!anchor) return undefined;
  for (let ring = 2; ring <= SEARCH_RING_COUNT; ring += 1) {
    for (let index = 0; index < SEARCH_DIRECTION_COUNT; index += 1) {
      const radians = (2 * Math.PI * index) / SEARCH_DIRECTION_COUNT;
      const center = {
        x: anchor.x + Math.sin(radians) * (ring * SEARCH_RING_SPACING + content.width / 2),
        y: anchor.y - Math.cos(radians) * ring * SEARCH_RING_SPACING,
      };
      const box = findFreeBox(createBox(content, center), surroundings);
      if (box) return box;
    }
  }
  return undefined;
}

/**
 * Gives each label a position inside the viewport that no other label overlaps, the selected ones
 * first. A label that moves away from its mark gets a leader line, and one that fits nowhere is left out.
 */
export function placeLabels(requests: LabelRequest[], paths: LayoutPath[], viewport: Size) {
  const ordered = [
    ...requests.filter(({ content }) => content.role === 'selected'),
    ...requests.filter(({ content }) => content.role !== 'selected'),
  ];
  const pending = ordered.filter(({ anchor }) => anchor).map(getPreferredBox);
  const labels: LayoutLabel[] = [];
  const leaders: Polyline[] = [];
  const surroundings = { viewport, paths, placed: labels, pending };
  for (const request of ordered) {
    const { content, anchor } = request;
    if (anchor) pending.shift();
    const chosen = choosePosition(request, surroundings);
    const box = chosen ?? searchPosition(request, surroundings);
    if (!box) continue;
    labels.push({ ...content, ...box, hasPill: content.hasPill || !chosen });
    if (!chosen && anchor) leaders.push({ points: [anchor, box.center] });
  }
  return { labels, leaders };
}
