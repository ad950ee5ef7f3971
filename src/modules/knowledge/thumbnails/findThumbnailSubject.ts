import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import type { ThumbnailSubject } from './thumbnailPaths';

/** The first rule that matches wins, so narrow subjects come before broad ones. */
const SUBJECT_RULES: [ThumbnailSubject, RegExp][] = [
  ['eyebrow', /eyebrow/],
  ['bay', /\b(bay|bow) (window|roof)|(octagon|octagonal) bay/],
  ['dormer', /dormer|guitarde/],
  ['trestle', /trestle|sawhorse|treteau/],
  ['scarf', /scarf|splice|fished/],
  ['keystone', /keystone|voussoir|springer/],
  ['gambrel', /gambrel|mansard|\bbarn/],
  ['spire', /spire|steeple|pinnacle/],
  ['curvedRoof', /\bbell|ogee|cupola|curved (hip|eave|rafter)|flar(ed|ing)/],
  ['dome', /\bdome|pendentive|niche|squinch/],
  ['groinVault', /groin|cross.vault/],
  ['barrelVault', /barrel|wagon/],
  ['parabola', /parabol/],
  ['ellipse', /ellip|\boval/],
  ['gothicArch', /(gothic|pointed|lancet|tudor) arch/],
  ['ribVault', /vault/],
  ['truss', /truss|(king|queen) post|hammer.beam/],
  ['arch', /\barch(es)?\b|centering|centring/],
  ['octagon', /octagon|eight.(sided|square)/],
  ['pentagon', /pentagon|five.sided/],
  ['hexagon', /hexagon|polygon|-sided/],
  ['tower', /tower|turret/],
  ['development', /unroll|unfold|flat pattern/],
  ['cone', /\bcones?\b|conical/],
  ['cylinder', /cylind/],
  ['pyramid', /pyramid|tetrahedron/],
  ['birdsmouth', /birdsmouth|\bseat|\bheel/],
  ['irregularHip', /irregular|bastard|unequal/],
  ['speedSquare', /speed square|rafter square/],
  ['steelSquare', /(steel|framing|japanese|the|one) square\b|sashigane|stepping/],
  ['backing', /backing|backed|\bdrop/],
  ['sideCut', /(side|cheek) cut/],
  ['saw', /\bsaw\b|blade|gang.cut/],
  ['purlin', /purlin/],
  ['valley', /valley/],
  ['jack', /\bjack/],
  ['eave', /fascia|soffit|cornice|\beave|\btails?\b/],
  ['sheathing', /sheathing|boarding/],
  ['miter', /miter|mitre|molding/],
  ['mortise', /mortise|tenon|joint|housing|housed|notch|halv|dovetail/],
  ['hipRafter', /hip rafter|\bhips\b/],
  ['hip', /\bhip/],
  ['shedRoof', /\bshed|lean-to/],
  ['brace', /brace|strut/],
  ['gable', /gable|\brake/],
  ['rafter', /rafter|pitch/],
  ['tape', /\btape|fraction|decimal|inches/],
  ['rightTriangle', /triangle|trig|sine|pythagor/],
  ['compass', /compass|dividers|bisect|perpendicular/],
  ['circle', /circle|\barcs?\b|radius/],
  ['development', /develop/],
  ['projection', /project|\bplanes?\b|descriptive/],
  ['ribVault', /\bribs?\b/],
  ['timberFrame', /timber|\bframes?\b|beam/],
  ['gable', /roof/],
];

const DEFAULT_SUBJECT = 'compass';

/** The subject that the title names, or else the one that the keywords name. */
export function findThumbnailSubject(entry: KnowledgeEntry): ThumbnailSubject {
  return matchSubject(entry.title) ?? matchSubject(entry.keywords.join(', ')) ?? DEFAULT_SUBJECT;
}

function matchSubject(text: string): ThumbnailSubject | undefined {
  const lowercaseText = text.toLowerCase();
  return SUBJECT_RULES.find(([, pattern]) => pattern.test(lowercaseText))?.[0];
}
