CREATE SEQUENCE "public"."product_ids" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100000000 CACHE 1;

CREATE TABLE "logins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"authenticated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);


CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);


CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);


CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);


CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text,
	"country" text,
	"gender" text,
	"birth_date" date,
	"data_epoch" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_whole_profile" CHECK (num_nulls("users"."name", "users"."country", "users"."gender", "users"."birth_date") in (0, 4))
);


CREATE TABLE "catalog_revision" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" bigint NOT NULL
);


CREATE TABLE "products" (
	"id" integer PRIMARY KEY DEFAULT nextval('product_ids') NOT NULL,
	"retailer" text NOT NULL,
	"feed_key" text NOT NULL,
	"feed_ids" text[] DEFAULT '{}' NOT NULL,
	"feed_countries" text[] DEFAULT '{}' NOT NULL,
	"fingerprint" text DEFAULT '' NOT NULL,
	"title" text NOT NULL,
	"brand" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category" text DEFAULT '' NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"image_url" text NOT NULL,
	"buy_url" text NOT NULL,
	"price_cents" integer NOT NULL,
	"countries" text[] NOT NULL,
	"occasions" text[] NOT NULL,
	"relationships" text[] NOT NULL,
	"adults_only" boolean DEFAULT false NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "products_price" CHECK ("products"."price_cents" >= 0)
);


CREATE TABLE "event_people" (
	"event_id" uuid NOT NULL,
	"relation_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "event_people_event_id_relation_id_pk" PRIMARY KEY("event_id","relation_id")
);


CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"occasion" text NOT NULL,
	"custom" text,
	"date" date NOT NULL,
	"budget_min_cents" integer NOT NULL,
	"budget_max_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "events_budget" CHECK ("events"."budget_min_cents" between 0 and "events"."budget_max_cents")
);


CREATE TABLE "relations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"relationship" text NOT NULL,
	"birthday" text
);


CREATE TABLE "daily_jobs" (
	"name" text PRIMARY KEY NOT NULL,
	"done_on" date,
	"claimed_at" timestamp (3) with time zone NOT NULL
);


CREATE TABLE "favorite_people" (
	"user_id" uuid NOT NULL,
	"product_id" integer NOT NULL,
	"relation_id" uuid NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	CONSTRAINT "favorite_people_user_id_product_id_relation_id_pk" PRIMARY KEY("user_id","product_id","relation_id")
);


CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"product_id" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"note" text,
	"saved_price_cents" integer NOT NULL,
	CONSTRAINT "favorites_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);


CREATE TABLE "reactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"event_id" uuid,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reactions_once" UNIQUE NULLS NOT DISTINCT("user_id","event_id","product_id")
);


CREATE TABLE "wishes" (
	"user_id" uuid NOT NULL,
	"product_id" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"source" text NOT NULL,
	"note" text,
	CONSTRAINT "wishes_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);


CREATE TABLE "invites" (
	"token" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"event_id" uuid,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);


CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"invite_token" text NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "members_once" UNIQUE("invite_token","user_id")
);


CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"event_id" uuid,
	"product_id" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"bought" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reservations_one_giver" UNIQUE NULLS NOT DISTINCT("owner_id","event_id","product_id")
);


CREATE TABLE "suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"event_id" uuid,
	"product_id" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"note" text,
	"surprise" boolean DEFAULT false NOT NULL,
	CONSTRAINT "suggestions_once" UNIQUE NULLS NOT DISTINCT("owner_id","event_id","product_id","user_id")
);


