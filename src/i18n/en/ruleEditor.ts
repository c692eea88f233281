export const ruleEditor = {} as const;
