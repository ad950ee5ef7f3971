import type { QuantityKind } from '../../models/Quantity';
import type { DisplaySettings } from '../../models/Settings';
import { formatAngle, formatPitch, getDefaultPitchUnit } from './formatAngle';
import { formatArea, formatLength } from './formatLength';
import { formatNumber } from './formatNumber';

export function formatQuantity(
  kind: QuantityKind,
  value: number,
  settings: DisplaySettings,
): string {
  switch (kind) {
    case 'length':
      return formatLength(value, settings);
    case 'area':
      return formatArea(value, settings);
    case 'pitch':
      return formatPitch(value, getDefaultPitchUnit(settings.unitSystem), settings.angleFormat);
    case 'angle':
      return formatAngle(value, settings.angleFormat);
    case 'count':
    case 'ratio':
      return formatNumber(value);
  }
}
