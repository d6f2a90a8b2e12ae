import { getLinkedCitations } from '@/domain/citations/citationReferences';
import { GRADES, type Grade } from '@/domain/condition/grades';
import { getDateSortKey } from '@/domain/dates/itemDate';
import { getSheetPhotos } from '@/domain/photos/photoRoles';
import { getMissingFields, type RequiredField } from '@/domain/records/completeness';
import {
  formatDateOrEra,
  formatMakerByline,
  getPrimaryMaker,
  MAKER_FIELDS,
} from '@/domain/records/itemLabels';
import type { Citation, Item, ItemRecord } from '@/domain/records/types';
import { normalizeSearchText } from '@/domain/text/searchText';
import { getSortKey } from '@/domain/text/sortKey';
import { joinParts } from '@/domain/text/wording';

import type { ItemSort } from './itemQuery';

/** What a card in a list shows. */
export interface ItemSummary {
  itemId: string;
  title: string;
  dateLabel: string | null;
  makerLabel: string | null;
  grade: Grade | null;
  thumbnailName: string | null;
  favorite: boolean;
  isIncomplete: boolean;
}

/** A summary with the derived values by which items are filtered, searched, counted and sorted. */
export interface IndexedItemSummary extends ItemSummary {
  century: number | null;
  unsigned: boolean;
  missingFields: RequiredField[];
  searchText: string;
  titleSearchText: string;
  /** Each key sorts ascending, with a missing value last. */
  sortKeys: Record<ItemSort, string | number>;
}

const SORT_KEY_LENGTH = 60;
const LAST_TEXT_KEY = '\uFFFD';
const LAST_NUMERIC_KEY = 99_999_999;

/** `citations` holds at least the citations that `record` links to. */
export function buildItemSummary(record: ItemRecord, citations: Citation[]): IndexedItemSummary {
  const { item, condition } = record;
  const missingFields = getMissingFields(record);
  return {
    itemId: item.id,
    title: item.title,
    dateLabel: formatDateOrEra(item),
    makerLabel: formatMakerByline(item),
    grade: condition.finalGrade,
    thumbnailName: getSheetPhotos(record.photos)[0]?.thumbnailName ?? null,
    favorite: item.favorite,
    isIncomplete: missingFields.length > 0,
    century: item.century,
    unsigned: item.unsigned,
    missingFields,
    searchText: buildSearchText(record, citations),
    titleSearchText: normalizeSearchText(item.title),
    sortKeys: buildSortKeys(record),
  };
}

function buildSearchText(record: ItemRecord, citations: Citation[]): string {
  const { item, condition, notes } = record;
  const texts = [
    item.title,
    item.fullTitle,
    ...MAKER_FIELDS.map((field) => item[field]),
    item.depictedRegion,
    item.publicationPlace,
    item.sourceAtlas,
    item.inventoryNumber,
    item.sheetInfo,
    condition.paperNotes,
    condition.watermark,
    notes.attributionNotes,
    notes.remarks,
    ...record.provenanceEntries.flatMap((entry) => [entry.source, entry.notes]),
    // Collectors name a catalogue number with its author: "Shirley 122".
    ...getLinkedCitations(record, citations).flatMap(({ author, catalogueNo }) =>
      catalogueNo ? [author, catalogueNo] : [],
    ),
  ];
  const words = normalizeSearchText(joinParts(texts, ' ')).split(' ');
  return [...new Set(words)].join(' ');
}

function buildSortKeys({ item, condition }: ItemRecord): IndexedItemSummary['sortKeys'] {
  const dateKey = getDateOrEraSortKey(item);
  const maker = getPrimaryMaker(item);
  const titleKey = getSortKey(item.title).slice(0, SORT_KEY_LENGTH);
  const makerKey = maker ? getSortKey(maker).slice(0, SORT_KEY_LENGTH) : LAST_TEXT_KEY;
  return {
    recent: -Date.parse(item.createdAt),
    title: titleKey,
    oldest: dateKey ?? LAST_NUMERIC_KEY,
    newest: dateKey === null ? LAST_NUMERIC_KEY : -dateKey,
    maker: `${makerKey}\t${titleKey}`,
    grade: condition.finalGrade ? GRADES.indexOf(condition.finalGrade) : LAST_NUMERIC_KEY,
  };
}

/** An item with only an era sorts as the middle year of that century. */
function getDateOrEraSortKey(item: Item): number | null {
  if (item.dateKind !== 'unknown' || item.century === null) return getDateSortKey(item);
  return getDateSortKey({ ...item, dateKind: 'year', yearFrom: item.century * 100 - 50 });
}
