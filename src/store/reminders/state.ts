// SEAM
export type RemindersState = object;

export const INITIAL_REMINDERS_STATE: RemindersState = {};
