CREATE TYPE "public"."role" AS ENUM('talent', 'recruiter', 'admin');--> statement-breakpoint
CREATE TYPE "public"."entry_action" AS ENUM('created', 'changed', 'submitted', 'recalled', 'approved', 'rejected', 'undone');--> statement-breakpoint
CREATE TYPE "public"."entry_status" AS ENUM('draft', 'submitted', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('travel', 'meals', 'lodging', 'equipment', 'other');--> statement-breakpoint
CREATE TYPE "public"."rsvp_answer" AS ENUM('going', 'maybe', 'no');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('draft', 'open', 'filled', 'closed');--> statement-breakpoint
CREATE TYPE "public"."notice_channel" AS ENUM('alert', 'email');--> statement-breakpoint
CREATE TYPE "public"."notice_topic" AS ENUM('jobs', 'pools', 'assignments', 'entries', 'events', 'news', 'messages', 'account');--> statement-breakpoint
CREATE TYPE "public"."stage" AS ENUM('sourced', 'interested', 'shortlisted', 'offered', 'hired', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'requested', 'member', 'removed');--> statement-breakpoint
CREATE TYPE "public"."employment_status" AS ENUM('employed', 'unemployed', 'contracting', 'student');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"user_agent" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "users_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"email" text,
	"role" "role",
	"company_id" uuid,
	"display_name" text DEFAULT '' NOT NULL,
	"name_key" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"city_key" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_seq_unique" UNIQUE("seq"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "only_staff_have_a_company" CHECK ((company_id is not null) = coalesce(role <> 'talent', false))
);
--> statement-breakpoint
CREATE TABLE "substitutes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"substitute_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "substitute_dates_in_order" CHECK (start_date <= end_date),
	CONSTRAINT "substitute_is_another" CHECK (approver_id <> substitute_id)
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"hourly_rate" numeric NOT NULL,
	"rates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"overtime" jsonb,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "assignments_talent_id_job_id_unique" UNIQUE("talent_id","job_id"),
	CONSTRAINT "dates_in_order" CHECK (start_date <= end_date)
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"logo_url" text,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"week_starts_on" smallint DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_email_company_id_unique" UNIQUE("email","company_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_entries" (
	"entered_by" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"assignment_id" uuid NOT NULL,
	"entry" jsonb NOT NULL,
	CONSTRAINT "deleted_entries_entered_by_client_id_kind_pk" PRIMARY KEY("entered_by","client_id","kind")
);
--> statement-breakpoint
CREATE TABLE "entry_history" (
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "entry_history_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"time_entry_id" uuid,
	"expense_id" uuid,
	"action" "entry_action" NOT NULL,
	"actor_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"detail" text,
	"changes" jsonb,
	CONSTRAINT "about_one_entry" CHECK (num_nonnulls(time_entry_id, expense_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"assignment_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"entered_by" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" "entry_status" DEFAULT 'draft' NOT NULL,
	"reject_reason" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"submitted_at" timestamp with time zone,
	"decided_at" timestamp with time zone,
	"decided_by" uuid,
	"pay_run_id" uuid,
	"spent_on" date NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"category" "expense_category" NOT NULL,
	"receipt_url" text,
	CONSTRAINT "expenses_entered_by_client_id_unique" UNIQUE("entered_by","client_id"),
	CONSTRAINT "paid_only_if_approved" CHECK (pay_run_id is null or status = 'approved'),
	CONSTRAINT "amount_in_range" CHECK (amount > 0 and amount <= 100000)
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"assignment_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"entered_by" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" "entry_status" DEFAULT 'draft' NOT NULL,
	"reject_reason" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"submitted_at" timestamp with time zone,
	"decided_at" timestamp with time zone,
	"decided_by" uuid,
	"pay_run_id" uuid,
	"work_date" date NOT NULL,
	"hours" numeric(4, 2) NOT NULL,
	CONSTRAINT "time_entries_entered_by_client_id_unique" UNIQUE("entered_by","client_id"),
	CONSTRAINT "paid_only_if_approved" CHECK (pay_run_id is null or status = 'approved'),
	CONSTRAINT "hours_in_a_day" CHECK (hours > 0 and hours <= 24)
);
--> statement-breakpoint
CREATE TABLE "weeks_not_worked" (
	"assignment_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	CONSTRAINT "weeks_not_worked_assignment_id_week_start_pk" PRIMARY KEY("assignment_id","week_start")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"pool_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date NOT NULL,
	"venue" text NOT NULL,
	"city" text NOT NULL,
	"city_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" smallint NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"cancelled_at" timestamp with time zone,
	CONSTRAINT "ends_after_start" CHECK (ends_at > starts_at),
	CONSTRAINT "radius_in_range" CHECK (radius_km between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "rsvps" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" "rsvp_answer" NOT NULL,
	"answered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rsvps_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"url" text PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_pools" (
	"job_id" uuid NOT NULL,
	"pool_id" uuid NOT NULL,
	CONSTRAINT "job_pools_job_id_pool_id_pk" PRIMARY KEY("job_id","pool_id")
);
--> statement-breakpoint
CREATE TABLE "job_skills" (
	"job_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"min_level" smallint NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "job_skills_job_id_name_key_pk" PRIMARY KEY("job_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"city" text NOT NULL,
	"city_key" text NOT NULL,
	"remote" boolean NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"openings" integer NOT NULL,
	"filled" integer DEFAULT 0 NOT NULL,
	"status" "job_status" DEFAULT 'draft' NOT NULL,
	"skills" json NOT NULL,
	"needs" text[] NOT NULL,
	"search_key" text NOT NULL,
	"contact_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"published_at" timestamp with time zone,
	CONSTRAINT "filled_within_openings" CHECK (openings >= 1 and filled between 0 and openings)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "messages_thread_id_seq_unique" UNIQUE("thread_id","seq"),
	CONSTRAINT "messages_sender_id_client_id_thread_id_unique" UNIQUE("sender_id","client_id","thread_id")
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"active_at" timestamp with time zone,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_ids" uuid[] NOT NULL,
	"started_by" uuid NOT NULL,
	"company_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "threads_member_ids_unique" UNIQUE("member_ids"),
	CONSTRAINT "two_members_in_order" CHECK (cardinality(member_ids) = 2 and member_ids[1] < member_ids[2])
);
--> statement-breakpoint
CREATE TABLE "news_pools" (
	"post_id" uuid NOT NULL,
	"pool_id" uuid NOT NULL,
	CONSTRAINT "news_pools_post_id_pool_id_pk" PRIMARY KEY("post_id","pool_id")
);
--> statement-breakpoint
CREATE TABLE "news_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"image_url" text,
	"pinned" boolean DEFAULT false NOT NULL,
	"reached" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"published_at" timestamp with time zone,
	"listed_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "drafts_are_not_pinned" CHECK (published_at is not null or not pinned)
);
--> statement-breakpoint
CREATE TABLE "news_reads" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "news_reads_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "muted_topics" (
	"user_id" uuid NOT NULL,
	"topic" "notice_topic" NOT NULL,
	"channel" "notice_channel" NOT NULL,
	CONSTRAINT "muted_topics_user_id_topic_channel_pk" PRIMARY KEY("user_id","topic","channel")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"batch" uuid NOT NULL,
	"topic" "notice_topic" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"needs_action" boolean DEFAULT false NOT NULL,
	"once" text,
	"about_user_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp with time zone,
	"mailed_at" timestamp with time zone,
	CONSTRAINT "notices_user_id_seq_pk" PRIMARY KEY("user_id","seq")
);
--> statement-breakpoint
CREATE TABLE "phones" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"number" text,
	"code_hash" text,
	"code_expires_at" timestamp with time zone NOT NULL,
	"tries" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_balances" (
	"assignment_id" uuid PRIMARY KEY NOT NULL,
	"terms" jsonb NOT NULL,
	"bands" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_run_lines" (
	"pay_run_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"assignment_id" uuid NOT NULL,
	"figures" jsonb NOT NULL,
	CONSTRAINT "pay_run_lines_pay_run_id_number_pk" PRIMARY KEY("pay_run_id","number")
);
--> statement-breakpoint
CREATE TABLE "pay_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"through" date NOT NULL,
	"closed_at" timestamp with time zone NOT NULL,
	"closed_by" uuid NOT NULL,
	"people" integer NOT NULL,
	"totals" jsonb NOT NULL,
	CONSTRAINT "pay_runs_company_id_number_unique" UNIQUE("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "pipeline_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"talent_id" uuid NOT NULL,
	"stage" "stage" NOT NULL,
	"known_to_talent" boolean DEFAULT false NOT NULL,
	"score_at_hire" smallint,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pipeline_entries_talent_id_job_id_unique" UNIQUE("talent_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "pipeline_moves" (
	"entry_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "pipeline_moves_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_stage" "stage",
	"stage" "stage" NOT NULL,
	"moved_by" uuid NOT NULL,
	"moved_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pipeline_moves_entry_id_seq_pk" PRIMARY KEY("entry_id","seq")
);
--> statement-breakpoint
CREATE TABLE "pipeline_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "pool_members" (
	"pool_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "member_status" NOT NULL,
	"was_removed" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pool_members_user_id_pool_id_pk" PRIMARY KEY("user_id","pool_id")
);
--> statement-breakpoint
CREATE TABLE "pools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"city_key" text NOT NULL,
	"is_open" boolean NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"issuer" text NOT NULL,
	"expires_on" date,
	"file_url" text
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"employment_status" "employment_status" NOT NULL,
	"headline" text DEFAULT '' NOT NULL,
	"available_from" date,
	"hours_per_week" smallint NOT NULL,
	"remote_ok" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "skills" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"level" smallint NOT NULL,
	CONSTRAINT "skills_user_id_name_key_pk" PRIMARY KEY("user_id","name_key"),
	CONSTRAINT "level_in_range" CHECK (level between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "search_backlog" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "search_backlog_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_people" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"seq" integer NOT NULL,
	"terms" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_postings" (
	"term" text collate "C" NOT NULL,
	"block" integer NOT NULL,
	"bits" bit(32768) NOT NULL,
	"people" integer GENERATED ALWAYS AS (bit_count(bits)) STORED,
	CONSTRAINT "search_postings_term_block_pk" PRIMARY KEY("term","block")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutes" ADD CONSTRAINT "substitutes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutes" ADD CONSTRAINT "substitutes_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitutes" ADD CONSTRAINT "substitutes_substitute_id_users_id_fk" FOREIGN KEY ("substitute_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_talent_id_users_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_logo_url_files_url_fk" FOREIGN KEY ("logo_url") REFERENCES "public"."files"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_entries" ADD CONSTRAINT "deleted_entries_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_entries" ADD CONSTRAINT "deleted_entries_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_history" ADD CONSTRAINT "entry_history_time_entry_id_time_entries_id_fk" FOREIGN KEY ("time_entry_id") REFERENCES "public"."time_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_history" ADD CONSTRAINT "entry_history_expense_id_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."expenses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_receipt_url_files_url_fk" FOREIGN KEY ("receipt_url") REFERENCES "public"."files"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weeks_not_worked" ADD CONSTRAINT "weeks_not_worked_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_pool_id_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rsvps" ADD CONSTRAINT "rsvps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_pools" ADD CONSTRAINT "job_pools_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_pools" ADD CONSTRAINT "job_pools_pool_id_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_skills" ADD CONSTRAINT "job_skills_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_contact_id_users_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_started_by_users_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_pools" ADD CONSTRAINT "news_pools_post_id_news_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."news_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_pools" ADD CONSTRAINT "news_pools_pool_id_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_posts" ADD CONSTRAINT "news_posts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_posts" ADD CONSTRAINT "news_posts_image_url_files_url_fk" FOREIGN KEY ("image_url") REFERENCES "public"."files"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_reads" ADD CONSTRAINT "news_reads_post_id_news_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."news_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_reads" ADD CONSTRAINT "news_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_topics" ADD CONSTRAINT "muted_topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_balances" ADD CONSTRAINT "pay_balances_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_run_lines" ADD CONSTRAINT "pay_run_lines_pay_run_id_pay_runs_id_fk" FOREIGN KEY ("pay_run_id") REFERENCES "public"."pay_runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_run_lines" ADD CONSTRAINT "pay_run_lines_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD CONSTRAINT "pay_runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_runs" ADD CONSTRAINT "pay_runs_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline_entries" ADD CONSTRAINT "pipeline_entries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline_entries" ADD CONSTRAINT "pipeline_entries_talent_id_users_id_fk" FOREIGN KEY ("talent_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline_moves" ADD CONSTRAINT "pipeline_moves_entry_id_pipeline_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."pipeline_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline_moves" ADD CONSTRAINT "pipeline_moves_moved_by_users_id_fk" FOREIGN KEY ("moved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline_notes" ADD CONSTRAINT "pipeline_notes_entry_id_pipeline_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."pipeline_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pipeline_notes" ADD CONSTRAINT "pipeline_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_members" ADD CONSTRAINT "pool_members_pool_id_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pool_members" ADD CONSTRAINT "pool_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pools" ADD CONSTRAINT "pools_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_file_url_files_url_fk" FOREIGN KEY ("file_url") REFERENCES "public"."files"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skills" ADD CONSTRAINT "skills_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id") WHERE company_id is not null;--> statement-breakpoint
CREATE INDEX "cities_by_prefix" ON "users" USING btree (city_key collate "C");--> statement-breakpoint
CREATE INDEX "users_name_words_index" ON "users" USING gin (array_to_tsvector(array_remove(regexp_split_to_array(name_key, '[ -]'), '')));--> statement-breakpoint
CREATE INDEX "substitutes_company_id_end_date_index" ON "substitutes" USING btree ("company_id","end_date");--> statement-breakpoint
CREATE INDEX "substitutes_approver_id_index" ON "substitutes" USING btree ("approver_id");--> statement-breakpoint
CREATE INDEX "substitutes_substitute_id_index" ON "substitutes" USING btree ("substitute_id");--> statement-breakpoint
CREATE INDEX "assignments_company_id_end_date_id_index" ON "assignments" USING btree ("company_id","end_date","id");--> statement-breakpoint
CREATE INDEX "assignments_job_id_end_date_id_index" ON "assignments" USING btree ("job_id","end_date","id");--> statement-breakpoint
CREATE INDEX "assignments_approver_id_end_date_id_index" ON "assignments" USING btree ("approver_id","end_date","id");--> statement-breakpoint
CREATE INDEX "assignments_start_date_index" ON "assignments" USING btree ("start_date");--> statement-breakpoint
CREATE INDEX "assignments_time_zone_end_date_index" ON "assignments" USING btree ("time_zone","end_date");--> statement-breakpoint
CREATE INDEX "deleted_entries_assignment_id_index" ON "deleted_entries" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "entry_history_time_entry_id_index" ON "entry_history" USING btree ("time_entry_id") WHERE time_entry_id is not null;--> statement-breakpoint
CREATE INDEX "entry_history_expense_id_index" ON "entry_history" USING btree ("expense_id") WHERE expense_id is not null;--> statement-breakpoint
CREATE INDEX "expenses_assignment_id_spent_on_index" ON "expenses" USING btree ("assignment_id","spent_on");--> statement-breakpoint
CREATE INDEX "expenses_company_id_spent_on_index" ON "expenses" USING btree ("company_id","spent_on");--> statement-breakpoint
CREATE INDEX "expenses_receipt_url_index" ON "expenses" USING btree ("receipt_url") WHERE receipt_url is not null;--> statement-breakpoint
CREATE INDEX "expenses_waiting_index" ON "expenses" USING btree ("company_id","submitted_at","assignment_id","id") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "expenses_unpaid_index" ON "expenses" USING btree ("company_id","decided_at","assignment_id","id") WHERE status = 'approved' and pay_run_id is null;--> statement-breakpoint
CREATE INDEX "time_entries_assignment_id_work_date_index" ON "time_entries" USING btree ("assignment_id","work_date");--> statement-breakpoint
CREATE INDEX "time_entries_company_id_work_date_index" ON "time_entries" USING btree ("company_id","work_date");--> statement-breakpoint
CREATE INDEX "time_entries_waiting_index" ON "time_entries" USING btree ("company_id","submitted_at","assignment_id","id") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "time_entries_unpaid_index" ON "time_entries" USING btree ("company_id","decided_at","assignment_id","id") WHERE status = 'approved' and pay_run_id is null;--> statement-breakpoint
CREATE INDEX "events_pool_id_ends_on_starts_on_index" ON "events" USING btree ("pool_id","ends_on","starts_on");--> statement-breakpoint
CREATE INDEX "events_company_id_index" ON "events" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "rsvps_event_id_answer_answered_at_user_id_index" ON "rsvps" USING btree ("event_id","answer","answered_at","user_id");--> statement-breakpoint
CREATE INDEX "files_uploader_id_index" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "job_pools_pool_id_job_id_index" ON "job_pools" USING btree ("pool_id","job_id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_created_at_id_index" ON "jobs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_status_created_at_id_index" ON "jobs" USING btree ("company_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "open_jobs_by_need" ON "jobs" USING gin ("needs") WITH (fastupdate=false) WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "open_jobs_by_need_count" ON "jobs" USING btree ("company_id",cardinality(needs)) WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "jobs_contact_id_index" ON "jobs" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "thread_members_user_id_active_at_thread_id_index" ON "thread_members" USING btree ("user_id","active_at","thread_id");--> statement-breakpoint
CREATE INDEX "thread_members_unread" ON "thread_members" USING btree ("user_id") WHERE unread_count > 0;--> statement-breakpoint
CREATE INDEX "threads_started_by_created_at_index" ON "threads" USING btree ("started_by","created_at");--> statement-breakpoint
CREATE INDEX "threads_company_id_index" ON "threads" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "news_pools_pool_id_post_id_index" ON "news_pools" USING btree ("pool_id","post_id");--> statement-breakpoint
CREATE INDEX "news_posts_company_id_pinned_listed_at_id_index" ON "news_posts" USING btree ("company_id","pinned","listed_at","id");--> statement-breakpoint
CREATE INDEX "news_posts_image_url_index" ON "news_posts" USING btree ("image_url") WHERE image_url is not null;--> statement-breakpoint
CREATE INDEX "news_reads_post_id_index" ON "news_reads" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "notices_batch_index" ON "notices" USING btree ("batch");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notices_once_user_id_index" ON "notices" USING btree ("once","user_id") WHERE once is not null;--> statement-breakpoint
CREATE INDEX "notices_about_user_id_index" ON "notices" USING btree ("about_user_id") WHERE about_user_id is not null;--> statement-breakpoint
CREATE INDEX "pay_run_lines_assignment_id_index" ON "pay_run_lines" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "pay_runs_closed_by_index" ON "pay_runs" USING btree ("closed_by");--> statement-breakpoint
CREATE INDEX "pipeline_entries_job_id_stage_updated_at_id_index" ON "pipeline_entries" USING btree ("job_id","stage","updated_at","id");--> statement-breakpoint
CREATE INDEX "pipeline_moves_moved_by_index" ON "pipeline_moves" USING btree ("moved_by");--> statement-breakpoint
CREATE INDEX "pipeline_notes_entry_id_created_at_id_index" ON "pipeline_notes" USING btree ("entry_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pipeline_notes_author_id_index" ON "pipeline_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "pool_members_pool_id_status_joined_at_user_id_index" ON "pool_members" USING btree ("pool_id","status","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "pools_company_id_index" ON "pools" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "pools_city_key_index" ON "pools" USING btree ("city_key");--> statement-breakpoint
CREATE INDEX "certifications_user_id_index" ON "certifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "certifications_name_key_index" ON "certifications" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "certifications_file_url_index" ON "certifications" USING btree ("file_url") WHERE file_url is not null;--> statement-breakpoint
CREATE INDEX "skills_name_key_level_user_id_index" ON "skills" USING btree ("name_key","level","user_id");--> statement-breakpoint
CREATE INDEX "skills_by_prefix" ON "skills" USING btree (name_key collate "C");--> statement-breakpoint
CREATE INDEX "search_postings_term_people_index" ON "search_postings" USING btree ("term","people");