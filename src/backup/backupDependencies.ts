import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

export interface BackupDependencies {
  database: Database;
  services: Pick<Services, 'clock' | 'files'>;
}
