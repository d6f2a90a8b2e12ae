import type { Citation, ItemRecord } from '@/domain/records/types';

import { GUIANA_RECORD } from './guianaRecord';
import { BRITISH_ISLES_RECORD, HEMISPHERES_RECORD, ITALY_RECORD } from './laterRecords';
import { PORTOLAN_RECORD } from './portolanRecord';
import {
  BROECKE_CITATION,
  BURDEN_CITATION,
  CUMMING_CITATION,
  KOEMAN_CITATION,
  SHIRLEY_CITATION,
} from './sampleCitations';
import {
  AFRICA_RECORD,
  ARCTIC_RECORD,
  EAST_INDIES_RECORD,
  ZUIDERZEE_RECORD,
} from './seventeenthCenturyRecords';
import { ICELAND_RECORD, PACIFIC_RECORD, WORLD_RECORD } from './sixteenthCenturyRecords';

/** Most recently created first. */
export const SAMPLE_RECORDS: ItemRecord[] = [
  WORLD_RECORD,
  PACIFIC_RECORD,
  PORTOLAN_RECORD,
  HEMISPHERES_RECORD,
  ICELAND_RECORD,
  GUIANA_RECORD,
  ARCTIC_RECORD,
  EAST_INDIES_RECORD,
  ZUIDERZEE_RECORD,
  AFRICA_RECORD,
  ITALY_RECORD,
  BRITISH_ISLES_RECORD,
];

export const SAMPLE_CITATIONS: Citation[] = [
  BROECKE_CITATION,
  BURDEN_CITATION,
  SHIRLEY_CITATION,
  KOEMAN_CITATION,
  CUMMING_CITATION,
];
