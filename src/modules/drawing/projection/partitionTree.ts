import type { Solid, Vector3 } from '../../../models/Geometry';
import { classifyFragment, createFragment, partitionFragments } from './fragments';
import type { Face, Fragment, Partition } from './fragments';
import { runAllSteps, type Steps } from './steps';

/** A cut adds faces to every later projection, so it costs more than an uneven tree. */
const COST_PER_CUT = 4;
const CANDIDATE_FRAGMENT_COUNT = 3;
const SAMPLE_FRAGMENT_COUNT = 8;
/** The search ends at a divider that costs this much for each fragment of the sample, or less. */
const ACCEPTED_COST_RATIO = 0.4;
const SOLIDS_PER_STEP = 50;

/**
 * A binary space partition. A branch has one face, whose plane divides `front` from `back`. A leaf
 * has faces of one convex solid, which never hide each other.
 */
export interface PartitionNode {
  faces: Face[];
  front: PartitionNode | undefined;
  back: PartitionNode | undefined;
}

function createNode(): PartitionNode {
  return { faces: [], front: undefined, back: undefined };
}

function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)],
  ).filter((item) => item !== undefined);
}

function measureDividerCost(divider: Face, sample: Fragment[], costLimit: number): number {
  let cutCost = 0;
  let imbalance = 0;
  for (const fragment of sample) {
    const side = classifyFragment(fragment, divider);
    if (side === 'both') cutCost += COST_PER_CUT;
    else imbalance += side === 'front' ? 1 : -1;
    if (cutCost >= costLimit) break;
  }
  return cutCost + Math.abs(imbalance);
}

/** A face whose plane cuts few fragments and leaves about half on each side. */
function chooseDivider(fragments: Fragment[]): { face: Face; owner: Fragment } | undefined {
  const sample = sampleEvenly(fragments, SAMPLE_FRAGMENT_COUNT);
  let best: { face: Face; owner: Fragment } | undefined;
  let lowestCost = Infinity;
  for (const owner of sampleEvenly(fragments, CANDIDATE_FRAGMENT_COUNT)) {
    for (const face of owner.faces) {
      const cost = measureDividerCost(face, sample, lowestCost);
      if (cost >= lowestCost) continue;
      best = { face, owner };
      lowestCost = cost;
      if (cost <= Math.max(1, sample.length * ACCEPTED_COST_RATIO)) return best;
    }
  }
  return best;
}

/**
 * Builds the tree that orders the faces of `solids` for any camera, even where solids intersect.
 * It yields between short steps, so that a caller can spread a large frame over several tasks.
 */
export function* buildPartitionTreeInSteps(solids: Solid[]): Steps<PartitionNode> {
  const allFragments: Fragment[] = [];
  for (const solid of solids) {
    const fragment = createFragment(solid);
    if (fragment.faces.length > 0) allFragments.push(fragment);
    if (allFragments.length % SOLIDS_PER_STEP === 0) yield;
  }

  const root = createNode();
  const cells = [{ node: root, fragments: allFragments }];
  for (let cell = cells.pop(); cell; cell = cells.pop()) {
    const { node, fragments } = cell;
    const divider = fragments.length > 1 ? chooseDivider(fragments) : undefined;
    if (!divider) {
      node.faces = fragments[0]?.faces ?? [];
      continue;
    }
    // Each branch takes one face out of its cell, which ends the recursion.
    node.faces = [divider.face];
    divider.owner.faces = divider.owner.faces.filter((face) => face !== divider.face);
    const remaining = fragments.filter(({ faces }) => faces.length > 0);
    const partition: Partition = { front: [], back: [] };
    for (let start = 0; start < remaining.length; start += SOLIDS_PER_STEP) {
      partitionFragments(remaining.slice(start, start + SOLIDS_PER_STEP), divider.face, partition);
      yield;
    }
    for (const side of ['front', 'back'] as const) {
      if (partition[side].length === 0) continue;
      const child = createNode();
      node[side] = child;
      cells.push({ node: child, fragments: partition[side] });
    }
  }
  return root;
}

export function buildPartitionTree(solids: Solid[]): PartitionNode {
  return runAllSteps(buildPartitionTreeInSteps(solids));
}

/** The faces that are turned to a distant camera in the direction `toCamera`, the farthest first. */
export function listVisibleFaces(root: PartitionNode, toCamera: Vector3): Face[] {
  const { x, y, z } = toCamera;
  const visibleFaces: Face[] = [];
  const visitNode = (start: PartitionNode | undefined) => {
    let node = start;
    while (node) {
      let isFacingCamera = false;
      for (let index = 0, face = node.faces[0]; face; face = node.faces[++index]) {
        isFacingCamera = face.normal.x * x + face.normal.y * y + face.normal.z * z > 0;
        const farNode = isFacingCamera ? node.back : node.front;
        if (farNode) visitNode(farNode);
        if (isFacingCamera) visibleFaces.push(face);
      }
      node = isFacingCamera ? node.front : node.back;
    }
  };
  visitNode(root);
  return visibleFaces;
}
