import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { NewSessionFields } from '../../src/components/setup/NewSessionFields';
import { SectorSelector } from '../../src/components/setup/SectorSelector';
import { openNewSpot, SpotSelector } from '../../src/components/setup/SpotSelector';
import { SuggestionBanner } from '../../src/components/setup/SuggestionBanner';
import { useNewSessionForm } from '../../src/hooks/setup/useNewSessionForm';
import { useSetupSources } from '../../src/hooks/setup/useSetupQueries';
import { useSpotSummaries } from '../../src/hooks/spots/useSpotSummaries';

export default function NewSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const spotsQuery = useSpotSummaries();
  const sourcesQuery = useSetupSources();
  const { spot, sector, fields, titleError, selectLocation, changeFields, submitForm } =
    useNewSessionForm(spotsQuery.data ?? [], sourcesQuery.data);

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('setup.newSession.title')} navigation="close" />}
      footer={
        spotsQuery.data?.length === 0 ? (
          <Button label={t('setup.newSession.addFirstSpot')} icon="add" onPress={openNewSpot} />
        ) : (
          <Button
            label={t('setup.newSession.submit')}
            isDisabled={spot === undefined || titleError !== undefined}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryView query={spotsQuery}>
        {(spots) => (
          <>
            <SpotSelector
              spots={spots}
              selectedSpot={spot}
              onChange={(spotId) => selectLocation(spotId, null)}
            />
            {spot && (
              <SectorSelector
                spot={spot}
                sector={sector}
                onChange={(name) => selectLocation(spot.id, name)}
              />
            )}
            {spot && <SuggestionBanner spotId={spot.id} onApply={submitForm} />}
            <NewSessionFields fields={fields} titleError={titleError} onChange={changeFields} />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
