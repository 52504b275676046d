import type { MarkerPlan, RodPlan, SetupTemplate } from '../../domain/records';
import type { SqlExecutor } from '../database';

type SetupTemplateRow = Record<keyof SetupTemplate, string>;

const SELECT_SETUP_TEMPLATES = `
  SELECT
    id, name, rods, markers
  FROM setup_templates`;

export function upsertSetupTemplates(
  executor: SqlExecutor,
  setupTemplates: readonly SetupTemplate[],
): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO setup_templates (
       id, name, rods, markers
     ) VALUES (
       :id, :name, :rods, :markers
     )`,
    setupTemplates.map((setupTemplate) => ({
      ...setupTemplate,
      rods: JSON.stringify(setupTemplate.rods),
      markers: JSON.stringify(setupTemplate.markers),
    })),
  );
}

export async function listSetupTemplatesByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<SetupTemplate[]> {
  const rows = await executor.getAll<SetupTemplateRow>(
    `${SELECT_SETUP_TEMPLATES} WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids: JSON.stringify(ids) },
  );
  return rows.map(parseSetupTemplateRow);
}

function parseSetupTemplateRow(row: SetupTemplateRow): SetupTemplate {
  return {
    ...row,
    rods: JSON.parse(row.rods) as RodPlan[],
    markers: JSON.parse(row.markers) as MarkerPlan[],
  };
}
