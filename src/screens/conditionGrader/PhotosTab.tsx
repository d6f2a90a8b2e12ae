import type { ReactNode } from 'react';

import type { ConditionForm } from '@/components/condition/conditionForm';
import { DamageMapCard } from '@/components/condition/DamageMapCard';
import { DefectPhotoButtons } from '@/components/condition/DefectPhotoButtons';
import { DefectPhotosCard } from '@/components/condition/DefectPhotosCard';
import type { DefectPhotoImport } from '@/components/condition/useDefectPhotoImport';
import { FormPage } from '@/components/ui/FormPage';

import { SaveStatus } from './SaveStatus';

interface PhotosTabProps {
  form: ConditionForm;
  photoImport: DefectPhotoImport;
}

export function PhotosTab({ form, photoImport }: PhotosTabProps): ReactNode {
  const footer = (
    <>
      {photoImport.status.kind === 'idle' && (
        <SaveStatus state="saved" message="Photos are saved as you add them" />
      )}
      <DefectPhotoButtons photoImport={photoImport} />
    </>
  );
  return (
    <FormPage footer={footer}>
      <DamageMapCard form={form} />
      <DefectPhotosCard form={form} photoImport={photoImport} />
    </FormPage>
  );
}
