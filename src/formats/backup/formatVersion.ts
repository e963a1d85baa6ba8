export const BACKUP_FORMAT_VERSION = 1;
