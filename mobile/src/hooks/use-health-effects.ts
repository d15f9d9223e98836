export function useHealthEffects(): void {}
