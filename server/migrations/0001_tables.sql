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
	"qualification" text,
	"registration_no" text
);
--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_lab_id_labs_id_fk" FOREIGN KEY ("lab_id") REFERENCES "public"."labs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_keys_answered" ON "idempotency_keys" USING btree ("created_at") WHERE status = 200;--> statement-breakpoint
CREATE INDEX "staff_by_lab" ON "staff" USING btree ("lab_id");