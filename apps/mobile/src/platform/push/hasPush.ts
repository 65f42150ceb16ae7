/** Whether this build has notifications from the server at all. */
export const hasPush: boolean = Boolean(process.env.EXPO_PUBLIC_PUSH_PROJECT_ID);
