CREATE TYPE "public"."date_order" AS ENUM('day_first', 'month_first');--> statement-breakpoint
CREATE TYPE "public"."import_status" AS ENUM('preview', 'running', 'done');--> statement-breakpoint
CREATE TYPE "public"."report_outcome" AS ENUM('dismissed', 'removed');--> statement-breakpoint
CREATE TABLE "declined_invitations" (
	"company_id" uuid NOT NULL,
	"address_hash" text NOT NULL,
	CONSTRAINT "declined_invitations_company_id_address_hash_pk" PRIMARY KEY("company_id","address_hash")
);
--> statement-breakpoint
CREATE TABLE "import_rows" (
	"import_id" uuid NOT NULL,
	"line" integer NOT NULL,
	"cells" json NOT NULL,
	"problem" text,
	CONSTRAINT "import_rows_import_id_line_pk" PRIMARY KEY("import_id","line")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"pool_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"status" "import_status" DEFAULT 'preview' NOT NULL,
	"columns" json NOT NULL,
	"date_order" date_order,
	"ambiguous_date" text,
	"uploaded_on" date NOT NULL,
	"row_count" integer NOT NULL,
	"problem_count" integer DEFAULT 0 NOT NULL,
	"added_count" integer DEFAULT 0 NOT NULL,
	"existing_count" integer DEFAULT 0 NOT NULL,
	"last_line" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "invitation_quotas" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"mail_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitees" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"decline_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"is_mail_pending" boolean DEFAULT true NOT NULL,
	CONSTRAINT "invitees_decline_token_unique" UNIQUE("decline_token"),
	CONSTRAINT "invitees_email_company_id_unique" UNIQUE("email","company_id")
);
--> statement-breakpoint
CREATE TABLE "message_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"body" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"outcome" "report_outcome",
	"handled_by" uuid,
	CONSTRAINT "message_reports_message_id_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "data_versions" (
	"company_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"version" text NOT NULL,
	CONSTRAINT "data_versions_company_id_table_name_pk" PRIMARY KEY("company_id","table_name")
);
--> statement-breakpoint
CREATE TABLE "task_leases" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"renewed_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
DROP INDEX "expenses_assignment_id_spent_on_index";--> statement-breakpoint
DROP INDEX "time_entries_assignment_id_work_date_index";--> statement-breakpoint
DROP INDEX "time_entries_company_id_work_date_index";--> statement-breakpoint
DROP INDEX "open_jobs_by_need";--> statement-breakpoint
DROP INDEX "open_jobs_by_need_count";--> statement-breakpoint
DROP INDEX "notices_batch_index";--> statement-breakpoint
ALTER TABLE "assignments" ADD COLUMN "frozen_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "closed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "thread_members" ADD COLUMN "unread_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "pools" ADD COLUMN "invite_token" text;--> statement-breakpoint
ALTER TABLE "pools" ADD COLUMN "cached_headcounts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "shares_work_record" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "declined_offer_key" text;--> statement-breakpoint
ALTER TABLE "declined_invitations" ADD CONSTRAINT "declined_invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_rows" ADD CONSTRAINT "import_rows_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_pool_id_pools_id_fk" FOREIGN KEY ("pool_id") REFERENCES "public"."pools"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_quotas" ADD CONSTRAINT "invitation_quotas_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitees" ADD CONSTRAINT "invitees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitees" ADD CONSTRAINT "invitees_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_handled_by_users_id_fk" FOREIGN KEY ("handled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imports_pool_id_created_at_id_index" ON "imports" USING btree ("pool_id","created_at","id");--> statement-breakpoint
CREATE INDEX "imports_company_id_index" ON "imports" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "invitees_company_id_index" ON "invitees" USING btree ("company_id") WHERE is_mail_pending;--> statement-breakpoint
CREATE INDEX "message_reports_company_id_created_at_id_index" ON "message_reports" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "message_reports_reporter_id_index" ON "message_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "companies_logo_url_index" ON "companies" USING btree ("logo_url") WHERE logo_url is not null;--> statement-breakpoint
CREATE INDEX "invitations_company_id_expires_at_id_index" ON "invitations" USING btree ("company_id","expires_at","id");--> statement-breakpoint
CREATE INDEX "entry_history_actor_id_index" ON "entry_history" USING btree ("actor_id") WHERE detail is not null;--> statement-breakpoint
CREATE INDEX "expenses_by_assignment_index" ON "expenses" USING btree ("assignment_id","spent_on","status","pay_run_id");--> statement-breakpoint
CREATE INDEX "time_entries_by_assignment_index" ON "time_entries" USING btree ("assignment_id","work_date","status","pay_run_id","hours");--> statement-breakpoint
CREATE INDEX "time_entries_by_company_index" ON "time_entries" USING btree ("company_id","work_date","status","hours");--> statement-breakpoint
CREATE INDEX "thread_members_unread_since_index" ON "thread_members" USING btree ("unread_since") WHERE unread_since is not null;--> statement-breakpoint
CREATE INDEX "notices_batch_seq_index" ON "notices" USING btree ("batch","seq");--> statement-breakpoint
CREATE INDEX "pool_members_pool_id_status_user_id_index" ON "pool_members" USING btree ("pool_id","status","user_id");--> statement-breakpoint
CREATE INDEX "certifications_expires_on_id_index" ON "certifications" USING btree ("expires_on","id");--> statement-breakpoint
ALTER TABLE "jobs" DROP COLUMN "needs";--> statement-breakpoint
ALTER TABLE "thread_members" DROP COLUMN "reminded";--> statement-breakpoint
ALTER TABLE "pools" ADD CONSTRAINT "pools_invite_token_unique" UNIQUE("invite_token");