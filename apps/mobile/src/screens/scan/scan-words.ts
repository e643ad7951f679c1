export const SCAN_TITLE = 'Scan your cube';
export const BY_HAND = 'Enter by hand';
