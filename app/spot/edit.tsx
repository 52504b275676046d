import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordQueryView } from '../../src/components/common/RecordQueryView';
import { SpotForm } from '../../src/components/spot/SpotForm';
import { getSpotFormValues, type SpotInput } from '../../src/domain/spots/spotForm';
import { useGoBack } from '../../src/hooks/common/useGoBack';
import { useLogMutation } from '../../src/hooks/log/useLogMutation';
import { useSpotSummary } from '../../src/hooks/spots/useSpotSummaries';
import { updateSpot } from '../../src/lib/spots/spotChanges';

export default function EditSpotScreen(): ReactElement {
  const { t } = useTranslation();
  const { spotId } = useLocalSearchParams<{ spotId: string }>();
  const spotQuery = useSpotSummary(spotId);
  const updateMutation = useLogMutation((context, input: SpotInput) =>
    updateSpot(context, spotId, input),
  );
  const goBack = useGoBack();

  return (
    <RecordQueryView query={spotQuery} missingTitle={t('spots.missingTitle')}>
      {(spot) => (
        <SpotForm
          mode="edit"
          defaultValues={getSpotFormValues(spot)}
          saveMutation={updateMutation}
          onSaved={goBack}
        />
      )}
    </RecordQueryView>
  );
}
