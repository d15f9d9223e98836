export function useCrashReporting(): void {}