ALTER TABLE "logins" ADD CONSTRAINT "logins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "event_people" ADD CONSTRAINT "event_people_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "event_people" ADD CONSTRAINT "event_people_relation_id_relations_id_fk" FOREIGN KEY ("relation_id") REFERENCES "public"."relations"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "events" ADD CONSTRAINT "events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "relations" ADD CONSTRAINT "relations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "favorite_people" ADD CONSTRAINT "favorite_people_relation_id_relations_id_fk" FOREIGN KEY ("relation_id") REFERENCES "public"."relations"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "favorite_people" ADD CONSTRAINT "favorite_people_favorite" FOREIGN KEY ("user_id","product_id") REFERENCES "public"."favorites"("user_id","product_id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "favorites" ADD CONSTRAINT "favorites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;

ALTER TABLE "reactions" ADD CONSTRAINT "reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "reactions" ADD CONSTRAINT "reactions_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;

ALTER TABLE "reactions" ADD CONSTRAINT "reactions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "wishes" ADD CONSTRAINT "wishes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "wishes" ADD CONSTRAINT "wishes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;

ALTER TABLE "invites" ADD CONSTRAINT "invites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "invites" ADD CONSTRAINT "invites_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "members" ADD CONSTRAINT "members_invite_token_invites_token_fk" FOREIGN KEY ("invite_token") REFERENCES "public"."invites"("token") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "reservations" ADD CONSTRAINT "reservations_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "reservations" ADD CONSTRAINT "reservations_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "reservations" ADD CONSTRAINT "reservations_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;

ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;

ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;

ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

CREATE INDEX "logins_user_id_index" ON "logins" USING btree ("user_id");

CREATE INDEX "products_demo_page" ON "products" USING btree ("buy_url") WHERE "products"."demo";

CREATE INDEX "event_people_relation_id_index" ON "event_people" USING btree ("relation_id");

CREATE INDEX "events_user_id_index" ON "events" USING btree ("user_id");

CREATE INDEX "relations_user_id_index" ON "relations" USING btree ("user_id");

CREATE INDEX "favorite_people_relation_id_index" ON "favorite_people" USING btree ("relation_id");

CREATE INDEX "reactions_latest" ON "reactions" USING btree ("user_id","event_id","at");

CREATE INDEX "reactions_event_id_index" ON "reactions" USING btree ("event_id") WHERE "reactions"."event_id" is not null;

CREATE UNIQUE INDEX "invites_one_per_event" ON "invites" USING btree ("event_id") WHERE not "invites"."revoked";

CREATE UNIQUE INDEX "invites_one_per_wishlist" ON "invites" USING btree ("owner_id") WHERE not "invites"."revoked" and "invites"."event_id" is null;

CREATE INDEX "invites_owner_id_index" ON "invites" USING btree ("owner_id");

CREATE INDEX "invites_event_id_index" ON "invites" USING btree ("event_id");

CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");

CREATE INDEX "reservations_event_id_index" ON "reservations" USING btree ("event_id");

CREATE INDEX "reservations_user_id_index" ON "reservations" USING btree ("user_id");

CREATE INDEX "suggestions_event_id_index" ON "suggestions" USING btree ("event_id");

CREATE INDEX "suggestions_user_id_index" ON "suggestions" USING btree ("user_id");
create schema drizzle;
create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
truncate catalog_revision, daily_jobs, drizzle.__drizzle_migrations, products, rate_limits, secrets, users, events, favorites, logins, relations, reset_codes, wishes, event_people, favorite_people, invites, reactions, reservations, suggestions, members;
insert into catalog_revision select * from json_populate_recordset(null::catalog_revision, '[{"only":true,"revision":2}]');
insert into daily_jobs select * from json_populate_recordset(null::daily_jobs, '[{"name":"backup","done_on":"2027-01-06","claimed_at":"2027-01-06T07:47:01.551+00:00"}]');
insert into drizzle.__drizzle_migrations select * from json_populate_recordset(null::drizzle.__drizzle_migrations, '[{"id":1,"hash":"0059a7ecf679251c1c3c121dee43fdaaf404167ed3723f8327354055c6cf7e01","created_at":1799220987609}]');
insert into products select * from json_populate_recordset(null::products, '[{"id":100000000,"retailer":"retailerA","feed_key":"d49d16da-8c38-4d84-95f2-3f3270204097","feed_ids":[],"feed_countries":[],"fingerprint":"","title":"Gift 1","brand":"","description":"","category":"","translations":{},"image_url":"https://shop.example/gift.jpg","buy_url":"https://shop.example/gift","price_cents":4000,"countries":["FR","BE"],"occasions":["birthday","christmas","wedding","valentines","mothers_day","fathers_day","grandmothers_day","grandfathers_day","saint_nicholas","easter","new_year","eid","hanukkah","birth","baptism","communion","anniversary","housewarming","graduation","retirement","thank_you","just_because"],"relationships":["partner","parent","child","sibling","friend","colleague","self"],"adults_only":false,"demo":false,"active":true},
{"id":100000001,"retailer":"retailerA","feed_key":"6e6860fd-2280-4a25-b5f8-7eb83f75a971","feed_ids":[],"feed_countries":[],"fingerprint":"","title":"Gift 2","brand":"","description":"","category":"","translations":{},"image_url":"https://shop.example/gift.jpg","buy_url":"https://shop.example/gift","price_cents":4000,"countries":["FR","BE"],"occasions":["birthday","christmas","wedding","valentines","mothers_day","fathers_day","grandmothers_day","grandfathers_day","saint_nicholas","easter","new_year","eid","hanukkah","birth","baptism","communion","anniversary","housewarming","graduation","retirement","thank_you","just_because"],"relationships":["partner","parent","child","sibling","friend","colleague","self"],"adults_only":false,"demo":false,"active":true},
{"id":100000002,"retailer":"retailerA","feed_key":"db834384-c9ff-4d5c-80e2-0e20280f4365","feed_ids":[],"feed_countries":[],"fingerprint":"","title":"Gift 3","brand":"","description":"","category":"","translations":{},"image_url":"https://shop.example/gift.jpg","buy_url":"https://shop.example/gift","price_cents":4000,"countries":["FR","BE"],"occasions":["birthday","christmas","wedding","valentines","mothers_day","fathers_day","grandmothers_day","grandfathers_day","saint_nicholas","easter","new_year","eid","hanukkah","birth","baptism","communion","anniversary","housewarming","graduation","retirement","thank_you","just_because"],"relationships":["partner","parent","child","sibling","friend","colleague","self"],"adults_only":false,"demo":false,"active":true}]');
insert into rate_limits select * from json_populate_recordset(null::rate_limits, '[{"key":"AHKdhQ6f9k52U-tNn3h-4vMI4t0OKjAMomAvREGcsMo","attempts":1,"resets_at":"2027-01-06T08:02:01.371+00:00"},
{"key":"I3ZCjMXrivRSxN1t1PC_A4f8M6kIeHjPaR5xNF9dtLM","attempts":1,"resets_at":"2027-01-06T08:02:01.375+00:00"},
{"key":"1kq6tHOdCdsPbNPrfdY2nnhpwjy8YYXJ7BK6RzKm9iU","attempts":1,"resets_at":"2027-01-06T08:02:01.377+00:00"}]');
insert into secrets select * from json_populate_recordset(null::secrets, '[{"name":"tokens","value":"B9zV-qLbgtA5nF-Fs_R1gALHcj49OERoh0NZzVljE_I"},
{"name":"rate_limits","value":"1OmHWoVNvnsbicGo6Z06cYkeZHgC_ScrAgz6oo-9FzE"}]');
insert into users select * from json_populate_recordset(null::users, '[{"id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","email":"447dc6b3-b7a2-42b0-a206-fc50b21c63bf@example.org","password_hash":"$argon2id$v=19$m=19456,t=2,p=1$op6tN9sGSfRg91QoL9cayA$G/dpLkLncp2wtp13xy1REftsKejYpCHRvgMG788HMX4","name":"Ana","country":"FR","gender":"undisclosed","birth_date":"1990-04-12","data_epoch":0,"created_at":"2027-01-06T07:47:00.264+00:00"},
{"id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","email":"62d7727c-08b0-457e-b6af-a879af8b8182@example.org","password_hash":"$argon2id$v=19$m=19456,t=2,p=1$op6tN9sGSfRg91QoL9cayA$G/dpLkLncp2wtp13xy1REftsKejYpCHRvgMG788HMX4","name":"Ben","country":"FR","gender":"undisclosed","birth_date":"1990-04-12","data_epoch":0,"created_at":"2027-01-06T07:47:00.292+00:00"}]');
insert into events select * from json_populate_recordset(null::events, '[{"id":"609ab83b-343d-4ed0-b66f-74a4a2c72a42","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","title":"Birthday","occasion":"birthday","custom":null,"date":"2099-06-15","budget_min_cents":3000,"budget_max_cents":6000,"created_at":"2027-01-06T07:47:00.492+00:00"},
{"id":"166067d7-1940-4681-aea3-3771fbe5740d","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","title":"Birthday","occasion":"birthday","custom":null,"date":"2099-06-15","budget_min_cents":3000,"budget_max_cents":6000,"created_at":"2027-01-06T07:47:01.037+00:00"}]');
insert into favorites select * from json_populate_recordset(null::favorites,  E'[{"user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","product_id":100000002,"created_at":"2027-01-06T07:47:00.569+00:00","note":"L''été \\\\ <b>\\"XL\\"</b>\\n\\\\restrict this\\n\\\\.\\n''); drop table users; --","saved_price_cents":4000},
{"user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","product_id":100000002,"created_at":"2027-01-06T07:47:01.109+00:00","note":"L''été \\\\ <b>\\"XL\\"</b>\\n\\\\restrict this\\n\\\\.\\n''); drop table users; --","saved_price_cents":4000}]');
insert into logins select * from json_populate_recordset(null::logins, '[{"id":"bbda26ec-f23a-4ac5-be07-ac3323404be4","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","authenticated_at":"2027-01-06T07:47:00.275+00:00","last_used_at":"2027-01-06T07:47:00.275+00:00"},
{"id":"ea46855c-2068-462b-9c9e-9aa775254f9b","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","authenticated_at":"2027-01-06T07:47:00.294+00:00","last_used_at":"2027-01-06T07:47:00.294+00:00"}]');
insert into relations select * from json_populate_recordset(null::relations, '[{"id":"e70dfc92-5f55-4f78-bdb3-d620786b9d7c","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","name":"Sister","relationship":"sibling","birthday":"02-29"},
{"id":"a44a2362-f23f-40fb-8cbd-023cfc1b3809","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","name":"Sister","relationship":"sibling","birthday":"02-29"}]');
insert into reset_codes select * from json_populate_recordset(null::reset_codes, '[{"user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","code_hash":"$argon2id$v=19$m=19456,t=2,p=1$UxS4oB8fjHbIDiwdx64Yqw$aR/O+b5WM0TVaxTa4YQ4ZvlCnQEwdlrBRlDgFUql4r0","expires_at":"2027-01-06T09:47:01.454+00:00"}]');
insert into wishes select * from json_populate_recordset(null::wishes, '[{"user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","product_id":100000000,"created_at":"2027-01-06T07:47:00.507+00:00","source":"superlike","note":null},
{"user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","product_id":100000000,"created_at":"2027-01-06T07:47:01.071+00:00","source":"superlike","note":null}]');
insert into event_people select * from json_populate_recordset(null::event_people, '[{"event_id":"609ab83b-343d-4ed0-b66f-74a4a2c72a42","relation_id":"e70dfc92-5f55-4f78-bdb3-d620786b9d7c","position":0},
{"event_id":"166067d7-1940-4681-aea3-3771fbe5740d","relation_id":"a44a2362-f23f-40fb-8cbd-023cfc1b3809","position":0}]');
insert into favorite_people select * from json_populate_recordset(null::favorite_people, '[{"user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","product_id":100000002,"relation_id":"e70dfc92-5f55-4f78-bdb3-d620786b9d7c","position":0},
{"user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","product_id":100000002,"relation_id":"a44a2362-f23f-40fb-8cbd-023cfc1b3809","position":0}]');
insert into invites select * from json_populate_recordset(null::invites, '[{"token":"be890ba817f293a089d0eab5b17e5c07","owner_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","event_id":null,"revoked":false,"created_at":"2027-01-06T07:47:00.629+00:00"},
{"token":"c612303d9e21412b1b9214060a37f038","owner_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","event_id":"609ab83b-343d-4ed0-b66f-74a4a2c72a42","revoked":false,"created_at":"2027-01-06T07:47:00.681+00:00"},
{"token":"1c43d50c3b5c4726c04e39e785788e32","owner_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","event_id":null,"revoked":false,"created_at":"2027-01-06T07:47:01.129+00:00"},
{"token":"b1fe1da702b1b54c7c558cf4aeb735c2","owner_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","event_id":"166067d7-1940-4681-aea3-3771fbe5740d","revoked":false,"created_at":"2027-01-06T07:47:01.181+00:00"}]');
insert into reactions select * from json_populate_recordset(null::reactions, '[{"id":"341a9ed5-85ac-4935-8d85-cdea1b8c8b96","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","product_id":100000000,"created_at":"2027-01-06T07:47:00.507+00:00","event_id":null,"kind":"superlike","at":"2027-01-06T07:47:00.507+00:00"},
{"id":"e9b117ac-fe0f-45c4-bbf1-3d4262e39e34","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","product_id":100000002,"created_at":"2027-01-06T07:47:00.73+00:00","event_id":"609ab83b-343d-4ed0-b66f-74a4a2c72a42","kind":"like","at":"2027-01-06T07:47:00.73+00:00"},
{"id":"d3d82ec5-1695-4fc2-9f29-bf1fbc77c997","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","product_id":100000000,"created_at":"2027-01-06T07:47:01.071+00:00","event_id":null,"kind":"superlike","at":"2027-01-06T07:47:01.071+00:00"},
{"id":"8e12730c-add7-4392-bb34-ca5189e97802","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","product_id":100000002,"created_at":"2027-01-06T07:47:01.255+00:00","event_id":"166067d7-1940-4681-aea3-3771fbe5740d","kind":"like","at":"2027-01-06T07:47:01.255+00:00"}]');
insert into reservations select * from json_populate_recordset(null::reservations, '[{"id":"3979c76f-8c18-4ad7-ad36-987f7fcc8ae7","owner_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","event_id":null,"product_id":100000000,"user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","created_at":"2027-01-06T07:47:00.948+00:00","bought":false},
{"id":"3799e83f-363e-4098-acd7-735201205a95","owner_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","event_id":null,"product_id":100000000,"user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","created_at":"2027-01-06T07:47:01.354+00:00","bought":false}]');
insert into suggestions select * from json_populate_recordset(null::suggestions, '[{"id":"acf87c10-e51c-4db7-bef8-25660a47f0aa","owner_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","event_id":null,"product_id":100000001,"user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","created_at":"2027-01-06T07:47:00.796+00:00","note":null,"surprise":true},
{"id":"82406cd8-fe72-4281-8704-0fa0c9998d61","owner_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","event_id":null,"product_id":100000001,"user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","created_at":"2027-01-06T07:47:01.3+00:00","note":null,"surprise":true}]');
insert into members select * from json_populate_recordset(null::members, '[{"id":"d0404110-bfa7-4361-bc78-a07b5ef73f38","invite_token":"be890ba817f293a089d0eab5b17e5c07","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","joined_at":"2027-01-06T07:47:00.671+00:00","removed":false},
{"id":"159c75b4-81c9-4cbc-8c24-34335542c332","invite_token":"c612303d9e21412b1b9214060a37f038","user_id":"86ce2c4d-6039-4ef7-8217-93ca1ffc1426","joined_at":"2027-01-06T07:47:00.713+00:00","removed":false},
{"id":"9c7b4229-1c27-4fc5-a0dc-e0c3a83a1b14","invite_token":"1c43d50c3b5c4726c04e39e785788e32","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","joined_at":"2027-01-06T07:47:01.157+00:00","removed":false},
{"id":"5c7c8383-0486-4c7c-a1f5-54921e160fc5","invite_token":"b1fe1da702b1b54c7c558cf4aeb735c2","user_id":"fad055bc-163b-4c81-86eb-e5129e5c2c93","joined_at":"2027-01-06T07:47:01.225+00:00","removed":false}]');
select setval('drizzle.__drizzle_migrations_id_seq', 1);
select setval('public.product_ids', 100000002);
-- PostgreSQL database dump complete
