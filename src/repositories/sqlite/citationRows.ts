import { buildCitationKeys } from '@/domain/citations/citationText';
import type { Citation } from '@/domain/records/types';

import type { SqlConnection, SqlRow } from './sqlConnection';
import { JSON_ARRAY_PARAMETER } from './statements';

export const CITATION_COLUMNS = 'id, author, work, year, pagePlate, catalogueNo';

export function serializeCitation(citation: Citation): SqlRow {
  return { ...citation, ...buildCitationKeys(citation) };
}

export async function readCitations(
  connection: SqlConnection,
  citationIds: string[],
): Promise<Citation[]> {
  if (citationIds.length === 0) return [];
  return connection.runQuery<Citation>(
    `SELECT ${CITATION_COLUMNS} FROM citations WHERE id IN ${JSON_ARRAY_PARAMETER} ORDER BY rowid`,
    [JSON.stringify(citationIds)],
  );
}
