CREATE TABLE "email_links" (
	"id" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" text NOT NULL,
	"placeholder_id" text,
	"witness_id" text,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"guest_id" text,
	"round_id" text,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"phone_hash" text,
	"owns_phone" boolean DEFAULT false NOT NULL,
	"email" text,
	"password_hash" text,
	"home_club" text DEFAULT '' NOT NULL,
	"handicap" double precision,
	"status" text NOT NULL,
	"created_by" text,
	"created_at" bigint NOT NULL,
	"claimed_by" text,
	"claimed_at" bigint,
	"witness_id" text,
	"claimed_seats" json,
	"needs_invite" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" text PRIMARY KEY NOT NULL,
	"invited_by" text NOT NULL,
	"placeholder_id" text,
	"round_id" text,
	"player_id" text,
	"channel" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"claimed_at" bigint
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"round_id" text NOT NULL,
	"server_id" text NOT NULL,
	"actor_ids" text[] NOT NULL,
	CONSTRAINT "presence_round_id_server_id_pk" PRIMARY KEY("round_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "servers" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "round_changes" (
	"round_id" text NOT NULL,
	"change_id" text NOT NULL,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"error" json,
	"event" json,
	CONSTRAINT "round_changes_round_id_change_id_pk" PRIMARY KEY("round_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "round_users" (
	"round_id" text NOT NULL,
	"user_id" text NOT NULL,
	"is_member" boolean NOT NULL,
	"created_at" bigint NOT NULL,
	"finished_at" bigint,
	CONSTRAINT "round_users_round_id_user_id_pk" PRIMARY KEY("round_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" text PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"status" text NOT NULL,
	"join_code" text,
	"snapshot" json,
	"snapshot_revision" integer NOT NULL,
	CONSTRAINT "rounds_joinCode_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "scan_jobs" (
	"round_id" text NOT NULL,
	"foursome" integer NOT NULL,
	"id" text NOT NULL,
	"rows" json NOT NULL,
	"read_at" bigint NOT NULL,
	CONSTRAINT "scan_jobs_round_id_foursome_id_pk" PRIMARY KEY("round_id","foursome","id")
);
--> statement-breakpoint
CREATE TABLE "frozen_totals" (
	"round_id" text PRIMARY KEY NOT NULL,
	"seats" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_results" (
	"round_id" text NOT NULL,
	"user_id" text NOT NULL,
	"finished_at" bigint NOT NULL,
	"course_name" text NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "user_results_round_id_user_id_pk" PRIMARY KEY("round_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "email_links" ADD CONSTRAINT "email_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_links" ADD CONSTRAINT "email_links_placeholder_id_users_id_fk" FOREIGN KEY ("placeholder_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_links" ADD CONSTRAINT "email_links_witness_id_users_id_fk" FOREIGN KEY ("witness_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_witness_id_users_id_fk" FOREIGN KEY ("witness_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_placeholder_id_users_id_fk" FOREIGN KEY ("placeholder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence" ADD CONSTRAINT "presence_server_id_servers_id_fk" FOREIGN KEY ("server_id") REFERENCES "public"."servers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_users" ADD CONSTRAINT "round_users_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_links_user_id_index" ON "email_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "email_links_placeholder_id_index" ON "email_links" USING btree ("placeholder_id");--> statement-breakpoint
CREATE INDEX "email_links_witness_id_index" ON "email_links" USING btree ("witness_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_round_id_index" ON "sessions" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "users_phone_hash_index" ON "users" USING btree ("phone_hash");--> statement-breakpoint
CREATE INDEX "users_claimed_by_index" ON "users" USING btree ("claimed_by");--> statement-breakpoint
CREATE INDEX "users_witness_id_index" ON "users" USING btree ("witness_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_phone_owner" ON "users" USING btree ("phone_hash") WHERE owns_phone;--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_placeholder" ON "users" USING btree ("created_by","phone_hash");--> statement-breakpoint
CREATE INDEX "invites_invited_by_index" ON "invites" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "invites_placeholder_id_index" ON "invites" USING btree ("placeholder_id");--> statement-breakpoint
CREATE INDEX "presence_server_id_index" ON "presence" USING btree ("server_id");--> statement-breakpoint
CREATE INDEX "round_changes_events" ON "round_changes" USING btree ("round_id","revision") WHERE event is not null;--> statement-breakpoint
CREATE INDEX "round_users_user_id_finished_at_round_id_index" ON "round_users" USING btree ("user_id","finished_at","round_id");--> statement-breakpoint
CREATE INDEX "round_users_user_id_created_at_index" ON "round_users" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "scan_jobs_read_at_index" ON "scan_jobs" USING btree ("read_at");--> statement-breakpoint
CREATE INDEX "user_results_user_id_finished_at_index" ON "user_results" USING btree ("user_id","finished_at");