// Every module that calls `defineOutboxJob`, so that items stored before a restart find their job.
import '@/sync/raceJobs';
import '@/features/stations/photos/uploadJob';
