ALTER TABLE "assignments" ADD COLUMN "frozen_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "closed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "pools" ADD COLUMN "invite_token" text;--> statement-breakpoint
ALTER TABLE "pools" ADD COLUMN "cached_headcounts" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "shares_work_record" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "declined_offer_key" text;--> statement-breakpoint
CREATE INDEX "companies_logo_url_index" ON "companies" USING btree ("logo_url") WHERE logo_url is not null;--> statement-breakpoint
CREATE INDEX "invitations_company_id_expires_at_id_index" ON "invitations" USING btree ("company_id","expires_at","id");--> statement-breakpoint
CREATE INDEX "certifications_expires_on_id_index" ON "certifications" USING btree ("expires_on","id");--> statement-breakpoint
ALTER TABLE "pools" ADD CONSTRAINT "pools_invite_token_unique" UNIQUE("invite_token");