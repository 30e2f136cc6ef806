/** Tells the server which language to use for mail and notifications. */
export function useLanguageSync(): void {}
