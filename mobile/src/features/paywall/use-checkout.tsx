import { POINTS_BY_PRODUCT_ID } from '@calorie-balance/contracts/purchases';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  purchaseProduct,
  recordOwnedPurchases,
  restorePurchases,
  type PurchaseOutcome,
} from '../../actions/purchases';
import type { PurchaseDependencies } from '../../actions/record-transactions';
import { useLocalWrite } from '../../hooks/use-local-write';
import { usePlatformControls } from '../../ui/platform-controls';
import { useShowToast } from '../../ui/toast';
import { PurchaseProblemSheet, type PurchaseProblem } from './purchase-problem-sheet';

type Operation = { kind: 'purchase'; productId: string } | { kind: 'restore' | 'retry' };

export interface Checkout {
  /** The operation in progress. Only one runs at a time. */
  operation: Operation | null;
  startOperation: (operation: Operation) => Promise<void>;
  /** Explains an operation that did not succeed. Render it anywhere in the screen. */
  problemSheet: ReactNode;
}

function runOperation(dependencies: PurchaseDependencies, operation: Operation): Promise<PurchaseOutcome> {
  switch (operation.kind) {
    case 'purchase':
      return purchaseProduct(dependencies, operation.productId);
    case 'restore':
      return restorePurchases(dependencies);
    case 'retry':
      return recordOwnedPurchases(dependencies);
  }
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { playHaptic } = usePlatformControls();
  const runWrite = useLocalWrite();
  const showToast = useShowToast();
  const [operation, setOperation] = useState<Operation | null>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);
  // State changes only at the next render, which is too late for a double tap.
  const isRunning = useRef(false);

  function showOutcome(finishedOperation: Operation, outcome: PurchaseOutcome): void {
    if (outcome === 'recorded') {
      playHaptic('success');
      const pointCount =
        finishedOperation.kind === 'purchase' && POINTS_BY_PRODUCT_ID[finishedOperation.productId];
      if (pointCount) showToast({ message: t('plus.outcomes.pointsAdded', { pointCount }) });
    } else if (outcome === 'cancelled' || outcome === 'restored') {
      showToast({ message: t(`plus.outcomes.${outcome}`) });
    } else {
      setProblem(outcome);
    }
  }

  async function startOperation(newOperation: Operation): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    showToast(null);
    setProblem(null);
    setOperation(newOperation);
    await runWrite(async (dependencies) =>
      showOutcome(newOperation, await runOperation(dependencies, newOperation)),
    );
    setOperation(null);
    isRunning.current = false;
  }

  const problemSheet = problem && (
    <PurchaseProblemSheet
      problem={problem}
      onRetry={() => startOperation({ kind: 'retry' })}
      onClose={() => setProblem(null)}
    />
  );
  return { operation, startOperation, problemSheet };
}
