export const INCHES_PER_FOOT = 12;
export const MILLIMETERS_PER_INCH = 25.4;
