CREATE TABLE "sync_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_writes" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"mark" uuid NOT NULL,
	CONSTRAINT "sync_writes_user_id_revision_pk" PRIMARY KEY("user_id","revision")
);
--> statement-breakpoint
CREATE TABLE "synced_records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"format" integer NOT NULL,
	"data" json,
	"edits" json NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"bytes" integer NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "synced_records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "sync_totals" ADD CONSTRAINT "sync_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_writes" ADD CONSTRAINT "sync_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_records" ADD CONSTRAINT "synced_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "synced_records_user_id_revision_index" ON "synced_records" USING btree ("user_id","revision");--> statement-breakpoint
-- Workouts keep their revisions, so that a kept `after` of GET /workouts still holds.
INSERT INTO "synced_records" ("user_id", "kind", "id", "format", "data", "edits", "bytes", "revision")
SELECT "user_id", 'workouts', "id"::text, 1, "workout"::json,
	CASE WHEN "workout" IS NULL THEN '{"":1}' ELSE '{}' END::json, "bytes", "revision"
FROM "workout_backups";--> statement-breakpoint
-- The content of runs and attempts stays in their own tables.
INSERT INTO "synced_records" ("user_id", "kind", "id", "format", "data", "edits", "bytes", "revision")
SELECT "user_id", "kind", "id"::text, 1, CASE WHEN "is_live" THEN '{}'::json END,
	CASE WHEN "is_live" THEN '{}' ELSE '{"":1}' END::json, "race"."bytes",
	coalesce("backup_totals"."revision", 0) + row_number() OVER (PARTITION BY "user_id" ORDER BY "kind" DESC, "id")
FROM (
	SELECT "owner_id" AS "user_id", 'runs' AS "kind", "id", "deleted_at" IS NULL AS "is_live", length("stops"::text) AS "bytes" FROM "runs"
	UNION ALL
	SELECT "user_id", 'attempts', "id", true, "bytes" FROM "attempts"
	UNION ALL
	SELECT "user_id", 'attempts', "id", false, 0 FROM "race_deletions" "deletion"
	WHERE NOT EXISTS (SELECT FROM "runs" WHERE "id" = "deletion"."id" AND "owner_id" = "deletion"."user_id" AND "deleted_at" IS NOT NULL)
		AND NOT EXISTS (SELECT FROM "attempts" WHERE "id" = "deletion"."id" AND "user_id" = "deletion"."user_id")
) "race" LEFT JOIN "backup_totals" USING ("user_id");--> statement-breakpoint
INSERT INTO "sync_totals" ("user_id", "revision", "bytes")
SELECT "user_id", max("revision"), coalesce(sum("bytes") FILTER (WHERE "kind" = 'workouts'), 0)
FROM "synced_records" GROUP BY "user_id";--> statement-breakpoint
INSERT INTO "sync_writes" ("user_id", "revision", "mark") SELECT "user_id", "revision", gen_random_uuid() FROM "sync_totals";
