export const alertsHelp = {} as const;
