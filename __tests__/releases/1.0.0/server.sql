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
CREATE TABLE public.blocks (
    user_id uuid NOT NULL,
    other_id uuid NOT NULL,
    since bigint NOT NULL
);
CREATE TABLE public.challenge_members (
    challenge_id uuid NOT NULL,
    user_id uuid NOT NULL,
    membership text NOT NULL,
    invited_by uuid
);
CREATE TABLE public.challenges (
    id uuid NOT NULL,
    metric text NOT NULL,
    goal integer NOT NULL,
    starts_on date NOT NULL,
    ends_on date NOT NULL,
    ends_at bigint NOT NULL
);
CREATE TABLE public.event_answers (
    event_id uuid NOT NULL,
    user_id uuid NOT NULL,
    status text NOT NULL,
    answered_at bigint NOT NULL
);
CREATE TABLE public.events (
    id uuid NOT NULL,
    group_id uuid,
    planner_id uuid,
    title text NOT NULL,
    starts_at bigint NOT NULL,
    place jsonb NOT NULL,
    cancelled boolean DEFAULT false NOT NULL
);
CREATE TABLE public.friendships (
    user_id uuid NOT NULL,
    other_id uuid NOT NULL,
    relation text NOT NULL,
    since bigint NOT NULL
);
CREATE TABLE public.group_logos (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    group_id uuid NOT NULL,
    webp bytea NOT NULL
);
CREATE TABLE public.group_members (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role text NOT NULL,
    joined_at bigint NOT NULL
);
CREATE TABLE public.group_messages (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    text text,
    sent_at bigint NOT NULL
);
CREATE TABLE public.group_removals (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    removed_at bigint NOT NULL
);
CREATE TABLE public.groups (
    id uuid NOT NULL,
    name text NOT NULL,
    place jsonb,
    created_at bigint NOT NULL
);
CREATE TABLE public.identity (
    name text NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.places (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    is_public boolean NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.recurring_dips (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    rrule text NOT NULL,
    "time" text NOT NULL,
    time_zone text NOT NULL,
    place jsonb NOT NULL
);
CREATE TABLE public.sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    activity text NOT NULL,
    started_at bigint NOT NULL,
    utc_offset_min integer NOT NULL,
    duration_sec integer NOT NULL,
    water_temp integer,
    air_temp integer,
    sauna_temp integer,
    place_id uuid,
    source text NOT NULL,
    visibility text NOT NULL,
    local_date date NOT NULL,
    cold_sec integer NOT NULL,
    heat_sec integer NOT NULL
);
CREATE TABLE public.snowflakes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    from_id uuid NOT NULL,
    to_id uuid NOT NULL,
    session_id uuid NOT NULL,
    sent_at bigint NOT NULL
);
CREATE TABLE public.sync_commits (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    last_seq bigint NOT NULL
);
CREATE TABLE public.sync_records (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    id text NOT NULL,
    updated_at bigint NOT NULL,
    seq bigint NOT NULL,
    data text,
    external_key text,
    author text,
    uploads text[] DEFAULT '{}'::text[] NOT NULL
);
CREATE TABLE public.tokens (
    hash text NOT NULL,
    user_id uuid NOT NULL,
    created_at bigint NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    handle text NOT NULL,
    display_name text NOT NULL,
    password_hash text NOT NULL,
    recovery_hash text NOT NULL,
    is_pro boolean DEFAULT false NOT NULL,
    billing_plan text,
    created_at bigint NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (1, 'e975133544d045860822c95df5d3302c66bfd74c24b95660c7466412346345c5', 1799224204539);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (2, '2eadd26b9f8a4fa957511a4e0abe16a184f8d4c193a15f5d3ac57cb800814302', 1799226495041);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (3, '9a973eec08cba64cd0c4e77fb4374726931b86c00a5c8d0c0267dfcec76bad57', 1799229188494);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (4, '203fb6d58ba5b81528804a6738ea4c8f2103b262f681f0b776a72b1bdb864b85', 1799229683566);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (5, '30281acd6449c9312d756f235ca865297f3928390161eacc11d8e8ced5957c8a', 1799230326193);
INSERT INTO public.blocks (user_id, other_id, since) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', '71e5ef51-e3e2-4e98-80db-904d1b5ebad5', 1799233201100);
INSERT INTO public.challenge_members (challenge_id, user_id, membership, invited_by) VALUES ('12d98de8-c248-4c71-ae74-525c9923811e', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'joined', NULL);
INSERT INTO public.challenge_members (challenge_id, user_id, membership, invited_by) VALUES ('12d98de8-c248-4c71-ae74-525c9923811e', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'joined', NULL);
INSERT INTO public.challenges (id, metric, goal, starts_on, ends_on, ends_at) VALUES ('12d98de8-c248-4c71-ae74-525c9923811e', 'cold_minutes', 44, '2026-12-28', '2027-01-24', 1800831600000);
INSERT INTO public.event_answers (event_id, user_id, status, answered_at) VALUES ('e9d7acd6-14c6-4a94-8e15-90aba596987e', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'going', 1799233201040);
INSERT INTO public.event_answers (event_id, user_id, status, answered_at) VALUES ('e9d7acd6-14c6-4a94-8e15-90aba596987e', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'maybe', 1799233201080);
INSERT INTO public.events (id, group_id, planner_id, title, starts_at, place, cancelled) VALUES ('e9d7acd6-14c6-4a94-8e15-90aba596987e', 'ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', NULL, 'Sunrise dip', 1799319601040, '{"id": "f0867485-9fda-4f32-9897-fbaae2abcdb9", "lat": 59.9, "lon": 10.75, "name": "Sørenga"}', false);
INSERT INTO public.friendships (user_id, other_id, relation, since) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'friend', 1799233200700);
INSERT INTO public.friendships (user_id, other_id, relation, since) VALUES ('b46ca193-1986-4422-8165-c011c9c8a26a', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'friend', 1799233200700);
INSERT INTO public.group_logos (id, group_id, webp) VALUES ('3f59e88b-22f2-4ef9-99cf-75ec26eda610', 'ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', '\x52494646c00000005745425056503820b40000007011009d012a000100013e6d369949a42322a1202800800d89696ee176b11edc07e0000013d807bed9390f7db2721efb64e43df6c9c87bed9390f7db2721efb64e43df6c9c87bed9390f7db2721efb64e43df6c9c87bed9390f7db2721efb64e43df6c9c87bed9390f7db2721efb64e43df6c9c87bed9390f7db2721efb64e43df6c9c87bed9390f7db2721efb64e43df6c9c28000feff6badfffff2535fe36e5abffff9d83625daf00000000000000000000000');
INSERT INTO public.group_members (group_id, user_id, role, joined_at) VALUES ('ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'owner', 1799233200840);
INSERT INTO public.group_members (group_id, user_id, role, joined_at) VALUES ('ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'member', 1799233201000);
INSERT INTO public.group_messages (id, group_id, user_id, text, sent_at) VALUES ('88644587-25a3-4b34-afa9-f68e762fa7ba', 'ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'It''s 2 °C 🥶', 1799233201020);
INSERT INTO public.group_removals (group_id, user_id, removed_at) VALUES ('ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', '345286cf-3027-4930-bf9f-8f99cd363b51', 1799233201080);
INSERT INTO public.groups (id, name, place, created_at) VALUES ('ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', 'Fjord dippers', '{"id": "f0867485-9fda-4f32-9897-fbaae2abcdb9", "lat": 59.9, "lon": 10.75, "name": "Sørenga"}', 1799233200840);
INSERT INTO public.identity (name, id) VALUES ('database', 'b60471bf-7d1f-4957-9fa2-17e38212b89e');
INSERT INTO public.places (id, user_id, name, lat, lon, is_public) VALUES ('f0867485-9fda-4f32-9897-fbaae2abcdb9', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'Sørenga', 59.9, 10.75, true);
INSERT INTO public.rate_limits (key, points, expire) VALUES ('address:127.0.0.1', 3, 1799234100020);
INSERT INTO public.recurring_dips (id, group_id, rrule, "time", time_zone, place) VALUES ('96aa86c9-bdee-484f-b524-7c92dd5a0db3', 'ce58a06d-2e99-4fdd-ad4e-a0297a2227e9', 'DTSTART:20270110T000000Z
RRULE:FREQ=WEEKLY;INTERVAL=1', '08:00', 'Europe/Oslo', '{"id": "f0867485-9fda-4f32-9897-fbaae2abcdb9", "lat": 59.9, "lon": 10.75, "name": "Sørenga"}');
INSERT INTO public.sessions (id, user_id, activity, started_at, utc_offset_min, duration_sec, water_temp, air_temp, sauna_temp, place_id, source, visibility, local_date, cold_sec, heat_sec) VALUES ('30594a56-f8fa-4c30-a6bf-96a6c354d90c', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'ice_bath', 1798437600000, 60, 30, 1000, NULL, NULL, NULL, 'timer', 'friends', '2026-12-28', 30, 0);
INSERT INTO public.sessions (id, user_id, activity, started_at, utc_offset_min, duration_sec, water_temp, air_temp, sauna_temp, place_id, source, visibility, local_date, cold_sec, heat_sec) VALUES ('ed5fe559-dcd2-4d83-97d7-c4be28168e50', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'ice_bath', 1798610400000, 60, 30, 1000, NULL, NULL, NULL, 'timer', 'friends', '2026-12-30', 30, 0);
INSERT INTO public.sessions (id, user_id, activity, started_at, utc_offset_min, duration_sec, water_temp, air_temp, sauna_temp, place_id, source, visibility, local_date, cold_sec, heat_sec) VALUES ('94b889a6-0b35-4f33-bef8-83ae57ea34fc', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'ice_bath', 1798783200000, 60, 30, 1000, NULL, NULL, NULL, 'timer', 'friends', '2027-01-01', 30, 0);
INSERT INTO public.sessions (id, user_id, activity, started_at, utc_offset_min, duration_sec, water_temp, air_temp, sauna_temp, place_id, source, visibility, local_date, cold_sec, heat_sec) VALUES ('04942293-6f6a-48c0-8509-c05a89670a18', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'nature_swim', 1799046000000, 60, 180, 215, -650, NULL, 'f0867485-9fda-4f32-9897-fbaae2abcdb9', 'manual', 'friends', '2027-01-04', 180, 0);
INSERT INTO public.sessions (id, user_id, activity, started_at, utc_offset_min, duration_sec, water_temp, air_temp, sauna_temp, place_id, source, visibility, local_date, cold_sec, heat_sec) VALUES ('ee103e8c-2d77-4499-9fdb-0f3a047b0213', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 'contrast', 1799168400000, 60, 720, NULL, NULL, 8500, NULL, 'manual', 'private', '2027-01-05', 120, 600);
INSERT INTO public.sessions (id, user_id, activity, started_at, utc_offset_min, duration_sec, water_temp, air_temp, sauna_temp, place_id, source, visibility, local_date, cold_sec, heat_sec) VALUES ('c7fbb8b0-e5ea-41de-ba00-318273cfe561', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'ice_bath', 1799128800000, 60, 60, NULL, NULL, NULL, NULL, 'manual', 'friends', '2027-01-05', 60, 0);
INSERT INTO public.snowflakes (id, from_id, to_id, session_id, sent_at) VALUES ('90ce90cd-f7b6-4869-9c71-6299744a94eb', 'b46ca193-1986-4422-8165-c011c9c8a26a', 'c4f7f70a-ec09-481d-8679-eb216b686b08', '04942293-6f6a-48c0-8509-c05a89670a18', 1799233200760);
INSERT INTO public.sync_commits (id, user_id, last_seq) VALUES ('ad024e35-e010-4ce1-9178-dfc5d1ca8cd3', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 9);
INSERT INTO public.sync_commits (id, user_id, last_seq) VALUES ('22cb306b-4dcb-489e-a6bc-163cfad821dc', 'b46ca193-1986-4422-8165-c011c9c8a26a', 1);
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'place', 'f0867485-9fda-4f32-9897-fbaae2abcdb9', 1798434000000, 1, '{"id":"f0867485-9fda-4f32-9897-fbaae2abcdb9","name":"Sørenga","lat":59.9,"lon":10.75,"isPublic":true}', NULL, '848aac78c8bc9ff0', '{f3b4402ded74c9db}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'plan', '43b0a57f-42ee-4b29-8412-0edf91d4c9b3', 1798434000000, 2, '{"id":"43b0a57f-42ee-4b29-8412-0edf91d4c9b3","createdAt":1798434000000,"startedAt":"2026-12-28","endedAt":null,"stayWeeks":[],"startValue":30,"stepPerWeek":15,"weeks":8,"daysPerWeek":3,"type":"minutes","activity":"ice_bath","usualWaterTemp":1000}', NULL, '848aac78c8bc9ff0', '{33615d0d17228113}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'session', '30594a56-f8fa-4c30-a6bf-96a6c354d90c', 1799233200000, 3, '{"id":"30594a56-f8fa-4c30-a6bf-96a6c354d90c","activity":"ice_bath","startedAt":1798437600000,"utcOffsetMin":60,"durationSec":30,"targetSec":30,"rounds":[],"waterTemp":1000,"airTemp":null,"saunaTemp":null,"placeId":null,"feel":null,"note":"","source":"timer","externalId":null,"visibility":"friends"}', NULL, '848aac78c8bc9ff0', '{67c8163abf19d6c0}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'session', 'ed5fe559-dcd2-4d83-97d7-c4be28168e50', 1799233200000, 4, '{"id":"ed5fe559-dcd2-4d83-97d7-c4be28168e50","activity":"ice_bath","startedAt":1798610400000,"utcOffsetMin":60,"durationSec":30,"targetSec":30,"rounds":[],"waterTemp":1000,"airTemp":null,"saunaTemp":null,"placeId":null,"feel":null,"note":"","source":"timer","externalId":null,"visibility":"friends"}', NULL, '848aac78c8bc9ff0', '{418d1bb5bc5a450c}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'session', '94b889a6-0b35-4f33-bef8-83ae57ea34fc', 1799233200000, 5, '{"id":"94b889a6-0b35-4f33-bef8-83ae57ea34fc","activity":"ice_bath","startedAt":1798783200000,"utcOffsetMin":60,"durationSec":30,"targetSec":30,"rounds":[],"waterTemp":1000,"airTemp":null,"saunaTemp":null,"placeId":null,"feel":null,"note":"","source":"timer","externalId":null,"visibility":"friends"}', NULL, '848aac78c8bc9ff0', '{287a8d8020e12f25}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'session', '04942293-6f6a-48c0-8509-c05a89670a18', 1799233200000, 6, '{"id":"04942293-6f6a-48c0-8509-c05a89670a18","activity":"nature_swim","startedAt":1799046000000,"utcOffsetMin":60,"durationSec":180,"targetSec":null,"rounds":[],"waterTemp":215,"airTemp":-650,"saunaTemp":null,"placeId":"f0867485-9fda-4f32-9897-fbaae2abcdb9","feel":5,"note":"=Ice, \"thin\"\nå 🥶","source":"manual","externalId":null,"visibility":"friends"}', NULL, '848aac78c8bc9ff0', '{b744883fae061ab4}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'session', 'ee103e8c-2d77-4499-9fdb-0f3a047b0213', 1799233200000, 7, '{"id":"ee103e8c-2d77-4499-9fdb-0f3a047b0213","activity":"contrast","startedAt":1799168400000,"utcOffsetMin":60,"durationSec":720,"targetSec":null,"rounds":[{"phase":"heat","durationSec":600},{"phase":"cold","durationSec":120}],"waterTemp":null,"airTemp":null,"saunaTemp":8500,"placeId":null,"feel":null,"note":"","source":"manual","externalId":null,"visibility":"private"}', NULL, '848aac78c8bc9ff0', '{d7395a0ccdef1220}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'session', '0990c52e-0d18-4b4f-bf53-105bc6a7c27c', 1799233200001, 8, NULL, NULL, '848aac78c8bc9ff0', '{ae2792a59dc25cf4}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'settings', 'settings', 1798434000001, 9, '{"locale":"en","units":"F","streakMode":"weekly","weekRuleMinSessions":1,"weekRuleMinMinutes":0,"themeColor":null,"safetyAcknowledgedAt":1798434000000}', NULL, '848aac78c8bc9ff0', '{ef16de61435ce8e1}');
INSERT INTO public.sync_records (user_id, kind, id, updated_at, seq, data, external_key, author, uploads) VALUES ('b46ca193-1986-4422-8165-c011c9c8a26a', 'session', 'c7fbb8b0-e5ea-41de-ba00-318273cfe561', 1799233200720, 1, '{"id":"c7fbb8b0-e5ea-41de-ba00-318273cfe561","activity":"ice_bath","startedAt":1799128800000,"utcOffsetMin":60,"durationSec":60,"targetSec":null,"rounds":[],"waterTemp":null,"airTemp":null,"saunaTemp":null,"placeId":null,"feel":null,"note":"","source":"manual","externalId":null,"visibility":"friends"}', NULL, NULL, '{1d30890893dd3096}');
INSERT INTO public.tokens (hash, user_id, created_at) VALUES ('d465f4b4452f8dedb8feb3c82ad5531839454c24335501d5f2e882db749b430d', 'c4f7f70a-ec09-481d-8679-eb216b686b08', 1798434000000);
INSERT INTO public.tokens (hash, user_id, created_at) VALUES ('065190a339dc7ff89f0110a18f12e4109e257330e6086c86d4d1eeae0d30f1e1', 'b46ca193-1986-4422-8165-c011c9c8a26a', 1799233200020);
INSERT INTO public.tokens (hash, user_id, created_at) VALUES ('073ae3a593a6dabc13ef4ca1ad928c78120e53ab1ae51b463508587266dd78fd', '71e5ef51-e3e2-4e98-80db-904d1b5ebad5', 1799233200020);
INSERT INTO public.tokens (hash, user_id, created_at) VALUES ('5d015760a1d88f44d6592d9cc92e138f71e8fdd9865edcc0f01ec8d644a9a22e', '345286cf-3027-4930-bf9f-8f99cd363b51', 1799233200020);
INSERT INTO public.users (id, handle, display_name, password_hash, recovery_hash, is_pro, billing_plan, created_at) VALUES ('c4f7f70a-ec09-481d-8679-eb216b686b08', 'owner', 'owner', 'a90f3c588622a59ed15845258b149027:806b2b3550e9637efc4ffe64a5a060c3047b513244896bf7aeff95635e2f3434', 'cf0beaf7091cd979e106554b5ecf8bbc67106cd99676b9216f319a15cb590444', true, 'monthly', 1798434000000);
INSERT INTO public.users (id, handle, display_name, password_hash, recovery_hash, is_pro, billing_plan, created_at) VALUES ('b46ca193-1986-4422-8165-c011c9c8a26a', 'friend', 'friend', '3a8dc0cab7f59c31e0c7784fb0213db2:07f9aa19918b88b5a6ff050fa17b684b091a97cbcf0ace9e5d5c09f497ea7aa9', '64218399f94cb3af5ea72d0db3683b22fb63b3d0d12a36f210e6dbcce54ef637', false, NULL, 1799233200020);
INSERT INTO public.users (id, handle, display_name, password_hash, recovery_hash, is_pro, billing_plan, created_at) VALUES ('71e5ef51-e3e2-4e98-80db-904d1b5ebad5', 'stranger', 'stranger', '26be7a216603b9fd348341abafc852f0:79e246336bb912d977f57238dc005b98be8b8a1e61e2c50cfcf4a915d0bc9765', '00e772b48df0c1657290d47226710e98c775de5c2138c86c2b1f6f7e3e81528c', false, NULL, 1799233200020);
INSERT INTO public.users (id, handle, display_name, password_hash, recovery_hash, is_pro, billing_plan, created_at) VALUES ('345286cf-3027-4930-bf9f-8f99cd363b51', 'visitor', 'visitor', '53d355b857a47521b153ce74b5af854a:78ca34e6e504bd9aaeba4ad2dd261800687c912f04587f26dc5e842a832e9d1e', 'c9ea45797ae8997001394594ab8258ef936c2c9b78869d2aff1e2b799339e228', false, NULL, 1799233200020);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 5, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_other_id_pk PRIMARY KEY (user_id, other_id);
ALTER TABLE ONLY public.challenge_members
    ADD CONSTRAINT challenge_members_challenge_id_user_id_pk PRIMARY KEY (challenge_id, user_id);
ALTER TABLE ONLY public.challenges
    ADD CONSTRAINT challenges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.event_answers
    ADD CONSTRAINT event_answers_event_id_user_id_pk PRIMARY KEY (event_id, user_id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.friendships
    ADD CONSTRAINT friendships_user_id_other_id_pk PRIMARY KEY (user_id, other_id);
ALTER TABLE ONLY public.group_logos
    ADD CONSTRAINT group_logos_group_id_unique UNIQUE (group_id);
ALTER TABLE ONLY public.group_logos
    ADD CONSTRAINT group_logos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_user_id_pk PRIMARY KEY (group_id, user_id);
ALTER TABLE ONLY public.group_messages
    ADD CONSTRAINT group_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_removals
    ADD CONSTRAINT group_removals_group_id_user_id_pk PRIMARY KEY (group_id, user_id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.identity
    ADD CONSTRAINT identity_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.recurring_dips
    ADD CONSTRAINT recurring_dips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.snowflakes
    ADD CONSTRAINT snowflakes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_commits
    ADD CONSTRAINT sync_commits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT sync_records_user_id_kind_id_pk PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_handle_unique UNIQUE (handle);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX blocks_by_other ON public.blocks USING btree (other_id);
CREATE INDEX challenge_members_by_inviter ON public.challenge_members USING btree (invited_by);
CREATE INDEX challenge_members_by_user ON public.challenge_members USING btree (user_id);
CREATE INDEX event_answers_by_user ON public.event_answers USING btree (user_id);
CREATE INDEX events_by_group ON public.events USING btree (group_id, starts_at);
CREATE INDEX events_by_planner ON public.events USING btree (planner_id);
CREATE INDEX events_by_start ON public.events USING btree (starts_at, id);
CREATE INDEX friendships_by_other ON public.friendships USING btree (other_id);
CREATE INDEX group_members_by_age ON public.group_members USING btree (group_id, joined_at, user_id);
CREATE INDEX group_members_by_user ON public.group_members USING btree (user_id);
CREATE UNIQUE INDEX group_members_one_owner ON public.group_members USING btree (group_id) WHERE (role = 'owner'::text);
CREATE INDEX group_messages_by_age ON public.group_messages USING btree (group_id, sent_at, id);
CREATE INDEX group_messages_by_user ON public.group_messages USING btree (user_id);
CREATE INDEX group_removals_by_user ON public.group_removals USING btree (user_id);
CREATE INDEX groups_by_age ON public.groups USING btree (created_at, id);
CREATE INDEX places_by_user ON public.places USING btree (user_id);
CREATE INDEX recurring_dips_by_group ON public.recurring_dips USING btree (group_id);
CREATE INDEX sessions_by_day ON public.sessions USING btree (user_id, local_date, visibility, source, cold_sec, heat_sec);
CREATE INDEX sessions_by_place ON public.sessions USING btree (place_id, started_at);
CREATE INDEX sessions_by_start ON public.sessions USING btree (user_id, started_at, id, visibility);
CREATE UNIQUE INDEX snowflakes_once ON public.snowflakes USING btree (session_id, from_id);
CREATE INDEX snowflakes_received ON public.snowflakes USING btree (to_id, sent_at, id);
CREATE INDEX snowflakes_sent ON public.snowflakes USING btree (from_id, sent_at, id);
CREATE UNIQUE INDEX sync_commits_in_order ON public.sync_commits USING btree (user_id, last_seq);
CREATE UNIQUE INDEX sync_records_by_external_key ON public.sync_records USING btree (user_id, external_key);
CREATE UNIQUE INDEX sync_records_in_order ON public.sync_records USING btree (user_id, seq);
CREATE INDEX tokens_by_user ON public.tokens USING btree (user_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_other_id_users_id_fk FOREIGN KEY (other_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.challenge_members
    ADD CONSTRAINT challenge_members_challenge_id_challenges_id_fk FOREIGN KEY (challenge_id) REFERENCES public.challenges(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.challenge_members
    ADD CONSTRAINT challenge_members_invited_by_users_id_fk FOREIGN KEY (invited_by) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.challenge_members
    ADD CONSTRAINT challenge_members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.event_answers
    ADD CONSTRAINT event_answers_event_id_events_id_fk FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.event_answers
    ADD CONSTRAINT event_answers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_planner_id_users_id_fk FOREIGN KEY (planner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.friendships
    ADD CONSTRAINT friendships_other_id_users_id_fk FOREIGN KEY (other_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.friendships
    ADD CONSTRAINT friendships_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_logos
    ADD CONSTRAINT group_logos_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_messages
    ADD CONSTRAINT group_messages_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_messages
    ADD CONSTRAINT group_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_removals
    ADD CONSTRAINT group_removals_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_removals
    ADD CONSTRAINT group_removals_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recurring_dips
    ADD CONSTRAINT recurring_dips_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.snowflakes
    ADD CONSTRAINT snowflakes_from_id_users_id_fk FOREIGN KEY (from_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.snowflakes
    ADD CONSTRAINT snowflakes_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.snowflakes
    ADD CONSTRAINT snowflakes_to_id_users_id_fk FOREIGN KEY (to_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_commits
    ADD CONSTRAINT sync_commits_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT sync_records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
