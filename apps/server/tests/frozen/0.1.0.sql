CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.authors (
    scope_id integer NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.epoch (
    is_only_row boolean DEFAULT true NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    lost_at timestamp with time zone
);
CREATE TABLE public.products (
    barcode text NOT NULL,
    name text NOT NULL,
    kcal100 double precision NOT NULL,
    protein100 double precision,
    carb100 double precision,
    fat100 double precision,
    serving_g double precision NOT NULL
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    hits integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.records (
    scope_id integer NOT NULL,
    id uuid NOT NULL,
    "position" bigint NOT NULL,
    type text NOT NULL,
    updated_at text NOT NULL,
    author_id uuid,
    body text NOT NULL
);
CREATE TABLE public.scopes (
    id integer NOT NULL,
    owner_id uuid NOT NULL,
    name text NOT NULL,
    is_live boolean NOT NULL,
    counter bigint DEFAULT 0 NOT NULL
);
ALTER TABLE public.scopes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.scopes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.shares (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    scope_id integer NOT NULL,
    member_id uuid,
    email text,
    invite_code text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    status text NOT NULL
);
CREATE TABLE public.tokens (
    hash text NOT NULL,
    user_id uuid NOT NULL,
    used_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '43b7ea5a92600a904301fdf4d8317aa22b7b59fa341dd442106a6a0f3d673c68', 1799220347580);
INSERT INTO public.authors VALUES (1, '68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b');
INSERT INTO public.authors VALUES (1, 'f211c1df-56c2-4dcc-a22d-f6a685da9e0e');
INSERT INTO public.epoch VALUES (true, '0b768899-7591-4abf-b658-9541fbf8fba6', NULL);
INSERT INTO public.records VALUES (1, '9542390a-2440-4925-b8d2-bf30da328722', 1, 'Subject', '2025-01-01T00:00:00.000Z', '68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b', '{"id":"9542390a-2440-4925-b8d2-bf30da328722","createdAt":"2025-01-01T00:00:00.000Z","updatedAt":"2025-01-01T00:00:00.000Z","ownerId":"68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b","deleted":false,"kind":"baby","name":"Zoë","relation":null,"birthDate":null}');
INSERT INTO public.records VALUES (2, '9de8b632-61b9-4950-8bce-8e7233923ab7', 1, 'WeightLog', '2025-01-01T00:00:00.000Z', '68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b', '{"id":"9de8b632-61b9-4950-8bce-8e7233923ab7","createdAt":"2025-01-01T00:00:00.000Z","updatedAt":"2025-01-01T00:00:00.000Z","ownerId":"68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b","deleted":false,"date":"2025-01-01","kg":70.5}');
INSERT INTO public.records VALUES (2, '0fcc858e-9239-463f-81b8-de72277a8e7c', 2, 'WeightLog', '2025-01-01T00:00:00.000Z', '68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b', '{"id":"0fcc858e-9239-463f-81b8-de72277a8e7c","createdAt":"2025-01-01T00:00:00.000Z","updatedAt":"2025-01-01T00:00:00.000Z","ownerId":"68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b","deleted":true}');
INSERT INTO public.records VALUES (1, '71a67f2b-d0ec-43e2-8a63-1737bc00dff4', 2, 'BabyEvent', '2025-01-01T00:00:00.000Z', 'f211c1df-56c2-4dcc-a22d-f6a685da9e0e', '{"id":"71a67f2b-d0ec-43e2-8a63-1737bc00dff4","createdAt":"2025-01-01T00:00:00.000Z","updatedAt":"2025-01-01T00:00:00.000Z","ownerId":"68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b","deleted":false,"subjectId":"9542390a-2440-4925-b8d2-bf30da328722","at":"2025-01-01T00:00:00.000Z","type":"bottle","ml":120,"durationMin":null,"side":null,"count":null,"note":null,"authorId":"f211c1df-56c2-4dcc-a22d-f6a685da9e0e"}');
INSERT INTO public.scopes OVERRIDING SYSTEM VALUE VALUES (2, '68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b', 'account', true, 2);
INSERT INTO public.scopes OVERRIDING SYSTEM VALUE VALUES (3, 'f211c1df-56c2-4dcc-a22d-f6a685da9e0e', 'account', true, 0);
INSERT INTO public.scopes OVERRIDING SYSTEM VALUE VALUES (1, '68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b', '9542390a-2440-4925-b8d2-bf30da328722', true, 2);
INSERT INTO public.shares VALUES ('4fd280fa-c85a-413c-8f6f-a5e9b9ce634a', 1, 'f211c1df-56c2-4dcc-a22d-f6a685da9e0e', 'member@example.com', '8XZ6KY9X', '2027-01-13 10:37:08.636+00', 'active');
INSERT INTO public.users VALUES ('68f9eeb7-7bff-45b3-ab9a-6911b4c62c6b', 'owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$r9qvuIWGOtAZUyUr+1Tu5g$eZ0cbtVi1sWFaPDZHJJx685W0UJBIMcp6JznFTvA208');
INSERT INTO public.users VALUES ('f211c1df-56c2-4dcc-a22d-f6a685da9e0e', 'member@example.com', '$argon2id$v=19$m=19456,t=2,p=1$qC3uwNknrU6cdUiK96a8tQ$TrC1aSpSvvCr2ojkM3oQ9N+Fgij6HnEeZXIwoQD+ERA');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.scopes_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.authors
    ADD CONSTRAINT authors_scope_id_user_id_pk PRIMARY KEY (scope_id, user_id);
ALTER TABLE ONLY public.epoch
    ADD CONSTRAINT epoch_pkey PRIMARY KEY (is_only_row);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (barcode);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_scope_id_id_pk PRIMARY KEY (scope_id, id);
ALTER TABLE ONLY public.scopes
    ADD CONSTRAINT "scopes_ownerId_name_unique" UNIQUE (owner_id, name);
ALTER TABLE ONLY public.scopes
    ADD CONSTRAINT scopes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT "shares_inviteCode_unique" UNIQUE (invite_code);
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX authors_user_id_index ON public.authors USING btree (user_id);
CREATE INDEX rate_limits_resets_at_index ON public.rate_limits USING btree (resets_at);
CREATE INDEX records_scope_id_position_index ON public.records USING btree (scope_id, "position");
CREATE INDEX shares_member_id_index ON public.shares USING btree (member_id);
CREATE INDEX shares_scope_id_index ON public.shares USING btree (scope_id);
CREATE INDEX tokens_used_at_index ON public.tokens USING btree (used_at);
CREATE INDEX tokens_user_id_index ON public.tokens USING btree (user_id);
ALTER TABLE ONLY public.authors
    ADD CONSTRAINT authors_scope_id_scopes_id_fk FOREIGN KEY (scope_id) REFERENCES public.scopes(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.authors
    ADD CONSTRAINT authors_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_scope_id_scopes_id_fk FOREIGN KEY (scope_id) REFERENCES public.scopes(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.scopes
    ADD CONSTRAINT scopes_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_member_id_users_id_fk FOREIGN KEY (member_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shares
    ADD CONSTRAINT shares_scope_id_scopes_id_fk FOREIGN KEY (scope_id) REFERENCES public.scopes(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
