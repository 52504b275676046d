import type { RecordByType, RecordType } from '../../src/domain/records';
import type { SampleSession } from './generateSession';

export interface RecordGroup {
  type: RecordType;
  records: RecordByType[RecordType][];
}

export function listRecordGroups(sampleSession: SampleSession): RecordGroup[] {
  return [
    { type: 'session', records: [sampleSession.session] },
    { type: 'marker', records: sampleSession.markers },
    { type: 'rod', records: sampleSession.rods },
    { type: 'cast', records: sampleSession.casts },
    { type: 'bite', records: sampleSession.bites },
    { type: 'catch', records: sampleSession.catches },
    { type: 'photo', records: sampleSession.photos },
    { type: 'weatherSnapshot', records: sampleSession.weatherSnapshots },
  ];
}
