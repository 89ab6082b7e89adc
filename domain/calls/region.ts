/** Where the functions run and the app looks for them. Keep it beside the database. */
export const FUNCTIONS_REGION = 'us-central1';
