import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../constants/languageNames';
import { LOCALES, WEIGHT_UNITS } from '../../domain/records';
import { useSettings } from '../../hooks/account/useSettings';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { updateSettings } from '../../lib/settings/updateSettings';
import { ListCard } from '../common/ListCard';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/SectionHeader';
import { OptionRow } from './OptionRow';

const PLACEHOLDER_HEIGHTS = [184];

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useSettings();
  const { mutate: saveSettings } = useLogMutation(updateSettings);

  return (
    <>
      <SectionHeader label={t('preferences.title')} />
      <QueryView query={settingsQuery} placeholderHeights={PLACEHOLDER_HEIGHTS}>
        {(settings) => (
          <ListCard>
            <OptionRow
              icon="scale-outline"
              title={t('preferences.weight')}
              options={WEIGHT_UNITS.map((value) => ({
                value,
                label: t(`preferences.weightUnits.${value}`),
              }))}
              value={settings.unitWeight}
              onChange={(unitWeight) => saveSettings({ unitWeight })}
            />
            <OptionRow
              icon="resize-outline"
              title={t('preferences.distance')}
              options={[
                { value: 'm', label: t('preferences.distanceUnits.m') },
                {
                  value: 'wraps',
                  label: t('preferences.distanceUnits.wraps'),
                  description: t('preferences.wrapLength'),
                },
              ]}
              value={settings.unitDistance}
              onChange={(unitDistance) => saveSettings({ unitDistance })}
            />
            <OptionRow
              icon="language-outline"
              title={t('preferences.language')}
              options={[
                { value: null, label: t('preferences.deviceLanguage') },
                ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
              ]}
              value={settings.locale}
              onChange={(locale) => saveSettings({ locale })}
            />
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
