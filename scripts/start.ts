// Builds what is stale, then serves. Arguments go to the server's command line.
await import('./build');
await import('../backend/cli');

export {};
