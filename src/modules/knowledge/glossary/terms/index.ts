import type { GlossaryTerm } from '../../../../models/GlossaryTerm';
import { CURVE_TERMS } from './curveTerms';
import { CUT_TERMS } from './cutTerms';
import { LAYOUT_TERMS } from './layoutTerms';
import { MEMBER_TERMS } from './memberTerms';
import { ROOF_TERMS } from './roofTerms';

export const GLOSSARY_TERMS: readonly GlossaryTerm[] = [
  ...ROOF_TERMS,
  ...MEMBER_TERMS,
  ...LAYOUT_TERMS,
  ...CUT_TERMS,
  ...CURVE_TERMS,
].sort((first, second) => (first.name < second.name ? -1 : 1));
