export function useAlertLifecycle(): void {}
