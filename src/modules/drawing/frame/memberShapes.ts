import type { Annotation, Shape } from '../../../models/Drawing';
import type { Point, Vector3 } from '../../../models/Geometry';
import type { Member, MemberKind } from '../../../models/Member';
import { getCenterLine } from '../../framing';

export interface MemberSelection {
  selectedKey?: string | undefined;
  /** The input and output keys that also highlight the members of a mark. */
  keysByMark?: Record<string, string[]>;
}

export type Projection = (point: Vector3) => Point;

const RAFTER_KINDS: MemberKind[] = ['common', 'jack', 'tailJack'];

export function listMemberKeys({ mark }: Member, { keysByMark }: MemberSelection): string[] {
  const keys = keysByMark?.[mark];
  return keys ? [mark, ...keys] : [mark];
}

export function drawCenterLine(
  member: Member,
  projectPoint: Projection,
  selection: MemberSelection,
): Shape {
  return {
    role: RAFTER_KINDS.includes(member.kind) ? 'rafter' : 'beam',
    points: getCenterLine(member).map(projectPoint),
    keys: listMemberKeys(member, selection),
  };
}

/** Names the selected mark on the first of its members. */
export function labelSelectedMark(
  members: Member[],
  projectPoint: Projection,
  { selectedKey }: MemberSelection,
): Annotation[] {
  const member = members.find(({ mark }) => mark === selectedKey);
  return member
    ? [{ type: 'callout', key: member.mark, points: getCenterLine(member).map(projectPoint) }]
    : [];
}
