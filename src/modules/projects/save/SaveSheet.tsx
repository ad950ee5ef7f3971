import { useState } from 'react';

import type { CalcRecord } from '../../../models/CalcRecord';
import type { Calculation } from '../../../models/Calculation';
import { getVariant } from '../../calculators';
import { FormSheet } from '../forms/FormSheet';
import { NewRecordForm } from './NewRecordForm';
import { UpdateChoice } from './UpdateChoice';
import { useSaveActions } from './useSaveActions';

interface SaveStepsProps {
  calculation: Calculation;
  /** The record that the calculation was opened from or last saved as. */
  record?: CalcRecord | undefined;
  /** Also called after a save, before `onSaved`. */
  onClose: () => void;
  onSaved: (record: CalcRecord) => void;
}

export function SaveSheet({ isOpen, ...stepsProps }: SaveStepsProps & { isOpen: boolean }) {
  return (
    <FormSheet isOpen={isOpen} title="Save to a project" onClose={stepsProps.onClose}>
      <SaveSteps {...stepsProps} />
    </FormSheet>
  );
}

function SaveSteps({ calculation, record, onClose, onSaved }: SaveStepsProps) {
  // A save changes `record`, which must not switch the step while the sheet slides away.
  const [openRecord] = useState(record);
  const [isSavingAsNew, setIsSavingAsNew] = useState(false);
  const { createRecord, updateRecord } = useSaveActions(calculation, (saved) => {
    onClose();
    onSaved(saved);
  });

  if (openRecord && !isSavingAsNew) {
    return (
      <UpdateChoice
        recordName={openRecord.name}
        onUpdate={() => updateRecord(openRecord.id)}
        onSaveAsNew={() => setIsSavingAsNew(true)}
      />
    );
  }
  return (
    <NewRecordForm
      baseName={openRecord?.name ?? getVariant(calculation.request).calculator.shortName}
      preferredProjectId={openRecord?.projectId}
      createRecord={createRecord}
    />
  );
}
