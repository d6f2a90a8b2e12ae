const ITEM_ID = 'itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE';
const GRADE_VALUES = "('Mint', 'Fine', 'VeryGood', 'Good', 'Fair', 'Poor')";
/** Appended to each sort index, so that a filtered page reads only the rows that it returns. */
const FILTER_COLUMNS = 'sequence, favorite, unsigned, isIncomplete, century';

export const INITIAL_SCHEMA = `
CREATE TABLE items (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 300),
  fullTitle TEXT,
  dateKind TEXT NOT NULL CHECK (dateKind IN ('exact', 'year', 'range', 'unknown')),
  dateExact TEXT,
  yearFrom INTEGER CHECK (yearFrom >= 1500),
  yearTo INTEGER CHECK (yearTo >= yearFrom),
  dateText TEXT,
  dateQualifier TEXT CHECK (dateQualifier IN ('circa', 'before', 'after')),
  century INTEGER CHECK (century BETWEEN 16 AND 21),
  sheetInfo TEXT,
  itemType TEXT,
  depictedRegion TEXT,
  imageHeightMm INTEGER CHECK (imageHeightMm > 0),
  imageWidthMm INTEGER CHECK (imageWidthMm > 0),
  sheetHeightMm INTEGER CHECK (sheetHeightMm > 0),
  sheetWidthMm INTEGER CHECK (sheetWidthMm > 0),
  inventoryNumber TEXT,
  physicalLocation TEXT,
  cartographer TEXT,
  engraver TEXT,
  publisher TEXT,
  printingHouse TEXT,
  unsigned INTEGER NOT NULL CHECK (unsigned IN (0, 1)),
  attributionConfidence TEXT NOT NULL
    CHECK (attributionConfidence IN ('Unknown', 'Tentative', 'Probable', 'Confirmed')),
  printRun INTEGER CHECK (printRun > 0),
  editionStatement TEXT,
  legendLanguages TEXT NOT NULL,
  projection TEXT,
  printingTechnique TEXT,
  coloring TEXT,
  publicationPlace TEXT,
  sourceAtlas TEXT,
  valuationMinor INTEGER CHECK (valuationMinor >= 0),
  valuationCurrency TEXT CHECK ((valuationCurrency IS NULL) = (valuationMinor IS NULL)),
  valuationDate TEXT,
  favorite INTEGER NOT NULL CHECK (favorite IN (0, 1)),
  importRowHash TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX itemsByYear ON items (yearFrom) WHERE yearFrom IS NOT NULL;
CREATE INDEX itemsByValuation ON items (valuationCurrency, valuationMinor)
  WHERE valuationCurrency IS NOT NULL;

CREATE TABLE conditions (
  ${ITEM_ID} PRIMARY KEY,
  defects TEXT NOT NULL,
  unscoredDefects TEXT NOT NULL,
  suggestedGrade TEXT CHECK (suggestedGrade IN ${GRADE_VALUES}),
  finalGrade TEXT CHECK (finalGrade IN ${GRADE_VALUES}),
  overrideReason TEXT,
  gradedAt TEXT,
  paperNotes TEXT,
  watermark TEXT
) STRICT;

CREATE TABLE gradeHistory (
  ${ITEM_ID},
  position INTEGER NOT NULL,
  defects TEXT NOT NULL,
  suggestedGrade TEXT CHECK (suggestedGrade IN ${GRADE_VALUES}),
  finalGrade TEXT NOT NULL CHECK (finalGrade IN ${GRADE_VALUES}),
  overrideReason TEXT,
  gradedAt TEXT NOT NULL,
  PRIMARY KEY (itemId, position)
) STRICT;

CREATE TABLE notes (
  ${ITEM_ID} PRIMARY KEY,
  attributionNotes TEXT,
  remarks TEXT
) STRICT;

CREATE TABLE photos (
  ${ITEM_ID},
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('front', 'back', 'detail', 'defect', 'comparison', 'reference')),
  fileName TEXT NOT NULL UNIQUE,
  thumbnailName TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  caption TEXT,
  defectTag TEXT,
  location TEXT,
  addedAt TEXT NOT NULL,
  PRIMARY KEY (itemId, id)
) STRICT;

CREATE TABLE conservationEntries (
  ${ITEM_ID},
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  date TEXT,
  work TEXT NOT NULL,
  conservator TEXT,
  PRIMARY KEY (itemId, id)
) STRICT;

CREATE TABLE citations (
  id TEXT PRIMARY KEY,
  author TEXT,
  work TEXT NOT NULL,
  year INTEGER,
  pagePlate TEXT,
  catalogueNo TEXT,
  searchText TEXT NOT NULL,
  sortKey TEXT NOT NULL
) STRICT;
CREATE INDEX citationsBySortKey ON citations (sortKey);

CREATE TABLE comparisons (
  ${ITEM_ID},
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  featureType TEXT NOT NULL CHECK (featureType IN ('cartouche', 'printingStyle', 'borderOrnament')),
  candidateMaker TEXT,
  observation TEXT NOT NULL,
  referenceText TEXT,
  citationId TEXT REFERENCES citations (id),
  result TEXT NOT NULL CHECK (result IN ('consistent', 'inconsistent', 'inconclusive')),
  photoId TEXT,
  referencePhotoId TEXT,
  PRIMARY KEY (itemId, id),
  FOREIGN KEY (itemId, photoId) REFERENCES photos DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (itemId, referencePhotoId) REFERENCES photos DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX comparisonsByCitation ON comparisons (citationId, itemId);

CREATE TABLE provenanceEntries (
  ${ITEM_ID},
  id TEXT NOT NULL,
  position INTEGER NOT NULL,
  source TEXT NOT NULL,
  date TEXT,
  priceMinor INTEGER CHECK (priceMinor >= 0),
  priceCurrency TEXT CHECK ((priceCurrency IS NULL) = (priceMinor IS NULL)),
  notes TEXT,
  isAcquisition INTEGER NOT NULL CHECK (isAcquisition IN (0, 1)),
  PRIMARY KEY (itemId, id)
) STRICT;
CREATE INDEX acquisitionsByPrice ON provenanceEntries (priceCurrency, priceMinor)
  WHERE isAcquisition = 1;

CREATE TABLE citationLinks (
  ${ITEM_ID},
  citationId TEXT NOT NULL REFERENCES citations (id),
  position INTEGER NOT NULL,
  pagePlate TEXT,
  catalogueNo TEXT,
  PRIMARY KEY (itemId, citationId)
) STRICT;
CREATE INDEX citationLinksByCitation ON citationLinks (citationId, itemId);

CREATE TABLE summaries (
  sequence INTEGER PRIMARY KEY,
  searchText TEXT NOT NULL,
  titleSearchText TEXT NOT NULL,
  ${ITEM_ID} UNIQUE,
  title TEXT NOT NULL,
  dateLabel TEXT,
  makerLabel TEXT,
  grade TEXT,
  thumbnailName TEXT,
  favorite INTEGER NOT NULL,
  unsigned INTEGER NOT NULL,
  isIncomplete INTEGER NOT NULL,
  century INTEGER,
  missingFields TEXT NOT NULL,
  recentKey INTEGER NOT NULL,
  titleKey TEXT NOT NULL,
  oldestKey INTEGER NOT NULL,
  newestKey INTEGER NOT NULL,
  makerKey TEXT NOT NULL,
  gradeKey INTEGER NOT NULL
) STRICT;
CREATE INDEX summariesByRecent ON summaries (recentKey, ${FILTER_COLUMNS});
CREATE INDEX summariesByTitle ON summaries (titleKey, ${FILTER_COLUMNS});
CREATE INDEX summariesByOldest ON summaries (oldestKey, ${FILTER_COLUMNS});
CREATE INDEX summariesByNewest ON summaries (newestKey, ${FILTER_COLUMNS});
CREATE INDEX summariesByMaker ON summaries (makerKey, ${FILTER_COLUMNS});
CREATE INDEX summariesByGrade ON summaries (gradeKey, ${FILTER_COLUMNS});

-- The number of items with each combination of countable values. The triggers keep it equal to a
-- GROUP BY over summaries, so that a count costs the same for any size of collection.
CREATE TABLE summaryCounts (
  century INTEGER NOT NULL, -- 0 when the item has no era
  gradeKey INTEGER NOT NULL,
  favorite INTEGER NOT NULL,
  unsigned INTEGER NOT NULL,
  missingFields TEXT NOT NULL,
  itemCount INTEGER NOT NULL,
  PRIMARY KEY (century, gradeKey, favorite, unsigned, missingFields)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER countInsertedSummary AFTER INSERT ON summaries
  BEGIN ${buildCountChange('NEW', 1)} END;
CREATE TRIGGER countDeletedSummary AFTER DELETE ON summaries
  BEGIN ${buildCountChange('OLD', -1)} END;
CREATE TRIGGER countUpdatedSummary AFTER UPDATE ON summaries
  BEGIN ${buildCountChange('OLD', -1)} ${buildCountChange('NEW', 1)} END;

CREATE TABLE suggestionTerms (
  ${ITEM_ID},
  field TEXT NOT NULL,
  value TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX suggestionTermsByItem ON suggestionTerms (itemId);
CREATE INDEX suggestionTermsByField ON suggestionTerms (field, value, searchText);

CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
CREATE TABLE drafts (itemId TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
CREATE TABLE pendingPhotoTarget (json TEXT NOT NULL) STRICT;
`;

function buildCountChange(row: 'OLD' | 'NEW', difference: number): string {
  return `
    INSERT INTO summaryCounts VALUES (
      ifnull(${row}.century, 0), ${row}.gradeKey, ${row}.favorite, ${row}.unsigned,
      ${row}.missingFields, ${difference}
    ) ON CONFLICT DO UPDATE SET itemCount = itemCount + excluded.itemCount;`;
}
