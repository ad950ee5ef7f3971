import type { Quantities } from '../../../models/Calculation';
import { quantitiesSchema } from '../../../models/Quantity';
import type { SettingsStore } from '../../../models/Services';
import type { UnitSystem } from '../../../models/Settings';
import { getUnitFamily } from '../../units';
import { listFields, type FormState } from './formState';

/** A 2×6 at 16" means nothing on a metric job, so each kind of unit has its own sizes. */
export function getStorageKey(unitSystem: UnitSystem): string {
  return `rememberedInputs.${getUnitFamily(unitSystem)}`;
}

export async function readRememberedInputs(
  settingsStore: SettingsStore,
  storageKey: string,
): Promise<Quantities> {
  try {
    const json = await settingsStore.getItem(storageKey);
    return quantitiesSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    // The form then starts from its defaults, which it shows.
    return {};
  }
}

function omitKeys(inputs: Quantities, keys: string[]): Quantities {
  return Object.fromEntries(Object.entries(inputs).filter(([key]) => !keys.includes(key)));
}

/** Takes only what the user changed, so that recalculating a record leaves the sizes alone. */
export function mergeEditedInputs(remembered: Quantities, state: FormState): Quantities {
  const edited = listFields(state).filter(({ input, isEdited }) => input.isRemembered && isEdited);
  const merged = omitKeys(
    remembered,
    edited.map(({ inputKey }) => inputKey),
  );
  for (const { inputKey, value } of edited) {
    if (value !== undefined) merged[inputKey] = value;
  }
  return merged;
}

export function omitFormInputs(remembered: Quantities, state: FormState): Quantities {
  return omitKeys(
    remembered,
    listFields(state).map(({ key }) => key),
  );
}
