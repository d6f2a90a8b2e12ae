import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Jest gives tests a copy of process.env, so only a child process can run in another time zone.
const SCRIPT = `
  const { formatTimestamp } = require('./src/domain/dates/calendar');
  const { formatItemDate } = require('./src/domain/dates/itemDate');
  const { parseDate } = require('./src/domain/dates/parseDate');
  const { date } = parseDate('20 May 1570', { today: { year: 2026, month: 11, day: 4 } }).value;
  console.log(JSON.stringify({
    offsetMinutes: new Date('2026-11-04T20:00:00Z').getTimezoneOffset(),
    timestamp: formatTimestamp('2026-11-04T20:00:00Z'),
    dateExact: date.dateExact,
    formattedDate: formatItemDate(date),
  }));
`;

function runInTimeZone(timeZone: string): unknown {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    cwd: path.resolve(__dirname, '../../..'),
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

describe.each([
  { timeZone: 'America/New_York', offsetMinutes: 300, timestamp: '4 November 2026' },
  { timeZone: 'Pacific/Auckland', offsetMinutes: -780, timestamp: '5 November 2026' },
])('in $timeZone', ({ timeZone, offsetMinutes, timestamp }) => {
  let output: unknown;

  beforeAll(() => {
    output = runInTimeZone(timeZone);
  });

  it('leaves a date of 1570 unchanged', () => {
    expect(output).toMatchObject({
      offsetMinutes,
      dateExact: '1570-05-20',
      formattedDate: '20 May 1570',
    });
  });

  it('formats a timestamp as the local date', () => {
    expect(output).toMatchObject({ timestamp });
  });
});
