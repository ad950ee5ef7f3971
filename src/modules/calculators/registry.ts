import { barrelDormer } from './barrel-dormer';
import { bayAngles } from './bay-angles';
import { bayHip } from './bay-hip';
import { carpenter } from './carpenter';
import { commonRafter } from './common-rafter';
import { cutInDormer } from './cut-in-dormer';
import { ellipseXy } from './ellipse-xy';
import { ellipticalHip } from './elliptical-hip';
import type { Calculator } from './engine/defineCalculator';
import { equalHip } from './equal-hip';
import { eyebrowDormer } from './eyebrow-dormer';
import { groinVault } from './groin-vault';
import { irregularHip } from './irregular-hip';
import { irregularHipAngles } from './irregular-hip-angles';
import { octagon } from './octagon';
import { polygon } from './polygon';
import { roundTower } from './round-tower';
import { timberAngles } from './timber-angles';

/** In the order that Home lists them. */
export const CALCULATORS: Calculator[] = [
  equalHip,
  irregularHip,
  irregularHipAngles,
  octagon,
  polygon,
  roundTower,
  bayAngles,
  bayHip,
  cutInDormer,
  barrelDormer,
  eyebrowDormer,
  ellipseXy,
  ellipticalHip,
  groinVault,
  timberAngles,
  commonRafter,
  carpenter,
];
