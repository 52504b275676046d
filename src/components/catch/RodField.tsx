import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rod } from '../../domain/records';
import { ChipGroup } from '../common/ChipGroup';
import { SectionHeader } from '../common/SectionHeader';

interface RodFieldProps {
  rods: readonly Rod[];
  rodId: string;
  onChange: (rodId: string) => void;
}

/** Renders nothing for a session with one rod. */
export function RodField({ rods, rodId, onChange }: RodFieldProps): ReactElement | null {
  const { t } = useTranslation();
  if (rods.length < 2) return null;

  return (
    <>
      <SectionHeader label={t('catches.rod')} />
      <ChipGroup
        label={t('catches.rod')}
        layout="scroll"
        options={rods.map(({ id, name }) => ({ value: id, label: name }))}
        value={rodId}
        onChange={onChange}
      />
    </>
  );
}
