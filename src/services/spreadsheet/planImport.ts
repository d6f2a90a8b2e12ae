import type { ProposedImport } from '@/domain/spreadsheet/assumptions';
import {
  ImportPlanBuilder,
  type ExistingKeys,
  type ImportPlan,
} from '@/domain/spreadsheet/importPlan';
import {
  proposeSetup,
  selectCatalogTable,
  type ImportSetup,
} from '@/domain/spreadsheet/importSetup';
import { createRejection } from '@/domain/spreadsheet/rejections';
import type { ImportDefaults } from '@/domain/spreadsheet/rowReader';
import { getToday, type ServiceContext } from '@/services/serviceContext';
import { forEachInTimeSlices, type TaskOptions } from '@/services/timeSlicing';

import { readTables } from './readTables';

const NO_EXISTING_KEYS: ExistingKeys = { itemIds: new Set(), rowHashes: new Set() };

async function buildPlan(
  setup: ImportSetup,
  defaults: ImportDefaults,
  existingKeys: ExistingKeys,
  options?: TaskOptions,
): Promise<ImportPlan> {
  const builder = new ImportPlanBuilder(setup, defaults, existingKeys);
  await forEachInTimeSlices(setup.table.rows, (row) => builder.addRow(row), options);
  return builder.getPlan();
}

/** Returns what importing `setup` would add to the collection. */
export async function planImport(
  context: ServiceContext,
  setup: ImportSetup,
  options?: TaskOptions,
): Promise<ImportPlan> {
  const { items, search, settings } = context.repositories;
  const { defaultCurrency } = await settings.getSettings();
  const existingKeys = {
    itemIds: new Set(await search.listItemIds('recent')),
    rowHashes: new Set(await items.listImportRowHashes()),
  };
  return buildPlan(setup, { today: getToday(context), defaultCurrency }, existingKeys, options);
}

/** Plans the import of a file into an empty collection, with the proposed mapping and no answers. */
export async function proposeImport(
  bytes: Uint8Array,
  defaults: ImportDefaults,
): Promise<ProposedImport> {
  const tables = await readTables(bytes);
  const setup = proposeSetup(selectCatalogTable(tables));
  if (!setup.mapping.includes('title')) throw createRejection('noTitleColumn');
  return { tables, setup, plan: await buildPlan(setup, defaults, NO_EXISTING_KEYS) };
}
