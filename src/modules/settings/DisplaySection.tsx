import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { BladeSpeedRow } from './BladeSpeedRow';
import { ChoiceRow } from './ChoiceRow';
import type { SettingsSectionProps } from './SettingsSectionProps';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export function DisplaySection({ settings, onChange }: SettingsSectionProps) {
  return (
    <>
      <SectionHeader title="Display" />
      <Card>
        <ChoiceRow
          title="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => onChange({ theme })}
        />
        <BladeSpeedRow
          speed={settings.bladeSpeed}
          onChange={(bladeSpeed) => onChange({ bladeSpeed })}
        />
        <SwitchRow
          title="Keep screen awake"
          subtitle="The screen stays on while Kingpost is open"
          isOn={settings.keepAwake}
          onChange={(keepAwake) => onChange({ keepAwake })}
        />
      </Card>
    </>
  );
}
