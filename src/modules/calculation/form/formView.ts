import type { CalculationRequest, Quantities } from '../../../models/Calculation';
import type { InputDef } from '../../../models/CalculatorDef';
import type { PitchUnit } from '../../../models/Quantity';
import { describeLumber, getVariant, resolveCompleteInputs } from '../../calculators';
import { commitDraft } from './draft';
import { formatEcho, formatFieldValue, getCommittedText } from './fieldText';
import { getFormKeys, type FormKeys } from './formKeys';
import { buildRequest, listFields, type Field, type FormState } from './formState';
import { validateForm, type FieldMessage } from './formValidation';

export interface FieldView {
  label: string;
  hint: string | undefined;
  text: string;
  placeholder: string;
  echo: string | undefined;
  message: FieldMessage | undefined;
  isFocused: boolean;
  /** The next digit replaces the text. */
  isReplaceable: boolean;
  /** Only a pitch has one. */
  pitchUnit: PitchUnit | undefined;
  /** What the field's switch changes it to. */
  nextAlternative: Pick<InputDef, 'key' | 'label'> | undefined;
}

/** The keys of the fields in one row. Two optional fields share a row where there is room. */
export type FieldRowKeys = [string] | [string, string];

/** Everything that the form shows, as plain data. */
export interface FormView {
  variant: string;
  mainRows: FieldRowKeys[];
  lumberRows: FieldRowKeys[];
  fields: Record<string, FieldView>;
  focusedKey: string | undefined;
  /** The alternative that the focused field takes, for the guide drawing. */
  focusedInputKey: string | undefined;
  isLumberExpanded: boolean;
  lumberSummary: string;
  keys: FormKeys | undefined;
  /** With the draft's value. */
  request: CalculationRequest;
  canCalculate: boolean;
}

/** A chip needs the full width, and so does a field that the user must fill in. */
function canShareRow({ definition, alternatives }: Field): boolean {
  return !definition.required && definition.kind !== 'pitch' && alternatives.length === 1;
}

function arrangeFields(fields: Field[]): FieldRowKeys[] {
  const [first, second] = fields;
  if (!first) return [];
  // A depth goes beside its own thickness, not after the field before that.
  const isSecondTaken = !second?.input.offersStockDepths && fields[2]?.input.offersStockDepths;
  return second && canShareRow(first) && canShareRow(second) && !isSecondTaken
    ? [[first.key, second.key], ...arrangeFields(fields.slice(2))]
    : [[first.key], ...arrangeFields(fields.slice(1))];
}

function getPlaceholder(state: FormState, field: Field, completeInputs: Quantities): string {
  if (field.value !== undefined) return '';
  if (field.definition.required) return 'Required';
  const defaultValue = completeInputs[field.inputKey];
  if (defaultValue === undefined) return 'Optional';
  return Number.isFinite(defaultValue)
    ? formatFieldValue(field, defaultValue, state.settings)
    : 'Auto';
}

function getNextAlternative({ alternatives, input }: Field): FieldView['nextAlternative'] {
  const next = alternatives[(alternatives.indexOf(input) + 1) % alternatives.length];
  return next && next !== input ? { key: next.key, label: next.label } : undefined;
}

export function describeForm(state: FormState): FormView {
  const committed = commitDraft(state);
  const fields = listFields(committed);
  const request = buildRequest(committed);
  const completeInputs = resolveCompleteInputs(request);
  const { canCalculate, messages } = validateForm(state);
  const focused = fields.find(({ key }) => key === state.focusedKey);
  const lumberFields = fields.filter(({ definition }) => definition.section === 'lumber');

  function describeField(field: Field): FieldView {
    const draft = field === focused ? state.draft : undefined;
    const text = draft ?? getCommittedText(field, state.settings);
    const isDraftUnreadable = draft !== undefined && field.refusal !== undefined;
    return {
      label: field.input.label,
      hint: field.input.hint,
      text,
      placeholder: getPlaceholder(state, field, completeInputs),
      echo: isDraftUnreadable ? undefined : formatEcho(field, text, state.settings),
      message: messages[field.key],
      isFocused: field === focused,
      isReplaceable: field === focused && draft === undefined && text !== '',
      pitchUnit: field.input.kind === 'pitch' ? field.pitchUnit : undefined,
      nextAlternative: getNextAlternative(field),
    };
  }

  return {
    variant: state.variant,
    mainRows: arrangeFields(fields.filter(({ definition }) => definition.section === 'main')),
    lumberRows: arrangeFields(lumberFields),
    fields: Object.fromEntries(fields.map((field) => [field.key, describeField(field)])),
    focusedKey: focused?.key,
    focusedInputKey: focused?.inputKey,
    isLumberExpanded:
      state.isLumberExpanded ||
      lumberFields.some((field) => field === focused || messages[field.key] !== undefined),
    lumberSummary: describeLumber(getVariant(state).definition, completeInputs, state.settings),
    keys: focused && getFormKeys(focused, state.settings),
    request,
    canCalculate,
  };
}
