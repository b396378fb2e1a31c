import { OperatorError } from "../operator-error";

/** How one kind of database is copied to a file and back. */
export interface BackupEngine {
  /** The first bytes of every backup that it writes. */
  signature: string;
  backUp(file: string): Promise<void>;
  /** Checks the backup before it changes anything. Returns where the replaced data was kept, if there was any. */
  restore(file: string): Promise<string | undefined>;
}

export const stillRunning = () =>
  new OperatorError("A server is using this database. Stop it first, then run this again.");

export const damagedBackup = (file: string) =>
  new OperatorError(`${file} is damaged or isn't a backup of Local Job Map. Nothing was changed; try another backup.`);
