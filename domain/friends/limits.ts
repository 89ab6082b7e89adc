export const MAX_FRIENDS = 2000;
export const MAX_GROUP_SIZE = 50;
export const MAX_GROUPS = 100;
export const MAX_GROUP_NAME_LENGTH = 60;
/** People reached by one send, counting each group's members. */
export const MAX_RECIPIENTS = 200;
export const MAX_TITLE_LENGTH = 200;
export const MAX_REPORT_LENGTH = 1000;
/** Older items stay on the server, and move up as newer ones are cleared. */
export const INBOX_WINDOW = 200;
/** Links that wait for a sign-up, and codes that wait for a connection. The newest are kept. */
export const MAX_KEPT = 50;
