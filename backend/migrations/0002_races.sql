CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"run_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"total_ms" integer,
	"manual" boolean NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"body" json NOT NULL,
	"bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"run_id" uuid NOT NULL,
	"allows_manual" boolean NOT NULL,
	"user_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"total_ms" integer NOT NULL,
	"manual" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "leaderboard_entries_run_id_allows_manual_user_id_pk" PRIMARY KEY("run_id","allows_manual","user_id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"visibility" text NOT NULL,
	"stops" jsonb NOT NULL,
	"distance_m" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"locked" boolean DEFAULT false NOT NULL,
	"start_lat" double precision,
	"start_lon" double precision,
	"station_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_run_id_user_id_index" ON "attempts" USING btree ("run_id","user_id");--> statement-breakpoint
CREATE INDEX "attempts_user_id_id_index" ON "attempts" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "leaderboard_order" ON "leaderboard_entries" USING btree ("run_id","allows_manual","total_ms","user_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_user_id_index" ON "leaderboard_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_attempt_id_index" ON "leaderboard_entries" USING btree ("attempt_id");--> statement-breakpoint
CREATE INDEX "runs_owner_id_created_at_index" ON "runs" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "runs_start_lat_start_lon_index" ON "runs" USING btree ("start_lat","start_lon");--> statement-breakpoint
CREATE INDEX "runs_station_ids_index" ON "runs" USING gin ("station_ids");--> statement-breakpoint
CREATE INDEX "runs_deleted" ON "runs" USING btree ("deleted_at") WHERE deleted_at is not null;