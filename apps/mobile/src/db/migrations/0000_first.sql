CREATE TABLE `keeper` (
	`userId` text PRIMARY KEY NOT NULL,
	`clockOffsetMs` integer NOT NULL,
	`syncedAt` text
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `ledger_by_arrival` ON `ledger` (`type`,`arrivedAt`);--> statement-breakpoint
CREATE INDEX `ledger_unsent` ON `ledger` (`scope`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `ledger_with_rest` ON `ledger` (`type`) WHERE rest is not null and deleted = 0;--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `baby_event_by_time` ON `baby_event` (`at`,`subjectId`);--> statement-breakpoint
CREATE INDEX `baby_event_by_type` ON `baby_event` (`subjectId`,`type`,`at`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `drink_log_by_time` ON `drink_log` (`at`,`subjectId`);--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `food_log_by_day` ON `food_log` (`date`,`subjectId`);--> statement-breakpoint
CREATE INDEX `food_log_by_food` ON `food_log` (`foodId`,`createdAt`);--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `meal_schedule` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `mood_entry_by_day` ON `mood_entry` (`date`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `schedule` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `session_by_start` ON `session` (`status`,`startedAt`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `set_log_by_session` ON `set_log` (`sessionId`);--> statement-breakpoint
CREATE INDEX `set_log_by_exercise` ON `set_log` (`exerciseId`,`sessionId`);--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `supplement_log_by_time` ON `supplement_log` (`at`,`subjectId`);--> statement-breakpoint
CREATE TABLE `tag_group` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`name` text NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `weight_log` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text,
	`date` text NOT NULL,
	`kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weight_log_by_day` ON `weight_log` (`date`,`createdAt`);--> statement-breakpoint
CREATE TABLE `not_synced` (
	`serial` integer PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`reason` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `resend` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `unreadable` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`scope` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
