/** What the two native health modules hold. The libraries' own JavaScript runs on top of these. */
export const health = {
  records: [] as { id: string; start: string; end: string }[],
  granted: false,
  willGrant: true,
  failNextWrite: false,
};

function requireAccess(): void {
  if (!health.granted) throw new Error('Not authorized');
}

function drop(id?: string): void {
  requireAccess();
  health.records = health.records.filter((record) => id !== undefined && record.id !== id);
}

function add(id: string, start: string, end: string): void {
  requireAccess();
  const fails = health.failNextWrite;
  health.failNextWrite = false;
  if (fails) throw new Error('The store is busy');
  health.records.push({ id, start, end });
}

let hasClient = false;
const versions = new Map<string, number>();

export const healthConnect = {
  getSdkStatus: async () => 3,
  initialize: async () => (hasClient = true),
  requestPermission: async () => (health.granted = health.willGrant),
  async getGrantedPermissions() {
    if (!hasClient) throw new Error('Health Connect client is not initialized');
    return health.granted ? [{ accessType: 'write', recordType: 'ExerciseSession' }] : [];
  },
  async insertRecords([record]: [
    {
      startTime: string;
      endTime: string;
      metadata: { clientRecordId: string; clientRecordVersion?: number };
    },
  ]) {
    if (record.startTime >= record.endTime) throw new Error('startTime must be before endTime');
    const { clientRecordId: id, clientRecordVersion: version = 0 } = record.metadata;
    if (health.records.some((held) => held.id === id) && version <= versions.get(id)!) return;
    drop(id);
    add(id, record.startTime, record.endTime);
    versions.set(id, version);
  },
  deleteRecordsByUuids: async (_type: string, _ids: string[], clientIds: string[]) => clientIds.forEach(drop),
  deleteRecordsByTimeRange: async () => drop(),
};

const healthKitCalls: Record<string, unknown> = {
  isHealthDataAvailable: () => true,
  authorizationStatusFor: () => (health.granted ? 2 : 1),
  // HealthKit says only that the sheet was shown, not what was chosen.
  requestAuthorization: async () => {
    health.granted = health.willGrant;
    return true;
  },
  currentAppSource: () => ({}),
  saveWorkoutSample: async (
    _type: number,
    _samples: [],
    start: Date,
    end: Date,
    _totals: unknown,
    metadata: { HKExternalUUID: string },
  ) => add(metadata.HKExternalUUID, start.toISOString(), end.toISOString()),
  deleteObjects: async (_type: string, filter: { metadata?: { value: string } }) =>
    drop(filter.metadata?.value),
};

export const healthKit = new Proxy(healthKitCalls, {
  get: (calls, name: string) => calls[name] ?? (() => undefined),
});
