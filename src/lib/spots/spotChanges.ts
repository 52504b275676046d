import { getRecord } from '../../db/records';
import { readSessionDraft, writeSessionDraft } from '../../db/setup/sessionDraft';
import { listSessionsInSectors } from '../../db/tables/sessions';
import { assertInRange, MAX_SECTOR_COUNT } from '../../domain/limits';
import type { Spot } from '../../domain/records';
import { applySectorEdits, isSameSector, type SectorEdit } from '../../domain/spots/sectors';
import type { SpotInput } from '../../domain/spots/spotForm';
import type { AccountContext } from '../account/accountContext';
import { assertFullAccess } from '../log/accessChecks';
import { type LogWriter, writeLog } from '../log/writeLog';

export function createSpot(context: AccountContext, input: SpotInput): Promise<Spot> {
  return writeLog(context, (writer) =>
    saveSpot(writer, {
      id: writer.createId(),
      createdAt: writer.now,
      deleted: false,
      ...getSpotFields(input),
    }),
  );
}

/** A renamed sector is also renamed in its sessions, so it keeps its history. */
export function updateSpot(
  context: AccountContext,
  spotId: string,
  input: SpotInput,
): Promise<Spot> {
  return writeLog(context, async (writer) => {
    const spot = await getRecord(writer.transaction, 'spot', spotId);
    await renameSessionSectors(writer, spot.id, input.sectors);
    await renameDraftSector(writer, spot.id, input.sectors);
    return saveSpot(writer, { ...spot, ...getSpotFields(input) });
  });
}

/** Resolves to the sector's stored name, which is the existing one if the spot already has it. */
export function addSector(
  context: AccountContext,
  { spotId, name }: { spotId: string; name: string },
): Promise<string> {
  return writeLog(context, async (writer) => {
    const spot = await getRecord(writer.transaction, 'spot', spotId);
    const existingName = spot.sectors.find((sector) => isSameSector(sector, name));
    if (existingName !== undefined) return existingName;

    await saveSpot(writer, { ...spot, sectors: [...spot.sectors, name] });
    return name;
  });
}

/** A soft delete: the spot's sessions stay, and keep its name. */
export function deleteSpot(context: AccountContext, spotId: string): Promise<void> {
  return writeLog(context, async (writer) => {
    const spot = await getRecord(writer.transaction, 'spot', spotId);
    await saveSpot(writer, { ...spot, deleted: true });
  });
}

function getSpotFields({
  name,
  coordinates,
  sectors,
}: SpotInput): Omit<Spot, 'id' | 'createdAt' | 'deleted'> {
  return {
    name,
    lat: coordinates.lat,
    lon: coordinates.lon,
    sectors: sectors.map((sector) => sector.name),
  };
}

async function saveSpot(writer: LogWriter, spot: Spot): Promise<Spot> {
  await assertFullAccess(writer.transaction);
  assertInRange('sectors.length', spot.sectors.length, { min: 0, max: MAX_SECTOR_COUNT });
  await writer.saveRecords('spot', [spot]);
  return spot;
}

async function renameSessionSectors(
  writer: LogWriter,
  spotId: string,
  edits: SectorEdit[],
): Promise<void> {
  const previousNames = edits.flatMap(({ originalName, name }) =>
    originalName === null || originalName === name ? [] : [originalName],
  );
  const sessions = await listSessionsInSectors(writer.transaction, spotId, previousNames);
  await writer.saveRecords(
    'session',
    sessions.map((session) => ({ ...session, sector: applySectorEdits(session.sector, edits) })),
  );
}

async function renameDraftSector(
  { transaction }: LogWriter,
  spotId: string,
  edits: SectorEdit[],
): Promise<void> {
  const draft = await readSessionDraft(transaction);
  if (draft?.spotId !== spotId) return;
  await writeSessionDraft(transaction, { ...draft, sector: applySectorEdits(draft.sector, edits) });
}
