import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CropSelection, listSelectedVarieties } from '@/services/profile.service';

interface CropSelectionForm {
  selection: CropSelection;
  setSelection: (selection: CropSelection) => void;
  /** Set once a submission was refused, until the selection is complete. */
  errorMessage: string | undefined;
  submitSelection: () => void;
}

function findMissingChoice(selection: CropSelection): 'crop' | 'vine' | 'olive' | undefined {
  if (selection.crops.length === 0) return 'crop';
  return selection.crops
    .filter(crop => crop !== 'garden')
    .find(crop => listSelectedVarieties(selection, crop).length === 0);
}

export function useCropSelectionForm(
  initialSelection: CropSelection,
  onSubmit: (selection: CropSelection) => void
): CropSelectionForm {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(initialSelection);
  const [wasRefused, setWasRefused] = useState(false);
  const missingChoice = findMissingChoice(selection);

  function submitSelection(): void {
    setWasRefused(missingChoice !== undefined);
    if (missingChoice === undefined) onSubmit(selection);
  }

  const errorMessage =
    wasRefused && missingChoice ? t(`setup.crops.missing.${missingChoice}`) : undefined;
  return { selection, setSelection, errorMessage, submitSelection };
}
