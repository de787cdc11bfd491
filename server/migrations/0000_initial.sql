CREATE TYPE "public"."plan" AS ENUM('annual', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."subscription_state" AS ENUM('active', 'grace', 'pending', 'held', 'expired', 'refunded', 'replaced');--> statement-breakpoint
CREATE TYPE "public"."equipment" AS ENUM('barbell', 'dumbbell', 'cable', 'machine', 'smith', 'bodyweight', 'kettlebell', 'band', 'other');--> statement-breakpoint
CREATE TYPE "public"."load_type" AS ENUM('weighted', 'bodyweight', 'assisted');--> statement-breakpoint
CREATE TYPE "public"."muscle" AS ENUM('chest', 'back', 'shoulders', 'biceps', 'triceps', 'quads', 'hamstrings', 'glutes', 'calves', 'core', 'forearms');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."report_kind" AS ENUM('post', 'comment', 'message', 'person');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('harassment', 'sexual', 'violence', 'spam', 'impersonation', 'other');--> statement-breakpoint
CREATE TYPE "public"."record_kind" AS ENUM('max_weight', 'est_1rm', 'max_reps');--> statement-breakpoint
CREATE TYPE "public"."rivalry_member_status" AS ENUM('invited', 'joined', 'left');--> statement-breakpoint
CREATE TYPE "public"."rivalry_metric" AS ENUM('sessions', 'volume', 'muscle');--> statement-breakpoint
CREATE TYPE "public"."rivalry_state" AS ENUM('pending', 'active', 'ended', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."unit" AS ENUM('kg', 'lb');--> statement-breakpoint
CREATE TYPE "public"."set_label" AS ENUM('warmup', 'drop', 'failure');--> statement-breakpoint
CREATE TYPE "public"."workout_state" AS ENUM('live', 'finished', 'discarded');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" "store" NOT NULL,
	"key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" "plan" NOT NULL,
	"state" "subscription_state" NOT NULL,
	"renews" boolean NOT NULL,
	"is_test" boolean NOT NULL,
	"premium_until" timestamp with time zone,
	"check_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_key_pk" PRIMARY KEY("store","key")
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"emoji" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "cheers_for_someone_else" CHECK ("cheers"."from_user_id" <> "cheers"."to_user_id")
);
--> statement-breakpoint
CREATE TABLE "exercise_settings" (
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"note" text NOT NULL,
	"rest_seconds" integer,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "exercise_settings_user_id_exercise_id_pk" PRIMARY KEY("user_id","exercise_id"),
	CONSTRAINT "exercise_settings_note_length" CHECK (char_length("exercise_settings"."note") between 0 and 2000),
	CONSTRAINT "exercise_settings_rest_range" CHECK ("exercise_settings"."rest_seconds" between 0 and 900)
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"owner_id" uuid NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"primary_muscle" "muscle" NOT NULL,
	"secondary_muscles" "muscle"[] NOT NULL,
	"equipment" "equipment" NOT NULL,
	"load_type" "load_type" NOT NULL,
	"history_only" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "exercises_owner_id_id_pk" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "exercises_name_length" CHECK (char_length("exercises"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_of_two_people" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "friendship_status" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"accepted_at" timestamp with time zone,
	CONSTRAINT "friendships_of_two_people" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id"),
	CONSTRAINT "friendships_dated_when_accepted" CHECK (("friendships"."status" = 'accepted') = ("friendships"."accepted_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"aspect" double precision NOT NULL,
	"held_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reporter_id" uuid NOT NULL,
	"kind" "report_kind" NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"words" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "reports_once_each" UNIQUE("reporter_id","kind","target_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "comments_body_length" CHECK (char_length("comments"."body") between 1 and 300)
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"image_key" uuid NOT NULL,
	"caption" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "posts_position_unique" UNIQUE("position"),
	CONSTRAINT "posts_image_key_unique" UNIQUE("image_key"),
	CONSTRAINT "posts_caption_length" CHECK (char_length("posts"."caption") between 0 and 200)
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"workout_id" uuid NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"doing" jsonb NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	"announced" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "personal_records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" "record_kind" NOT NULL,
	"exercise_id" text NOT NULL,
	"value_kg" numeric(18, 6),
	"weight_kg" numeric(18, 6) NOT NULL,
	"reps" integer NOT NULL,
	"set_entry_id" uuid NOT NULL,
	"workout_id" uuid NOT NULL,
	"achieved_at" timestamp with time zone NOT NULL,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "personal_records_user_id_id_kind_pk" PRIMARY KEY("user_id","id","kind"),
	CONSTRAINT "personal_records_reps_range" CHECK ("personal_records"."reps" between 1 and 100),
	CONSTRAINT "personal_records_weight_range" CHECK ("personal_records"."weight_kg" between 0 and 1000)
);
--> statement-breakpoint
CREATE TABLE "rivalries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid,
	"metric" "rivalry_metric" NOT NULL,
	"muscle" "muscle",
	"state" "rivalry_state" DEFAULT 'pending' NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "rivalries_muscle_with_its_metric" CHECK (("rivalries"."metric" = 'muscle') = ("rivalries"."muscle" is not null)),
	CONSTRAINT "rivalries_end_after_start" CHECK ("rivalries"."start_at" < "rivalries"."end_at")
);
--> statement-breakpoint
CREATE TABLE "rivalry_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rivalry_id" uuid NOT NULL,
	"user_id" uuid,
	"status" "rivalry_member_status" NOT NULL,
	"score" numeric(18, 6) DEFAULT 0 NOT NULL,
	"final_rank" integer,
	"read_position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "rivalry_members_once" UNIQUE("rivalry_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rivalry_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"rivalry_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"body" text,
	"workout_id" uuid,
	"margin_before" numeric(18, 6) DEFAULT 0 NOT NULL,
	"gain" numeric(18, 6) DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rivalry_messages_in_order" UNIQUE("rivalry_id","position"),
	CONSTRAINT "rivalry_messages_one_card" UNIQUE("workout_id","rivalry_id"),
	CONSTRAINT "rivalry_messages_text_or_card" CHECK (num_nonnulls("rivalry_messages"."body", "rivalry_messages"."workout_id") = 1),
	CONSTRAINT "rivalry_messages_body_length" CHECK (char_length("rivalry_messages"."body") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "split_days" (
	"user_id" uuid NOT NULL,
	"split_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order" integer NOT NULL,
	"name" text NOT NULL,
	"weekday" integer NOT NULL,
	"exercise_ids" text[] NOT NULL,
	CONSTRAINT "split_days_user_id_split_id_weekday_pk" PRIMARY KEY("user_id","split_id","weekday"),
	CONSTRAINT "split_days_name_length" CHECK (char_length("split_days"."name") between 1 and 40),
	CONSTRAINT "split_days_weekday_range" CHECK ("split_days"."weekday" between 0 and 6)
);
--> statement-breakpoint
CREATE TABLE "splits" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"weeks" integer NOT NULL,
	"start_date" date,
	"time_of_day" integer NOT NULL,
	"calendar_device_id" uuid,
	"deleted_at" timestamp with time zone,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "splits_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "splits_name_length" CHECK (char_length("splits"."name") between 1 and 40),
	CONSTRAINT "splits_weeks_range" CHECK ("splits"."weeks" between 1 and 8)
);
--> statement-breakpoint
CREATE TABLE "sync_receipts" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sync_receipts_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_hash" text NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"unit" "unit" NOT NULL,
	"body_weight_kg" numeric(18, 6),
	"time_zone" text NOT NULL,
	"findable_by_contacts" boolean DEFAULT true NOT NULL,
	"preferences" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"last_stamp" bigint DEFAULT 0 NOT NULL,
	"premium_until" timestamp with time zone,
	"suspended_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_hash_unique" UNIQUE("email_hash"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_handle_form" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$'),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 1 and 40),
	CONSTRAINT "users_body_weight_range" CHECK ("users"."body_weight_kg" between 20 and 500),
	CONSTRAINT "users_xp_not_negative" CHECK ("users"."xp" >= 0)
);
--> statement-breakpoint
CREATE TABLE "deleted_workouts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "deleted_workouts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "set_entries" (
	"workout_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"block" integer NOT NULL,
	"order" integer NOT NULL,
	"superset" integer,
	"reps" integer NOT NULL,
	"weight_kg" numeric(18, 6) NOT NULL,
	"assist_kg" numeric(18, 6),
	"typed_in" "unit" NOT NULL,
	"completed_at" timestamp with time zone,
	"counted_at" timestamp with time zone,
	"is_pr" boolean DEFAULT false NOT NULL,
	"label" "set_label",
	"rpe" double precision,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "set_entries_workout_id_id_pk" PRIMARY KEY("workout_id","id"),
	CONSTRAINT "set_entries_reps_range" CHECK ("set_entries"."reps" between 1 and 100),
	CONSTRAINT "set_entries_weight_range" CHECK ("set_entries"."weight_kg" between 0 and 1000),
	CONSTRAINT "set_entries_assist_range" CHECK ("set_entries"."assist_kg" between 0 and 1000),
	CONSTRAINT "set_entries_assisted_has_no_weight" CHECK ("set_entries"."assist_kg" is null or "set_entries"."weight_kg" = 0),
	CONSTRAINT "set_entries_rpe_range" CHECK ("set_entries"."rpe" between 0 and 10),
	CONSTRAINT "set_entries_note_length" CHECK (char_length("set_entries"."note") between 0 and 2000)
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"day" date NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"counted_started_at" timestamp with time zone NOT NULL,
	"counted_ended_at" timestamp with time zone,
	"state" "workout_state" NOT NULL,
	"provisional" boolean DEFAULT false NOT NULL,
	"split_day_id" uuid,
	"imported" boolean DEFAULT false NOT NULL,
	"volume_kg" numeric(18, 6) DEFAULT 0 NOT NULL,
	"set_count" integer DEFAULT 0 NOT NULL,
	"pr_count" integer DEFAULT 0 NOT NULL,
	"xp_earned" integer DEFAULT 0 NOT NULL,
	"stamp" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "workouts_name_length" CHECK (char_length("workouts"."name") between 0 and 80),
	CONSTRAINT "workouts_note_length" CHECK (char_length("workouts"."note") between 0 and 2000),
	CONSTRAINT "workouts_xp_when_earned" CHECK ("workouts"."xp_earned" = 0 or ("workouts"."xp_earned" > 0 and "workouts"."state" = 'finished' and not "workouts"."imported"))
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_settings" ADD CONSTRAINT "exercise_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_image_key_photos_key_fk" FOREIGN KEY ("image_key") REFERENCES "public"."photos"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalries" ADD CONSTRAINT "rivalries_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalry_members" ADD CONSTRAINT "rivalry_members_rivalry_id_rivalries_id_fk" FOREIGN KEY ("rivalry_id") REFERENCES "public"."rivalries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalry_members" ADD CONSTRAINT "rivalry_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalry_messages" ADD CONSTRAINT "rivalry_messages_rivalry_id_rivalries_id_fk" FOREIGN KEY ("rivalry_id") REFERENCES "public"."rivalries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalry_messages" ADD CONSTRAINT "rivalry_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rivalry_messages" ADD CONSTRAINT "rivalry_messages_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "split_days" ADD CONSTRAINT "split_days_user_id_split_id_splits_user_id_id_fk" FOREIGN KEY ("user_id","split_id") REFERENCES "public"."splits"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "splits" ADD CONSTRAINT "splits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_receipts" ADD CONSTRAINT "sync_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_workouts" ADD CONSTRAINT "deleted_workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_entries" ADD CONSTRAINT "set_entries_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_email" ON "sessions" USING btree ("email");--> statement-breakpoint
CREATE INDEX "subscriptions_user" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_due" ON "subscriptions" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "cheers_by_workout" ON "cheers" USING btree ("to_user_id","workout_id");--> statement-breakpoint
CREATE INDEX "cheers_by_sender" ON "cheers" USING btree ("from_user_id","created_at");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_by_requester" ON "friendships" USING btree ("requester_id","status","addressee_id");--> statement-breakpoint
CREATE INDEX "friendships_by_addressee" ON "friendships" USING btree ("addressee_id","status","requester_id");--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reports_by_author" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "comments_by_post" ON "comments" USING btree ("post_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_by_user" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "likes_by_user" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_by_author" ON "posts" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "posts_by_workout" ON "posts" USING btree ("workout_id");--> statement-breakpoint
CREATE INDEX "personal_records_by_stamp" ON "personal_records" USING btree ("user_id","stamp");--> statement-breakpoint
CREATE INDEX "personal_records_by_workout" ON "personal_records" USING btree ("workout_id");--> statement-breakpoint
CREATE INDEX "rivalries_by_creator" ON "rivalries" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "rivalries_pending" ON "rivalries" USING btree ("start_at") WHERE "rivalries"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "rivalries_active" ON "rivalries" USING btree ("end_at") WHERE "rivalries"."state" = 'active';--> statement-breakpoint
CREATE INDEX "rivalry_members_by_user" ON "rivalry_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rivalry_messages_by_author" ON "rivalry_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sync_receipts_by_age" ON "sync_receipts" USING btree ("applied_at");--> statement-breakpoint
CREATE INDEX "users_by_handle_prefix" ON "users" USING btree ("handle" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "deleted_workouts_by_stamp" ON "deleted_workouts" USING btree ("user_id","stamp");--> statement-breakpoint
CREATE INDEX "workouts_by_stamp" ON "workouts" USING btree ("user_id","stamp");--> statement-breakpoint
CREATE INDEX "workouts_history" ON "workouts" USING btree ("user_id","started_at","id") WHERE "workouts"."state" = 'finished';--> statement-breakpoint
CREATE INDEX "workouts_by_counted_start" ON "workouts" USING btree ("user_id","counted_started_at","xp_earned");--> statement-breakpoint
CREATE INDEX "workouts_live" ON "workouts" USING btree ("user_id") WHERE "workouts"."state" = 'live';