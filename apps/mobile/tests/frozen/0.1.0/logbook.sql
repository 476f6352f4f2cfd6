pragma user_version = 1;
CREATE TABLE `keeper` (
	`userId` text PRIMARY KEY NOT NULL,
	`clockOffsetMs` integer NOT NULL,
	`syncedAt` text
);
CREATE TABLE `ledger` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`scope` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`unsent` integer NOT NULL,
	`arrivedAt` integer NOT NULL,
	`rest` text,
	PRIMARY KEY(`type`, `id`)
);
CREATE INDEX `ledger_by_arrival` ON `ledger` (`type`,`arrivedAt`);
CREATE INDEX `ledger_unsent` ON `ledger` (`scope`) WHERE unsent = 1;
CREATE INDEX `ledger_with_rest` ON `ledger` (`type`) WHERE rest is not null and deleted = 0;
CREATE TABLE `baby_event` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`subjectId` text NOT NULL,
	`authorId` text,
	`at` text NOT NULL,
	`type` text NOT NULL,
	`ml` real,
	`durationMin` integer,
	`side` text,
	`count` integer,
	`note` text
);
CREATE INDEX `baby_event_by_time` ON `baby_event` (`at`,`subjectId`);
CREATE INDEX `baby_event_by_type` ON `baby_event` (`subjectId`,`type`,`at`);
CREATE TABLE `drink_log` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`subjectId` text NOT NULL,
	`authorId` text,
	`at` text NOT NULL,
	`kind` text NOT NULL,
	`ml` real NOT NULL
);
CREATE INDEX `drink_log_by_time` ON `drink_log` (`at`,`subjectId`);
CREATE TABLE `exercise` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`muscleGroup` text NOT NULL,
	`kind` text NOT NULL,
	`builtIn` integer NOT NULL,
	`archived` integer NOT NULL
);
CREATE TABLE `food_log` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`subjectId` text NOT NULL,
	`authorId` text,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`foodId` text,
	`name` text NOT NULL,
	`grams` real NOT NULL,
	`kcal` real NOT NULL,
	`protein` real NOT NULL,
	`carb` real NOT NULL,
	`fat` real NOT NULL,
	`source` text NOT NULL,
	`per100` text
);
CREATE INDEX `food_log_by_day` ON `food_log` (`date`,`subjectId`);
CREATE INDEX `food_log_by_food` ON `food_log` (`foodId`,`createdAt`);
CREATE TABLE `food` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`barcode` text,
	`kcal100` real NOT NULL,
	`protein100` real NOT NULL,
	`carb100` real NOT NULL,
	`fat100` real NOT NULL,
	`servingG` real NOT NULL
);
CREATE TABLE `interval_timer` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`prepSec` integer NOT NULL,
	`workSec` integer NOT NULL,
	`restSec` integer NOT NULL,
	`rounds` integer NOT NULL,
	`sound` integer NOT NULL,
	`voice` integer NOT NULL
);
CREATE TABLE `meal_schedule` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`items` text NOT NULL
);
CREATE TABLE `mood_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`date` text NOT NULL,
	`mood` integer NOT NULL,
	`energy` integer,
	`tagIds` text NOT NULL,
	`note` text NOT NULL
);
CREATE INDEX `mood_entry_by_day` ON `mood_entry` (`date`);
CREATE TABLE `routine` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`steps` text NOT NULL,
	`sound` integer NOT NULL,
	`voice` integer NOT NULL
);
CREATE TABLE `schedule` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`items` text NOT NULL
);
CREATE TABLE `session` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`scheduleId` text,
	`name` text,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`status` text NOT NULL,
	`activityKcal` integer
);
CREATE INDEX `session_by_start` ON `session` (`status`,`startedAt`);
CREATE TABLE `set_log` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`sessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`position` integer NOT NULL,
	`setIndex` integer NOT NULL,
	`reps` integer NOT NULL,
	`weightKg` real NOT NULL,
	`seconds` integer,
	`done` integer NOT NULL,
	`doneAt` text
);
CREATE INDEX `set_log_by_session` ON `set_log` (`sessionId`);
CREATE INDEX `set_log_by_exercise` ON `set_log` (`exerciseId`,`sessionId`);
CREATE TABLE `subject` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`relation` text,
	`birthDate` text
);
CREATE TABLE `supplement_log` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`subjectId` text NOT NULL,
	`authorId` text,
	`at` text NOT NULL,
	`name` text NOT NULL,
	`dose` text NOT NULL
);
CREATE INDEX `supplement_log_by_time` ON `supplement_log` (`at`,`subjectId`);
CREATE TABLE `tag_group` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`order` integer NOT NULL
);
CREATE TABLE `tag` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`groupId` text,
	`builtIn` integer NOT NULL,
	`hidden` integer NOT NULL
);
CREATE TABLE `weight_log` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`date` text NOT NULL,
	`kg` real NOT NULL
);
CREATE INDEX `weight_log_by_day` ON `weight_log` (`date`,`createdAt`);
CREATE TABLE `not_synced` (
	`serial` integer PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`reason` text NOT NULL,
	`record` text NOT NULL
);
CREATE TABLE `resend` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
CREATE TABLE `scopes` (
	`scope` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`isCaughtUp` integer DEFAULT false NOT NULL,
	`isJoined` integer DEFAULT false NOT NULL,
	`isLeaving` integer DEFAULT false NOT NULL,
	`owner` text NOT NULL,
	`authors` text NOT NULL,
	`members` text NOT NULL
);
CREATE TABLE `unreadable` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`scope` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
insert into "ledger" values ('Exercise', '5a000000-0000-4000-8000-000000000001', 'account', '2027-01-06T08:29:18.789Z', 0, 1, 1799224158811, NULL);
insert into "ledger" values ('Schedule', '37ae86b3-109c-451b-af69-39952209efbc', 'account', '2027-01-06T08:29:18.812Z', 0, 1, 1799224158819, NULL);
insert into "ledger" values ('Session', '5a000000-0000-4000-8000-000000000002', 'account', '2027-01-06T08:29:18.819Z', 0, 1, 1799224158820, NULL);
insert into "ledger" values ('SetLog', '6b245d72-35e5-445f-b892-2bb380f54d9e', 'account', '2027-01-06T08:29:18.820Z', 0, 1, 1799224158825, NULL);
insert into "ledger" values ('Routine', '21633872-ddcf-428c-88e2-ec1a1393ac79', 'account', '2027-01-06T08:29:18.825Z', 0, 1, 1799224158829, NULL);
insert into "ledger" values ('IntervalTimer', '30c0bae0-43fb-4999-a55c-ee7cc3a427e6', 'account', '2027-01-06T08:29:18.834Z', 0, 1, 1799224158835, NULL);
insert into "ledger" values ('Subject', '5a000000-0000-4000-8000-000000000003', '5a000000-0000-4000-8000-000000000003', '2027-01-06T08:29:18.835Z', 0, 1, 1799224158836, NULL);
insert into "ledger" values ('Subject', '5a000000-0000-4000-8000-000000000004', '5a000000-0000-4000-8000-000000000004', '2027-01-06T08:29:18.836Z', 0, 1, 1799224158836, NULL);
insert into "ledger" values ('Food', '5a000000-0000-4000-8000-000000000005', 'account', '2027-01-06T08:29:18.836Z', 0, 1, 1799224158837, NULL);
insert into "ledger" values ('FoodLog', '944e6cfe-b938-439a-9a96-cfdcfe8be8be', 'account', '2027-01-06T08:29:18.837Z', 0, 1, 1799224158837, NULL);
insert into "ledger" values ('FoodLog', '411ed789-4f44-41a6-806d-00352a1f10ed', '5a000000-0000-4000-8000-000000000004', '2027-01-06T08:29:18.838Z', 0, 1, 1799224158838, NULL);
insert into "ledger" values ('MealSchedule', 'f1f345af-da70-42fd-9468-6a2fb7458b1e', 'account', '2027-01-06T08:29:18.839Z', 0, 1, 1799224158839, NULL);
insert into "ledger" values ('DrinkLog', '97e51c9a-281a-48dc-a490-261444ba8ed5', 'account', '2027-01-06T08:29:18.840Z', 0, 1, 1799224158840, NULL);
insert into "ledger" values ('SupplementLog', '2d35e761-19e2-4595-ab21-37b9482719ce', 'account', '2027-01-06T08:29:18.840Z', 0, 1, 1799224158840, NULL);
insert into "ledger" values ('WeightLog', '735bd6f8-794c-4316-9aa0-f40ff7c3450f', 'account', '2027-01-06T08:29:18.840Z', 0, 1, 1799224158841, NULL);
insert into "ledger" values ('MoodEntry', 'b00c5e1f-0005-8000-8000-000020270103', 'account', '2027-01-06T08:29:18.841Z', 0, 1, 1799224158841, NULL);
insert into "ledger" values ('Tag', '54d2ebd8-ab8a-4333-837d-c3eb67008228', 'account', '2027-01-06T08:29:18.845Z', 0, 1, 1799224158846, NULL);
insert into "ledger" values ('TagGroup', '7363b3d9-052a-48df-b6f9-66ca2b4d631d', 'account', '2027-01-06T08:29:18.846Z', 0, 1, 1799224158846, NULL);
insert into "ledger" values ('BabyEvent', '6ab5c45a-7e5f-405c-bc73-ccc7b212023a', '5a000000-0000-4000-8000-000000000003', '2027-01-06T08:29:18.846Z', 0, 1, 1799224158846, NULL);
insert into "ledger" values ('WeightLog', 'ce761c80-bc04-43a6-b2a8-59f5c0d91330', 'account', '2027-01-06T08:29:18.848Z', 1, 1, 1799224158847, '{"createdAt":"2027-01-06T08:29:18.847Z","ownerId":null}');
insert into "ledger" values ('Session', '84b1ff51-77f6-4e67-817e-16eb648fc7c2', 'account', '2027-01-06T08:29:18.849Z', 0, 1, 1799224158849, NULL);
insert into "ledger" values ('SetLog', '98d0b5c2-7424-4066-ad0b-2d052d1f7b1c', 'account', '2027-01-06T08:29:18.849Z', 0, 1, 1799224158849, NULL);
insert into "baby_event" values ('6ab5c45a-7e5f-405c-bc73-ccc7b212023a', '2027-01-06T08:29:18.846Z', '2027-01-06T08:29:18.846Z', NULL, '5a000000-0000-4000-8000-000000000003', NULL, '2027-01-03T12:00:00.000Z', 'bottle', 120.0, NULL, NULL, NULL, NULL);
insert into "drink_log" values ('97e51c9a-281a-48dc-a490-261444ba8ed5', '2027-01-06T08:29:18.840Z', '2027-01-06T08:29:18.840Z', NULL, 'b00c5e1f-0001-8000-8000-000000000000', NULL, '2027-01-03T12:00:00.000Z', 'Water', 250.0);
insert into "exercise" values ('5a000000-0000-4000-8000-000000000001', '2027-01-06T08:29:18.789Z', '2027-01-06T08:29:18.789Z', NULL, 'Sled push', 'legs', 'reps', 0, 0);
insert into "food_log" values ('944e6cfe-b938-439a-9a96-cfdcfe8be8be', '2027-01-06T08:29:18.837Z', '2027-01-06T08:29:18.837Z', NULL, 'b00c5e1f-0001-8000-8000-000000000000', NULL, '2027-01-03', 'lunch', '5a000000-0000-4000-8000-000000000005', 'Rice', 150.0, 195.0, 4.1, 42.0, 0.5, 'manual', NULL);
insert into "food_log" values ('411ed789-4f44-41a6-806d-00352a1f10ed', '2027-01-06T08:29:18.838Z', '2027-01-06T08:29:18.838Z', NULL, '5a000000-0000-4000-8000-000000000004', NULL, '2027-01-03', 'lunch', '5a000000-0000-4000-8000-000000000005', 'Rice', 150.0, 195.0, 4.1, 42.0, 0.5, 'manual', NULL);
insert into "food" values ('5a000000-0000-4000-8000-000000000005', '2027-01-06T08:29:18.836Z', '2027-01-06T08:29:18.836Z', NULL, 'Rice', NULL, 130.0, 2.7, 28.0, 0.3, 150.0);
insert into "interval_timer" values ('30c0bae0-43fb-4999-a55c-ee7cc3a427e6', '2027-01-06T08:29:18.834Z', '2027-01-06T08:29:18.834Z', NULL, 'Sprints', 5, 20, 10, 3, 1, 0);
insert into "meal_schedule" values ('f1f345af-da70-42fd-9468-6a2fb7458b1e', '2027-01-06T08:29:18.839Z', '2027-01-06T08:29:18.839Z', NULL, 'Bowl', '[{"foodId":"5a000000-0000-4000-8000-000000000005","grams":150}]');
insert into "mood_entry" values ('b00c5e1f-0005-8000-8000-000020270103', '2027-01-06T08:29:18.841Z', '2027-01-06T08:29:18.841Z', NULL, '2027-01-03', 4, NULL, '[]', 'Café in the sun');
insert into "routine" values ('21633872-ddcf-428c-88e2-ec1a1393ac79', '2027-01-06T08:29:18.825Z', '2027-01-06T08:29:18.825Z', NULL, 'Morning', '[{"exerciseId":"5a000000-0000-4000-8000-000000000001","mode":"time","seconds":30,"reps":null}]', 1, 0);
insert into "schedule" values ('37ae86b3-109c-451b-af69-39952209efbc', '2027-01-06T08:29:18.812Z', '2027-01-06T08:29:18.812Z', NULL, 'Legs', '[1]', '[{"exerciseId":"5a000000-0000-4000-8000-000000000001","order":0,"targetSets":3,"targetReps":5,"targetWeightKg":60,"targetSeconds":null}]');
insert into "session" values ('5a000000-0000-4000-8000-000000000002', '2027-01-06T08:29:18.819Z', '2027-01-06T08:29:18.819Z', NULL, NULL, NULL, '2027-01-03T12:00:00.000Z', '2027-01-03T12:00:00.000Z', 'finished', NULL);
insert into "session" values ('84b1ff51-77f6-4e67-817e-16eb648fc7c2', '2027-01-06T08:29:18.849Z', '2027-01-06T08:29:18.849Z', NULL, NULL, NULL, '2027-01-05T18:00:00.000Z', NULL, 'active', NULL);
insert into "set_log" values ('6b245d72-35e5-445f-b892-2bb380f54d9e', '2027-01-06T08:29:18.820Z', '2027-01-06T08:29:18.820Z', NULL, '5a000000-0000-4000-8000-000000000002', '5a000000-0000-4000-8000-000000000001', 0, 0, 5, 61.236, NULL, 1, NULL);
insert into "set_log" values ('98d0b5c2-7424-4066-ad0b-2d052d1f7b1c', '2027-01-06T08:29:18.849Z', '2027-01-06T08:29:18.849Z', NULL, '84b1ff51-77f6-4e67-817e-16eb648fc7c2', '5a000000-0000-4000-8000-000000000001', 0, 0, 8, 40.0, NULL, 1, '2027-01-05T18:05:00.000Z');
insert into "subject" values ('5a000000-0000-4000-8000-000000000003', '2027-01-06T08:29:18.835Z', '2027-01-06T08:29:18.835Z', NULL, 'baby', 'Zoë', NULL, '2026-11-01');
insert into "subject" values ('5a000000-0000-4000-8000-000000000004', '2027-01-06T08:29:18.836Z', '2027-01-06T08:29:18.836Z', NULL, 'person', 'Nan', 'Grandmother', NULL);
insert into "supplement_log" values ('2d35e761-19e2-4595-ab21-37b9482719ce', '2027-01-06T08:29:18.840Z', '2027-01-06T08:29:18.840Z', NULL, 'b00c5e1f-0001-8000-8000-000000000000', NULL, '2027-01-03T12:00:00.000Z', 'Iron', '14 mg');
insert into "tag_group" values ('7363b3d9-052a-48df-b6f9-66ca2b4d631d', '2027-01-06T08:29:18.846Z', '2027-01-06T08:29:18.846Z', NULL, 'Outdoors', 9);
insert into "tag" values ('54d2ebd8-ab8a-4333-837d-c3eb67008228', '2027-01-06T08:29:18.845Z', '2027-01-06T08:29:18.845Z', NULL, 'Allotment', NULL, 0, 0);
insert into "weight_log" values ('735bd6f8-794c-4316-9aa0-f40ff7c3450f', '2027-01-06T08:29:18.840Z', '2027-01-06T08:29:18.840Z', NULL, '2027-01-03', 93.5);
