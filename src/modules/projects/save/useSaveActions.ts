import { useToast } from '../../../hooks/useToast';
import type { CalcRecord } from '../../../models/CalcRecord';
import type { Calculation } from '../../../models/Calculation';
import type { RecordDestination } from '../../../models/Repo';
import { getVariant } from '../../calculators';
import { useProjectWriter } from '../data/queries';

/** The two ways to store `calculation`. Each confirms with a toast, then calls `onSaved`. */
export function useSaveActions(calculation: Calculation, onSaved: (record: CalcRecord) => void) {
  const { showToast } = useToast();
  const runWrite = useProjectWriter();
  const { calculator, definition } = getVariant(calculation.request);
  // Storing the defaults and the variant keeps the record the same roof if either changes later.
  const content = { inputs: calculation.resolvedInputs, variant: definition.id };

  async function createRecord(destination: RecordDestination, projectName: string, name: string) {
    const draft = { ...content, calculatorId: calculator.id, name };
    const record = await runWrite((repo) => repo.createRecord(destination, draft));
    showToast({ message: `Saved to “${projectName}”` });
    onSaved(record);
  }

  async function updateRecord(recordId: string) {
    const record = await runWrite((repo) => repo.updateRecord(recordId, content));
    showToast({ message: `“${record.name}” updated` });
    onSaved(record);
  }

  return { createRecord, updateRecord };
}

export type SaveActions = ReturnType<typeof useSaveActions>;
