import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listTackleOptions,
  TACKLE_FIELDS,
  type Tackle,
  type TackleField,
} from '../../domain/setup/tackleOptions';
import { useRecentTackle } from '../../hooks/setup/useSetupQueries';
import { PresetTextField } from './PresetTextField';

/** Each field offers the values on `sessionRods`, then recently used ones, then common ones. */
export function TackleFields({ sessionRods }: { sessionRods: readonly Tackle[] }): ReactElement[] {
  const { t } = useTranslation();
  const { data: recentTackle = [] } = useRecentTackle();

  function listPresets(name: TackleField, inputText: string): { value: string; label: string }[] {
    const usedValues = [...sessionRods, ...recentTackle].map((tackle) => tackle[name]);
    const commonValues = Object.values<string>(
      t(`setup.commonTackle.${name}`, { returnObjects: true }),
    );
    return listTackleOptions([...usedValues, ...commonValues], inputText).map((value) => ({
      value,
      label: value,
    }));
  }

  return TACKLE_FIELDS.map((name) => (
    <PresetTextField
      key={name}
      name={name}
      label={t(`setup.rodEditor.${name}`)}
      placeholder={t('setup.rodEditor.tacklePlaceholder')}
      listPresets={(inputText) => listPresets(name, inputText)}
    />
  ));
}
