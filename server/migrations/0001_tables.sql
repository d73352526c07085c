CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"password_hash" text
);
--> statement-breakpoint
CREATE TABLE "identifiers" (
	"identifier" text PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"lab_id" text NOT NULL,
	"order_id" text NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"escalated_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone,
	"param_key" text,
	"param_name" text,
	"value" text,
	"unit" text,
	"attempt" integer NOT NULL,
	"raised_by_name" text,
	"outcome" text,
	"calls" json DEFAULT '[]'::json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lab_id" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_id" text,
	"by_name" text NOT NULL,
	"staff_id" text,
	"staff_name" text,
	"field" text NOT NULL,
	"before" text,
	"after" text
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" text PRIMARY KEY NOT NULL,
	"lab_id" text NOT NULL,
	"type" text NOT NULL,
	"patient_name" text NOT NULL,
	"patient_phone_masked" text NOT NULL,
	"patient_ref" text,
	"patient_age" double precision,
	"patient_sex" text,
	"referrer_name" text,
	"callback_phone" text,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"address" text,
	"amount" numeric(12, 2) NOT NULL,
	"prepaid" numeric(12, 2) NOT NULL,
	"tests" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"reject_reason" text,
	"reject_note" text,
	"responded_by_id" text,
	"responded_by" text,
	"sent_by_name" text,
	"responded_at" timestamp (3) with time zone,
	"order_id" text
);
--> statement-breakpoint
CREATE TABLE "drawers" (
	"staff_id" text PRIMARY KEY NOT NULL,
	"lab_id" text NOT NULL,
	"shift" integer DEFAULT 1 NOT NULL,
	"cash" numeric(18, 2) NOT NULL,
	"upi" numeric(18, 2) NOT NULL,
	"card" numeric(18, 2) NOT NULL,
	"cheque" numeric(18, 2) NOT NULL,
	"receipts" integer NOT NULL,
	"since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lab_id" text NOT NULL,
	"staff_id" text NOT NULL,
	"staff_name" text NOT NULL,
	"shift" integer DEFAULT 1 NOT NULL,
	"cash" numeric(18, 2) NOT NULL,
	"upi" numeric(18, 2) NOT NULL,
	"card" numeric(18, 2) NOT NULL,
	"cheque" numeric(18, 2) NOT NULL,
	"receipts" integer NOT NULL,
	"since" timestamp (3) with time zone,
	"counted_cash" numeric(12, 2) NOT NULL,
	"note" text,
	"handed_over_at" timestamp (3) with time zone NOT NULL,
	"received_cash" numeric(12, 2),
	"confirmed_by_name" text,
	"confirmed_at" timestamp (3) with time zone,
	"confirmation_note" text,
	CONSTRAINT "handovers_one_per_shift" UNIQUE("staff_id","shift")
);
--> statement-breakpoint
CREATE TABLE "disposal_photo_inbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "disposal_photo_inbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"disposal_id" text NOT NULL,
	"content" "bytea",
	"refusal" text,
	CONSTRAINT "disposal_photo_has_content" CHECK (num_nonnulls(content, refusal) = 1),
	CONSTRAINT "disposal_photo_size_valid" CHECK (octet_length(content) <= 10485760)
);
--> statement-breakpoint
CREATE TABLE "disposal_photos" (
	"key" text PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "disposal_photos_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"disposal_id" text NOT NULL,
	"sha256" text NOT NULL,
	"added_by" text,
	"added_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disposal_requests" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lab_id" text NOT NULL,
	"requester_name" text NOT NULL,
	"item" text NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"category" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"decided_by" text,
	"decided_by_id" text,
	"decision_note" text,
	"decided_at" timestamp (3) with time zone,
	"announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "disposal_id_valid" CHECK (length(btrim("disposal_requests"."id")) between 1 and 100 and id = btrim(id)),
	CONSTRAINT "disposal_requester_name_valid" CHECK (length(btrim("disposal_requests"."requester_name")) between 1 and 200),
	CONSTRAINT "disposal_item_valid" CHECK (length(btrim("disposal_requests"."item")) between 1 and 200),
	CONSTRAINT "disposal_unit_valid" CHECK (length(btrim("disposal_requests"."unit")) between 1 and 40),
	CONSTRAINT "disposal_reason_valid" CHECK (length(btrim("disposal_requests"."reason")) between 1 and 2000),
	CONSTRAINT "disposal_quantity_valid" CHECK (quantity > 0 and quantity <= 1000000),
	CONSTRAINT "disposal_category_valid" CHECK ("disposal_requests"."category" in ('biohazard', 'expired_reagent', 'damaged_inventory')),
	CONSTRAINT "disposal_created_at_valid" CHECK (created_at >= '2000-01-01Z' and created_at < '2100-01-01Z'),
	CONSTRAINT "disposal_status_valid" CHECK ("disposal_requests"."status" in ('pending', 'approved', 'rejected')),
	CONSTRAINT "disposal_decided_in_app" CHECK (num_nonnulls(nullif(status, 'pending'), decided_by, decided_by_id, decided_at) in (0, 4))
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"lab_id" text NOT NULL,
	"key" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"status" smallint DEFAULT 200 NOT NULL,
	"answer" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_lab_id_key_pk" PRIMARY KEY("lab_id","key")
);
--> statement-breakpoint
CREATE TABLE "labs" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"gstin" text NOT NULL,
	"state_code" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"sla_accept_minutes" integer DEFAULT 15 NOT NULL,
	"commission_pct" numeric NOT NULL,
	"address" text,
	"phone" text,
	"email" text,
	"upi_id" text
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lab_id" text NOT NULL,
	"auth_subject" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"push_token" text,
	"email" text,
	"phone" text,
	"qualification" text,
	"registration_no" text
);
--> statement-breakpoint
CREATE TABLE "ledger_days" (
	"lab_id" text NOT NULL,
	"date" date NOT NULL,
	"entries" integer NOT NULL,
	"gross" numeric(18, 2) NOT NULL,
	"commission" numeric(18, 2) NOT NULL,
	"taxable" numeric(18, 2) NOT NULL,
	"cgst" numeric(18, 2) NOT NULL,
	"sgst" numeric(18, 2) NOT NULL,
	"igst" numeric(18, 2) NOT NULL,
	"net" numeric(18, 2) NOT NULL,
	CONSTRAINT "ledger_days_lab_id_date_pk" PRIMARY KEY("lab_id","date")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lab_id" text NOT NULL,
	"order_id" text NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"gross" numeric(12, 2) NOT NULL,
	"commission" numeric(12, 2) NOT NULL,
	"taxable" numeric(12, 2) NOT NULL,
	"cgst" numeric(12, 2) NOT NULL,
	"sgst" numeric(12, 2) NOT NULL,
	"igst" numeric(12, 2) NOT NULL,
	"net" numeric(12, 2) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queued_mail" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "queued_mail_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_mutes" (
	"staff_id" text NOT NULL,
	"toggle_group" text NOT NULL,
	CONSTRAINT "notification_mutes_staff_id_toggle_group_pk" PRIMARY KEY("staff_id","toggle_group")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" text NOT NULL,
	"kind" text NOT NULL,
	"thread" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"read" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" text PRIMARY KEY NOT NULL,
	"booking_id" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	"accepted_on" date NOT NULL,
	"slot_on" date NOT NULL,
	"search_text" text NOT NULL,
	"stage" text NOT NULL,
	"sample_status" text NOT NULL,
	"attempt" integer DEFAULT 1 NOT NULL,
	"received_at" timestamp (3) with time zone,
	"tat_due_at" timestamp (3) with time zone,
	"breached" boolean DEFAULT false NOT NULL,
	"has_open_panic" boolean DEFAULT false NOT NULL,
	"done_at" timestamp (3) with time zone,
	"report_key" text,
	"report_uploaded_at" timestamp (3) with time zone,
	"report_status" text,
	"paid" numeric(12, 2) NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"test_names" json NOT NULL,
	"redraw" json DEFAULT '[]'::json NOT NULL,
	"lab_id" text NOT NULL,
	"type" text NOT NULL,
	"patient_name" text NOT NULL,
	"patient_phone_masked" text NOT NULL,
	"patient_ref" text,
	"patient_age" double precision,
	"patient_sex" text,
	"referrer_name" text,
	"callback_phone" text,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"address" text,
	"amount" numeric(12, 2) NOT NULL,
	"prepaid" numeric(12, 2) NOT NULL,
	"tests" json NOT NULL,
	"tubes" json NOT NULL,
	"results" json DEFAULT '[]'::json NOT NULL,
	"checked_values" json,
	CONSTRAINT "orders_bookingId_unique" UNIQUE("booking_id"),
	CONSTRAINT "orders_paid_within_amount" CHECK (paid between 0 and amount)
);
--> statement-breakpoint
CREATE TABLE "step_events" (
	"order_id" text NOT NULL,
	"position" integer NOT NULL,
	"lab_id" text NOT NULL,
	"step" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"arrived_at" timestamp (3) with time zone NOT NULL,
	"staff_id" text NOT NULL,
	"staff_name" text NOT NULL,
	"sent_by_name" text,
	"attempt" integer NOT NULL,
	"reason" text,
	"detail" text,
	"note" text,
	CONSTRAINT "step_events_order_id_position_pk" PRIMARY KEY("order_id","position")
);
--> statement-breakpoint
CREATE TABLE "cheques" (
	"id" text PRIMARY KEY NOT NULL,
	"lab_id" text NOT NULL,
	"cheque_no" text NOT NULL,
	"cheque_date" date NOT NULL,
	"reference" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"standing" numeric(12, 2) NOT NULL,
	"mark" text,
	"history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"orders" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lab_id" text NOT NULL,
	"order_id" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"card_last4" text,
	"cheque_no" text,
	"cheque_date" date,
	"collector_id" text NOT NULL,
	"shift" integer NOT NULL,
	"sent_by_name" text,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"taken_on" date NOT NULL,
	"reference_key" text,
	"cheque_id" text,
	"receipt_no" text NOT NULL,
	"change" numeric(12, 2) DEFAULT '0' NOT NULL,
	"balance_left" numeric(12, 2) NOT NULL,
	"recorded_by" text NOT NULL,
	"recorded_by_name" text NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"reverses" text,
	"reason" text,
	"after_handover" boolean DEFAULT false NOT NULL,
	CONSTRAINT "payments_signed" CHECK (amount <> 0 and (amount < 0) = (reverses is not null))
);
--> statement-breakpoint
CREATE TABLE "receipt_counters" (
	"lab_id" text NOT NULL,
	"financial_year" integer NOT NULL,
	"issued" integer NOT NULL,
	CONSTRAINT "receipt_counters_lab_id_financial_year_pk" PRIMARY KEY("lab_id","financial_year")
);
--> statement-breakpoint
CREATE TABLE "unapplied_money" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lab_id" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"card_last4" text,
	"cheque_no" text,
	"cheque_date" date,
	"collector_id" text NOT NULL,
	"shift" integer NOT NULL,
	"sent_by_name" text,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"taken_on" date NOT NULL,
	"collector_name" text NOT NULL,
	"remaining" numeric(12, 2) NOT NULL,
	"meant_for" jsonb NOT NULL,
	"refusal" text,
	CONSTRAINT "unapplied_money_remaining" CHECK (remaining between 0 and amount)
);
--> statement-breakpoint
CREATE TABLE "unapplied_settlements" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "unapplied_settlements_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lab_id" text NOT NULL,
	"unapplied_id" text NOT NULL,
	"outcome" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"order_id" text,
	"receipt_no" text,
	"note" text,
	"settled_by_name" text NOT NULL,
	"settled_at" timestamp (3) with time zone NOT NULL,
	"settled_on" date NOT NULL,
	"after_handover" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_versions" (
	"order_id" text NOT NULL,
	"version" integer NOT NULL,
	"lab_id" text NOT NULL,
	"key" text NOT NULL,
	"code" text,
	"source" text NOT NULL,
	"file_name" text NOT NULL,
	"size" integer NOT NULL,
	"sha256" text NOT NULL,
	"released_at" timestamp (3) with time zone NOT NULL,
	"released_by" text NOT NULL,
	"released_by_name" text NOT NULL,
	"reason" text,
	"notice" text,
	"withdrawn_at" timestamp (3) with time zone,
	"withdrawn_by_name" text,
	"withdrawal_reason" text,
	CONSTRAINT "report_versions_order_id_version_pk" PRIMARY KEY("order_id","version"),
	CONSTRAINT "report_versions_key_unique" UNIQUE("key"),
	CONSTRAINT "report_versions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" text PRIMARY KEY NOT NULL,
	"lab_id" text NOT NULL,
	"period_from" date NOT NULL,
	"period_to" date NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"status" text NOT NULL,
	"bank_ref" text,
	"paid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" text NOT NULL,
	"last_refresh_id" text NOT NULL,
	"code_proved_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"subject" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staged_files" (
	"key" text PRIMARY KEY NOT NULL,
	"staged_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "identifiers" ADD CONSTRAINT "identifiers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_by_id_staff_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drawers" ADD CONSTRAINT "drawers_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drawers" ADD CONSTRAINT "drawers_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disposal_photo_inbox" ADD CONSTRAINT "disposal_photo_inbox_disposal_id_disposal_requests_id_fk" FOREIGN KEY ("disposal_id") REFERENCES "public"."disposal_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disposal_photos" ADD CONSTRAINT "disposal_photos_disposal_id_disposal_requests_id_fk" FOREIGN KEY ("disposal_id") REFERENCES "public"."disposal_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disposal_requests" ADD CONSTRAINT "disposal_requests_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disposal_requests" ADD CONSTRAINT "disposal_requests_decided_by_id_staff_id_fk" FOREIGN KEY ("decided_by_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_auth_subject_accounts_id_fk" FOREIGN KEY ("auth_subject") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_days" ADD CONSTRAINT "ledger_days_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_mutes" ADD CONSTRAINT "notification_mutes_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheques" ADD CONSTRAINT "cheques_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_counters" ADD CONSTRAINT "receipt_counters_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unapplied_money" ADD CONSTRAINT "unapplied_money_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unapplied_settlements" ADD CONSTRAINT "unapplied_settlements_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unapplied_settlements" ADD CONSTRAINT "unapplied_settlements_unapplied_id_unapplied_money_id_fk" FOREIGN KEY ("unapplied_id") REFERENCES "public"."unapplied_money"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_versions" ADD CONSTRAINT "report_versions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_versions" ADD CONSTRAINT "report_versions_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_versions" ADD CONSTRAINT "report_versions_released_by_staff_id_fk" FOREIGN KEY ("released_by") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identifiers_by_account" ON "identifiers" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "alerts_by_order" ON "alerts" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "alerts_by_time" ON "alerts" USING btree ("lab_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("lab_id","kind","created_at","id") WHERE resolved_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_one_breach" ON "alerts" USING btree ("order_id") WHERE kind = 'tat_breach';--> statement-breakpoint
CREATE INDEX "audit_entries_by_lab" ON "audit_entries" USING btree ("lab_id","id");--> statement-breakpoint
CREATE INDEX "bookings_by_status" ON "bookings" USING btree ("lab_id","status","respond_by","id");--> statement-breakpoint
CREATE INDEX "bookings_pending" ON "bookings" USING btree ("respond_by") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "drawers_by_lab" ON "drawers" USING btree ("lab_id");--> statement-breakpoint
CREATE INDEX "handovers_by_time" ON "handovers" USING btree ("lab_id","handed_over_at","id");--> statement-breakpoint
CREATE INDEX "handovers_to_confirm" ON "handovers" USING btree ("lab_id") WHERE confirmed_at is null;--> statement-breakpoint
CREATE INDEX "disposal_photos_waiting" ON "disposal_photo_inbox" USING btree ("id") WHERE refusal is null;--> statement-breakpoint
CREATE UNIQUE INDEX "disposal_photo_once" ON "disposal_photos" USING btree ("disposal_id","sha256");--> statement-breakpoint
CREATE INDEX "disposals_by_age" ON "disposal_requests" USING btree ("lab_id","created_at","id");--> statement-breakpoint
CREATE INDEX "disposals_by_status" ON "disposal_requests" USING btree ("lab_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "disposals_to_announce" ON "disposal_requests" USING btree ("created_at") WHERE not announced;--> statement-breakpoint
CREATE INDEX "idempotency_keys_answered" ON "idempotency_keys" USING btree ("created_at") WHERE status = 200;--> statement-breakpoint
CREATE INDEX "staff_by_lab" ON "staff" USING btree ("lab_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_by_account" ON "staff" USING btree ("auth_subject");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_active_email" ON "staff" USING btree ("email") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "staff_active_phone" ON "staff" USING btree ("phone") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once_per_order" ON "ledger_entries" USING btree ("order_id","kind");--> statement-breakpoint
CREATE INDEX "ledger_by_date" ON "ledger_entries" USING btree ("lab_id","date","id");--> statement-breakpoint
CREATE INDEX "ledger_cancellations" ON "ledger_entries" USING btree ("lab_id","date") WHERE kind = 'cancellation';--> statement-breakpoint
CREATE INDEX "queued_mail_due" ON "queued_mail" USING btree ("send_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_thread" ON "notifications" USING btree ("target_id","thread","staff_id");--> statement-breakpoint
CREATE INDEX "notifications_feed" ON "notifications" USING btree ("staff_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("staff_id","kind","created_at") WHERE not read;--> statement-breakpoint
CREATE INDEX "orders_by_acceptance" ON "orders" USING btree ("lab_id","accepted_at","id","search_text");--> statement-breakpoint
CREATE INDEX "orders_by_other_slot_day" ON "orders" USING btree ("lab_id","slot_on","accepted_at","id") WHERE slot_on <> accepted_on;--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("lab_id") WHERE (has_open_panic or (cancelled_at is null and report_status is distinct from 'current'));--> statement-breakpoint
CREATE INDEX "orders_on_the_clock" ON "orders" USING btree ("tat_due_at") WHERE (stage <> 'done' and not breached and tat_due_at is not null);--> statement-breakpoint
CREATE INDEX "orders_by_completion" ON "orders" USING btree ("lab_id","done_at") WHERE done_at is not null;--> statement-breakpoint
CREATE INDEX "orders_by_patient" ON "orders" USING btree ("lab_id","patient_ref","accepted_at") WHERE patient_ref is not null;--> statement-breakpoint
CREATE INDEX "orders_search" ON "orders" USING gin ("lab_id","search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "orders_with_dues" ON "orders" USING btree ("lab_id","accepted_at","id","amount","paid") WHERE paid < amount and cancelled_at is null;--> statement-breakpoint
CREATE INDEX "step_events_intake" ON "step_events" USING btree ("lab_id","step","at") WHERE step in ('receive', 'reject');--> statement-breakpoint
CREATE INDEX "cheques_by_mark" ON "cheques" USING btree ("lab_id","mark","cheque_date","id");--> statement-breakpoint
CREATE INDEX "payments_by_order" ON "payments" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payments_by_receipt" ON "payments" USING btree ("lab_id","receipt_no");--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("lab_id","taken_on");--> statement-breakpoint
CREATE INDEX "payments_by_reference" ON "payments" USING btree ("lab_id","reference_key") WHERE reference_key is not null;--> statement-breakpoint
CREATE INDEX "payments_after_handover" ON "payments" USING btree ("collector_id","shift") WHERE after_handover;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_reversed_once" ON "payments" USING btree ("reverses") WHERE reverses is not null;--> statement-breakpoint
CREATE INDEX "unapplied_money_by_day" ON "unapplied_money" USING btree ("lab_id","taken_on");--> statement-breakpoint
CREATE INDEX "unapplied_settlements_by_money" ON "unapplied_settlements" USING btree ("unapplied_id");--> statement-breakpoint
CREATE INDEX "unapplied_settlements_by_day" ON "unapplied_settlements" USING btree ("lab_id","settled_on");--> statement-breakpoint
CREATE INDEX "report_versions_by_content" ON "report_versions" USING btree ("lab_id","sha256");--> statement-breakpoint
CREATE INDEX "settlements_by_period" ON "settlements" USING btree ("lab_id","period_to","id");--> statement-breakpoint
CREATE INDEX "sessions_by_staff" ON "sessions" USING btree ("staff_id");