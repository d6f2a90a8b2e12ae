import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ImportPlan } from '@/domain/spreadsheet/importPlan';
import type { ImportSetup } from '@/domain/spreadsheet/importSetup';
import { commitImport } from '@/services/spreadsheet/importService';
import { planImport } from '@/services/spreadsheet/planImport';

import { useAsyncAction } from './useAsyncAction';
import { useServiceContext } from './useServiceContext';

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
      () => updateState({ plan: null, errorMessage: 'Could not check the rows' }),
    );
    return () => controller.abort();
  }, [context, setup]);

  return state.setup === setup ? state : { plan: state.plan, progress: 0, errorMessage: null };
}

interface ImportCommit {
  startImport(plan: ImportPlan): void;
  isImporting: boolean;
  /** From 0 to 1. */
  fraction: number;
  errorMessage: string | null;
}

export interface CompletedImport {
  plan: ImportPlan;
  itemIds: string[];
}

export function useImportCommit(onImported: (result: CompletedImport) => void): ImportCommit {
  const context = useServiceContext();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [fraction, setFraction] = useState(0);
  const { mutateAsync: storePlan } = useMutation({
    mutationFn: (plan: ImportPlan) =>
      commitImport(context, plan, (storedCount) => setFraction(storedCount / plan.records.length)),
  });

  async function importPlan(plan: ImportPlan): Promise<void> {
    setFraction(0);
    const itemIds = await storePlan(plan);
    context.playHaptic('success');
    onImported({ plan, itemIds });
  }

  return {
    startImport: (plan) => runAction(() => importPlan(plan)),
    isImporting: isRunning,
    fraction,
    errorMessage,
  };
}
