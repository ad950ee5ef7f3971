/**
 * The best first entries for each calculator. The Knowledge tab opens on these, in this order, so
 * the basics of common and hip rafters lead.
 */
export const FEATURED_ENTRY_IDS: Record<string, string[]> = {
  'common-rafter': [
    '3ff395ee35', // Your first common rafter, from pitch and run
    'ca36f00b17', // Marking a common rafter plumb cut with the square
    '4c0061b9b6', // Marking the seat and tail on a common rafter
    '0abc19f50d', // How big to cut a birdsmouth
  ],
  'equal-hip': [
    '5a75a06294', // The hip as the diagonal of a box
    '88babc7b22', // A beginner's low-math way to cut a hip rafter
    '511d21495a', // Hip birdsmouth, with backing or dropping
    '43b469dced', // Laying out a jack rafter in four steps
  ],
  'irregular-hip': [
    '99905e8f13', // An irregular hip drawn one step at a time
    'cdf5f22e72', // Drawing bastard hips and valleys on a sheet of plywood
    '4863f9316f', // Standard and bastard hips side by side
  ],
  'irregular-hip-angles': [
    'a4b782543e', // Irregular hip formulas from two pitches
    'e72b682e12', // Backing bevels for an 8/12 meeting a 10/12
    '4b8f6572c2', // Calculating hip shift and hip drop
  ],
  octagon: [
    '0a69b946ac', // Why an octagon hip is not cut like a square hip
    'd2ee6a8a4e', // Backing or dropping an octagon hip
    'f3c03ed69c', // Octagon from a square by swinging half diagonals
  ],
  polygon: [
    '18897c54e6', // Polygon roof multipliers and developed drawing
    '194efb3798', // Tangents and plate miters for polygon roofs
    '7832447f11', // Side cut for polygon jack rafters
  ],
  'round-tower': [
    'c1ad04d5a9', // Laying out and framing a 12-foot round tower
    'a8b09c4842', // Rafter count and sheathing for a circular tower
    'a50cf88c48', // Sector angle for unrolling a cone
  ],
  'bay-angles': [
    'd1b8c0ebec', // Octagon bay rafters that die against the wall
    '3a9b7ab442', // A repeatable way to cut a bay window roof
    '49b7305d7e', // Bay roof with four matching hips
  ],
  'bay-hip': [
    'df9aca0bf2', // Bay window roof from a full-size drawing
    '9704d0da24', // Measuring and fitting bay roof commons and hips
    '3ddff2f38e', // Template and base frame for a bay roof
  ],
  'cut-in-dormer': [
    'a79cd68de4', // Gable dormer with side walls: valleys and studs
    'c0acfa4480', // Dormer valley cuts with the steel square
    '5b28ea83f3', // Cutting the foot of a California valley sleeper
  ],
  'barrel-dormer': [
    'fd2720a999', // Framing a 16-foot barrel dormer and its ceiling
    '439d168e04', // Barrel dormer valley ellipse and purlin cuts
    'c04fa485fa', // Radius formula for an arch of known width and height
  ],
  'eyebrow-dormer': [
    'c46ba6ba54', // Drawing and building an eyebrow dormer on a remodel
    '4a6d40a0d0', // Eyebrow dormer on a garage without trial and error
    '2508ee8fd8', // Eyebrow from plotted LVL ribs, photo by photo
  ],
  'ellipse-xy': [
    'e8485b104a', // Three pins and a loop for an exact-size ellipse
    'b59efc4044', // Paper-strip trammel for an ellipse, step by step
    '74ebce96c0', // Calculating pin spacing and string length for an ellipse
  ],
  'elliptical-hip': [
    '8c9da7ac20', // Elliptical hips for a hipped barrel ceiling
    '0428e360c4', // Tracing each rib of an oval dome from one quadrant
    '743eb85a30', // Curved hips by the 1880 box method
  ],
  'groin-vault': [
    '6c2b304663', // Laying out a shallow cross-vault ceiling
    '5817a18bb0', // Plywood diagonals and blocking for a cross vault
    'a06b8d2ced', // Striking an equilateral Gothic arch
  ],
  'timber-angles': [
    'cce075b27e', // Finding the Hawkindale angles on a prism
    '0be5407e41', // Every hip and valley angle, named with its formula
    '4e34f8a0db', // Tenoning jack rafters into a hip
  ],
  carpenter: [
    'cb1cb66f3b', // Solving a right triangle from one side and one angle
    '2415560430', // Adding and subtracting inch fractions by hand
    '4ceb6f7b89', // Squaring a corner with a 3-4-5 triangle
  ],
};
