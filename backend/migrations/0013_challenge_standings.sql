ALTER TABLE "challenge_entries" ADD COLUMN "total_ms" integer;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD COLUMN "manual" boolean;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD COLUMN "final_rank" integer;--> statement-breakpoint
ALTER TABLE "challenges" ADD COLUMN "provisional" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "challenges_provisional" ON "challenges" USING btree ("ends_at") WHERE provisional;--> statement-breakpoint
UPDATE "challenge_entries" entry SET "total_ms" = attempt."total_ms", "manual" = attempt."manual"
FROM "attempts" attempt WHERE attempt."id" = entry."attempt_id";--> statement-breakpoint
-- A winner who has since deleted the result, or the account, keeps first place.
UPDATE "challenge_entries" entry SET "final_rank" = ranked."rank"
FROM (
	SELECT "challenge_id", "user_id",
		rank() OVER (PARTITION BY "challenge_id" ORDER BY "user_id" = "winner_id" DESC, "total_ms")
			+ ("winner_id" IS NULL AND NOT "draw")::int AS "rank"
	FROM "challenge_entries" JOIN "challenges" ON "id" = "challenge_id"
	WHERE "state" = 'completed' AND ("total_ms" IS NOT NULL OR "user_id" = "winner_id")
) ranked
WHERE (ranked."challenge_id", ranked."user_id") = (entry."challenge_id", entry."user_id");
