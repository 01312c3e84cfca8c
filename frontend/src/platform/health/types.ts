export interface HealthSession {
  /** The workout's id. Writing it again replaces the record rather than adding one. */
  id: string;
  title: string;
  start: Date;
  end: Date;
  isRace: boolean;
}

/** Write-only access to the phone's health store. */
export interface HealthStore {
  isAvailable(): Promise<boolean>;
  mayWrite(): Promise<boolean>;
  askToWrite(): Promise<void>;
  write(session: HealthSession): Promise<void>;
  remove(id: string): Promise<void>;
  /** Everything that this app wrote. */
  removeAll(): Promise<void>;
}
