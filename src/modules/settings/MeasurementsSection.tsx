import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { formatAngle, formatLength } from '../units';
import { ChoiceRow } from './ChoiceRow';
import type { SettingsSectionProps } from './SettingsSectionProps';

const UNIT_OPTIONS = [
  { value: 'imperialFraction', label: 'Fractional', accessibilityLabel: 'Imperial fractional' },
  { value: 'imperialDecimal', label: 'Decimal', accessibilityLabel: 'Imperial decimal' },
  { value: 'metric', label: 'Metric' },
] as const;

const PRECISION_OPTIONS = [
  { value: 8, label: '1/8' },
  { value: 16, label: '1/16' },
  { value: 32, label: '1/32' },
] as const;

const ANGLE_OPTIONS = [
  { value: 'decimal', label: 'Decimal', accessibilityLabel: 'Decimal degrees' },
  { value: 'dms', label: 'Degrees-minutes' },
] as const;

/** Reads differently at each precision. */
const EXAMPLE_INCHES = 150.41;
const EXAMPLE_DEGREES = 26.565;

export function MeasurementsSection({ settings, onChange }: SettingsSectionProps) {
  const isFractional = settings.unitSystem === 'imperialFraction';
  return (
    <>
      <SectionHeader title="Measurements" />
      <Card>
        <ChoiceRow
          title="Units"
          example={formatLength(EXAMPLE_INCHES, settings)}
          options={UNIT_OPTIONS}
          value={settings.unitSystem}
          onChange={(unitSystem) => onChange({ unitSystem })}
        />
        <ChoiceRow
          title="Fraction precision"
          note={isFractional ? undefined : 'Applies when the units are fractional.'}
          options={PRECISION_OPTIONS}
          value={settings.fractionDenominator}
          onChange={(fractionDenominator) => onChange({ fractionDenominator })}
        />
        <ChoiceRow
          title="Angles"
          example={formatAngle(EXAMPLE_DEGREES, settings.angleFormat)}
          options={ANGLE_OPTIONS}
          value={settings.angleFormat}
          onChange={(angleFormat) => onChange({ angleFormat })}
        />
      </Card>
    </>
  );
}
