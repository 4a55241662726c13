import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { DeleteDataDialog } from './DeleteDataDialog';

export function DeleteDataButton(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label={t('reports.deleteData.button')}
        icon="trash-outline"
        variant="secondaryDestructive"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteDataDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
