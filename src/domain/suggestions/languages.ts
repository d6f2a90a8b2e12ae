/** Common legend languages, with their MARC codes. */
export const LANGUAGES = [
  { name: 'Latin', marcCode: 'lat' },
  { name: 'Dutch', marcCode: 'dut' },
  { name: 'French', marcCode: 'fre' },
  { name: 'German', marcCode: 'ger' },
  { name: 'English', marcCode: 'eng' },
  { name: 'Italian', marcCode: 'ita' },
  { name: 'Spanish', marcCode: 'spa' },
  { name: 'Portuguese', marcCode: 'por' },
  { name: 'Russian', marcCode: 'rus' },
  { name: 'Swedish', marcCode: 'swe' },
  { name: 'Danish', marcCode: 'dan' },
  { name: 'Ancient Greek', marcCode: 'grc' },
  { name: 'Arabic', marcCode: 'ara' },
  { name: 'Ottoman Turkish', marcCode: 'ota' },
  { name: 'Chinese', marcCode: 'chi' },
  { name: 'Japanese', marcCode: 'jpn' },
];
