CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"is_email_verified" boolean DEFAULT false NOT NULL,
	"released_email" text,
	"phone" text,
	"password_hash" text,
	"diary_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"account_id" uuid,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_quotas" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"answer_count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diary_rows" (
	"account_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"clamped_from" text,
	"data" json,
	"date" text,
	"photo_key" uuid,
	"kcal" double precision NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"fiber_g" double precision NOT NULL,
	"water_ml" double precision NOT NULL,
	CONSTRAINT "diary_rows_account_id_collection_id_pk" PRIMARY KEY("account_id","collection","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"account_id" uuid NOT NULL,
	"photo_key" uuid NOT NULL,
	"uploaded_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_account_id_photo_key_pk" PRIMARY KEY("account_id","photo_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_examples" (
	"account_id" uuid NOT NULL,
	"photo_key" uuid NOT NULL,
	"region_key" text NOT NULL,
	"model_version" text NOT NULL,
	"embedding" "bytea" NOT NULL,
	"class_name" text NOT NULL,
	"meal_id" uuid,
	"food_id" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photo_examples_account_id_photo_key_region_key_pk" PRIMARY KEY("account_id","photo_key","region_key")
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_quotas" ADD CONSTRAINT "coach_quotas_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_rows" ADD CONSTRAINT "diary_rows_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_examples" ADD CONSTRAINT "photo_examples_photo_fk" FOREIGN KEY ("account_id","photo_key") REFERENCES "public"."photos"("account_id","photo_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_released_email_index" ON "accounts" USING btree ("released_email");--> statement-breakpoint
CREATE INDEX "one_time_codes_address_index" ON "one_time_codes" USING btree ("address");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "diary_rows_account_id_version_index" ON "diary_rows" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "diary_rows_account_id_collection_date_index" ON "diary_rows" USING btree ("account_id","collection","date");--> statement-breakpoint
CREATE INDEX "diary_rows_account_id_photo_key_index" ON "diary_rows" USING btree ("account_id","photo_key") WHERE "diary_rows"."photo_key" is not null;