import { getRestoreImpact, type RestoreImpact } from '@/domain/backup/restoreImpact';
import type { PickedFile } from '@/platform/files/fileExchange';
import type { ServiceContext } from '@/services/serviceContext';
import { assertNotCancelled, type TaskOptions } from '@/services/timeSlicing';

import { verifyBackup, type VerifiedBackup } from './verifyBackup';

export interface RestorePlan {
  /** `backup` reads from this file. The caller deletes the copy when it drops the plan. */
  file: PickedFile;
  backup: VerifiedBackup;
  impact: RestoreImpact;
}

/** Lets the user pick a backup, verifies it and compares it. Returns null when they pick none. */
export async function prepareRestore(
  context: ServiceContext,
  options: TaskOptions = {},
): Promise<RestorePlan | null> {
  const file = await context.fileExchange.pickFile();
  if (!file) return null;
  try {
    const backup = await verifyBackup(file, context.getCurrentTime(), options);
    const current = await context.repositories.collection.readCollection();
    const drafts = await context.repositories.drafts.listDrafts();
    assertNotCancelled(options);
    return { file, backup, impact: getRestoreImpact(current, backup.collection, drafts.length) };
  } catch (error) {
    file.deleteCopy();
    throw error;
  }
}
