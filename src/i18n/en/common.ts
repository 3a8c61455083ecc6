export const common = { appName: 'Privacy Filter' };
export const patterns = {};
