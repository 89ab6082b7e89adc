// Browsers already have every global that the app needs.
export {};
