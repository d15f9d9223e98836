export function usePurchaseProcessing(): void {}
