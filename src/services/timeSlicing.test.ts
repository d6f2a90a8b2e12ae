import { forEachInTimeSlices } from './timeSlicing';

/** Makes every visit outlast a time slice. */
beforeEach(() => {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
});

afterEach(() => jest.restoreAllMocks());

it('reports progress after each time slice', async () => {
  const onProgress = jest.fn();

  await forEachInTimeSlices(['a', 'b'], jest.fn(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('stops when a timer aborts it between time slices', async () => {
  const controller = new AbortController();
  const visitValue = jest.fn();
  setTimeout(() => controller.abort(), 0);

  const loop = forEachInTimeSlices(['a', 'b'], visitValue, { signal: controller.signal });

  await expect(loop).rejects.toThrow('aborted');
  expect(visitValue).toHaveBeenCalledTimes(1);
});
