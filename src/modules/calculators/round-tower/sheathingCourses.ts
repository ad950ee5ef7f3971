import { MAX_SHEATHING_COURSES } from '../../../constants/radialRoof';
import type { Notice } from '../../../models/Calculation';
import { countSteps } from '../../framing';
import { sinDegrees } from '../../geometry';

/** The courses from the eave up, as arcs on the flat pattern. The last one ends at the peak. */
export function listSheathingCourses(patternRadius: number, courseWidth: number, bayAngle: number) {
  const courseCount = countSteps(patternRadius, courseWidth) + 1;
  const getChord = (radius: number) => 2 * radius * sinDegrees(bayAngle / 2);
  const courses = Array.from(
    { length: Math.min(courseCount, MAX_SHEATHING_COURSES) },
    (_, index) => {
      const outerRadius = patternRadius - index * courseWidth;
      const innerRadius = index === courseCount - 1 ? 0 : outerRadius - courseWidth;
      return {
        outerRadius,
        innerRadius,
        outerChord: getChord(outerRadius),
        innerChord: getChord(innerRadius),
      };
    },
  );
  const parameters = { maximum: MAX_SHEATHING_COURSES };
  const notices: Notice[] =
    courseCount > MAX_SHEATHING_COURSES
      ? [{ code: 'tooManyCourses', parameters, level: 'warning', scope: 'results' }]
      : [];
  return { courses, notices };
}
