import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spot } from '../../domain/records';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { useSessionEditForm } from '../../hooks/session/useSessionEditForm';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { ListCard } from '../common/ListCard';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { SectorSelector } from '../setup/SectorSelector';
import { SessionTimeRow } from './SessionTimeRow';

export function SessionEditForm({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { session, spot } = detail;
  const { fields, changeFields, ...form } = useSessionEditForm(detail);

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('sessionDetail.edit.title')} navigation="close" />}
      footer={<Button label={t('common.save')} isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <TextField
        label={t('setup.newSession.sessionTitle')}
        placeholder={t('setup.newSession.titlePlaceholder')}
        value={fields.title ?? ''}
        error={form.titleError}
        returnKeyType="done"
        onChangeText={(title) => changeFields({ title })}
      />
      {spot && (
        <SectorSelector
          spot={includeSector(spot, session.sector)}
          sector={fields.sector}
          onChange={(sector) => changeFields({ sector })}
        />
      )}
      <SectionHeader label={t('catches.time.heading')} />
      <ListCard>
        <SessionTimeRow
          label={t('sessionDetail.edit.startedAt')}
          session={session}
          at={fields.startedAt}
          onChange={(startedAt) => changeFields({ startedAt })}
        />
        {fields.endedAt !== null && (
          <SessionTimeRow
            label={t('sessionDetail.edit.endedAt')}
            session={session}
            at={fields.endedAt}
            onChange={(endedAt) => changeFields({ endedAt })}
          />
        )}
      </ListCard>
      {form.timeError ? (
        <FieldError message={form.timeError} />
      ) : (
        <AppText variant="caption">{t('sessionDetail.edit.timesHint')}</AppText>
      )}
    </ScreenContainer>
  );
}

/** A session keeps a sector that has since been removed from its spot. */
function includeSector(spot: Spot, sector: string | null): Spot {
  if (sector === null || spot.sectors.includes(sector)) return spot;
  return { ...spot, sectors: [sector, ...spot.sectors] };
}
