import { DEFAULT_SETTINGS } from '@/domain/records/defaultSettings';
import type { PhotoStorage } from '@/platform/photos/photoStorage';
import type { Repositories } from '@/repositories/repositories';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { SAMPLE_CITATIONS, SAMPLE_RECORDS } from './samples/sampleCollection';
import { SAMPLE_IMAGES } from './samples/sampleImages';

export async function readPhoneAsset(asset: Asset): Promise<Uint8Array> {
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).bytes();
}

export async function seedSamples(
  repositories: Repositories,
  photoStorage: PhotoStorage,
  readAsset: (asset: Asset) => Promise<Uint8Array>,
): Promise<void> {
  await Promise.all(
    Object.entries(SAMPLE_IMAGES).map(async ([fileName, assetId]) =>
      photoStorage.writeFile(fileName, await readAsset(Asset.fromModule(assetId))),
    ),
  );
  await repositories.collection.replaceCollection({
    records: SAMPLE_RECORDS,
    citations: SAMPLE_CITATIONS,
    settings: { ...DEFAULT_SETTINGS, defaultCurrency: 'EUR' },
  });
}
