import type { ReactElement } from 'react';
import type { AnalyticsReport } from '../../domain/analytics/report';
import { BiteDelayCard } from './BiteDelayCard';
import { BiteHoursCard } from './BiteHoursCard';
import { LandingCard } from './LandingCard';
import { PersonalBestList } from './PersonalBestList';
import { RatingLists } from './RatingLists';
import { ReportTotals } from './ReportTotals';
import { SpeciesCard } from './SpeciesCard';
import { StickMixCard } from './StickMixCard';
import { TopSetupsCard } from './TopSetupsCard';

export function ReportCards({ report }: { report: AnalyticsReport }): ReactElement {
  const { filter, totals, setups, species, personalBests } = report;
  return (
    <>
      <ReportTotals totals={totals} />
      <BiteHoursCard hours={report.hours} />
      {setups.length > 0 && <TopSetupsCard setups={setups} />}
      {setups.length > 0 && <StickMixCard setups={setups} />}
      <BiteDelayCard biteDelays={report.biteDelays} />
      <LandingCard totals={totals} />
      {species.length > 0 && <SpeciesCard speciesTotals={species} />}
      <RatingLists topSpots={report.topSpots} topSectors={report.topSectors} />
      {personalBests.length > 0 && (
        <PersonalBestList personalBests={personalBests} range={filter.range} />
      )}
    </>
  );
}
