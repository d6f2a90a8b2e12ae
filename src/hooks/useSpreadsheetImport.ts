import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ImportPlan } from '@/domain/spreadsheet/importPlan';
import type { ImportSetup } from '@/domain/spreadsheet/importSetup';
import {
  commitImport,
  pickSpreadsheet,
  type Spreadsheet,
} from '@/services/spreadsheet/importService';
import { planImport } from '@/services/spreadsheet/planImport';

import { useAsyncAction } from './useAsyncAction';
import { useServiceContext } from './useServiceContext';

interface SpreadsheetPicker {
  chooseFile(): void;
  /** From 0 to 1 while a picked file is read. */
  progress: number | null;
  errorMessage: string | null;
}

export function useSpreadsheetPicker(
  onRead: (spreadsheet: Spreadsheet) => void,
): SpreadsheetPicker {
  const context = useServiceContext();
  const { runAction, errorMessage } = useAsyncAction('Could not open this file — please try again');
  const [progress, setProgress] = useState<number | null>(null);

  async function readPickedFile(): Promise<void> {
    const spreadsheet = await pickSpreadsheet(context, setProgress).finally(() =>
      setProgress(null),
    );
    if (spreadsheet) onRead(spreadsheet);
  }

  return { chooseFile: () => runAction(readPickedFile), progress, errorMessage };
}

interface PlanState {
  /** The plan of an earlier setup stays until the next one is ready. */
  plan: ImportPlan | null;
  /** From 0 to 1 until `plan` belongs to the current setup, and null from then on. */
  progress: number | null;
  errorMessage: string | null;
}

/** Plans `setup` without blocking the screen. A change of `setup` aborts the previous run. */
export function useImportPlan(setup: ImportSetup): PlanState {
  const context = useServiceContext();
  const [state, setState] = useState<PlanState & { setup: ImportSetup }>({
    setup,
    plan: null,
    progress: 0,
    errorMessage: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function updateState(changes: Partial<PlanState>): void {
      if (signal.aborted) return;
      setState(({ plan }) => ({ setup, plan, progress: null, errorMessage: null, ...changes }));
    }
    planImport(context, setup, {
      signal,
      onProgress: (progress) => updateState({ progress }),
    }).then(
      (plan) => updateState({ plan }),
      () =>
        updateState({ plan: null, errorMessage: 'Could not check the rows — please try again' }),
    );
    return () => controller.abort();
  }, [context, setup]);

  return state.setup === setup ? state : { plan: state.plan, progress: 0, errorMessage: null };
}

interface ImportCommit {
  startImport(plan: ImportPlan): void;
  isImporting: boolean;
  storedCount: number;
  errorMessage: string | null;
}

export interface CompletedImport {
  plan: ImportPlan;
  itemIds: string[];
}

export function useImportCommit(onImported: (result: CompletedImport) => void): ImportCommit {
  const context = useServiceContext();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [storedCount, setStoredCount] = useState(0);
  const { mutateAsync: storePlan } = useMutation({
    mutationFn: (plan: ImportPlan) => commitImport(context, plan, setStoredCount),
  });

  async function importPlan(plan: ImportPlan): Promise<void> {
    setStoredCount(0);
    const itemIds = await storePlan(plan);
    context.playHaptic('success');
    onImported({ plan, itemIds });
  }

  return {
    startImport: (plan) => runAction(() => importPlan(plan)),
    isImporting: isRunning,
    storedCount,
    errorMessage,
  };
}
