DROP TABLE "backup_totals" CASCADE;--> statement-breakpoint
DROP TABLE "workout_backups" CASCADE;--> statement-breakpoint
DROP TABLE "race_deletions" CASCADE;