CREATE TABLE "search_blocks" (
	"block" integer PRIMARY KEY NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_supply" (
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name_key" text collate "C" NOT NULL,
	"deltas" integer[] NOT NULL,
	CONSTRAINT "search_supply_company_id_date_name_key_pk" PRIMARY KEY("company_id","date","name_key")
);
--> statement-breakpoint
DROP INDEX "search_postings_term_people_index";--> statement-breakpoint
ALTER TABLE "expenses" ADD COLUMN "approver_id" uuid;--> statement-breakpoint
ALTER TABLE "time_entries" ADD COLUMN "approver_id" uuid;--> statement-breakpoint
ALTER TABLE "search_people" ADD COLUMN "company_ids" uuid[];--> statement-breakpoint
ALTER TABLE "search_people" ADD COLUMN "supply" json;--> statement-breakpoint
CREATE INDEX "expenses_waiting_by_approver_index" ON "expenses" USING btree ("approver_id","company_id","submitted_at","assignment_id","id") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "time_entries_waiting_by_approver_index" ON "time_entries" USING btree ("approver_id","company_id","submitted_at","assignment_id","id") WHERE status = 'submitted';--> statement-breakpoint
CREATE INDEX "search_postings_block_term_index" ON "search_postings" USING btree ("block","term");
--> statement-breakpoint
INSERT INTO search_blocks (block) SELECT DISTINCT block FROM search_postings;
--> statement-breakpoint
-- Sets the version of one company's table to the transaction's id and start time. See VersionedCache.
CREATE FUNCTION set_data_version(changed_company_id uuid, changed_table text) RETURNS void LANGUAGE sql AS $$
  INSERT INTO data_versions (company_id, table_name, version)
  VALUES (changed_company_id, changed_table, concat(pg_current_xact_id(), ' ', now()))
  ON CONFLICT (company_id, table_name) DO UPDATE SET version = excluded.version
  WHERE data_versions.version <> excluded.version
$$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION bump_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Without this lock, two transactions that update several versions in different orders would deadlock.
  PERFORM pg_advisory_xact_lock(hashtext('shoal data versions'));
  PERFORM set_data_version(coalesce(NEW.company_id, OLD.company_id), TG_TABLE_NAME);
  RETURN NULL;
END $$;
--> statement-breakpoint
-- For a table whose rows belong to a talent: updates the version of each company that has hired them.
CREATE FUNCTION bump_employer_data_versions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Under the lock, a concurrent hire either is visible to the next statement or commits later.
  PERFORM pg_advisory_xact_lock(hashtext('shoal data versions'));
  PERFORM set_data_version(company_id, TG_TABLE_NAME)
  FROM assignments WHERE talent_id IN (NEW.user_id, OLD.user_id) GROUP BY company_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER bump_employer_data_versions AFTER INSERT OR UPDATE OR DELETE ON certifications
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION bump_employer_data_versions();
--> statement-breakpoint
-- A submitted entry repeats its assignment's approver_id. Whoever submits an entry holds a lock on the assignment.
CREATE FUNCTION set_entry_approver() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.approver_id := (SELECT approver_id FROM assignments WHERE id = NEW.assignment_id);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_entry_approver BEFORE INSERT OR UPDATE OF status ON time_entries
FOR EACH ROW WHEN (NEW.status = 'submitted') EXECUTE FUNCTION set_entry_approver();
--> statement-breakpoint
CREATE TRIGGER set_entry_approver BEFORE INSERT OR UPDATE OF status ON expenses
FOR EACH ROW WHEN (NEW.status = 'submitted') EXECUTE FUNCTION set_entry_approver();
--> statement-breakpoint
CREATE FUNCTION update_entry_approvers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE time_entries SET approver_id = NEW.approver_id WHERE assignment_id = NEW.id AND status = 'submitted';
  UPDATE expenses SET approver_id = NEW.approver_id WHERE assignment_id = NEW.id AND status = 'submitted';
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_entry_approvers AFTER UPDATE OF approver_id ON assignments
FOR EACH ROW WHEN (OLD.approver_id <> NEW.approver_id) EXECUTE FUNCTION update_entry_approvers();
--> statement-breakpoint
UPDATE time_entries SET approver_id = assignments.approver_id
FROM assignments WHERE assignments.id = assignment_id AND status = 'submitted';
--> statement-breakpoint
UPDATE expenses SET approver_id = assignments.approver_id
FROM assignments WHERE assignments.id = assignment_id AND status = 'submitted';
--> statement-breakpoint
-- Indexing everyone again fills search_supply, and adds the "duplicate" terms.
INSERT INTO search_backlog (user_id) SELECT user_id FROM search_people ORDER BY seq;
