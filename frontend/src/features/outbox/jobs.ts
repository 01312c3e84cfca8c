// Every module that calls `defineOutboxJob`, so that items stored before a restart find their job.
import '@/features/account/workoutBackup';
import '@/features/races/jobs';
import '../stations/photos/uploadJob';
