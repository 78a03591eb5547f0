export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  /** A PostgreSQL URL, `memory`, or nothing for the embedded database in `dataDir`. */
  databaseUrl?: string;
  /** Where people reach this server. Without it, links are relative. */
  publicUrl?: string;
  supportEmail: string;
  rateLimits: boolean;
  logLevel: string;
}
